"""A PostgreSQL cluster that a test may stop, in a temporary directory and on a free port."""

import os
import shutil
import subprocess
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.network import LOOPBACK, find_free_port
from dev.postgres_programs import find_postgres_program

# PostgreSQL refuses to run as root.
SERVER_USER = "nobody" if os.geteuid() == 0 else None


class PostgresCluster:
    def __init__(self, directory):
        self._directory = Path(directory)
        self._port = find_free_port()
        self.database_url = f"postgresql+psycopg://postgres@{LOOPBACK}:{self._port}/postgres"

    def initialize(self):
        self._run_program(
            "initdb",
            "--username=postgres",
            "--auth=trust",
            "--encoding=UTF8",
            "--no-locale",
            "--no-sync",
        )

    def start(self):
        options = f"-h {LOOPBACK} -p {self._port} -k ''"
        self._run_program("pg_ctl", "start", "--log=server.log", f"--options={options}")

    def crash(self):
        """Stop without a checkpoint, so that the next start replays the write-ahead log."""
        if (self._directory / "data" / "postmaster.pid").exists():
            self._run_program("pg_ctl", "stop", "--mode=immediate")

    def _run_program(self, name, *arguments):
        command = [find_postgres_program(name), "--pgdata=data", *arguments]
        subprocess.run(command, cwd=self._directory, user=SERVER_USER, check=True)


@contextmanager
def run_postgres_cluster():
    with TemporaryDirectory() as directory:
        if SERVER_USER:
            shutil.chown(directory, SERVER_USER)
        cluster = PostgresCluster(directory)
        cluster.initialize()
        try:
            cluster.start()
            yield cluster
        finally:
            cluster.crash()
