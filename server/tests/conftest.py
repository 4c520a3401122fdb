import gc

import psycopg
import pytest
from fastapi.testclient import TestClient
from psycopg.rows import dict_row

from dev.databases import create_temporary_database, run_database_command
from dev.fakes import FakeClock, FakeMailer, FakePushGateway
from nods.app import create_app
from tests.helpers import START_TIME, Api, build_settings, delete_all_rows


def pytest_collection_finish():
    """Configure garbage collection as nods.main does, which saves about 5% of the run."""
    gc.freeze()
    gc.set_threshold(20_000)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        run_database_command(url, "ALTER DATABASE {} SET synchronous_commit = off")
        yield url


@pytest.fixture(scope="session")
def shared_api(database_url):
    """One running app per test process. Tests use `api`, which resets it."""
    app = create_app(
        build_settings(database_url),
        clock=FakeClock(START_TIME),
        mailer=FakeMailer(),
        push_gateway=FakePushGateway(),
    )
    with (
        psycopg.connect(database_url, autocommit=True, row_factory=dict_row) as connection,
        TestClient(app, client=("192.0.2.1", 50000)) as client,
    ):
        yield Api(client, connection)


@pytest.fixture
def api(shared_api):
    """The running app with empty tables, empty fakes and the clock fixed at START_TIME."""
    delete_all_rows(shared_api.connection)
    shared_api.clock.fixed_time = START_TIME
    shared_api.mailer.sent.clear()
    shared_api.mailer.is_failing = False
    shared_api.push_gateway.sent.clear()
    shared_api.client.cookies.clear()
    return shared_api


@pytest.fixture
def ann(api):
    return api.create_user("Ann Lee")


@pytest.fixture
def bo(api):
    return api.create_user("Bo Chen")


@pytest.fixture
def cy(api):
    return api.create_user("Cy Okafor")


@pytest.fixture
def outsider(api):
    return api.create_user("Zed Novak")


@pytest.fixture
def group_id(api, ann, bo, cy):
    """A UTC group in which Ann is the admin, Bo and Cy are members, and each has 20N."""
    return api.create_group(ann, bo, cy)
