"""A local issuer with the key, token and revocation endpoints of Sign in with Apple."""

import secrets
from datetime import timedelta
from typing import Annotated, Any

import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from fastapi import FastAPI, Form, Response, status
from fastapi.responses import JSONResponse
from jwt.algorithms import RSAAlgorithm

from kitroll.clock import get_current_time
from kitroll.schemas.base import RequestSchema, Schema
from kitroll.services.apple_client import APPLE_ISSUER

BUNDLE_ID = "example.kitroll.app"
SERVICES_ID = "example.kitroll.web"
TEAM_ID = "DEVTEAM123"
CLIENT_KEY_ID = "DEVKEY1234"
CLIENT_KEY = ec.generate_private_key(ec.SECP256R1())
SIGNING_KEY_ID = "local-issuer"
TOKEN_LIFETIME = timedelta(minutes=10)
DEFAULT_SUBJECT = "dev-apple-user"
DEFAULT_EMAIL = "apple-user@kitroll.example"

FormField = Annotated[str, Form()]


class IdentityTokenRequest(RequestSchema):
    nonce: str
    subject: str = DEFAULT_SUBJECT
    email: str | None = DEFAULT_EMAIL


class AppleCredential(Schema):
    identity_token: str
    authorization_code: str


class FakeAppleIssuer:
    def __init__(self) -> None:
        self._signing_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
        self._identity_tokens_by_code: dict[str, str] = {}
        self.refresh_tokens: set[str] = set()
        self.app = FastAPI()
        self.app.post("/identity-token")(self._create_identity_token)
        self.app.get("/auth/keys")(self._list_keys)
        self.app.post("/auth/token")(self._exchange_code)
        self.app.post("/auth/revoke")(self._revoke_token)

    def issue_credential(self, **claim_overrides: Any) -> AppleCredential:
        """Sign an identity token. A claim that is overridden with None is left out."""
        default_claims = {
            "iss": APPLE_ISSUER,
            "aud": BUNDLE_ID,
            "sub": DEFAULT_SUBJECT,
            "email": DEFAULT_EMAIL,
            "email_verified": "true",
            "exp": get_current_time() + TOKEN_LIFETIME,
        }
        claims = {
            name: value
            for name, value in (default_claims | claim_overrides).items()
            if value is not None
        }
        key = jwt.Key.load(self._signing_key, "RS256")
        token = jwt.encode(claims, key, "RS256", headers={"kid": SIGNING_KEY_ID})
        code = secrets.token_urlsafe()
        self._identity_tokens_by_code[code] = token
        return AppleCredential(identity_token=token, authorization_code=code)

    def _create_identity_token(self, body: IdentityTokenRequest) -> AppleCredential:
        return self.issue_credential(nonce=body.nonce, sub=body.subject, email=body.email)

    def _list_keys(self) -> Response:
        key = RSAAlgorithm.to_jwk(self._signing_key.public_key(), as_dict=True)
        return JSONResponse({"keys": [key | {"kid": SIGNING_KEY_ID, "use": "sig", "alg": "RS256"}]})

    def _exchange_code(
        self, client_id: FormField, client_secret: FormField, code: FormField
    ) -> Response:
        if not is_valid_client(client_id, client_secret):
            return build_error_response("invalid_client")
        identity_token = self._identity_tokens_by_code.pop(code, None)
        if identity_token is None:
            return build_error_response("invalid_grant")
        refresh_token = secrets.token_urlsafe()
        self.refresh_tokens.add(refresh_token)
        return JSONResponse({"id_token": identity_token, "refresh_token": refresh_token})

    def _revoke_token(
        self, client_id: FormField, client_secret: FormField, token: FormField
    ) -> Response:
        if not is_valid_client(client_id, client_secret):
            return build_error_response("invalid_client")
        self.refresh_tokens.discard(token)
        return Response()


def export_client_key() -> str:
    return CLIENT_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


def is_valid_client(client_id: str, client_secret: str) -> bool:
    try:
        jwt.decode(
            client_secret,
            jwt.Key.load(CLIENT_KEY.public_key(), "ES256"),
            algorithms=["ES256"],
            audience=APPLE_ISSUER,
            issuer=TEAM_ID,
            subject=client_id,
        )
    except jwt.InvalidTokenError:
        return False
    return True


def build_error_response(error: str) -> Response:
    return JSONResponse({"error": error}, status.HTTP_400_BAD_REQUEST)
