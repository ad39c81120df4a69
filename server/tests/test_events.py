import pytest

from dev.request_bodies import build_attendee, build_entry, build_event, build_item
from tests.factories import (
    check_out,
    close_event,
    create_event,
    create_item,
    get_attendee_path,
    get_event_path,
    get_item_path,
    post_attendees,
    post_entries,
    post_items,
)
from tests.support.helpers import dump_tables, get_error


def test_lists_a_new_event_with_no_items_on_loan(client):
    create_event(client, name=" Spring Coast Workshop ", startDate="2027-03-12")

    [event] = client.get("/events").json()

    expected = {
        "name": "Spring Coast Workshop",
        "startDate": "2027-03-12",
        "endDate": None,
        "notes": "",
        "status": "active",
        "revision": 1,
        "onLoanCount": 0,
    }
    assert expected.items() <= event.items()


def test_counts_exclude_tombstones(client, event, item, dana, lee):
    check_out(client, event, item, dana)
    create_item(client, event)
    client.delete(get_item_path(create_item(client, event)))
    client.delete(get_attendee_path(lee))

    [listed] = client.get("/events").json()

    assert (listed["onLoanCount"], listed["itemCount"], listed["attendeeCount"]) == (1, 2, 1)


def test_a_resent_create_keeps_later_edits(client, event):
    edited = client.patch(get_event_path(event), json={"name": "Tour", "status": "closed"})

    response = client.post("/events", json=build_event(id=event["id"]))

    assert response.json() == edited.json()


def test_a_resent_create_does_not_restore_a_deleted_event(client, event):
    client.delete(get_event_path(event))

    response = client.post("/events", json=build_event(id=event["id"]))

    assert get_error(response) == (404, "not_found")
    assert client.get("/events").json() == []


def test_an_update_changes_only_the_given_fields(client):
    event = create_event(client, notes="Low tide", startDate="2027-03-12", endDate="2027-03-15")

    updated = client.patch(get_event_path(event), json={"endDate": None}).json()["event"]

    assert updated == event | {"endDate": None, "revision": 2, "updatedAt": updated["updatedAt"]}


def test_rejects_an_end_date_before_the_start_date(client):
    body = build_event(startDate="2027-03-12", endDate="2027-03-11")

    response = client.post("/events", json=body)

    assert get_error(response) == (422, "validation_error")
    assert list(response.json()["fields"]) == ["endDate"]


def test_rejects_a_start_date_after_the_stored_end_date(client):
    event = create_event(client, endDate="2027-03-11")

    response = client.patch(get_event_path(event), json={"startDate": "2027-03-12"})

    assert get_error(response) == (422, "validation_error")


def test_closing_keeps_items_on_loan(client, event, item, dana):
    check_out(client, event, item, dana)

    closed = client.patch(get_event_path(event), json={"status": "closed"}).json()["event"]

    assert (closed["status"], closed["onLoanCount"]) == ("closed", 1)


def test_a_resent_close_changes_nothing(client, event):
    first = client.patch(get_event_path(event), json={"status": "closed"})

    second = client.patch(get_event_path(event), json={"status": "closed"})

    assert second.json() == first.json()


def test_a_closed_event_refuses_every_change(client, event, item, dana):
    close_event(client, event)

    responses = [
        client.patch(get_event_path(event), json={"name": "Renamed"}),
        post_items(client, event, build_item()),
        client.patch(get_item_path(item), json={"name": "Renamed"}),
        client.delete(get_item_path(item)),
        post_attendees(client, event, build_attendee()),
        client.patch(get_attendee_path(dana), json={"name": "Renamed"}),
        client.delete(get_attendee_path(dana)),
        post_entries(client, event, build_entry(item, None, dana)),
    ]

    assert {get_error(response) for response in responses} == {(409, "event_closed")}


def test_a_reopened_event_accepts_changes(client, event):
    close_event(client, event)

    client.patch(get_event_path(event), json={"status": "active"})

    assert post_items(client, event, build_item()).status_code == 200


@pytest.mark.parametrize("status", ["active", "closed"])
def test_deleting_an_event_removes_its_records(client, engine, event, item, dana, status):
    check_out(client, event, item, dana)
    client.patch(get_event_path(event), json={"status": status})

    response = client.delete(get_event_path(event))

    rows = dump_tables(engine)
    assert response.status_code == 204
    assert rows["events"] + rows["items"] + rows["attendees"] + rows["loan_entries"] == []
