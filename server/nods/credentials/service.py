"""Biometric sign-in.

Issuing, using and bulk revocation all take the user's lock, so that no session or credential
created at the same moment survives "Sign out everywhere".
"""

import hashlib
import secrets
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.auth.schemas import SignInResponse
from nods.auth.sessions import Caller, check_session, revoke_all_sessions, start_session
from nods.credentials.models import DeviceCredential
from nods.credentials.schemas import DeviceCredentialResponse
from nods.database import execute
from nods.errors import UnauthorizedError
from nods.settings import Settings
from nods.users.service import lock_current_user, lock_users

CREDENTIAL_LIFETIME = timedelta(days=365)
MAX_CREDENTIALS_PER_USER = 20


def hash_credential(credential: str) -> str:
    """An unsalted hash is enough for a secret of 256 random bits."""
    return hashlib.sha256(credential.encode()).hexdigest()


async def issue_credential(
    session: AsyncSession, *, caller: Caller, now: datetime
) -> DeviceCredentialResponse:
    """Issue a credential, revoking the user's oldest if they already have the maximum."""
    await lock_current_user(session, user_id=caller.user_id)
    await check_session(session, caller=caller, now=now)
    surplus_ids = (
        select(DeviceCredential.id)
        .where(DeviceCredential.user_id == caller.user_id)
        .order_by(col(DeviceCredential.created_at).desc())
        .offset(MAX_CREDENTIALS_PER_USER - 1)
    )
    await execute(
        session, delete(DeviceCredential).where(col(DeviceCredential.id).in_(surplus_ids))
    )

    credential = secrets.token_urlsafe(32)
    record = DeviceCredential(
        user_id=caller.user_id,
        credential_hash=hash_credential(credential),
        created_at=now,
        expires_at=now + CREDENTIAL_LIFETIME,
    )
    session.add(record)
    return DeviceCredentialResponse(id=record.id, credential=credential)


async def get_credential_owner_id(session: AsyncSession, *, credential: str, now: datetime) -> UUID:
    statement = select(DeviceCredential.user_id).where(
        DeviceCredential.credential_hash == hash_credential(credential),
        DeviceCredential.expires_at > now,
    )
    user_id = (await session.exec(statement)).first()
    if user_id is None:
        raise UnauthorizedError(
            "This phone’s saved sign-in no longer works, so please use your email.",
            code="credential_not_valid",
        )
    return user_id


async def sign_in_with_credential(
    session: AsyncSession, *, credential: str, settings: Settings, now: datetime
) -> SignInResponse:
    user_id = await get_credential_owner_id(session, credential=credential, now=now)
    await lock_users(session, user_ids=[user_id])
    # The credential may have been revoked while this transaction waited for the lock.
    await get_credential_owner_id(session, credential=credential, now=now)
    return await start_session(session, user_id=user_id, settings=settings, now=now)


async def revoke_credential(session: AsyncSession, *, credential_id: UUID) -> None:
    await execute(
        session, delete(DeviceCredential).where(col(DeviceCredential.id) == credential_id)
    )


async def sign_out_everywhere(session: AsyncSession, *, user_id: UUID) -> None:
    await lock_users(session, user_ids=[user_id])
    await execute(session, delete(DeviceCredential).where(col(DeviceCredential.user_id) == user_id))
    await revoke_all_sessions(session, user_id=user_id)


async def delete_expired_credentials(session: AsyncSession, *, now: datetime) -> None:
    await execute(session, delete(DeviceCredential).where(col(DeviceCredential.expires_at) <= now))
