from fastapi import Request
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from nods.error_handlers import build_error_response
from nods.errors import PayloadTooLargeError
from nods.photos.images import MAX_UPLOAD_BYTES, PhotoTooLargeError
from nods.photos.router import PHOTO_UPLOAD_PATH

MAX_BODY_BYTES = 64 * 1024
# The margin is for the multipart framing.
MAX_PHOTO_BODY_BYTES = MAX_UPLOAD_BYTES + MAX_BODY_BYTES


class BodyLimitError(HTTPException):
    """An HTTPException, because FastAPI turns any other error from reading a body into a 400."""

    def __init__(self) -> None:
        super().__init__(status_code=413)


async def handle_body_limit_error(request: Request, error: Exception) -> JSONResponse:
    if request.scope["path"] == PHOTO_UPLOAD_PATH:
        return build_error_response(PhotoTooLargeError())
    return build_error_response(
        PayloadTooLargeError(
            f"The request body exceeds {MAX_BODY_BYTES} bytes.", code="body_too_large"
        )
    )


def get_content_length(scope: Scope) -> int:
    """Return 0 if the header is absent. The HTTP server has already validated it."""
    for name, value in scope["headers"]:
        if name == b"content-length":
            return int(value)
    return 0


class BodyLimitMiddleware:
    """Rejects a body by its Content-Length before reading it, or once its chunks pass the limit.

    Starlette has such a middleware, but its rejection is plain text rather than an API error.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            await self._app(scope, receive, send)
            return

        max_bytes = MAX_PHOTO_BODY_BYTES if scope["path"] == PHOTO_UPLOAD_PATH else MAX_BODY_BYTES
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if received_bytes == 0 and get_content_length(scope) > max_bytes:
                raise BodyLimitError
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise BodyLimitError
            return message

        await self._app(scope, receive_within_limit, send)
