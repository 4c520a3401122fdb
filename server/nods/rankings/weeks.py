"""A week runs from Monday 00:00 in the group's time zone, and is named by that Monday's date."""

from datetime import date, datetime, timedelta

from nods.clock import get_local_date

WEEK = timedelta(weeks=1)


def get_monday(day: date) -> date:
    return day - timedelta(days=day.weekday())


def get_week_start(instant: datetime, time_zone: str) -> date:
    return get_monday(get_local_date(instant, time_zone))
