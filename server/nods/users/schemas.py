from typing import Annotated
from uuid import UUID

from nods.schemas import Schema, constrain_text
from nods.users.tiers import Tier

DisplayName = Annotated[str, constrain_text("Your name", min_length=1, max_length=40)]


class Person(Schema):
    """What other members may see of a user."""

    id: UUID
    display_name: str
    photo_url: str | None


class Me(Person):
    email: str
    needs_display_name: bool
    status_points: int
    tier: Tier
    tier_min_points: int
    next_tier: Tier | None
    next_tier_points: int | None
    celebrated_tier: Tier
    app_lock: bool
    blocked_user_ids: list[UUID]
    public_url: str


def build_photo_url(photo_id: UUID | str | None, public_url: str) -> str | None:
    return None if photo_id is None else f"{public_url}/photos/{photo_id}"


def build_person(
    user_id: UUID, display_name: str, photo_id: UUID | None, public_url: str
) -> Person:
    return Person(
        id=user_id, display_name=display_name, photo_url=build_photo_url(photo_id, public_url)
    )
