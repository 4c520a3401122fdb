from datetime import UTC, date, datetime, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from nods.clock import get_first_instant
from nods.groups.schemas import TIME_ZONE_NAMES
from nods.rankings.weeks import WEEK, get_week_start


@pytest.mark.parametrize(
    ("time_zone", "expected"),
    [
        ("UTC", date(2027, 1, 11)),
        ("Pacific/Kiritimati", date(2027, 1, 11)),
        ("America/Los_Angeles", date(2027, 1, 4)),
    ],
)
def test_week_of_an_instant_depends_on_the_time_zone(time_zone, expected):
    assert get_week_start(datetime(2027, 1, 11, 3, tzinfo=UTC), time_zone) == expected


def test_week_with_a_spring_clock_change_is_an_hour_shorter():
    start = get_first_instant(date(2027, 3, 22), "Europe/London")
    end = get_first_instant(date(2027, 3, 29), "Europe/London")

    assert end - start == WEEK - timedelta(hours=1)


def test_monday_whose_midnight_is_skipped_starts_at_the_clock_change():
    expected = datetime(2021, 3, 21, 20, 30, tzinfo=UTC)

    assert get_first_instant(date(2021, 3, 22), "Asia/Tehran") == expected


@settings(derandomize=True, database=None, deadline=None, max_examples=300)
@given(
    timestamp=st.integers(1_700_000_000, 2_100_000_000),
    time_zone=st.sampled_from(sorted(TIME_ZONE_NAMES)),
)
def test_every_instant_lies_within_the_bounds_of_its_week(timestamp, time_zone):
    instant = datetime.fromtimestamp(timestamp, UTC)

    week_start = get_week_start(instant, time_zone)

    assert get_first_instant(week_start, time_zone) <= instant
    assert instant < get_first_instant(week_start + WEEK, time_zone)
