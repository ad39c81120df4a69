import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from kitroll.clock import get_current_time
from kitroll.database import SessionFactory
from kitroll.errors import ErrorCode, RequestError
from kitroll.models import ResetCode, User
from kitroll.schemas.auth import RESET_CODE_LENGTH, AuthSession, ResetConfirmRequest, ResetRequest
from kitroll.services import mail, rate_limits, sessions
from kitroll.services.crypto import compute_digest, password_context
from kitroll.services.task_queue import TaskQueue
from kitroll.services.users import lock_password_user
from kitroll.settings import Settings

CODE_LIFETIME_MINUTES = 15
MAX_CODE_ATTEMPTS = 5

MAIL_SUBJECT = "Reset your Kitroll password"
MAIL_BODY = """\
Your Kitroll reset code is {code}.

Enter it in the app to choose a new password.
It works once, within {minutes} minutes.

If you did not ask for it, you can ignore this email.
Your password has not changed.
"""


def request_reset(
    database: SessionFactory, settings: Settings, task_queue: TaskQueue, request: ResetRequest
) -> None:
    rate_limits.limit_reset_requests(database, settings, request.email)
    with database.begin() as session:
        user = lock_password_user(session, request.email)
    if user:
        task_queue.enqueue_reset_mail(user.id)


def send_reset_mail(database: SessionFactory, settings: Settings, user_id: UUID) -> None:
    """Runs in the worker, which generates the code itself, so that the broker never holds it."""
    code = str(secrets.randbelow(10**RESET_CODE_LENGTH)).zfill(RESET_CODE_LENGTH)
    with database.begin() as session:
        user = session.get(User, user_id, with_for_update={"key_share": True})
        if user is None or user.email is None:
            return
        session.merge(
            ResetCode(
                user_id=user_id,
                code_digest=compute_code_digest(settings, user_id, code),
                expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
                attempt_count=0,
            )
        )
    body = MAIL_BODY.format(code=code, minutes=CODE_LIFETIME_MINUTES)
    mail.send_mail(settings, user.email, MAIL_SUBJECT, body)


def confirm_reset(
    database: SessionFactory, settings: Settings, request: ResetConfirmRequest
) -> AuthSession:
    password_hash = password_context.hash(request.password)
    with database.begin() as session:
        user = lock_password_user(session, request.email)
        if user and consume_code(session, settings, user.id, request.code):
            user.password_hash = password_hash
            rate_limits.get_failed_login_counter(settings, request.email).clear(session)
            sessions.revoke_user_sessions(session, user.id)
            return sessions.create_session(session, settings, user)
    # Raised after the commit, so that the failed attempt counts.
    raise RequestError(ErrorCode.INVALID_RESET_CODE, "code is incorrect, expired or already used")


def consume_code(session: Session, settings: Settings, user_id: UUID, code: str) -> bool:
    stored_code = session.get(ResetCode, user_id)
    if stored_code is None or stored_code.expires_at <= get_current_time():
        return False
    stored_code.attempt_count += 1
    digest = compute_code_digest(settings, user_id, code)
    is_match = secrets.compare_digest(stored_code.code_digest, digest)
    if is_match or stored_code.attempt_count >= MAX_CODE_ATTEMPTS:
        session.delete(stored_code)
    return is_match


def compute_code_digest(settings: Settings, user_id: UUID, code: str) -> str:
    return compute_digest(settings, f"{user_id}:{code}")
