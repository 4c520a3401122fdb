from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from nods.gifts.schemas import TagCount
from nods.groups.models import Role
from nods.rankings.schemas import TitleAward
from nods.schemas import Schema
from nods.users.schemas import Person
from nods.users.tiers import Tier


class MemberPageResponse(Schema):
    user_id: UUID
    display_name: str
    photo_url: str | None
    role: Role
    is_active: bool = Field(description="False once the member has left or been removed.")
    tier: Tier
    joined_at: datetime
    given_count: int
    given_amount: int
    received_count: int
    titles: list[TitleAward] = Field(description="Newest first.")


class RecapWeek(Schema):
    week_start: date
    gift_count: int


class RecapResponse(Schema):
    weeks: list[RecapWeek] = Field(description="Oldest first, ending with the current week.")
    first_week_start: date = Field(description="The week in which the group was created.")
    member_count: int
    giver_count: int = Field(description="Current members who gave in the period.")
    period_days: int = Field(description="The period of giverCount, topTags and notThankedLately.")
    top_tags: list[TagCount]
    not_thanked_lately: list[Person] = Field(
        description="Up to 10 members to whom the viewer gave nothing in the period."
    )
