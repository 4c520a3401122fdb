from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Header
from pydantic import BeforeValidator, Field, StrictBool, StringConstraints, field_validator

from nods.errors import InvalidInputError
from nods.gifts.models import Emoji
from nods.ledger.models import MAX_GIFT_AMOUNT, MIN_GIFT_AMOUNT
from nods.schemas import Page, Schema, constrain_text
from nods.users.schemas import Person
from nods.users.tiers import Tier

MAX_BATCH_SIZE = 20


def check_amount(amount: object) -> object:
    if type(amount) is not int or not MIN_GIFT_AMOUNT <= amount <= MAX_GIFT_AMOUNT:
        raise InvalidInputError(
            f"Enter a whole amount from {MIN_GIFT_AMOUNT} to {MAX_GIFT_AMOUNT}.",
            code="invalid_amount",
        )
    return amount


Amount = Annotated[
    int, Field(ge=MIN_GIFT_AMOUNT, le=MAX_GIFT_AMOUNT), BeforeValidator(check_amount)
]
Reason = Annotated[
    str, constrain_text("The reason", min_length=3, max_length=280, allow_line_breaks=True)
]
IdempotencyKeyText = Annotated[
    str, StringConstraints(min_length=1, max_length=128, pattern=r"^[\x20-\x7e]+$")
]
IdempotencyKeyHeader = Annotated[IdempotencyKeyText, Header(alias="Idempotency-Key")]


class CreateGiftBody(Schema):
    group_id: UUID
    to_user_id: UUID
    amount: Amount
    reason: Reason


class CreateGiftBatchBody(Schema):
    group_id: UUID
    to_user_ids: list[UUID] = Field(min_length=1, max_length=MAX_BATCH_SIZE)
    amount: Amount = Field(description="The amount that each recipient gets.")
    reason: Reason

    @field_validator("to_user_ids", mode="before")
    @classmethod
    def check_recipient_count(cls, value: object) -> object:
        if isinstance(value, list) and not 1 <= len(value) <= MAX_BATCH_SIZE:
            raise InvalidInputError(
                f"Choose from 1 to {MAX_BATCH_SIZE} people.", code="invalid_recipient_count"
            )
        return value


class ReactionCount(Schema):
    emoji: Emoji
    count: int
    has_reacted: bool


class GiftResponse(Schema):
    id: UUID
    ref: str
    group_id: UUID
    from_user: Person
    to_user: Person
    amount: int
    reason: str
    request_id: UUID | None
    is_hidden: bool
    created_at: datetime
    reactions: list[ReactionCount]


FeedPage = Page[GiftResponse]


class Reactor(Schema):
    emoji: Emoji
    user: Person


class GiftDetailsResponse(GiftResponse):
    reactors: list[Reactor]


class GiverStatus(Schema):
    giving_balance: int
    status_points: int
    tier: Tier
    points_earned: int


class GiftReceipt(GiverStatus):
    gift: GiftResponse


class BatchReceipt(GiverStatus):
    gifts: list[GiftResponse]


class SetReactionBody(Schema):
    emoji: Emoji
    has_reacted: StrictBool


class ReactionsResponse(Schema):
    reactions: list[ReactionCount]


class TagCount(Schema):
    tag: str
    gift_count: int
