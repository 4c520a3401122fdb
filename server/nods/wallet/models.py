from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Text, UniqueConstraint
from sqlmodel import Field

from nods.ledger.models import build_membership_foreign_key
from nods.tables import TIMESTAMP, Table


class WalletPass(Table, table=True):
    """Outlives its membership and its account, so that wallets can fetch the voided pass."""

    __tablename__ = "wallet_passes"
    __table_args__ = (
        build_membership_foreign_key("user_id"),
        UniqueConstraint("user_id", "group_id"),
    )

    serial_number: UUID = Field(default_factory=uuid4, primary_key=True)
    group_id: UUID
    user_id: UUID
    authentication_token: str = Field(sa_type=Text)


class PassRegistration(Table, table=True):
    """A device whose wallet holds the pass."""

    __tablename__ = "pass_registrations"

    device_id: str = Field(sa_type=Text, primary_key=True)
    serial_number: UUID = Field(
        foreign_key="wallet_passes.serial_number", primary_key=True, index=True
    )
    created_at: datetime = Field(sa_type=TIMESTAMP)
