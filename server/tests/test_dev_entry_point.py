import os
import socket
import subprocess
import sys
from contextlib import contextmanager

import pytest

from dev.api_process import ApiProcess
from dev.database import SERVER_DIRECTORY
from dev.demo_events import get_local_time
from dev.network import LOOPBACK, find_free_port
from dev.seed import DEMO_EMAIL, DEMO_PASSWORD, seed_demo_account
from tests.factories import create_client, log_in
from tests.support.helpers import dump_tables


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


def test_the_demo_workshop_started_yesterday_and_has_loans(app, anonymous_client, database_url):
    seed_demo_account(database_url)
    client = create_client(app, log_in(anonymous_client, DEMO_EMAIL, DEMO_PASSWORD))

    workshop = client.get("/events").json()[0]

    assert workshop["startDate"] == get_local_time(-1).date().isoformat()
    assert (workshop["itemCount"], workshop["attendeeCount"], workshop["onLoanCount"]) == (24, 8, 9)
