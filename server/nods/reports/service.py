from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, or_, update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.administration.service import remove_former_member, remove_member
from nods.database import execute
from nods.errors import ConflictError, InvalidInputError, NotFoundError, RateLimitError
from nods.events.service import build_user_event, publish_events
from nods.gifts.moderation import hide_gift
from nods.groups.access import find_member, get_member
from nods.groups.models import Membership
from nods.groups.service import lock_group_as_admin
from nods.ledger.models import Gift
from nods.reports.models import Report
from nods.reports.schemas import CreateReportBody, ReportAction
from nods.requests.models import GiftRequest
from nods.users.service import lock_current_user

MAX_REPORTS_PER_DAY = 20
DAY = timedelta(days=1)


async def get_reported_user_id(
    session: AsyncSession, *, reporter_id: UUID, body: CreateReportBody
) -> UUID:
    """Return who is responsible for the target, which the reporter must be able to see."""
    group_id, target_id = body.group_id, body.target_id
    if body.target_type == "gift":
        statement = select(Gift.from_user_id).where(Gift.group_id == group_id, Gift.id == target_id)
    elif body.target_type == "request":
        statement = select(GiftRequest.from_user_id).where(
            GiftRequest.group_id == group_id,
            GiftRequest.id == target_id,
            (GiftRequest.from_user_id == reporter_id) | (GiftRequest.to_user_id == reporter_id),
        )
    else:
        statement = select(Membership.user_id).where(
            Membership.group_id == group_id, Membership.user_id == target_id
        )

    user_id = (await session.exec(statement)).first()
    if user_id is None:
        raise NotFoundError(
            f"We couldn’t find that {body.target_type}.", code="report_target_not_found"
        )
    if user_id == reporter_id:
        raise InvalidInputError("You can’t report yourself.", code="self_report")
    return user_id


async def check_report_limit(session: AsyncSession, *, reporter_id: UUID, now: datetime) -> None:
    statement = select(func.count()).where(
        Report.reporter_id == reporter_id, Report.created_at > now - DAY
    )
    if (await session.exec(statement)).one() >= MAX_REPORTS_PER_DAY:
        raise RateLimitError(
            "You’ve sent a lot of reports today, so please try again tomorrow.",
            code="too_many_reports",
            retry_after_seconds=int(DAY.total_seconds()),
        )


async def publish_reports_changed(session: AsyncSession, *, group_id: UUID) -> None:
    """Address only the admins: an event for the group would reveal when a report was made."""
    admin_ids = await session.exec(
        select(Membership.user_id).where(
            Membership.group_id == group_id,
            Membership.state == "active",
            Membership.role == "admin",
        )
    )
    await publish_events(
        session,
        *(build_user_event(admin_id, "group_changed", group_id=group_id) for admin_id in admin_ids),
    )


async def create_report(
    session: AsyncSession, *, reporter_id: UUID, body: CreateReportBody, now: datetime
) -> Report:
    """Repeating an open report returns it, so that a retry is harmless."""
    await lock_current_user(session, user_id=reporter_id)
    await get_member(session, group_id=body.group_id, user_id=reporter_id)
    reported_user_id = await get_reported_user_id(session, reporter_id=reporter_id, body=body)
    comment = body.comment or None

    same_report = select(Report).where(
        Report.reporter_id == reporter_id,
        Report.group_id == body.group_id,
        Report.target_id == body.target_id,
        Report.comment == comment,
        Report.state == "open",
    )
    if report := (await session.exec(same_report)).first():
        return report

    await check_report_limit(session, reporter_id=reporter_id, now=now)
    report = Report(
        group_id=body.group_id,
        reporter_id=reporter_id,
        reported_user_id=reported_user_id,
        target_type=body.target_type,
        target_id=body.target_id,
        comment=comment,
        created_at=now,
        mail_due_at=now,
    )
    session.add(report)
    await publish_reports_changed(session, group_id=body.group_id)
    return report


async def resolve_report(
    session: AsyncSession,
    *,
    group_id: UUID,
    report_id: UUID,
    admin_id: UUID,
    action: ReportAction,
    now: datetime,
) -> None:
    """Apply `action`. A closed report accepts further actions, but is never reopened.

    A dismissal closes one report; any other action resolves all open reports of the same target.
    """
    await lock_group_as_admin(session, group_id=group_id, admin_id=admin_id)
    report = await session.get(Report, report_id)
    if report is None or report.group_id != group_id:
        raise NotFoundError("We couldn’t find that report.", code="report_not_found")

    if action == "dismiss":
        if report.state == "open":
            report.state = "dismissed"
    else:
        apply_action = hide_reported_gift if action == "hide_gift" else remove_reported_member
        await apply_action(session, report=report, admin_id=admin_id, now=now)
        await execute(
            session,
            update(Report)
            .where(col(Report.group_id) == group_id, col(Report.target_id) == report.target_id)
            .where(or_(col(Report.state) == "open", col(Report.id) == report_id))
            .values(state="resolved"),
        )
    await publish_reports_changed(session, group_id=group_id)


async def hide_reported_gift(
    session: AsyncSession, *, report: Report, admin_id: UUID, now: datetime
) -> None:
    if report.target_type != "gift":
        raise InvalidInputError(
            f"Invalid body.action='hide_gift': the report has targetType={report.target_type!r}.",
            code="invalid_report_action",
        )
    await hide_gift(
        session, group_id=report.group_id, gift_id=report.target_id, admin_id=admin_id, now=now
    )


async def remove_reported_member(
    session: AsyncSession, *, report: Report, admin_id: UUID, now: datetime
) -> None:
    """Also remove a member who has left, who could otherwise return by any invite."""
    group_id, user_id = report.group_id, report.reported_user_id
    if user_id == admin_id:
        raise ConflictError(
            "This report is about you, so another admin has to do that.", code="self_removal"
        )
    if await find_member(session, group_id=group_id, user_id=user_id):
        await remove_member(session, group_id=group_id, admin_id=admin_id, user_id=user_id, now=now)
    else:
        await remove_former_member(session, group_id=group_id, user_id=user_id, now=now)


async def erase_report_comments(session: AsyncSession, *, user_id: UUID) -> None:
    """Erase the comments by and about the user, either of which can name them."""
    await execute(
        session,
        update(Report)
        .where(or_(col(Report.reporter_id) == user_id, col(Report.reported_user_id) == user_id))
        .values(comment=None),
    )
