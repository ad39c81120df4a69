"""The route table, which needs no settings or database."""

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from kitroll.routers import account, attendees, auth, events, health, items, loans
from kitroll.schemas.errors import ApiError

ROUTER_MODULES = (auth, account, events, items, attendees, loans, health)


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_api() -> FastAPI:
    api = FastAPI(
        title="Kitroll API",
        version="1.0.0",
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
