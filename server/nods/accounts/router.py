from fastapi import APIRouter

from nods.accounts import deletion, service
from nods.accounts.schemas import ServiceInfo, UpdateProfileBody
from nods.auth.dependencies import CurrentCaller
from nods.context import Context, DbSession, Now
from nods.users.schemas import Me
from nods.users.service import get_me

router = APIRouter(tags=["accounts"])


@router.get("/me")
async def get_profile(caller: CurrentCaller, session: DbSession, context: Context) -> Me:
    return await get_me(session, user_id=caller.user_id, public_url=context.settings.public_url)


@router.patch("/me")
async def update_profile(
    body: UpdateProfileBody, caller: CurrentCaller, session: DbSession, context: Context
) -> Me:
    await service.update_profile(session, user_id=caller.user_id, changes=body)
    return await get_me(session, user_id=caller.user_id, public_url=context.settings.public_url)


@router.delete("/me", status_code=204)
async def delete_account(caller: CurrentCaller, session: DbSession, now: Now) -> None:
    """Erase the caller's personal data. Their gifts stay, under "Deleted member"."""
    await deletion.delete_account(session, user_id=caller.user_id, now=now)


@router.get("/service-info")
async def get_service_info(context: Context) -> ServiceInfo:
    settings = context.settings
    return ServiceInfo(public_url=settings.public_url, contact_email=settings.operator_email)
