"""Keeps PostgreSQL connections open between requests."""

import asyncio
import os
import socket
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager, suppress
from typing import Any, TypeAlias, cast

import psycopg
from psycopg.pq import TransactionStatus
from psycopg.rows import namedtuple_row
from sqlalchemy import URL, NullPool, make_url
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine

from nods.settings import DatabaseSettings

# Counts from the request for a connection. After its 10 s timeout, the app looks up the idempotency
# key and may let the user discard the gift, so no transaction may commit later than this.
SESSION_TIMEOUT_SECONDS = 9
# Leaves a second of the session timeout for the request's own statements.
POOL_TIMEOUT_SECONDS = 8
SERVER_PARAMETERS = {
    "timezone": "UTC",
    # Frees the locks of a worker that has stopped responding.
    "idle_in_transaction_session_timeout": "30s",
    # A backend does not notice an aborted connection while it waits for a lock.
    "lock_timeout": "10s",
    # At the default of 4, a plan shared by all groups may sort a group's gifts instead of reading
    # them in index order, which is slow for the largest groups.
    "random_page_cost": "1",
    # Both take longer to start than a request's queries take to run.
    "jit": "off",
    "max_parallel_workers_per_gather": "0",
}
CONNECTION_PARAMETERS = {
    "connect_timeout": 3,
    "tcp_user_timeout": 5000,
    "keepalives_idle": 5,
    "keepalives_interval": 2,
    "client_encoding": "utf8",
    "options": " ".join(f"-c {name}={value}" for name, value in SERVER_PARAMETERS.items()),
}

# A named tuple with a field for each column of its statement.
Record: TypeAlias = Any


class PoolTimeoutError(Exception):
    """No database connection became free in time."""


UNAVAILABLE_ERRORS = (
    PoolTimeoutError,
    InterfaceError,
    OperationalError,
    psycopg.InterfaceError,
    psycopg.OperationalError,
)


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


class Connection:
    """One PostgreSQL connection, through SQLAlchemy and through psycopg directly.

    Both share one transaction, but SQLAlchemy knows of it only once it has run a statement.
    """

    def __init__(self, core: AsyncConnection, driver: psycopg.AsyncConnection) -> None:
        self.core = core
        self.driver = driver
        self._cursors: dict[str, psycopg.AsyncCursor[Record]] = {}
        self._is_aborted = False

    @property
    def is_reusable(self) -> bool:
        is_idle = self.driver.pgconn.transaction_status == TransactionStatus.IDLE
        return is_idle and self._get_transaction_owner() is self.driver and not self._is_aborted

    async def fetch_rows(self, sql: str, parameters: Mapping[str, Any]) -> list[Record]:
        """`sql` must be a constant: each keeps a cursor, which caches its type adapters."""
        if sql not in self._cursors:
            self._cursors[sql] = self.driver.cursor(row_factory=namedtuple_row)
        cursor = await self._cursors[sql].execute(sql, parameters)
        return await cursor.fetchall()

    async def commit(self) -> None:
        await self._get_transaction_owner().commit()

    async def roll_back(self) -> None:
        """A failure leaves the connection not reusable, and closing it ends the transaction."""
        with suppress(*UNAVAILABLE_ERRORS):
            await self._get_transaction_owner().rollback()

    def abort(self) -> None:
        """Make the running statement, and any later one, fail with an OperationalError.

        Cancelling the task is not enough: psycopg then waits for the server to confirm.
        """
        self._is_aborted = True
        with (
            suppress(psycopg.OperationalError, OSError),
            socket.socket(fileno=os.dup(self.driver.fileno())) as duplicate_socket,
        ):
            duplicate_socket.shutdown(socket.SHUT_RDWR)

    async def close(self) -> None:
        await self.core.invalidate()
        await self.core.close()

    def _get_transaction_owner(self) -> AsyncConnection | psycopg.AsyncConnection:
        # Unlike in_transaction, this also finds a failed commit, which SQLAlchemy must roll back.
        return self.driver if self.core.get_transaction() is None else self.core


class ConnectionPool:
    """Lends connections in the order in which they are requested.

    SQLAlchemy's pool lets new callers overtake waiting ones, and its checkout and reset take more
    CPU time than the statements of most requests.
    """

    def __init__(
        self, settings: DatabaseSettings, queue_lock: asyncio.Lock, **engine_options: Any
    ) -> None:
        self._engine = create_async_engine(
            build_engine_url(settings.database_url),
            poolclass=NullPool,
            connect_args=CONNECTION_PARAMETERS,
            hide_parameters=True,
            **engine_options,
        )
        self._idle_connections: list[Connection] = []
        self._semaphore = asyncio.Semaphore(settings.database_pool_size)
        self._queue_lock = queue_lock

    @asynccontextmanager
    async def borrow_connection(self, *, has_timeout: bool) -> AsyncIterator[Connection]:
        """Yield a connection, and roll back what is uncommitted on exit."""
        loop = asyncio.get_running_loop()
        deadline = loop.time() + SESSION_TIMEOUT_SECONDS
        await self._acquire_semaphore()
        try:
            connection = await self._take_connection()
            abort_timer = loop.call_at(deadline, connection.abort) if has_timeout else None
            try:
                yield connection
            finally:
                await self._release_connection(connection, abort_timer)
        finally:
            self._semaphore.release()

    async def close_idle_connections(self) -> None:
        while self._idle_connections:
            await self._idle_connections.pop().close()

    async def _acquire_semaphore(self) -> None:
        try:
            async with asyncio.timeout(POOL_TIMEOUT_SECONDS), self._queue_lock:
                # uvloop accepts one new client per iteration. Admitting no more than one request
                # per iteration keeps the clients that it already has from starving new ones.
                await asyncio.sleep(0)
                await self._semaphore.acquire()
        except TimeoutError as error:
            raise PoolTimeoutError(f"No connection within {POOL_TIMEOUT_SECONDS} s") from error

    async def _take_connection(self) -> Connection:
        if self._idle_connections:
            return self._idle_connections.pop()
        core = await self._engine.connect()
        driver = (await core.get_raw_connection()).driver_connection
        return Connection(core, cast(psycopg.AsyncConnection, driver))

    async def _release_connection(
        self, connection: Connection, abort_timer: asyncio.TimerHandle | None
    ) -> None:
        try:
            if not connection.is_reusable:
                await connection.roll_back()
        finally:
            if abort_timer is not None:
                abort_timer.cancel()
            if connection.is_reusable:
                self._idle_connections.append(connection)
            else:
                await connection.close()
                # What breaks one connection, such as a server restart, usually breaks them all.
                await self.close_idle_connections()
