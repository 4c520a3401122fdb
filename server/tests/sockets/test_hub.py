import asyncio
import json
from uuid import uuid4

import pytest

from nods.events.service import build_group_event, build_session_ended_event, build_user_event
from nods.sockets.hub import MAX_QUEUED_MESSAGES, CloseCode, EventHub, SocketClosedError
from nods.sockets.router import serve_subscriber

pytestmark = pytest.mark.anyio

GROUP_ID = uuid4()
GROUP_EVENT = build_group_event(GROUP_ID, "group_changed")


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture
def hub():
    return EventHub()


class StalledWebSocket:
    """A client that neither reads nor writes."""

    async def send_text(self, text):
        await asyncio.Future()

    async def receive(self):
        await asyncio.Future()


def add_group_subscriber(hub, user_id):
    subscriber = hub.add_subscriber(user_id=user_id, session_id=uuid4())
    hub.subscribe_to_groups(subscriber, [GROUP_ID])
    return subscriber


def drain_event_types(subscriber):
    messages = [subscriber.messages.get_nowait() for _ in range(subscriber.messages.qsize())]
    return [json.loads(message)["type"] for message in messages]


async def test_slow_subscriber_drops_no_event_of_other_subscribers(hub):
    add_group_subscriber(hub, uuid4())
    reading_subscriber = add_group_subscriber(hub, uuid4())

    for _ in range(MAX_QUEUED_MESSAGES * 3):
        hub.dispatch_event(GROUP_EVENT)
        assert drain_event_types(reading_subscriber) == ["group_changed"]


async def test_overflow_replaces_the_backlog_with_resync(hub):
    subscriber = add_group_subscriber(hub, uuid4())

    for _ in range(MAX_QUEUED_MESSAGES + 1):
        hub.dispatch_event(GROUP_EVENT)

    assert drain_event_types(subscriber) == ["resync", "group_changed"]


async def test_sign_out_ends_a_stalled_socket(hub):
    user_id = uuid4()
    subscriber = add_group_subscriber(hub, user_id)
    asyncio.get_running_loop().call_soon(hub.dispatch_event, build_session_ended_event(user_id))

    with pytest.raises(SocketClosedError) as error:
        await serve_subscriber(StalledWebSocket(), subscriber)

    assert error.value.code == CloseCode.INVALID_SESSION


async def test_removal_during_the_group_read_is_not_undone(hub):
    user_id = uuid4()
    subscriber = hub.add_subscriber(user_id=user_id, session_id=uuid4())

    hub.dispatch_event(build_user_event(user_id, "group_removed", group_id=GROUP_ID))
    hub.subscribe_to_groups(subscriber, [GROUP_ID])
    hub.dispatch_event(GROUP_EVENT)

    assert drain_event_types(subscriber) == ["group_removed"]


async def test_sign_out_during_the_group_read_is_not_undone(hub):
    user_id = uuid4()
    subscriber = hub.add_subscriber(user_id=user_id, session_id=uuid4())

    hub.dispatch_event(build_session_ended_event(user_id))
    hub.subscribe_to_groups(subscriber, [GROUP_ID])
    hub.dispatch_event(GROUP_EVENT)

    assert drain_event_types(subscriber) == []


async def test_rejoining_resumes_the_groups_events(hub):
    user_id = uuid4()
    subscriber = add_group_subscriber(hub, user_id)

    hub.dispatch_event(build_user_event(user_id, "group_removed", group_id=GROUP_ID))
    hub.dispatch_event(build_user_event(user_id, "group_added", group_id=GROUP_ID))
    hub.dispatch_event(GROUP_EVENT)

    assert drain_event_types(subscriber) == ["group_removed", "group_added", "group_changed"]
