import asyncio
from collections.abc import AsyncIterator, Callable, Mapping
from contextlib import asynccontextmanager
from typing import Any, cast

import psycopg
from sqlalchemy import URL, Executable, Result, make_url
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.settings import DatabaseSettings

# Below the app's 10 s request timeout, so that the app receives the 503.
POOL_TIMEOUT_SECONDS = 8
SERVER_PARAMETERS = {
    "timezone": "UTC",
    # Frees the locks of a worker that has stopped responding.
    "idle_in_transaction_session_timeout": "30s",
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


class PoolTimeoutError(Exception):
    """No database connection became free in time."""


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def get_bound_connection(session: AsyncSession) -> AsyncConnection:
    return cast(AsyncConnection, session.bind)


class SessionPool:
    """Binds each session to one connection, which rolls back what is uncommitted on exit."""

    def __init__(
        self, settings: DatabaseSettings, shared_semaphore: asyncio.Semaphore, **engine_options: Any
    ) -> None:
        self.engine = create_async_engine(
            build_engine_url(settings.database_url),
            pool_size=settings.database_pool_size,
            max_overflow=0,
            connect_args=CONNECTION_PARAMETERS,
            hide_parameters=True,
            **engine_options,
        )
        # SQLAlchemy's pool lets new callers overtake waiting ones; a semaphore keeps the order.
        self._semaphore = asyncio.Semaphore(settings.database_pool_size)
        self._shared_semaphore = shared_semaphore

    @asynccontextmanager
    async def open_session(self) -> AsyncIterator[AsyncSession]:
        timeout = asyncio.timeout(POOL_TIMEOUT_SECONDS)
        try:
            async with timeout, self._shared_semaphore, self._semaphore:
                timeout.reschedule(None)
                async with self.engine.connect() as connection:
                    yield AsyncSession(connection, expire_on_commit=False)
        except TimeoutError as error:
            if timeout.expired():
                raise PoolTimeoutError(f"No connection within {POOL_TIMEOUT_SECONDS} s") from error
            raise


class Database:
    """Hold one session at a time: a task that waits for a second one can exhaust the pool."""

    def __init__(self, settings: DatabaseSettings) -> None:
        # One queue for both pools. Otherwise, under overload, reads overtake the slower writes
        # until every client is waiting for a write connection.
        shared_semaphore = asyncio.Semaphore(2 * settings.database_pool_size)
        self._read_pool = SessionPool(
            settings, shared_semaphore, isolation_level="AUTOCOMMIT", skip_autocommit_rollback=True
        )
        self._write_pool = SessionPool(settings, shared_semaphore)
        # Called with each committed session, to start work that its services left in `info`.
        self.commit_handlers: list[Callable[[AsyncSession], None]] = []

    @asynccontextmanager
    async def open_read_session(self) -> AsyncIterator[AsyncSession]:
        """Yield an autocommit session, which saves the BEGIN and ROLLBACK round trips."""
        async with self._read_pool.open_session() as session:
            yield session

    @asynccontextmanager
    async def open_transaction(self) -> AsyncIterator[AsyncSession]:
        """Yield a session that commits on normal exit and rolls back on an exception."""
        async with self._write_pool.open_session() as session:
            yield session
            if session.in_transaction():
                await session.commit()
            await get_bound_connection(session).commit()
        for handle_commit in self.commit_handlers:
            handle_commit(session)

    async def close(self) -> None:
        await self._read_pool.engine.dispose()
        await self._write_pool.engine.dispose()


async def execute(
    session: AsyncSession,
    statement: Executable,
    parameters: Mapping[str, Any] | None = None,
) -> Result[Any]:
    """Run a column select, DML or text statement. `session.exec` is for selects of whole models."""
    # A session begins a transaction only once the ORM is used, which the hot routes avoid.
    if session.in_transaction():
        await session.flush()
        connection = await session.connection()
    else:
        connection = get_bound_connection(session)
    return await connection.execute(statement, parameters)


async def execute_unprepared(
    session: AsyncSession, statement: Executable, parameters: Mapping[str, Any]
) -> Result[Any]:
    """Run `statement` with a plan made for these `parameters`.

    psycopg prepares a statement that repeats, and PostgreSQL may then use one plan for all values.
    """
    pooled_connection = await get_bound_connection(session).get_raw_connection()
    connection = cast(psycopg.AsyncConnection, pooled_connection.driver_connection)
    prepare_threshold = connection.prepare_threshold
    connection.prepare_threshold = None
    try:
        return await execute(session, statement, parameters)
    finally:
        connection.prepare_threshold = prepare_threshold
