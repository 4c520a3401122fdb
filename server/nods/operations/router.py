from typing import Literal

from fastapi import APIRouter
from sqlalchemy import literal, select

from nods.context import DbSession
from nods.database import execute
from nods.schemas import Schema

router = APIRouter(tags=["operations"])


class HealthResponse(Schema):
    status: Literal["ok"] = "ok"


@router.get("/healthz")
async def check_liveness() -> HealthResponse:
    """Succeeds while the worker runs. Makes no database call."""
    return HealthResponse()


@router.get("/readyz")
async def check_readiness(session: DbSession) -> HealthResponse:
    """Succeeds while the database answers."""
    await execute(session, select(literal(1)))
    return HealthResponse()
