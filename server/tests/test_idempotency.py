from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, select

from dev.request_bodies import generate_id
from kitroll import models
from tests.factories import (
    check_out,
    close_event,
    create_event,
    get_attendee_path,
    get_changes,
    get_event_path,
    get_item_path,
)
from tests.support.helpers import get_error


@pytest.fixture
def headers():
    return {"Idempotency-Key": generate_id()}


@pytest.fixture
def paths(event, item, dana):
    return {
        "event": get_event_path(event),
        "item": get_item_path(item),
        "attendee": get_attendee_path(dana),
    }


@pytest.mark.parametrize("record_type", ["event", "item", "attendee"])
def test_a_resent_edit_returns_the_later_edit(client, paths, headers, record_type):
    client.patch(paths[record_type], json={"name": "First"}, headers=headers)
    later_response = client.patch(paths[record_type], json={"name": "Second"}).raise_for_status()

    response = client.patch(paths[record_type], json={"name": "First"}, headers=headers)

    assert response.json() == later_response.json()


@pytest.mark.parametrize("record_type", ["item", "attendee"])
def test_a_resent_deletion_keeps_a_restored_record(
    client, event, item, dana, paths, headers, record_type
):
    client.delete(paths[record_type], headers=headers)
    check_out(client, event, item, dana)

    response = client.delete(paths[record_type], headers=headers)

    assert response.json()[f"{record_type}s"][0]["deletedAt"] is None


@pytest.mark.parametrize("record_type", ["item", "attendee"])
def test_a_resent_edit_of_a_deleted_record_returns_its_tombstone(
    client, paths, headers, record_type
):
    client.patch(paths[record_type], json={"name": "First"}, headers=headers)
    deletion_response = client.delete(paths[record_type]).raise_for_status()

    response = client.patch(paths[record_type], json={"name": "First"}, headers=headers)

    assert response.json() == deletion_response.json()


def test_an_edit_that_changed_nothing_stores_its_key(client, event, headers):
    client.patch(get_event_path(event), json={"status": "active"}, headers=headers)
    close_event(client, event)

    response = client.patch(get_event_path(event), json={"status": "active"}, headers=headers)

    assert response.json()["event"]["status"] == "closed"


def test_a_refused_edit_can_be_resent_with_its_key(client, event, item, headers):
    close_event(client, event)
    refusal = client.patch(get_item_path(item), json={"name": "First"}, headers=headers)
    client.patch(get_event_path(event), json={"status": "active"})

    response = client.patch(get_item_path(item), json={"name": "First"}, headers=headers)

    assert get_error(refusal) == (409, "event_closed")
    assert response.json()["items"][0]["name"] == "First"


def test_a_key_does_not_affect_another_owner(client, other_client, event, headers):
    other_path = get_event_path(create_event(other_client))
    client.patch(get_event_path(event), json={"name": "First"}, headers=headers).raise_for_status()

    response = other_client.patch(other_path, json={"name": "Second"}, headers=headers)

    assert response.json()["event"]["name"] == "Second"


def test_applies_one_of_several_concurrent_edits_with_one_key(client, event, headers):
    def rename_event(name):
        client.patch(get_event_path(event), json={"name": name}, headers=headers).raise_for_status()

    with ThreadPoolExecutor() as executor:
        list(executor.map(rename_event, ["A", "B", "C", "D"]))

    assert get_changes(client, event)["event"]["revision"] == event["revision"] + 1


def test_refuses_a_key_that_is_not_a_uuid(client, item):
    response = client.delete(get_item_path(item), headers={"Idempotency-Key": "1"})

    assert get_error(response) == (422, "validation_error")


def count_keys(database):
    with database() as session:
        return session.scalar(select(func.count(models.IdempotencyKey.key)))


def test_deleting_an_event_deletes_its_keys(client, database, event, headers):
    client.patch(get_event_path(event), json={"name": "First"}, headers=headers)
    initial_key_count = count_keys(database)

    client.delete(get_event_path(event))

    assert (initial_key_count, count_keys(database)) == (1, 0)
