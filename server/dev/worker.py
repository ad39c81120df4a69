"""Runs the Celery worker, with beat, as a child process."""

import multiprocessing
import signal
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from tempfile import TemporaryDirectory

from celery import Celery

from kitroll.services.apple_client import AppleClient
from kitroll.settings import Settings
from kitroll.tasks.celery_app import create_celery_app

STOP_TIMEOUT_SECONDS = 5


def create_dev_celery_app(settings: Settings, apple_url: str) -> Celery:
    app = create_celery_app(settings, AppleClient(settings, apple_url))
    # Dev servers can share a database, and each must get its mail in its own SMTP sink.
    app.conf.task_default_queue = f"dev-{settings.smtp_port}"
    return app


@contextmanager
def run_worker_process(settings: Settings, apple_url: str) -> Iterator[None]:
    with TemporaryDirectory() as schedule_directory:
        process = multiprocessing.get_context("spawn").Process(
            target=run_worker, args=(settings, apple_url, f"{schedule_directory}/schedule")
        )
        process.start()
        try:
            yield
        finally:
            process.terminate()
            process.join(STOP_TIMEOUT_SECONDS)
            process.kill()


def run_worker(settings: Settings, apple_url: str, schedule_path: str) -> None:
    threading.Thread(target=stop_when_parent_exits, daemon=True).start()
    create_dev_celery_app(settings, apple_url).worker_main(
        ["--quiet", "worker", "--pool=solo", "--beat", f"--schedule={schedule_path}"]
    )


def stop_when_parent_exits() -> None:
    """A parent that is killed with SIGKILL cannot stop its worker."""
    if parent := multiprocessing.parent_process():
        parent.join()
        signal.raise_signal(signal.SIGTERM)
