from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.request_bodies import build_item
from tests.factories import create_event, create_item, get_changes, get_item_path, post_items
from tests.support.helpers import get_error


@pytest.mark.parametrize("code", ["7KQ2M9X", "7KQ2M9X0", "7KQ2M9XI", "7kq2m9xd", "7KQ2M9XD\n"])
def test_rejects_a_malformed_code(client, event, code):
    response = post_items(client, event, build_item(labelCode=code))

    assert get_error(response) == (422, "validation_error")


def test_refuses_a_second_item_with_the_code_in_one_event(client, event, item):
    response = post_items(client, event, build_item(labelCode=item["labelCode"], reusesLabel=True))

    assert get_error(response) == (409, "label_code_taken")


def test_stores_nothing_of_a_list_that_repeats_a_code(client, event):
    first, second = build_item(labelCode="7KQ2M9XD"), build_item(labelCode="7KQ2M9XD")

    response = post_items(client, event, first, second)

    assert response.json()["recordId"] == second["id"]
    assert get_changes(client, event)["items"] == []


def test_refuses_the_code_of_another_event_without_reuses_label(client, item):
    response = post_items(client, create_event(client), build_item(labelCode=item["labelCode"]))

    assert get_error(response) == (409, "label_code_taken")


def test_reusing_a_label_leaves_the_earlier_event_unchanged(client, event, item):
    expected = get_changes(client, event)

    create_item(client, create_event(client), labelCode=item["labelCode"], reusesLabel=True)

    assert get_changes(client, event) == expected


def test_deleting_an_item_frees_its_code_for_other_events(client, item):
    client.delete(get_item_path(item))

    response = post_items(client, create_event(client), build_item(labelCode=item["labelCode"]))

    assert response.status_code == 200


def test_two_owners_can_use_the_same_code(other_client, item):
    body = build_item(labelCode=item["labelCode"])

    assert post_items(other_client, create_event(other_client), body).status_code == 200


def test_only_one_of_several_concurrent_events_gets_a_code(client):
    events = [create_event(client) for _ in range(6)]

    with ThreadPoolExecutor() as executor:
        responses = executor.map(
            lambda event: post_items(client, event, build_item(labelCode="7KQ2M9XD")), events
        )

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5


def test_the_inventory_holds_the_newest_item_of_each_code(client, item):
    newer = create_item(client, create_event(client), labelCode=item["labelCode"], reusesLabel=True)

    assert client.get("/inventory").json() == [newer]


def test_the_inventory_falls_back_when_the_newest_item_is_deleted(client, item):
    newer = create_item(client, create_event(client), labelCode=item["labelCode"], reusesLabel=True)

    client.delete(get_item_path(newer))

    assert client.get("/inventory").json() == [item]
