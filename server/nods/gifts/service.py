"""Giving. One code path serves a single gift, a batch and the payment of a request."""

from datetime import date, datetime
from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from nods.auth.sessions import Caller, check_session
from nods.clock import get_local_date
from nods.errors import ConflictError, InvalidInputError
from nods.events.service import build_group_event
from nods.gifts.models import IdempotencyKey
from nods.gifts.orders import GiftOrder, GiftResult, LockedOrder, Participant
from nods.gifts.references import generate_reference
from nods.gifts.schemas import GiftResponse
from nods.gifts.statements import LOCK_PARTICIPANTS, LOCK_PARTICIPANTS_IF_SIGNED_IN, RECORD_GIFT
from nods.gifts.tags import extract_tags
from nods.gifts.views import list_gifts
from nods.groups.access import GroupNotFoundError
from nods.ledger.allowance import compute_allowance
from nods.ledger.points import RECIPIENT_POINTS_PER_GIFT, compute_giver_points
from nods.notifications.delivery import stage_notification
from nods.notifications.messages import build_notification
from nods.text import fold_text
from nods.users.schemas import build_person


async def lock_order(
    session: AsyncSession, order: GiftOrder, *, now: datetime, caller: Caller | None = None
) -> LockedOrder:
    """Claim the idempotency key and lock the participants. With `caller`, check their session too.

    Any later error leaves the transaction to be rolled back, which also frees the key.
    """
    gift_ids = [uuid4() for _ in order.recipient_ids]
    parameters = {
        "sender_id": order.giver_id,
        "session_id": caller and caller.session_id,
        "idempotency_key": order.idempotency_key,
        "request_hash": order.compute_hash(),
        "gift_ids": gift_ids,
        "group_id": order.group_id,
        "user_ids": [order.giver_id, *order.recipient_ids],
        "now": now,
    }
    statement = LOCK_PARTICIPANTS_IF_SIGNED_IN if caller else LOCK_PARTICIPANTS
    participants = {row.id: row for row in await statement.fetch_rows(session, parameters)}
    if order.giver_id not in participants:
        if caller:
            await check_session(session, caller=caller, now=now)
        raise GroupNotFoundError
    return LockedOrder(order, now, gift_ids, participants)


async def complete_order(
    session: AsyncSession, locked_order: LockedOrder, *, public_url: str
) -> GiftResult:
    """Make one gift per recipient, or return the gifts that the idempotency key already made."""
    order, now, gift_ids, participants = locked_order
    giver = participants[order.giver_id]
    allowance = compute_allowance(
        giver.giving_balance, giver.last_allowance_date, get_local_date(now, giver.time_zone)
    )
    points_earned = compute_giver_points(order.amount) * len(gift_ids)

    if not locked_order.is_new_key:
        return GiftResult(
            gifts=await load_replayed_gifts(session, order, public_url),
            giving_balance=allowance.giving_balance,
            status_points=giver.status_points,
            points_earned=points_earned,
        )

    check_recipients(order, participants)
    total_amount = order.amount * len(gift_ids)
    if total_amount > allowance.giving_balance:
        raise ConflictError("Not enough Nods to give", code="insufficient_balance")

    gifts = [
        build_new_gift(order, gift_id, giver, participants[recipient_id], now, public_url)
        for gift_id, recipient_id in zip(gift_ids, order.recipient_ids, strict=True)
    ]
    for gift in gifts:
        await record_gift(
            session,
            gift,
            recipient=participants[gift.to_user.id],
            credited_amount=allowance.credited_amount if gift is gifts[0] else 0,
            last_allowance_date=allowance.last_allowance_date,
        )
    return GiftResult(
        gifts=gifts,
        giving_balance=allowance.giving_balance - total_amount,
        status_points=giver.status_points + points_earned,
        points_earned=points_earned,
    )


async def load_replayed_gifts(
    session: AsyncSession, order: GiftOrder, public_url: str
) -> list[GiftResponse]:
    stored_key = await session.get_one(IdempotencyKey, (order.giver_id, order.idempotency_key))
    if stored_key.request_hash != order.compute_hash():
        raise InvalidInputError(
            f"Idempotency-Key={order.idempotency_key!r} was already used with a different body.",
            code="idempotency_key_reused",
        )
    return await list_gifts(
        session, gift_ids=stored_key.gift_ids, viewer_id=order.giver_id, public_url=public_url
    )


def check_recipients(order: GiftOrder, participants: dict[UUID, Participant]) -> None:
    recipient_ids = set(order.recipient_ids)
    if order.giver_id in recipient_ids:
        raise InvalidInputError("You can’t give Nods to yourself.", code="self_gift")
    if len(recipient_ids) < len(order.recipient_ids):
        raise InvalidInputError("Choose each person only once.", code="duplicate_recipient")
    if not recipient_ids <= participants.keys():
        subject = "This person" if len(recipient_ids) == 1 else "Someone you chose"
        raise ConflictError(f"{subject} is no longer in the group.", code="recipient_not_member")


def build_new_gift(
    order: GiftOrder,
    gift_id: UUID,
    giver: Participant,
    recipient: Participant,
    now: datetime,
    public_url: str,
) -> GiftResponse:
    return GiftResponse(
        id=gift_id,
        ref=generate_reference(),
        group_id=order.group_id,
        from_user=build_person(giver.id, giver.display_name, giver.photo_id, public_url),
        to_user=build_person(recipient.id, recipient.display_name, recipient.photo_id, public_url),
        amount=order.amount,
        reason=order.reason,
        request_id=order.request_id,
        is_hidden=False,
        created_at=now,
        reactions=[],
    )


async def record_gift(
    session: AsyncSession,
    gift: GiftResponse,
    *,
    recipient: Participant,
    credited_amount: int,
    last_allowance_date: date,
) -> None:
    """Store `gift` with the giver's allowance and announce it, replacing a `ref` that is taken."""
    notification = build_notification(
        "gift_received",
        group_id=gift.group_id,
        subject_id=gift.id,
        sender_name=gift.from_user.display_name,
        amount=gift.amount,
        reason=gift.reason,
    )
    notification_events = stage_notification(
        session, notification, recipient_id=recipient.id, delivery=recipient
    )
    tags = extract_tags(gift.reason)
    while True:
        gift_event = build_group_event(gift.group_id, "gift_created", gift=gift)
        parameters = {
            "id": gift.id,
            "ref": gift.ref,
            "group_id": gift.group_id,
            "from_user_id": gift.from_user.id,
            "to_user_id": gift.to_user.id,
            "amount": gift.amount,
            "reason": gift.reason,
            "search_text": fold_text(gift.reason),
            "request_id": gift.request_id,
            "created_at": gift.created_at,
            "credited_amount": credited_amount,
            "last_allowance_date": last_allowance_date,
            "giver_points": compute_giver_points(gift.amount),
            "recipient_points": RECIPIENT_POINTS_PER_GIFT,
            "folded_tags": "\n".join(tags.keys()),
            "tags": "\n".join(tags.values()),
            "events": "\n".join([gift_event, *notification_events]),
        }
        if await RECORD_GIFT.fetch_rows(session, parameters):
            return
        gift.ref = generate_reference()
