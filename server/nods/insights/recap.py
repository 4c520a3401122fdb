from datetime import date, datetime, timedelta

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.clock import get_first_instant
from nods.database import execute
from nods.gifts.tags import list_top_tags
from nods.groups.access import Member
from nods.groups.models import Group
from nods.insights.schemas import RecapResponse, RecapWeek
from nods.rankings.weeks import WEEK, get_week_start
from nods.users.schemas import build_person

WEEK_COUNT = 8
PERIOD = timedelta(days=30)
MAX_TAG_COUNT = 5
MAX_SUGGESTION_COUNT = 10

SELECT_WEEK_GIFT_COUNTS = text("""
    SELECT (
        SELECT count(*) FROM gifts
        WHERE group_id = :group_id AND created_at >= since AND created_at < until
    )
    FROM unnest(CAST(:starts AS timestamptz[]), CAST(:ends AS timestamptz[])) AS week (since, until)
    ORDER BY since
""")
SELECT_PARTICIPATION = text("""
    SELECT count(*), count(giver.user_id) FROM memberships
    LEFT JOIN (
        SELECT DISTINCT from_user_id AS user_id FROM gifts
        WHERE group_id = :group_id AND created_at >= :since
    ) AS giver USING (user_id)
    WHERE group_id = :group_id AND state = 'active'
""")
# The order is a shuffle that changes each week, so that in a large group everyone is suggested.
SELECT_NOT_THANKED = text("""
    SELECT users.id, display_name, photo_id
    FROM (
        SELECT user_id, hashtext(concat(user_id, CAST(:shuffle_seed AS text))) AS sort_key
        FROM memberships
        WHERE group_id = :group_id AND state = 'active' AND user_id <> :viewer_id
            AND user_id NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = :viewer_id)
            AND user_id NOT IN (
                SELECT to_user_id FROM gifts
                WHERE group_id = :group_id AND from_user_id = :viewer_id AND created_at >= :since
            )
        ORDER BY sort_key LIMIT :limit
    ) AS suggested
    JOIN users ON users.id = suggested.user_id
    ORDER BY lower(display_name), users.id
""")


async def list_weeks(
    session: AsyncSession, *, member: Member, current_week_start: date
) -> list[RecapWeek]:
    mondays = [current_week_start + offset * WEEK for offset in range(1 - WEEK_COUNT, 2)]
    bounds = [get_first_instant(monday, member.time_zone) for monday in mondays]
    parameters = {"group_id": member.group_id, "starts": bounds[:-1], "ends": bounds[1:]}
    gift_counts = (await execute(session, SELECT_WEEK_GIFT_COUNTS, parameters)).scalars()
    return [
        RecapWeek(week_start=monday, gift_count=gift_count)
        for monday, gift_count in zip(mondays[:-1], gift_counts, strict=True)
    ]


async def get_recap(
    session: AsyncSession, *, member: Member, now: datetime, public_url: str
) -> RecapResponse:
    week_start = get_week_start(now, member.time_zone)
    since = now - PERIOD
    parameters = {
        "group_id": member.group_id,
        "viewer_id": member.user_id,
        "since": since,
        "shuffle_seed": f"{member.user_id}{week_start}",
        "limit": MAX_SUGGESTION_COUNT,
    }
    member_count, giver_count = (await execute(session, SELECT_PARTICIPATION, parameters)).one()
    not_thanked_rows = await execute(session, SELECT_NOT_THANKED, parameters)
    group = await session.get_one(Group, member.group_id)
    return RecapResponse(
        weeks=await list_weeks(session, member=member, current_week_start=week_start),
        first_week_start=get_week_start(group.created_at, member.time_zone),
        member_count=member_count,
        giver_count=giver_count,
        period_days=PERIOD.days,
        top_tags=await list_top_tags(
            session, group_id=member.group_id, since=since, limit=MAX_TAG_COUNT
        ),
        not_thanked_lately=[
            build_person(user_id, display_name, photo_id, public_url)
            for user_id, display_name, photo_id in not_thanked_rows
        ],
    )
