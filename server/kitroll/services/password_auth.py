"""Email sign-up and login. Hashing is slow, so it runs outside any transaction."""

from sqlalchemy.dialects.postgresql import insert

from kitroll.clock import get_current_time
from kitroll.database import SessionFactory
from kitroll.enums import AuthMethod
from kitroll.errors import ErrorCode, RequestError
from kitroll.models import User
from kitroll.schemas.auth import AuthSession, LoginRequest, SignupRequest
from kitroll.services.crypto import password_context
from kitroll.services.rate_limits import get_failed_login_counter
from kitroll.services.sessions import create_session
from kitroll.services.users import lock_password_user
from kitroll.settings import Settings

MAX_FAILED_LOGINS = 5


def sign_up(database: SessionFactory, settings: Settings, request: SignupRequest) -> AuthSession:
    statement = insert(User).values(
        email=request.email,
        auth_method=AuthMethod.PASSWORD,
        password_hash=password_context.hash(request.password),
        created_at=get_current_time(),
    )
    with database.begin() as session:
        user = session.scalar(statement.on_conflict_do_nothing().returning(User))
        if user is None:
            raise RequestError(ErrorCode.EMAIL_TAKEN, "An account with this email exists")
        get_failed_login_counter(settings, request.email).clear(session)
        return create_session(session, settings, user)


def log_in(database: SessionFactory, settings: Settings, request: LoginRequest) -> AuthSession:
    verified_hash = verify_password(database, request)
    failed_logins = get_failed_login_counter(settings, request.email)
    # Decided under the user's lock, so that it cannot race with another login or a reset.
    with database.begin() as session:
        user = lock_password_user(session, request.email)
        is_locked = failed_logins.get_count(session) >= MAX_FAILED_LOGINS
        if user and user.password_hash == verified_hash and not is_locked:
            failed_logins.clear(session)
            return create_session(session, settings, user)
        failure_count = failed_logins.increment(session)
    if failure_count >= MAX_FAILED_LOGINS:
        raise RequestError(
            ErrorCode.ACCOUNT_LOCKED,
            f"Login is locked after {MAX_FAILED_LOGINS} failures, until a password reset",
        )
    raise RequestError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")


def verify_password(database: SessionFactory, request: LoginRequest) -> str | None:
    """Return the account's hash if the password matches it. An unknown email takes as long."""
    with database.begin() as session:
        user = lock_password_user(session, request.email)
    password_hash = user.password_hash if user else None
    return password_hash if password_context.verify(request.password, password_hash) else None
