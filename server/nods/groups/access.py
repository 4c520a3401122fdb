"""Who may see a group. To anyone but an active member, a group does not exist."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, bindparam, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.database import execute
from nods.errors import ForbiddenError, NotFoundError
from nods.groups.models import Group, Membership, Role

# Joins Membership to Group, keeping active members of groups that are not deleted.
IS_ACTIVE_MEMBERSHIP = and_(
    col(Membership.group_id) == Group.id,
    col(Membership.state) == "active",
    col(Group.deleted_at).is_(None),
)
SELECT_MEMBER: Select[Any] = select(
    col(Membership.user_id),
    col(Membership.group_id),
    col(Membership.role),
    col(Group.name).label("group_name"),
    col(Group.time_zone),
    col(Group.leaderboard_on),
    col(Group.invites_admin_only),
).where(
    IS_ACTIVE_MEMBERSHIP,
    col(Membership.group_id) == bindparam("group_id"),
    col(Membership.user_id) == bindparam("user_id"),
)


@dataclass(frozen=True, slots=True)
class Member:
    """An active member and their group's settings, read without a lock."""

    user_id: UUID
    group_id: UUID
    role: Role
    group_name: str
    time_zone: str
    leaderboard_on: bool
    invites_admin_only: bool


class GroupNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("This group isn’t available to you.", code="group_not_found")


class MemberNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("That person isn’t in this group.", code="member_not_found")


async def list_group_ids(session: AsyncSession, *, user_id: UUID) -> set[UUID]:
    statement = select(col(Group.id)).where(
        IS_ACTIVE_MEMBERSHIP, col(Membership.user_id) == user_id
    )
    return set((await execute(session, statement)).scalars())


async def find_member(session: AsyncSession, *, group_id: UUID, user_id: UUID) -> Member | None:
    row = (
        await execute(session, SELECT_MEMBER, {"group_id": group_id, "user_id": user_id})
    ).first()
    return None if row is None else Member(*row)


async def get_member(session: AsyncSession, *, group_id: UUID, user_id: UUID) -> Member:
    member = await find_member(session, group_id=group_id, user_id=user_id)
    if member is None:
        raise GroupNotFoundError
    return member


def require_admin(role: Role) -> None:
    if role != "admin":
        raise ForbiddenError("Only a group admin can do that.", code="admin_required")
