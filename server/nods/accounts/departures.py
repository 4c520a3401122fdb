"""Ends all of a user's memberships at once, leaving no group without an admin."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.administration.service import mark_group_deleted, record_departure
from nods.groups.access import list_group_ids
from nods.groups.models import Group, Membership
from nods.users.service import lock_users


@dataclass(frozen=True)
class Departure:
    group: Group
    # Another admin, or else the longest-standing member. None if nobody remains.
    next_admin: Membership | None


async def find_next_admin(
    session: AsyncSession, *, group_id: UUID, user_id: UUID
) -> Membership | None:
    statement = (
        select(Membership)
        .where(
            Membership.group_id == group_id,
            Membership.state == "active",
            Membership.user_id != user_id,
        )
        .order_by(
            col(Membership.role) != "admin", col(Membership.joined_at), col(Membership.user_id)
        )
        .limit(1)
        .execution_options(populate_existing=True)
    )
    return (await session.exec(statement)).first()


async def lock_departures(session: AsyncSession, *, user_id: UUID) -> list[Departure]:
    """Lock the user's groups, then the user and each group's next admin.

    The user's groups can change until their row is locked. In that case the locks are released by
    a rollback to the savepoint and taken again, which preserves the lock order.
    """
    while True:
        savepoint = await session.begin_nested()
        group_ids = await list_group_ids(session, user_id=user_id)
        groups = await session.exec(
            select(Group)
            .where(col(Group.id).in_(group_ids))
            .order_by(col(Group.id))
            .with_for_update(key_share=True)
            .execution_options(populate_existing=True)
        )
        departures = [
            Departure(group, await find_next_admin(session, group_id=group.id, user_id=user_id))
            for group in groups.all()
        ]
        next_admin_ids = [item.next_admin.user_id for item in departures if item.next_admin]
        await lock_users(session, user_ids=[user_id, *next_admin_ids])
        if await list_group_ids(session, user_id=user_id) == group_ids:
            await savepoint.commit()
            return departures
        await savepoint.rollback()


async def leave_all_groups(session: AsyncSession, *, user_id: UUID, now: datetime) -> None:
    """The user's row stays locked afterwards."""
    for departure in await lock_departures(session, user_id=user_id):
        group = departure.group
        membership = await session.get_one(Membership, (group.id, user_id), populate_existing=True)
        await record_departure(session, group=group, membership=membership, state="left", now=now)
        if departure.next_admin is None:
            await mark_group_deleted(session, group=group, now=now)
        else:
            departure.next_admin.role = "admin"
