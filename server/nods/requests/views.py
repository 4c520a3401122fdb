"""Requests as their two parties see them. Nothing here writes."""

import re
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from nods.connection_pool import Record
from nods.database import CompiledStatement
from nods.errors import InvalidCursorError, NotFoundError
from nods.requests.models import get_request_state
from nods.requests.schemas import Direction, GiftRequestPage, GiftRequestResponse
from nods.users.schemas import build_person

PAGE_SIZE = 30
# One row more than a page shows whether another page follows.
ROW_COUNT = PAGE_SIZE + 1
MAX_SEQUENCE_NUMBER = 2**63 - 1
CURSOR_PATTERN = re.compile(r"(open|closed)\.([0-9]{1,18})")

# Keeps the requests in groups that the viewer is still in.
FROM_VISIBLE_REQUESTS = """
    FROM gift_requests AS request
    JOIN groups ON groups.id = request.group_id AND groups.deleted_at IS NULL
    JOIN memberships AS viewer ON viewer.group_id = request.group_id
        AND viewer.user_id = :viewer_id AND viewer.state = 'active'
"""
REQUESTS_QUERY = f"""
    SELECT
        request.*, groups.name AS group_name,
        asker.display_name AS asker_name, asker.photo_id AS asker_photo_id,
        payer.display_name AS payer_name, payer.photo_id AS payer_photo_id
    {FROM_VISIBLE_REQUESTS}
    JOIN users AS asker ON asker.id = request.from_user_id
    JOIN users AS payer ON payer.id = request.to_user_id
"""
IS_OPEN = "(request.state = 'open' AND request.expires_at > :now)"
DIRECTION_CONDITIONS: dict[Direction, str] = {
    "outgoing": "request.from_user_id = :viewer_id",
    "incoming": """request.to_user_id = :viewer_id AND NOT EXISTS (
        SELECT FROM blocks WHERE blocker_id = :viewer_id AND blocked_id = request.from_user_id
    )""",
}


def build_page_query(condition: str) -> str:
    """Select the open requests and then the others, each section newest first.

    MATERIALIZED finds the open ones by their own index, rather than among the whole history.
    """
    return f"""
        WITH open_requests AS MATERIALIZED ({REQUESTS_QUERY} WHERE {condition} AND {IS_OPEN})
        (
            SELECT true AS is_open, * FROM open_requests WHERE sequence_number < :open_bound
            UNION ALL
            SELECT false, * FROM (
                {REQUESTS_QUERY}
                WHERE {condition} AND NOT {IS_OPEN} AND request.sequence_number < :closed_bound
                ORDER BY request.sequence_number DESC LIMIT {ROW_COUNT}
            ) AS closed_requests
        )
        ORDER BY is_open DESC, sequence_number DESC LIMIT {ROW_COUNT}
    """


SELECT_REQUEST = CompiledStatement(f"""
    {REQUESTS_QUERY}
    WHERE request.id = :request_id AND :viewer_id IN (request.from_user_id, request.to_user_id)
""")
SELECT_PAGE = {
    direction: CompiledStatement(build_page_query(condition))
    for direction, condition in DIRECTION_CONDITIONS.items()
}
COUNT_OPEN_REQUESTS = {
    direction: CompiledStatement(
        f"SELECT count(*) {FROM_VISIBLE_REQUESTS} WHERE {condition} AND {IS_OPEN}"
    )
    for direction, condition in DIRECTION_CONDITIONS.items()
}


class Position(NamedTuple):
    """A position in a list that has the open requests first, each section newest first."""

    is_open: bool
    sequence_number: int


START_POSITION = Position(is_open=True, sequence_number=MAX_SEQUENCE_NUMBER)


def encode_cursor(position: Position) -> str:
    return f"{'open' if position.is_open else 'closed'}.{position.sequence_number}"


def decode_cursor(cursor: str | None) -> Position:
    if not cursor:
        return START_POSITION
    match = CURSOR_PATTERN.fullmatch(cursor)
    if match is None:
        raise InvalidCursorError(cursor)
    return Position(is_open=match[1] == "open", sequence_number=int(match[2]))


def build_request(row: Record, now: datetime, public_url: str) -> GiftRequestResponse:
    return GiftRequestResponse(
        id=row.id,
        group_id=row.group_id,
        group_name=row.group_name,
        from_user=build_person(row.from_user_id, row.asker_name, row.asker_photo_id, public_url),
        to_user=build_person(row.to_user_id, row.payer_name, row.payer_photo_id, public_url),
        amount=row.amount,
        reason=row.reason,
        state=get_request_state(row.state, expires_at=row.expires_at, now=now),
        gift_id=row.gift_id,
        created_at=row.created_at,
        expires_at=row.expires_at,
        resolved_at=row.resolved_at,
    )


async def get_request(
    session: AsyncSession, *, request_id: UUID, viewer_id: UUID, now: datetime, public_url: str
) -> GiftRequestResponse:
    """To anyone but its two parties, while they are in the group, a request does not exist."""
    parameters = {"request_id": request_id, "viewer_id": viewer_id}
    rows = await SELECT_REQUEST.fetch_rows(session, parameters)
    if not rows:
        raise NotFoundError("This request isn’t available to you.", code="request_not_found")
    return build_request(rows[0], now, public_url)


async def list_requests(
    session: AsyncSession,
    *,
    viewer_id: UUID,
    direction: Direction,
    cursor: str | None,
    now: datetime,
    public_url: str,
) -> GiftRequestPage:
    """Incoming requests exclude those from people whom the viewer has blocked."""
    position = decode_cursor(cursor)
    parameters = {
        "viewer_id": viewer_id,
        "now": now,
        "open_bound": position.sequence_number if position.is_open else 0,
        "closed_bound": MAX_SEQUENCE_NUMBER if position.is_open else position.sequence_number,
    }
    [(open_count,)] = await COUNT_OPEN_REQUESTS[direction].fetch_rows(session, parameters)
    rows = await SELECT_PAGE[direction].fetch_rows(session, parameters)
    next_cursor = None
    if len(rows) > PAGE_SIZE:
        last_row = rows[PAGE_SIZE - 1]
        next_cursor = encode_cursor(Position(last_row.is_open, last_row.sequence_number))
    items = [build_request(row, now, public_url) for row in rows[:PAGE_SIZE]]
    return GiftRequestPage(items=items, next_cursor=next_cursor, open_count=open_count)
