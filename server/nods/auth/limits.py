"""Limits on requesting and guessing sign-in codes."""

from datetime import datetime, timedelta
from math import ceil

from sqlalchemy import ColumnElement, and_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.auth.models import Challenge
from nods.delays import format_delay
from nods.errors import RateLimitError

RESEND_INTERVAL = timedelta(seconds=30)
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)
MAX_CODES_PER_EMAIL_AND_ADDRESS_PER_HOUR = 10
MAX_CODES_PER_ADDRESS_PER_HOUR = 1000
MAX_CODES_PER_EMAIL_PER_DAY = 30
MAX_WRONG_ATTEMPTS_PER_EMAIL_PER_DAY = 20


def build_daily_limit_condition(challenge: Challenge) -> ColumnElement[bool]:
    """Known addresses are counted apart, so that a stranger cannot lock the email's owner out."""
    return and_(
        col(Challenge.email) == challenge.email,
        col(Challenge.is_known_address) == challenge.is_known_address,
    )


async def check_code_limits(session: AsyncSession, *, challenge: Challenge) -> None:
    """Raise RateLimitError if storing the new `challenge` would exceed a limit."""
    now = challenge.created_at
    same_address = col(Challenge.client_address) == challenge.client_address
    same_email_and_address = and_(col(Challenge.email) == challenge.email, same_address)
    limits = [
        (same_email_and_address, 1, RESEND_INTERVAL),
        (same_email_and_address, MAX_CODES_PER_EMAIL_AND_ADDRESS_PER_HOUR, HOUR),
        (same_address, MAX_CODES_PER_ADDRESS_PER_HOUR, HOUR),
        (build_daily_limit_condition(challenge), MAX_CODES_PER_EMAIL_PER_DAY, DAY),
    ]
    delay_seconds = 0
    for scope, max_count, window in limits:
        # The limit resets when the max_count-th newest challenge leaves the window.
        created_at = await session.scalar(
            select(Challenge.created_at)
            .where(scope, Challenge.created_at > now - window)
            .order_by(col(Challenge.created_at).desc())
            .offset(max_count - 1)
            .limit(1)
        )
        if created_at is not None:
            delay_seconds = max(delay_seconds, ceil((created_at + window - now).total_seconds()))
    if delay_seconds:
        raise RateLimitError(
            f"Please wait {format_delay(delay_seconds)} before asking for another code.",
            code="too_many_codes",
            retry_after_seconds=delay_seconds,
        )


async def find_daily_attempt_error(
    session: AsyncSession, *, challenge: Challenge, now: datetime
) -> RateLimitError | None:
    """Return the error for an email that has exhausted a day's wrong attempts."""
    attempts = await session.exec(
        select(Challenge.created_at, Challenge.wrong_attempt_count)
        .where(build_daily_limit_condition(challenge), Challenge.created_at > now - DAY)
        .order_by(col(Challenge.created_at).desc())
    )
    total_count = 0
    for created_at, wrong_attempt_count in attempts:
        total_count += wrong_attempt_count
        if total_count >= MAX_WRONG_ATTEMPTS_PER_EMAIL_PER_DAY:
            delay_seconds = ceil((created_at + DAY - now).total_seconds())
            return RateLimitError(
                f"Too many wrong codes, so please try again in {format_delay(delay_seconds)}.",
                code="too_many_attempts",
                retry_after_seconds=delay_seconds,
            )
    return None
