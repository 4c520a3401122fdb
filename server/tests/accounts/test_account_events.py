import pytest

from tests.sockets.client import connect_socket, receive_close_code


@pytest.mark.parametrize(
    ("method", "path", "body", "expected_event_types"),
    [
        ("PATCH", "/me", {"displayName": "Bobby"}, {"person_changed"}),
        ("DELETE", "/me/photo", None, {"person_changed"}),
        ("DELETE", "/me", None, {"group_changed", "person_changed"}),
        ("PATCH", "/me", {"appLock": True}, set()),
    ],
)
def test_other_members_get_events_only_for_visible_changes(
    api, ann, bo, group_id, method, path, body, expected_event_types
):
    with connect_socket(api, ann) as socket:
        bo.request(method, path, json=body).raise_for_status()

        assert set(socket.receive_event_types()) == expected_event_types


def test_other_sessions_get_an_event_for_a_setting_change(api, ann):
    with connect_socket(api, api.start_session(ann.id)) as socket:
        ann.patch("/me", json={"appLock": True})

        assert socket.receive_event_types() == ["profile_changed"]


def test_deletion_closes_the_socket(api, ann):
    with connect_socket(api, ann) as socket:
        ann.delete("/me")

        assert receive_close_code(socket.websocket) == 4401
