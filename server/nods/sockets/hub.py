"""Routes one worker's share of the live events to the sockets that it holds."""

import asyncio
import json
from collections import defaultdict
from collections.abc import Iterable
from datetime import timedelta
from enum import IntEnum
from uuid import UUID

from nods.events.service import Event, format_topic, parse_event

MAX_SOCKETS_PER_USER = 10
MAX_QUEUED_MESSAGES = 256
LISTENER_TIMEOUT_SECONDS = 3
RESYNC_MESSAGE = json.dumps({"type": "resync"})


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    MALFORMED_AUTH_MESSAGE = 4400
    INVALID_SESSION = 4401
    AUTH_TIMEOUT = 4408
    TOO_MANY_SOCKETS = 4429


class SocketClosedError(Exception):
    """Ends a socket with `code`."""

    def __init__(self, code: CloseCode) -> None:
        super().__init__(f"Socket closed with code={code.name}")
        self.code = code


class Subscriber:
    """One socket's topics and outgoing messages."""

    def __init__(self) -> None:
        self.topics: set[str] = set()
        self.revoked_topics: set[str] = set()
        self.messages: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_MESSAGES)
        self.close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()
        self.expiry_timer: asyncio.TimerHandle | None = None

    async def wait_for_close(self) -> CloseCode:
        # Shielded, so that cancelling the waiter leaves close_code for the hub to set.
        return await asyncio.shield(self.close_code)

    def enqueue_message(self, message: str) -> None:
        """Never blocks: a client that falls behind loses its backlog and gets a `resync` event."""
        if self.messages.full():
            self.discard_messages()
            self.messages.put_nowait(RESYNC_MESSAGE)
        self.messages.put_nowait(message)

    def discard_messages(self) -> None:
        while not self.messages.empty():
            self.messages.get_nowait()


class EventHub:
    def __init__(self) -> None:
        self.is_listening = asyncio.Event()
        self._subscribers_by_topic: defaultdict[str, set[Subscriber]] = defaultdict(set)

    async def wait_until_listening(self) -> None:
        try:
            async with asyncio.timeout(LISTENER_TIMEOUT_SECONDS):
                await self.is_listening.wait()
        except TimeoutError as error:
            raise SocketClosedError(CloseCode.TRY_AGAIN_LATER) from error

    def add_subscriber(self, *, user_id: UUID, session_id: UUID) -> Subscriber:
        """Subscribe to the user's and the session's events.

        Call this before reading the session and the groups from the database, so that a
        sign-out or a removal that commits during the read is not missed.
        """
        user_topic = format_topic("user", user_id)
        if len(self._subscribers_by_topic.get(user_topic, ())) >= MAX_SOCKETS_PER_USER:
            raise SocketClosedError(CloseCode.TOO_MANY_SOCKETS)
        subscriber = Subscriber()
        self._subscribe(subscriber, user_topic)
        self._subscribe(subscriber, format_topic("session", session_id))
        return subscriber

    def subscribe_to_groups(self, subscriber: Subscriber, group_ids: Iterable[UUID]) -> None:
        """Subscribe to `group_ids`, except those that the user has left since add_subscriber."""
        topics = {format_topic("group", group_id) for group_id in group_ids}
        for topic in topics - subscriber.revoked_topics:
            self._subscribe(subscriber, topic)

    def schedule_expiry(self, subscriber: Subscriber, *, delay: timedelta) -> None:
        subscriber.expiry_timer = asyncio.get_running_loop().call_later(
            delay.total_seconds(), self._close_subscriber, subscriber, CloseCode.INVALID_SESSION
        )

    def remove_subscriber(self, subscriber: Subscriber) -> None:
        if subscriber.expiry_timer is not None:
            subscriber.expiry_timer.cancel()
        for topic in list(subscriber.topics):
            self._unsubscribe(subscriber, topic)

    def dispatch_event(self, event: Event) -> None:
        topic, message = parse_event(event)
        for subscriber in list(self._subscribers_by_topic.get(topic, ())):
            if topic.startswith("group:"):
                subscriber.enqueue_message(message)
            else:
                self._deliver_personal_message(subscriber, message)

    def close_all_subscribers(self, code: CloseCode) -> None:
        for subscriber in set().union(*self._subscribers_by_topic.values()):
            self._close_subscriber(subscriber, code)

    def _deliver_personal_message(self, subscriber: Subscriber, message: str) -> None:
        match json.loads(message):
            case {"type": "session_ended"}:
                self._close_subscriber(subscriber, CloseCode.INVALID_SESSION)
                return
            case {"type": "group_added", "groupId": group_id}:
                self._subscribe(subscriber, format_topic("group", group_id))
            case {"type": "group_removed", "groupId": group_id}:
                topic = format_topic("group", group_id)
                subscriber.revoked_topics.add(topic)
                self._unsubscribe(subscriber, topic)
        subscriber.enqueue_message(message)

    def _close_subscriber(self, subscriber: Subscriber, code: CloseCode) -> None:
        self.remove_subscriber(subscriber)
        subscriber.discard_messages()
        if not subscriber.close_code.done():
            subscriber.close_code.set_result(code)

    def _subscribe(self, subscriber: Subscriber, topic: str) -> None:
        if not subscriber.close_code.done():
            subscriber.topics.add(topic)
            self._subscribers_by_topic[topic].add(subscriber)

    def _unsubscribe(self, subscriber: Subscriber, topic: str) -> None:
        subscriber.topics.discard(topic)
        self._subscribers_by_topic[topic].discard(subscriber)
        if not self._subscribers_by_topic[topic]:
            del self._subscribers_by_topic[topic]
