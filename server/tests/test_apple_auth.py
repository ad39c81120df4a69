import socket

import jwt
import pytest
from fastapi.testclient import TestClient

from dev import apple
from dev.network import LOOPBACK
from kitroll.app import create_app
from kitroll.services.apple_client import AppleClient, AppleUnavailableError
from tests.factories import EMAIL, create_client, log_in
from tests.support.helpers import dump_tables, get_error

NONCE = "nonce-of-this-sign-in"


def post_credential(client, credential, **overrides):
    body = credential.model_dump(by_alias=True) | {"nonce": NONCE} | overrides
    return client.post("/auth/apple", json=body)


@pytest.fixture
def sign_in(anonymous_client, apple_issuer):
    apple_issuer.refresh_tokens.clear()
    return lambda **claims: post_credential(
        anonymous_client, apple_issuer.issue_credential(**{"nonce": NONCE} | claims)
    )


@pytest.fixture
def credential(apple_issuer):
    return apple_issuer.issue_credential(nonce=NONCE)


@pytest.mark.parametrize("audience", [apple.BUNDLE_ID, apple.SERVICES_ID])
def test_creates_an_account_from_the_phone_or_the_web(sign_in, audience):
    user = sign_in(aud=audience).json()["user"]

    assert (user["authMethod"], user["email"]) == ("apple", apple.DEFAULT_EMAIL)


def test_finds_the_account_by_subject_when_the_email_is_absent(sign_in):
    expected = sign_in().json()["user"]

    assert sign_in(email=None).json()["user"] == expected


@pytest.mark.parametrize("email_verified", [False, "false", None])
def test_ignores_an_unverified_email(sign_in, email_verified):
    assert sign_in(email_verified=email_verified).json()["user"]["email"] is None


def test_never_merges_into_a_password_account(client, sign_in):
    apple_user = sign_in(email=EMAIL).json()["user"]

    assert apple_user["id"] != log_in(client).json()["user"]["id"]


@pytest.mark.parametrize(
    "claims",
    [
        {"aud": "example.other.app"},
        {"iss": "https://issuer.example"},
        {"exp": 1},
        {"exp": None},
        {"sub": None},
        {"nonce": "another-nonce"},
        {"nonce": None},
    ],
    ids=str,
)
def test_rejects_an_invalid_claim(sign_in, claims):
    assert get_error(sign_in(**claims)) == (401, "invalid_apple_token")


def test_rejects_a_token_signed_with_another_key(anonymous_client):
    credential = apple.FakeAppleIssuer().issue_credential(nonce=NONCE)

    response = post_credential(anonymous_client, credential)

    assert get_error(response) == (401, "invalid_apple_token")
    assert "InvalidSignature" in response.json()["message"]


def test_rejects_an_unsigned_token(anonymous_client, credential):
    claims = jwt.decode(credential.identity_token, options={"verify_signature": False})
    token = jwt.encode(claims, None, "none", headers={"kid": apple.SIGNING_KEY_ID})

    response = post_credential(anonymous_client, credential, identityToken=token)

    assert get_error(response) == (401, "invalid_apple_token")


def test_rejects_a_replayed_sign_in(anonymous_client, credential):
    post_credential(anonymous_client, credential).raise_for_status()

    assert get_error(post_credential(anonymous_client, credential)) == (401, "invalid_apple_token")


def test_rejects_the_authorization_code_of_another_user(anonymous_client, apple_issuer, credential):
    other_code = apple_issuer.issue_credential(sub="another-user").authorization_code

    response = post_credential(anonymous_client, credential, authorizationCode=other_code)

    assert get_error(response) == (401, "invalid_apple_token")


def test_reports_unreachable_keys_as_an_outage(settings, celery_app, database, credential):
    with socket.socket() as closed_socket:
        closed_socket.bind((LOOPBACK, 0))
        apple_client = AppleClient(settings, f"http://{LOOPBACK}:{closed_socket.getsockname()[1]}")

        with TestClient(create_app(settings, apple_client, celery_app)) as client:
            response = post_credential(client, credential)

    assert get_error(response) == (503, "apple_unavailable")


@pytest.mark.parametrize("team_id", [None, "OTHERTEAM1"])
def test_reports_a_misconfigured_client_as_an_outage(settings, sign_in, team_id):
    settings.apple_team_id = team_id

    assert get_error(sign_in()) == (503, "apple_unavailable")


def test_stores_the_refresh_token_encrypted(engine, apple_issuer, sign_in):
    sign_in()

    [refresh_token] = apple_issuer.refresh_tokens
    assert refresh_token not in str(dump_tables(engine))


def test_deleting_the_account_revokes_the_refresh_token(app, apple_issuer, sign_in):
    client = create_client(app, sign_in())

    client.delete("/account").raise_for_status()

    assert apple_issuer.refresh_tokens == set()


def test_revocation_is_retried_after_an_outage(app, apple_issuer, sign_in, monkeypatch):
    client = create_client(app, sign_in())

    def fail_once(*_arguments):
        monkeypatch.undo()
        raise AppleUnavailableError("POST /auth/revoke to Apple returned 503")

    monkeypatch.setattr(AppleClient, "revoke_token", fail_once)

    client.delete("/account").raise_for_status()

    assert apple_issuer.refresh_tokens == set()
