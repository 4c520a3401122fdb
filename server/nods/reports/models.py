from datetime import datetime
from typing import Literal, get_args
from uuid import UUID, uuid4

from sqlalchemy import Index, Text, text
from sqlmodel import Field

from nods.ledger.models import build_membership_foreign_key
from nods.tables import TIMESTAMP, Table, build_choice_constraint

ReportTargetType = Literal["gift", "request", "member"]
ReportState = Literal["open", "dismissed", "resolved"]


class Report(Table, table=True):
    __tablename__ = "reports"
    __table_args__ = (
        build_membership_foreign_key("reporter_id"),
        build_membership_foreign_key("reported_user_id"),
        build_choice_constraint("target_type", get_args(ReportTargetType)),
        build_choice_constraint("state", get_args(ReportState)),
        Index(None, "group_id", "created_at"),
        Index(None, "mail_due_at", postgresql_where=text("mail_due_at IS NOT NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    group_id: UUID
    reporter_id: UUID = Field(index=True)
    # The member, or the author of the gift or request.
    reported_user_id: UUID = Field(index=True)
    target_type: ReportTargetType = Field(sa_type=Text)
    target_id: UUID
    comment: str | None = Field(sa_type=Text)
    state: ReportState = Field(default="open", sa_type=Text)
    created_at: datetime = Field(sa_type=TIMESTAMP)
    # When to next try mailing the operator. Null once the mail has been sent.
    mail_due_at: datetime | None = Field(sa_type=TIMESTAMP)
