from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from nods.accounts.schemas import UpdateProfileBody
from nods.errors import InvalidInputError
from nods.events.service import build_user_event, publish_events
from nods.groups.profile_events import publish_person_changed
from nods.users.models import User
from nods.users.service import lock_current_user
from nods.users.tiers import TIER_MIN_POINTS, Tier


async def update_profile(
    session: AsyncSession, *, user_id: UUID, changes: UpdateProfileBody
) -> None:
    user = await lock_current_user(session, user_id=user_id)
    if changes.app_lock is not None:
        user.app_lock = changes.app_lock
    if changes.celebrated_tier is not None:
        record_celebrated_tier(user, changes.celebrated_tier)
    if changes.display_name is None:
        await publish_events(session, build_user_event(user_id, "profile_changed"))
    else:
        user.display_name = changes.display_name
        user.needs_display_name = False
        await publish_person_changed(session, user_id=user_id)


def record_celebrated_tier(user: User, tier: Tier) -> None:
    if TIER_MIN_POINTS[tier] > user.status_points:
        raise InvalidInputError(
            f"Invalid body.celebratedTier={tier!r}: not reached with {user.status_points} points.",
            code="tier_not_reached",
        )
    if TIER_MIN_POINTS[tier] > TIER_MIN_POINTS[user.celebrated_tier]:
        user.celebrated_tier = tier
