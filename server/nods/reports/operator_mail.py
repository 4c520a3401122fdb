"""Mails each report to the operator, retrying until the mail server accepts it."""

from datetime import timedelta
from textwrap import indent

import structlog
from sqlalchemy import update
from sqlmodel import col, select

from nods.context import AppContext
from nods.database import execute
from nods.groups.models import Group
from nods.mail import Mail, MailError
from nods.reports.models import Report
from nods.reports.schemas import ReportResponse
from nods.reports.views import get_report

RETRY_INTERVAL = timedelta(minutes=5)

logger = structlog.get_logger()


def build_report_mail(report: ReportResponse, *, group: Group, to: str) -> Mail:
    lines = [
        f"A {report.target_type} was reported in Nods. The group’s admins can see this report too.",
        "",
        f"Group: {group.name} ({group.id})",
        f"Reported member: {report.reported_user.display_name} ({report.reported_user.id})",
        f"Reported by: {report.reporter.display_name} ({report.reporter.id})",
        f"Target: {report.target_type} {report.target_id}",
        f"Report: {report.id}, {report.created_at:%Y-%m-%d %H:%M} UTC",
    ]
    for heading, user_text in (("Reported text", report.reason), ("Comment", report.comment)):
        if user_text:
            lines += ["", f"{heading}:", indent(user_text, "> ")]
    subject = f"Nods report: a {report.target_type} in {group.name}"
    return Mail(to=to, subject=subject, text="\n".join(lines))


async def send_next_report_mail(context: AppContext) -> bool:
    """Return whether a mail was sent.

    Postponing `mail_due_at` claims the report, so no lock or connection is held during SMTP.
    """
    now = context.clock.now()
    next_due_report = (
        select(Report, Group)
        .where(Report.group_id == Group.id, col(Report.mail_due_at) <= now)
        .order_by(col(Report.mail_due_at))
        .limit(1)
        .with_for_update(of=Report, skip_locked=True)
    )
    async with context.database.open_transaction() as session:
        row = (await session.exec(next_due_report)).first()
        if row is None:
            return False
        report, group = row
        report.mail_due_at = now + RETRY_INTERVAL
        view = await get_report(
            session, report_id=report.id, public_url=context.settings.public_url
        )

    try:
        await context.mailer.send(
            build_report_mail(view, group=group, to=context.settings.operator_email)
        )
    except MailError as error:
        logger.warning("report_mail_failed", report_id=str(report.id), error=str(error))
        return False

    async with context.database.open_transaction() as session:
        await execute(
            session, update(Report).where(col(Report.id) == report.id).values(mail_due_at=None)
        )
    return True


async def send_due_report_mails(context: AppContext) -> None:
    while await send_next_report_mail(context):
        pass
