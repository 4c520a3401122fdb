"""A user's push tokens, notification switches and muted groups."""

from uuid import UUID

from sqlalchemy import and_, delete, or_, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.auth.models import AuthSession
from nods.auth.sessions import Caller
from nods.database import execute
from nods.errors import UnauthorizedError
from nods.events.service import build_user_event, publish_events
from nods.groups.models import Membership
from nods.notifications.gateway import Platform
from nods.notifications.models import PushToken
from nods.notifications.schemas import NotificationSettings, UpdateNotificationSettingsBody
from nods.users.models import User
from nods.users.service import lock_current_user


async def register_push_token(
    session: AsyncSession, *, caller: Caller, device_id: str, token: str, platform: Platform
) -> None:
    """Replace the session's and the device's token, taking `token` from whoever held it."""
    await lock_current_user(session, user_id=caller.user_id)
    # The lock keeps a concurrent sign-out from deleting the row that the token refers to.
    if await session.get(AuthSession, caller.session_id, with_for_update=True) is None:
        raise UnauthorizedError
    is_replaced = or_(
        col(PushToken.session_id) == caller.session_id,
        and_(col(PushToken.user_id) == caller.user_id, col(PushToken.device_id) == device_id),
    )
    await execute(session, delete(PushToken).where(is_replaced))
    values = {
        "session_id": caller.session_id,
        "user_id": caller.user_id,
        "device_id": device_id,
        "platform": platform,
    }
    await execute(
        session,
        insert(PushToken)
        .values(token=token, **values)
        .on_conflict_do_update(index_elements=["token"], set_=values),
    )


async def delete_push_token(session: AsyncSession, *, token: str) -> None:
    await execute(session, delete(PushToken).where(col(PushToken.token) == token))


async def get_notification_settings(
    session: AsyncSession, *, user_id: UUID
) -> NotificationSettings:
    user = await session.get_one(User, user_id)
    return NotificationSettings(
        gift_received=user.notify_gift_received,
        request_received=user.notify_request_received,
        request_declined=user.notify_request_declined,
    )


async def update_notification_settings(
    session: AsyncSession, *, user_id: UUID, changes: UpdateNotificationSettingsBody
) -> None:
    user = await lock_current_user(session, user_id=user_id)
    if changes.gift_received is not None:
        user.notify_gift_received = changes.gift_received
    if changes.request_received is not None:
        user.notify_request_received = changes.request_received
    if changes.request_declined is not None:
        user.notify_request_declined = changes.request_declined
    await session.flush()


async def set_group_muted(
    session: AsyncSession, *, group_id: UUID, user_id: UUID, is_muted: bool
) -> None:
    await lock_current_user(session, user_id=user_id)
    await execute(
        session,
        update(Membership)
        .where(col(Membership.group_id) == group_id, col(Membership.user_id) == user_id)
        .values(is_muted=is_muted),
    )
    await publish_events(session, build_user_event(user_id, "group_changed", group_id=group_id))
