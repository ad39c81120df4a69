import jwt
import pytest

from dev.request_bodies import build_attendee, build_entry, build_event, build_item, generate_id
from tests.factories import (
    check_out,
    create_attendee,
    create_event,
    create_item,
    create_photo,
    log_in,
    post_attendees,
    post_entries,
    post_items,
)
from tests.support.helpers import advance_clock, get_error
from tests.support.operations import OPERATIONS, build_request

PUBLIC_OPERATIONS = {
    "signUp",
    "logIn",
    "signInWithApple",
    "requestPasswordReset",
    "confirmPasswordReset",
    "checkHealth",
}
PRIVATE_OPERATIONS = sorted(OPERATIONS.keys() - PUBLIC_OPERATIONS)
RECORD_OPERATIONS = ["updateItem", "deleteItem", "updateAttendee", "deleteAttendee"]
OPERATIONS_WITH_PATH_IDS = [name for name in OPERATIONS if "{" in OPERATIONS[name]["path"]]


def collect_private_errors(client):
    """Call each private operation, and return its error by operation id."""
    records = build_item(eventId=generate_id()), build_attendee(), generate_id()
    return {
        operation_id: get_error(client.request(**build_request(operation_id, *records)))
        for operation_id in PRIVATE_OPERATIONS
    }


def test_every_private_operation_refuses_a_missing_token(anonymous_client):
    errors = collect_private_errors(anonymous_client)

    assert errors == dict.fromkeys(PRIVATE_OPERATIONS, (401, "unauthorized"))


def test_every_private_operation_refuses_an_expired_token(client):
    with advance_clock(days=91):
        errors = collect_private_errors(client)

    assert errors == dict.fromkeys(PRIVATE_OPERATIONS, (401, "unauthorized"))


def test_every_private_operation_refuses_a_revoked_token(client):
    client.post("/auth/logout").raise_for_status()

    errors = collect_private_errors(client)

    assert errors == dict.fromkeys(PRIVATE_OPERATIONS, (401, "unauthorized"))


def test_refuses_a_token_signed_with_another_key(client):
    claims = jwt.decode(log_in(client).json()["token"], options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load(b"k" * 32, "HS256"), "HS256")

    response = client.get("/events", headers={"Authorization": f"Bearer {token}"})

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize("operation_id", OPERATIONS_WITH_PATH_IDS)
def test_a_path_is_found_only_by_its_owner(client, other_client, item, dana, operation_id):
    request = build_request(operation_id, item, dana, create_photo(client))

    assert get_error(other_client.request(**request)) == (404, "not_found")
    assert client.request(**request).is_success


@pytest.mark.parametrize("operation_id", RECORD_OPERATIONS)
def test_refuses_a_foreign_record_under_an_own_event(other_client, item, dana, operation_id):
    item_under_own_event = item | {"eventId": create_event(other_client)["id"]}

    response = other_client.request(**build_request(operation_id, item_under_own_event, dana, None))

    assert get_error(response) == (404, "not_found")


def test_refuses_to_create_a_record_with_a_foreign_id(other_client, event, item, dana):
    own_event = create_event(other_client)

    responses = [
        other_client.post("/events", json=build_event(id=event["id"])),
        post_items(other_client, own_event, build_item(id=item["id"])),
        post_attendees(other_client, own_event, build_attendee(id=dana["id"])),
    ]

    assert [get_error(response) for response in responses] == [(404, "not_found")] * 3


@pytest.mark.parametrize(
    "field_name", ["id", "itemId", "attendeeId", "fromAttendeeId", "revertsId"]
)
def test_refuses_a_foreign_id_in_a_loan_entry(client, other_client, event, item, dana, field_name):
    foreign_entry = check_out(client, event, item, dana)
    foreign_ids = foreign_entry | {"fromAttendeeId": dana["id"], "revertsId": foreign_entry["id"]}
    own_event = create_event(other_client)
    own_attendees = [create_attendee(other_client, own_event) for _ in range(2)]
    entry = build_entry(create_item(other_client, own_event), *own_attendees)

    response = post_entries(other_client, own_event, entry | {field_name: foreign_ids[field_name]})

    assert get_error(response) == (404, "not_found")


def test_an_item_cannot_name_a_foreign_photo(client, other_client, event):
    assert create_item(client, event, photoId=create_photo(other_client))["photoId"] is None


@pytest.mark.usefixtures("item")
@pytest.mark.parametrize("path", ["/events", "/inventory"])
def test_lists_omit_foreign_records(other_client, path):
    assert other_client.get(path).json() == []
