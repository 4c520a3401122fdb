from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.database import execute
from nods.events.service import build_group_event, publish_events
from nods.gifts.models import GiftTag
from nods.ledger.models import HiddenGift


async def hide_gift(
    session: AsyncSession, *, group_id: UUID, gift_id: UUID, admin_id: UUID, now: datetime
) -> None:
    """Collapse the reason of a gift in `group_id`, and stop suggesting its tags."""
    await execute(
        session,
        insert(HiddenGift)
        .values(gift_id=gift_id, hidden_by=admin_id, created_at=now)
        .on_conflict_do_nothing(),
    )
    await execute(session, delete(GiftTag).where(col(GiftTag.gift_id) == gift_id))
    await publish_events(session, build_group_event(group_id, "gift_hidden", gift_id=gift_id))
