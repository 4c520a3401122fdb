"""A week runs from Monday 00:00 in the group's time zone, and is named by that Monday's date."""

from datetime import UTC, date, datetime, time, timedelta

from nods.clock import get_local_date, load_time_zone

WEEK = timedelta(weeks=1)


def get_monday(day: date) -> date:
    return day - timedelta(days=day.weekday())


def get_week_start(instant: datetime, time_zone: str) -> date:
    return get_monday(get_local_date(instant, time_zone))


def get_first_instant(day: date, time_zone: str) -> datetime:
    """Return when `day` begins, in UTC, also where a clock change skips or repeats midnight."""
    return datetime.combine(day, time.min, load_time_zone(time_zone)).astimezone(UTC)
