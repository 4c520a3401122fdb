from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from nods.gifts.schemas import Amount, Reason
from nods.requests.models import RequestState
from nods.schemas import Page, Schema
from nods.users.schemas import Person

Direction = Literal["incoming", "outgoing"]


class CreateGiftRequestBody(Schema):
    group_id: UUID
    to_user_id: UUID = Field(description="The member who is asked to pay.")
    amount: Amount
    reason: Reason


class PayGiftRequestBody(Schema):
    reason: Reason | None = Field(default=None, description="Defaults to the request's reason.")


class GiftRequestResponse(Schema):
    id: UUID
    group_id: UUID
    group_name: str
    from_user: Person = Field(description="The asker.")
    to_user: Person = Field(description="The payer.")
    amount: int
    reason: str
    state: RequestState
    gift_id: UUID | None
    created_at: datetime
    expires_at: datetime
    resolved_at: datetime | None


class GiftRequestPage(Page[GiftRequestResponse]):
    open_count: int = Field(description="Open requests in this direction, over all pages.")
