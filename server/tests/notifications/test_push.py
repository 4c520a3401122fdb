import asyncio
from functools import partial
from unittest.mock import AsyncMock
from uuid import UUID

import pytest
from sqlalchemy import Engine, event

from nods.notifications.gateway import InvalidPushTokenError, PushDeliveryError, PushMessage
from nods.requests import service as request_service
from tests.actions import block_user, create_request, decline_request, pay_request
from tests.helpers import get_json, run_concurrently
from tests.sockets.client import connect_socket


def register_token(actor, token, *, device_id="phone", platform="ios"):
    body = {"deviceId": device_id, "token": token, "platform": platform}
    return actor.put("/me/push-token", json=body)


def wait_for_push_messages(api):
    api.client.portal.call(api.client.app.state.push_dispatcher.wait_until_idle)
    return api.push_gateway.sent


def wait_for_pushed_tokens(api):
    return sorted(message.token for message in wait_for_push_messages(api))


def wait_for_pushed_kinds(api):
    return sorted(message.data["kind"] for message in wait_for_push_messages(api))


@pytest.fixture(autouse=True)
def bo_token(api, bo):
    register_token(bo, "bo-token").raise_for_status()
    yield
    wait_for_push_messages(api)


@pytest.fixture
def trigger_all_kinds(ann, bo, group_id):
    """Make Ann cause one notification of each kind for Bo."""

    def send_actions():
        get_json(ann.give(group_id, bo))
        create_request(ann, group_id, bo)
        get_json(decline_request(ann, create_request(bo, group_id, ann)))

    return send_actions


def test_gift_notifies_its_recipient(api, ann, bo, group_id):
    register_token(ann, "ann-token")

    gift = get_json(ann.give(group_id, bo, 15))["gift"]

    data = {"kind": "gift_received", "groupId": group_id, "giftId": gift["id"]}
    assert wait_for_push_messages(api) == [
        PushMessage("bo-token", "ios", "Ann Lee gave you 15N", "Covered my shift", data)
    ]


def test_batch_notifies_each_recipient(api, ann, bo, cy, group_id):
    register_token(cy, "cy-token")
    body = {"groupId": group_id, "toUserIds": [bo.id, cy.id], "amount": 2, "reason": "Great launch"}

    ann.post("/gifts/batch", json=body, headers={"Idempotency-Key": "key"})

    assert wait_for_pushed_tokens(api) == ["bo-token", "cy-token"]


def test_request_notifies_the_payer(api, ann, bo, group_id):
    request = create_request(ann, group_id, bo)

    data = {"kind": "request_received", "groupId": group_id, "requestId": request["id"]}
    assert wait_for_push_messages(api) == [
        PushMessage("bo-token", "ios", "Ann Lee asked you for 10N", "Fixed the printer", data)
    ]


def test_repeated_decline_notifies_the_asker_once(api, ann, bo, group_id):
    request = create_request(bo, group_id, ann)

    for _ in range(2):
        assert get_json(decline_request(ann, request))["state"] == "declined"

    [message] = wait_for_push_messages(api)
    assert message.title == "Ann Lee declined your request for 10N"


def test_retried_payment_notifies_the_asker_once(api, ann, bo, group_id):
    request = create_request(bo, group_id, ann)

    for _ in range(2):
        pay_request(ann, request, key="key")

    assert wait_for_pushed_kinds(api) == ["gift_received"]


def test_rolled_back_transaction_pushes_nothing(api, ann, bo, group_id):
    async def create_request_then_fail(session):
        await request_service.create_request(
            session,
            group_id=UUID(group_id),
            asker_id=UUID(ann.id),
            payer_id=UUID(bo.id),
            amount=1,
            reason="Never committed",
            now=api.clock.now(),
        )
        raise ZeroDivisionError

    with pytest.raises(ZeroDivisionError):
        api.run_service(create_request_then_fail)

    assert wait_for_push_messages(api) == []


def test_push_adds_no_statement_to_a_gift(ann, bo, cy, group_id):
    def count_gift_statements(recipient):
        statements = []

        def record_statement(connection, cursor, statement, *_):
            statements.append(statement)

        event.listen(Engine, "before_cursor_execute", record_statement)
        try:
            get_json(ann.give(group_id, recipient))
        finally:
            event.remove(Engine, "before_cursor_execute", record_statement)
        return len(statements)

    assert count_gift_statements(bo) == count_gift_statements(cy) <= 3


def test_each_of_a_users_phones_is_notified(api, ann, bo, group_id):
    register_token(api.start_session(bo.id), "tablet-token", device_id="tablet", platform="android")

    ann.give(group_id, bo)

    assert wait_for_pushed_tokens(api) == ["bo-token", "tablet-token"]


def test_new_token_replaces_the_devices_earlier_one(api, ann, bo, group_id):
    register_token(api.start_session(bo.id), "new-token")

    ann.give(group_id, bo)

    assert wait_for_pushed_tokens(api) == ["new-token"]


def test_token_moves_to_the_next_user_of_the_phone(api, ann, bo, cy, group_id):
    register_token(cy, "bo-token")

    ann.give(group_id, bo, 1)
    ann.give(group_id, cy, 2)

    assert [message.title for message in wait_for_push_messages(api)] == ["Ann Lee gave you 2N"]


def test_concurrent_registrations_leave_one_token(api, bo):
    responses = run_concurrently(
        *(partial(register_token, bo, f"token-{index}") for index in range(4))
    )

    assert [response.status_code for response in responses] == [204] * 4
    assert api.count_rows("push_tokens") == 1


def test_token_ends_at_sign_out(api, ann, bo, group_id):
    bo.post("/auth/sign-out")

    get_json(ann.give(group_id, bo))

    assert wait_for_push_messages(api) == []


def test_token_ends_when_its_session_expires(api, ann, bo, group_id):
    api.clock.advance(days=90)

    get_json(api.start_session(ann.id).give(group_id, bo))

    assert wait_for_push_messages(api) == []


@pytest.mark.parametrize("token", ["", "with space", "\x00", "a" * 1025])
def test_malformed_token_is_refused(bo, token):
    assert register_token(bo, token).status_code == 422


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


def test_stalled_relay_delays_no_gift(api, ann, bo, group_id, monkeypatch):
    is_released = asyncio.Event()
    monkeypatch.setattr(api.push_gateway, "send", lambda message: is_released.wait())

    status_codes = [ann.give(group_id, bo, 1).status_code for _ in range(20)]
    api.client.portal.call(is_released.set)

    assert status_codes == [200] * 20


@pytest.mark.parametrize(
    ("error", "expected_token_count"),
    [(InvalidPushTokenError, 0), (PushDeliveryError, 1), (RuntimeError, 1)],
)
def test_only_an_invalid_token_is_deleted(
    api, ann, bo, group_id, monkeypatch, error, expected_token_count
):
    monkeypatch.setattr(api.push_gateway, "send", AsyncMock(side_effect=error))

    get_json(ann.give(group_id, bo))

    wait_for_push_messages(api)
    assert api.count_rows("push_tokens") == expected_token_count
