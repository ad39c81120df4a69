from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.request_bodies import build_entry, generate_id
from tests.factories import (
    check_out,
    close_event,
    get_attendee_path,
    get_changes,
    get_item_path,
    post_entries,
)
from tests.support.helpers import get_error


def get_item_state(client, event):
    [item] = get_changes(client, event)["items"]
    return item["state"], item["holderId"]


def list_entry_ids(client, event):
    return [entry["id"] for entry in client.get(f"/events/{event['id']}/loans").json()]


def test_a_checkout_sets_the_holder(client, event, item, dana):
    post_entries(client, event, build_entry(item, None, dana))

    assert get_item_state(client, event) == ("on_loan", dana["id"])


def test_a_check_in_clears_the_holder(client, event, item, dana):
    check_out(client, event, item, dana)

    post_entries(client, event, build_entry(item, dana, None))

    assert get_item_state(client, event) == ("available", None)


def test_a_swap_changes_the_holder(client, event, item, dana, lee):
    check_out(client, event, item, dana)

    post_entries(client, event, build_entry(item, dana, lee))

    assert get_item_state(client, event) == ("on_loan", lee["id"])


def test_the_response_equals_the_stored_changes(client, event, item, dana):
    response = post_entries(client, event, build_entry(item, None, dana, note="Scratched hood"))

    assert response.json() == get_changes(client, event, since=dana["revision"])


def test_keeps_the_device_time_in_utc(client, event, item, dana):
    entry = build_entry(item, None, dana, at="2026-03-12T06:30:00.123+13:00")

    [stored] = post_entries(client, event, entry).json()["loans"]

    assert stored["at"] == "2026-03-11T17:30:00.123000Z"


def test_applies_a_list_in_order(client, event, item, dana, lee):
    entries = [
        build_entry(item, None, dana),
        build_entry(item, dana, None),
        build_entry(item, None, lee),
    ]

    post_entries(client, event, *entries)

    assert get_item_state(client, event) == ("on_loan", lee["id"])
    assert list_entry_ids(client, event) == [entry["id"] for entry in entries]


def test_the_later_arrival_wins_a_conflict_and_both_entries_stay(client, event, item, dana, lee):
    online_entry = check_out(client, event, item, dana)
    offline_entry = build_entry(item, None, lee, at="2020-01-01T00:00:00Z")

    post_entries(client, event, offline_entry)

    assert get_item_state(client, event) == ("on_loan", lee["id"])
    assert list_entry_ids(client, event) == [online_entry["id"], offline_entry["id"]]


def test_a_resent_entry_does_not_overwrite_a_later_one(client, event, item, dana):
    checkout = build_entry(item, None, dana)
    post_entries(client, event, checkout, build_entry(item, dana, None))
    expected = get_changes(client, event)

    post_entries(client, event, checkout).raise_for_status()

    assert get_changes(client, event) == expected


def test_a_resent_entry_succeeds_after_the_event_closed(client, event, item, dana):
    entry = check_out(client, event, item, dana)
    close_event(client, event)

    assert post_entries(client, event, entry).json()["loans"] == [entry]


def test_stores_the_new_entries_of_a_partly_resent_list(client, event, item, dana):
    checkout, check_in = check_out(client, event, item, dana), build_entry(item, dana, None)

    post_entries(client, event, checkout, check_in, check_in)

    assert list_entry_ids(client, event) == [checkout["id"], check_in["id"]]


def test_stores_concurrent_resends_once(client, event, item, dana):
    entry = build_entry(item, None, dana)

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda _: post_entries(client, event, entry), range(6))

    assert {response.status_code for response in responses} == {200}
    assert list_entry_ids(client, event) == [entry["id"]]


def test_refuses_a_checkout_of_a_retired_item(client, event, item, dana):
    client.patch(get_item_path(item), json={"isRetired": True})

    response = post_entries(client, event, build_entry(item, None, dana))

    assert get_error(response) == (409, "item_retired")


def test_a_late_check_in_leaves_an_item_retired(client, event, item, dana):
    client.patch(get_item_path(item), json={"isRetired": True})

    post_entries(client, event, build_entry(item, dana, None)).raise_for_status()

    assert get_item_state(client, event) == ("retired", None)


def test_a_late_checkout_restores_a_deleted_item_and_attendee(client, event, item, dana):
    client.delete(get_item_path(item))
    revision = client.delete(get_attendee_path(dana)).json()["event"]["revision"]

    check_out(client, event, item, dana)

    changes = get_changes(client, event, since=revision)
    assert [row["deletedAt"] for row in changes["items"] + changes["attendees"]] == [None, None]


def test_a_late_check_in_leaves_the_former_holder_deleted(client, event, item, dana):
    client.delete(get_attendee_path(dana))

    response = post_entries(client, event, build_entry(item, dana, None))

    assert response.json()["event"]["attendeeCount"] == 0


def test_an_undo_can_revert_an_entry_of_the_same_list(client, event, item, dana):
    checkout = build_entry(item, None, dana)
    undo = build_entry(item, dana, None, revertsId=checkout["id"])

    entries = post_entries(client, event, checkout, undo).json()["loans"]

    assert [entry["revertsId"] for entry in entries] == [None, checkout["id"]]


@pytest.mark.parametrize("field_name", ["itemId", "attendeeId", "fromAttendeeId", "revertsId"])
def test_an_unknown_reference_refuses_the_whole_list(client, event, item, dana, lee, field_name):
    invalid_entry = build_entry(item, dana, lee, **{field_name: generate_id()})
    expected = get_changes(client, event)

    response = post_entries(client, event, build_entry(item, None, dana), invalid_entry)

    assert get_error(response) == (404, "not_found")
    assert response.json()["recordId"] == invalid_entry["id"]
    assert get_changes(client, event) == expected


@pytest.mark.parametrize("action", ["in", "swap"])
def test_rejects_attendees_that_contradict_the_action(client, event, item, dana, action):
    response = post_entries(client, event, build_entry(item, None, dana, action=action))

    assert get_error(response) == (422, "validation_error")
