from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from sqlalchemy import exists

from nods.auth.dependencies import BearerCredentials, identify_caller, limit_write_rate
from nods.auth.sessions import IS_VALID_SESSION, check_session
from nods.context import DbSession, get_app_context
from nods.database import CompiledStatement
from nods.groups.access import SELECT_MEMBER, GroupNotFoundError, Member, require_admin

SELECT_SIGNED_IN_MEMBER = CompiledStatement(SELECT_MEMBER.where(exists().where(IS_VALID_SESSION)))


async def get_current_member(
    request: Request, group_id: UUID, credentials: BearerCredentials, session: DbSession
) -> Member:
    """Check the session and the membership of the path's `group_id` in one query."""
    caller = await identify_caller(request, credentials)
    now = get_app_context(request.app).clock.now()
    parameters = {
        "group_id": group_id,
        "user_id": caller.user_id,
        "session_id": caller.session_id,
        "now": now,
    }
    rows = await SELECT_SIGNED_IN_MEMBER.fetch_rows(session, parameters)
    if not rows:
        await check_session(session, caller=caller, now=now)
        raise GroupNotFoundError
    limit_write_rate(request, caller)
    return Member(*rows[0])


CurrentMember = Annotated[Member, Depends(get_current_member)]


async def get_current_admin(member: CurrentMember) -> Member:
    require_admin(member.role)
    return member


CurrentAdmin = Annotated[Member, Depends(get_current_admin)]
