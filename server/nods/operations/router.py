import asyncio
import secrets
from typing import Literal

from fastapi import APIRouter, HTTPException, Response
from prometheus_client import CONTENT_TYPE_LATEST
from sqlalchemy import literal, select

from nods.auth.dependencies import BearerCredentials
from nods.context import Context, DbSession
from nods.database import execute
from nods.errors import UnauthorizedError
from nods.operations.cleanup import schedule_cleanup_job
from nods.operations.metrics import render_metrics
from nods.schemas import Schema

router = APIRouter(tags=["operations"], lifespan=schedule_cleanup_job)


class HealthResponse(Schema):
    status: Literal["ok"] = "ok"


@router.get("/healthz")
async def check_liveness() -> HealthResponse:
    """Succeed while the worker runs. Make no database call."""
    return HealthResponse()


@router.get("/readyz")
async def check_readiness(session: DbSession) -> HealthResponse:
    """Succeed while the database answers."""
    await execute(session, select(literal(1)))
    return HealthResponse()


@router.get("/metrics", include_in_schema=False)
async def get_metrics(credentials: BearerCredentials, context: Context) -> Response:
    expected_token = context.settings.metrics_token
    if expected_token is None:
        raise HTTPException(status_code=404)
    if credentials is None or not secrets.compare_digest(
        credentials.credentials.encode(), expected_token.get_secret_value().encode()
    ):
        raise UnauthorizedError(
            "The bearer token does not match METRICS_TOKEN.", code="invalid_metrics_token"
        )
    return Response(await asyncio.to_thread(render_metrics), media_type=CONTENT_TYPE_LATEST)
