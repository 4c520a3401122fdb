import asyncio
from unittest.mock import patch
from uuid import UUID

import pytest
from psycopg import AsyncCursor

from nods.notifications.gateway import PushMessage
from nods.requests import service as request_service
from tests.actions import create_request, decline_request, pay_request
from tests.helpers import get_json
from tests.notifications.helpers import (
    register_token,
    wait_for_push_messages,
    wait_for_pushed_kinds,
    wait_for_pushed_tokens,
)

pytestmark = pytest.mark.usefixtures("bo_token")


def test_gift_notifies_its_recipient(api, ann, bo, group_id):
    register_token(ann, "ann-token")

    gift = get_json(ann.give(group_id, bo, 15))["gift"]

    data = {"kind": "gift_received", "groupId": group_id, "giftId": gift["id"]}
    assert wait_for_push_messages(api) == [
        PushMessage("bo-token", "ios", "Ann Lee gave you 15N", "Covered my shift", data)
    ]


def test_notification_has_the_reason_on_one_line(api, ann, bo, group_id):
    ann.give(group_id, bo, reason="Saved the launch\n\nreally")

    [message] = wait_for_push_messages(api)
    assert message.message == "Saved the launch really"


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


def test_repeated_request_notifies_the_payer_once(api, ann, bo, group_id):
    for _ in range(2):
        create_request(ann, group_id, bo)

    assert wait_for_pushed_kinds(api) == ["request_received"]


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
        with patch.object(
            AsyncCursor, "execute", autospec=True, side_effect=AsyncCursor.execute
        ) as execute:
            get_json(ann.give(group_id, recipient))
        return execute.call_count

    assert count_gift_statements(bo) == count_gift_statements(cy) == 2


def test_stalled_relay_delays_no_gift(api, ann, bo, group_id, monkeypatch):
    is_released = asyncio.Event()
    monkeypatch.setattr(api.push_gateway, "send", lambda message: is_released.wait())

    status_codes = [ann.give(group_id, bo, 1).status_code for _ in range(20)]
    api.client.portal.call(is_released.set)

    assert status_codes == [200] * 20
