"""Publishes live events through PostgreSQL, which delivers them to every worker at commit."""

from functools import cache
from typing import Literal, NewType
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import ARRAY, Text, bindparam, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

EVENT_CHANNEL = "nods_events"

# "<topic> <JSON message>". A worker forwards the message to the topic's sockets without parsing
# it. PostgreSQL limits the whole string to 8000 bytes.
Event = NewType("Event", str)

GroupEventType = Literal[
    "gift_created", "gift_hidden", "reaction_changed", "group_changed", "person_changed"
]
UserEventType = Literal[
    "group_added",
    "group_changed",
    "group_removed",
    "requests_changed",
    "profile_changed",
    "notification",
]

# Takes `event_payloads`, a list of Event. A write can attach itself with add_cte() to publish
# in the same round trip.
PUBLISH_EVENTS = select(
    func.pg_notify(
        EVENT_CHANNEL, func.unnest(bindparam("event_payloads", type_=ARRAY(Text))).column_valued()
    )
)

get_json_name = cache(to_camel)


def format_topic(scope: Literal["group", "user", "session"], scope_id: UUID) -> str:
    return f"{scope}:{scope_id}"


def parse_event(event: Event) -> tuple[str, str]:
    """Return the topic and the JSON message."""
    topic, _, message = event.partition(" ")
    return topic, message


def _build_event(topic: str, event_type: str, fields: dict[str, object]) -> Event:
    message = {"type": event_type} | {get_json_name(name): value for name, value in fields.items()}
    return Event(f"{topic} {to_json(message, by_alias=True).decode()}")


def build_group_event(group_id: UUID, event_type: GroupEventType, /, **fields: object) -> Event:
    """Build an event for every active member of the group."""
    return _build_event(
        format_topic("group", group_id), event_type, {"group_id": group_id} | fields
    )


def build_user_event(user_id: UUID, event_type: UserEventType, /, **fields: object) -> Event:
    """Build an event for one user.

    `group_added` and `group_removed` also start and stop that group's events for the user.
    """
    return _build_event(format_topic("user", user_id), event_type, fields)


def build_session_ended_event(user_id: UUID, session_id: UUID | None = None) -> Event:
    """Build the event that closes one session's sockets, or all of the user's by default."""
    topic = format_topic("session", session_id) if session_id else format_topic("user", user_id)
    return _build_event(topic, "session_ended", {})


async def publish_events(session: AsyncSession, *events: Event) -> None:
    """Deliver `events` in order when the transaction commits, and not at all if it rolls back."""
    connection = await session.connection()
    await connection.execute(PUBLISH_EVENTS, {"event_payloads": list(events)})
