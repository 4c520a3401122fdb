from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Text
from sqlmodel import Field

from nods.tables import TIMESTAMP, Table


class DeviceCredential(Table, table=True):
    """The hash of a secret that a phone keeps behind biometrics. Revoked by deleting the row."""

    __tablename__ = "device_credentials"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    credential_hash: str = Field(sa_type=Text, unique=True)
    created_at: datetime = Field(sa_type=TIMESTAMP)
    expires_at: datetime = Field(sa_type=TIMESTAMP)
