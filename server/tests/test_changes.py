from kitroll.services import changes
from tests.factories import create_item, get_changes, get_item_path


def test_returns_only_records_newer_than_the_revision(client, event, item, dana):
    result = get_changes(client, event, since=item["revision"])

    assert (result["items"], result["attendees"], result["loans"]) == ([], [dana], [])


def test_includes_tombstones(client, event, item):
    tombstones = client.delete(get_item_path(item)).json()["items"]

    assert get_changes(client, event, since=item["revision"])["items"] == tombstones


def test_reports_its_own_revision_to_a_client_that_is_ahead(client, event):
    assert get_changes(client, event, since=99)["event"]["revision"] == 1


def test_ignores_a_write_that_commits_between_its_queries(client, event, monkeypatch):
    get_event = changes.get_event

    def get_event_then_write(*arguments):
        result = get_event(*arguments)
        create_item(client, event)
        return result

    monkeypatch.setattr(changes, "get_event", get_event_then_write)

    result = get_changes(client, event)

    assert (result["event"]["revision"], result["items"]) == (1, [])
