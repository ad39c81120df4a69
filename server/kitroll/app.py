import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from celery import Celery
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from kitroll.api import create_api
from kitroll.body_limit import BodyLimitMiddleware
from kitroll.cache_control import NoStoreMiddleware
from kitroll.context import AppContext
from kitroll.database import create_database_engine, create_session_factory
from kitroll.error_handlers import register_error_handlers
from kitroll.services.apple_client import AppleClient
from kitroll.services.live import NotificationListener
from kitroll.services.task_queue import TaskQueue
from kitroll.settings import Settings

# A smaller response, such as that of one loan request, gains less than it costs to compress.
GZIP_MINIMUM_BYTES = 2_048
GZIP_LEVEL = 4
PREFLIGHT_MAX_AGE_SECONDS = 7_200


def create_app(settings: Settings, apple_client: AppleClient, celery_app: Celery) -> FastAPI:
    engine = create_database_engine(settings.database_url)
    listener = NotificationListener(settings.database_url)

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        listener_task = asyncio.create_task(listener.run_forever())
        yield
        listener_task.cancel()
        await asyncio.wait([listener_task])
        engine.dispose()

    app = create_api(manage_lifespan)
    app.state.context = AppContext(
        settings=settings,
        database=create_session_factory(engine),
        apple_client=apple_client,
        task_queue=TaskQueue(celery_app),
        listener=listener,
    )
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=GZIP_MINIMUM_BYTES, compresslevel=GZIP_LEVEL)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=[settings.web_origin] if settings.web_origin else [],
        # For Clear-Site-Data. The API sets and reads no cookie.
        allow_credentials=True,
        allow_methods=["*"],
        allow_headers=["*"],
        max_age=PREFLIGHT_MAX_AGE_SECONDS,
    )
    return app
