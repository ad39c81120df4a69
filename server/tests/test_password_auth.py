from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient

from tests.factories import EMAIL, create_client, log_in, sign_up
from tests.support.helpers import advance_clock, get_error


def fail_logins(client, attempt_count, email=EMAIL):
    return [get_error(log_in(client, email, "incorrect")) for _ in range(attempt_count)]


def test_sign_up_starts_a_session(app, anonymous_client):
    response = sign_up(anonymous_client)

    account = create_client(app, response).get("/account").json()

    assert response.json()["user"].items() <= account.items()
    assert (account["email"], account["authMethod"]) == (EMAIL, "password")


def test_refuses_a_taken_email_in_any_letter_case(client):
    assert get_error(sign_up(client, email=EMAIL.upper())) == (409, "email_taken")


@pytest.mark.parametrize(
    "fields", [{"email": "alex"}, {"password": "x" * 7}, {"password": "x" * 129}]
)
def test_sign_up_names_the_invalid_field(anonymous_client, fields):
    assert sign_up(anonymous_client, **fields).json()["fields"].keys() == fields.keys()


def test_login_ignores_the_letter_case_and_padding_of_the_email(client):
    assert log_in(client, email=f" {EMAIL.upper()} ").status_code == 200


def test_every_character_of_a_long_password_counts(anonymous_client):
    sign_up(anonymous_client, password="x" * 100 + "a")

    response = log_in(anonymous_client, password="x" * 100 + "b")

    assert get_error(response) == (401, "invalid_credentials")


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"])
def test_the_fifth_failure_locks_known_and_unknown_emails_alike(client, email):
    errors = fail_logins(client, 5, email)

    assert errors == [(401, "invalid_credentials")] * 4 + [(423, "account_locked")]


def test_a_lockout_refuses_the_correct_password_a_month_later(client):
    fail_logins(client, 5)

    with advance_clock(days=30):
        assert get_error(log_in(client)) == (423, "account_locked")


def test_a_lockout_keeps_existing_sessions(client):
    fail_logins(client, 5)

    assert client.get("/events").status_code == 200


def test_concurrent_guesses_get_no_extra_attempts(client):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda _: log_in(client, password="incorrect"), range(10))

    assert [response.status_code for response in responses].count(401) == 4


def test_a_successful_login_resets_the_failure_count(client):
    fail_logins(client, 4)

    log_in(client)

    assert fail_logins(client, 4) == [(401, "invalid_credentials")] * 4


def test_failures_before_sign_up_do_not_lock_the_new_account(anonymous_client):
    fail_logins(anonymous_client, 5)

    sign_up(anonymous_client)

    assert log_in(anonymous_client).status_code == 200


def test_logout_keeps_the_sessions_of_other_devices(app, client):
    second_device = create_client(app, log_in(client))

    client.post("/auth/logout").raise_for_status()

    assert second_device.get("/events").status_code == 200


def test_use_extends_a_session(client):
    with advance_clock(days=89):
        client.get("/events")

    with advance_clock(days=178):
        assert client.get("/events").status_code == 200


@pytest.fixture
def rate_limited_client(anonymous_client, settings):
    settings.auth_rate_limit_per_minute = 2
    fail_logins(anonymous_client, 2)
    return anonymous_client


def test_refuses_auth_requests_past_the_rate_limit(rate_limited_client):
    assert get_error(sign_up(rate_limited_client)) == (429, "rate_limited")


def test_the_rate_limit_ends_after_a_minute(rate_limited_client):
    with advance_clock(seconds=61):
        assert sign_up(rate_limited_client).status_code == 200


@pytest.mark.usefixtures("rate_limited_client")
def test_the_rate_limit_is_per_client_address(app):
    assert sign_up(TestClient(app, client=("192.0.2.1", 50000))).status_code == 200
