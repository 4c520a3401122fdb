from datetime import date
from typing import Literal
from uuid import UUID

from pydantic import Field, StrictBool

from nods.rankings.winners import Title
from nods.schemas import Page, Schema

LeaderboardPeriod = Literal["week", "all"]


class SetLeaderboardModeBody(Schema):
    leaderboard_on: StrictBool


class LeaderboardEntry(Schema):
    rank: int = Field(description="Equal amounts share a rank.")
    user_id: UUID
    display_name: str
    photo_url: str | None
    amount: int = Field(description="The amount given in the period.")


class LeaderboardResponse(Page[LeaderboardEntry]):
    week_start: date
    time_zone: str


class TitleAward(Schema):
    title: Title
    week_start: date
    value: int = Field(description="The amount given, or the number of people thanked.")


class TitleResponse(TitleAward):
    user_id: UUID
    display_name: str
    photo_url: str | None


class TitlesResponse(Page[TitleResponse]):
    week_start: date
    previous_week_start: date | None = Field(description="The nearest earlier week with titles.")
    next_week_start: date | None = Field(
        description="The nearest later week with titles, or else last week if that is later."
    )
