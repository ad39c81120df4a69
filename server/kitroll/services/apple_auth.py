from sqlalchemy.dialects.postgresql import insert

from kitroll.clock import get_current_time
from kitroll.database import SessionFactory
from kitroll.enums import AuthMethod
from kitroll.models import User
from kitroll.schemas.auth import AppleSignInRequest, AuthSession
from kitroll.services.apple_client import AppleClient
from kitroll.services.crypto import encrypt_text
from kitroll.services.sessions import create_session
from kitroll.settings import Settings


def sign_in(
    database: SessionFactory,
    settings: Settings,
    apple_client: AppleClient,
    request: AppleSignInRequest,
) -> AuthSession:
    identity = apple_client.verify_identity_token(request.identity_token, request.nonce)
    # Kept only so that deleting the account can revoke it, as Apple requires.
    refresh_token = apple_client.exchange_code(identity, request.authorization_code)
    values = {
        "apple_client_id": identity.client_id,
        "encrypted_apple_refresh_token": encrypt_text(settings, refresh_token),
    }
    if identity.verified_email:
        values["email"] = identity.verified_email.lower()
    statement = (
        insert(User)
        .values(
            auth_method=AuthMethod.APPLE,
            apple_subject=identity.subject,
            created_at=get_current_time(),
            **values,
        )
        .on_conflict_do_update(index_elements=[User.apple_subject], set_=values)
        .returning(User)
    )
    with database.begin() as session:
        return create_session(session, settings, session.scalars(statement).one())
