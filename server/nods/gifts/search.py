"""Feed search. Every term must match the reason, a participant's name or the reference."""

import re
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Select,
    Subquery,
    Uuid,
    and_,
    any_,
    bindparam,
    exists,
    func,
    literal,
    or_,
    select,
)
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.database import execute, execute_unprepared
from nods.gifts.models import GiftTag
from nods.gifts.paging import (
    IS_BEFORE_POSITION,
    IS_GIVEN,
    IS_RECEIVED,
    Participation,
    limit_to_newest,
    select_newest_gifts,
)
from nods.gifts.references import parse_reference
from nods.gifts.tags import extract_tags
from nods.groups.models import Membership
from nods.ledger.models import Gift
from nods.text import FORBIDDEN_CHARACTERS, fold_text
from nods.users.models import User

RECENT_GIFT_COUNT = 5000
TRIGRAM = re.compile(r"[^\W_]{3}")

SELECT_MEMBER_NAMES = (
    select(col(User.id), col(User.display_name))
    .join_from(Membership, User)
    .where(col(Membership.group_id) == bindparam("group_id"))
)


def split_terms(search_text: str) -> list[str]:
    """Return the distinct folded words, reading "@name" as "name"."""
    folded_text = fold_text(FORBIDDEN_CHARACTERS.sub(" ", search_text))
    return list(dict.fromkeys(word.removeprefix("@") or word for word in folded_text.split()))


@cache
def select_recent_gifts(participation: Participation) -> Subquery:
    return select_newest_gifts(participation, RECENT_GIFT_COUNT).subquery()


@cache
def select_all_gifts(participation: Participation) -> Subquery:
    conditions = {
        "all": [],
        "given": [IS_GIVEN],
        "received": [IS_RECEIVED],
        "either": [or_(IS_GIVEN, IS_RECEIVED)],
    }[participation]
    is_in_group = col(Gift.group_id) == bindparam("group_id")
    return select(Gift).where(is_in_group, IS_BEFORE_POSITION, *conditions).subquery()


def build_reason_condition(gifts: Subquery, term: str) -> ColumnElement[bool]:
    if TRIGRAM.search(term):
        return gifts.c.search_text.contains(term, autoescape=True)
    # LIKE would read the whole trigram index, which takes longer than reading the group's gifts.
    return func.strpos(gifts.c.search_text, term) > 0


def build_term_condition(
    gifts: Subquery, term: str, folded_names: dict[UUID, str]
) -> ColumnElement[bool]:
    is_in_reason = build_reason_condition(gifts, term)
    if term.startswith("#") and term[1:] in extract_tags(term):
        has_tag = exists().where(
            col(GiftTag.gift_id) == gifts.c.id, col(GiftTag.folded_tag) == term[1:]
        )
        return and_(is_in_reason, has_tag)

    alternatives = [is_in_reason]
    if user_ids := [user_id for user_id, name in folded_names.items() if term in name]:
        is_named = any_(literal(user_ids, ARRAY(Uuid)))
        alternatives += [gifts.c.from_user_id == is_named, gifts.c.to_user_id == is_named]
    if reference := parse_reference(term):
        alternatives.append(gifts.c.ref == reference)
    return or_(*alternatives)


def select_matches(gifts: Subquery, terms: list[str], folded_names: dict[UUID, str]) -> Select[Any]:
    return select(gifts.c.id, gifts.c.created_at, gifts.c.sequence_number).where(
        *(build_term_condition(gifts, term, folded_names) for term in terms)
    )


async def search_gift_ids(
    session: AsyncSession,
    *,
    terms: list[str],
    participation: Participation,
    parameters: dict[str, Any],
    row_count: int,
) -> list[UUID]:
    """Return the ids of the newest matches. `parameters` are those of select_newest_gifts.

    Common terms fill a page from the recent gifts. Terms that do not are rare, so the indexes
    can collect all of their matches. PostgreSQL's statistics cannot tell the two cases apart.
    Both run unprepared, because the right plan depends on the group's size and on the terms.
    """
    members = await execute(session, SELECT_MEMBER_NAMES, parameters)
    folded_names = {user_id: fold_text(display_name) for user_id, display_name in members}

    recent_matches = select_matches(select_recent_gifts(participation), terms, folded_names)
    result = await execute_unprepared(
        session, limit_to_newest(recent_matches, row_count), parameters
    )
    gift_ids = list(result.scalars())
    if len(gift_ids) == row_count:
        return gift_ids

    all_matches = (
        select_matches(select_all_gifts(participation), terms, folded_names)
        .cte()
        .prefix_with("MATERIALIZED")
    )
    result = await execute_unprepared(
        session, limit_to_newest(select(all_matches), row_count), parameters
    )
    return list(result.scalars())
