import pytest

from kitroll.limits import MAX_FILE_BYTES
from tests.support.helpers import get_error


def upload_file(client, kind, content, **form):
    return client.post(f"/imports/{kind}", files={"file": ("list.csv", content)}, data=form)


def test_previews_attendees(client):
    response = upload_file(client, "attendees", b"Name,Email\nAna,ana@example.com\n,bo@example.com")

    assert response.json() == {
        "rows": [{"name": "Ana", "contact": "ana@example.com"}],
        "rowNumbers": [2],
        "skipped": [
            {"rowNumber": 3, "reason": "missing_name", "field": None, "excerpt": "bo@example.com"}
        ],
        "columns": [
            {"index": 0, "header": "Name", "samples": ["Ana"]},
            {"index": 1, "header": "Email", "samples": ["ana@example.com", "bo@example.com"]},
        ],
        "mapping": {"name": [0], "contact": [1], "status": []},
        "hasHeader": True,
        "worksheets": [],
        "worksheet": None,
    }


def test_applies_the_corrections_in_the_form(client):
    response = upload_file(
        client,
        "items",
        b"X;Y\n007;Tripod",
        mapping='{"name": [1], "serial": [0]}',
        hasHeader="true",
    )

    assert response.json()["rows"] == [
        {"name": "Tripod", "category": "tripod", "makeModel": "", "serial": "007"}
    ]


@pytest.mark.parametrize("mapping", ["{", '{"colour": [0]}', '{"name": [-1]}', '{"name": 0}'])
def test_refuses_an_invalid_mapping(client, mapping):
    response = upload_file(client, "items", b"Tripod", mapping=mapping)

    assert get_error(response) == (422, "validation_error")


@pytest.mark.parametrize(("row_count", "expected_status"), [(2000, 200), (2001, 422)])
def test_accepts_as_many_rows_as_an_event_holds(client, row_count, expected_status):
    response = upload_file(client, "items", b"Name\n" + b"Tripod\n" * row_count)

    assert response.status_code == expected_status


def test_refuses_a_file_over_the_size_limit(client):
    response = upload_file(client, "items", b"a" * (MAX_FILE_BYTES + 1))

    assert response.status_code == 413
    assert "10 MB" in response.json()["message"]
