from datetime import datetime
from typing import Literal, get_args
from uuid import UUID, uuid4

from sqlalchemy import Index, Text, text
from sqlmodel import Field

from nods.tables import TIMESTAMP, Table, build_choice_constraint

StoredInviteState = Literal["pending", "accepted", "cancelled"]
InviteState = Literal["pending", "accepted", "cancelled", "expired"]


class Invite(Table, table=True):
    """Change a row's state only while holding its group's lock."""

    __tablename__ = "invites"
    __table_args__ = (
        build_choice_constraint("state", get_args(StoredInviteState)),
        Index(None, "group_id", "expires_at", postgresql_where=text("state = 'pending'")),
        Index(None, "email", postgresql_where=text("email IS NOT NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    group_id: UUID = Field(foreign_key="groups.id")
    # Not hashed, because Resend returns the same link.
    token: str = Field(sa_type=Text, unique=True)
    invited_by: UUID = Field(foreign_key="users.id", index=True)
    is_created_by_admin: bool
    email: str | None = Field(default=None, sa_type=Text)
    is_reusable: bool = False
    state: StoredInviteState = Field(default="pending", sa_type=Text)
    sent_count: int = 1
    join_count: int = 0
    created_at: datetime = Field(sa_type=TIMESTAMP)
    last_sent_at: datetime = Field(sa_type=TIMESTAMP)
    expires_at: datetime = Field(sa_type=TIMESTAMP)

    def get_state(self, now: datetime) -> InviteState:
        return "expired" if self.state == "pending" and self.expires_at <= now else self.state
