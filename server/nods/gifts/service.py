"""Giving. One code path serves a single gift, a batch and the payment of a request."""

import hashlib
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any
from uuid import UUID, uuid4

from pydantic_core import to_json
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.clock import get_local_date
from nods.connection_pool import Record
from nods.errors import ConflictError, InvalidInputError
from nods.events.service import build_group_event
from nods.gifts.models import IdempotencyKey
from nods.gifts.references import generate_reference
from nods.gifts.schemas import BatchReceipt, GiftReceipt, GiftResponse
from nods.gifts.statements import LOCK_PARTICIPANTS, RECORD_GIFT
from nods.gifts.tags import extract_tags
from nods.gifts.views import list_gifts
from nods.groups.access import GroupNotFoundError
from nods.ledger.allowance import compute_allowance
from nods.ledger.points import RECIPIENT_POINTS_PER_GIFT, compute_giver_points
from nods.notifications.delivery import stage_notification
from nods.notifications.messages import build_notification
from nods.text import fold_text
from nods.users.schemas import build_person
from nods.users.tiers import get_tier

# A row of LOCK_PARTICIPANTS.
Participant = Record


@dataclass(frozen=True, slots=True)
class GiftOrder:
    """`amount` for each of `recipient_ids`. The caller has validated `amount` and `reason`."""

    giver_id: UUID
    group_id: UUID
    recipient_ids: Sequence[UUID]
    amount: int
    reason: str
    idempotency_key: str
    request_id: UUID | None = None

    def compute_hash(self) -> str:
        body = [
            self.group_id,
            sorted(self.recipient_ids),
            self.amount,
            self.reason,
            self.request_id,
        ]
        return hashlib.sha256(to_json(body)).hexdigest()


@dataclass(frozen=True, slots=True)
class GiftResult:
    gifts: list[GiftResponse]
    giving_balance: int
    status_points: int
    points_earned: int
    is_replay: bool

    def to_receipt(self) -> GiftReceipt:
        return GiftReceipt(gift=self.gifts[0], **self._get_giver_status())

    def to_batch_receipt(self) -> BatchReceipt:
        return BatchReceipt(gifts=self.gifts, **self._get_giver_status())

    def _get_giver_status(self) -> dict[str, Any]:
        return {
            "giving_balance": self.giving_balance,
            "status_points": self.status_points,
            "tier": get_tier(self.status_points),
            "points_earned": self.points_earned,
        }


async def create_gifts(
    session: AsyncSession,
    order: GiftOrder,
    *,
    now: datetime,
    public_url: str,
    check_locked: Callable[[], Awaitable[None]] | None = None,
) -> GiftResult:
    """Make one gift per recipient, or return the gifts that the idempotency key already made.

    `check_locked` runs for a new key once the participants are locked, and rejects by raising.
    Any error leaves the transaction to be rolled back, which also frees the key.
    """
    gift_ids = [uuid4() for _ in order.recipient_ids]
    participants = await lock_participants(session, order, gift_ids, now)
    giver = participants.get(order.giver_id)
    if giver is None:
        raise GroupNotFoundError
    allowance = compute_allowance(
        giver.giving_balance, giver.last_allowance_date, get_local_date(now, giver.time_zone)
    )
    points_earned = compute_giver_points(order.amount) * len(gift_ids)

    if not giver.is_new_key:
        return GiftResult(
            gifts=await load_replayed_gifts(session, order, public_url),
            giving_balance=allowance.giving_balance,
            status_points=giver.status_points,
            points_earned=points_earned,
            is_replay=True,
        )

    if check_locked is not None:
        await check_locked()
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
        is_replay=False,
    )


async def lock_participants(
    session: AsyncSession, order: GiftOrder, gift_ids: list[UUID], now: datetime
) -> dict[UUID, Participant]:
    parameters = {
        "sender_id": order.giver_id,
        "idempotency_key": order.idempotency_key,
        "request_hash": order.compute_hash(),
        "gift_ids": gift_ids,
        "group_id": order.group_id,
        "user_ids": [order.giver_id, *order.recipient_ids],
        "now": now,
    }
    return {row.id: row for row in await LOCK_PARTICIPANTS.fetch_rows(session, parameters)}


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
