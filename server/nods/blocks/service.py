from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.database import execute
from nods.errors import InvalidInputError, NotFoundError
from nods.events.service import build_user_event, publish_events
from nods.groups.models import Membership
from nods.users.models import Block, User
from nods.users.schemas import Person, build_person
from nods.users.service import lock_current_user


async def list_blocked_users(
    session: AsyncSession, *, blocker_id: UUID, public_url: str
) -> list[Person]:
    rows = await session.exec(
        select(User.id, User.display_name, col(User.photo_id))
        .join(Block, col(Block.blocked_id) == User.id)
        .where(Block.blocker_id == blocker_id)
        .order_by(col(Block.created_at).desc(), col(User.id))
    )
    return [build_person(*row, public_url) for row in rows]


async def block_user(
    session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID, now: datetime
) -> None:
    """Block a present or former member of a group that the blocker is or was in."""
    if blocker_id == blocked_id:
        raise InvalidInputError("You can’t block yourself.", code="self_block")
    await lock_current_user(session, user_id=blocker_id)
    blocker_group_ids = select(Membership.group_id).where(Membership.user_id == blocker_id)
    shared_group_id = await session.scalar(
        select(Membership.group_id).where(
            Membership.user_id == blocked_id, col(Membership.group_id).in_(blocker_group_ids)
        )
    )
    if shared_group_id is None:
        raise NotFoundError("This person isn’t in any of your groups.", code="member_not_found")
    await execute(
        session,
        insert(Block)
        .values(blocker_id=blocker_id, blocked_id=blocked_id, created_at=now)
        .on_conflict_do_nothing(),
    )
    await publish_blocks_changed(session, blocker_id=blocker_id)


async def unblock_user(session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID) -> None:
    await execute(
        session,
        delete(Block).where(
            col(Block.blocker_id) == blocker_id, col(Block.blocked_id) == blocked_id
        ),
    )
    await publish_blocks_changed(session, blocker_id=blocker_id)


async def publish_blocks_changed(session: AsyncSession, *, blocker_id: UUID) -> None:
    await publish_events(
        session,
        build_user_event(blocker_id, "profile_changed"),
        build_user_event(blocker_id, "requests_changed"),
    )
