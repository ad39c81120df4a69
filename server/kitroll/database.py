from typing import Any

from sqlalchemy import Engine, create_engine, exc, make_url
from sqlalchemy.orm import Session, sessionmaker

POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 10
# Without these, a frozen or unreachable API process keeps its row locks for hours, and the
# requests that wait for them fill every other process's pool.
LOCK_TIMEOUT_SECONDS = 10
IDLE_TRANSACTION_TIMEOUT_SECONDS = 60
CONNECT_PARAMETERS: dict[str, Any] = {
    "connect_timeout": 5,
    # Detects a silently dropped connection within 30 seconds.
    "keepalives_idle": 15,
    "keepalives_interval": 5,
    "keepalives_count": 3,
}
# The database is unreachable or overloaded, so the same request can succeed later.
UNAVAILABLE_ERRORS = (exc.OperationalError, exc.TimeoutError)

SessionFactory = sessionmaker[Session]


def create_database_engine(database_url: str) -> Engine:
    options = (
        f"-c timezone=UTC -c lock_timeout={LOCK_TIMEOUT_SECONDS}s"
        f" -c idle_in_transaction_session_timeout={IDLE_TRANSACTION_TIMEOUT_SECONDS}s"
    )
    return create_engine(
        database_url,
        pool_size=POOL_SIZE,
        max_overflow=0,
        # The most recently used connection already has the frequent statements prepared.
        pool_use_lifo=True,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Parameters hold password hashes and contact notes, and exceptions are logged.
        hide_parameters=True,
        connect_args=CONNECT_PARAMETERS | {"options": options},
    )


def create_session_factory(engine: Engine) -> SessionFactory:
    return sessionmaker(engine, expire_on_commit=False)


def get_libpq_url(database_url: str) -> str:
    """Remove SQLAlchemy's driver suffix, which psycopg and PostgreSQL's own tools reject."""
    return make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)
