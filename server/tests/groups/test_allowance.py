from datetime import UTC, date, datetime, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from nods.ledger.allowance import compute_allowance, count_weekdays

DATES = st.dates(date(2027, 1, 1), date(2027, 3, 1))


@settings(deadline=None, derandomize=True)
@given(DATES, DATES)
def test_weekday_count_equals_a_day_by_day_count(after, through):
    days = [after + timedelta(offset) for offset in range(1, (through - after).days + 1)]

    assert count_weekdays(after, through) == sum(day.weekday() < 5 for day in days)


@settings(deadline=None, derandomize=True)
@given(st.integers(0, 500), DATES, DATES, DATES)
def test_crediting_in_two_steps_equals_crediting_once(balance, last_date, first_day, second_day):
    first = compute_allowance(balance, last_date, first_day)
    second = compute_allowance(first.giving_balance, first.last_allowance_date, second_day)

    expected = compute_allowance(balance, last_date, max(first_day, second_day))
    assert second.giving_balance == expected.giving_balance
    assert second.last_allowance_date == expected.last_allowance_date


def test_acceptance_check_2_balance_stops_at_500(api, ann, group_id):
    api.update_membership(group_id, ann, giving_balance=490)
    api.clock.advance(days=1)

    group = ann.get_group(group_id)

    assert (group["givingBalance"], group["nextAllowanceAmount"]) == (500, 0)


@pytest.mark.parametrize(
    ("days_since_wednesday", "expected_balance", "expected_next_date"),
    [
        (0, 20, "2027-01-14"),
        (1, 40, "2027-01-15"),
        (2, 60, "2027-01-18"),
        (3, 60, "2027-01-18"),
        (4, 60, "2027-01-18"),
        (5, 80, "2027-01-19"),
        (-1, 20, "2027-01-14"),
    ],
)
def test_balance_grows_on_weekdays_only(
    api, ann, group_id, days_since_wednesday, expected_balance, expected_next_date
):
    api.clock.advance(days=days_since_wednesday)

    group = ann.get_group(group_id)

    assert group["givingBalance"] == expected_balance
    assert group["nextAllowanceDate"] == expected_next_date


def test_day_changes_at_midnight_in_the_groups_zone(api, ann):
    group_id = api.create_group(ann, time_zone="America/Los_Angeles")
    api.clock.fixed_time = datetime(2027, 1, 14, 7, 59, 59, tzinfo=UTC)
    assert ann.get_group(group_id)["givingBalance"] == 20

    api.clock.advance(seconds=1)
    assert ann.get_group(group_id)["givingBalance"] == 40


def test_membership_started_on_a_weekend_has_fridays_allowance(api, ann):
    api.clock.advance(days=3)

    membership = api.get_membership(api.create_group(ann), ann)

    assert membership["giving_balance"] == 20
    assert membership["last_allowance_date"] == date(2027, 1, 15)


def test_reading_a_balance_writes_nothing(api, ann, group_id):
    stored_membership = api.get_membership(group_id, ann)
    api.clock.advance(days=1)

    ann.get_group(group_id)

    assert api.get_membership(group_id, ann) == stored_membership
