from uuid import UUID

from sqlalchemy.orm import Session

from kitroll.database import SessionFactory
from kitroll.schemas.accounts import Account, Entitlement
from kitroll.services import photos, rate_limits, sessions
from kitroll.services.task_queue import TaskQueue
from kitroll.services.users import get_user, lock_user
from kitroll.settings import Settings


def get_account(session: Session, user_id: UUID) -> Account:
    user = get_user(session, user_id)
    return Account(
        id=user.id,
        email=user.email,
        auth_method=user.auth_method,
        created_at=user.created_at,
        entitlement=Entitlement(
            active=user.entitlement_active,
            plan=user.entitlement_plan,
            expires_at=user.entitlement_expires_at,
        ),
    )


def update_entitlement(session: Session, user_id: UUID, entitlement: Entitlement) -> Account:
    """Keep the later expiry, so that another store account cannot end a subscription."""
    user = lock_user(session, user_id)
    stored_expiry, new_expiry = user.entitlement_expires_at, entitlement.expires_at
    if stored_expiry is None or (new_expiry and new_expiry >= stored_expiry):
        user.entitlement_active = entitlement.active
        user.entitlement_plan = entitlement.plan
        user.entitlement_expires_at = new_expiry
    return get_account(session, user_id)


def delete_account(
    database: SessionFactory, settings: Settings, task_queue: TaskQueue, user_id: UUID
) -> None:
    with database.begin() as session:
        user = lock_user(session, user_id)
        sessions.revoke_user_sessions(session, user_id)
        if user.password_hash and user.email:
            rate_limits.get_failed_login_counter(settings, user.email).clear(session)
            rate_limits.get_reset_request_counter(settings, user.email).clear(session)
        session.delete(user)
        # Enqueued before the commit: if the broker is down, the request fails and keeps the token.
        if user.apple_client_id and user.encrypted_apple_refresh_token:
            task_queue.enqueue_apple_revocation(
                user.apple_client_id, user.encrypted_apple_refresh_token
            )
    photos.delete_owner_files(settings.photo_directory, user_id)
