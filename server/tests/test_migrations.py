from pathlib import Path

import psycopg
import pytest
from alembic import command
from alembic.script import ScriptDirectory
from fastapi.testclient import TestClient
from psycopg.rows import dict_row
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

from dev.databases import (
    build_alembic_config,
    create_temporary_database,
    get_database_url,
    migrate_database,
)
from dev.fakes import FakeClock, FakeMailer
from nods.app import create_app
from nods.audit.checks import find_mismatches
from nods.connection_pool import build_engine_url
from tests.helpers import START_TIME, Api, build_settings, get_json
from tests.table_dump import dump_tables, select_column

FIRST_REVISION_DATA = Path(__file__).with_name("first_revision_data.sql").read_text("utf-8")
SELECT_DEFINITIONS = """
    SELECT conname || ' ' || pg_get_constraintdef(oid) FROM pg_constraint
    WHERE connamespace = 'public'::regnamespace AND conname NOT LIKE 'alembic%'
    UNION ALL
    SELECT indexdef FROM pg_indexes WHERE schemaname = 'public' AND indexname NOT LIKE 'alembic%'
"""


@pytest.fixture
def first_revision_url():
    with create_temporary_database(revision="0001") as database_url:
        with psycopg.connect(database_url) as connection:
            connection.execute(FIRST_REVISION_DATA)
        yield database_url


def test_revisions_have_one_head():
    scripts = ScriptDirectory.from_config(build_alembic_config(get_database_url()))

    assert len(scripts.get_heads()) == 1


def test_upgrade_keeps_every_value_of_a_populated_first_revision(first_revision_url):
    tables_before = dump_tables(first_revision_url)

    migrate_database(first_revision_url)

    tables_after = dump_tables(first_revision_url)
    for name, rows in tables_before.items():
        assert rows, f"first_revision_data.sql has no row for table={name}"
        kept_rows = [{column: row[column] for column in rows[0]} for row in tables_after[name]]
        assert sorted(kept_rows, key=str) == sorted(rows, key=str)


def test_upgraded_database_takes_new_gifts_and_passes_the_audit(first_revision_url):
    migrate_database(first_revision_url)
    [group_id] = select_column(first_revision_url, "SELECT id::text FROM groups")
    user_ids = select_column(first_revision_url, "SELECT id FROM users ORDER BY email")
    app = create_app(
        build_settings(first_revision_url),
        clock=FakeClock(START_TIME),
        mailer=FakeMailer(),
        push_gateway=None,
    )

    with (
        psycopg.connect(first_revision_url, row_factory=dict_row) as connection,
        TestClient(app) as client,
    ):
        ann, bo = map(Api(client, connection).start_session, user_ids)
        get_json(ann.give(group_id, bo, 100))
        feed = bo.get_feed(group_id)

    assert [gift["amount"] for gift in feed["items"]] == [100, 15]
    assert find_mismatches(first_revision_url) == []


def test_downgrade_to_base_removes_every_table(first_revision_url):
    migrate_database(first_revision_url)

    command.downgrade(build_alembic_config(first_revision_url), "base")

    assert dump_tables(first_revision_url) == {}


def test_models_need_no_new_revision(database_url):
    """`alembic check` raises an error that lists the differences."""
    command.check(build_alembic_config(database_url))


def test_models_and_migrations_define_the_same_constraints_and_indexes(database_url):
    """Alembic compares neither CHECK expressions nor the options of an index."""
    extensions = select_column(database_url, "SELECT extname FROM pg_extension")

    with create_temporary_database(revision="base") as models_url:
        with create_engine(build_engine_url(models_url), poolclass=NullPool).begin() as connection:
            for extension in extensions:
                connection.exec_driver_sql(f"CREATE EXTENSION IF NOT EXISTS {extension}")
            SQLModel.metadata.create_all(connection)
        expected_definitions = set(select_column(models_url, SELECT_DEFINITIONS))

    assert set(select_column(database_url, SELECT_DEFINITIONS)) == expected_definitions
