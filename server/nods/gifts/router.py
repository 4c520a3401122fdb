from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response
from pydantic_core import to_json

from nods.auth.dependencies import CurrentCaller, UncheckedCaller, limit_write_rate
from nods.auth.sessions import Caller
from nods.context import Context, DbSession, Now, get_app_context
from nods.gifts import feed, reactions, service, tags, views
from nods.gifts.orders import GiftOrder, GiftResult
from nods.gifts.schemas import (
    BatchReceipt,
    CreateGiftBatchBody,
    CreateGiftBody,
    FeedPage,
    GiftDetailsResponse,
    GiftReceipt,
    GiftResponse,
    IdempotencyKeyHeader,
    IdempotencyKeyText,
    ReactionsResponse,
    SetReactionBody,
    TagCount,
)
from nods.groups.dependencies import CurrentMember
from nods.schemas import Page

MAX_SUGGESTED_TAGS = 20

router = APIRouter(tags=["gifts"])


@router.get("/groups/{group_id}/feed", response_model=FeedPage)
async def get_feed(
    member: CurrentMember,
    session: DbSession,
    context: Context,
    cursor: Annotated[str | None, Query(max_length=64)] = None,
    search_text: Annotated[str, Query(alias="searchText", max_length=280)] = "",
    direction: feed.Direction | None = None,
    user_id: Annotated[UUID | None, Query(alias="userId")] = None,
) -> Response:
    page = await feed.get_feed_page(
        session,
        group_id=member.group_id,
        viewer_id=member.user_id,
        public_url=context.settings.public_url,
        cursor=cursor,
        search_text=search_text,
        direction=direction,
        user_id=user_id,
    )
    # Building a page's models only to serialize them would take a fifth of the request's CPU time.
    return Response(to_json(page), media_type="application/json")


async def submit_order(request: Request, caller: Caller, order: GiftOrder) -> GiftResult:
    """Check the caller's session in the locking read, which saves a round trip."""
    context = get_app_context(request.app)
    async with context.database.open_transaction() as session:
        locked_order = await service.lock_order(
            session, order, now=context.clock.now(), caller=caller
        )
        limit_write_rate(request, caller)
        return await service.complete_order(
            session, locked_order, public_url=context.settings.public_url
        )


@router.post("/gifts")
async def create_gift(
    request: Request,
    body: CreateGiftBody,
    idempotency_key: IdempotencyKeyHeader,
    caller: UncheckedCaller,
) -> GiftReceipt:
    order = GiftOrder(
        caller.user_id, body.group_id, [body.to_user_id], body.amount, body.reason, idempotency_key
    )
    return (await submit_order(request, caller, order)).to_receipt()


@router.post("/gifts/batch")
async def create_gift_batch(
    request: Request,
    body: CreateGiftBatchBody,
    idempotency_key: IdempotencyKeyHeader,
    caller: UncheckedCaller,
) -> BatchReceipt:
    order = GiftOrder(
        caller.user_id, body.group_id, body.to_user_ids, body.amount, body.reason, idempotency_key
    )
    return (await submit_order(request, caller, order)).to_batch_receipt()


@router.get("/gifts")
async def list_gifts_by_idempotency_key(
    key: Annotated[IdempotencyKeyText, Query(alias="idempotencyKey")],
    caller: CurrentCaller,
    session: DbSession,
    context: Context,
) -> Page[GiftResponse]:
    gifts = await views.list_gifts_by_idempotency_key(
        session, user_id=caller.user_id, key=key, public_url=context.settings.public_url
    )
    return Page[GiftResponse](items=gifts)


@router.get("/gifts/{gift_id}")
async def get_gift(
    gift_id: UUID, caller: CurrentCaller, session: DbSession, context: Context
) -> GiftDetailsResponse:
    return await views.get_gift_details(
        session, gift_id=gift_id, viewer_id=caller.user_id, public_url=context.settings.public_url
    )


@router.post("/gifts/{gift_id}/reactions")
async def set_reaction(
    gift_id: UUID, body: SetReactionBody, caller: CurrentCaller, session: DbSession, now: Now
) -> ReactionsResponse:
    reaction_counts = await reactions.set_reaction(
        session,
        gift_id=gift_id,
        user_id=caller.user_id,
        emoji=body.emoji,
        has_reacted=body.has_reacted,
        now=now,
    )
    return ReactionsResponse(reactions=reaction_counts)


@router.get("/groups/{group_id}/tags")
async def list_tags(member: CurrentMember, session: DbSession) -> Page[TagCount]:
    top_tags = await tags.list_top_tags(session, group_id=member.group_id, limit=MAX_SUGGESTED_TAGS)
    return Page[TagCount](items=top_tags)
