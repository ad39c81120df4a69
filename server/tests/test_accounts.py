import pytest

from kitroll import models
from tests.factories import (
    check_out,
    create_event,
    create_photo,
    get_event_path,
    log_in,
    request_reset,
)
from tests.support.helpers import dump_tables

ANNUAL = {"active": True, "plan": "annual", "expiresAt": "2028-01-01T00:00:00Z"}
INACTIVE = {"active": False, "plan": None, "expiresAt": None}


def put_entitlement(client, entitlement):
    client.put("/account/entitlement", json=entitlement).raise_for_status()


def get_entitlement(client):
    return client.get("/account").json()["entitlement"]


def test_a_new_account_has_no_entitlement(client):
    assert get_entitlement(client) == INACTIVE


@pytest.mark.parametrize("changes", [{"expiresAt": "2029-01-01T00:00:00Z"}, {"active": False}])
def test_an_entitlement_with_a_later_or_equal_expiry_replaces_the_copy(client, changes):
    put_entitlement(client, ANNUAL)

    put_entitlement(client, ANNUAL | changes)

    assert get_entitlement(client) == ANNUAL | changes


@pytest.mark.parametrize("expires_at", ["2027-01-01T00:00:00Z", None])
def test_an_entitlement_with_an_earlier_or_no_expiry_is_ignored(client, expires_at):
    put_entitlement(client, ANNUAL)

    put_entitlement(client, INACTIVE | {"expiresAt": expires_at})

    assert get_entitlement(client) == ANNUAL


@pytest.mark.usefixtures("mail_sink")
def test_deletion_leaves_no_row_or_file(client, engine, settings, event, item, dana):
    check_out(client, event, item, dana)
    client.delete(get_event_path(create_event(client)))
    request_reset(client)
    log_in(client, password="incorrect")
    create_photo(client)

    client.delete("/account").raise_for_status()

    rows = dump_tables(engine)
    assert [name for name in models.Base.metadata.tables if rows[name]] == ["attempt_counters"]
    assert [key.split(":")[0] for key, *_ in rows["attempt_counters"]] == ["client_address"]
    assert list(settings.photo_directory.iterdir()) == []


def test_deletion_keeps_the_records_of_other_accounts(client, other_client):
    other_event = create_event(other_client)

    client.delete("/account").raise_for_status()

    assert other_client.get("/events").json() == [other_event]
