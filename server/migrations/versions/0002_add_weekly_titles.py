"""Add weekly titles"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "weekly_titles",
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("value", sa.Integer(), nullable=False),
        sa.Column("week_ended_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "title IN ('Most Generous', 'Most Thankers')", name=op.f("weekly_titles_title_check")
        ),
        sa.CheckConstraint("value > 0", name=op.f("weekly_titles_value_check")),
        sa.ForeignKeyConstraint(
            ["group_id", "user_id"],
            ["memberships.group_id", "memberships.user_id"],
            name=op.f("weekly_titles_group_id_user_id_fkey"),
        ),
        sa.PrimaryKeyConstraint("group_id", "week_start", "title", name=op.f("weekly_titles_pkey")),
    )
    op.create_index(
        op.f("weekly_titles_group_id_user_id_idx"), "weekly_titles", ["group_id", "user_id"]
    )


def downgrade() -> None:
    op.drop_table("weekly_titles")
