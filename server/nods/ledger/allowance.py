"""The weekday allowance. Every date is in the group's time zone."""

from dataclasses import dataclass
from datetime import date, timedelta

WEEKDAY_ALLOWANCE = 20
MAX_GIVING_BALANCE = 500
WEEKDAYS_PER_WEEK = 5
FRIDAY = 4


@dataclass(frozen=True, slots=True)
class Allowance:
    """A membership's state once the allowance owed has been applied."""

    giving_balance: int
    last_allowance_date: date
    credited_amount: int


def get_latest_weekday(day: date) -> date:
    """Return `day`, or the Friday before it on a weekend."""
    return day - timedelta(days=max(0, day.weekday() - FRIDAY))


def get_next_weekday(day: date) -> date:
    return day + timedelta(days=1 if day.weekday() < FRIDAY else 7 - day.weekday())


def count_weekdays(after: date, through: date) -> int:
    """Count the weekdays later than `after`, up to and including `through`."""
    week_count, day_count = divmod(max(0, (through - after).days), 7)
    return week_count * WEEKDAYS_PER_WEEK + sum(
        (after.weekday() + offset) % 7 <= FRIDAY for offset in range(1, day_count + 1)
    )


def compute_allowance(giving_balance: int, last_allowance_date: date, today: date) -> Allowance:
    owed_amount = WEEKDAY_ALLOWANCE * count_weekdays(last_allowance_date, today)
    credited_amount = min(owed_amount, MAX_GIVING_BALANCE - giving_balance)
    return Allowance(
        giving_balance=giving_balance + credited_amount,
        last_allowance_date=max(last_allowance_date, get_latest_weekday(today)),
        credited_amount=credited_amount,
    )


def compute_next_allowance(allowance: Allowance) -> tuple[date, int]:
    """Return the date and amount of the credit that follows `allowance`."""
    next_date = get_next_weekday(allowance.last_allowance_date)
    following = compute_allowance(
        allowance.giving_balance, allowance.last_allowance_date, next_date
    )
    return next_date, following.credited_amount
