from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, FastAPI

from nods.auth.dependencies import CurrentCaller
from nods.context import Context, DbSession, Now, get_app_context
from nods.groups.dependencies import CurrentAdmin
from nods.reports import service, views
from nods.reports.operator_mail import RETRY_INTERVAL, send_due_report_mails
from nods.reports.schemas import CreateReportBody, ReportResponse, ResolveReportBody
from nods.schemas import Page


@asynccontextmanager
async def schedule_report_mail_job(app: FastAPI) -> AsyncIterator[None]:
    context = get_app_context(app)
    context.scheduler.add_job(
        send_due_report_mails,
        "interval",
        seconds=RETRY_INTERVAL.total_seconds(),
        args=[context],
        id="report_mail",
        misfire_grace_time=None,
    )
    yield


router = APIRouter(tags=["reports"], lifespan=schedule_report_mail_job)


@router.post("/reports")
async def create_report(
    body: CreateReportBody,
    caller: CurrentCaller,
    session: DbSession,
    context: Context,
    now: Now,
    background_tasks: BackgroundTasks,
) -> ReportResponse:
    """List the report for the group's admins and mail it to the operator."""
    report = await service.create_report(session, reporter_id=caller.user_id, body=body, now=now)
    background_tasks.add_task(send_due_report_mails, context)
    return await views.get_report(
        session, report_id=report.id, public_url=context.settings.public_url
    )


@router.get("/groups/{group_id}/reports")
async def list_reports(
    admin: CurrentAdmin, session: DbSession, context: Context
) -> Page[ReportResponse]:
    """One page of at most 200 reports: open ones first, then newest first."""
    reports = await views.list_reports(
        session, group_id=admin.group_id, public_url=context.settings.public_url
    )
    return Page[ReportResponse](items=reports)


@router.post("/groups/{group_id}/reports/{report_id}/resolve")
async def resolve_report(
    report_id: UUID,
    body: ResolveReportBody,
    admin: CurrentAdmin,
    session: DbSession,
    context: Context,
    now: Now,
) -> ReportResponse:
    await service.resolve_report(
        session,
        group_id=admin.group_id,
        report_id=report_id,
        admin_id=admin.user_id,
        action=body.action,
        now=now,
    )
    return await views.get_report(
        session, report_id=report_id, public_url=context.settings.public_url
    )
