"""Replaces one part of a valid request with generated input, for every operation."""

import json
from urllib.parse import quote

import hypothesis
import pytest
from hypothesis import strategies as st

from kitroll.schemas.errors import ApiError
from tests.factories import create_photo
from tests.support.operations import OPERATIONS, build_request

BOUNDARY_VALUES = [
    None,
    "",
    "a\0b",
    "a\ud800b",
    "a\ud800b@example.com",
    "x" * 10_000,
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "2027-03-12T06:30:00+23:59",
    2**64,
    float("nan"),
    [{}],
]
JSON_OPERATIONS = [
    name
    for name, operation in OPERATIONS.items()
    if "application/json" in operation.get("requestBody", {}).get("content", {})
]

json_values = st.recursive(
    st.none()
    | st.booleans()
    | st.integers()
    | st.floats()
    | st.text(st.characters(codec=None))
    | (st.uuids() | st.dates() | st.datetimes(timezones=st.timezones())).map(str),
    lambda children: st.lists(children) | st.dictionaries(st.text(), children),
    max_leaves=4,
)
url_values = (st.text() | (st.integers() | st.uuids()).map(str) | st.binary()).map(quote)


def get_record(body):
    return body[0] if isinstance(body, list) else body


def replace_field(body, field_name, value):
    record = get_record(body) | {field_name: value}
    return [record] if isinstance(body, list) else record


def build_mutations(request):
    """Return a strategy of values that override parts of `request`."""
    parent_path = request["url"].rpartition("/")[0]
    mutations = [
        url_values.map(lambda value: {"url": f"{parent_path}/x{value}"}),
        url_values.map(lambda value: {"url": f"{request['url']}?since={value}"}),
        url_values.map(lambda value: {"headers": {"Authorization": f"Bearer {value}"}}),
        url_values.map(lambda value: {"headers": {"Idempotency-Key": value}}),
    ]
    if body := request.get("json"):
        field_names = st.sampled_from(list(get_record(body)))
        bodies = st.builds(replace_field, st.just(body), field_names, json_values) | json_values
        mutations.append(st.fixed_dictionaries({"json": bodies}))
    if files := request.get("files"):
        contents = st.builds(
            lambda length, suffix: files["file"][:length] + suffix, st.integers(0, 700), st.binary()
        )
        forms = st.dictionaries(
            st.sampled_from(["mapping", "worksheet", "hasHeader"]), json_values.map(json.dumps)
        )
        mutations.append(contents.map(lambda content: {"files": {"file": content}}))
        mutations.append(st.fixed_dictionaries({"data": forms}))
    return st.one_of(mutations)


def send_request(client, request):
    if "json" not in request:
        return client.request(**request)
    # The client's own encoder refuses NaN and lone surrogates.
    headers = request.get("headers", {}) | {"Content-Type": "application/json"}
    content = json.dumps(request["json"])
    return client.request(request["method"], request["url"], content=content, headers=headers)


def assert_handled(response):
    assert response.status_code < 500
    assert response.is_success or ApiError.model_validate(response.json())


@pytest.mark.parametrize("operation_id", JSON_OPERATIONS)
def test_a_boundary_value_in_any_field_causes_no_server_error(client, item, dana, operation_id):
    for field_name in get_record(build_request(operation_id, item, dana, None)["json"]):
        for value in BOUNDARY_VALUES:
            request = build_request(operation_id, item, dana, None)
            request["json"] = replace_field(request["json"], field_name, value)

            assert_handled(send_request(client, request))


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_generated_input_causes_no_server_error(client, item, dana, operation_id):
    photo_id = create_photo(client)

    @hypothesis.given(st.data())
    def send_mutated_request(data):
        request = build_request(operation_id, item, dana, photo_id)

        assert_handled(send_request(client, request | data.draw(build_mutations(request))))

    send_mutated_request()
