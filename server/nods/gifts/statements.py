"""The two statements of a gift's transaction, built once because they are the hottest writes."""

from sqlalchemy import ARRAY, Uuid, any_, bindparam, cast, column, exists, select, text
from sqlmodel import col

from nods.auth.sessions import IS_VALID_SESSION
from nods.database import CompiledStatement
from nods.events.service import EVENT_CHANNEL
from nods.groups.access import IS_ACTIVE_MEMBERSHIP
from nods.groups.models import Group, Membership
from nods.notifications.delivery import build_delivery_columns
from nods.users.models import User

# A concurrent request with the same key waits here for the first one's commit or rollback.
CLAIMED_KEY = (
    text("""
        INSERT INTO idempotency_keys (user_id, key, request_hash, gift_ids)
        SELECT id, :idempotency_key, :request_hash, :gift_ids FROM users WHERE id = :sender_id
        ON CONFLICT DO NOTHING
        RETURNING key
    """)
    .columns(column("key"))
    .cte("claimed_key")
)

# The subquery hides the array's length, for which PostgreSQL would otherwise plan each call anew.
USER_IDS = cast(select(bindparam("user_ids")).scalar_subquery(), ARRAY(Uuid))

# Claims the key, then locks the active members among `user_ids` in id order. Locking the
# memberships too makes PostgreSQL return their values as of the lock, not of the statement's start.
PARTICIPANTS_FOR_UPDATE = (
    select(
        exists(CLAIMED_KEY.select()).label("is_new_key"),
        col(User.id),
        col(User.display_name),
        col(User.photo_id),
        col(User.status_points),
        col(Membership.giving_balance),
        col(Membership.last_allowance_date),
        col(Group.time_zone),
        *build_delivery_columns("gift_received"),
    )
    .where(
        col(User.id) == any_(USER_IDS),
        col(Membership.user_id) == User.id,
        col(Membership.group_id) == bindparam("group_id"),
        IS_ACTIVE_MEMBERSHIP,
    )
    .order_by(col(User.id))
    .with_for_update(key_share=True, of=[User, Membership])
)
LOCK_PARTICIPANTS = CompiledStatement(PARTICIPANTS_FOR_UPDATE)
LOCK_PARTICIPANTS_IF_SIGNED_IN = CompiledStatement(
    PARTICIPANTS_FOR_UPDATE.where(exists().where(IS_VALID_SESSION))
)

# Returns no row, and changes nothing, if `ref` is taken. Lists arrive as lines of one string,
# because psycopg escapes array elements in Python.
RECORD_GIFT = CompiledStatement(f"""
    WITH gift AS (
        INSERT INTO gifts (
            id, ref, group_id, from_user_id, to_user_id, amount, reason, search_text, request_id,
            created_at
        )
        VALUES (
            :id, :ref, :group_id, :from_user_id, :to_user_id, :amount, :reason, :search_text,
            :request_id, :created_at
        )
        ON CONFLICT (ref) DO NOTHING
        RETURNING id, group_id, from_user_id, to_user_id, amount, created_at
    ), allowance AS (
        INSERT INTO allowance_credits (group_id, user_id, amount, allowance_date, created_at)
        SELECT group_id, from_user_id, :credited_amount, :last_allowance_date, created_at
        FROM gift WHERE :credited_amount > 0
    ), debit AS (
        UPDATE memberships
        SET giving_balance = giving_balance + :credited_amount - gift.amount,
            last_allowance_date = :last_allowance_date,
            given_amount = given_amount + gift.amount,
            given_count = given_count + 1
        FROM gift WHERE memberships.group_id = gift.group_id AND user_id = gift.from_user_id
    ), credit AS (
        UPDATE memberships
        SET received_balance = received_balance + gift.amount,
            received_count = received_count + 1
        FROM gift WHERE memberships.group_id = gift.group_id AND user_id = gift.to_user_id
    ), giver_points AS (
        UPDATE users SET status_points = status_points + :giver_points
        FROM gift WHERE users.id = gift.from_user_id
    ), recipient_points AS (
        UPDATE users SET status_points = status_points + :recipient_points
        FROM gift WHERE users.id = gift.to_user_id
    ), tags AS (
        INSERT INTO gift_tags (gift_id, group_id, created_at, folded_tag, tag)
        SELECT id, group_id, created_at, folded_tag, tag
        FROM gift, unnest(string_to_array(:folded_tags, chr(10)), string_to_array(:tags, chr(10)))
            AS spellings (folded_tag, tag)
    )
    SELECT pg_notify('{EVENT_CHANNEL}', payload)
    FROM gift, unnest(string_to_array(:events, chr(10))) AS payload
""")
