from functools import partial
from unittest.mock import AsyncMock

import pytest

from nods.notifications.gateway import InvalidPushTokenError, PushDeliveryError
from tests.helpers import get_json, run_concurrently
from tests.notifications.helpers import (
    register_token,
    wait_for_push_messages,
    wait_for_pushed_tokens,
)

pytestmark = pytest.mark.usefixtures("bo_token")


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
def test_malformed_token_is_rejected(bo, token):
    assert register_token(bo, token).status_code == 422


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
