"""The development entry point: `python -m dev`."""

import argparse
import signal
import sys
from contextlib import ExitStack

import psycopg
import uvicorn
from fastapi import FastAPI
from sqlalchemy import make_url

from dev.apple import FakeAppleIssuer
from dev.database import create_database_if_missing, hold_setup_lock, migrate_database
from dev.mail_sink import MailSink
from dev.network import KEEP_ALIVE_SECONDS, LOOPBACK, find_free_port
from dev.seed import DEMO_EMAIL, DEMO_PASSWORD, seed_demo_account
from dev.settings import create_dev_settings
from dev.worker import create_dev_celery_app, run_worker_process
from kitroll.app import create_app
from kitroll.database import get_libpq_url
from kitroll.services.apple_client import AppleClient
from kitroll.settings import DatabaseSettings, Settings

ALL_INTERFACES = "0.0.0.0"
APPLE_PATH = "/dev/apple"


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description="Run the development API.")
    parser.add_argument("--host", default=ALL_INTERFACES)
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--api-only", action="store_true", help="skip the worker and SMTP sink")
    return parser.parse_args()


def prepare_database(database_url: str) -> None:
    try:
        create_database_if_missing(database_url)
    except psycopg.Error as error:
        sys.exit(
            f"Cannot open the database {make_url(get_libpq_url(database_url))}. "
            f"Start PostgreSQL or set DATABASE_URL. ({str(error).splitlines()[0]})"
        )
    with hold_setup_lock(database_url):
        migrate_database(database_url)
        seed_demo_account(database_url)


def create_dev_app(settings: Settings, apple_url: str, mail_sink: MailSink) -> FastAPI:
    celery_app = create_dev_celery_app(settings, apple_url)
    app = create_app(settings, AppleClient(settings, apple_url), celery_app)
    app.mount(APPLE_PATH, FakeAppleIssuer().app)
    app.get("/dev/mail", include_in_schema=False)(mail_sink.list_messages)
    return app


def main() -> None:
    arguments = parse_arguments()
    database_url = DatabaseSettings().database_url
    prepare_database(database_url)
    mail_sink = MailSink(find_free_port())
    settings = create_dev_settings(database_url, smtp_port=mail_sink.port)
    host = LOOPBACK if arguments.host == ALL_INTERFACES else arguments.host
    api_url = f"http://{host}:{arguments.port}"
    app = create_dev_app(settings, api_url + APPLE_PATH, mail_sink)
    # Uvicorn re-raises SIGTERM after its shutdown, and the default action would skip the clean-up.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with ExitStack() as stack:
        if not arguments.api_only:
            stack.enter_context(mail_sink.run_server())
            stack.enter_context(run_worker_process(settings, api_url + APPLE_PATH))
        print(f"API: {api_url}  Demo account: {DEMO_EMAIL} / {DEMO_PASSWORD}", flush=True)
        uvicorn.run(
            app,
            host=arguments.host,
            port=arguments.port,
            ws="websockets-sansio",
            timeout_keep_alive=KEEP_ALIVE_SECONDS,
            log_level="warning",
        )


if __name__ == "__main__":
    main()
