"""Devices lend through two API processes while one process is killed and the database crashes."""

import random
import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from types import SimpleNamespace

import httpx2
import pytest

from dev.api_process import run_api_process, wait_until
from dev.database import migrate_database
from dev.request_bodies import build_entry
from tests.factories import (
    create_attendee,
    create_event,
    create_item,
    get_auth_headers,
    get_changes,
    log_in,
    post_entries,
    sign_up,
)
from tests.support.helpers import open_live_socket
from tests.support.postgres_cluster import run_postgres_cluster

DEVICE_COUNT = 6
ENTRIES_PER_PHASE = 150


class LoanLoad:
    """Simulates devices that resend each request until it is acknowledged, as the app does."""

    def __init__(self, clients, event, items, attendees):
        self.acknowledged_ids = []
        self.status_codes = set()
        self._clients = clients
        self._event = event
        self._items = items
        self._holders = [None, *attendees]
        self._stop_requested = threading.Event()

    @contextmanager
    def run_devices(self):
        with ThreadPoolExecutor(DEVICE_COUNT) as executor:
            futures = [executor.submit(self._run_device) for _ in range(DEVICE_COUNT)]
            try:
                yield
            finally:
                self._stop_requested.set()
        for future in futures:
            future.result()

    def wait_for_progress(self):
        expected_count = len(self.acknowledged_ids) + ENTRIES_PER_PHASE
        wait_until(lambda: len(self.acknowledged_ids) >= expected_count)

    def _run_device(self):
        while not self._stop_requested.is_set():
            self._deliver_entries([self._build_entry() for _ in range(random.randint(1, 3))])

    def _build_entry(self):
        return build_entry(random.choice(self._items), *random.sample(self._holders, 2))

    def _deliver_entries(self, entries):
        wait_until(lambda: self._send_entries(entries))
        self.acknowledged_ids.extend(entry["id"] for entry in entries)

    def _send_entries(self, entries):
        try:
            response = post_entries(random.choice(self._clients), self._event, *entries)
        except httpx2.TransportError:
            return False
        self.status_codes.add(response.status_code)
        return response.is_success


def inject_faults(load, api, cluster):
    load.wait_for_progress()
    api.process.kill()
    load.wait_for_progress()
    cluster.crash()
    wait_until(lambda: 503 in load.status_codes)
    cluster.start()
    load.wait_for_progress()


@pytest.fixture(scope="module")
def cluster():
    with run_postgres_cluster() as cluster:
        migrate_database(cluster.database_url)
        yield cluster


@pytest.fixture(scope="module")
def recovery(cluster):
    with (
        run_api_process(cluster.database_url) as api,
        run_api_process(cluster.database_url) as killed_api,
        api.create_client() as client,
        killed_api.create_client() as killed_client,
    ):
        client.headers = killed_client.headers = get_auth_headers(sign_up(client))
        event = create_event(client)
        items = [create_item(client, event) for _ in range(60)]
        attendees = [create_attendee(client, event) for _ in range(4)]
        load = LoanLoad([client, killed_client], event, items, attendees)
        with load.run_devices():
            inject_faults(load, killed_api, cluster)
        yield SimpleNamespace(api=api, client=client, load=load, changes=get_changes(client, event))


def test_each_acknowledged_entry_is_stored_exactly_once(recovery):
    stored_ids = [entry["id"] for entry in recovery.changes["loans"]]

    assert sorted(stored_ids) == sorted(recovery.load.acknowledged_ids)


def test_each_item_agrees_with_its_last_entry(recovery):
    holder_ids = {item["id"]: item["holderId"] for item in recovery.changes["items"]}

    last_holder_ids = {entry["itemId"]: entry["attendeeId"] for entry in recovery.changes["loans"]}

    assert holder_ids == dict.fromkeys(holder_ids) | last_holder_ids


def test_the_only_failure_status_is_503(recovery):
    assert recovery.load.status_codes == {200, 503}


def test_live_updates_resume_without_a_restart(recovery):
    with open_live_socket(recovery.api, log_in(recovery.client)) as receive_message:
        event = create_event(recovery.client)

        assert receive_message() == {"eventId": event["id"], "revision": 1}
