from datetime import UTC, date, datetime, time
from functools import cache
from typing import Protocol
from zoneinfo import ZoneInfo

# ZoneInfo itself keeps only eight zones, and reads any other from disk again.
load_time_zone = cache(ZoneInfo)


class Clock(Protocol):
    def now(self) -> datetime:
        """Return the current time as an aware UTC datetime."""


class SystemClock:
    def now(self) -> datetime:
        return datetime.now(UTC)


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(load_time_zone(time_zone)).date()


def get_first_instant(day: date, time_zone: str) -> datetime:
    """Return when `day` begins, in UTC, also where a clock change skips or repeats midnight."""
    return datetime.combine(day, time.min, load_time_zone(time_zone)).astimezone(UTC)
