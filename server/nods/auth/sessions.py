from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from sqlalchemy import and_, bindparam, delete, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.auth.models import AuthSession
from nods.auth.schemas import SignInResponse
from nods.database import CompiledStatement, execute
from nods.errors import UnauthorizedError
from nods.events.service import build_session_ended_event, publish_events
from nods.settings import Settings
from nods.users.service import get_me

SESSION_LIFETIME = timedelta(days=90)
# Also limits the push tokens, and so the messages that one notification takes.
MAX_SESSIONS_PER_USER = 20
JWT_ALGORITHM = "HS256"
JWT_AUDIENCE = "nods:session"

IS_VALID_SESSION = and_(
    col(AuthSession.id) == bindparam("session_id"), col(AuthSession.expires_at) > bindparam("now")
)
SELECT_SESSION_USER = CompiledStatement(select(col(AuthSession.user_id)).where(IS_VALID_SESSION))


@dataclass(frozen=True, slots=True)
class Caller:
    user_id: UUID
    session_id: UUID


def encode_token(auth_session: AuthSession, settings: Settings) -> str:
    claims = {
        "aud": JWT_AUDIENCE,
        "sub": str(auth_session.user_id),
        "sid": str(auth_session.id),
        "exp": auth_session.expires_at,
    }
    return jwt.encode(claims, settings.secret_key.get_secret_value(), JWT_ALGORITHM)


@lru_cache(maxsize=10_000)
def decode_token(token: str, secret_key: str) -> Caller:
    """Check the signature only. The session row decides expiry and revocation on every request."""
    try:
        claims = jwt.decode(
            token.encode(errors="replace"),
            secret_key,
            [JWT_ALGORITHM],
            audience=JWT_AUDIENCE,
            options={"verify_exp": False, "require": ["sub", "sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return Caller(user_id=UUID(claims["sub"]), session_id=UUID(claims["sid"]))


async def check_session(session: AsyncSession, *, caller: Caller, now: datetime) -> None:
    """Raise UnauthorizedError if the caller's session has expired or been revoked."""
    parameters = {"session_id": caller.session_id, "now": now}
    if not await SELECT_SESSION_USER.fetch_rows(session, parameters):
        raise UnauthorizedError


async def start_session(
    session: AsyncSession, *, user_id: UUID, settings: Settings, now: datetime
) -> SignInResponse:
    """Start a session, revoking the user's oldest if they already have the maximum."""
    surplus_ids = await execute(
        session,
        select(col(AuthSession.id))
        .where(col(AuthSession.user_id) == user_id)
        .order_by(col(AuthSession.created_at).desc())
        .offset(MAX_SESSIONS_PER_USER - 1),
    )
    for session_id in surplus_ids.scalars():
        await revoke_session(session, caller=Caller(user_id, session_id))

    auth_session = AuthSession(user_id=user_id, created_at=now, expires_at=now + SESSION_LIFETIME)
    session.add(auth_session)
    await session.flush()
    return SignInResponse(
        token=encode_token(auth_session, settings),
        user=await get_me(session, user_id=user_id, public_url=settings.public_url),
    )


async def revoke_session(session: AsyncSession, *, caller: Caller) -> None:
    await execute(session, delete(AuthSession).where(col(AuthSession.id) == caller.session_id))
    await publish_events(session, build_session_ended_event(caller.user_id, caller.session_id))


async def revoke_all_sessions(session: AsyncSession, *, user_id: UUID) -> None:
    await execute(session, delete(AuthSession).where(col(AuthSession.user_id) == user_id))
    await publish_events(session, build_session_ended_event(user_id))
