import secrets
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import partialmethod
from pathlib import Path
from threading import Barrier
from uuid import UUID, uuid4

from fastapi.testclient import TestClient

from nods.auth.sessions import start_session
from nods.context import get_app_context
from nods.groups.service import add_member, create_group, lock_group
from nods.settings import Settings
from nods.users.service import create_user
from tests.table_dump import SELECT_TABLE_NAMES

SERVER_DIRECTORY = Path(__file__).parents[1]
# A Wednesday.
START_TIME = datetime(2027, 1, 13, 12, tzinfo=UTC)
PUBLIC_URL = "https://nods.example"
SECRET_KEY = secrets.token_hex(32)


def build_settings(database_url, **overrides):
    values = {
        "database_url": database_url,
        "database_pool_size": 5,
        "secret_key": SECRET_KEY,
        "public_url": PUBLIC_URL,
        "smtp_host": "127.0.0.1",
        "mail_from": "Nods <hello@nods.example>",
        "jobs_enabled": False,
        "log_level": "WARNING",
    }
    return Settings(**values | overrides)


def delete_all_rows(connection):
    """Empty every table. One DELETE statement is far faster than TRUNCATE on small tables."""
    tables = connection.execute(SELECT_TABLE_NAMES)
    deletions = ", ".join(
        f"deleted_{index} AS (DELETE FROM {table['tablename']})"
        for index, table in enumerate(tables)
    )
    with connection.transaction():
        connection.execute("ALTER TABLE gifts DISABLE TRIGGER gifts_immutable")
        connection.execute(f"WITH {deletions} SELECT")
        connection.execute("ALTER TABLE gifts ENABLE TRIGGER gifts_immutable")


def run_concurrently(*functions):
    """Start `functions` together, each in its own thread, and return their results in order."""
    barrier = Barrier(len(functions))

    def run_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_after_barrier, functions))


def get_json(response):
    """Return the body of a response that must have succeeded."""
    assert response.is_success, f"{response.status_code} {response.text}"
    return response.json()


def assert_error(response, status_code, code, detail=None):
    body = response.json() if response.content else {}
    assert (response.status_code, body.get("code")) == (status_code, code), response.text
    assert detail is None or body["detail"] == detail, response.text


@dataclass
class Actor:
    """A signed-in user. The HTTP methods send their bearer token."""

    client: TestClient
    id: str
    email: str
    display_name: str
    token: str

    def request(self, method, path, *, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}"} | (headers or {})
        return self.client.request(method, path, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    def give(self, group_id, recipient, amount=5, reason="Covered my shift", *, key=None):
        body = {"groupId": group_id, "toUserId": recipient.id, "amount": amount, "reason": reason}
        return self.post("/gifts", json=body, headers={"Idempotency-Key": key or str(uuid4())})

    def get_group(self, group_id):
        return get_json(self.get(f"/groups/{group_id}"))

    def get_feed(self, group_id, **parameters):
        return get_json(self.get(f"/groups/{group_id}/feed", params=parameters))


class Api:
    """A running app, its fakes, and shortcuts for arranging data. Ids are strings, as in JSON."""

    def __init__(self, client, connection):
        self.client = client
        self.connection = connection
        self.context = get_app_context(client.app)
        self.settings = self.context.settings
        self.clock = self.context.clock
        self.mailer = self.context.mailer
        self.push_gateway = client.app.state.push_gateway

    def run_sql(self, statement, *parameters):
        """Run `statement` with %s placeholders and return its rows as dictionaries."""
        cursor = self.connection.execute(statement, parameters or None)
        return cursor.fetchall() if cursor.description else []

    def run_service(self, function, **arguments):
        """Commit `await function(session, **arguments)` on the app's event loop."""

        async def run_in_transaction():
            async with self.context.database.open_transaction() as session:
                return await function(session, **arguments)

        return self.client.portal.call(run_in_transaction)

    async def _create_actor(self, session, *, user_id):
        result = await start_session(
            session, user_id=user_id, settings=self.settings, now=self.clock.now()
        )
        user = result.user
        return Actor(self.client, str(user.id), user.email, user.display_name, result.token)

    def create_user(self, display_name="Sam Reed", *, email=None):
        async def create_signed_in_user(session):
            user = await create_user(
                session,
                email=email or f"{secrets.token_hex(6)}@example.com",
                display_name=display_name,
                now=self.clock.now(),
            )
            return await self._create_actor(session, user_id=user.id)

        return self.run_service(create_signed_in_user)

    def start_session(self, user_id):
        """Sign an existing user in, as on another phone."""
        return self.run_service(self._create_actor, user_id=UUID(str(user_id)))

    def create_group(self, admin, *members, name="Harbour Café", time_zone="UTC"):
        async def create_group_with_members(session):
            now = self.clock.now()
            group = await create_group(
                session, user_id=UUID(admin.id), name=name, time_zone=time_zone, now=now
            )
            for member in members:
                await add_member(session, group=group, user_id=UUID(member.id), now=now)
            return str(group.id)

        return self.run_service(create_group_with_members)

    def add_member(self, group_id, user):
        async def join_group(session):
            group = await lock_group(session, group_id=UUID(group_id))
            await add_member(session, group=group, user_id=UUID(user.id), now=self.clock.now())

        self.run_service(join_group)

    def insert_members(self, group_id, member_count):
        """Insert `member_count` members who have no session and no balance."""
        self.run_sql(
            """
            WITH new_users AS (
                INSERT INTO users (
                    id, email, display_name, needs_display_name, status_points, celebrated_tier,
                    app_lock, notify_gift_received, notify_request_received,
                    notify_request_declined, created_at
                )
                SELECT gen_random_uuid(), gen_random_uuid() || '@example.com', 'Member' || number,
                    false, 0, 'Member', false, true, true, true, %s
                FROM generate_series(1, %s) AS number
                RETURNING id, created_at
            )
            INSERT INTO memberships (
                group_id, user_id, role, state, giving_balance, received_balance,
                last_allowance_date, given_count, given_amount, received_count, is_muted, joined_at
            )
            SELECT %s, id, 'member', 'active', 0, 0, created_at, 0, 0, 0, false, created_at
            FROM new_users
            """,
            self.clock.now(),
            member_count,
            group_id,
        )

    def update_membership(self, group_id, user, **values):
        """Set columns directly, such as `giving_balance=490` or `state="left"`."""
        assignments = ", ".join(f"{column} = %s" for column in values)
        self.run_sql(
            f"UPDATE memberships SET {assignments} WHERE group_id = %s AND user_id = %s",
            *values.values(),
            group_id,
            user.id,
        )

    def get_membership(self, group_id, user):
        statement = "SELECT * FROM memberships WHERE group_id = %s AND user_id = %s"
        return self.run_sql(statement, group_id, user.id)[0]

    def count_rows(self, table_name):
        return self.run_sql(f"SELECT count(*) FROM {table_name}")[0]["count"]
