"""Account deletion. The user's row stays, without personal data, because gifts refer to it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, or_, update
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.accounts.departures import leave_all_groups
from nods.advisory_locks import lock_key
from nods.auth.challenges import erase_sign_in_data, open_verified_transaction
from nods.context import AppContext
from nods.credentials.service import sign_out_everywhere
from nods.database import execute
from nods.errors import UnauthorizedError
from nods.gifts.models import Reaction
from nods.groups.models import Group
from nods.groups.profile_events import publish_person_changed
from nods.invites.service import erase_user_invites
from nods.photos.service import erase_photo
from nods.reports.service import erase_report_comments
from nods.requests.models import GiftRequest
from nods.users.models import DELETED_DISPLAY_NAME, Block, User
from nods.users.service import find_user_by_email, lock_current_user
from nods.wallet.service import erase_registrations

ERASED_REQUEST_REASON = "Removed when an account was deleted"
ERASED_GROUP_NAME = "Deleted group"


async def delete_account(session: AsyncSession, *, user_id: UUID, now: datetime) -> None:
    email = (await session.get_one(User, user_id)).email
    if email is None:
        raise UnauthorizedError
    # Sign-in takes the same lock first, so it runs entirely before or after the deletion.
    await lock_key(session, email)
    await leave_all_groups(session, user_id=user_id, now=now)
    user = await lock_current_user(session, user_id=user_id)

    await erase_sign_in_data(session, user=user)
    await erase_user_invites(session, user_id=user_id, email=email)
    await erase_photo(session, user=user)
    await erase_registrations(session, user_id=user_id)
    await erase_report_comments(session, user_id=user_id)
    await erase_activity(session, user_id=user_id)
    user.email = None
    user.display_name = DELETED_DISPLAY_NAME
    user.deleted_at = now

    await sign_out_everywhere(session, user_id=user_id)
    await publish_person_changed(session, user_id=user_id)


async def erase_activity(session: AsyncSession, *, user_id: UUID) -> None:
    """Erase reactions, blocks, and the free text other than gift reasons that can name the user."""
    statements = (
        delete(Reaction).where(col(Reaction.user_id) == user_id),
        delete(Block).where(
            or_(col(Block.blocker_id) == user_id, col(Block.blocked_id) == user_id)
        ),
        update(GiftRequest)
        .where(
            or_(col(GiftRequest.from_user_id) == user_id, col(GiftRequest.to_user_id) == user_id)
        )
        .values(reason=ERASED_REQUEST_REASON),
        update(Group)
        .where(col(Group.created_by) == user_id, col(Group.deleted_at).is_not(None))
        .values(name=ERASED_GROUP_NAME),
    )
    for statement in statements:
        await execute(session, statement)


async def delete_account_by_code(context: AppContext, *, challenge_id: UUID, code: str) -> bool:
    """Delete the account of the email that received `code`, and return whether there was one."""
    async with open_verified_transaction(
        context, challenge_id=challenge_id, code=code, purpose="delete_account"
    ) as (session, email):
        user = await find_user_by_email(session, email=email)
        if user is not None:
            await delete_account(session, user_id=user.id, now=context.clock.now())
    return user is not None
