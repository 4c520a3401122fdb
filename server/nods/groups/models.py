from datetime import date, datetime
from typing import Literal, get_args
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Text
from sqlmodel import Field

from nods.ledger.allowance import MAX_GIVING_BALANCE
from nods.tables import TIMESTAMP, Table, build_choice_constraint

Role = Literal["admin", "member"]
MembershipState = Literal["active", "left", "removed"]


class Group(Table, table=True):
    __tablename__ = "groups"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str = Field(sa_type=Text)
    time_zone: str = Field(sa_type=Text)
    leaderboard_on: bool = False
    invites_admin_only: bool = False
    created_by: UUID = Field(foreign_key="users.id")
    created_at: datetime = Field(sa_type=TIMESTAMP)
    deleted_at: datetime | None = Field(default=None, sa_type=TIMESTAMP)


class Membership(Table, table=True):
    """Kept after a departure. Change a row only while holding its user's lock."""

    __tablename__ = "memberships"
    __table_args__ = (
        build_choice_constraint("role", get_args(Role)),
        build_choice_constraint("state", get_args(MembershipState)),
        CheckConstraint(
            f"giving_balance BETWEEN 0 AND {MAX_GIVING_BALANCE}", name="giving_balance"
        ),
        CheckConstraint("received_balance >= 0", name="received_balance"),
    )

    group_id: UUID = Field(foreign_key="groups.id", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", primary_key=True, index=True)
    role: Role = Field(default="member", sa_type=Text)
    state: MembershipState = Field(default="active", sa_type=Text)
    # Excludes the allowance owed since last_allowance_date; see compute_allowance.
    giving_balance: int = 0
    received_balance: int = 0
    last_allowance_date: date
    # Running totals of the member's gifts in this group.
    given_count: int = 0
    given_amount: int = 0
    received_count: int = 0
    is_muted: bool = False
    joined_at: datetime = Field(sa_type=TIMESTAMP)
    ended_at: datetime | None = Field(default=None, sa_type=TIMESTAMP)
