from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime

from fastapi import FastAPI

from nods.advisory_locks import try_lock_key
from nods.auth.challenges import delete_expired_records
from nods.context import AppContext, get_app_context
from nods.credentials.service import delete_expired_credentials

JOB_ID = "cleanup"
LOCK_KEY = f"job:{JOB_ID}"


async def run_cleanup_job(context: AppContext) -> None:
    """Delete expired codes, sessions and credentials, unless another worker is doing so."""
    now = context.clock.now()
    async with context.database.open_transaction(has_timeout=False) as session:
        if await try_lock_key(session, LOCK_KEY):
            await delete_expired_credentials(session, now=now)
            await delete_expired_records(session, now=now)


@asynccontextmanager
async def schedule_cleanup_job(app: FastAPI) -> AsyncIterator[None]:
    """Run at startup, then hourly."""
    context = get_app_context(app)
    context.scheduler.add_job(
        run_cleanup_job,
        "interval",
        hours=1,
        args=[context],
        id=JOB_ID,
        next_run_time=datetime.now(UTC),
        misfire_grace_time=None,
    )
    yield
