"""Builds a group of new users in a given state, for one end-to-end test."""

import secrets
from datetime import datetime, timedelta
from itertools import product
from typing import Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.demo_data import DISPLAY_NAMES
from dev.gifts import create_gifts
from nods.auth.sessions import start_session
from nods.clock import get_local_date
from nods.gifts.orders import GiftOrder
from nods.gifts.schemas import Amount, Reason
from nods.groups.models import Group, Membership
from nods.groups.schemas import GroupName, TimeZone
from nods.groups.service import MAX_MEMBERS_PER_GROUP, add_member, create_group
from nods.ledger.allowance import MAX_GIVING_BALANCE, WEEKDAY_ALLOWANCE, get_latest_weekday
from nods.rankings.titles import award_group_titles
from nods.schemas import Schema
from nods.settings import Settings
from nods.users.models import User
from nods.users.schemas import DisplayName
from nods.users.service import create_user
from nods.users.tiers import get_tier


class ScenarioMember(Schema):
    """The values that hold once the scenario's gifts have been made."""

    display_name: DisplayName
    giving_balance: int = Field(default=WEEKDAY_ALLOWANCE, ge=0, le=MAX_GIVING_BALANCE)
    received_balance: int | None = Field(default=None, ge=0)
    status_points: int | None = Field(default=None, ge=0)
    weekdays_owed: int = Field(default=0, ge=0, le=1000)


class ScenarioGift(Schema):
    from_index: int = Field(ge=0)
    to_index: int = Field(ge=0)
    amount: Amount
    reason: Reason
    days_ago: float = Field(default=0, ge=0, le=3650)


class Scenario(Schema):
    group_name: GroupName = "Harbour Café"
    time_zone: TimeZone = "UTC"
    leaderboard_on: bool = False
    members: list[ScenarioMember] = Field(min_length=1)
    gifts: list[ScenarioGift] = Field(default_factory=list)
    extra_member_count: int = Field(default=0, ge=0, lt=MAX_MEMBERS_PER_GROUP)

    @model_validator(mode="after")
    def check_gift_indexes(self) -> Self:
        for gift in self.gifts:
            if (index := max(gift.from_index, gift.to_index)) >= len(self.members):
                raise ValueError(f"member index {index} is out of range")
        return self


class CreatedGroup(Schema):
    id: UUID
    name: str


class CreatedMember(Schema):
    id: UUID
    email: str
    display_name: str
    token: str


class ScenarioResponse(Schema):
    group: CreatedGroup
    members: list[CreatedMember]


def generate_email() -> str:
    return f"user-{secrets.token_hex(6)}@example.com"


async def add_extra_members(session: AsyncSession, *, group: Group, member_count: int) -> None:
    """Insert members with no balance in bulk, since add_member takes several queries each."""
    names = [name.split() for name in list(DISPLAY_NAMES.values())[::-1]]
    users = [
        User(
            email=generate_email(),
            display_name=f"{first_name} {last_name}",
            needs_display_name=False,
            created_at=group.created_at,
        )
        for (_, last_name), (first_name, _) in list(product(names, names[:20]))[:member_count]
    ]
    session.add_all(users)
    await session.flush()
    session.add_all(
        Membership(
            group_id=group.id,
            user_id=user.id,
            last_allowance_date=get_local_date(group.created_at, group.time_zone),
            joined_at=group.created_at + timedelta(microseconds=1),
        )
        for user in users
    )


async def apply_member_state(
    session: AsyncSession, *, group: Group, user: User, member: ScenarioMember, now: datetime
) -> None:
    membership = await session.get_one(Membership, (group.id, user.id), populate_existing=True)
    await session.refresh(user)
    allowance_date = get_latest_weekday(get_local_date(now, group.time_zone))
    for _ in range(member.weekdays_owed):
        allowance_date = get_latest_weekday(allowance_date - timedelta(days=1))
    membership.last_allowance_date = allowance_date
    membership.giving_balance = member.giving_balance
    if member.received_balance is not None:
        membership.received_balance = member.received_balance
    if member.status_points is not None:
        user.status_points = member.status_points
    user.celebrated_tier = get_tier(user.status_points)
    await session.flush()


async def create_scenario(
    session: AsyncSession, *, scenario: Scenario, settings: Settings, now: datetime
) -> ScenarioResponse:
    """Balances and points are set directly, so the resulting group does not pass the audit."""
    gifts = sorted(scenario.gifts, key=lambda gift: -gift.days_ago)
    start_time = now - timedelta(days=gifts[0].days_ago if gifts else 0)
    users = [
        await create_user(
            session, email=generate_email(), display_name=member.display_name, now=start_time
        )
        for member in scenario.members
    ]
    group = await create_group(
        session,
        user_id=users[0].id,
        name=scenario.group_name,
        time_zone=scenario.time_zone,
        now=start_time,
    )
    group.leaderboard_on = scenario.leaderboard_on
    memberships = [
        await add_member(session, group=group, user_id=user.id, now=start_time) for user in users
    ]
    await add_extra_members(session, group=group, member_count=scenario.extra_member_count)

    for gift in gifts:
        await session.refresh(memberships[gift.from_index])
        memberships[gift.from_index].giving_balance = gift.amount
        order = GiftOrder(
            giver_id=users[gift.from_index].id,
            group_id=group.id,
            recipient_ids=[users[gift.to_index].id],
            amount=gift.amount,
            reason=gift.reason,
            idempotency_key=str(uuid4()),
        )
        await create_gifts(
            session, order, now=now - timedelta(days=gift.days_ago), public_url=settings.public_url
        )
    await award_group_titles(session, group_id=group.id, now=now)

    created_members = []
    for user, member in zip(users, scenario.members, strict=True):
        await apply_member_state(session, group=group, user=user, member=member, now=now)
        sign_in = await start_session(session, user_id=user.id, settings=settings, now=now)
        created_members.append(CreatedMember(**sign_in.user.model_dump(), token=sign_in.token))
    return ScenarioResponse(
        group=CreatedGroup(id=group.id, name=group.name), members=created_members
    )
