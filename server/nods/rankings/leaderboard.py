from datetime import datetime
from uuid import UUID

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.clock import get_first_instant
from nods.database import execute
from nods.errors import ForbiddenError
from nods.events.service import build_group_event, publish_events
from nods.groups.access import Member
from nods.groups.service import lock_group_as_admin
from nods.rankings.schemas import LeaderboardEntry, LeaderboardPeriod, LeaderboardResponse
from nods.rankings.weeks import get_week_start
from nods.users.schemas import build_photo_url

RANKING_QUERY = """
    SELECT rank() OVER (ORDER BY amount DESC), users.id, display_name, photo_id, amount
    FROM ({totals}) AS totals
    JOIN users ON users.id = totals.user_id
    ORDER BY amount DESC, lower(display_name), users.id
"""
ALL_TIME_TOTALS = """
    SELECT user_id, given_amount AS amount FROM memberships
    WHERE group_id = :group_id AND state = 'active'
"""
WEEK_TOTALS = """
    SELECT user_id, coalesce(given.amount, 0) AS amount FROM memberships
    LEFT JOIN (
        SELECT from_user_id AS user_id, sum(amount) AS amount FROM gifts
        WHERE group_id = :group_id AND created_at >= :since
        GROUP BY from_user_id
    ) AS given USING (user_id)
    WHERE group_id = :group_id AND state = 'active'
"""
SELECT_RANKING = {
    "all": text(RANKING_QUERY.format(totals=ALL_TIME_TOTALS)),
    "week": text(RANKING_QUERY.format(totals=WEEK_TOTALS)),
}


async def get_leaderboard(
    session: AsyncSession,
    *,
    member: Member,
    period: LeaderboardPeriod,
    now: datetime,
    public_url: str,
) -> LeaderboardResponse:
    """Rank every active member by the amount given, those who gave nothing included."""
    if not member.leaderboard_on:
        raise ForbiddenError("The leaderboard is off in this group.", code="leaderboard_off")
    week_start = get_week_start(now, member.time_zone)
    since = get_first_instant(week_start, member.time_zone)
    rows = await execute(
        session, SELECT_RANKING[period], {"group_id": member.group_id, "since": since}
    )
    items = [
        LeaderboardEntry(
            rank=rank,
            user_id=user_id,
            display_name=display_name,
            photo_url=build_photo_url(photo_id, public_url),
            amount=amount,
        )
        for rank, user_id, display_name, photo_id, amount in rows.all()
    ]
    return LeaderboardResponse(items=items, week_start=week_start, time_zone=member.time_zone)


async def set_leaderboard_mode(
    session: AsyncSession, *, group_id: UUID, admin_id: UUID, leaderboard_on: bool
) -> None:
    group = await lock_group_as_admin(session, group_id=group_id, admin_id=admin_id)
    if group.leaderboard_on != leaderboard_on:
        group.leaderboard_on = leaderboard_on
        await publish_events(session, build_group_event(group_id, "group_changed"))
