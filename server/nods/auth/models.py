from datetime import datetime
from typing import Literal, get_args
from uuid import UUID, uuid4

from sqlalchemy import Index, Text
from sqlmodel import Field

from nods.tables import TIMESTAMP, Table, build_choice_constraint

ChallengePurpose = Literal["sign_in", "delete_account"]


class AuthSession(Table, table=True):
    """A session is revoked by deleting its row."""

    __tablename__ = "auth_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    created_at: datetime = Field(sa_type=TIMESTAMP)
    expires_at: datetime = Field(sa_type=TIMESTAMP)


class Challenge(Table, table=True):
    """An emailed code. The row outlives the code, because the daily limits count it."""

    __tablename__ = "challenges"
    __table_args__ = (
        Index(None, "email", "created_at"),
        Index(None, "client_address", "created_at"),
        build_choice_constraint("purpose", get_args(ChallengePurpose)),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    purpose: ChallengePurpose = Field(sa_type=Text)
    email: str = Field(sa_type=Text)
    client_address: str = Field(sa_type=Text)
    is_known_address: bool
    code_hash: str = Field(sa_type=Text)
    wrong_attempt_count: int = 0
    created_at: datetime = Field(sa_type=TIMESTAMP)
    used_at: datetime | None = Field(default=None, sa_type=TIMESTAMP)


class KnownAddress(Table, table=True):
    """An IP address that the user has signed in from."""

    __tablename__ = "known_addresses"

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    client_address: str = Field(sa_type=Text, primary_key=True)
    last_used_at: datetime = Field(sa_type=TIMESTAMP)
