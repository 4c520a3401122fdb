from uuid import UUID

from fastapi import APIRouter

from nods.auth.dependencies import CurrentCaller
from nods.blocks import service
from nods.context import Context, DbSession, Now
from nods.schemas import Page
from nods.users.schemas import Person

router = APIRouter(tags=["blocks"])


@router.get("/me/blocks")
async def list_blocked_users(
    caller: CurrentCaller, session: DbSession, context: Context
) -> Page[Person]:
    people = await service.list_blocked_users(
        session, blocker_id=caller.user_id, public_url=context.settings.public_url
    )
    return Page[Person](items=people)


@router.put("/me/blocks/{user_id}", status_code=204)
async def block_user(user_id: UUID, caller: CurrentCaller, session: DbSession, now: Now) -> None:
    await service.block_user(session, blocker_id=caller.user_id, blocked_id=user_id, now=now)


@router.delete("/me/blocks/{user_id}", status_code=204)
async def unblock_user(user_id: UUID, caller: CurrentCaller, session: DbSession) -> None:
    await service.unblock_user(session, blocker_id=caller.user_id, blocked_id=user_id)
