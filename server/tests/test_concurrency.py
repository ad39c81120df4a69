"""Requests that overlap with another transaction."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import delete, select, text

import kitroll.database
from dev.api_process import wait_until
from dev.request_bodies import build_event, build_item, generate_id
from kitroll import models
from kitroll.services.sessions import revoke_user_sessions
from kitroll.services.users import lock_password_user
from tests.factories import EMAIL, encode_image, get_event_path, post_items, put_photo
from tests.support.helpers import advance_clock, get_error

COUNT_BLOCKED_CONNECTIONS = text("""
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
""")


@pytest.fixture
def start_blocked_request(engine):
    """Send a request from a thread, and return its future once it waits for a row lock."""

    def count_blocked_connections():
        with engine.connect() as connection:
            return connection.scalar(COUNT_BLOCKED_CONNECTIONS)

    def start_request(send_request, *arguments, **options):
        future = executor.submit(send_request, *arguments, **options)
        wait_until(count_blocked_connections)
        return future

    with ThreadPoolExecutor() as executor:
        yield start_request


@pytest.fixture
def _shorten_lock_timeout(monkeypatch):
    monkeypatch.setattr(kitroll.database, "LOCK_TIMEOUT_SECONDS", 0.1)


def test_an_event_created_during_account_deletion_is_unauthorized(
    client, database, start_blocked_request
):
    with database.begin() as session:
        session.execute(delete(models.User))
        request = start_blocked_request(client.post, "/events", json=build_event())

    assert get_error(request.result()) == (401, "unauthorized")


def test_a_photo_uploaded_during_account_deletion_is_unauthorized(
    client, database, start_blocked_request
):
    with database.begin() as session:
        session.execute(delete(models.User))
        request = start_blocked_request(put_photo, client, generate_id(), encode_image())

    assert get_error(request.result()) == (401, "unauthorized")


def test_event_deletion_does_not_deadlock_with_account_deletion(
    client, database, event, start_blocked_request
):
    with database.begin() as session:
        user = session.scalar(select(models.User).with_for_update())
        request = start_blocked_request(client.delete, get_event_path(event))
        session.delete(user)

    assert get_error(request.result()) == (401, "unauthorized")


def test_session_renewal_does_not_deadlock_with_a_password_reset(
    client, database, event, start_blocked_request
):
    with advance_clock(hours=2), database.begin() as session:
        user = lock_password_user(session, EMAIL)
        request = start_blocked_request(post_items, client, event, build_item())
        revoke_user_sessions(session, user.id)

    assert request.result().status_code == 200


@pytest.mark.usefixtures("_shorten_lock_timeout")
def test_a_write_to_an_event_that_stays_locked_times_out(client, database, event):
    with database.begin() as session:
        session.execute(select(models.Event).with_for_update())

        response = post_items(client, event, build_item())

    assert get_error(response) == (503, "service_unavailable")


def test_an_abandoned_transaction_releases_its_event(client, database_url, event, monkeypatch):
    monkeypatch.setattr(kitroll.database, "IDLE_TRANSACTION_TIMEOUT_SECONDS", 1)
    connection = kitroll.database.create_database_engine(database_url).connect()
    connection.execute(select(models.Event).with_for_update())

    response = post_items(client, event, build_item())
    connection.invalidate()

    assert response.status_code == 200
