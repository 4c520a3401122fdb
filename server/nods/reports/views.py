from typing import Any
from uuid import UUID

from sqlalchemy import Row, text
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.database import execute
from nods.reports.schemas import ReportResponse
from nods.users.schemas import build_person

MAX_LISTED_REPORTS = 200

REPORTS_QUERY = """
    SELECT
        reports.*,
        reporter.display_name AS reporter_name, reporter.photo_id AS reporter_photo_id,
        reported.display_name AS reported_name, reported.photo_id AS reported_photo_id,
        CASE target_type
            WHEN 'gift' THEN (SELECT reason FROM gifts WHERE id = target_id)
            WHEN 'request' THEN (SELECT reason FROM gift_requests WHERE id = target_id)
        END AS reason
    FROM reports
    JOIN users AS reporter ON reporter.id = reporter_id
    JOIN users AS reported ON reported.id = reported_user_id
"""
SELECT_REPORT = text(f"{REPORTS_QUERY} WHERE reports.id = :report_id")
SELECT_GROUP_REPORTS = text(f"""
    {REPORTS_QUERY} WHERE group_id = :group_id
    ORDER BY state = 'open' DESC, reports.created_at DESC, reports.id LIMIT {MAX_LISTED_REPORTS}
""")


def build_report(row: Row[Any], public_url: str) -> ReportResponse:
    return ReportResponse(
        id=row.id,
        target_type=row.target_type,
        target_id=row.target_id,
        reporter=build_person(
            row.reporter_id, row.reporter_name, row.reporter_photo_id, public_url
        ),
        reported_user=build_person(
            row.reported_user_id, row.reported_name, row.reported_photo_id, public_url
        ),
        reason=row.reason,
        comment=row.comment,
        state=row.state,
        created_at=row.created_at,
    )


async def get_report(session: AsyncSession, *, report_id: UUID, public_url: str) -> ReportResponse:
    rows = await execute(session, SELECT_REPORT, {"report_id": report_id})
    return build_report(rows.one(), public_url)


async def list_reports(
    session: AsyncSession, *, group_id: UUID, public_url: str
) -> list[ReportResponse]:
    rows = await execute(session, SELECT_GROUP_REPORTS, {"group_id": group_id})
    return [build_report(row, public_url) for row in rows]
