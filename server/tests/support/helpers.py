import json
import re
from contextlib import contextmanager
from datetime import timedelta

import time_machine
from sqlalchemy import MetaData, select
from websockets.sync.client import connect

from dev.api_process import WAIT_TIMEOUT_SECONDS
from kitroll.clock import get_current_time


def get_error(response):
    """Return the status and the ApiError code."""
    return response.status_code, response.json().get("code")


def advance_clock(**duration):
    return time_machine.travel((get_current_time() + timedelta(**duration)).timestamp())


def parse_reset_code(mail):
    return re.search(r"\d{6}", mail.body).group()


def dump_tables(engine):
    """Return the rows of every table, the broker's included, by table name."""
    metadata = MetaData()
    metadata.reflect(engine)
    with engine.connect() as connection:
        return {
            name: [tuple(row) for row in connection.execute(select(table))]
            for name, table in metadata.tables.items()
        }


@contextmanager
def open_live_socket(api, auth_response):
    """Subscribe to the /live socket of an ApiProcess, and yield a function that reads a message."""
    with connect(api.live_url) as socket:

        def receive_message():
            return json.loads(socket.recv(WAIT_TIMEOUT_SECONDS))

        socket.send(json.dumps({"token": auth_response.json()["token"]}))
        assert receive_message() == {"type": "ready"}
        yield receive_message
