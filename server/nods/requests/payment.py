from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from nods.events.service import publish_events
from nods.gifts.orders import GiftOrder
from nods.gifts.schemas import GiftReceipt
from nods.gifts.service import complete_order, lock_order
from nods.requests.models import GiftRequest
from nods.requests.schemas import GiftRequestResponse
from nods.requests.service import build_inbox_events, lock_request, require_open, require_payer


async def pay_request(
    session: AsyncSession,
    *,
    request: GiftRequestResponse,
    user_id: UUID,
    idempotency_key: str,
    now: datetime,
    public_url: str,
    reason: str | None = None,
) -> GiftReceipt:
    """Make the gift and mark the request paid. The same key and reason return the same gift."""
    require_payer(request, user_id)
    order = GiftOrder(
        giver_id=user_id,
        group_id=request.group_id,
        recipient_ids=[request.from_user.id],
        amount=request.amount,
        reason=reason or request.reason,
        idempotency_key=idempotency_key,
        request_id=request.id,
    )
    locked_order = await lock_order(session, order, now=now)
    if locked_order.is_new_key:
        require_open(await lock_request(session, request_id=request.id), now)
    result = await complete_order(session, locked_order, public_url=public_url)
    if locked_order.is_new_key:
        paid_request = await session.get_one(GiftRequest, request.id)
        paid_request.state = "paid"
        paid_request.gift_id = result.gifts[0].id
        paid_request.resolved_at = now
        await publish_events(session, *build_inbox_events(request.from_user.id, user_id))
    return result.to_receipt()
