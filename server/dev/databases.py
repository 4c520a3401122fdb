"""Create, migrate and drop databases on the PostgreSQL server that DATABASE_URL names."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@localhost:5432/nods_dev"
ALEMBIC_INI_PATH = Path(__file__).parents[1] / "alembic.ini"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    maintenance_url = replace_database_name(database_url, "postgres")
    return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5)


def has_database(database_url: str) -> bool:
    name = make_url(database_url).database
    with connect_to_maintenance_database(database_url) as admin:
        return admin.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount > 0


def run_database_command(database_url: str, template: str) -> None:
    """Run `template` from the maintenance database, with `{}` as the database's name."""
    name = sql.Identifier(str(make_url(database_url).database))
    with connect_to_maintenance_database(database_url) as admin:
        admin.execute(sql.SQL(template).format(name))


def create_database(database_url: str) -> None:
    run_database_command(database_url, "CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")


def drop_database(database_url: str) -> None:
    run_database_command(database_url, "DROP DATABASE IF EXISTS {} WITH (FORCE)")


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_INI_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str, revision: str = "head") -> None:
    command.upgrade(build_alembic_config(database_url), revision)


@contextmanager
def create_temporary_database(prefix: str = "nods_test", revision: str = "head") -> Iterator[str]:
    """Yield the URL of a new, uniquely named database at `revision`, and drop it afterwards."""
    database_url = replace_database_name(get_database_url(), f"{prefix}_{secrets.token_hex(6)}")
    create_database(database_url)
    try:
        migrate_database(database_url, revision)
        yield database_url
    finally:
        drop_database(database_url)
