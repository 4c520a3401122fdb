from datetime import datetime
from typing import Literal, get_args
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, Column, Identity, Index, Text, text
from sqlmodel import Field

from nods.ledger.models import MAX_GIFT_AMOUNT, MIN_GIFT_AMOUNT, build_membership_foreign_key
from nods.tables import TIMESTAMP, Table, build_choice_constraint

StoredRequestState = Literal["open", "paid", "declined", "cancelled"]
RequestState = Literal["open", "paid", "declined", "cancelled", "expired"]


class GiftRequest(Table, table=True):
    """`from_user_id` asks and `to_user_id` pays. Expiry is derived, never stored."""

    __tablename__ = "gift_requests"
    __table_args__ = (
        build_membership_foreign_key("from_user_id"),
        build_membership_foreign_key("to_user_id"),
        build_choice_constraint("state", get_args(StoredRequestState)),
        CheckConstraint(f"amount BETWEEN {MIN_GIFT_AMOUNT} AND {MAX_GIFT_AMOUNT}", name="amount"),
        CheckConstraint("from_user_id <> to_user_id", name="distinct_users"),
        CheckConstraint("(state = 'paid') = (gift_id IS NOT NULL)", name="paid_has_gift"),
        Index(None, "from_user_id", "sequence_number"),
        Index(None, "to_user_id", "sequence_number"),
        Index(None, "from_user_id", "expires_at", postgresql_where=text("state = 'open'")),
        Index(None, "to_user_id", "expires_at", postgresql_where=text("state = 'open'")),
        Index(None, "group_id", "expires_at", postgresql_where=text("state = 'open'")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    sequence_number: int | None = Field(
        default=None, sa_column=Column(BigInteger, Identity(), nullable=False)
    )
    group_id: UUID
    from_user_id: UUID
    to_user_id: UUID
    amount: int
    reason: str = Field(sa_type=Text)
    state: StoredRequestState = Field(default="open", sa_type=Text)
    gift_id: UUID | None = Field(default=None, foreign_key="gifts.id", unique=True)
    created_at: datetime = Field(sa_type=TIMESTAMP)
    expires_at: datetime = Field(sa_type=TIMESTAMP)
    resolved_at: datetime | None = Field(default=None, sa_type=TIMESTAMP)


def get_request_state(
    stored_state: StoredRequestState, *, expires_at: datetime, now: datetime
) -> RequestState:
    return "expired" if stored_state == "open" and expires_at <= now else stored_state
