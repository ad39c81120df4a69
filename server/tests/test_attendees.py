from dev.request_bodies import build_attendee
from tests.factories import (
    check_out,
    close_event,
    create_attendee,
    get_attendee_path,
    get_changes,
    post_attendees,
)
from tests.support.helpers import get_error


def test_lists_a_new_attendee(client, event):
    attendee = create_attendee(client, event, name="李 <b>& 😀", contact="Room 12")

    assert (attendee["name"], attendee["contact"]) == ("李 <b>& 😀", "Room 12")
    assert client.get(f"/events/{event['id']}/attendees").json() == [attendee]


def test_an_update_changes_only_the_given_fields(client, dana):
    response = client.patch(get_attendee_path(dana), json={"contact": "Room 12"})

    assert response.json()["attendees"] == [dana | {"contact": "Room 12", "revision": 3}]


def test_refuses_to_delete_a_holder(client, event, item, dana):
    check_out(client, event, item, dana)

    assert get_error(client.delete(get_attendee_path(dana))) == (409, "attendee_holds_items")


def test_a_tombstone_keeps_the_name_and_loses_the_contact(client, event):
    attendee = create_attendee(client, event, name="Dana", contact="Room 12")

    client.delete(get_attendee_path(attendee))

    [tombstone] = get_changes(client, event)["attendees"]
    assert (tombstone["name"], tombstone["contact"]) == ("Dana", "")


def test_the_list_omits_a_deleted_attendee(client, event, dana):
    client.delete(get_attendee_path(dana))

    assert client.get(f"/events/{event['id']}/attendees").json() == []


def test_a_resent_create_does_not_restore_a_deleted_attendee(client, event, dana):
    deletion = client.delete(get_attendee_path(dana))

    response = post_attendees(client, event, build_attendee(id=dana["id"], contact="Room 12"))

    assert response.json() == deletion.json()


def test_a_resent_create_succeeds_after_the_event_closed(client, event, dana):
    close_event(client, event)

    response = post_attendees(client, event, build_attendee(id=dana["id"]))

    assert response.json()["attendees"] == [dana]
