from datetime import datetime
from uuid import UUID

from pydantic import Field, StrictBool, field_validator

from nods.invites.models import InviteState
from nods.schemas import Email, Schema
from nods.users.schemas import Person


class CreateInviteBody(Schema):
    group_id: UUID
    email: Email | None = Field(default=None, description="A record only; nothing is mailed.")
    reusable: StrictBool = False
    reuse_pending: StrictBool = Field(
        default=False,
        description="With `reusable` and no `email`, resend the caller's pending link, if any.",
    )

    @field_validator("email", mode="before")
    @classmethod
    def drop_blank_email(cls, value: object) -> object:
        return None if isinstance(value, str) and not value.strip() else value


class InvitePreview(Schema):
    """Only a pending invite reveals more than its state."""

    state: InviteState
    group_name: str | None = None
    inviter: Person | None = None
    member_count: int | None = None


class InviteResponse(Schema):
    id: UUID
    email: str | None = Field(description="Masked, except for the inviter and admins.")
    reusable: bool
    state: InviteState
    invited_by: Person
    sent_count: int
    join_count: int
    last_sent_at: datetime
    can_resend_at: datetime
    expires_at: datetime


class InviteLinkResponse(InviteResponse):
    token: str
    url: str
