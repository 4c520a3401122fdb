from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from nods.gifts.orders import GiftOrder, GiftResult
from nods.gifts.service import complete_order, lock_order


async def create_gifts(
    session: AsyncSession, order: GiftOrder, *, now: datetime, public_url: str
) -> GiftResult:
    """Make the gifts of `order` at `now`, with no session check and no write limit."""
    locked_order = await lock_order(session, order, now=now)
    return await complete_order(session, locked_order, public_url=public_url)
