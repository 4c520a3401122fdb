from uuid import UUID

from pydantic import StrictBool

from nods.groups.models import Role
from nods.groups.schemas import GroupName, TimeZone
from nods.schemas import Schema


class UpdateGroupBody(Schema):
    name: GroupName | None = None
    time_zone: TimeZone | None = None
    invites_admin_only: StrictBool | None = None


class SetRoleBody(Schema):
    role: Role


class RoleResponse(Schema):
    user_id: UUID
    role: Role
