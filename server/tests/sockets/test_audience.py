import pytest
from fastapi.testclient import TestClient

from nods.app import create_app
from tests.actions import (
    accept_invite,
    cancel_request,
    create_invite,
    create_request,
    decline_request,
    delete_group,
    leave_group,
    pay_request,
    remove_member,
    send_request,
    set_role,
)
from tests.helpers import get_json
from tests.sockets.client import connect_socket


@pytest.fixture
def capture_events(open_socket, ann, bo, cy, outsider, group_id):
    """Run an action, and return the event types that each user received."""

    def run_action(action):
        actors = {"ann": ann, "bo": bo, "cy": cy, "outsider": outsider}
        sockets = {name: open_socket(actor) for name, actor in actors.items()}
        action().raise_for_status()
        received = {name: socket.receive_event_types() for name, socket in sockets.items()}
        return {name: event_types for name, event_types in received.items() if event_types}

    return run_action


def build_member_expectations(event_type):
    return {name: [event_type] for name in ("ann", "bo", "cy")}


def test_gift_reaches_members_and_notifies_its_recipient(capture_events, ann, bo, group_id):
    assert capture_events(lambda: ann.give(group_id, bo)) == {
        "ann": ["gift_created"],
        "bo": ["gift_created", "notification"],
        "cy": ["gift_created"],
    }


def test_mute_reaches_only_its_user(capture_events, bo, group_id):
    events = capture_events(lambda: bo.put(f"/groups/{group_id}/mute", json={"isMuted": True}))

    assert events == {"bo": ["group_changed"]}


def test_gift_event_carries_the_feed_item(open_socket, ann, bo, cy, group_id):
    socket = open_socket(cy)

    ann.give(group_id, bo, reason="🎉" * 280)

    [gift] = cy.get_feed(group_id)["items"]
    assert socket.receive_events() == [{"type": "gift_created", "groupId": group_id, "gift": gift}]


def test_rejected_gift_publishes_nothing(open_socket, ann, bo, group_id):
    socket = open_socket(bo)

    assert ann.give(group_id, bo, 21).status_code == 409

    assert socket.receive_events() == []


def test_replayed_gift_publishes_nothing(capture_events, ann, bo, group_id):
    ann.give(group_id, bo, key="key")

    assert capture_events(lambda: ann.give(group_id, bo, key="key")) == {}


def test_reaction_reaches_members(capture_events, ann, bo, group_id):
    path = f"/gifts/{get_json(ann.give(group_id, bo))['gift']['id']}/reactions"

    received = capture_events(lambda: bo.post(path, json={"emoji": "🎉", "hasReacted": True}))

    assert received == build_member_expectations("reaction_changed")


def test_new_request_reaches_only_its_parties(capture_events, ann, bo, group_id):
    assert capture_events(lambda: send_request(ann, group_id, bo)) == {
        "ann": ["requests_changed"],
        "bo": ["requests_changed", "notification"],
    }


def test_decline_notifies_the_asker(capture_events, ann, bo, group_id):
    request = create_request(ann, group_id, bo)

    assert capture_events(lambda: decline_request(bo, request)) == {
        "ann": ["requests_changed", "notification"],
        "bo": ["requests_changed"],
    }


def test_cancellation_notifies_nobody(capture_events, ann, bo, group_id):
    request = create_request(ann, group_id, bo)

    assert capture_events(lambda: cancel_request(ann, request)) == {
        "ann": ["requests_changed"],
        "bo": ["requests_changed"],
    }


def test_payment_is_one_gift_and_one_notification(capture_events, ann, bo, group_id):
    request = create_request(ann, group_id, bo)

    assert capture_events(lambda: pay_request(bo, request)) == {
        "ann": ["gift_created", "notification", "requests_changed"],
        "bo": ["gift_created", "requests_changed"],
        "cy": ["gift_created"],
    }


def test_rename_reaches_members(capture_events, ann, group_id):
    received = capture_events(lambda: ann.patch(f"/groups/{group_id}", json={"name": "Night"}))

    assert received == build_member_expectations("group_changed")


def test_role_change_reaches_members(capture_events, ann, bo, group_id):
    received = capture_events(lambda: set_role(ann, group_id, bo, "admin"))

    assert received == build_member_expectations("group_changed")


def test_new_invite_reaches_members(capture_events, bo, group_id):
    received = capture_events(lambda: bo.post("/invites", json={"groupId": group_id}))

    assert received == build_member_expectations("group_changed")


def test_join_reaches_members_and_the_joiner(capture_events, ann, outsider, group_id):
    invite = create_invite(ann, group_id)

    received = capture_events(lambda: accept_invite(outsider, invite))

    assert received == build_member_expectations("group_changed") | {"outsider": ["group_added"]}


def test_departure_updates_the_inbox_of_the_other_party(capture_events, bo, cy, group_id):
    create_request(cy, group_id, bo)

    assert capture_events(lambda: leave_group(bo, group_id)) == {
        "ann": ["group_changed"],
        "bo": ["group_removed", "requests_changed"],
        "cy": ["group_changed", "requests_changed"],
    }


def test_deletion_reaches_members(capture_events, ann, group_id):
    received = capture_events(lambda: delete_group(ann, group_id))

    assert received == build_member_expectations("group_removed")


def test_joiner_receives_the_groups_events_at_once(open_socket, ann, bo, outsider, group_id):
    socket = open_socket(outsider)

    accept_invite(outsider, create_invite(ann, group_id))
    ann.give(group_id, bo)

    assert socket.receive_event_types() == ["group_added", "gift_created"]


def test_removed_member_stops_receiving_at_once(open_socket, ann, bo, cy, group_id):
    socket = open_socket(bo)

    remove_member(ann, group_id, bo)
    ann.give(group_id, cy)

    assert socket.receive_events() == [
        {
            "type": "group_removed",
            "groupId": group_id,
            "groupName": "Harbour Café",
            "reason": "removed",
        }
    ]


def test_former_member_receives_nothing_after_reconnecting(open_socket, ann, bo, cy, group_id):
    leave_group(bo, group_id)
    socket = open_socket(bo)

    ann.give(group_id, cy)

    assert socket.receive_events() == []


def test_events_and_removals_reach_another_worker(api, ann, bo, cy, group_id):
    app = create_app(api.settings, clock=api.clock, mailer=api.mailer, push_gateway=None)
    with TestClient(app) as other_worker, connect_socket(api, cy, other_worker) as socket:
        ann.give(group_id, bo)
        remove_member(ann, group_id, cy)
        ann.give(group_id, bo)

        assert socket.receive_event_types() == ["gift_created", "group_removed"]
