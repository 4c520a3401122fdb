"""Keyset paging over a group's gifts, newest first."""

import re
from datetime import UTC, datetime, timedelta
from typing import Any, Literal, NamedTuple

from sqlalchemy import BigInteger, Select, bindparam, literal_column, select, tuple_, union_all
from sqlmodel import col

from nods.errors import InvalidCursorError
from nods.ledger.models import Gift
from nods.tables import TIMESTAMP

PAGE_SIZE = 30
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)
CURSOR_PATTERN = re.compile(r"([0-9]{1,17})_([0-9]{1,18})")

# Which gifts of the parameter `user_id` to list; "all" ignores the user.
Participation = Literal["all", "given", "received", "either"]


class Position(NamedTuple):
    created_at: datetime
    sequence_number: int


START_POSITION = Position(datetime(9999, 1, 1, tzinfo=UTC), 0)

IS_GIVEN = col(Gift.from_user_id) == bindparam("user_id")
IS_RECEIVED = col(Gift.to_user_id) == bindparam("user_id")
IS_BEFORE_POSITION = tuple_(col(Gift.created_at), col(Gift.sequence_number)) < tuple_(
    bindparam("created_at", type_=TIMESTAMP), bindparam("sequence_number", type_=BigInteger)
)


def encode_cursor(position: Position) -> str:
    return f"{(position.created_at - EPOCH) // MICROSECOND}_{position.sequence_number}"


def decode_cursor(cursor: str | None) -> Position:
    if not cursor:
        return START_POSITION
    match = CURSOR_PATTERN.fullmatch(cursor)
    if match is None:
        raise InvalidCursorError(cursor)
    return Position(EPOCH + int(match[1]) * MICROSECOND, int(match[2]))


def limit_to_newest(statement: Select[Any], row_count: int) -> Select[Any]:
    """The limit is inlined: PostgreSQL replans a prepared statement whose limit is a parameter."""
    columns = statement.selected_columns
    return statement.order_by(columns.created_at.desc(), columns.sequence_number.desc()).limit(
        literal_column(str(row_count))
    )


def select_newest_gifts(participation: Participation, row_count: int) -> Select[Any]:
    """Select whole gift rows by one index scan per side. Takes `group_id` and a Position."""
    if participation == "either":
        both_sides = union_all(
            select_newest_gifts("given", row_count), select_newest_gifts("received", row_count)
        )
        return limit_to_newest(select(both_sides.subquery()), row_count)
    conditions = {"all": [], "given": [IS_GIVEN], "received": [IS_RECEIVED]}[participation]
    statement = select(Gift).where(
        col(Gift.group_id) == bindparam("group_id"), IS_BEFORE_POSITION, *conditions
    )
    return limit_to_newest(statement, row_count)
