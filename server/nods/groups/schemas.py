from datetime import date, datetime
from importlib.resources import files
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from nods.groups.models import Role
from nods.schemas import Schema, constrain_text
from nods.users.schemas import Person

# tzdata's list rather than the host's, so that every host accepts the same names.
TIME_ZONE_NAMES = frozenset(files("tzdata").joinpath("zones").read_text().split()) - {"Factory"}


def check_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("expected an IANA time zone name")
    return name


GroupName = Annotated[str, constrain_text("The group name", min_length=2, max_length=40)]
TimeZone = Annotated[str, Field(max_length=64), AfterValidator(check_time_zone)]


class CreateGroupBody(Schema):
    name: GroupName
    time_zone: TimeZone


class LatestGift(Schema):
    from_user: Person
    to_user: Person
    reason: str
    is_hidden: bool
    created_at: datetime


class GroupResponse(Schema):
    id: UUID
    name: str
    time_zone: str
    today: date
    day_ends_at: datetime = Field(description="When `today` ends, and the allowance may change.")
    leaderboard_on: bool
    invites_admin_only: bool
    member_count: int
    viewer_role: Role
    is_muted: bool
    open_report_count: int = Field(description="0 unless the viewer is an admin.")
    giving_balance: int
    received_balance: int
    next_allowance_date: date
    next_allowance_amount: int
    member_previews: list[Person]
    latest_gift: LatestGift | None
    shared_first_names: list[str] = Field(
        description="First names, as written, that present or former members share."
    )
    former_recipient_ids: list[UUID] = Field(description="Former members who received a gift.")


class MemberResponse(Schema):
    user_id: UUID
    display_name: str
    photo_url: str | None
    role: Role
    joined_at: datetime
    last_thanked_at: datetime | None = Field(description="The viewer's latest gift to this member.")
