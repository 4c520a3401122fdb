from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from nods.administration import service
from nods.administration.schemas import (
    RoleResponse,
    SetRoleBody,
    UpdateGroupBody,
)
from nods.context import Context, DbSession, Now
from nods.groups.dependencies import CurrentAdmin, CurrentMember
from nods.groups.schemas import GroupResponse
from nods.groups.views import get_group

router = APIRouter(tags=["administration"])


@router.patch("/groups/{group_id}")
async def update_group(
    body: UpdateGroupBody, admin: CurrentAdmin, session: DbSession, context: Context, now: Now
) -> GroupResponse:
    await service.update_group(
        session,
        group_id=admin.group_id,
        admin_id=admin.user_id,
        name=body.name,
        time_zone=body.time_zone,
        invites_admin_only=body.invites_admin_only,
        now=now,
    )
    return await get_group(
        session,
        group_id=admin.group_id,
        viewer_id=admin.user_id,
        now=now,
        public_url=context.settings.public_url,
    )


@router.delete("/groups/{group_id}", status_code=204)
async def delete_group(
    confirm_name: Annotated[str, Query(alias="confirmName", max_length=200)],
    admin: CurrentAdmin,
    session: DbSession,
    now: Now,
) -> None:
    """`confirmName` must be the group's name, ignoring case, accents and extra spaces."""
    await service.delete_group(
        session, group_id=admin.group_id, admin_id=admin.user_id, confirm_name=confirm_name, now=now
    )


@router.patch("/groups/{group_id}/members/{user_id}")
async def set_member_role(
    user_id: UUID, body: SetRoleBody, admin: CurrentAdmin, session: DbSession
) -> RoleResponse:
    await service.set_role(
        session, group_id=admin.group_id, admin_id=admin.user_id, user_id=user_id, role=body.role
    )
    return RoleResponse(user_id=user_id, role=body.role)


@router.delete("/groups/{group_id}/members/{user_id}", status_code=204)
async def remove_member(user_id: UUID, member: CurrentMember, session: DbSession, now: Now) -> None:
    """Any member may remove themselves, which is leaving. Removing another takes an admin."""
    await service.remove_member(
        session, group_id=member.group_id, admin_id=member.user_id, user_id=user_id, now=now
    )
