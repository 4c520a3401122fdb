from uuid import UUID

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.database import execute
from nods.groups.access import MemberNotFoundError
from nods.insights.schemas import MemberPageResponse
from nods.rankings.schemas import TitleAward
from nods.users.schemas import build_photo_url
from nods.users.tiers import get_tier

SELECT_MEMBER_TOTALS = text("""
    SELECT
        display_name, photo_id, status_points, role, state, joined_at,
        given_count, given_amount, received_count
    FROM memberships JOIN users ON users.id = user_id
    WHERE group_id = :group_id AND user_id = :user_id
""")
SELECT_MEMBER_TITLES = text("""
    SELECT title, week_start, value FROM weekly_titles
    WHERE group_id = :group_id AND user_id = :user_id
    ORDER BY week_start DESC, title
""")


async def get_member_page(
    session: AsyncSession, *, group_id: UUID, user_id: UUID, public_url: str
) -> MemberPageResponse:
    """Describe a present or former member, whose gifts stay in the feed either way."""
    parameters = {"group_id": group_id, "user_id": user_id}
    row = (await execute(session, SELECT_MEMBER_TOTALS, parameters)).first()
    if row is None:
        raise MemberNotFoundError
    title_rows = await execute(session, SELECT_MEMBER_TITLES, parameters)
    return MemberPageResponse(
        user_id=user_id,
        display_name=row.display_name,
        photo_url=build_photo_url(row.photo_id, public_url),
        role=row.role,
        is_active=row.state == "active",
        tier=get_tier(row.status_points),
        joined_at=row.joined_at,
        given_count=row.given_count,
        given_amount=row.given_amount,
        received_count=row.received_count,
        titles=[
            TitleAward(title=title, week_start=week_start, value=value)
            for title, week_start, value in title_rows
        ],
    )
