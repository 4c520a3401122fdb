from datetime import date
from typing import Annotated

from fastapi import APIRouter, Query

from nods.context import Context, DbSession, Now
from nods.groups.dependencies import CurrentAdmin, CurrentMember
from nods.groups.schemas import GroupResponse
from nods.groups.views import get_group
from nods.rankings import leaderboard, titles
from nods.rankings.job import schedule_titles_job
from nods.rankings.schemas import (
    LeaderboardPeriod,
    LeaderboardResponse,
    SetLeaderboardModeBody,
    TitlesResponse,
)

router = APIRouter(tags=["rankings"], lifespan=schedule_titles_job)


@router.get("/groups/{group_id}/leaderboard")
async def get_leaderboard(
    member: CurrentMember,
    session: DbSession,
    context: Context,
    now: Now,
    period: LeaderboardPeriod = "week",
) -> LeaderboardResponse:
    return await leaderboard.get_leaderboard(
        session,
        member=member,
        period=period,
        now=now,
        public_url=context.settings.public_url,
    )


@router.post("/groups/{group_id}/leaderboard")
async def set_leaderboard_mode(
    body: SetLeaderboardModeBody,
    admin: CurrentAdmin,
    session: DbSession,
    context: Context,
    now: Now,
) -> GroupResponse:
    await leaderboard.set_leaderboard_mode(
        session, group_id=admin.group_id, admin_id=admin.user_id, leaderboard_on=body.leaderboard_on
    )
    return await get_group(
        session,
        group_id=admin.group_id,
        viewer_id=admin.user_id,
        now=now,
        public_url=context.settings.public_url,
    )


@router.get("/groups/{group_id}/titles")
async def list_titles(
    member: CurrentMember,
    session: DbSession,
    context: Context,
    now: Now,
    day: Annotated[
        date | None, Query(alias="weekStart", description="Any day of the week; default last week.")
    ] = None,
) -> TitlesResponse:
    return await titles.list_titles(
        session,
        member=member,
        day=day,
        now=now,
        public_url=context.settings.public_url,
    )
