import pytest

from tests.factories import EMAIL, NEW_PASSWORD, confirm_reset, create_client, log_in, request_reset
from tests.support.helpers import advance_clock, get_error, parse_reset_code


def get_other_code(code):
    return "000001" if code == "000000" else "000000"


@pytest.fixture
def code(client, mail_sink):
    request_reset(client)
    [mail] = mail_sink.list_messages(EMAIL)
    return parse_reset_code(mail)


def test_a_reset_replaces_the_password(client, code):
    confirm_reset(client, code)

    assert log_in(client, password=NEW_PASSWORD).status_code == 200
    assert log_in(client).status_code == 401


def test_a_reset_replaces_all_sessions(app, client, code):
    new_client = create_client(app, confirm_reset(client, code))

    assert new_client.get("/events").status_code == 200
    assert client.get("/events").status_code == 401


def test_a_reset_ends_a_lockout(client, code):
    for _ in range(5):
        log_in(client, password="incorrect")

    confirm_reset(client, code)

    assert log_in(client, password=NEW_PASSWORD).status_code == 200


def test_an_unknown_email_is_accepted_and_gets_no_mail(anonymous_client, mail_sink):
    response = request_reset(anonymous_client)

    assert (response.status_code, mail_sink.list_messages(EMAIL)) == (202, [])


def test_a_code_works_once(client, code):
    confirm_reset(client, code)

    assert get_error(confirm_reset(client, code)) == (400, "invalid_reset_code")


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 400)])
def test_a_code_lasts_15_minutes(client, code, minutes, expected_status):
    with advance_clock(minutes=minutes):
        assert confirm_reset(client, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_a_code_allows_five_attempts(client, code, failure_count, expected_status):
    for _ in range(failure_count):
        confirm_reset(client, get_other_code(code))

    assert confirm_reset(client, code).status_code == expected_status


def test_a_code_does_not_reset_another_account(other_client, code):
    other_email = other_client.get("/account").json()["email"]

    assert get_error(confirm_reset(other_client, code, other_email)) == (400, "invalid_reset_code")


def test_the_latest_code_works_after_a_second_request(client, mail_sink):
    request_reset(client)
    request_reset(client)

    latest_code = parse_reset_code(mail_sink.list_messages(EMAIL)[-1])

    assert confirm_reset(client, latest_code).status_code == 200


def test_limits_the_requests_for_one_email(anonymous_client):
    statuses = [request_reset(anonymous_client).status_code for _ in range(11)]

    assert statuses == [202] * 10 + [429]
