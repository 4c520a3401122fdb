"""What a worker shares between requests, and the dependencies that expose it to routes."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from fastapi import Depends, FastAPI, Request
from fastapi.requests import HTTPConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.clock import Clock
from nods.database import Database
from nods.mail import Mailer
from nods.rate_limit import WriteRateLimiter
from nods.settings import Settings

READ_METHODS = ("GET", "HEAD")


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
    async with database.open_read_session() if is_read else database.open_transaction() as session:
        yield session


Context = Annotated[AppContext, Depends(get_context)]
Now = Annotated[datetime, Depends(get_now)]
# The function scope commits before the response is sent, so a failed commit is not a 200.
DbSession = Annotated[AsyncSession, Depends(open_request_session, scope="function")]
