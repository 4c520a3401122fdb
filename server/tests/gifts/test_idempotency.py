from tests.helpers import assert_error, get_json
from tests.locks import block_until_session_timeout


def find_gifts(user, key):
    return get_json(user.get("/gifts", params={"idempotencyKey": key}))["items"]


def test_retry_returns_the_same_gift_with_one_debit(api, ann, bo, group_id):
    first_receipt = get_json(ann.give(group_id, bo, 15, key="key"))

    assert get_json(ann.give(group_id, bo, 15, key="key")) == first_receipt
    assert ann.get_group(group_id)["givingBalance"] == 5
    assert api.count_rows("gifts") == 1


def test_retry_reports_current_balance_and_points(ann, bo, group_id):
    ann.give(group_id, bo, 5, key="key")
    ann.give(group_id, bo, 3)

    receipt = get_json(ann.give(group_id, bo, 5, key="key"))

    assert (receipt["givingBalance"], receipt["statusPoints"]) == (12, 4)


def test_retry_succeeds_after_the_recipient_has_left(api, ann, bo, group_id):
    gift = get_json(ann.give(group_id, bo, key="key"))["gift"]
    api.update_membership(group_id, bo, state="left")

    assert get_json(ann.give(group_id, bo, key="key"))["gift"] == gift


def test_key_with_another_body_is_rejected(ann, bo, group_id):
    ann.give(group_id, bo, 5, key="key")

    assert_error(ann.give(group_id, bo, 6, key="key"), 422, "idempotency_key_reused")


def test_key_is_scoped_to_its_user(api, ann, bo, cy, group_id):
    ann.give(group_id, cy, key="key")
    bo.give(group_id, cy, key="key")

    assert api.count_rows("gifts") == 2


def test_rejected_gift_leaves_its_key_unused(ann, bo, group_id):
    ann.give(group_id, bo, 21, key="key")

    assert get_json(ann.give(group_id, bo, 5, key="key"))["givingBalance"] == 15


def test_missing_key_is_rejected_by_name(ann, bo, group_id):
    body = {"groupId": group_id, "toUserId": bo.id, "amount": 1, "reason": "Thanks"}

    response = ann.post("/gifts", json=body)

    assert_error(
        response, 422, "invalid_request", "Invalid header.Idempotency-Key: Field required."
    )


def test_lookup_returns_the_gift_made_with_a_key(ann, bo, group_id):
    gift = get_json(ann.give(group_id, bo, key="key"))["gift"]

    assert find_gifts(ann, "key") == [gift]


def test_lookup_ignores_another_users_key(ann, bo, group_id):
    ann.give(group_id, bo, key="key")

    assert find_gifts(bo, "key") == []


def test_gift_past_the_session_timeout_is_rolled_back(api, ann, bo, group_id):
    with block_until_session_timeout(api, bo):
        assert_error(ann.give(group_id, bo), 503, "service_unavailable")

    assert api.count_rows("gifts") == api.count_rows("idempotency_keys") == 0
