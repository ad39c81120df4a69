from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, String, text
from sqlalchemy.orm import Mapped, mapped_column

from kitroll import limits
from kitroll.enums import AuthMethod, Plan
from kitroll.models.base import Base


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        # An Apple account may share its email with a password account; they are never merged.
        Index(None, "email", unique=True, postgresql_where=text("password_hash IS NOT NULL")),
        CheckConstraint(
            "(auth_method = 'password') = (password_hash IS NOT NULL AND email IS NOT NULL)",
            name="password_credentials",
        ),
        CheckConstraint(
            "(auth_method = 'apple') = (apple_subject IS NOT NULL)", name="apple_credentials"
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str | None] = mapped_column(String(limits.MAX_EMAIL_LENGTH))
    auth_method: Mapped[AuthMethod]
    created_at: Mapped[datetime]
    password_hash: Mapped[str | None]
    apple_subject: Mapped[str | None] = mapped_column(unique=True)
    apple_client_id: Mapped[str | None]
    encrypted_apple_refresh_token: Mapped[str | None]
    entitlement_active: Mapped[bool] = mapped_column(default=False)
    entitlement_plan: Mapped[Plan | None]
    entitlement_expires_at: Mapped[datetime | None]


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    last_used_at: Mapped[datetime]


class ResetCode(Base):
    __tablename__ = "reset_codes"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    code_digest: Mapped[str]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int]


class AttemptCounter(Base):
    """Counts requests or failed logins under `key`, for all API processes."""

    __tablename__ = "attempt_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
