from dataclasses import replace
from uuid import uuid4

import pytest

from tests.core.helpers import connect_to_other_app
from tests.helpers import assert_error, get_json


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


def test_revoked_session_does_not_use_its_users_write_limit(api, ann, bo, group_id, database_url):
    revoked_token = api.start_session(ann.id).token
    replace(ann, token=revoked_token).post("/auth/sign-out")
    with connect_to_other_app(api, ann, database_url, max_writes_per_minute=1) as user:
        assert replace(user, token=revoked_token).give(group_id, bo).status_code == 401

        assert user.give(group_id, bo).status_code == 200


def test_write_limit_excludes_reads_and_other_users(api, ann, bo, group_id, database_url):
    with connect_to_other_app(api, ann, database_url, max_writes_per_minute=1) as user:
        user.give(group_id, bo)

        assert user.get("/groups").status_code == 200
        assert replace(bo, client=user.client).give(group_id, ann).status_code == 200
