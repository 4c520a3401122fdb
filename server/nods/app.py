from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from fastapi import FastAPI

from nods.accounts.router import router as accounts_router
from nods.administration.router import router as administration_router
from nods.auth.router import router as auth_router
from nods.blocks.router import router as blocks_router
from nods.clock import Clock
from nods.context import AppContext, get_app_context
from nods.credentials.router import router as credentials_router
from nods.database import Database
from nods.error_handlers import add_error_handlers
from nods.exports.router import router as exports_router
from nods.gifts.router import router as gifts_router
from nods.groups.router import router as groups_router
from nods.insights.router import router as insights_router
from nods.invites.router import router as invites_router
from nods.mail import Mailer
from nods.notifications.gateway import PushGateway
from nods.notifications.router import router as notifications_router
from nods.operations.router import router as operations_router
from nods.operations.setup import install_operations
from nods.pages.router import router as pages_router
from nods.photos.router import router as photos_router
from nods.rankings.router import router as rankings_router
from nods.rate_limit import WriteRateLimiter
from nods.reports.router import router as reports_router
from nods.requests.router import router as requests_router
from nods.schemas import ErrorResponse
from nods.settings import Settings
from nods.sockets.router import router as sockets_router
from nods.wallet.router import router as wallet_router

# Routes are matched in order, so the busiest come first.
ROUTERS = (
    gifts_router,
    groups_router,
    requests_router,
    accounts_router,
    auth_router,
    credentials_router,
    blocks_router,
    notifications_router,
    sockets_router,
    invites_router,
    rankings_router,
    photos_router,
    administration_router,
    insights_router,
    wallet_router,
    exports_router,
    reports_router,
    pages_router,
    operations_router,
)


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    """Enclose the routers' own lifespans, which may use the database and add scheduler jobs."""
    context = get_app_context(app)
    context.scheduler.start(paused=not context.settings.jobs_enabled)
    try:
        yield
    finally:
        context.scheduler.shutdown()
        await context.database.close()


def create_api() -> FastAPI:
    """Create the routes alone, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Nods API",
        version="1.1.1",
        lifespan=run_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        # Both pages load their scripts from a third-party CDN.
        docs_url=None,
        redoc_url=None,
        # OpenTelemetry is not used, and looking for its providers costs time on every request.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(
    settings: Settings, *, clock: Clock, mailer: Mailer, push_gateway: PushGateway | None
) -> FastAPI:
    app = create_api()
    app.state.context = AppContext(
        settings=settings,
        database=Database(settings),
        clock=clock,
        mailer=mailer,
        scheduler=AsyncIOScheduler(timezone=UTC),
        write_rate_limiter=WriteRateLimiter(settings.max_writes_per_minute),
    )
    app.state.push_gateway = push_gateway
    install_operations(app, settings)
    return app
