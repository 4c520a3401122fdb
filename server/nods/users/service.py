from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.errors import UnauthorizedError
from nods.users.models import Block, User
from nods.users.schemas import Me, build_photo_url
from nods.users.tiers import TIER_MIN_POINTS, get_next_tier, get_tier


async def create_user(
    session: AsyncSession, *, email: str, now: datetime, display_name: str | None = None
) -> User:
    user = User(email=email, created_at=now)
    if display_name is not None:
        user.display_name = display_name
        user.needs_display_name = False
    session.add(user)
    await session.flush()
    return user


async def find_user_by_email(session: AsyncSession, *, email: str) -> User | None:
    return (await session.exec(select(User).where(User.email == email))).first()


async def lock_users(session: AsyncSession, *, user_ids: Iterable[UUID]) -> dict[UUID, User]:
    """Lock the rows in id order and return their current values.

    A user's lock also guards their memberships. Take it after any group lock, and for all
    users of a transaction in one call.
    """
    users = await session.exec(
        select(User)
        .where(col(User.id).in_(list(user_ids)))
        .order_by(col(User.id))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return {user.id: user for user in users}


async def lock_current_user(session: AsyncSession, *, user_id: UUID) -> User:
    """Lock the caller's row, rejecting an account deleted since the request was authenticated."""
    user = (await lock_users(session, user_ids=[user_id]))[user_id]
    if user.deleted_at is not None:
        raise UnauthorizedError
    return user


async def get_me(session: AsyncSession, *, user_id: UUID, public_url: str) -> Me:
    user = await session.get_one(User, user_id)
    if user.email is None:
        raise UnauthorizedError
    blocked_user_ids = await session.exec(
        select(Block.blocked_id).where(Block.blocker_id == user_id).order_by(col(Block.blocked_id))
    )
    tier = get_tier(user.status_points)
    next_tier = get_next_tier(user.status_points)
    return Me(
        id=user.id,
        display_name=user.display_name,
        photo_url=build_photo_url(user.photo_id, public_url),
        email=user.email,
        needs_display_name=user.needs_display_name,
        status_points=user.status_points,
        tier=tier,
        tier_min_points=TIER_MIN_POINTS[tier],
        next_tier=next_tier,
        next_tier_points=None if next_tier is None else TIER_MIN_POINTS[next_tier],
        celebrated_tier=user.celebrated_tier,
        app_lock=user.app_lock,
        blocked_user_ids=list(blocked_user_ids),
        public_url=public_url,
    )
