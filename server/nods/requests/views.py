"""Requests as their two parties see them. Nothing here writes."""

import re
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Row, TextClause, text
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.database import execute
from nods.errors import InvalidCursorError, NotFoundError
from nods.requests.models import get_request_state
from nods.requests.schemas import Direction, GiftRequestPage, GiftRequestResponse
from nods.users.schemas import build_person

PAGE_SIZE = 30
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


def build_section_query(condition: str) -> TextClause:
    return text(f"""
        {REQUESTS_QUERY}
        WHERE {condition} AND request.sequence_number < :before_sequence_number
        ORDER BY request.sequence_number DESC LIMIT {PAGE_SIZE + 1}
    """)


SELECT_REQUEST = text(f"""
    {REQUESTS_QUERY}
    WHERE request.id = :request_id AND :viewer_id IN (request.from_user_id, request.to_user_id)
""")
SELECT_OPEN_REQUESTS = {
    direction: build_section_query(f"{condition} AND {IS_OPEN}")
    for direction, condition in DIRECTION_CONDITIONS.items()
}
SELECT_CLOSED_REQUESTS = {
    direction: build_section_query(f"{condition} AND NOT {IS_OPEN}")
    for direction, condition in DIRECTION_CONDITIONS.items()
}
COUNT_OPEN_REQUESTS = {
    direction: text(f"SELECT count(*) {FROM_VISIBLE_REQUESTS} WHERE {condition} AND {IS_OPEN}")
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


def build_request(row: Row[Any], now: datetime, public_url: str) -> GiftRequestResponse:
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
    row = (await execute(session, SELECT_REQUEST, parameters)).first()
    if row is None:
        raise NotFoundError("This request isn’t available to you.", code="request_not_found")
    return build_request(row, now, public_url)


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
    parameters = {"viewer_id": viewer_id, "now": now}

    async def read_section(statement: TextClause, before_sequence_number: int) -> list[Row[Any]]:
        bound = {"before_sequence_number": before_sequence_number}
        return list(await execute(session, statement, parameters | bound))

    open_count = (await execute(session, COUNT_OPEN_REQUESTS[direction], parameters)).scalar_one()
    rows = []
    if position.is_open and open_count:
        rows += await read_section(SELECT_OPEN_REQUESTS[direction], position.sequence_number)
    if len(rows) <= PAGE_SIZE:
        closed_bound = MAX_SEQUENCE_NUMBER if position.is_open else position.sequence_number
        rows += await read_section(SELECT_CLOSED_REQUESTS[direction], closed_bound)

    items = [build_request(row, now, public_url) for row in rows[:PAGE_SIZE]]
    next_cursor = None
    if len(rows) > PAGE_SIZE:
        next_cursor = encode_cursor(
            Position(items[-1].state == "open", rows[PAGE_SIZE - 1].sequence_number)
        )
    return GiftRequestPage(items=items, next_cursor=next_cursor, open_count=open_count)
