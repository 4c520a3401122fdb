from uuid import UUID

from sqlalchemy import delete
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.database import execute
from nods.errors import NotFoundError
from nods.groups.profile_events import publish_person_changed
from nods.photos.models import Photo
from nods.users.models import User
from nods.users.service import lock_current_user


async def get_photo_content(session: AsyncSession, *, photo_id: UUID) -> bytes:
    photo = await session.get(Photo, photo_id)
    if photo is None:
        raise NotFoundError(f"No photo has photo_id={photo_id}.", code="photo_not_found")
    return photo.content


async def erase_photo(session: AsyncSession, *, user: User) -> None:
    """`user` must be locked."""
    await execute(session, delete(Photo).where(col(Photo.user_id) == user.id))
    user.photo_id = None


async def replace_photo(
    session: AsyncSession, *, user_id: UUID, content: bytes | None
) -> UUID | None:
    """Store `content` as the user's photo and return its id. None removes the photo."""
    user = await lock_current_user(session, user_id=user_id)
    await erase_photo(session, user=user)
    if content is not None:
        photo = Photo(user_id=user_id, content=content)
        session.add(photo)
        user.photo_id = photo.id
    await publish_person_changed(session, user_id=user_id)
    return user.photo_id
