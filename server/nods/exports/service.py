"""Exports a group's feed as CSV that spreadsheets open correctly."""

import csv
from codecs import BOM_UTF8
from collections.abc import AsyncIterator, Iterable, Sequence
from io import StringIO
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import Row, Select, exists, select
from sqlmodel import col

from nods.clock import load_time_zone
from nods.database import Database, execute
from nods.gifts.paging import START_POSITION, Position, select_newest_gifts
from nods.groups.access import Member
from nods.ledger.models import HiddenGift
from nods.users.models import User

BATCH_ROW_COUNT = 1000
FORMULA_PREFIXES = ("=", "+", "-", "@", "＝", "＋", "－", "＠")


def build_batch_statement() -> Select[Any]:
    gifts = select_newest_gifts("all", BATCH_ROW_COUNT).subquery()
    names = select(col(User.display_name))
    return select(
        gifts.c.ref,
        gifts.c.created_at,
        gifts.c.sequence_number,
        gifts.c.amount,
        gifts.c.reason,
        names.where(col(User.id) == gifts.c.from_user_id).label("giver_name"),
        names.where(col(User.id) == gifts.c.to_user_id).label("recipient_name"),
        exists().where(col(HiddenGift.gift_id) == gifts.c.id).label("is_hidden"),
    ).order_by(gifts.c.created_at.desc(), gifts.c.sequence_number.desc())


SELECT_BATCH = build_batch_statement()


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

    time_zone = load_time_zone(member.time_zone)
    position = START_POSITION
    while True:
        parameters = {"group_id": member.group_id, **position._asdict()}
        async with database.open_read_session() as session:
            gifts = (await execute(session, SELECT_BATCH, parameters)).all()
        if not gifts:
            return
        yield encode_rows(format_gift(gift, time_zone) for gift in gifts)
        position = Position(gifts[-1].created_at, gifts[-1].sequence_number)
