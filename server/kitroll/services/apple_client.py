"""The client of the Sign in with Apple REST API."""

from dataclasses import dataclass
from datetime import timedelta

import httpx2
import jwt

from kitroll.clock import get_current_time
from kitroll.errors import ErrorCode, RequestError
from kitroll.settings import Settings

APPLE_ISSUER = "https://appleid.apple.com"
REQUEST_TIMEOUT_SECONDS = 5
CLOCK_SKEW = timedelta(seconds=30)
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


class AppleUnavailableError(RequestError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.APPLE_UNAVAILABLE, message)


class InvalidAppleTokenError(RequestError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.INVALID_APPLE_TOKEN, message)


@dataclass(frozen=True)
class AppleIdentity:
    subject: str
    client_id: str
    verified_email: str | None


class AppleClient:
    def __init__(self, settings: Settings, base_url: str = APPLE_ISSUER) -> None:
        self._settings = settings
        self._base_url = base_url
        self._client_ids = list(
            filter(None, [settings.apple_bundle_id, settings.apple_services_id])
        )
        self._key_client = jwt.PyJWKClient(f"{base_url}/auth/keys", timeout=REQUEST_TIMEOUT_SECONDS)

    def verify_identity_token(self, identity_token: str, nonce: str) -> AppleIdentity:
        if not self._client_ids:
            raise AppleUnavailableError("APPLE_BUNDLE_ID is not set on the server")
        try:
            claims = jwt.decode(
                identity_token,
                self._key_client.get_signing_key_from_jwt(identity_token),
                algorithms=["RS256"],
                audience=self._client_ids,
                issuer=APPLE_ISSUER,
                leeway=CLOCK_SKEW,
                options={"require": ["exp", "sub", "nonce"]},
            )
        except jwt.PyJWKClientConnectionError as error:
            raise AppleUnavailableError("Apple's public keys could not be fetched") from error
        except jwt.PyJWTError as error:
            raise InvalidAppleTokenError(
                f"identityToken is invalid: {type(error).__name__}"
            ) from error
        if claims["nonce"] != nonce:
            raise InvalidAppleTokenError("identityToken was issued for another nonce")
        # Apple sends email_verified as a boolean or as a string.
        is_verified = claims.get("email_verified") in (True, "true")
        email = claims.get("email") if is_verified else None
        return AppleIdentity(subject=claims["sub"], client_id=claims["aud"], verified_email=email)

    def exchange_code(self, identity: AppleIdentity, authorization_code: str) -> str:
        """Return a refresh token. Apple accepts a code once, so a replayed sign-in fails here."""
        form = {"grant_type": "authorization_code", "code": authorization_code}
        if identity.client_id == self._settings.apple_services_id and self._settings.web_origin:
            form["redirect_uri"] = self._settings.web_origin
        tokens: dict[str, str] = self._post_form("/auth/token", identity.client_id, form).json()
        # This token came straight from Apple over TLS, so its signature proves nothing more.
        claims = jwt.decode(tokens["id_token"], options={"verify_signature": False})
        if claims["sub"] != identity.subject:
            raise InvalidAppleTokenError("authorizationCode was issued for another user")
        return tokens["refresh_token"]

    def revoke_token(self, client_id: str, refresh_token: str) -> None:
        form = {"token": refresh_token, "token_type_hint": "refresh_token"}
        self._post_form("/auth/revoke", client_id, form)

    def _post_form(self, path: str, client_id: str, form: dict[str, str]) -> httpx2.Response:
        credentials = {"client_id": client_id, "client_secret": self._sign_client_secret(client_id)}
        try:
            response = httpx2.post(
                self._base_url + path, data=form | credentials, timeout=REQUEST_TIMEOUT_SECONDS
            )
        except httpx2.HTTPError as error:
            raise AppleUnavailableError(f"POST {path} to Apple failed: {error}") from error
        if response.is_client_error and "invalid_grant" in response.text:
            raise InvalidAppleTokenError("authorizationCode is invalid, expired or already used")
        if not response.is_success:
            raise AppleUnavailableError(f"POST {path} to Apple returned {response.status_code}")
        return response

    def _sign_client_secret(self, client_id: str) -> str:
        settings = self._settings
        if not (settings.apple_team_id and settings.apple_key_id and settings.apple_private_key):
            raise AppleUnavailableError(
                "APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY are not all set on the server"
            )
        now = get_current_time()
        claims = {
            "iss": settings.apple_team_id,
            "sub": client_id,
            "aud": APPLE_ISSUER,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        private_key = jwt.Key.load(settings.apple_private_key.get_secret_value(), "ES256")
        return jwt.encode(claims, private_key, "ES256", headers={"kid": settings.apple_key_id})
