"""Create the core tables"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    op.create_table(
        "challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("purpose", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("client_address", sa.Text(), nullable=False),
        sa.Column("is_known_address", sa.Boolean(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("wrong_attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "purpose IN ('sign_in', 'delete_account')", name=op.f("challenges_purpose_check")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("challenges_pkey")),
    )
    op.create_index(
        op.f("challenges_client_address_created_at_idx"),
        "challenges",
        ["client_address", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("challenges_email_created_at_idx"), "challenges", ["email", "created_at"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("needs_display_name", sa.Boolean(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("status_points", sa.Integer(), nullable=False),
        sa.Column("celebrated_tier", sa.Text(), nullable=False),
        sa.Column("app_lock", sa.Boolean(), nullable=False),
        sa.Column("notify_gift_received", sa.Boolean(), nullable=False),
        sa.Column("notify_request_received", sa.Boolean(), nullable=False),
        sa.Column("notify_request_declined", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "celebrated_tier IN ('Member', 'Silver', 'Gold', 'Platinum', 'Black')",
            name=op.f("users_celebrated_tier_check"),
        ),
        sa.CheckConstraint("status_points >= 0", name=op.f("users_status_points_check")),
        sa.PrimaryKeyConstraint("id", name=op.f("users_pkey")),
    )
    op.create_index(
        op.f("users_email_idx"),
        "users",
        ["email"],
        unique=True,
        postgresql_where=sa.text("email IS NOT NULL"),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("auth_sessions_user_id_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("auth_sessions_pkey")),
    )
    op.create_index(op.f("auth_sessions_user_id_idx"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("blocks_distinct_users_check")),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("blocks_blocked_id_fkey")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("blocks_blocker_id_fkey")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("blocks_pkey")),
    )
    op.create_table(
        "groups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("leaderboard_on", sa.Boolean(), nullable=False),
        sa.Column("invites_admin_only", sa.Boolean(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("groups_created_by_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("groups_pkey")),
    )
    op.create_table(
        "idempotency_keys",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("gift_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("idempotency_keys_user_id_fkey")
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("idempotency_keys_pkey")),
    )
    op.create_table(
        "known_addresses",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("client_address", sa.Text(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("known_addresses_user_id_fkey")
        ),
        sa.PrimaryKeyConstraint("user_id", "client_address", name=op.f("known_addresses_pkey")),
    )
    op.create_table(
        "memberships",
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("giving_balance", sa.Integer(), nullable=False),
        sa.Column("received_balance", sa.Integer(), nullable=False),
        sa.Column("last_allowance_date", sa.Date(), nullable=False),
        sa.Column("given_count", sa.Integer(), nullable=False),
        sa.Column("given_amount", sa.Integer(), nullable=False),
        sa.Column("received_count", sa.Integer(), nullable=False),
        sa.Column("is_muted", sa.Boolean(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("role IN ('admin', 'member')", name=op.f("memberships_role_check")),
        sa.CheckConstraint(
            "state IN ('active', 'left', 'removed')", name=op.f("memberships_state_check")
        ),
        sa.CheckConstraint(
            "giving_balance BETWEEN 0 AND 500", name=op.f("memberships_giving_balance_check")
        ),
        sa.CheckConstraint(
            "received_balance >= 0", name=op.f("memberships_received_balance_check")
        ),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("memberships_group_id_fkey")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("memberships_user_id_fkey")),
        sa.PrimaryKeyConstraint("group_id", "user_id", name=op.f("memberships_pkey")),
    )
    op.create_index(op.f("memberships_user_id_idx"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "allowance_credits",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("allowance_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("allowance_credits_amount_check")),
        sa.ForeignKeyConstraint(
            ["group_id", "user_id"],
            ["memberships.group_id", "memberships.user_id"],
            name=op.f("allowance_credits_group_id_user_id_fkey"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("allowance_credits_pkey")),
    )
    op.create_table(
        "gifts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("ref", sa.Text(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("from_user_id", sa.Uuid(), nullable=False),
        sa.Column("to_user_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount BETWEEN 1 AND 100", name=op.f("gifts_amount_check")),
        sa.CheckConstraint("from_user_id <> to_user_id", name=op.f("gifts_distinct_users_check")),
        sa.ForeignKeyConstraint(
            ["group_id", "from_user_id"],
            ["memberships.group_id", "memberships.user_id"],
            name=op.f("gifts_group_id_from_user_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["group_id", "to_user_id"],
            ["memberships.group_id", "memberships.user_id"],
            name=op.f("gifts_group_id_to_user_id_fkey"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("gifts_pkey")),
        sa.UniqueConstraint("ref", name=op.f("gifts_ref_key")),
    )
    op.create_index(
        "gifts_feed_idx",
        "gifts",
        ["group_id", "created_at", "sequence_number"],
        unique=False,
        postgresql_include=["from_user_id", "amount"],
    )
    op.create_index(
        "gifts_given_idx",
        "gifts",
        ["group_id", "from_user_id", "created_at", "sequence_number"],
        unique=False,
        postgresql_include=["to_user_id"],
    )
    op.create_index(
        "gifts_received_idx",
        "gifts",
        ["group_id", "to_user_id", "created_at", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("gifts_request_id_idx"),
        "gifts",
        ["request_id"],
        unique=True,
        postgresql_where=sa.text("request_id IS NOT NULL"),
    )
    op.create_index(
        "gifts_search_idx",
        "gifts",
        ["group_id", "search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 512},
    )
    op.create_table(
        "gift_tags",
        sa.Column("gift_id", sa.Uuid(), nullable=False),
        sa.Column("folded_tag", sa.Text(), nullable=False),
        sa.Column("tag", sa.Text(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["gift_id"], ["gifts.id"], name=op.f("gift_tags_gift_id_fkey")),
        sa.PrimaryKeyConstraint("gift_id", "folded_tag", name=op.f("gift_tags_pkey")),
    )
    op.create_index(
        op.f("gift_tags_group_id_created_at_idx"),
        "gift_tags",
        ["group_id", "created_at"],
        unique=False,
        postgresql_include=["folded_tag", "tag"],
    )
    op.create_table(
        "hidden_gifts",
        sa.Column("gift_id", sa.Uuid(), nullable=False),
        sa.Column("hidden_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["gift_id"], ["gifts.id"], name=op.f("hidden_gifts_gift_id_fkey")),
        sa.ForeignKeyConstraint(
            ["hidden_by"], ["users.id"], name=op.f("hidden_gifts_hidden_by_fkey")
        ),
        sa.PrimaryKeyConstraint("gift_id", name=op.f("hidden_gifts_pkey")),
    )
    op.create_table(
        "reactions",
        sa.Column("gift_id", sa.Uuid(), nullable=False),
        sa.Column("emoji", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "emoji IN ('❤️', '👏', '🙌', '🎉', '😂', '💪')", name=op.f("reactions_emoji_check")
        ),
        sa.ForeignKeyConstraint(["gift_id"], ["gifts.id"], name=op.f("reactions_gift_id_fkey")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("reactions_user_id_fkey")),
        sa.PrimaryKeyConstraint("gift_id", "emoji", "user_id", name=op.f("reactions_pkey")),
    )
    op.create_index(op.f("reactions_user_id_idx"), "reactions", ["user_id"], unique=False)
    op.execute(
        """
        CREATE FUNCTION reject_gift_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION '% rejected: gift % is immutable', TG_OP, OLD.id;
        END $$
        """
    )
    op.execute(
        "CREATE TRIGGER gifts_immutable BEFORE UPDATE OR DELETE ON gifts"
        " FOR EACH ROW EXECUTE FUNCTION reject_gift_change()"
    )


def downgrade() -> None:
    op.drop_table("reactions")
    op.drop_table("hidden_gifts")
    op.drop_table("gift_tags")
    op.drop_table("gifts")
    op.drop_table("allowance_credits")
    op.drop_table("memberships")
    op.drop_table("known_addresses")
    op.drop_table("idempotency_keys")
    op.drop_table("groups")
    op.drop_table("blocks")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_table("challenges")
    op.execute("DROP FUNCTION reject_gift_change")
