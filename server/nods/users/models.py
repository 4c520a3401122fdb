from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index, Text, text
from sqlmodel import Field

from nods.tables import TIMESTAMP, Table, build_choice_constraint
from nods.users.tiers import TIER_MIN_POINTS, Tier

DEFAULT_DISPLAY_NAME = "New member"
DELETED_DISPLAY_NAME = "Deleted member"


class User(Table, table=True):
    __tablename__ = "users"
    __table_args__ = (
        # Partial, so that erasing an email does not block foreign-key checks on the row.
        Index(None, "email", unique=True, postgresql_where=text("email IS NOT NULL")),
        CheckConstraint("status_points >= 0", name="status_points"),
        build_choice_constraint("celebrated_tier", tuple(TIER_MIN_POINTS)),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str | None = Field(sa_type=Text)
    display_name: str = Field(default=DEFAULT_DISPLAY_NAME, sa_type=Text)
    needs_display_name: bool = True
    photo_id: UUID | None = None
    status_points: int = 0
    celebrated_tier: Tier = Field(default="Member", sa_type=Text)
    app_lock: bool = False
    notify_gift_received: bool = True
    notify_request_received: bool = True
    notify_request_declined: bool = True
    created_at: datetime = Field(sa_type=TIMESTAMP)
    deleted_at: datetime | None = Field(default=None, sa_type=TIMESTAMP)


class Block(Table, table=True):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),)

    blocker_id: UUID = Field(foreign_key="users.id", primary_key=True)
    blocked_id: UUID = Field(foreign_key="users.id", primary_key=True)
    created_at: datetime = Field(sa_type=TIMESTAMP)
