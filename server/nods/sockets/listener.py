"""The one PostgreSQL connection per worker that listens for live events."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import psycopg
import structlog
from psycopg import sql

from nods.events.service import EVENT_CHANNEL, Event
from nods.sockets.hub import CloseCode, EventHub

RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


@asynccontextmanager
async def run_event_hub(database_url: str) -> AsyncIterator[EventHub]:
    """Yield a hub that is fed from `database_url`, a plain postgresql:// URL, until exit."""
    hub = EventHub()
    listener = asyncio.create_task(_listen_with_reconnects(hub, database_url))
    try:
        yield hub
    finally:
        listener.cancel()
        await asyncio.wait([listener])


async def _listen_with_reconnects(hub: EventHub, database_url: str) -> None:
    while True:
        try:
            await _forward_events(hub, database_url)
        except psycopg.Error as error:
            logger.warning("event_listener_disconnected", error=str(error))
        except Exception:
            logger.exception("event_listener_error")
        finally:
            # A sign-out or removal could now be missed, so every client must reconnect, which
            # checks its session and groups again.
            hub.is_listening.clear()
            hub.close_all_subscribers(CloseCode.TRY_AGAIN_LATER)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _forward_events(hub: EventHub, database_url: str) -> None:
    # The connection only reads, so without keepalives it would never notice a dead peer.
    async with await psycopg.AsyncConnection.connect(
        database_url,
        autocommit=True,
        application_name="nods_event_listener",
        connect_timeout=5,
        keepalives_idle=10,
        keepalives_interval=5,
        keepalives_count=3,
    ) as connection:
        await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(EVENT_CHANNEL)))
        hub.is_listening.set()
        async for notification in connection.notifies():
            hub.dispatch_event(Event(notification.payload))
