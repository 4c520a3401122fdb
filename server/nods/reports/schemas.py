from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from nods.reports.models import ReportState, ReportTargetType
from nods.schemas import Schema, constrain_text
from nods.users.schemas import Person

ReportAction = Literal["dismiss", "hide_gift", "remove_member"]
Comment = Annotated[
    str, constrain_text("Your comment", min_length=0, max_length=500, allow_line_breaks=True)
]


class CreateReportBody(Schema):
    group_id: UUID
    target_type: ReportTargetType
    target_id: UUID
    comment: Comment | None = None


class ResolveReportBody(Schema):
    action: ReportAction


class ReportResponse(Schema):
    id: UUID
    target_type: ReportTargetType
    target_id: UUID
    reporter: Person
    reported_user: Person
    reason: str | None = Field(description="The reported gift's or request's reason.")
    comment: str | None
    state: ReportState
    created_at: datetime
