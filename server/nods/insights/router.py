from uuid import UUID

from fastapi import APIRouter

from nods.context import Context, DbSession, Now
from nods.groups.dependencies import CurrentMember
from nods.insights import member_page, recap
from nods.insights.schemas import MemberPageResponse, RecapResponse

router = APIRouter(tags=["insights"])


@router.get("/groups/{group_id}/members/{user_id}")
async def get_member_page(
    user_id: UUID, member: CurrentMember, session: DbSession, context: Context
) -> MemberPageResponse:
    return await member_page.get_member_page(
        session, group_id=member.group_id, user_id=user_id, public_url=context.settings.public_url
    )


@router.get("/groups/{group_id}/recap")
async def get_recap(
    member: CurrentMember, session: DbSession, context: Context, now: Now
) -> RecapResponse:
    return await recap.get_recap(
        session, member=member, now=now, public_url=context.settings.public_url
    )
