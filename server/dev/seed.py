"""Fills an empty database with six weeks of demo history, through the service functions."""

from collections.abc import Awaitable, Callable
from datetime import datetime, time, timedelta
from functools import partial
from itertools import cycle
from random import Random
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev import demo_data
from dev.demo_data import DemoGift, DemoGroup, DemoInvite, DemoRequest
from dev.gifts import create_gifts
from nods.clock import SystemClock, get_local_date
from nods.database import Database
from nods.gifts.models import EMOJIS
from nods.gifts.orders import GiftOrder
from nods.gifts.reactions import set_reaction
from nods.groups.models import Group, Membership
from nods.groups.service import add_member, create_group
from nods.invites.service import create_invite
from nods.ledger.allowance import compute_allowance
from nods.rankings.titles import award_group_titles
from nods.requests.payment import pay_request
from nods.requests.service import create_request, decline_request
from nods.requests.views import get_request
from nods.settings import Settings
from nods.users.models import User
from nods.users.service import create_user
from nods.users.tiers import get_tier

HISTORY_DAYS = 42
TIME_ZONE = "Europe/London"
AMOUNTS = (5, 10, 10, 15, 15, 20, 25, 25, 30, 40, 50)
REACTION_COUNTS = (0, 0, 0, 1, 1, 2, 3, 5)
# Generated gifts leave this much for the gifts and requests that demo_data lists.
RESERVED_BALANCE = 30

Step = tuple[datetime, Callable[[datetime], Awaitable[None]]]


class Seeder:
    def __init__(self, session: AsyncSession, settings: Settings, now: datetime) -> None:
        self.session = session
        self.settings = settings
        self.now = now
        self.random = Random(0)
        self.users: dict[str, User] = {}
        self.groups: dict[str, Group] = {}
        self.member_ids: dict[str, list[UUID]] = {}

    async def create_history(self) -> None:
        start_time = self.now - timedelta(days=HISTORY_DAYS + 1)
        for username, name in demo_data.DISPLAY_NAMES.items():
            self.users[username] = await create_user(
                self.session, email=demo_data.get_email(username), display_name=name, now=start_time
            )
        steps: list[Step] = []
        for demo_group in demo_data.GROUPS:
            await self.create_demo_group(demo_group, start_time)
            steps += self.plan_gifts(demo_group)
        steps += [
            (self.now - timedelta(minutes=gift.minutes_ago), partial(self.create_demo_gift, gift))
            for gift in demo_data.LATEST_GIFTS
        ]
        steps += [
            (self.now - timedelta(days=each.days_ago), partial(self.create_demo_request, each))
            for each in demo_data.REQUESTS
        ]
        steps += [
            (self.now - timedelta(days=each.days_ago), partial(self.create_demo_invite, each))
            for each in demo_data.INVITES
        ]
        for step_time, run_step in sorted(steps, key=lambda step: step[0]):
            await run_step(step_time)

        for group in self.groups.values():
            await award_group_titles(self.session, group_id=group.id, now=self.now)
        for user in self.users.values():
            await self.session.refresh(user)
            user.celebrated_tier = get_tier(user.status_points)

    async def create_demo_group(self, demo_group: DemoGroup, now: datetime) -> None:
        creator_id, *other_ids = [self.users[name].id for name in demo_group.usernames.split()]
        group = await create_group(
            self.session, user_id=creator_id, name=demo_group.name, time_zone=TIME_ZONE, now=now
        )
        group.leaderboard_on = demo_group.leaderboard_on
        for index, user_id in enumerate(other_ids, start=1):
            joined_at = now + timedelta(minutes=7 * index)
            await add_member(self.session, group=group, user_id=user_id, now=joined_at)
        self.groups[group.name] = group
        self.member_ids[group.name] = [creator_id, *other_ids]

    def plan_gifts(self, demo_group: DemoGroup) -> list[Step]:
        reasons = cycle(self.random.sample(demo_group.reasons, len(demo_group.reasons)))
        last_time = self.now - timedelta(minutes=demo_data.LATEST_GIFTS[0].minutes_ago)
        steps: list[Step] = []
        for days_ago in range(HISTORY_DAYS, -1, -1):
            day = get_local_date(self.now, TIME_ZONE) - timedelta(days=days_ago)
            morning = datetime.combine(day, time(8), ZoneInfo(TIME_ZONE))
            usual_count = demo_group.gifts_per_weekday[day.weekday()]
            for _ in range(self.random.randint(usual_count // 2, usual_count + 1)):
                gift_time = morning + timedelta(hours=self.random.uniform(0, 12))
                if gift_time < last_time:
                    step = partial(self.create_random_gift, demo_group.name, next(reasons))
                    steps.append((gift_time, step))
        return steps

    async def create_random_gift(self, group_name: str, reason: str, now: datetime) -> None:
        member_ids = self.member_ids[group_name]
        activity_weights = [1 / (index + 3) for index in range(len(member_ids))]
        giver_id = self.random.choices(member_ids, activity_weights)[0]
        recipient_id = self.random.choice([each for each in member_ids if each != giver_id])
        amount = self.random.choice(AMOUNTS)
        membership = await self.session.get_one(
            Membership, (self.groups[group_name].id, giver_id), populate_existing=True
        )
        allowance = compute_allowance(
            membership.giving_balance,
            membership.last_allowance_date,
            get_local_date(now, TIME_ZONE),
        )
        if allowance.giving_balance - amount >= RESERVED_BALANCE:
            gift_id = await self.create_gift(
                group_name, giver_id, recipient_id, amount, reason, now
            )
            await self.add_reactions(group_name, gift_id, self.random.choice(REACTION_COUNTS), now)

    async def create_demo_gift(self, gift: DemoGift, now: datetime) -> None:
        giver, recipient = self.users[gift.from_username], self.users[gift.to_username]
        gift_id = await self.create_gift(
            gift.group_name, giver.id, recipient.id, gift.amount, gift.reason, now
        )
        await self.add_reactions(gift.group_name, gift_id, gift.amount // 3, now)

    async def create_gift(
        self,
        group_name: str,
        giver_id: UUID,
        recipient_id: UUID,
        amount: int,
        reason: str,
        now: datetime,
    ) -> UUID:
        order = GiftOrder(
            giver_id=giver_id,
            group_id=self.groups[group_name].id,
            recipient_ids=[recipient_id],
            amount=amount,
            reason=reason,
            idempotency_key=str(uuid4()),
        )
        result = await create_gifts(
            self.session, order, now=now, public_url=self.settings.public_url
        )
        return result.gifts[0].id

    async def add_reactions(
        self, group_name: str, gift_id: UUID, reaction_count: int, now: datetime
    ) -> None:
        member_ids = self.member_ids[group_name]
        emojis = self.random.sample(EMOJIS, 2)
        for user_id in self.random.sample(member_ids, min(reaction_count, len(member_ids) - 1)):
            await set_reaction(
                self.session,
                gift_id=gift_id,
                user_id=user_id,
                emoji=self.random.choices(emojis, [2, 1])[0],
                has_reacted=True,
                now=now,
            )

    async def create_demo_request(self, demo_request: DemoRequest, now: datetime) -> None:
        payer_id = self.users[demo_request.to_username].id
        public_url = self.settings.public_url
        created = await create_request(
            self.session,
            group_id=self.groups[demo_request.group_name].id,
            asker_id=self.users[demo_request.from_username].id,
            payer_id=payer_id,
            amount=demo_request.amount,
            reason=demo_request.reason,
            now=now,
        )
        request = await get_request(
            self.session, request_id=created.id, viewer_id=payer_id, now=now, public_url=public_url
        )
        if demo_request.state == "declined":
            await decline_request(self.session, request=request, user_id=payer_id, now=now)
        elif demo_request.state == "paid":
            await pay_request(
                self.session,
                request=request,
                user_id=payer_id,
                idempotency_key=str(uuid4()),
                now=now,
                public_url=public_url,
            )

    async def create_demo_invite(self, invite: DemoInvite, now: datetime) -> None:
        await create_invite(
            self.session,
            group_id=self.groups[invite.group_name].id,
            user_id=self.users[invite.inviter_username].id,
            now=now,
            email=invite.email,
            is_reusable=invite.email is None,
        )


async def seed_empty_database(settings: Settings, now: datetime | None = None) -> None:
    """Seed in one transaction, unless the database already has a user."""
    database = Database(settings)
    try:
        async with database.open_transaction(has_timeout=False) as session:
            if (await session.exec(select(User.id).limit(1))).first() is None:
                await Seeder(session, settings, now or SystemClock().now()).create_history()
    finally:
        await database.close()
