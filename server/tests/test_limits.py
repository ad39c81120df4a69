import json

import pytest
from sqlalchemy import update

from dev.request_bodies import build_attendee, build_entry, build_item
from kitroll import limits, models
from tests.factories import (
    check_out,
    create_event,
    get_event_path,
    post_attendees,
    post_entries,
    post_items,
)
from tests.support.helpers import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


def test_refuses_more_than_500_records_in_a_request(client, event):
    response = post_attendees(client, event, *(build_attendee() for _ in range(501)))

    assert get_error(response) == (422, "limit_exceeded")
    assert "500" in response.json()["message"]


@pytest.mark.parametrize(
    ("post_records", "build_record"), [(post_items, build_item), (post_attendees, build_attendee)]
)
def test_refuses_record_2001_of_an_event(client, event, post_records, build_record):
    for _ in range(4):
        post_records(client, event, *(build_record() for _ in range(500))).raise_for_status()

    response = post_records(client, event, build_record())

    assert get_error(response) == (422, "limit_exceeded")
    assert "2000" in response.json()["message"]


@pytest.fixture
def last_allowed_entry(client, database, event, item, dana):
    with database.begin() as session:
        session.execute(update(models.Event).values(entry_count=limits.MAX_ENTRIES_PER_EVENT - 1))
    return check_out(client, event, item, dana)


@pytest.mark.usefixtures("last_allowed_entry")
def test_refuses_an_entry_in_a_full_event(client, event, item, dana):
    response = post_entries(client, event, build_entry(item, dana, None))

    assert get_error(response) == (422, "limit_exceeded")


def test_accepts_a_resent_entry_in_a_full_event(client, event, last_allowed_entry):
    assert post_entries(client, event, last_allowed_entry).status_code == 200


def test_refuses_a_declared_body_size_over_2_mb_without_reading_the_body(client):
    headers = JSON_HEADERS | {"Content-Length": str(limits.MAX_JSON_BYTES + 1)}

    response = client.post("/events", content=b"{}", headers=headers)

    assert get_error(response) == (413, "payload_too_large")
    assert "2 MB" in response.json()["message"]


def test_refuses_a_chunked_body_over_2_mb(client):
    chunks = (b" " * limits.MEGABYTE for _ in range(3))

    response = client.post("/events", content=chunks, headers=JSON_HEADERS)

    assert get_error(response) == (413, "payload_too_large")


def test_measures_text_in_code_points_after_trimming(client):
    assert create_event(client, name=f" {'😀' * 80} ")["name"] == "😀" * 80


@pytest.mark.parametrize("name", ["", "  ", "x" * 81, "a\0b", "a\ud800b", None, 5], ids=ascii)
def test_names_the_record_and_field_of_an_invalid_name(client, event, name):
    attendee = build_attendee(name=name)
    content = json.dumps([build_attendee(), attendee])

    response = client.post(
        f"/events/{event['id']}/attendees", content=content, headers=JSON_HEADERS
    )

    assert get_error(response) == (422, "validation_error")
    assert response.json()["recordId"] == attendee["id"]
    assert list(response.json()["fields"]) == ["name"]


def test_an_update_reports_the_limit_that_was_exceeded(client, event):
    response = client.patch(get_event_path(event), json={"name": "x" * 81})

    assert "80" in response.json()["fields"]["name"]


@pytest.mark.parametrize(
    "at", ["2027-03-12T06:30:00", "0001-01-01T00:00:00+13:00", "9999-12-31T23:59:59-10:00", 0]
)
def test_rejects_an_ambiguous_or_out_of_range_time(client, event, item, dana, at):
    response = post_entries(client, event, build_entry(item, None, dana, at=at))

    assert get_error(response) == (422, "validation_error")


@pytest.mark.parametrize(
    "content",
    [b"{", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 100_000, b""],
    ids=["truncated", "not UTF-8", "deeply nested", "huge number", "empty"],
)
def test_rejects_malformed_json(client, content):
    response = client.post("/events", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_error")
