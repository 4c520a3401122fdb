import hashlib
import secrets
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.clock import get_local_date
from nods.database import execute
from nods.errors import ApiError
from nods.groups.access import IS_ACTIVE_MEMBERSHIP
from nods.groups.models import Group, Membership
from nods.ledger.allowance import compute_allowance
from nods.users.models import User
from nods.users.service import lock_current_user
from nods.users.tiers import get_tier
from nods.wallet.card import Card
from nods.wallet.models import PassRegistration, WalletPass
from nods.wallet.schemas import UpdatablePasses

MAX_REGISTRATIONS_PER_PASS = 10
MAX_PASSES_PER_DEVICE_LIST = 100


class PassAuthenticationError(ApiError):
    status_code = 401

    def __init__(self) -> None:
        super().__init__(
            "The Authorization header does not match this pass.",
            code="pass_not_authorized",
            headers={"WWW-Authenticate": "ApplePass"},
        )


async def get_or_create_pass(session: AsyncSession, *, group_id: UUID, user_id: UUID) -> WalletPass:
    await lock_current_user(session, user_id=user_id)
    statement = select(WalletPass).where(
        WalletPass.group_id == group_id, WalletPass.user_id == user_id
    )
    wallet_pass = (await session.exec(statement)).first()
    if wallet_pass is None:
        wallet_pass = WalletPass(
            group_id=group_id, user_id=user_id, authentication_token=secrets.token_urlsafe(32)
        )
        session.add(wallet_pass)
    return wallet_pass


async def authenticate_pass(
    session: AsyncSession, *, serial_number: UUID, authorization: str
) -> WalletPass:
    wallet_pass = await session.get(WalletPass, serial_number)
    if wallet_pass is None or not secrets.compare_digest(
        authorization.encode(), f"ApplePass {wallet_pass.authentication_token}".encode()
    ):
        raise PassAuthenticationError
    return wallet_pass


async def find_card(
    session: AsyncSession, *, wallet_pass: WalletPass, public_url: str, now: datetime
) -> Card | None:
    """Return the pass's current content, or None if its holder is no longer in the group."""
    statement = select(Membership, Group, User).where(
        IS_ACTIVE_MEMBERSHIP,
        Membership.group_id == wallet_pass.group_id,
        Membership.user_id == wallet_pass.user_id,
        Membership.user_id == User.id,
    )
    row = (await session.exec(statement)).first()
    if row is None:
        return None
    membership, group, user = row
    today = get_local_date(now, group.time_zone)
    allowance = compute_allowance(membership.giving_balance, membership.last_allowance_date, today)
    return Card(
        group_name=group.name,
        holder_name=user.display_name,
        tier=get_tier(user.status_points),
        giving_balance=allowance.giving_balance,
        received_balance=membership.received_balance,
        give_url=f"{public_url}/give/{group.id}/{user.id}",
    )


async def register_device(
    session: AsyncSession, *, device_id: str, serial_number: UUID, now: datetime
) -> bool:
    """Return whether the registration is new. A pass keeps only its latest registrations."""
    inserted = await execute(
        session,
        insert(PassRegistration)
        .values(device_id=device_id, serial_number=serial_number, created_at=now)
        .on_conflict_do_nothing()
        .returning(col(PassRegistration.device_id)),
    )
    is_for_pass = col(PassRegistration.serial_number) == serial_number
    surplus_device_ids = (
        select(PassRegistration.device_id)
        .where(is_for_pass)
        .order_by(col(PassRegistration.created_at).desc())
        .offset(MAX_REGISTRATIONS_PER_PASS)
    )
    await execute(
        session,
        delete(PassRegistration).where(
            is_for_pass, col(PassRegistration.device_id).in_(surplus_device_ids)
        ),
    )
    return inserted.first() is not None


async def unregister_device(session: AsyncSession, *, device_id: str, serial_number: UUID) -> None:
    await execute(
        session,
        delete(PassRegistration).where(
            col(PassRegistration.device_id) == device_id,
            col(PassRegistration.serial_number) == serial_number,
        ),
    )


async def erase_registrations(session: AsyncSession, *, user_id: UUID) -> None:
    serial_numbers = select(WalletPass.serial_number).where(WalletPass.user_id == user_id)
    await execute(
        session,
        delete(PassRegistration).where(col(PassRegistration.serial_number).in_(serial_numbers)),
    )


async def list_device_passes(
    session: AsyncSession, *, device_id: str, public_url: str, now: datetime
) -> UpdatablePasses:
    """List the device's passes, tagged with a digest of their content.

    Unlike a timestamp, the digest also changes when an allowance falls due without any write.
    """
    statement = (
        select(WalletPass)
        .join(PassRegistration)
        .where(PassRegistration.device_id == device_id)
        .order_by(col(PassRegistration.created_at).desc(), col(WalletPass.serial_number))
        .limit(MAX_PASSES_PER_DEVICE_LIST)
    )
    cards = {
        wallet_pass.serial_number: await find_card(
            session, wallet_pass=wallet_pass, public_url=public_url, now=now
        )
        for wallet_pass in (await session.exec(statement)).all()
    }
    return UpdatablePasses(
        serial_numbers=list(cards), last_updated=hashlib.sha256(repr(cards).encode()).hexdigest()
    )
