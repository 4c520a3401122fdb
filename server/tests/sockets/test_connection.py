import pytest

from nods.auth.sessions import SESSION_LIFETIME
from nods.sockets import router
from nods.sockets.hub import MAX_SOCKETS_PER_USER
from tests.sockets.client import connect_socket, receive_close_code


def send_auth_message(api, auth_message):
    """Return the code with which the server closes a socket that sends `auth_message` first."""
    with api.client.websocket_connect("/events") as websocket:
        websocket.send_json(auth_message)
        return receive_close_code(websocket)


def test_invalid_token_is_rejected(api):
    assert send_auth_message(api, {"token": "not.a.token"}) == 4401


def test_revoked_token_is_rejected(api, ann):
    ann.post("/auth/sign-out")

    assert send_auth_message(api, {"token": ann.token}) == 4401


def test_expired_token_is_rejected(api, ann):
    api.clock.advance(days=SESSION_LIFETIME.days)

    assert send_auth_message(api, {"token": ann.token}) == 4401


@pytest.mark.parametrize("auth_message", [{}, [], None, {"token": 5}, {"token": "a" * 5000}])
def test_malformed_auth_message_is_rejected(api, auth_message):
    assert send_auth_message(api, auth_message) == 4400


def test_binary_auth_message_is_rejected(api):
    with api.client.websocket_connect("/events") as websocket:
        websocket.send_bytes(b"\xff")

        assert receive_close_code(websocket) == 4400


def test_token_in_the_url_does_not_replace_the_auth_message(api, ann, monkeypatch):
    monkeypatch.setattr(router, "AUTH_TIMEOUT_SECONDS", 0)

    with api.client.websocket_connect(f"/events?token={ann.token}") as websocket:
        assert receive_close_code(websocket) == 4408


def test_later_client_messages_are_ignored(open_socket, ann, bo, cy, group_id):
    socket = open_socket(cy)
    socket.websocket.send_text("ping")

    ann.give(group_id, bo)

    assert socket.receive_event_types() == ["gift_created"]


def test_sign_out_closes_only_that_sessions_socket(api, open_socket, ann, bo, cy, group_id):
    socket, other_phone_socket = open_socket(cy), open_socket(api.start_session(cy.id))

    cy.post("/auth/sign-out")
    ann.give(group_id, bo)

    assert receive_close_code(socket.websocket) == 4401
    assert other_phone_socket.receive_event_types() == ["gift_created"]


def test_sign_out_everywhere_closes_every_socket(api, open_socket, ann):
    sockets = [open_socket(ann), open_socket(api.start_session(ann.id))]

    ann.post("/auth/sign-out-everywhere").raise_for_status()

    assert [receive_close_code(socket.websocket) for socket in sockets] == [4401, 4401]


def test_socket_closes_when_its_session_expires(api, open_socket, ann):
    api.clock.advance(days=SESSION_LIFETIME.days, milliseconds=-50)

    assert receive_close_code(open_socket(ann).websocket) == 4401


def test_sockets_per_user_are_limited(api, open_socket, ann, bo):
    for _ in range(MAX_SOCKETS_PER_USER):
        open_socket(ann)

    assert send_auth_message(api, {"token": ann.token}) == 4429
    assert open_socket(bo).receive_events() == []


def test_closed_sockets_do_not_count_towards_the_limit(api, ann):
    for _ in range(MAX_SOCKETS_PER_USER + 1):
        with connect_socket(api, ann) as socket:
            assert socket.receive_events() == []


def test_lost_listener_closes_sockets_and_then_recovers(api, open_socket, ann, bo, cy, group_id):
    socket = open_socket(cy)

    api.run_sql(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = 'nods_event_listener'"
    )

    assert receive_close_code(socket.websocket) == 1013
    new_socket = open_socket(cy)
    ann.give(group_id, bo)
    assert new_socket.receive_event_types() == ["gift_created"]
