from uuid import UUID

from pydantic import Field

from nods.schemas import Schema


class WalletLinks(Schema):
    """Both URLs work for five minutes, any number of times, and need no header."""

    pass_url: str | None = Field(description="Null if the server has no signing certificate.")
    image_url: str


class UpdatablePasses(Schema):
    serial_numbers: list[UUID]
    last_updated: str = Field(description="An opaque tag, sent back as `passesUpdatedSince`.")


class WalletLogBody(Schema):
    logs: list[str]
