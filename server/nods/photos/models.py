from uuid import UUID, uuid4

from sqlmodel import Field

from nods.tables import Table


class Photo(Table, table=True):
    """A JPEG file. A new upload gets a new id, so the content behind a URL never changes."""

    __tablename__ = "photos"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", unique=True)
    content: bytes
