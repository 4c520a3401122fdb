from datetime import datetime
from typing import Literal, get_args
from uuid import UUID

from sqlalchemy import ARRAY, Column, Index, Text, Uuid
from sqlmodel import Field

from nods.tables import TIMESTAMP, Table, build_choice_constraint

Emoji = Literal["❤️", "👏", "🙌", "🎉", "😂", "💪"]
EMOJIS: tuple[Emoji, ...] = get_args(Emoji)


class IdempotencyKey(Table, table=True):
    __tablename__ = "idempotency_keys"

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    key: str = Field(sa_type=Text, primary_key=True)
    request_hash: str = Field(sa_type=Text)
    gift_ids: list[UUID] = Field(sa_column=Column(ARRAY(Uuid), nullable=False))


class Reaction(Table, table=True):
    __tablename__ = "reactions"
    __table_args__ = (build_choice_constraint("emoji", EMOJIS),)

    gift_id: UUID = Field(foreign_key="gifts.id", primary_key=True)
    emoji: Emoji = Field(sa_type=Text, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", primary_key=True, index=True)
    created_at: datetime = Field(sa_type=TIMESTAMP)


class GiftTag(Table, table=True):
    """One #tag of a gift. `group_id` and `created_at` repeat the gift's, for the index."""

    __tablename__ = "gift_tags"
    __table_args__ = (
        Index(None, "group_id", "created_at", postgresql_include=["folded_tag", "tag"]),
    )

    gift_id: UUID = Field(foreign_key="gifts.id", primary_key=True)
    folded_tag: str = Field(sa_type=Text, primary_key=True)
    tag: str = Field(sa_type=Text)
    group_id: UUID
    created_at: datetime = Field(sa_type=TIMESTAMP)
