"""The route table, which needs no settings or database."""

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from kitroll.routers import (
    account,
    attendees,
    auth,
    events,
    health,
    imports,
    items,
    live,
    loans,
    photos,
)
from kitroll.schemas.errors import ApiError

ROUTER_MODULES = (auth, account, events, items, attendees, loans, imports, photos, live, health)


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    api = FastAPI(
        title="Kitroll API",
        version="1.0.0",
        lifespan=lifespan,
        # The interactive pages load their scripts from a CDN.
        docs_url=None,
        redoc_url=None,
        redirect_slashes=False,
        generate_unique_id_function=get_operation_id,
        separate_input_output_schemas=False,
        responses={
            "4XX": {"model": ApiError, "description": "Refused request"},
            "5XX": {"model": ApiError, "description": "Server failure"},
        },
    )
    for module in ROUTER_MODULES:
        api.include_router(module.router)
    return api
