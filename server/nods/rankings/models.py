from datetime import date, datetime
from typing import get_args
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, Text
from sqlmodel import Field

from nods.ledger.models import build_membership_foreign_key
from nods.rankings.winners import Title
from nods.tables import TIMESTAMP, Table, build_choice_constraint


class WeeklyTitle(Table, table=True):
    __tablename__ = "weekly_titles"
    __table_args__ = (
        build_membership_foreign_key("user_id"),
        build_choice_constraint("title", get_args(Title)),
        CheckConstraint("value > 0", name="value"),
        Index(None, "group_id", "user_id"),
    )

    group_id: UUID = Field(primary_key=True)
    week_start: date = Field(primary_key=True)
    title: Title = Field(sa_type=Text, primary_key=True)
    user_id: UUID
    value: int
    # The next week is counted from here, so a change of time zone skips or repeats no gift.
    week_ended_at: datetime = Field(sa_type=TIMESTAMP)
