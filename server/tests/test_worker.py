"""Tasks that pass through the real broker."""

import base64
import json

import pytest
from sqlalchemy import text

from dev.api_process import wait_until
from dev.worker import run_worker_process
from kitroll.services.task_queue import TaskName
from tests.factories import EMAIL, NEW_PASSWORD, confirm_reset, log_in, request_reset
from tests.support.helpers import parse_reset_code


@pytest.fixture(autouse=True)
def _use_broker(celery_app):
    celery_app.conf.task_always_eager = False


def get_queued_arguments(engine, celery_app):
    statement = text("""
        SELECT payload FROM kombu_message JOIN kombu_queue ON kombu_queue.id = queue_id
        WHERE name = :name
    """)
    with engine.connect() as connection:
        payloads = connection.scalars(statement, {"name": celery_app.conf.task_default_queue})
        return [
            json.loads(base64.b64decode(json.loads(payload)["body"]))[0] for payload in payloads
        ]


def test_a_reset_works_through_the_worker_and_smtp(client, settings, apple_url, mail_sink):
    request_reset(client)

    with run_worker_process(settings, apple_url):
        [mail] = wait_until(lambda: mail_sink.list_messages(EMAIL))
    confirm_reset(client, parse_reset_code(mail))

    assert log_in(client, password=NEW_PASSWORD).status_code == 200


def test_the_broker_receives_only_the_user_id(client, engine, celery_app):
    request_reset(client)

    assert get_queued_arguments(engine, celery_app) == [[client.get("/account").json()["id"]]]


def test_cleanup_removes_only_delivered_messages(client, engine, celery_app):
    request_reset(client)
    with engine.begin() as connection:
        connection.execute(text("UPDATE kombu_message SET visible = false"))
    request_reset(client)

    celery_app.tasks[TaskName.DELETE_EXPIRED_DATA]()

    assert len(get_queued_arguments(engine, celery_app)) == 1
