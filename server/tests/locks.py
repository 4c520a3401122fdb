"""Holds a row lock from outside the app, to fix the order in which transactions proceed."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from time import monotonic

import psycopg
import pytest

BLOCK_TIMEOUT_SECONDS = 30
SELECT_BLOCKED_TRANSACTIONS = """
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
"""


@contextmanager
def lock_row(api, table_name, row_id):
    with psycopg.connect(api.settings.database_url) as connection:
        connection.execute(f"SELECT FROM {table_name} WHERE id = %s FOR NO KEY UPDATE", [row_id])
        yield


@contextmanager
def block_until_session_timeout(api, user):
    """Make a call that locks `user` wait until its database session, shortened here, times out."""
    with lock_row(api, "users", user.id), pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr("nods.connection_pool.SESSION_TIMEOUT_SECONDS", 0.2)
        yield
    # The aborted backend ends its transaction once it has the lock and finds its client gone.
    with lock_row(api, "users", user.id):
        pass


def wait_until_blocked(api, futures):
    """Return once each of `futures` has finished or waits for a lock."""
    deadline = monotonic() + BLOCK_TIMEOUT_SECONDS
    while True:
        running_count = sum(not future.done() for future in futures)
        if api.connection.execute(SELECT_BLOCKED_TRANSACTIONS).rowcount >= running_count:
            return
        assert monotonic() < deadline, f"Fewer than {running_count} transactions are blocked"


def run_while_locked(api, table_name, row_id, *functions):
    """Start `functions` in order, each once the previous is blocked, then release the row."""
    with ThreadPoolExecutor(len(functions)) as executor:
        futures = []
        with lock_row(api, table_name, row_id):
            for function in functions:
                futures.append(executor.submit(function))
                wait_until_blocked(api, futures)
        return [future.result() for future in futures]
