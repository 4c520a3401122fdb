"""Invites as a member or a link's holder sees them. Nothing here writes."""

from datetime import datetime

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.groups.access import Member
from nods.groups.models import Group, Membership
from nods.groups.service import count_active_memberships
from nods.invites.models import Invite
from nods.invites.schemas import InviteLinkResponse, InvitePreview, InviteResponse
from nods.invites.service import (
    RESEND_INTERVAL,
    build_pending_invite_condition,
    get_invite_by_token,
)
from nods.users.models import User
from nods.users.schemas import build_person


def mask_email(email: str) -> str:
    local_part, _, domain = email.rpartition("@")
    return f"{local_part[0] if len(local_part) > 1 else ''}•••@{domain}"


def build_invite(
    invite: Invite, inviter: User, *, viewer: Member, now: datetime, public_url: str
) -> InviteResponse:
    is_email_visible = viewer.role == "admin" or viewer.user_id == inviter.id
    return InviteResponse(
        id=invite.id,
        email=invite.email if is_email_visible or not invite.email else mask_email(invite.email),
        reusable=invite.is_reusable,
        state=invite.get_state(now),
        invited_by=build_person(inviter.id, inviter.display_name, inviter.photo_id, public_url),
        sent_count=invite.sent_count,
        join_count=invite.join_count,
        last_sent_at=invite.last_sent_at,
        can_resend_at=invite.last_sent_at + RESEND_INTERVAL,
        expires_at=invite.expires_at,
    )


async def get_invite_response(
    session: AsyncSession, invite: Invite, *, viewer: Member, now: datetime, public_url: str
) -> InviteResponse:
    inviter = await session.get_one(User, invite.invited_by)
    return build_invite(invite, inviter, viewer=viewer, now=now, public_url=public_url)


async def get_invite_link_response(
    session: AsyncSession, invite: Invite, *, viewer: Member, now: datetime, public_url: str
) -> InviteLinkResponse:
    response = await get_invite_response(
        session, invite, viewer=viewer, now=now, public_url=public_url
    )
    url = f"{public_url}/invite/{invite.token}"
    return InviteLinkResponse(**dict(response), token=invite.token, url=url)


async def list_pending_invites(
    session: AsyncSession, *, viewer: Member, now: datetime, public_url: str
) -> list[InviteResponse]:
    """Return the pending invites of the viewer's group, newest first."""
    rows = await session.exec(
        select(Invite, User)
        .where(build_pending_invite_condition(viewer.group_id, now), Invite.invited_by == User.id)
        .order_by(col(Invite.created_at).desc(), col(Invite.id))
    )
    return [
        build_invite(invite, inviter, viewer=viewer, now=now, public_url=public_url)
        for invite, inviter in rows
    ]


async def preview_invite(
    session: AsyncSession, *, token: str, now: datetime, public_url: str
) -> InvitePreview:
    """Raise InviteNotFoundError for an unknown `token`."""
    invite = await get_invite_by_token(session, token=token)
    state = invite.get_state(now)
    if state != "pending":
        return InvitePreview(state=state)
    group = await session.get_one(Group, invite.group_id)
    inviter = await session.get_one(User, invite.invited_by)
    return InvitePreview(
        state=state,
        group_name=group.name,
        inviter=build_person(inviter.id, inviter.display_name, inviter.photo_id, public_url),
        member_count=await count_active_memberships(session, col(Membership.group_id) == group.id),
    )
