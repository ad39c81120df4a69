import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from datetime import datetime

import pytest
import time_machine

from dev.api_process import ApiProcess
from dev.database import SERVER_DIRECTORY
from dev.network import LOOPBACK, find_free_port
from dev.seed import DEMO_EMAIL, DEMO_PASSWORD, seed_demo_account
from tests.factories import create_client, log_in
from tests.support.helpers import dump_tables

SEED_TIME = datetime(2027, 3, 12, 12).astimezone()


@contextmanager
def run_dev_server(database_url):
    port = find_free_port()
    command = [sys.executable, "-m", "dev", f"--host={LOOPBACK}", f"--port={port}", "--api-only"]
    environment = os.environ | {"DATABASE_URL": database_url}
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment) as process:
        try:
            yield ApiProcess(f"http://{LOOPBACK}:{port}", process)
        finally:
            process.terminate()


@pytest.mark.usefixtures("database")
def test_two_servers_that_start_together_seed_once(database_url, engine):
    with run_dev_server(database_url) as first, run_dev_server(database_url) as second:
        first.wait_until_healthy()
        second.wait_until_healthy()

    rows = dump_tables(engine)
    assert (len(rows["users"]), len(rows["events"])) == (1, 4)


def test_reports_an_unreachable_database_in_one_line(capfd):
    with socket.socket() as closed_socket:
        closed_socket.bind((LOOPBACK, 0))
        address = f"{LOOPBACK}:{closed_socket.getsockname()[1]}"

        with run_dev_server(f"postgresql://alex:hunter2@{address}/kitroll") as server:
            exit_code = server.process.wait()

    [line] = capfd.readouterr().err.splitlines()
    assert exit_code == 1
    assert line.startswith(f"Cannot open the database postgresql://alex:***@{address}/kitroll.")


@pytest.fixture
def demo_workshop(app, anonymous_client, database_url):
    with time_machine.travel(SEED_TIME.timestamp()):
        seed_demo_account(database_url)
    client = create_client(app, log_in(anonymous_client, DEMO_EMAIL, DEMO_PASSWORD))
    return client.get("/events").json()[0]


def test_the_demo_workshop_starts_on_the_day_before_seeding(demo_workshop):
    assert demo_workshop["startDate"] == "2027-03-11"


def test_the_demo_workshop_has_items_attendees_and_loans(demo_workshop):
    assert {"itemCount": 24, "attendeeCount": 8, "onLoanCount": 9}.items() <= demo_workshop.items()
