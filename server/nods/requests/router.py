from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from nods.auth.dependencies import CurrentCaller
from nods.context import Context, DbSession, Now
from nods.gifts.schemas import GiftReceipt, IdempotencyKeyHeader
from nods.requests import payment, service, views
from nods.requests.schemas import (
    CreateGiftRequestBody,
    Direction,
    GiftRequestPage,
    GiftRequestResponse,
    PayGiftRequestBody,
)

router = APIRouter(tags=["requests"])


async def get_visible_request(
    request_id: UUID, caller: CurrentCaller, session: DbSession, context: Context, now: Now
) -> GiftRequestResponse:
    return await views.get_request(
        session,
        request_id=request_id,
        viewer_id=caller.user_id,
        now=now,
        public_url=context.settings.public_url,
    )


VisibleRequest = Annotated[GiftRequestResponse, Depends(get_visible_request)]


@router.get("/requests")
async def list_requests(
    caller: CurrentCaller,
    session: DbSession,
    context: Context,
    now: Now,
    direction: Direction = "incoming",
    cursor: str | None = None,
) -> GiftRequestPage:
    """Open requests first, then the others, each newest first."""
    return await views.list_requests(
        session,
        viewer_id=caller.user_id,
        direction=direction,
        cursor=cursor,
        now=now,
        public_url=context.settings.public_url,
    )


@router.post("/requests")
async def create_request(
    body: CreateGiftRequestBody,
    caller: CurrentCaller,
    session: DbSession,
    context: Context,
    now: Now,
) -> GiftRequestResponse:
    request = await service.create_request(
        session,
        group_id=body.group_id,
        asker_id=caller.user_id,
        payer_id=body.to_user_id,
        amount=body.amount,
        reason=body.reason,
        now=now,
    )
    return await get_visible_request(request.id, caller, session, context, now)


@router.get("/requests/{request_id}")
async def get_request(request: VisibleRequest) -> GiftRequestResponse:
    return request


@router.post("/requests/{request_id}/pay")
async def pay_request(
    request: VisibleRequest,
    idempotency_key: IdempotencyKeyHeader,
    caller: CurrentCaller,
    session: DbSession,
    context: Context,
    now: Now,
    body: PayGiftRequestBody | None = None,
) -> GiftReceipt:
    return await payment.pay_request(
        session,
        request=request,
        user_id=caller.user_id,
        idempotency_key=idempotency_key,
        reason=body.reason if body else None,
        now=now,
        public_url=context.settings.public_url,
    )


@router.post("/requests/{request_id}/decline")
async def decline_request(
    request: VisibleRequest, caller: CurrentCaller, session: DbSession, context: Context, now: Now
) -> GiftRequestResponse:
    await service.decline_request(session, request=request, user_id=caller.user_id, now=now)
    return await get_visible_request(request.id, caller, session, context, now)


@router.post("/requests/{request_id}/cancel")
async def cancel_request(
    request: VisibleRequest, caller: CurrentCaller, session: DbSession, context: Context, now: Now
) -> GiftRequestResponse:
    await service.cancel_request(session, request=request, user_id=caller.user_id, now=now)
    return await get_visible_request(request.id, caller, session, context, now)
