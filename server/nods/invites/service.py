"""Changes to invites. Each takes the group's lock, so they are ordered with removals and joins."""

import re
import secrets
from datetime import datetime, timedelta
from math import ceil
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.database import execute
from nods.delays import format_delay
from nods.errors import ConflictError, ForbiddenError, NotFoundError, RateLimitError
from nods.events.service import build_group_event, publish_events
from nods.groups.access import GroupNotFoundError, Member, get_member
from nods.groups.models import Membership
from nods.groups.service import add_member, find_membership, lock_group
from nods.invites.models import Invite
from nods.users.models import User

INVITE_LIFETIME = timedelta(days=14)
RESEND_INTERVAL = timedelta(hours=1)
MAX_PENDING_INVITES_PER_GROUP = 1000
TOKEN_BYTE_COUNT = 16
TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]{22}")


class InviteNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("We couldn’t find that invite.", code="invite_not_found")


class InviteNotValidError(ConflictError):
    def __init__(self) -> None:
        super().__init__("This invite is no longer valid.", code="invite_not_valid")


def build_pending_invite_condition(group_id: UUID, now: datetime) -> ColumnElement[bool]:
    return and_(
        col(Invite.group_id) == group_id,
        col(Invite.state) == "pending",
        col(Invite.expires_at) > now,
    )


async def get_invite_by_token(session: AsyncSession, *, token: str) -> Invite:
    if not TOKEN_PATTERN.fullmatch(token):
        raise InviteNotFoundError
    invite = (await session.exec(select(Invite).where(Invite.token == token))).first()
    if invite is None:
        raise InviteNotFoundError
    return invite


async def get_group_invite(session: AsyncSession, *, group_id: UUID, invite_id: UUID) -> Invite:
    invite = await session.get(Invite, invite_id, populate_existing=True)
    if invite is None or invite.group_id != group_id:
        raise InviteNotFoundError
    return invite


async def lock_group_as_inviter(session: AsyncSession, *, group_id: UUID, user_id: UUID) -> Member:
    await lock_group(session, group_id=group_id)
    member = await get_member(session, group_id=group_id, user_id=user_id)
    if member.invites_admin_only and member.role != "admin":
        raise ForbiddenError(
            "Only admins can invite people to this group.", code="invites_admin_only"
        )
    return member


async def find_reusable_invite(
    session: AsyncSession, *, inviter: Member, now: datetime
) -> Invite | None:
    """Return a pending reusable invite of `inviter` that admits the same users as a new one."""
    is_admin = inviter.role == "admin"
    statement = select(Invite).where(
        build_pending_invite_condition(inviter.group_id, now),
        col(Invite.is_reusable),
        col(Invite.email).is_(None),
        Invite.invited_by == inviter.user_id,
        Invite.is_created_by_admin == is_admin,
    )
    if is_admin:
        # An invite that predates a removal fails check_readmission, which a new one passes.
        statement = statement.where(
            ~exists().where(
                col(Membership.group_id) == inviter.group_id,
                col(Membership.state) == "removed",
                col(Membership.ended_at) >= col(Invite.created_at),
            )
        )
    return (await session.exec(statement.order_by(col(Invite.created_at).desc()))).first()


async def renew_invite(session: AsyncSession, invite: Invite, *, now: datetime) -> Invite:
    invite.sent_count += 1
    invite.last_sent_at = now
    invite.expires_at = now + INVITE_LIFETIME
    await publish_events(session, build_group_event(invite.group_id, "group_changed"))
    return invite


async def create_invite(
    session: AsyncSession,
    *,
    group_id: UUID,
    user_id: UUID,
    now: datetime,
    email: str | None = None,
    is_reusable: bool = False,
    should_reuse_pending: bool = False,
) -> Invite:
    inviter = await lock_group_as_inviter(session, group_id=group_id, user_id=user_id)
    if should_reuse_pending and is_reusable and email is None:
        pending_invite = await find_reusable_invite(session, inviter=inviter, now=now)
        if pending_invite is not None:
            return await renew_invite(session, pending_invite, now=now)

    count_statement = select(func.count()).where(build_pending_invite_condition(group_id, now))
    if (await session.exec(count_statement)).one() >= MAX_PENDING_INVITES_PER_GROUP:
        raise ConflictError(
            "This group has too many pending invites, so cancel or resend one instead.",
            code="too_many_invites",
        )
    invite = Invite(
        group_id=group_id,
        token=secrets.token_urlsafe(TOKEN_BYTE_COUNT),
        invited_by=user_id,
        is_created_by_admin=inviter.role == "admin",
        email=email,
        is_reusable=is_reusable,
        created_at=now,
        last_sent_at=now,
        expires_at=now + INVITE_LIFETIME,
    )
    session.add(invite)
    await publish_events(session, build_group_event(group_id, "group_changed"))
    return invite


async def accept_invite(session: AsyncSession, *, token: str, user_id: UUID, now: datetime) -> UUID:
    """Join the invite's group and return its id. A current member consumes nothing."""
    invite = await get_invite_by_token(session, token=token)
    try:
        group = await lock_group(session, group_id=invite.group_id)
    except GroupNotFoundError as error:
        raise InviteNotValidError from error

    membership = await find_membership(session, group_id=group.id, user_id=user_id)
    if membership is not None and membership.state == "active":
        return group.id
    await session.refresh(invite)
    if invite.get_state(now) != "pending":
        raise InviteNotValidError
    if membership is not None and membership.state == "removed":
        check_readmission(invite, membership)

    await add_member(session, group=group, user_id=user_id, now=now)
    invite.join_count += 1
    if not invite.is_reusable:
        invite.state = "accepted"
    joiner_email = select(User.email).where(User.id == user_id).scalar_subquery()
    await execute(
        session,
        update(Invite)
        .where(build_pending_invite_condition(group.id, now), ~col(Invite.is_reusable))
        .where(col(Invite.email) == joiner_email)
        .values(state="accepted"),
    )
    return group.id


def check_readmission(invite: Invite, removed_membership: Membership) -> None:
    removed_at = removed_membership.ended_at
    if not (invite.is_created_by_admin and removed_at and invite.created_at > removed_at):
        raise ConflictError(
            "You were removed from this group, so you need a new invite from one of its admins.",
            code="removed_from_group",
        )


async def resend_invite(
    session: AsyncSession, *, group_id: UUID, invite_id: UUID, user_id: UUID, now: datetime
) -> Invite:
    await lock_group_as_inviter(session, group_id=group_id, user_id=user_id)
    invite = await get_group_invite(session, group_id=group_id, invite_id=invite_id)
    if invite.get_state(now) != "pending":
        raise InviteNotValidError
    delay_seconds = ceil((invite.last_sent_at + RESEND_INTERVAL - now).total_seconds())
    if delay_seconds > 0:
        raise RateLimitError(
            f"You can resend this invite in {format_delay(delay_seconds)}.",
            code="resend_too_soon",
            retry_after_seconds=delay_seconds,
        )
    return await renew_invite(session, invite, now=now)


async def cancel_invite(
    session: AsyncSession, *, group_id: UUID, invite_id: UUID, user_id: UUID
) -> Invite:
    """Cancel the invite. Repeating the call changes nothing."""
    await lock_group(session, group_id=group_id)
    await get_member(session, group_id=group_id, user_id=user_id)
    invite = await get_group_invite(session, group_id=group_id, invite_id=invite_id)
    if invite.state == "accepted":
        raise ConflictError("This invite has already been accepted.", code="invite_not_valid")
    invite.state = "cancelled"
    await publish_events(session, build_group_event(group_id, "group_changed"))
    return invite


async def cancel_pending_invites(
    session: AsyncSession, *, group_id: UUID, now: datetime, invited_by: UUID | None = None
) -> None:
    """Cancel the group's pending invites, or one inviter's. The group must be locked."""
    statement = update(Invite).where(build_pending_invite_condition(group_id, now))
    if invited_by is not None:
        statement = statement.where(col(Invite.invited_by) == invited_by)
    await execute(session, statement.values(state="cancelled"))


async def erase_user_invites(session: AsyncSession, *, user_id: UUID, email: str) -> None:
    """Cancel the user's pending invites in every group, and erase `email` from all invites."""
    await execute(
        session,
        update(Invite)
        .where(col(Invite.invited_by) == user_id, col(Invite.state) == "pending")
        .values(state="cancelled"),
    )
    await execute(session, update(Invite).where(col(Invite.email) == email).values(email=None))
