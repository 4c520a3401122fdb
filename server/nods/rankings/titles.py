from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.advisory_locks import lock_key
from nods.clock import get_first_instant
from nods.database import execute
from nods.events.service import build_group_event, publish_events
from nods.groups.access import Member
from nods.rankings.models import WeeklyTitle
from nods.rankings.schemas import TitleResponse, TitlesResponse
from nods.rankings.weeks import WEEK, get_monday, get_week_start
from nods.rankings.winners import compute_winners
from nods.users.schemas import build_photo_url

# For each live group, its oldest gift that no awarded week has counted.
PROGRESS_QUERY = """
    SELECT groups.id, groups.time_zone, awarded.week_start, uncounted.created_at
    FROM groups
    LEFT JOIN LATERAL (
        SELECT week_start, week_ended_at FROM weekly_titles
        WHERE group_id = groups.id ORDER BY week_start DESC LIMIT 1
    ) AS awarded ON true
    JOIN LATERAL (
        SELECT created_at FROM gifts
        WHERE group_id = groups.id AND created_at >= coalesce(awarded.week_ended_at, '-infinity')
        ORDER BY created_at LIMIT 1
    ) AS uncounted ON true
    WHERE groups.deleted_at IS NULL
"""
SELECT_ALL_PROGRESS = text(PROGRESS_QUERY)
SELECT_GROUP_PROGRESS = text(f"{PROGRESS_QUERY} AND groups.id = :group_id")
SELECT_WEEK_GIFTS = text("""
    SELECT from_user_id, to_user_id, amount FROM gifts
    WHERE group_id = :group_id AND created_at >= :since AND created_at < :until
    ORDER BY created_at, sequence_number
""")
SELECT_TITLES = text("""
    SELECT title, value, users.id, display_name, photo_id
    FROM weekly_titles JOIN users ON users.id = user_id
    WHERE group_id = :group_id AND week_start = :week_start
    ORDER BY title
""")
SELECT_ADJACENT_WEEKS = text("""
    SELECT
        (
            SELECT max(week_start) FROM weekly_titles
            WHERE group_id = :group_id AND week_start < :week_start
        ),
        (
            SELECT min(week_start) FROM weekly_titles
            WHERE group_id = :group_id AND week_start > :week_start
        )
""")


@dataclass(frozen=True, slots=True)
class DueWeek:
    """A finished week that has gifts but no titles yet."""

    group_id: UUID
    week_start: date
    first_gift_at: datetime
    ended_at: datetime


async def list_due_weeks(
    session: AsyncSession, *, now: datetime, group_id: UUID | None = None
) -> list[DueWeek]:
    """Return the oldest due week of `group_id`, or of every group that has one."""
    statement = SELECT_GROUP_PROGRESS if group_id else SELECT_ALL_PROGRESS
    rows = await execute(session, statement, {"group_id": group_id})
    due_weeks = []
    for row_group_id, time_zone, awarded_week_start, first_gift_at in rows:
        week_start = get_week_start(first_gift_at, time_zone)
        if awarded_week_start is not None:
            # A change to a more western zone can move the gift back into an awarded week.
            week_start = max(week_start, awarded_week_start + WEEK)
        ended_at = get_first_instant(week_start + WEEK, time_zone)
        if ended_at <= now:
            due_weeks.append(DueWeek(row_group_id, week_start, first_gift_at, ended_at))
    return due_weeks


async def award_week_titles(session: AsyncSession, *, week: DueWeek) -> None:
    parameters = {"group_id": week.group_id, "since": week.first_gift_at, "until": week.ended_at}
    gifts = await execute(session, SELECT_WEEK_GIFTS, parameters)
    session.add_all(
        WeeklyTitle(
            group_id=week.group_id,
            week_start=week.week_start,
            title=title,
            user_id=winner.user_id,
            value=winner.value,
            week_ended_at=week.ended_at,
        )
        for title, winner in compute_winners(gifts.tuples()).items()
    )


async def award_group_titles(session: AsyncSession, *, group_id: UUID, now: datetime) -> None:
    """Award every due week of the group. A concurrent call waits, then finds nothing to do."""
    await lock_key(session, f"weekly_titles:{group_id}")
    while due_weeks := await list_due_weeks(session, group_id=group_id, now=now):
        await award_week_titles(session, week=due_weeks[0])
        # PostgreSQL delivers identical notifications of one transaction once.
        await publish_events(session, build_group_event(group_id, "group_changed"))


async def list_titles(
    session: AsyncSession, *, member: Member, day: date | None, now: datetime, public_url: str
) -> TitlesResponse:
    """Return the titles of the week that contains `day`, or of last week."""
    last_week_start = get_week_start(now, member.time_zone) - WEEK
    week_start = get_monday(day) if day else last_week_start
    parameters = {"group_id": member.group_id, "week_start": week_start}
    rows = await execute(session, SELECT_TITLES, parameters)
    items = [
        TitleResponse(
            title=title,
            week_start=week_start,
            value=value,
            user_id=user_id,
            display_name=display_name,
            photo_url=build_photo_url(photo_id, public_url),
        )
        for title, value, user_id, display_name, photo_id in rows
    ]
    previous_start, next_start = (await execute(session, SELECT_ADJACENT_WEEKS, parameters)).one()
    return TitlesResponse(
        items=items,
        week_start=week_start,
        previous_week_start=previous_start,
        next_week_start=next_start or (last_week_start if week_start < last_week_start else None),
    )
