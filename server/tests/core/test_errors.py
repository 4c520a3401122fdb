import socket
from contextlib import contextmanager
from dataclasses import replace
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from nods.app import create_app
from nods.context import get_app_context
from tests.helpers import assert_error, build_settings, get_json


@contextmanager
def connect_to_other_app(api, user, database_url, **settings):
    """Yield `user` as a client of a second app, which has its own pools and limits."""
    app = create_app(
        build_settings(database_url, **settings),
        clock=api.clock,
        mailer=api.mailer,
        push_gateway=None,
    )
    with TestClient(app) as client:
        yield replace(user, client=client)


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


def test_unknown_route_has_the_error_shape(api):
    assert_error(api.client.get("/unknown"), 404, "not_found", "Not Found")


def test_unparsable_path_id_is_not_found(ann):
    assert_error(ann.get("/groups/unknown/feed"), 404, "not_found")


def test_protocol_error_names_the_parameter_and_value(ann, group_id):
    response = ann.get(f"/groups/{group_id}/feed", params={"direction": "up"})

    expected_detail = "Invalid query.direction='up': Input should be 'received' or 'given'."
    assert_error(response, 422, "invalid_request", expected_detail)


@pytest.mark.parametrize(
    "body", [{"challengeId": str(uuid4()), "code": 424242}, {"code": "424242"}, "424242"]
)
def test_protocol_error_omits_secret_values(api, body):
    response = api.client.post("/auth/verify", json=body)

    assert_error(response, 422, "invalid_request")
    assert "424242" not in response.text


@pytest.mark.parametrize("content", [b"{", b"[]", b'{"name": "Ok", "timeZone": "\\ud800"}'])
def test_malformed_body_is_rejected(ann, content):
    response = ann.post("/groups", content=content, headers={"Content-Type": "application/json"})

    assert_error(response, 422, "invalid_request")


@pytest.mark.usefixtures("failing_commit")
def test_failed_commit_is_not_acknowledged(ann, bo, group_id):
    assert_error(ann.give(group_id, bo), 503, "service_unavailable")
    assert ann.get_group(group_id)["givingBalance"] == 20


def test_unreachable_database_answers_503_to_reads_and_writes(api, ann, bo, group_id):
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        database_url = f"postgresql://127.0.0.1:{closed_socket.getsockname()[1]}/nods"

        with connect_to_other_app(api, ann, database_url) as user:
            assert_error(user.get("/groups"), 503, "service_unavailable")
            assert_error(user.give(group_id, bo), 503, "service_unavailable")


def test_writes_over_the_limit_are_rejected_until_the_minute_ends(
    api, ann, bo, group_id, database_url
):
    with connect_to_other_app(api, ann, database_url, max_writes_per_minute=2) as user:
        get_json(user.give(group_id, bo))
        api.clock.advance(seconds=45)
        get_json(user.give(group_id, bo))

        response = user.give(group_id, bo)
        assert_error(response, 429, "too_many_writes")
        assert response.headers["Retry-After"] == "15"

        api.clock.advance(seconds=15)
        assert user.give(group_id, bo).status_code == 200


def test_write_limit_excludes_reads_and_other_users(api, ann, bo, group_id, database_url):
    with connect_to_other_app(api, ann, database_url, max_writes_per_minute=1) as user:
        user.give(group_id, bo)

        assert user.get("/groups").status_code == 200
        assert replace(bo, client=user.client).give(group_id, ann).status_code == 200


def test_exhausted_pool_answers_503_and_recovers(api, ann, database_url, monkeypatch):
    monkeypatch.setattr("nods.database.POOL_TIMEOUT_SECONDS", 0.01)
    with connect_to_other_app(api, ann, database_url, database_pool_size=1) as user:
        database = get_app_context(user.client.app).database

        with user.client.portal.wrap_async_context_manager(database.open_read_session()):
            assert_error(user.get("/groups"), 503, "service_unavailable")

        assert user.get("/groups").status_code == 200
