"""Add device credentials, photos, wallet passes and reports"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "device_credentials",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("credential_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("device_credentials_user_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("device_credentials_pkey")),
        sa.UniqueConstraint("credential_hash", name=op.f("device_credentials_credential_hash_key")),
    )
    op.create_index(
        op.f("device_credentials_user_id_idx"), "device_credentials", ["user_id"], unique=False
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("photos_user_id_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("photos_pkey")),
        sa.UniqueConstraint("user_id", name=op.f("photos_user_id_key")),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("reported_user_id", sa.Uuid(), nullable=False),
        sa.Column("target_type", sa.Text(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("mail_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "state IN ('open', 'dismissed', 'resolved')", name=op.f("reports_state_check")
        ),
        sa.CheckConstraint(
            "target_type IN ('gift', 'request', 'member')", name=op.f("reports_target_type_check")
        ),
        sa.ForeignKeyConstraint(
            ["group_id", "reported_user_id"],
            ["memberships.group_id", "memberships.user_id"],
            name=op.f("reports_group_id_reported_user_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["group_id", "reporter_id"],
            ["memberships.group_id", "memberships.user_id"],
            name=op.f("reports_group_id_reporter_id_fkey"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("reports_pkey")),
    )
    op.create_index(
        op.f("reports_group_id_created_at_idx"), "reports", ["group_id", "created_at"], unique=False
    )
    op.create_index(
        op.f("reports_mail_due_at_idx"),
        "reports",
        ["mail_due_at"],
        unique=False,
        postgresql_where=sa.text("mail_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("reports_reported_user_id_idx"), "reports", ["reported_user_id"], unique=False
    )
    op.create_index(op.f("reports_reporter_id_idx"), "reports", ["reporter_id"], unique=False)
    op.create_table(
        "wallet_passes",
        sa.Column("serial_number", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("authentication_token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id", "user_id"],
            ["memberships.group_id", "memberships.user_id"],
            name=op.f("wallet_passes_group_id_user_id_fkey"),
        ),
        sa.PrimaryKeyConstraint("serial_number", name=op.f("wallet_passes_pkey")),
        sa.UniqueConstraint("user_id", "group_id", name=op.f("wallet_passes_user_id_group_id_key")),
    )
    op.create_table(
        "pass_registrations",
        sa.Column("device_id", sa.Text(), nullable=False),
        sa.Column("serial_number", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["serial_number"],
            ["wallet_passes.serial_number"],
            name=op.f("pass_registrations_serial_number_fkey"),
        ),
        sa.PrimaryKeyConstraint("device_id", "serial_number", name=op.f("pass_registrations_pkey")),
    )
    op.create_index(
        op.f("pass_registrations_serial_number_idx"),
        "pass_registrations",
        ["serial_number"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_table("pass_registrations")
    op.drop_table("wallet_passes")
    op.drop_table("reports")
    op.drop_table("photos")
    op.drop_table("device_credentials")
