from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.database import execute
from nods.events.service import build_group_event, publish_events
from nods.gifts.models import Emoji, Reaction
from nods.gifts.schemas import ReactionCount
from nods.gifts.views import (
    IS_VISIBLE_GIFT,
    GiftNotFoundError,
    build_reaction_fields,
    select_reaction_counts,
)
from nods.ledger.models import Gift
from nods.users.service import lock_current_user

# The lock orders concurrent reactions to one gift, so that each event carries an exact count.
LOCK_VISIBLE_GIFT = (
    select(col(Gift.group_id))
    .where(col(Gift.id) == bindparam("gift_id"), IS_VISIBLE_GIFT)
    .with_for_update(key_share=True)
)
SELECT_REACTION_COUNTS = select(select_reaction_counts(bindparam("gift_id")))


async def set_reaction(
    session: AsyncSession,
    *,
    gift_id: UUID,
    user_id: UUID,
    emoji: Emoji,
    has_reacted: bool,
    now: datetime,
) -> list[ReactionCount]:
    """Bring the user's reaction to the state `has_reacted`, and return the gift's reactions."""
    # Orders this with the user's departure or deletion.
    await lock_current_user(session, user_id=user_id)
    parameters = {"gift_id": gift_id, "viewer_id": user_id}
    group_id = (await execute(session, LOCK_VISIBLE_GIFT, parameters)).scalar()
    if group_id is None:
        raise GiftNotFoundError

    reaction = await session.get(Reaction, (gift_id, emoji, user_id))
    if reaction is None and has_reacted:
        session.add(Reaction(gift_id=gift_id, emoji=emoji, user_id=user_id, created_at=now))
    elif reaction is not None and not has_reacted:
        await session.delete(reaction)

    counts = (await execute(session, SELECT_REACTION_COUNTS, parameters)).scalar()
    reactions = [ReactionCount(**fields) for fields in build_reaction_fields(counts)]
    if has_reacted != (reaction is not None):
        event = build_group_event(
            group_id,
            "reaction_changed",
            gift_id=gift_id,
            emoji=emoji,
            count=sum(item.count for item in reactions if item.emoji == emoji),
            user_id=user_id,
            has_reacted=has_reacted,
        )
        await publish_events(session, event)
    return reactions
