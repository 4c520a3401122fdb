"""PostgreSQL advisory locks, which last until the transaction ends."""

from sqlalchemy import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.database import execute


async def lock_key(session: AsyncSession, key: str) -> None:
    await execute(session, select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


async def try_lock_key(session: AsyncSession, key: str) -> bool:
    """Return False instead of waiting if another transaction holds the lock."""
    statement = select(func.pg_try_advisory_xact_lock(func.hashtextextended(key, 0)))
    return bool((await execute(session, statement)).scalar_one())
