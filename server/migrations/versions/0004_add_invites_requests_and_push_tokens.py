"""Add invites, requests and push tokens"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("invited_by", sa.Uuid(), nullable=False),
        sa.Column("is_created_by_admin", sa.Boolean(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("is_reusable", sa.Boolean(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("sent_count", sa.Integer(), nullable=False),
        sa.Column("join_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "state IN ('pending', 'accepted', 'cancelled')", name=op.f("invites_state_check")
        ),
        sa.ForeignKeyConstraint(["group_id"], ["groups.id"], name=op.f("invites_group_id_fkey")),
        sa.ForeignKeyConstraint(["invited_by"], ["users.id"], name=op.f("invites_invited_by_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("invites_pkey")),
        sa.UniqueConstraint("token", name=op.f("invites_token_key")),
    )
    op.create_index(
        op.f("invites_email_idx"),
        "invites",
        ["email"],
        postgresql_where=sa.text("email IS NOT NULL"),
    )
    op.create_index(
        op.f("invites_group_id_expires_at_idx"),
        "invites",
        ["group_id", "expires_at"],
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_index(op.f("invites_invited_by_idx"), "invites", ["invited_by"])
    op.create_table(
        "push_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Text(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "platform IN ('ios', 'android')", name=op.f("push_tokens_platform_check")
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_sessions.id"],
            name=op.f("push_tokens_session_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("push_tokens_user_id_fkey")),
        sa.PrimaryKeyConstraint("token", name=op.f("push_tokens_pkey")),
        sa.UniqueConstraint("session_id", name=op.f("push_tokens_session_id_key")),
    )
    op.create_index(op.f("push_tokens_user_id_idx"), "push_tokens", ["user_id"])
    op.create_table(
        "gift_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("from_user_id", sa.Uuid(), nullable=False),
        sa.Column("to_user_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("gift_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(state = 'paid') = (gift_id IS NOT NULL)",
            name=op.f("gift_requests_paid_has_gift_check"),
        ),
        sa.CheckConstraint(
            "state IN ('open', 'paid', 'declined', 'cancelled')",
            name=op.f("gift_requests_state_check"),
        ),
        sa.CheckConstraint("amount BETWEEN 1 AND 100", name=op.f("gift_requests_amount_check")),
        sa.CheckConstraint(
            "from_user_id <> to_user_id", name=op.f("gift_requests_distinct_users_check")
        ),
        sa.ForeignKeyConstraint(["gift_id"], ["gifts.id"], name=op.f("gift_requests_gift_id_fkey")),
        sa.ForeignKeyConstraint(
            ["group_id", "from_user_id"],
            ["memberships.group_id", "memberships.user_id"],
            name=op.f("gift_requests_group_id_from_user_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["group_id", "to_user_id"],
            ["memberships.group_id", "memberships.user_id"],
            name=op.f("gift_requests_group_id_to_user_id_fkey"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("gift_requests_pkey")),
        sa.UniqueConstraint("gift_id", name=op.f("gift_requests_gift_id_key")),
    )
    op.create_index(
        op.f("gift_requests_from_user_id_expires_at_idx"),
        "gift_requests",
        ["from_user_id", "expires_at"],
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(
        op.f("gift_requests_from_user_id_sequence_number_idx"),
        "gift_requests",
        ["from_user_id", "sequence_number"],
    )
    op.create_index(
        op.f("gift_requests_group_id_expires_at_idx"),
        "gift_requests",
        ["group_id", "expires_at"],
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(
        op.f("gift_requests_to_user_id_expires_at_idx"),
        "gift_requests",
        ["to_user_id", "expires_at"],
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(
        op.f("gift_requests_to_user_id_sequence_number_idx"),
        "gift_requests",
        ["to_user_id", "sequence_number"],
    )


def downgrade() -> None:
    op.drop_table("gift_requests")
    op.drop_table("push_tokens")
    op.drop_table("invites")
