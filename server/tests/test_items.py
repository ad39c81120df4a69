from dev.request_bodies import build_item, generate_id
from tests.factories import (
    check_out,
    close_event,
    create_item,
    get_changes,
    get_item_path,
    post_items,
)
from tests.support.helpers import get_error


def test_a_new_item_is_available(client, event):
    item = create_item(client, event, name="50mm f/1.8", labelCode="7KQ2M9XD")

    expected = {"labelCode": "7KQ2M9XD", "serial": "", "state": "available", "holderId": None}
    assert expected.items() <= item.items()
    assert client.get(f"/events/{event['id']}/items").json() == [item]


def test_the_items_of_one_request_share_a_revision(client, event):
    changes = post_items(client, event, build_item(), build_item()).json()

    assert [item["revision"] for item in changes["items"]] == [2, 2]
    assert changes["event"]["revision"] == 2


def test_a_repeated_id_in_one_request_is_stored_once(client, event):
    body = build_item()

    changes = post_items(client, event, body, body).json()

    assert changes["event"]["itemCount"] == 1


def test_a_resent_create_succeeds_after_the_event_closed(client, event):
    body = build_item()
    post_items(client, event, body)
    close_event(client, event)
    expected = get_changes(client, event)

    response = post_items(client, event, body)

    assert response.json() == expected


def test_a_resent_create_does_not_restore_a_deleted_item(client, event):
    body = build_item(creationId=generate_id())
    deletion = client.delete(get_item_path(create_item(client, event, **body)))

    response = post_items(client, event, body)

    assert response.json() == deletion.json()


def test_a_resend_from_a_second_device_does_not_restore_a_deleted_item(client, event, item):
    body = build_item(id=item["id"], labelCode=item["labelCode"], creationId=generate_id())
    post_items(client, event, body)
    deletion = client.delete(get_item_path(item))

    response = post_items(client, event, body)

    assert response.json() == deletion.json()


def test_adding_a_deleted_item_again_restores_it_with_the_new_fields(client, event):
    body = build_item(creationId=generate_id())
    item = create_item(client, event, **body)
    client.patch(get_item_path(item), json={"isRetired": True})
    client.delete(get_item_path(item))

    restored = create_item(client, event, **body | {"name": "85mm", "creationId": generate_id()})

    assert {"name": "85mm", "state": "available", "deletedAt": None}.items() <= restored.items()


def test_an_update_changes_only_the_given_fields(client, item):
    [updated] = client.patch(get_item_path(item), json={"serial": "00417"}).json()["items"]

    assert updated == item | {"serial": "00417", "revision": 3, "updatedAt": updated["updatedAt"]}


def test_retires_an_available_item(client, item):
    response = client.patch(get_item_path(item), json={"isRetired": True})

    assert response.json()["items"][0]["state"] == "retired"


def test_restores_a_retired_item(client, item):
    client.patch(get_item_path(item), json={"isRetired": True})

    response = client.patch(get_item_path(item), json={"isRetired": False})

    assert response.json()["items"][0]["state"] == "available"


def test_a_late_restore_keeps_a_loan(client, event, item, dana):
    check_out(client, event, item, dana)

    response = client.patch(get_item_path(item), json={"isRetired": False})

    assert response.json()["items"][0]["holderId"] == dana["id"]


def test_refuses_to_retire_an_item_on_loan(client, event, item, dana):
    check_out(client, event, item, dana)

    response = client.patch(get_item_path(item), json={"isRetired": True})

    assert get_error(response) == (409, "item_on_loan")


def test_refuses_to_delete_an_item_on_loan(client, event, item, dana):
    check_out(client, event, item, dana)

    assert get_error(client.delete(get_item_path(item))) == (409, "item_on_loan")


def test_the_list_omits_a_deleted_item(client, event, item):
    client.delete(get_item_path(item))

    assert client.get(f"/events/{event['id']}/items").json() == []


def test_a_resent_delete_changes_nothing(client, item):
    first = client.delete(get_item_path(item))

    second = client.delete(get_item_path(item))

    assert second.json() == first.json()


def test_refuses_to_update_a_deleted_item(client, item):
    client.delete(get_item_path(item))

    response = client.patch(get_item_path(item), json={"name": "85mm"})

    assert get_error(response) == (404, "not_found")


def test_a_create_drops_an_unknown_photo_id(client, event):
    assert create_item(client, event, photoId=generate_id())["photoId"] is None


def test_an_update_drops_an_unknown_photo_id(client, item):
    response = client.patch(get_item_path(item), json={"name": "85mm", "photoId": generate_id()})

    assert {"name": "85mm", "photoId": None}.items() <= response.json()["items"][0].items()
