"""Gifts as one viewer sees them, with current names and the viewer's own reactions."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    JSON,
    ColumnElement,
    FromClause,
    ScalarSelect,
    Select,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    exists,
    func,
    literal_column,
    select,
    true,
)
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.connection_pool import Record
from nods.database import CompiledStatement, execute
from nods.errors import NotFoundError
from nods.gifts.models import EMOJIS, IdempotencyKey, Reaction
from nods.gifts.schemas import GiftDetailsResponse, GiftResponse, Reactor
from nods.groups.access import IS_ACTIVE_MEMBERSHIP
from nods.groups.models import Membership
from nods.ledger.models import Gift, HiddenGift
from nods.users.models import User
from nods.users.schemas import build_person, build_photo_url


class GiftNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("This gift isn’t available to you.", code="gift_not_found")


def select_reaction_counts(gift_id: Any) -> ScalarSelect[Any]:
    """Select a JSON array of [emoji, count, has_reacted], or NULL. Takes `viewer_id`."""
    counts = (
        select(
            col(Reaction.emoji),
            func.count().label("count"),
            func.bool_or(col(Reaction.user_id) == bindparam("viewer_id")).label("has_reacted"),
        )
        .where(col(Reaction.gift_id) == gift_id)
        .group_by(col(Reaction.emoji))
        .correlate_except(Reaction)
        .subquery()
    )
    return select(func.json_agg(func.json_build_array(*counts.c), type_=JSON)).scalar_subquery()


def select_participant(user_id: ColumnElement[UUID], name: str) -> FromClause:
    """The limit makes this one index lookup per gift, where a join may scan all users."""
    return (
        select(col(User.display_name), col(User.photo_id))
        .where(col(User.id) == user_id)
        .limit(literal_column("1"))
        .lateral(name)
    )


def select_gift_rows(gifts: FromClause) -> Select[Any]:
    """Select rows for build_gift_fields, in feed order, from a subquery of whole gifts.

    Ids are selected as text, since a UUID object is slow to create and to serialize.
    """
    giver = select_participant(gifts.c.from_user_id, "giver")
    recipient = select_participant(gifts.c.to_user_id, "recipient")
    return (
        select(
            cast(gifts.c.id, Text),
            gifts.c.ref,
            cast(gifts.c.group_id, Text),
            gifts.c.amount,
            gifts.c.reason,
            cast(gifts.c.request_id, Text),
            gifts.c.created_at,
            gifts.c.sequence_number,
            cast(gifts.c.from_user_id, Text),
            giver.c.display_name,
            cast(giver.c.photo_id, Text),
            cast(gifts.c.to_user_id, Text),
            recipient.c.display_name,
            cast(recipient.c.photo_id, Text),
            exists().where(col(HiddenGift.gift_id) == gifts.c.id).label("is_hidden"),
            select_reaction_counts(gifts.c.id).label("reaction_counts"),
        )
        .join_from(gifts, giver, true())
        .join(recipient, true())
        .order_by(gifts.c.created_at.desc(), gifts.c.sequence_number.desc())
    )


IS_VISIBLE_GIFT = exists().where(
    IS_ACTIVE_MEMBERSHIP,
    col(Membership.group_id) == Gift.group_id,
    col(Membership.user_id) == bindparam("viewer_id"),
)
SELECT_VISIBLE_GIFTS = CompiledStatement(
    select_gift_rows(
        select(Gift)
        .where(col(Gift.id) == any_(bindparam("gift_ids", type_=ARRAY(Uuid))), IS_VISIBLE_GIFT)
        .subquery()
    )
)


def build_reaction_fields(counts: list[list[Any]] | None) -> list[dict[str, Any]]:
    if counts is None:
        return []
    return [
        {"emoji": emoji, "count": count, "hasReacted": has_reacted}
        for emoji, count, has_reacted in sorted(counts, key=lambda row: EMOJIS.index(row[0]))
    ]


def build_gift_fields(row: Record, public_url: str) -> dict[str, Any]:
    """Return GiftResponse's fields, as they appear in JSON."""
    (
        gift_id,
        ref,
        group_id,
        amount,
        reason,
        request_id,
        created_at,
        _,
        giver_id,
        giver_name,
        giver_photo_id,
        recipient_id,
        recipient_name,
        recipient_photo_id,
        is_hidden,
        reaction_counts,
    ) = row
    return {
        "id": gift_id,
        "ref": ref,
        "groupId": group_id,
        "fromUser": {
            "id": giver_id,
            "displayName": giver_name,
            "photoUrl": build_photo_url(giver_photo_id, public_url),
        },
        "toUser": {
            "id": recipient_id,
            "displayName": recipient_name,
            "photoUrl": build_photo_url(recipient_photo_id, public_url),
        },
        "amount": amount,
        "reason": reason,
        "requestId": request_id,
        "isHidden": is_hidden,
        "createdAt": created_at,
        "reactions": build_reaction_fields(reaction_counts),
    }


async def list_gifts(
    session: AsyncSession, *, gift_ids: list[UUID], viewer_id: UUID, public_url: str
) -> list[GiftResponse]:
    """Return those of `gift_ids` that are in the viewer's groups, in the order given."""
    parameters = {"gift_ids": gift_ids, "viewer_id": viewer_id}
    rows = await SELECT_VISIBLE_GIFTS.fetch_rows(session, parameters)
    gifts = [GiftResponse(**build_gift_fields(row, public_url)) for row in rows]
    return sorted(gifts, key=lambda gift: gift_ids.index(gift.id))


async def list_gifts_by_idempotency_key(
    session: AsyncSession, *, user_id: UUID, key: str, public_url: str
) -> list[GiftResponse]:
    stored_key = await session.get(IdempotencyKey, (user_id, key))
    if stored_key is None:
        return []
    return await list_gifts(
        session, gift_ids=stored_key.gift_ids, viewer_id=user_id, public_url=public_url
    )


async def get_gift_details(
    session: AsyncSession, *, gift_id: UUID, viewer_id: UUID, public_url: str
) -> GiftDetailsResponse:
    gifts = await list_gifts(
        session, gift_ids=[gift_id], viewer_id=viewer_id, public_url=public_url
    )
    if not gifts:
        raise GiftNotFoundError
    rows = await execute(
        session,
        select(col(Reaction.emoji), col(User.id), col(User.display_name), col(User.photo_id))
        .join_from(Reaction, User)
        .where(col(Reaction.gift_id) == gift_id)
        .order_by(col(Reaction.created_at), col(User.display_name), col(Reaction.emoji)),
    )
    reactors = [
        Reactor(emoji=emoji, user=build_person(user_id, display_name, photo_id, public_url))
        for emoji, user_id, display_name, photo_id in rows
    ]
    return GiftDetailsResponse(**dict(gifts[0]), reactors=reactors)
