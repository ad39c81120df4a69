"""A session is a JWT that names a row. Deleting the row revokes the token."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache
from uuid import UUID, uuid4

import jwt
from sqlalchemy import ColumnElement, bindparam, delete, select, update
from sqlalchemy.orm import Session

from kitroll import models
from kitroll.clock import get_current_time
from kitroll.database import SessionFactory
from kitroll.errors import ErrorCode, RequestError
from kitroll.models import UserSession
from kitroll.schemas.accounts import User
from kitroll.schemas.auth import AuthSession
from kitroll.schemas.live import SessionRevoked
from kitroll.services.crypto import derive_key
from kitroll.services.notifications import publish_notification
from kitroll.settings import Settings

ALGORITHM = "HS256"
KEY_PURPOSE = "session"
TOKEN_CACHE_SIZE = 4_096
IDLE_TIMEOUT = timedelta(days=90)
# last_used_at is only this precise, so that most requests do not write it.
RENEWAL_INTERVAL = timedelta(hours=1)

SELECT_LAST_USED_AT = select(UserSession.last_used_at).where(UserSession.id == bindparam("id"))


@dataclass(frozen=True)
class Principal:
    user_id: UUID
    session_id: UUID


def create_session(session: Session, settings: Settings, user: models.User) -> AuthSession:
    session_id = uuid4()
    session.add(UserSession(id=session_id, user_id=user.id, last_used_at=get_current_time()))
    claims = {"sub": str(user.id), "sid": str(session_id)}
    signing_key = jwt.Key.load(derive_key(settings, KEY_PURPOSE), ALGORITHM)
    token = jwt.encode(claims, signing_key, ALGORITHM)
    return AuthSession(token=token, user=User.model_validate(user))


def decode_token(settings: Settings, token: str) -> Principal:
    """Check the signature only, not expiry or revocation."""
    return verify_signature(token, derive_key(settings, KEY_PURPOSE))


# Tokens have no expiry claim, so the result never changes. Failures are not cached.
@lru_cache(maxsize=TOKEN_CACHE_SIZE)
def verify_signature(token: str, key: bytes) -> Principal:
    try:
        claims = jwt.decode(token, jwt.Key.load(key, ALGORITHM), [ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise RequestError(ErrorCode.UNAUTHORIZED, "Session token is invalid") from error
    return Principal(user_id=UUID(claims["sub"]), session_id=UUID(claims["sid"]))


@contextmanager
def begin_verified_transaction(database: SessionFactory, principal: Principal) -> Iterator[Session]:
    """Check that the principal's session is valid, then yield a transaction and commit it."""
    now = get_current_time()
    with database() as session:
        last_used_at = session.connection().scalar(
            SELECT_LAST_USED_AT, {"id": principal.session_id}
        )
        if last_used_at is None or now - last_used_at > IDLE_TIMEOUT:
            raise RequestError(ErrorCode.UNAUTHORIZED, "Session is expired or revoked")
        if now - last_used_at > RENEWAL_INTERVAL:
            session.execute(
                update(UserSession).filter_by(id=principal.session_id).values(last_used_at=now)
            )
            # Holding this row's lock while waiting for the user's would deadlock with a reset.
            session.commit()
        yield session
        session.commit()


def verify_session(database: SessionFactory, principal: Principal) -> None:
    with begin_verified_transaction(database, principal):
        pass


def revoke_session(session: Session, principal: Principal) -> None:
    revoke_matching_sessions(session, UserSession.id == principal.session_id)


def revoke_user_sessions(session: Session, user_id: UUID) -> None:
    revoke_matching_sessions(session, UserSession.user_id == user_id)


def revoke_expired_sessions(session: Session) -> None:
    revoke_matching_sessions(session, UserSession.last_used_at < get_current_time() - IDLE_TIMEOUT)


def revoke_matching_sessions(session: Session, condition: ColumnElement[bool]) -> None:
    statement = delete(UserSession).where(condition).returning(UserSession.user_id, UserSession.id)
    for user_id, session_id in session.execute(statement).all():
        publish_notification(session, SessionRevoked(owner_id=user_id, session_id=session_id))
