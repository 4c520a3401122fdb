from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI

from nods.auth.dependencies import CurrentCaller
from nods.context import DbSession, get_app_context
from nods.groups.dependencies import CurrentMember
from nods.notifications import service
from nods.notifications.dispatcher import PushDispatcher
from nods.notifications.schemas import (
    NotificationSettings,
    RegisterPushTokenBody,
    SetMutedBody,
    UpdateNotificationSettingsBody,
)


@asynccontextmanager
async def run_push_dispatcher(app: FastAPI) -> AsyncIterator[None]:
    if app.state.push_gateway is None:
        yield
        return
    database = get_app_context(app).database
    dispatcher = app.state.push_dispatcher = PushDispatcher(app.state.push_gateway, database)
    database.commit_handlers.append(dispatcher.enqueue_staged_messages)
    async with dispatcher.run_senders():
        yield


router = APIRouter(tags=["notifications"], lifespan=run_push_dispatcher)


@router.put("/me/push-token", status_code=204)
async def register_push_token(
    body: RegisterPushTokenBody, caller: CurrentCaller, session: DbSession
) -> None:
    await service.register_push_token(
        session, caller=caller, device_id=body.device_id, token=body.token, platform=body.platform
    )


@router.get("/me/notification-settings")
async def get_notification_settings(
    caller: CurrentCaller, session: DbSession
) -> NotificationSettings:
    return await service.get_notification_settings(session, user_id=caller.user_id)


@router.patch("/me/notification-settings")
async def update_notification_settings(
    body: UpdateNotificationSettingsBody, caller: CurrentCaller, session: DbSession
) -> NotificationSettings:
    await service.update_notification_settings(session, user_id=caller.user_id, changes=body)
    return await service.get_notification_settings(session, user_id=caller.user_id)


@router.put("/groups/{group_id}/mute", status_code=204)
async def set_group_muted(body: SetMutedBody, member: CurrentMember, session: DbSession) -> None:
    await service.set_group_muted(
        session, group_id=member.group_id, user_id=member.user_id, is_muted=body.is_muted
    )
