"""Runs the production entry point as a child process, for tests and benchmarks."""

import os
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import TypeVar

import httpx2

from dev.database import SERVER_DIRECTORY
from dev.network import KEEP_ALIVE_SECONDS, LOOPBACK, find_free_port
from dev.settings import DEV_SECRET_KEY

WAIT_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05

ResultT = TypeVar("ResultT")


@dataclass(frozen=True)
class ApiProcess:
    url: str
    process: subprocess.Popen[bytes]

    @property
    def live_url(self) -> str:
        return f"ws{self.url.removeprefix('http')}/live"

    def create_client(self) -> httpx2.Client:
        return httpx2.Client(base_url=self.url, timeout=WAIT_TIMEOUT_SECONDS)

    def wait_until_healthy(self) -> None:
        with self.create_client() as client:
            wait_until(lambda: self._is_healthy(client))

    def _is_healthy(self, client: httpx2.Client) -> bool:
        if self.process.poll() is not None:
            raise ChildProcessError(f"API process exited with code {self.process.returncode}")
        try:
            return client.get("/health").is_success
        except httpx2.TransportError:
            return False


def wait_until(get_result: Callable[[], ResultT]) -> ResultT:
    """Poll `get_result`, and return its first truthy value."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"get_result was falsy for {WAIT_TIMEOUT_SECONDS} seconds")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


@contextmanager
def run_api_process(database_url: str, **variables: str) -> Iterator[ApiProcess]:
    port = find_free_port()
    command = [sys.executable, "-m", "uvicorn", "kitroll.main:app", f"--port={port}"]
    options = [
        f"--host={LOOPBACK}",
        "--ws=websockets-sansio",
        f"--timeout-keep-alive={KEEP_ALIVE_SECONDS}",
        "--log-level=warning",
    ]
    environment = os.environ | {"DATABASE_URL": database_url, "SECRET_KEY": DEV_SECRET_KEY}
    process = subprocess.Popen(command + options, cwd=SERVER_DIRECTORY, env=environment | variables)
    api = ApiProcess(f"http://{LOOPBACK}:{port}", process)
    try:
        api.wait_until_healthy()
        yield api
    finally:
        process.kill()
        process.wait()
