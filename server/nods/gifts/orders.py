"""A gift order in its three stages: as requested, locked and completed."""

import hashlib
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from pydantic_core import to_json

from nods.connection_pool import Record
from nods.gifts.schemas import BatchReceipt, GiftReceipt, GiftResponse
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


class LockedOrder(NamedTuple):
    order: GiftOrder
    now: datetime
    gift_ids: list[UUID]
    participants: dict[UUID, Participant]

    @property
    def is_new_key(self) -> bool:
        return bool(self.participants[self.order.giver_id].is_new_key)


@dataclass(frozen=True, slots=True)
class GiftResult:
    gifts: list[GiftResponse]
    giving_balance: int
    status_points: int
    points_earned: int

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
