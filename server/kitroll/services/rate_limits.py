"""Fixed-window counters, kept in the database so that all API processes share them."""

from datetime import timedelta

from sqlalchemy import case, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kitroll.clock import get_current_time
from kitroll.database import SessionFactory
from kitroll.errors import ErrorCode, RequestError
from kitroll.models import AttemptCounter
from kitroll.services.crypto import compute_digest
from kitroll.settings import Settings

MAX_RESET_REQUESTS_PER_DAY = 10


class Counter:
    def __init__(self, settings: Settings, name: str, subject: str, window: timedelta) -> None:
        # A digest, so that the table holds no email or client address.
        self._key = f"{name}:{compute_digest(settings, subject)}"
        self.window = window

    def increment(self, session: Session) -> int:
        """Count one attempt, and return the count of the current window."""
        now = get_current_time()
        expires_at = now + self.window
        is_expired = AttemptCounter.expires_at <= now
        next_values = {
            "attempt_count": case((is_expired, 1), else_=AttemptCounter.attempt_count + 1),
            "expires_at": case((is_expired, expires_at), else_=AttemptCounter.expires_at),
        }
        statement = (
            insert(AttemptCounter)
            .values(key=self._key, attempt_count=1, expires_at=expires_at)
            .on_conflict_do_update(index_elements=[AttemptCounter.key], set_=next_values)
            .returning(AttemptCounter.attempt_count)
        )
        return session.scalars(statement).one()

    def get_count(self, session: Session) -> int:
        statement = select(AttemptCounter.attempt_count).where(
            AttemptCounter.key == self._key, AttemptCounter.expires_at > get_current_time()
        )
        return session.scalar(statement) or 0

    def clear(self, session: Session) -> None:
        session.execute(delete(AttemptCounter).filter_by(key=self._key))


def get_failed_login_counter(settings: Settings, email: str) -> Counter:
    # The window only lets cleanup remove the counters of emails that have no account.
    return Counter(settings, "failed_login", email, timedelta(days=365))


def get_reset_request_counter(settings: Settings, email: str) -> Counter:
    return Counter(settings, "reset_request", email, timedelta(days=1))


def limit_client_address(database: SessionFactory, settings: Settings, address: str) -> None:
    counter = Counter(settings, "client_address", address, timedelta(minutes=1))
    enforce_limit(database, counter, settings.auth_rate_limit_per_minute)


def limit_reset_requests(database: SessionFactory, settings: Settings, email: str) -> None:
    """Bound both the mail that an address receives and the number of guesses at its codes."""
    enforce_limit(database, get_reset_request_counter(settings, email), MAX_RESET_REQUESTS_PER_DAY)


def enforce_limit(database: SessionFactory, counter: Counter, limit: int) -> None:
    # A transaction of its own, so that a refused request still counts.
    with database.begin() as session:
        request_count = counter.increment(session)
    if request_count > limit:
        raise RequestError(
            ErrorCode.RATE_LIMITED,
            f"More than {limit} requests in {counter.window.total_seconds():.0f} seconds",
        )
