"""Changes to a group's settings and to who is in it.

Each checks the caller's role after taking the group's lock, so two admins who act on each other
at once cannot both succeed.
"""

from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.database import execute
from nods.errors import ConflictError, InvalidInputError
from nods.events.service import Event, build_group_event, build_user_event, publish_events
from nods.groups.access import MemberNotFoundError, get_member
from nods.groups.models import Group, Membership, Role
from nods.groups.service import (
    count_active_memberships,
    end_membership,
    find_membership,
    lock_group,
    lock_group_as_admin,
    store_allowance,
)
from nods.invites.service import cancel_pending_invites
from nods.requests.service import cancel_open_requests
from nods.text import fold_text
from nods.users.service import lock_users


async def list_member_ids(session: AsyncSession, *, group_id: UUID) -> list[UUID]:
    statement = select(Membership.user_id).where(
        Membership.group_id == group_id, Membership.state == "active"
    )
    return list(await session.exec(statement))


async def lock_all_members(session: AsyncSession, *, group: Group) -> None:
    await lock_users(session, user_ids=await list_member_ids(session, group_id=group.id))


async def lock_membership(session: AsyncSession, *, group: Group, user_id: UUID) -> Membership:
    await lock_users(session, user_ids=[user_id])
    membership = await find_membership(session, group_id=group.id, user_id=user_id)
    if membership is None or membership.state != "active":
        raise MemberNotFoundError
    return membership


async def update_group(
    session: AsyncSession,
    *,
    group_id: UUID,
    admin_id: UUID,
    now: datetime,
    name: str | None = None,
    time_zone: str | None = None,
    invites_admin_only: bool | None = None,
) -> None:
    """Apply the settings that are not None."""
    group = await lock_group_as_admin(session, group_id=group_id, admin_id=admin_id)
    if time_zone is not None and time_zone != group.time_zone:
        await store_all_allowances(session, group=group, now=now)
        group.time_zone = time_zone
    if name is not None:
        group.name = name
    if invites_admin_only is not None:
        group.invites_admin_only = invites_admin_only
    await publish_events(session, build_group_event(group_id, "group_changed"))


async def store_all_allowances(session: AsyncSession, *, group: Group, now: datetime) -> None:
    """Keep what members have already been shown, in case the new zone's date is earlier."""
    await lock_all_members(session, group=group)
    memberships = await session.exec(
        select(Membership)
        .where(Membership.group_id == group.id, Membership.state == "active")
        .execution_options(populate_existing=True)
    )
    for membership in memberships:
        store_allowance(session, membership=membership, time_zone=group.time_zone, now=now)


async def is_last_admin(session: AsyncSession, membership: Membership) -> bool:
    is_group_admin = (col(Membership.group_id) == membership.group_id) & (
        col(Membership.role) == "admin"
    )
    return (
        membership.role == "admin" and await count_active_memberships(session, is_group_admin) == 1
    )


async def set_role(
    session: AsyncSession, *, group_id: UUID, admin_id: UUID, user_id: UUID, role: Role
) -> None:
    group = await lock_group_as_admin(session, group_id=group_id, admin_id=admin_id)
    membership = await lock_membership(session, group=group, user_id=user_id)
    if role != "admin" and await is_last_admin(session, membership):
        raise ConflictError(
            "A group needs an admin, so make someone else an admin first.", code="last_admin"
        )
    membership.role = role
    await publish_events(session, build_group_event(group_id, "group_changed"))


async def leave_group(
    session: AsyncSession, *, group_id: UUID, user_id: UUID, now: datetime
) -> None:
    """End the user's membership. A sole member's departure deletes the group."""
    group = await lock_group(session, group_id=group_id)
    await get_member(session, group_id=group_id, user_id=user_id)
    membership = await lock_membership(session, group=group, user_id=user_id)
    is_sole_member = await list_member_ids(session, group_id=group_id) == [user_id]
    if not is_sole_member and await is_last_admin(session, membership):
        raise ConflictError("Make someone else an admin before you leave.", code="last_admin")
    await record_departure(session, group=group, membership=membership, state="left", now=now)
    if is_sole_member:
        await mark_group_deleted(session, group=group, now=now)


async def remove_member(
    session: AsyncSession, *, group_id: UUID, admin_id: UUID, user_id: UUID, now: datetime
) -> None:
    """End `user_id`'s membership. Removing oneself is leaving."""
    if user_id == admin_id:
        await leave_group(session, group_id=group_id, user_id=user_id, now=now)
        return
    group = await lock_group_as_admin(session, group_id=group_id, admin_id=admin_id)
    membership = await lock_membership(session, group=group, user_id=user_id)
    await record_departure(session, group=group, membership=membership, state="removed", now=now)
    await cancel_pending_invites(session, group_id=group_id, invited_by=user_id, now=now)


async def remove_former_member(
    session: AsyncSession, *, group_id: UUID, user_id: UUID, now: datetime
) -> None:
    """Record a departure as a removal, which bars a return. The group must be locked."""
    await lock_users(session, user_ids=[user_id])
    membership = await find_membership(session, group_id=group_id, user_id=user_id)
    if membership is not None and membership.state == "left":
        membership.state = "removed"
        membership.ended_at = now
        await cancel_pending_invites(session, group_id=group_id, invited_by=user_id, now=now)
        await publish_events(session, build_group_event(group_id, "group_changed"))


async def delete_group(
    session: AsyncSession, *, group_id: UUID, admin_id: UUID, confirm_name: str, now: datetime
) -> None:
    group = await lock_group_as_admin(session, group_id=group_id, admin_id=admin_id)
    if fold_text(confirm_name).split() != fold_text(group.name).split():
        raise InvalidInputError("Type the group’s name to delete it.", code="name_mismatch")
    await lock_all_members(session, group=group)
    await mark_group_deleted(session, group=group, now=now)


def build_removal_event(
    user_id: UUID, group: Group, reason: Literal["deleted", "removed", "left"]
) -> Event:
    return build_user_event(
        user_id, "group_removed", group_id=group.id, group_name=group.name, reason=reason
    )


async def record_departure(
    session: AsyncSession,
    *,
    group: Group,
    membership: Membership,
    state: Literal["left", "removed"],
    now: datetime,
) -> None:
    """End the membership and cancel its open requests. The group and the user must be locked."""
    end_membership(session, group=group, membership=membership, state=state, now=now)
    await publish_events(
        session,
        build_removal_event(membership.user_id, group, state),
        build_group_event(group.id, "group_changed"),
    )
    await cancel_open_requests(session, group_id=group.id, user_id=membership.user_id, now=now)


async def mark_group_deleted(session: AsyncSession, *, group: Group, now: datetime) -> None:
    """End the group's memberships, requests and invites. It and its members must be locked."""
    group.deleted_at = now
    # A gift that is waiting for a member's lock rereads their membership, but not the group.
    ended_memberships = await execute(
        session,
        update(Membership)
        .where(col(Membership.group_id) == group.id, col(Membership.state) == "active")
        .values(state="left", ended_at=now)
        .returning(col(Membership.user_id)),
    )
    await publish_events(
        session,
        *(build_removal_event(user_id, group, "deleted") for (user_id,) in ended_memberships),
    )
    await cancel_open_requests(session, group_id=group.id, now=now)
    await cancel_pending_invites(session, group_id=group.id, now=now)
