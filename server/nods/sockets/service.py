from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from nods.auth.models import AuthSession
from nods.auth.sessions import Caller, decode_token
from nods.connection_pool import UNAVAILABLE_ERRORS
from nods.context import AppContext
from nods.errors import UnauthorizedError
from nods.groups.access import list_group_ids
from nods.sockets.hub import CloseCode, EventHub, SocketClosedError, Subscriber


@asynccontextmanager
async def open_subscription(
    context: AppContext, hub: EventHub, *, token: str
) -> AsyncIterator[Subscriber]:
    """Yield a subscriber to the events of `token`'s user, or raise SocketClosedError."""
    try:
        caller = decode_token(token, context.settings.secret_key.get_secret_value())
    except UnauthorizedError as error:
        raise SocketClosedError(CloseCode.INVALID_SESSION) from error

    await hub.wait_until_listening()
    subscriber = hub.add_subscriber(user_id=caller.user_id, session_id=caller.session_id)
    try:
        auth_session, group_ids = await read_session_and_groups(context, caller)
        now = context.clock.now()
        if auth_session is None or auth_session.expires_at <= now:
            raise SocketClosedError(CloseCode.INVALID_SESSION)
        hub.subscribe_to_groups(subscriber, group_ids)
        hub.schedule_expiry(subscriber, delay=auth_session.expires_at - now)
        yield subscriber
    finally:
        hub.remove_subscriber(subscriber)


async def read_session_and_groups(
    context: AppContext, caller: Caller
) -> tuple[AuthSession | None, set[UUID]]:
    try:
        async with context.database.open_read_session() as session:
            auth_session = await session.get(AuthSession, caller.session_id)
            return auth_session, await list_group_ids(session, user_id=caller.user_id)
    except UNAVAILABLE_ERRORS as error:
        raise SocketClosedError(CloseCode.TRY_AGAIN_LATER) from error
