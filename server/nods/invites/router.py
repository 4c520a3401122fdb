from uuid import UUID

from fastapi import APIRouter

from nods.auth.dependencies import CurrentCaller
from nods.context import Context, DbSession, Now
from nods.groups.access import get_member
from nods.groups.dependencies import CurrentMember
from nods.groups.schemas import GroupResponse
from nods.groups.views import get_group
from nods.invites import service, views
from nods.invites.schemas import (
    CreateInviteBody,
    InviteLinkResponse,
    InvitePreview,
    InviteResponse,
)
from nods.schemas import Page

router = APIRouter(tags=["invites"])


@router.post("/invites")
async def create_invite(
    body: CreateInviteBody, caller: CurrentCaller, session: DbSession, context: Context, now: Now
) -> InviteLinkResponse:
    member = await get_member(session, group_id=body.group_id, user_id=caller.user_id)
    invite = await service.create_invite(
        session,
        group_id=member.group_id,
        user_id=member.user_id,
        email=body.email,
        is_reusable=body.reusable,
        should_reuse_pending=body.reuse_pending,
        now=now,
    )
    return await views.get_invite_link_response(
        session, invite, viewer=member, now=now, public_url=context.settings.public_url
    )


@router.get("/invites/{token}")
async def preview_invite(
    token: str, session: DbSession, context: Context, now: Now
) -> InvitePreview:
    """Needs no sign-in, and never changes the invite."""
    return await views.preview_invite(
        session, token=token, now=now, public_url=context.settings.public_url
    )


@router.post("/invites/{token}/accept")
async def accept_invite(
    token: str, caller: CurrentCaller, session: DbSession, context: Context, now: Now
) -> GroupResponse:
    """A current member gets the group whatever the invite's state."""
    group_id = await service.accept_invite(session, token=token, user_id=caller.user_id, now=now)
    return await get_group(
        session,
        group_id=group_id,
        viewer_id=caller.user_id,
        now=now,
        public_url=context.settings.public_url,
    )


@router.get("/groups/{group_id}/invites")
async def list_invites(
    member: CurrentMember, session: DbSession, context: Context, now: Now
) -> Page[InviteResponse]:
    """All pending invites in one page, without their tokens."""
    invites = await views.list_pending_invites(
        session, viewer=member, now=now, public_url=context.settings.public_url
    )
    return Page[InviteResponse](items=invites)


@router.post("/groups/{group_id}/invites/{invite_id}/resend")
async def resend_invite(
    invite_id: UUID, member: CurrentMember, session: DbSession, context: Context, now: Now
) -> InviteLinkResponse:
    invite = await service.resend_invite(
        session, group_id=member.group_id, invite_id=invite_id, user_id=member.user_id, now=now
    )
    return await views.get_invite_link_response(
        session, invite, viewer=member, now=now, public_url=context.settings.public_url
    )


@router.post("/groups/{group_id}/invites/{invite_id}/cancel")
async def cancel_invite(
    invite_id: UUID, member: CurrentMember, session: DbSession, context: Context, now: Now
) -> InviteResponse:
    invite = await service.cancel_invite(
        session, group_id=member.group_id, invite_id=invite_id, user_id=member.user_id
    )
    return await views.get_invite_response(
        session, invite, viewer=member, now=now, public_url=context.settings.public_url
    )
