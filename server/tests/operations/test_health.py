import pytest

from dev.databases import replace_database_name
from nods.database import Database
from tests.helpers import assert_error, build_settings, get_json


@pytest.fixture
def unavailable_database(api, database_url, monkeypatch):
    database = Database(build_settings(replace_database_name(database_url, "nods_absent")))
    monkeypatch.setattr(api.context.database, "open_read_session", database.open_read_session)


def test_readiness_check_passes_while_the_database_answers(api):
    assert get_json(api.client.get("/readyz")) == {"status": "ok"}


def test_readiness_check_fails_without_the_database(api, unavailable_database):
    assert_error(api.client.get("/readyz"), 503, "service_unavailable")


def test_liveness_check_passes_without_the_database(api, unavailable_database):
    assert get_json(api.client.get("/healthz")) == {"status": "ok"}


def test_metrics_do_not_exist_by_default(api):
    assert_error(api.client.get("/metrics"), 404, "not_found")
