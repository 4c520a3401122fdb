from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta

from fastapi import FastAPI

from nods.context import AppContext, get_app_context
from nods.database import Database
from nods.rankings.titles import award_group_titles, list_due_weeks

JOB_ID = "weekly_titles"
# A gift stamped just before midnight may commit just after it.
COMMIT_GRACE_PERIOD = timedelta(seconds=20)


async def award_due_titles(database: Database, *, now: datetime) -> None:
    async with database.open_read_session(has_timeout=False) as session:
        due_weeks = await list_due_weeks(session, now=now)
    for week in due_weeks:
        async with database.open_transaction(has_timeout=False) as session:
            await award_group_titles(session, group_id=week.group_id, now=now)


async def run_titles_job(context: AppContext) -> None:
    await award_due_titles(context.database, now=context.clock.now() - COMMIT_GRACE_PERIOD)


@asynccontextmanager
async def schedule_titles_job(app: FastAPI) -> AsyncIterator[None]:
    """Run at startup, then just after each quarter of an hour, on which every midnight falls."""
    context = get_app_context(app)
    context.scheduler.add_job(
        run_titles_job,
        "cron",
        minute="*/15",
        second=30,
        args=[context],
        id=JOB_ID,
        next_run_time=datetime.now(UTC),
        misfire_grace_time=None,
    )
    yield
