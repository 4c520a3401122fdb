from typing import Any, Literal, get_args
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from nods.database import CompiledStatement
from nods.gifts.paging import (
    PAGE_SIZE,
    Participation,
    Position,
    decode_cursor,
    encode_cursor,
    select_newest_gifts,
)
from nods.gifts.search import search_gift_ids, split_terms
from nods.gifts.views import SELECT_VISIBLE_GIFTS, build_gift_fields, select_gift_rows

Direction = Literal["received", "given"]

# One row more than a page shows whether another page follows.
ROW_COUNT = PAGE_SIZE + 1
SELECT_FEED = {
    participation: CompiledStatement(
        select_gift_rows(select_newest_gifts(participation, ROW_COUNT).subquery())
    )
    for participation in get_args(Participation)
}


async def get_feed_page(
    session: AsyncSession,
    *,
    group_id: UUID,
    viewer_id: UUID,
    public_url: str,
    cursor: str | None = None,
    search_text: str = "",
    direction: Direction | None = None,
    user_id: UUID | None = None,
) -> dict[str, Any]:
    """Return FeedPage's fields, as they appear in JSON.

    `direction` is about `user_id`, or the viewer; `user_id` alone means either direction.
    """
    participation: Participation = direction or ("either" if user_id else "all")
    parameters = decode_cursor(cursor)._asdict() | {
        "group_id": group_id,
        "viewer_id": viewer_id,
        "user_id": user_id or viewer_id,
    }
    if terms := split_terms(search_text):
        parameters["gift_ids"] = await search_gift_ids(
            session,
            terms=terms,
            participation=participation,
            parameters=parameters,
            row_count=ROW_COUNT,
        )
        statement = SELECT_VISIBLE_GIFTS
    else:
        statement = SELECT_FEED[participation]

    rows = await statement.fetch_rows(session, parameters)
    next_cursor = None
    if len(rows) > PAGE_SIZE:
        last_row = rows[PAGE_SIZE - 1]
        next_cursor = encode_cursor(Position(last_row.created_at, last_row.sequence_number))
    items = [build_gift_fields(row, public_url) for row in rows[:PAGE_SIZE]]
    return {"items": items, "nextCursor": next_cursor}
