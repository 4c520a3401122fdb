"""Changes to groups and memberships.

Lock order: the group row (only to change who is in it), then user rows by id.
"""

from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.clock import get_local_date
from nods.errors import ConflictError
from nods.events.service import build_group_event, build_user_event, publish_events
from nods.groups.access import IS_ACTIVE_MEMBERSHIP, GroupNotFoundError, get_member, require_admin
from nods.groups.models import Group, Membership, Role
from nods.ledger.allowance import WEEKDAY_ALLOWANCE, compute_allowance, get_latest_weekday
from nods.ledger.models import AllowanceCredit
from nods.users.service import lock_current_user

MAX_GROUPS_PER_USER = 30
MAX_MEMBERS_PER_GROUP = 500


async def lock_group(session: AsyncSession, *, group_id: UUID) -> Group:
    """Lock the row and return its current values; a deleted group raises GroupNotFoundError."""
    group = await session.get(
        Group, group_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if group is None or group.deleted_at is not None:
        raise GroupNotFoundError
    return group


async def lock_group_as_admin(session: AsyncSession, *, group_id: UUID, admin_id: UUID) -> Group:
    group = await lock_group(session, group_id=group_id)
    require_admin((await get_member(session, group_id=group_id, user_id=admin_id)).role)
    return group


async def find_membership(
    session: AsyncSession, *, group_id: UUID, user_id: UUID
) -> Membership | None:
    """Return the row's current values, whatever its state."""
    return await session.get(Membership, (group_id, user_id), populate_existing=True)


async def count_active_memberships(session: AsyncSession, condition: ColumnElement[bool]) -> int:
    statement = select(func.count()).where(IS_ACTIVE_MEMBERSHIP, condition)
    return (await session.exec(statement)).one()


async def create_group(
    session: AsyncSession, *, user_id: UUID, name: str, time_zone: str, now: datetime
) -> Group:
    group = Group(name=name, time_zone=time_zone, created_by=user_id, created_at=now)
    session.add(group)
    await session.flush()
    await add_member(session, group=group, user_id=user_id, now=now, role="admin")
    return group


async def add_member(
    session: AsyncSession, *, group: Group, user_id: UUID, now: datetime, role: Role = "member"
) -> Membership:
    """Start or restore a membership; an active one is returned as is. `group` must be locked."""
    await lock_current_user(session, user_id=user_id)
    membership = await find_membership(session, group_id=group.id, user_id=user_id)
    if membership is not None and membership.state == "active":
        return membership
    await check_membership_limits(session, group_id=group.id, user_id=user_id)

    latest_weekday = get_latest_weekday(get_local_date(now, group.time_zone))
    if membership is None:
        membership = Membership(
            group_id=group.id,
            user_id=user_id,
            role=role,
            giving_balance=WEEKDAY_ALLOWANCE,
            last_allowance_date=latest_weekday,
            joined_at=now,
        )
        session.add(membership)
        await session.flush()
        record_credit(session, membership=membership, amount=WEEKDAY_ALLOWANCE, now=now)
    else:
        membership.state = "active"
        membership.role = role
        membership.joined_at = now
        membership.ended_at = None
        membership.last_allowance_date = max(membership.last_allowance_date, latest_weekday)

    await session.flush()
    await publish_events(
        session,
        build_group_event(group.id, "group_changed"),
        build_user_event(user_id, "group_added", group_id=group.id),
    )
    return membership


async def check_membership_limits(session: AsyncSession, *, group_id: UUID, user_id: UUID) -> None:
    group_count = await count_active_memberships(session, col(Membership.user_id) == user_id)
    if group_count >= MAX_GROUPS_PER_USER:
        raise ConflictError(
            f"You can be in at most {MAX_GROUPS_PER_USER} groups, so leave one first.",
            code="too_many_groups",
        )
    member_count = await count_active_memberships(session, col(Membership.group_id) == group_id)
    if member_count >= MAX_MEMBERS_PER_GROUP:
        raise ConflictError(
            f"This group is full, with {MAX_MEMBERS_PER_GROUP} members.", code="group_full"
        )


def record_credit(
    session: AsyncSession, *, membership: Membership, amount: int, now: datetime
) -> None:
    session.add(
        AllowanceCredit(
            group_id=membership.group_id,
            user_id=membership.user_id,
            amount=amount,
            allowance_date=membership.last_allowance_date,
            created_at=now,
        )
    )


def store_allowance(
    session: AsyncSession, *, membership: Membership, time_zone: str, now: datetime
) -> None:
    """Credit what an active membership is owed. It must have been read under its user's lock."""
    allowance = compute_allowance(
        membership.giving_balance, membership.last_allowance_date, get_local_date(now, time_zone)
    )
    membership.giving_balance = allowance.giving_balance
    membership.last_allowance_date = allowance.last_allowance_date
    if allowance.credited_amount:
        record_credit(session, membership=membership, amount=allowance.credited_amount, now=now)


def end_membership(
    session: AsyncSession,
    *,
    group: Group,
    membership: Membership,
    state: Literal["left", "removed"],
    now: datetime,
) -> None:
    """Store the allowance owed and end the membership. The group and the user must be locked."""
    store_allowance(session, membership=membership, time_zone=group.time_zone, now=now)
    membership.state = state
    membership.role = "member"
    membership.ended_at = now
