"""Exports a group's feed as CSV that spreadsheets open correctly."""

import csv
from codecs import BOM_UTF8
from collections.abc import AsyncIterator, Iterable, Sequence
from io import StringIO
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import Row, text

from nods.database import Database, execute
from nods.groups.access import Member

BATCH_ROW_COUNT = 1000
FORMULA_PREFIXES = ("=", "+", "-", "@", "＝", "＋", "－", "＠")

BATCH_QUERY = """
    SELECT
        gift.ref, gift.created_at, gift.sequence_number, gift.amount, gift.reason,
        (SELECT display_name FROM users WHERE id = gift.from_user_id) AS giver_name,
        (SELECT display_name FROM users WHERE id = gift.to_user_id) AS recipient_name,
        EXISTS (SELECT FROM hidden_gifts WHERE gift_id = gift.id) AS is_hidden
    FROM gifts AS gift
    WHERE gift.group_id = :group_id {keyset_condition}
    ORDER BY gift.created_at DESC, gift.sequence_number DESC
    LIMIT :row_count
"""
SELECT_FIRST_BATCH = text(BATCH_QUERY.format(keyset_condition=""))
SELECT_NEXT_BATCH = text(
    BATCH_QUERY.format(
        keyset_condition="AND (created_at, sequence_number) < (:created_at, :sequence_number)"
    )
)


def escape_formula(value: str) -> str:
    """A leading apostrophe makes a spreadsheet read the cell as text."""
    return f"'{value}" if value.startswith(FORMULA_PREFIXES) else value


def encode_rows(rows: Iterable[Sequence[object]]) -> bytes:
    output = StringIO()
    csv.writer(output, quoting=csv.QUOTE_NONNUMERIC).writerows(rows)
    return output.getvalue().encode()


def format_gift(gift: Row[Any], time_zone: ZoneInfo) -> list[object]:
    return [
        gift.ref,
        gift.created_at.astimezone(time_zone).strftime("%Y-%m-%d %H:%M:%S"),
        escape_formula(gift.giver_name),
        escape_formula(gift.recipient_name),
        gift.amount,
        escape_formula(gift.reason),
        "Yes" if gift.is_hidden else "No",
    ]


async def stream_feed_csv(database: Database, *, member: Member) -> AsyncIterator[bytes]:
    """Yield the file in chunks, newest gift first. No connection is held between two chunks."""
    date_heading = f"Date ({member.time_zone})"
    headings = ["Reference", date_heading, "From", "To", "Amount", "Reason", "Hidden by an admin"]
    yield BOM_UTF8 + encode_rows([headings])

    time_zone = ZoneInfo(member.time_zone)
    statement = SELECT_FIRST_BATCH
    parameters: dict[str, object] = {"group_id": member.group_id, "row_count": BATCH_ROW_COUNT}
    while True:
        async with database.open_read_session() as session:
            gifts = (await execute(session, statement, parameters)).all()
        if not gifts:
            return
        yield encode_rows(format_gift(gift, time_zone) for gift in gifts)
        statement = SELECT_NEXT_BATCH
        parameters["created_at"] = gifts[-1].created_at
        parameters["sequence_number"] = gifts[-1].sequence_number
