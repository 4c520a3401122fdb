from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from nods.auth.models import KnownAddress
from nods.auth.schemas import SignInResponse
from nods.auth.sessions import start_session
from nods.settings import Settings
from nods.users.service import create_user, find_user_by_email, lock_current_user


async def sign_in_user(
    session: AsyncSession, *, email: str, client_address: str, settings: Settings, now: datetime
) -> SignInResponse:
    """Start a session for the owner of a verified `email`, creating the user on first use."""
    user = await find_user_by_email(session, email=email)
    if user is None:
        user = await create_user(session, email=email, now=now)
    else:
        await lock_current_user(session, user_id=user.id)
    await session.merge(
        KnownAddress(user_id=user.id, client_address=client_address, last_used_at=now)
    )
    return await start_session(session, user_id=user.id, settings=settings, now=now)
