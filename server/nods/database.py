import asyncio
from collections.abc import AsyncIterator, Callable, Mapping
from contextlib import asynccontextmanager
from typing import Any, cast

from sqlalchemy import ClauseElement, Executable, Result, text
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.connection_pool import Connection, ConnectionPool, Record, build_engine_url
from nods.settings import DatabaseSettings

CONNECTION_KEY = "connection"
DIALECT = build_engine_url("postgresql://").get_dialect()()


def create_session(connection: Connection) -> AsyncSession:
    return AsyncSession(connection.core, expire_on_commit=False, info={CONNECTION_KEY: connection})


def get_connection(session: AsyncSession) -> Connection:
    return cast(Connection, session.info[CONNECTION_KEY])


class Database:
    """Hold one session at a time: a task that waits for a second one can exhaust the pool.

    A session ends at SESSION_TIMEOUT_SECONDS. Jobs and commands pass `has_timeout=False`.
    """

    def __init__(self, settings: DatabaseSettings) -> None:
        # One queue for both pools. Otherwise, under overload, reads overtake the slower writes
        # until every client is waiting for a write connection.
        queue_lock = asyncio.Lock()
        self._read_pool = ConnectionPool(
            settings, queue_lock, isolation_level="AUTOCOMMIT", skip_autocommit_rollback=True
        )
        self._write_pool = ConnectionPool(settings, queue_lock)
        # Called with each committed session, to start work that its services left in `info`.
        self.commit_handlers: list[Callable[[AsyncSession], None]] = []

    @asynccontextmanager
    async def open_read_session(self, *, has_timeout: bool = True) -> AsyncIterator[AsyncSession]:
        """Yield an autocommit session, which saves the BEGIN and ROLLBACK round trips."""
        async with self._read_pool.borrow_connection(has_timeout=has_timeout) as connection:
            yield create_session(connection)

    @asynccontextmanager
    async def open_transaction(self, *, has_timeout: bool = True) -> AsyncIterator[AsyncSession]:
        """Yield a session that commits on normal exit and rolls back on an exception."""
        async with self._write_pool.borrow_connection(has_timeout=has_timeout) as connection:
            session = create_session(connection)
            yield session
            if session.in_transaction():
                await session.commit()
            await connection.commit()
        for handle_commit in self.commit_handlers:
            handle_commit(session)

    async def close(self) -> None:
        await self._read_pool.close_idle_connections()
        await self._write_pool.close_idle_connections()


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
        connection = get_connection(session).core
    return await connection.execute(statement, parameters)


async def execute_unprepared(
    session: AsyncSession, statement: Executable, parameters: Mapping[str, Any]
) -> Result[Any]:
    """Run `statement` with a plan made for these `parameters`.

    psycopg prepares a statement that repeats, and PostgreSQL may then use one plan for all values.
    """
    connection = get_connection(session).driver
    prepare_threshold = connection.prepare_threshold
    connection.prepare_threshold = None
    try:
        return await execute(session, statement, parameters)
    finally:
        connection.prepare_threshold = prepare_threshold


class CompiledStatement:
    """A statement that SQLAlchemy compiles once and psycopg runs, at half the CPU time of execute.

    SQLAlchemy's type conversions do not apply, so parameters and columns have psycopg's types.
    """

    def __init__(self, statement: ClauseElement | str) -> None:
        compiled = (text(statement) if isinstance(statement, str) else statement).compile(
            dialect=DIALECT
        )
        self._sql = str(compiled)
        self._constants = {
            name: value for name, value in (compiled.params or {}).items() if value is not None
        }

    async def fetch_rows(
        self, session: AsyncSession, parameters: Mapping[str, Any]
    ) -> list[Record]:
        if session.in_transaction():
            await session.flush()
        connection = get_connection(session)
        return await connection.fetch_rows(self._sql, {**self._constants, **parameters})
