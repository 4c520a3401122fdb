import asyncio
import socket

import pytest
from sqlalchemy import make_url

from nods.context import get_app_context
from nods.database import CompiledStatement, Database
from tests.actions import create_request, decline_request, pay_request
from tests.core.helpers import connect_to_other_app
from tests.faults.proxy import FaultProxy
from tests.helpers import assert_error, build_settings, get_json


@pytest.fixture
def failing_commit(api):
    """Make a transaction that inserts a gift fail at COMMIT, as a lost connection would."""
    api.run_sql("""
        CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql
        AS $$ BEGIN RAISE EXCEPTION USING ERRCODE = 'serialization_failure'; END $$;
        CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON gifts
        DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION fail_commit()
    """)
    yield
    api.run_sql("DROP FUNCTION fail_commit CASCADE")


@pytest.fixture
def proxy(api, database_url):
    url = make_url(database_url)
    proxy = FaultProxy(url.host, url.port or 5432, seed=0)
    with api.client.portal.wrap_async_context_manager(proxy.serve()):
        yield proxy


@pytest.fixture
def proxied_ann(api, ann, proxy, database_url):
    """Ann, on an app that reaches the database through `proxy`."""
    url = make_url(database_url).set(host="127.0.0.1", port=proxy.port)
    with connect_to_other_app(api, ann, url.render_as_string(hide_password=False)) as user:
        yield user


@pytest.mark.usefixtures("failing_commit")
def test_failed_commit_is_not_acknowledged(ann, bo, group_id):
    assert_error(ann.give(group_id, bo), 503, "service_unavailable")
    assert ann.get_group(group_id)["givingBalance"] == 20


@pytest.mark.usefixtures("failing_commit")
def test_connection_is_usable_after_a_failed_orm_commit(api, ann, bo, group_id, database_url):
    gift_request = create_request(bo, group_id, ann)
    with connect_to_other_app(api, ann, database_url, database_pool_size=1) as user:
        assert_error(pay_request(user, gift_request), 503, "service_unavailable")

        assert decline_request(user, gift_request).status_code == 200


def test_unreachable_database_answers_503_to_reads_and_writes(api, ann, bo, group_id):
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        database_url = f"postgresql://127.0.0.1:{closed_socket.getsockname()[1]}/nods"

        with connect_to_other_app(api, ann, database_url) as user:
            assert_error(user.get("/groups"), 503, "service_unavailable")
            assert_error(user.give(group_id, bo), 503, "service_unavailable")


def test_exhausted_pool_answers_503_and_recovers(api, ann, database_url, monkeypatch):
    with connect_to_other_app(api, ann, database_url, database_pool_size=1) as user:
        database = get_app_context(user.client.app).database

        with (
            user.client.portal.wrap_async_context_manager(database.open_read_session()),
            monkeypatch.context() as patch,
        ):
            patch.setattr("nods.connection_pool.POOL_TIMEOUT_SECONDS", 0.01)
            assert_error(user.get("/groups"), 503, "service_unavailable")

        assert user.get("/groups").status_code == 200


def test_unresponsive_database_answers_503_and_recovers(proxied_ann, proxy, monkeypatch):
    get_json(proxied_ann.get("/groups"))

    with monkeypatch.context() as patch:
        patch.setattr("nods.connection_pool.SESSION_TIMEOUT_SECONDS", 0.2)
        patch.setattr(proxy, "is_unresponsive", True)
        assert_error(proxied_ann.get("/groups"), 503, "service_unavailable")

    assert proxied_ann.get("/groups").status_code == 200


def test_one_call_fails_after_all_connections_are_cut(api, proxied_ann, proxy):
    database = get_app_context(proxied_ann.client.app).database
    with proxied_ann.client.portal.wrap_async_context_manager(database.open_read_session()):
        get_json(proxied_ann.get("/groups"))
    api.client.portal.call(proxy.cut_connections)

    assert [proxied_ann.get("/groups").status_code for _ in range(3)] == [503, 200, 200]


def test_rejected_write_is_not_committed_by_the_next_one(api, ann, bo, group_id, database_url):
    with connect_to_other_app(api, ann, database_url, database_pool_size=1) as user:
        assert_error(user.give(group_id, bo, 21, key="rejected"), 409, "insufficient_balance")
        get_json(user.give(group_id, bo, key="accepted"))

    assert api.run_sql("SELECT key FROM idempotency_keys") == [{"key": "accepted"}]


def test_session_without_a_timeout_is_not_aborted(api, monkeypatch):
    monkeypatch.setattr("nods.connection_pool.SESSION_TIMEOUT_SECONDS", 0)

    async def count_rows():
        async with api.context.database.open_read_session(has_timeout=False) as session:
            return len(await CompiledStatement("SELECT pg_sleep(0.05)").fetch_rows(session, {}))

    assert api.client.portal.call(count_rows) == 1


def test_connections_are_lent_in_the_order_requested(api, database_url):
    database = Database(build_settings(database_url, database_pool_size=1))
    task_indexes = []

    async def borrow_twice(task_index):
        for _ in range(2):
            async with database.open_read_session():
                task_indexes.append(task_index)
                await asyncio.sleep(0)

    async def run_tasks():
        await asyncio.gather(*map(borrow_twice, range(4)))
        await database.close()

    api.client.portal.call(run_tasks)

    assert task_indexes == [0, 1, 2, 3, 0, 1, 2, 3]
