from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import errors, sql
from sqlalchemy import make_url

from kitroll.database import CONNECT_PARAMETERS, get_libpq_url
from kitroll.settings import DatabaseSettings

SERVER_DIRECTORY = Path(__file__).parent.parent
MAINTENANCE_DATABASE = "postgres"


def open_connection(database_url: str) -> psycopg.Connection:
    return psycopg.connect(get_libpq_url(database_url), autocommit=True, **CONNECT_PARAMETERS)


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or MAINTENANCE_DATABASE


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def execute_database_command(database_url: str, template: sql.SQL) -> None:
    with open_connection(replace_database_name(database_url, MAINTENANCE_DATABASE)) as connection:
        connection.execute(template.format(sql.Identifier(get_database_name(database_url))))


def create_database_if_missing(database_url: str) -> None:
    try:
        open_connection(database_url).close()
    except psycopg.OperationalError:
        # Another process may be creating it at the same moment.
        with suppress(errors.DuplicateDatabase, errors.UniqueViolation):
            template = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            execute_database_command(database_url, template)


def create_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def hold_setup_lock(database_url: str) -> Iterator[None]:
    """Make dev servers that start together migrate and seed one after the other."""
    with open_connection(database_url) as connection:
        connection.execute("SELECT pg_advisory_lock(hashtext('kitroll.dev.setup'))")
        yield


@contextmanager
def create_temporary_database(purpose: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server that DATABASE_URL names."""
    base_url = DatabaseSettings().database_url
    database_url = replace_database_name(base_url, f"kitroll_{purpose}_{uuid4().hex[:8]}")
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        execute_database_command(database_url, sql.SQL("DROP DATABASE {} WITH (FORCE)"))
