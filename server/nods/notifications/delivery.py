"""Decides whether a user gets a notification, and stages it until the transaction commits."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Label, Row, and_, bindparam, exists, func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.auth.models import AuthSession
from nods.database import execute
from nods.events.service import Event, build_user_event
from nods.groups.models import Membership
from nods.notifications.gateway import PushMessage
from nods.notifications.messages import Notification, NotificationKind
from nods.notifications.models import PushToken
from nods.users.models import Block, User

STAGED_PUSH_MESSAGES_KEY = "staged_push_messages"
SETTING_COLUMNS = {
    "gift_received": col(User.notify_gift_received),
    "request_received": col(User.notify_request_received),
    "request_declined": col(User.notify_request_declined),
}


def build_delivery_columns(kind: NotificationKind) -> tuple[Label[Any], ...]:
    """Build the columns that stage_notification reads, for a select of User and Membership.

    They take the parameters `sender_id` and `now`. Adding them to an existing read saves the
    round trip that notify_member makes.
    """
    has_blocked_sender = exists().where(
        col(Block.blocker_id) == User.id, col(Block.blocked_id) == bindparam("sender_id")
    )
    accepts_notification = and_(
        SETTING_COLUMNS[kind], ~col(Membership.is_muted), ~has_blocked_sender
    )
    push_targets = (
        select(func.json_object_agg(PushToken.token, PushToken.platform))
        .join_from(PushToken, AuthSession)
        .where(col(PushToken.user_id) == User.id, col(AuthSession.expires_at) > bindparam("now"))
        .correlate(User)
        .scalar_subquery()
    )
    return accepts_notification.label("accepts_notification"), push_targets.label("push_targets")


def stage_notification(
    session: AsyncSession, notification: Notification, *, recipient_id: UUID, delivery: Row[Any]
) -> list[Event]:
    """Stage the push messages, and return the live events for the caller to publish.

    `delivery` is the recipient's row with the columns of build_delivery_columns.
    """
    if not delivery.accepts_notification:
        return []
    title, message, data = notification.title, notification.message, notification.data
    session.info.setdefault(STAGED_PUSH_MESSAGES_KEY, []).extend(
        PushMessage(token, platform, title, message, data)
        for token, platform in (delivery.push_targets or {}).items()
    )
    return [build_user_event(recipient_id, "notification", title=title, message=message, data=data)]


async def notify_member(
    session: AsyncSession,
    notification: Notification,
    *,
    sender_id: UUID,
    recipient_id: UUID,
    now: datetime,
) -> list[Event]:
    """Read the recipient's delivery columns, then do as stage_notification does."""
    statement = (
        select(*build_delivery_columns(notification.kind))
        .join_from(User, Membership)
        .where(col(User.id) == recipient_id, col(Membership.group_id) == notification.group_id)
    )
    delivery = (await execute(session, statement, {"sender_id": sender_id, "now": now})).one()
    return stage_notification(session, notification, recipient_id=recipient_id, delivery=delivery)
