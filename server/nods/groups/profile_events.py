from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.events.service import build_group_event, build_user_event, publish_events
from nods.groups.models import Membership


async def publish_person_changed(session: AsyncSession, *, user_id: UUID) -> None:
    """Announce a new name or photo. Former groups are included: their feeds still show the user."""
    group_ids = await session.exec(select(Membership.group_id).where(Membership.user_id == user_id))
    await publish_events(
        session,
        build_user_event(user_id, "profile_changed"),
        *(build_group_event(group_id, "person_changed") for group_id in group_ids),
    )
