"""One-time codes that prove control of an email address."""

import hmac
import secrets
import unicodedata
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime, timedelta
from uuid import UUID, uuid4

import structlog
from sqlalchemy import delete, exists
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.advisory_locks import lock_key
from nods.auth.code_mail import build_code_mail
from nods.auth.limits import DAY, check_code_limits, find_daily_attempt_error
from nods.auth.models import AuthSession, Challenge, ChallengePurpose, KnownAddress
from nods.context import AppContext
from nods.database import execute
from nods.errors import ApiError, InvalidInputError, RateLimitError, UnavailableError
from nods.mail import MailError
from nods.settings import Settings
from nods.users.models import User

logger = structlog.get_logger()

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5
KNOWN_ADDRESS_LIFETIME = timedelta(days=365)


def hash_code(challenge_id: UUID, code: str, settings: Settings) -> str:
    key = settings.secret_key.get_secret_value().encode()
    message = f"challenge:{challenge_id}:{code}".encode(errors="replace")
    return hmac.new(key, message, "sha256").hexdigest()


async def send_code(
    context: AppContext, *, email: str, client_address: str, purpose: ChallengePurpose
) -> UUID:
    """Store a challenge, mail its code with no connection held, and return its id."""
    challenge_id = uuid4()
    code = "".join(secrets.choice("0123456789") for _ in range(CODE_LENGTH))
    async with context.database.open_transaction() as session:
        # Keeps the limits exact. An email is always locked before an address.
        await lock_key(session, email)
        await lock_key(session, client_address)
        challenge = Challenge(
            id=challenge_id,
            purpose=purpose,
            email=email,
            client_address=client_address,
            is_known_address=await is_known_address(session, email, client_address),
            code_hash=hash_code(challenge_id, code, context.settings),
            created_at=context.clock.now(),
        )
        await check_code_limits(session, challenge=challenge)
        session.add(challenge)

    try:
        await context.mailer.send(
            build_code_mail(email=email, code=code, purpose=purpose, lifetime=CODE_LIFETIME)
        )
    except MailError as error:
        logger.warning("code_mail_failed", error=str(error))
        # An unsent code does not count against the limits.
        async with context.database.open_transaction() as session:
            await execute(session, delete(Challenge).where(col(Challenge.id) == challenge_id))
        raise UnavailableError(
            "We couldn’t send your code, so please check the address and try again.",
            code="mail_unavailable",
        ) from error
    return challenge_id


async def is_known_address(session: AsyncSession, email: str, client_address: str) -> bool:
    condition = exists().where(
        col(KnownAddress.user_id) == User.id,
        col(KnownAddress.client_address) == client_address,
        col(User.email) == email,
    )
    return (await session.exec(select(condition))).one()


async def attempt_code(
    session: AsyncSession,
    *,
    challenge_id: UUID,
    code: str,
    purpose: ChallengePurpose,
    settings: Settings,
    now: datetime,
) -> Challenge | ApiError:
    """Mark the challenge as used if `code` is right. Otherwise count the attempt."""
    email = await session.scalar(select(Challenge.email).where(Challenge.id == challenge_id))
    if email is not None:
        await lock_key(session, email)
    challenge = await session.get(Challenge, challenge_id, with_for_update=True)
    if (
        challenge is None
        or challenge.purpose != purpose
        or challenge.used_at is not None
        or now >= challenge.created_at + CODE_LIFETIME
    ):
        return InvalidInputError(
            "This code has expired, so please ask for a new one.", code="code_expired"
        )
    if daily_error := await find_daily_attempt_error(session, challenge=challenge, now=now):
        return daily_error
    if challenge.wrong_attempt_count >= MAX_ATTEMPTS_PER_CODE:
        return RateLimitError(
            "Too many wrong tries, so please ask for a new code.",
            code="too_many_attempts",
            retry_after_seconds=0,
        )

    digits = "".join(unicodedata.normalize("NFKC", code).split())
    if not hmac.compare_digest(challenge.code_hash, hash_code(challenge_id, digits, settings)):
        challenge.wrong_attempt_count += 1
        return InvalidInputError("That code isn’t right.", code="wrong_code")
    challenge.used_at = now
    return challenge


@asynccontextmanager
async def open_verified_transaction(
    context: AppContext, *, challenge_id: UUID, code: str, purpose: ChallengePurpose
) -> AsyncIterator[tuple[AsyncSession, str]]:
    """Yield a transaction and the email that `code` proves, which is locked, or raise ApiError."""
    async with context.database.open_transaction() as session:
        result = await attempt_code(
            session,
            challenge_id=challenge_id,
            code=code,
            purpose=purpose,
            settings=context.settings,
            now=context.clock.now(),
        )
        if isinstance(result, Challenge):
            yield session, result.email
            return
    # Raised after the commit, so that a wrong attempt is counted.
    raise result


async def erase_sign_in_data(session: AsyncSession, *, user: User) -> None:
    """Delete the user's challenges and known addresses. Call before erasing `user.email`."""
    await execute(session, delete(Challenge).where(col(Challenge.email) == user.email))
    await execute(session, delete(KnownAddress).where(col(KnownAddress.user_id) == user.id))


async def delete_expired_records(session: AsyncSession, *, now: datetime) -> None:
    """Delete expired sessions, and the challenges and addresses that no limit counts any more."""
    await execute(session, delete(AuthSession).where(col(AuthSession.expires_at) <= now))
    await execute(session, delete(Challenge).where(col(Challenge.created_at) <= now - DAY))
    await execute(
        session,
        delete(KnownAddress).where(col(KnownAddress.last_used_at) <= now - KNOWN_ADDRESS_LIFETIME),
    )
