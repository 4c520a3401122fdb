from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Column,
    ForeignKeyConstraint,
    Identity,
    Index,
    Text,
    text,
)
from sqlmodel import Field

from nods.tables import TIMESTAMP, Table

MIN_GIFT_AMOUNT = 1
MAX_GIFT_AMOUNT = 100


def build_membership_foreign_key(user_column_name: str) -> ForeignKeyConstraint:
    return ForeignKeyConstraint(
        ["group_id", user_column_name], ["memberships.group_id", "memberships.user_id"]
    )


class Gift(Table, table=True):
    """A trigger rejects UPDATE and DELETE. The feed order is (created_at, sequence_number)."""

    __tablename__ = "gifts"
    __table_args__ = (
        build_membership_foreign_key("from_user_id"),
        build_membership_foreign_key("to_user_id"),
        CheckConstraint(f"amount BETWEEN {MIN_GIFT_AMOUNT} AND {MAX_GIFT_AMOUNT}", name="amount"),
        CheckConstraint("from_user_id <> to_user_id", name="distinct_users"),
        # The included columns let totals over a period come from the index alone.
        Index(
            "gifts_feed_idx",
            "group_id",
            "created_at",
            "sequence_number",
            postgresql_include=["from_user_id", "amount"],
        ),
        Index(
            "gifts_given_idx",
            "group_id",
            "from_user_id",
            "created_at",
            "sequence_number",
            postgresql_include=["to_user_id"],
        ),
        Index("gifts_received_idx", "group_id", "to_user_id", "created_at", "sequence_number"),
        Index(
            "gifts_search_idx",
            "group_id",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
            postgresql_with={"gin_pending_list_limit": 512},
        ),
        Index(None, "request_id", unique=True, postgresql_where=text("request_id IS NOT NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    sequence_number: int | None = Field(
        default=None, sa_column=Column(BigInteger, Identity(), nullable=False)
    )
    ref: str = Field(sa_type=Text, unique=True)
    group_id: UUID
    from_user_id: UUID
    to_user_id: UUID
    amount: int
    reason: str = Field(sa_type=Text)
    # fold_text(reason)
    search_text: str = Field(sa_type=Text)
    request_id: UUID | None = None
    created_at: datetime = Field(sa_type=TIMESTAMP)


class HiddenGift(Table, table=True):
    """Marks a gift whose reason an admin has collapsed."""

    __tablename__ = "hidden_gifts"

    gift_id: UUID = Field(foreign_key="gifts.id", primary_key=True)
    hidden_by: UUID = Field(foreign_key="users.id")
    created_at: datetime = Field(sa_type=TIMESTAMP)


class AllowanceCredit(Table, table=True):
    __tablename__ = "allowance_credits"
    __table_args__ = (
        build_membership_foreign_key("user_id"),
        CheckConstraint("amount > 0", name="amount"),
    )

    id: int | None = Field(default=None, sa_column=Column(BigInteger, Identity(), primary_key=True))
    group_id: UUID
    user_id: UUID
    amount: int
    allowance_date: date
    created_at: datetime = Field(sa_type=TIMESTAMP)
