"""Changes to requests. A request's row is locked last, after any group and user rows."""

from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.database import execute
from nods.errors import ConflictError, ForbiddenError, InvalidInputError
from nods.events.service import Event, build_user_event, publish_events
from nods.groups.access import find_member, get_member
from nods.notifications.delivery import notify_member
from nods.notifications.messages import build_notification
from nods.requests.models import GiftRequest, RequestState, get_request_state
from nods.requests.schemas import GiftRequestResponse
from nods.users.models import Block
from nods.users.service import lock_users

REQUEST_LIFETIME = timedelta(days=7)
MAX_OPEN_REQUESTS_PER_GROUP = 5

CLOSED_REQUEST_DETAILS: dict[RequestState, str] = {
    "paid": "This request has already been paid.",
    "declined": "This request has already been declined.",
    "cancelled": "This request was cancelled.",
    "expired": "This request has expired.",
}


def build_open_request_condition(group_id: UUID, now: datetime) -> ColumnElement[bool]:
    return and_(
        col(GiftRequest.group_id) == group_id,
        col(GiftRequest.state) == "open",
        col(GiftRequest.expires_at) > now,
    )


def build_inbox_events(*user_ids: UUID) -> list[Event]:
    return [build_user_event(user_id, "requests_changed") for user_id in dict.fromkeys(user_ids)]


async def create_request(
    session: AsyncSession,
    *,
    group_id: UUID,
    asker_id: UUID,
    payer_id: UUID,
    amount: int,
    reason: str,
    now: datetime,
) -> GiftRequest:
    """Repeating an open request returns it, so that a retry is harmless."""
    # The locks order this with the asker's other requests and with either party's departure.
    users = await lock_users(session, user_ids=[asker_id, payer_id])
    await check_parties(session, group_id=group_id, asker_id=asker_id, payer_id=payer_id)
    statement = select(GiftRequest).where(
        build_open_request_condition(group_id, now), GiftRequest.from_user_id == asker_id
    )
    open_requests = (await session.exec(statement)).all()
    for request in open_requests:
        if (request.to_user_id, request.amount, request.reason) == (payer_id, amount, reason):
            return request
    if len(open_requests) >= MAX_OPEN_REQUESTS_PER_GROUP:
        raise ConflictError(
            f"You already have {MAX_OPEN_REQUESTS_PER_GROUP} open requests in this group, "
            "so cancel one or wait for an answer.",
            code="too_many_requests",
        )

    request = GiftRequest(
        group_id=group_id,
        from_user_id=asker_id,
        to_user_id=payer_id,
        amount=amount,
        reason=reason,
        created_at=now,
        expires_at=now + REQUEST_LIFETIME,
    )
    session.add(request)
    notification = build_notification(
        "request_received",
        group_id=group_id,
        subject_id=request.id,
        sender_name=users[asker_id].display_name,
        amount=amount,
        reason=reason,
    )
    notification_events = await notify_member(
        session, notification, sender_id=asker_id, recipient_id=payer_id, now=now
    )
    await publish_events(session, *build_inbox_events(asker_id, payer_id), *notification_events)
    return request


async def check_parties(
    session: AsyncSession, *, group_id: UUID, asker_id: UUID, payer_id: UUID
) -> None:
    await get_member(session, group_id=group_id, user_id=asker_id)
    if payer_id == asker_id:
        raise InvalidInputError("You can’t request Nods from yourself.", code="self_request")
    if await find_member(session, group_id=group_id, user_id=payer_id) is None:
        raise ConflictError("That person isn’t in this group.", code="recipient_not_member")
    if await session.get(Block, (payer_id, asker_id)) is not None:
        raise ForbiddenError("You can’t send a request to this person.", code="request_not_allowed")


def require_payer(request: GiftRequestResponse, user_id: UUID) -> None:
    if user_id != request.to_user.id:
        raise ForbiddenError(
            "Only the person who was asked can answer this request.", code="not_request_payer"
        )


async def lock_request(session: AsyncSession, *, request_id: UUID) -> GiftRequest:
    return await session.get_one(
        GiftRequest, request_id, with_for_update={"key_share": True}, populate_existing=True
    )


def require_open(request: GiftRequest, now: datetime) -> None:
    state = get_request_state(request.state, expires_at=request.expires_at, now=now)
    if state != "open":
        raise ConflictError(CLOSED_REQUEST_DETAILS[state], code=f"request_{state}")


async def close_request(
    session: AsyncSession,
    *,
    request_id: UUID,
    state: Literal["declined", "cancelled"],
    now: datetime,
) -> bool:
    """Return False if the request already has `state`, so that a retry is harmless."""
    request = await lock_request(session, request_id=request_id)
    if request.state == state:
        return False
    require_open(request, now)
    request.state = state
    request.resolved_at = now
    await publish_events(session, *build_inbox_events(request.from_user_id, request.to_user_id))
    return True


async def decline_request(
    session: AsyncSession, *, request: GiftRequestResponse, user_id: UUID, now: datetime
) -> None:
    require_payer(request, user_id)
    if not await close_request(session, request_id=request.id, state="declined", now=now):
        return
    notification = build_notification(
        "request_declined",
        group_id=request.group_id,
        subject_id=request.id,
        sender_name=request.to_user.display_name,
        amount=request.amount,
        reason=request.reason,
    )
    notification_events = await notify_member(
        session, notification, sender_id=user_id, recipient_id=request.from_user.id, now=now
    )
    await publish_events(session, *notification_events)


async def cancel_request(
    session: AsyncSession, *, request: GiftRequestResponse, user_id: UUID, now: datetime
) -> None:
    if user_id != request.from_user.id:
        raise ForbiddenError(
            "Only the person who asked can cancel this request.", code="not_request_asker"
        )
    await close_request(session, request_id=request.id, state="cancelled", now=now)


async def cancel_open_requests(
    session: AsyncSession, *, group_id: UUID, now: datetime, user_id: UUID | None = None
) -> None:
    """Cancel the group's open requests, or those to and from `user_id`, who must be locked."""
    statement = update(GiftRequest).where(build_open_request_condition(group_id, now))
    parties = (col(GiftRequest.from_user_id), col(GiftRequest.to_user_id))
    if user_id is not None:
        statement = statement.where(or_(*(party == user_id for party in parties)))
    rows = await execute(
        session, statement.values(state="cancelled", resolved_at=now).returning(*parties)
    )
    await publish_events(session, *build_inbox_events(*(party for row in rows for party in row)))
