from fastapi import APIRouter

from nods.auth.dependencies import CurrentCaller
from nods.context import Context, DbSession, Now
from nods.groups import service, views
from nods.groups.dependencies import CurrentMember
from nods.groups.schemas import CreateGroupBody, GroupResponse, MemberResponse
from nods.schemas import Page

router = APIRouter(tags=["groups"])


@router.get("/groups")
async def list_groups(
    caller: CurrentCaller, session: DbSession, context: Context, now: Now
) -> Page[GroupResponse]:
    groups = await views.list_groups(
        session,
        viewer_id=caller.user_id,
        now=now,
        public_url=context.settings.public_url,
    )
    return Page[GroupResponse](items=groups)


@router.post("/groups")
async def create_group(
    body: CreateGroupBody, caller: CurrentCaller, session: DbSession, context: Context, now: Now
) -> GroupResponse:
    group = await service.create_group(
        session, user_id=caller.user_id, name=body.name, time_zone=body.time_zone, now=now
    )
    return await views.get_group(
        session,
        group_id=group.id,
        viewer_id=caller.user_id,
        now=now,
        public_url=context.settings.public_url,
    )


@router.get("/groups/{group_id}")
async def get_group(
    member: CurrentMember, session: DbSession, context: Context, now: Now
) -> GroupResponse:
    return await views.get_group(
        session,
        group_id=member.group_id,
        viewer_id=member.user_id,
        now=now,
        public_url=context.settings.public_url,
    )


@router.get("/groups/{group_id}/members")
async def list_members(
    member: CurrentMember, session: DbSession, context: Context
) -> Page[MemberResponse]:
    members = await views.list_members(
        session,
        group_id=member.group_id,
        viewer_id=member.user_id,
        public_url=context.settings.public_url,
    )
    return Page[MemberResponse](items=members)
