"""What a worker shares between requests, and the dependencies that expose it to routes."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from time import monotonic
from typing import Annotated

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from fastapi import Depends, FastAPI, Request
from fastapi.requests import HTTPConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.clock import Clock
from nods.database import Database
from nods.errors import ServiceUnavailableError
from nods.mail import Mailer
from nods.rate_limit import WriteRateLimiter
from nods.settings import Settings

READ_METHODS = ("GET", "HEAD")
# After its 10 s timeout, the app looks up the idempotency key and may let the user discard the
# gift. A later commit would make a gift that the user believes was never sent.
COMMIT_DEADLINE_SECONDS = 9


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    database: Database
    clock: Clock
    mailer: Mailer
    scheduler: AsyncIOScheduler
    write_rate_limiter: WriteRateLimiter


def get_app_context(app: FastAPI) -> AppContext:
    context: AppContext = app.state.context
    return context


async def get_context(connection: HTTPConnection) -> AppContext:
    return get_app_context(connection.app)


async def get_now(connection: HTTPConnection) -> datetime:
    return get_app_context(connection.app).clock.now()


async def open_request_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Yield an autocommit session for a read, and one transaction for any other method."""
    database = get_app_context(request.app).database
    is_read = request.method in READ_METHODS
    deadline = monotonic() + COMMIT_DEADLINE_SECONDS
    async with database.open_read_session() if is_read else database.open_transaction() as session:
        yield session
        if monotonic() >= deadline and "Idempotency-Key" in request.headers:
            raise ServiceUnavailableError


Context = Annotated[AppContext, Depends(get_context)]
Now = Annotated[datetime, Depends(get_now)]
# The function scope commits before the response is sent, so a failed commit is not a 200.
DbSession = Annotated[AsyncSession, Depends(open_request_session, scope="function")]
