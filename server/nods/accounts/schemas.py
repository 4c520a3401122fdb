from pydantic import Field, StrictBool

from nods.schemas import Schema
from nods.users.schemas import DisplayName
from nods.users.tiers import Tier


class UpdateProfileBody(Schema):
    """An omitted or null field is left unchanged."""

    display_name: DisplayName | None = None
    app_lock: StrictBool | None = None
    celebrated_tier: Tier | None = Field(
        default=None, description="A tier that the user has reached. The stored value never drops."
    )


class ServiceInfo(Schema):
    public_url: str
    contact_email: str
