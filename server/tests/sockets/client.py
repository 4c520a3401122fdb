from contextlib import contextmanager
from uuid import UUID, uuid4

import pytest
from fastapi import WebSocketDisconnect

from nods.events.service import build_user_event, publish_events


def wait_for_committed_events(api):
    """Return once the app's hub has dispatched every event committed so far."""
    hub = api.client.app.state.event_hub

    async def receive_marker():
        user_id = uuid4()
        await hub.wait_until_listening()
        subscriber = hub.add_subscriber(user_id=user_id, session_id=uuid4())
        async with api.context.database.open_transaction() as session:
            await publish_events(session, build_user_event(user_id, "profile_changed"))
        await subscriber.messages.get()
        hub.remove_subscriber(subscriber)

    api.client.portal.call(receive_marker)


class EventSocket:
    def __init__(self, api, actor, websocket):
        self.api = api
        self.actor = actor
        self.websocket = websocket

    def receive_events(self):
        """Return every event committed so far. Events keep commit order, so a marker ends them."""
        marker = build_user_event(UUID(self.actor.id), "profile_changed", is_marker=True)
        self.api.run_service(lambda session: publish_events(session, marker))
        events = []
        while "isMarker" not in (event := self.websocket.receive_json()):
            events.append(event)
        return events

    def receive_event_types(self):
        return [event["type"] for event in self.receive_events()]


@contextmanager
def connect_socket(api, actor, client=None):
    # Otherwise an event of the test's setup could still be on its way and reach this socket.
    wait_for_committed_events(api)
    with (client or api.client).websocket_connect("/events") as websocket:
        websocket.send_json({"token": actor.token})
        assert websocket.receive_json() == {"type": "ready"}
        yield EventSocket(api, actor, websocket)


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code
