"""Runs the production entry point under uvicorn, and reads its log."""

import json
import os
import re
import subprocess
import sys
from contextlib import contextmanager
from queue import Queue
from threading import Thread

import httpx

from tests.helpers import PUBLIC_URL, SECRET_KEY, SERVER_DIRECTORY

COMMAND = [
    sys.executable,
    "-m",
    "uvicorn",
    "nods.main:app",
    "--host",
    "127.0.0.1",
    "--port",
    "0",
]
TIMEOUT_SECONDS = 60


def build_environment(database_url, **overrides):
    variables = {
        "DATABASE_URL": database_url,
        "SECRET_KEY": SECRET_KEY,
        "PUBLIC_URL": PUBLIC_URL,
        "SMTP_HOST": "127.0.0.1",
        "MAIL_FROM": "hello@nods.example",
        "JOBS_ENABLED": "false",
    }
    return os.environ | variables | overrides


class ServerProcess:
    def __init__(self, process):
        self.process = process
        self.log_lines = []
        self._unread_lines = Queue()
        self.reader = Thread(target=self._read_output)
        self.reader.start()

    def _read_output(self):
        for line in self.process.stdout:
            self._unread_lines.put(line)
        self._unread_lines.put(None)

    def wait_for_log_record(self, text):
        """Return the next record that contains `text`. Every line on the way must be JSON."""
        while line := self._unread_lines.get(timeout=TIMEOUT_SECONDS):
            self.log_lines.append(line)
            record = json.loads(line)
            if text in line:
                return record
        raise AssertionError(f"The server exited before logging {text!r}: {self.log_lines}")

    def wait_for_base_url(self):
        return re.search(r"http://\S+", self.wait_for_log_record("Uvicorn running")["event"])[0]


@contextmanager
def run_server(environment):
    """Yield a listening ServerProcess, with an HTTP client for it as `client`."""
    with subprocess.Popen(
        COMMAND,
        cwd=SERVER_DIRECTORY,
        env=environment,
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    ) as process:
        server = ServerProcess(process)
        try:
            base_url = server.wait_for_base_url()
            with httpx.Client(
                base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False
            ) as client:
                server.client = client
                yield server
        finally:
            process.kill()
            server.reader.join()
