from uuid import UUID

from fastapi import APIRouter, Response, UploadFile

from nods.auth.dependencies import CurrentCaller, DetachedCaller
from nods.context import Context, DbSession
from nods.imaging import run_image_task
from nods.photos import service
from nods.photos.converter import run_converter
from nods.photos.images import MAX_UPLOAD_BYTES, PhotoTooLargeError
from nods.photos.schemas import PhotoResponse
from nods.responses import build_file_responses
from nods.users.schemas import build_photo_url

PHOTO_UPLOAD_PATH = "/me/photo"

router = APIRouter(tags=["photos"])


@router.put(PHOTO_UPLOAD_PATH)
async def upload_photo(file: UploadFile, caller: DetachedCaller, context: Context) -> PhotoResponse:
    """Accept JPEG, PNG, WebP, AVIF, GIF, BMP or TIFF, of at most 15 MB and 64 megapixels."""
    if (file.size or 0) > MAX_UPLOAD_BYTES:
        raise PhotoTooLargeError
    content = await run_image_task(run_converter, file.file)
    async with context.database.open_transaction() as session:
        photo_id = await service.replace_photo(session, user_id=caller.user_id, content=content)
    return PhotoResponse(photo_url=build_photo_url(photo_id, context.settings.public_url))


@router.delete(PHOTO_UPLOAD_PATH)
async def delete_photo(caller: CurrentCaller, session: DbSession) -> PhotoResponse:
    await service.replace_photo(session, user_id=caller.user_id, content=None)
    return PhotoResponse(photo_url=None)


@router.get(
    "/photos/{photo_id}", response_class=Response, responses=build_file_responses("image/jpeg")
)
async def get_photo(photo_id: UUID, session: DbSession) -> Response:
    """Needs no sign-in, since the id is random."""
    return Response(
        await service.get_photo_content(session, photo_id=photo_id),
        media_type="image/jpeg",
        headers={"Cache-Control": "private, max-age=31536000, immutable"},
    )
