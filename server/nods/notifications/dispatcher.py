"""Sends push messages in the background, so that a slow or dead relay delays no request."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import structlog
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.database import Database
from nods.notifications.delivery import STAGED_PUSH_MESSAGES_KEY
from nods.notifications.gateway import (
    InvalidPushTokenError,
    PushDeliveryError,
    PushGateway,
    PushMessage,
)
from nods.notifications.service import delete_push_token

MAX_QUEUED_MESSAGES = 1000
SENDER_COUNT = 8
SHUTDOWN_TIMEOUT_SECONDS = 3

logger = structlog.get_logger()


class PushDispatcher:
    """Best effort: a message that fails or overflows the queue is logged and dropped."""

    def __init__(self, gateway: PushGateway, database: Database) -> None:
        self._gateway = gateway
        self._database = database
        self._queue: asyncio.Queue[PushMessage] = asyncio.Queue(MAX_QUEUED_MESSAGES)

    @asynccontextmanager
    async def run_senders(self) -> AsyncIterator[None]:
        senders = [asyncio.create_task(self._send_queued_messages()) for _ in range(SENDER_COUNT)]
        try:
            yield
        finally:
            with suppress(TimeoutError):
                await asyncio.wait_for(self.wait_until_idle(), SHUTDOWN_TIMEOUT_SECONDS)
            for sender in senders:
                sender.cancel()
            await asyncio.wait(senders)

    def enqueue_staged_messages(self, committed_session: AsyncSession) -> None:
        for message in committed_session.info.pop(STAGED_PUSH_MESSAGES_KEY, ()):
            try:
                self._queue.put_nowait(message)
            except asyncio.QueueFull:
                logger.warning("push_queue_full", max_queued_messages=MAX_QUEUED_MESSAGES)

    async def wait_until_idle(self) -> None:
        await self._queue.join()

    async def _send_queued_messages(self) -> None:
        while True:
            message = await self._queue.get()
            try:
                await self._send_message(message)
            except Exception:
                logger.exception("push_sender_error", platform=message.platform)
            finally:
                self._queue.task_done()

    async def _send_message(self, message: PushMessage) -> None:
        try:
            await self._gateway.send(message)
        except InvalidPushTokenError:
            async with self._database.open_transaction() as session:
                await delete_push_token(session, token=message.token)
        except PushDeliveryError as error:
            # A platform's error text can quote the token.
            description = str(error).replace(message.token, "[token]")
            logger.warning("push_not_delivered", platform=message.platform, error=description)
