import pytest

from tests.actions import block_user, create_request, decline_request
from tests.helpers import get_json
from tests.notifications.helpers import wait_for_push_messages, wait_for_pushed_kinds
from tests.sockets.client import connect_socket

pytestmark = pytest.mark.usefixtures("bo_token")


@pytest.fixture
def trigger_all_kinds(ann, bo, group_id):
    """Make Ann cause one notification of each kind for Bo."""

    def send_actions():
        get_json(ann.give(group_id, bo))
        create_request(ann, group_id, bo)
        get_json(decline_request(ann, create_request(bo, group_id, ann)))

    return send_actions


@pytest.mark.parametrize(
    ("setting_name", "expected_kinds"),
    [
        ("giftReceived", ["request_declined", "request_received"]),
        ("requestReceived", ["gift_received", "request_declined"]),
        ("requestDeclined", ["gift_received", "request_received"]),
    ],
)
def test_switch_stops_only_its_kind(api, bo, trigger_all_kinds, setting_name, expected_kinds):
    bo.patch("/me/notification-settings", json={setting_name: False})

    trigger_all_kinds()

    assert wait_for_pushed_kinds(api) == expected_kinds


def test_settings_update_keeps_the_other_switches(bo):
    bo.patch("/me/notification-settings", json={"giftReceived": False})
    bo.patch("/me/notification-settings", json={"requestDeclined": False})

    assert get_json(bo.get("/me/notification-settings")) == {
        "giftReceived": False,
        "requestReceived": True,
        "requestDeclined": False,
    }


def test_mute_stops_every_kind_in_that_group_only(api, ann, bo, group_id, trigger_all_kinds):
    other_group_id = api.create_group(ann, bo)
    bo.put(f"/groups/{group_id}/mute", json={"isMuted": True})

    trigger_all_kinds()
    ann.give(other_group_id, bo)

    assert [message.data["groupId"] for message in wait_for_push_messages(api)] == [other_group_id]


def test_mute_keeps_the_live_feed(api, ann, bo, group_id):
    bo.put(f"/groups/{group_id}/mute", json={"isMuted": True})

    with connect_socket(api, bo) as socket:
        ann.give(group_id, bo)

        assert socket.receive_event_types() == ["gift_created"]


def test_block_stops_only_the_blocked_members_notifications(api, ann, bo, cy, group_id):
    request = create_request(bo, group_id, ann)
    block_user(bo, ann)

    get_json(ann.give(group_id, bo))
    get_json(decline_request(ann, request))
    get_json(cy.give(group_id, bo))

    assert [message.title for message in wait_for_push_messages(api)] == ["Cy Okafor gave you 5N"]
