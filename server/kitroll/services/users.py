"""Loads and locks user rows. A transaction locks a user before any of that user's other rows."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from kitroll.errors import ErrorCode, RequestError
from kitroll.models import User

# FOR NO KEY UPDATE, which does not block the insertion of rows that reference the user.
LOCK_USER = select(User).with_for_update(key_share=True)


def get_user(session: Session, user_id: UUID) -> User:
    return require_user(session.get(User, user_id), user_id)


def lock_user(session: Session, user_id: UUID) -> User:
    """Return the user, who cannot be changed or deleted until the transaction ends."""
    return require_user(session.scalar(LOCK_USER.where(User.id == user_id)), user_id)


def lock_password_user(session: Session, email: str) -> User | None:
    return session.scalar(LOCK_USER.where(User.email == email, User.password_hash.is_not(None)))


def require_user(user: User | None, user_id: UUID) -> User:
    if user is None:
        raise RequestError(ErrorCode.UNAUTHORIZED, f"Account {user_id} was deleted")
    return user
