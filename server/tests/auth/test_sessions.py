from dataclasses import replace

import jwt
import pytest

from tests.helpers import assert_error
from tests.sockets.client import connect_socket, receive_close_code


@pytest.fixture(params=["/groups", "/groups/{group_id}/feed"])
def path(request, group_id):
    """One path for each of the two dependencies that check a session."""
    return request.param.format(group_id=group_id)


def test_request_without_token_is_unauthorized(api, path):
    assert_error(api.client.get(path), 401, "not_signed_in")


def test_malformed_token_is_unauthorized(ann, path):
    assert_error(replace(ann, token="not.a.token").get(path), 401, "not_signed_in")


def test_token_signed_with_another_key_is_unauthorized(ann, path):
    claims = jwt.decode(ann.token, options={"verify_signature": False})

    user = replace(ann, token=jwt.encode(claims, "another key " * 4))

    assert_error(user.get(path), 401, "not_signed_in")


def test_session_lasts_90_days(api, ann, path):
    api.clock.advance(days=90, seconds=-1)
    assert ann.get(path).status_code == 200

    api.clock.advance(seconds=1)
    assert_error(ann.get(path), 401, "not_signed_in")


def test_sign_out_revokes_the_token_at_once(ann, path):
    ann.get(path)

    assert ann.post("/auth/sign-out").status_code == 204
    assert_error(ann.get(path), 401, "not_signed_in")


def test_sign_out_keeps_the_users_other_sessions(api, ann, path):
    other_session = api.start_session(ann.id)

    ann.post("/auth/sign-out")

    assert other_session.get(path).status_code == 200


def start_later_sessions(api, user, session_count):
    api.clock.advance(seconds=1)
    for _ in range(session_count):
        api.start_session(user.id)


def test_twenty_first_session_revokes_the_oldest(api, ann):
    start_later_sessions(api, ann, 19)
    assert ann.get("/me").status_code == 200

    start_later_sessions(api, ann, 1)

    assert_error(ann.get("/me"), 401, "not_signed_in")
    assert api.count_rows("auth_sessions") == 20


def test_session_revoked_by_the_limit_loses_its_socket(api, ann):
    with connect_socket(api, ann) as socket:
        start_later_sessions(api, ann, 20)

        assert receive_close_code(socket.websocket) == 4401
