"""The users of a fault run, who retry each gift until its outcome is known."""

import asyncio
from collections import Counter
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import httpx

from nods.auth.sessions import start_session
from nods.database import Database
from nods.groups.service import add_member, create_group
from nods.users.service import create_user

GROUP_COUNT = 4
# In a full run, some members' 500N then runs out, so rejections are exercised too.
MAX_AMOUNT = 11
REQUEST_TIMEOUT_SECONDS = 10
RETRY_DELAY_SECONDS = 0.2
RETRYABLE_STATUS_CODES = {429, 503}


@dataclass(frozen=True)
class Population:
    group_ids: list[str]
    tokens_by_user_id: dict[str, str]


@dataclass
class Outcomes:
    """Gifts are identified by their reason, which is unique to each."""

    references_by_reason: dict[str, str] = field(default_factory=dict)
    rejected_reasons: set[str] = field(default_factory=set)
    unexpected_responses: list[str] = field(default_factory=list)
    retry_counts: Counter = field(default_factory=Counter)

    @property
    def completed_count(self):
        return len(self.references_by_reason) + len(self.rejected_reasons)


async def create_population(settings, user_count):
    """Put every user in every group, long enough ago that each is owed the full 500N."""
    now = datetime.now(UTC)
    joined_at = now - timedelta(days=60)
    database = Database(settings)
    async with database.open_transaction(has_timeout=False) as session:
        users = [
            await create_user(session, email=f"client{index}@example.com", now=joined_at)
            for index in range(user_count)
        ]
        groups = [
            await create_group(
                session, user_id=users[0].id, name=f"Group {index}", time_zone="UTC", now=joined_at
            )
            for index in range(GROUP_COUNT)
        ]
        tokens_by_user_id = {}
        for user in users:
            for group in groups:
                await add_member(session, group=group, user_id=user.id, now=joined_at)
            sign_in = await start_session(session, user_id=user.id, settings=settings, now=now)
            tokens_by_user_id[str(user.id)] = sign_in.token
    await database.close()
    return Population([str(group.id) for group in groups], tokens_by_user_id)


def create_http_client(base_url, token):
    return httpx.AsyncClient(
        base_url=base_url,
        headers={"Authorization": f"Bearer {token}"},
        timeout=REQUEST_TIMEOUT_SECONDS,
        # The connection is plain HTTP, and loading certificates for each client is slow.
        verify=False,
        trust_env=False,
    )


def build_random_gift(population, giver_id, generator):
    recipient_ids = [user_id for user_id in population.tokens_by_user_id if user_id != giver_id]
    return {
        "groupId": generator.choice(population.group_ids),
        "toUserId": generator.choice(recipient_ids),
        "amount": generator.randint(1, MAX_AMOUNT),
        "reason": f"Gift {uuid4()}",
    }


async def post_with_retries(client, path, body, retry_counts):
    """Repeat the call under one idempotency key until it gets a definite answer."""
    headers = {"Idempotency-Key": str(uuid4())}
    while True:
        try:
            response = await client.post(path, json=body, headers=headers)
        except httpx.TransportError:
            retry_counts["no_response"] += 1
        else:
            if response.status_code not in RETRYABLE_STATUS_CODES:
                return response
            retry_counts[f"status_{response.status_code}"] += 1
        await asyncio.sleep(RETRY_DELAY_SECONDS)


async def send_gift(client, body, outcomes):
    response = await post_with_retries(client, "/gifts", body, outcomes.retry_counts)
    reason = body["reason"]
    if response.status_code == 200:
        outcomes.references_by_reason[reason] = response.json()["gift"]["ref"]
        return
    outcomes.rejected_reasons.add(reason)
    if "insufficient_balance" not in response.text:
        outcomes.unexpected_responses.append(f"{response.status_code} {response.text}")
