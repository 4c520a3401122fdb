"""Groups and member lists as one viewer sees them. Nothing here writes."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, text
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.clock import get_first_instant, get_local_date
from nods.database import execute
from nods.groups.access import GroupNotFoundError
from nods.groups.schemas import GroupResponse, LatestGift, MemberResponse
from nods.ledger.allowance import compute_allowance, compute_next_allowance
from nods.text import fold_text
from nods.users.schemas import Person, build_person, build_photo_url

# Each person is a JSON array for parse_person.
GROUPS_QUERY = """
    SELECT
        groups.id, groups.name, groups.time_zone, groups.leaderboard_on,
        groups.invites_admin_only, viewer.role, viewer.is_muted, viewer.giving_balance,
        viewer.received_balance, viewer.last_allowance_date, latest_gift.*,
        (
            SELECT count(*) FROM memberships WHERE group_id = groups.id AND state = 'active'
        ) AS member_count,
        (
            SELECT count(*) FROM reports
            WHERE viewer.role = 'admin' AND group_id = groups.id AND state = 'open'
        ) AS open_report_count,
        (
            SELECT json_agg(json_build_array(id, display_name, photo_id) ORDER BY joined_at, id)
            FROM (
                SELECT user_id, joined_at FROM memberships
                WHERE group_id = groups.id AND state = 'active'
                ORDER BY joined_at, user_id LIMIT 3
            ) AS earliest
            JOIN users ON users.id = earliest.user_id
        ) AS member_previews,
        ARRAY(
            SELECT DISTINCT first_name
            FROM (
                SELECT first_name, count(*) OVER (PARTITION BY lower(first_name)) AS holder_count
                FROM memberships
                JOIN users ON users.id = memberships.user_id,
                split_part(users.display_name, ' ', 1) AS first_name
                WHERE memberships.group_id = groups.id
            ) AS first_names
            WHERE holder_count > 1 ORDER BY first_name
        ) AS shared_first_names,
        ARRAY(
            SELECT user_id FROM memberships
            WHERE group_id = groups.id AND state <> 'active' AND received_count > 0
            ORDER BY user_id
        ) AS former_recipient_ids
    FROM memberships AS viewer
    JOIN groups ON groups.id = viewer.group_id AND groups.deleted_at IS NULL
    LEFT JOIN LATERAL (
        SELECT
            json_build_array(giver.id, giver.display_name, giver.photo_id) AS giver,
            json_build_array(recipient.id, recipient.display_name, recipient.photo_id) AS recipient,
            gift.reason,
            gift.created_at AS gift_created_at,
            EXISTS (SELECT FROM hidden_gifts WHERE gift_id = gift.id) AS is_hidden
        FROM (
            SELECT * FROM gifts WHERE group_id = groups.id
            ORDER BY created_at DESC, sequence_number DESC LIMIT 1
        ) AS gift
        JOIN users AS giver ON giver.id = gift.from_user_id
        JOIN users AS recipient ON recipient.id = gift.to_user_id
    ) AS latest_gift ON true
    WHERE viewer.user_id = :viewer_id AND viewer.state = 'active'
"""
SELECT_GROUPS = text(
    f"{GROUPS_QUERY} ORDER BY greatest(gift_created_at, viewer.joined_at) DESC, groups.name"
)
SELECT_GROUP = text(f"{GROUPS_QUERY} AND viewer.group_id = :group_id")

SELECT_MEMBERS = text("""
    SELECT
        users.id, users.display_name, users.photo_id, memberships.role, memberships.joined_at,
        thanks.last_thanked_at
    FROM memberships
    JOIN users ON users.id = memberships.user_id
    LEFT JOIN (
        SELECT to_user_id, max(created_at) AS last_thanked_at FROM gifts
        WHERE group_id = :group_id AND from_user_id = :viewer_id
        GROUP BY to_user_id
    ) AS thanks ON thanks.to_user_id = users.id
    WHERE memberships.group_id = :group_id AND memberships.state = 'active'
    ORDER BY users.id
""")


def parse_person(values: list[Any], public_url: str) -> Person:
    user_id, display_name, photo_id = values
    return build_person(user_id, display_name, photo_id, public_url)


def build_latest_gift(row: Row[Any], public_url: str) -> LatestGift | None:
    if row.gift_created_at is None:
        return None
    return LatestGift(
        from_user=parse_person(row.giver, public_url),
        to_user=parse_person(row.recipient, public_url),
        reason=row.reason,
        is_hidden=row.is_hidden,
        created_at=row.gift_created_at,
    )


def build_group(row: Row[Any], now: datetime, public_url: str) -> GroupResponse:
    today = get_local_date(now, row.time_zone)
    allowance = compute_allowance(row.giving_balance, row.last_allowance_date, today)
    next_allowance_date, next_allowance_amount = compute_next_allowance(allowance)
    return GroupResponse(
        id=row.id,
        name=row.name,
        time_zone=row.time_zone,
        today=today,
        day_ends_at=get_first_instant(today + timedelta(days=1), row.time_zone),
        leaderboard_on=row.leaderboard_on,
        invites_admin_only=row.invites_admin_only,
        member_count=row.member_count,
        viewer_role=row.role,
        is_muted=row.is_muted,
        open_report_count=row.open_report_count,
        giving_balance=allowance.giving_balance,
        received_balance=row.received_balance,
        next_allowance_date=next_allowance_date,
        next_allowance_amount=next_allowance_amount,
        member_previews=[parse_person(person, public_url) for person in row.member_previews],
        latest_gift=build_latest_gift(row, public_url),
        shared_first_names=row.shared_first_names,
        former_recipient_ids=row.former_recipient_ids,
    )


async def list_groups(
    session: AsyncSession, *, viewer_id: UUID, now: datetime, public_url: str
) -> list[GroupResponse]:
    """Return the viewer's groups, most recently active first."""
    rows = await execute(session, SELECT_GROUPS, {"viewer_id": viewer_id})
    return [build_group(row, now, public_url) for row in rows]


async def get_group(
    session: AsyncSession, *, group_id: UUID, viewer_id: UUID, now: datetime, public_url: str
) -> GroupResponse:
    parameters = {"group_id": group_id, "viewer_id": viewer_id}
    row = (await execute(session, SELECT_GROUP, parameters)).first()
    if row is None:
        raise GroupNotFoundError
    return build_group(row, now, public_url)


async def list_members(
    session: AsyncSession, *, group_id: UUID, viewer_id: UUID, public_url: str
) -> list[MemberResponse]:
    """Return the active members by name, ignoring case and accents."""
    rows = await execute(session, SELECT_MEMBERS, {"group_id": group_id, "viewer_id": viewer_id})
    members = [
        MemberResponse(
            user_id=user_id,
            display_name=display_name,
            photo_url=build_photo_url(photo_id, public_url),
            role=role,
            joined_at=joined_at,
            last_thanked_at=last_thanked_at,
        )
        for user_id, display_name, photo_id, role, joined_at, last_thanked_at in rows
    ]
    return sorted(members, key=lambda member: fold_text(member.display_name))
