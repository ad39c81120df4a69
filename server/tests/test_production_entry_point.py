import os
import subprocess
import sys

import pytest

from dev.api_process import run_api_process
from dev.database import SERVER_DIRECTORY
from dev.settings import DEV_SECRET_KEY
from tests.factories import EMAIL, create_event, log_in
from tests.support.helpers import get_error, open_live_socket


@pytest.fixture(scope="module")
def api(database_url):
    with run_api_process(database_url, AUTH_RATE_LIMIT_PER_MINUTE="1") as api:
        yield api


@pytest.mark.parametrize(
    ("module", "variable_name", "value"),
    [
        ("main", "SECRET_KEY", ""),
        ("worker", "SECRET_KEY", "hunter2"),
        ("main", "DATABASE_URL", "host=postgres password=hunter2"),
        ("main", "DATABASE_URL", "postgresql://alex:hunter2/kitroll"),
    ],
)
def test_exits_with_the_name_but_not_the_value_of_an_invalid_variable(module, variable_name, value):
    result = subprocess.run(
        [sys.executable, "-m", f"kitroll.{module}"],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"SECRET_KEY": DEV_SECRET_KEY} | {variable_name: value},
        capture_output=True,
        text=True,
    )

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert variable_name in line
    assert "hunter2" not in line


def test_has_no_dev_routes(api):
    with api.create_client() as client:
        response = client.post("/dev/apple/identity-token", json={"nonce": "n"})

    assert get_error(response) == (404, "not_found")


@pytest.mark.usefixtures("database")
def test_rate_limits_the_address_that_a_trusted_proxy_forwards(api):
    with api.create_client() as client:
        responses = [
            client.post("/auth/reset", json={"email": EMAIL}, headers={"X-Forwarded-For": address})
            for address in ["192.0.2.1", "192.0.2.1", "192.0.2.2"]
        ]

    assert [response.status_code for response in responses] == [202, 429, 202]


def test_a_socket_receives_the_writes_of_another_process(api, client):
    with open_live_socket(api, log_in(client)) as receive_message:
        event = create_event(client)

        assert receive_message() == {"eventId": event["id"], "revision": 1}
