from typing import get_args
from uuid import UUID

from sqlalchemy import Text
from sqlmodel import Field

from nods.notifications.gateway import Platform
from nods.tables import Table, build_choice_constraint


class PushToken(Table, table=True):
    """Belongs to one session and is deleted with it."""

    __tablename__ = "push_tokens"
    __table_args__ = (build_choice_constraint("platform", get_args(Platform)),)

    token: str = Field(sa_type=Text, primary_key=True)
    session_id: UUID = Field(foreign_key="auth_sessions.id", ondelete="CASCADE", unique=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    device_id: str = Field(sa_type=Text)
    platform: Platform = Field(sa_type=Text)
