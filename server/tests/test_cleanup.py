import pytest

from tests.factories import log_in, request_reset
from tests.support.helpers import advance_clock, dump_tables

EXPIRING_TABLES = ("user_sessions", "reset_codes", "attempt_counters")


@pytest.fixture(autouse=True)
def _create_expiring_rows(client, mail_sink):
    request_reset(client)
    log_in(client, password="incorrect")


def run_scheduled_tasks(celery_app):
    for entry in celery_app.conf.beat_schedule.values():
        celery_app.tasks[entry["task"]]()


def count_expiring_rows(engine):
    rows = dump_tables(engine)
    return [len(rows[name]) for name in EXPIRING_TABLES]


def test_keeps_rows_that_have_not_expired(engine, celery_app):
    run_scheduled_tasks(celery_app)

    assert count_expiring_rows(engine) == [1, 1, 3]


def test_removes_expired_rows(engine, celery_app):
    with advance_clock(days=366):
        run_scheduled_tasks(celery_app)

    assert count_expiring_rows(engine) == [0, 0, 0]
