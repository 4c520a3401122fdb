import asyncio
import json
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect
from pydantic import Field, ValidationError

from nods.context import Context, get_app_context
from nods.schemas import Schema
from nods.sockets.hub import CloseCode, SocketClosedError, Subscriber
from nods.sockets.listener import run_event_hub
from nods.sockets.service import open_subscription

AUTH_TIMEOUT_SECONDS = 10
READY_MESSAGE = json.dumps({"type": "ready"})


class AuthMessage(Schema):
    """The client's first message. A token in the URL would end up in access logs."""

    token: str = Field(max_length=2048)


@asynccontextmanager
async def attach_event_hub(app: FastAPI) -> AsyncIterator[None]:
    async with run_event_hub(get_app_context(app).settings.database_url) as hub:
        app.state.event_hub = hub
        yield


router = APIRouter(lifespan=attach_event_hub)


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            token = await receive_token(websocket)
            hub = websocket.app.state.event_hub
            async with open_subscription(context, hub, token=token) as subscriber:
                await serve_subscriber(websocket, subscriber)
        except SocketClosedError as error:
            await websocket.close(error.code, reason=error.code.name.lower())


async def receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(AUTH_TIMEOUT_SECONDS):
            return AuthMessage.model_validate_json(await receive_message(websocket)).token
    except TimeoutError as error:
        raise SocketClosedError(CloseCode.AUTH_TIMEOUT) from error
    except ValidationError as error:
        raise SocketClosedError(CloseCode.MALFORMED_AUTH_MESSAGE) from error


async def receive_message(websocket: WebSocket) -> str:
    """Return the next frame's text, which is empty for a binary frame."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def serve_subscriber(websocket: WebSocket, subscriber: Subscriber) -> None:
    """Run until the client disconnects or the hub closes the subscriber, and raise that error."""

    async def send_messages() -> None:
        await websocket.send_text(READY_MESSAGE)
        while True:
            await websocket.send_text(await subscriber.messages.get())

    async def discard_client_messages() -> None:
        while True:
            await receive_message(websocket)

    try:
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(send_messages())
            tasks.create_task(discard_client_messages())
            close_code = await subscriber.wait_for_close()
            raise SocketClosedError(close_code)
    except ExceptionGroup as errors:
        raise errors.exceptions[0] from None
