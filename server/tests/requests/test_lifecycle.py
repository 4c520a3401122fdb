from functools import partial

import pytest

from tests.actions import (
    block_user,
    cancel_request,
    create_request,
    decline_request,
    delete_group,
    get_request,
    get_status_codes,
    leave_group,
    remove_member,
    send_request,
)
from tests.helpers import assert_error, get_json, run_concurrently


def test_new_request_is_open_for_seven_days(ann, bo, group_id):
    request = create_request(ann, group_id, bo, reason="  Fixed the printer ")

    assert request == {
        "id": request["id"],
        "groupId": group_id,
        "groupName": "Harbour Café",
        "fromUser": {"id": ann.id, "displayName": "Ann Lee", "photoUrl": None},
        "toUser": {"id": bo.id, "displayName": "Bo Chen", "photoUrl": None},
        "amount": 10,
        "reason": "Fixed the printer",
        "state": "open",
        "giftId": None,
        "createdAt": "2027-01-13T12:00:00Z",
        "expiresAt": "2027-01-20T12:00:00Z",
        "resolvedAt": None,
    }


def test_request_from_oneself_is_rejected(ann, group_id):
    assert_error(send_request(ann, group_id, ann), 422, "self_request")


def test_request_to_a_non_member_is_rejected(ann, outsider, group_id):
    assert_error(send_request(ann, group_id, outsider), 409, "recipient_not_member")


@pytest.mark.parametrize("amount", [0, 101, 1.5, "5", True])
def test_invalid_amount_is_rejected(ann, bo, group_id, amount):
    assert_error(send_request(ann, group_id, bo, amount=amount), 422, "invalid_amount")


def test_reason_length_counts_code_points(ann, bo, group_id):
    assert send_request(ann, group_id, bo, reason="🎉" * 280).status_code == 200
    assert_error(send_request(ann, group_id, bo, reason="🎉" * 281), 422, "text_too_long")


def test_concurrent_retries_make_one_request(ann, bo, group_id):
    requests = run_concurrently(*[partial(create_request, ann, group_id, bo)] * 3)

    assert requests == [requests[0]] * 3


def test_retry_of_the_fifth_request_is_not_over_the_limit(ann, bo, group_id):
    requests = [create_request(ann, group_id, bo, amount=amount) for amount in range(1, 6)]

    assert create_request(ann, group_id, bo, amount=5) == requests[-1]


def test_request_with_another_reason_is_not_a_retry(ann, bo, group_id):
    request = create_request(ann, group_id, bo)

    assert create_request(ann, group_id, bo, reason="Another reason")["id"] != request["id"]


def test_open_request_limit_is_exact_under_concurrency(ann, bo, cy, group_id):
    responses = run_concurrently(
        *(
            partial(send_request, ann, group_id, payer, amount)
            for payer in (bo, cy)
            for amount in range(1, 5)
        )
    )

    assert get_status_codes(responses) == [200] * 5 + [409] * 3


def test_open_request_limit_is_per_asker_and_group(api, ann, bo, group_id):
    for amount in range(1, 6):
        create_request(ann, group_id, bo, amount=amount)

    assert_error(send_request(ann, group_id, bo), 409, "too_many_requests")
    assert send_request(bo, group_id, ann).status_code == 200
    assert send_request(ann, api.create_group(ann, bo), bo).status_code == 200


def test_expired_requests_do_not_count_towards_the_limit(api, ann, bo, group_id):
    for amount in range(1, 6):
        create_request(ann, group_id, bo, amount=amount)
    api.clock.advance(days=7)

    assert send_request(ann, group_id, bo).status_code == 200


def test_request_reads_as_expired_after_exactly_seven_days(api, ann, bo, group_id):
    request = create_request(ann, group_id, bo)

    api.clock.advance(days=7, seconds=-1)
    assert get_request(bo, request)["state"] == "open"
    api.clock.advance(seconds=1)
    assert get_request(bo, request)["state"] == "expired"


def test_payer_declines(ann, bo, group_id):
    declined = get_json(decline_request(bo, create_request(ann, group_id, bo)))

    assert (declined["state"], declined["resolvedAt"]) == ("declined", "2027-01-13T12:00:00Z")


def test_asker_cancels(ann, bo, group_id):
    request = create_request(ann, group_id, bo)

    assert get_json(cancel_request(ann, request))["state"] == "cancelled"


def test_neither_party_can_take_the_other_partys_action(ann, bo, group_id):
    request = create_request(ann, group_id, bo)

    assert_error(decline_request(ann, request), 403, "not_request_payer")
    assert_error(cancel_request(bo, request), 403, "not_request_asker")


def test_declined_request_cannot_be_cancelled(ann, bo, group_id):
    request = create_request(ann, group_id, bo)
    decline_request(bo, request)

    assert_error(cancel_request(ann, request), 409, "request_declined")


def test_request_is_hidden_from_other_members(ann, bo, cy, group_id):
    request = create_request(bo, group_id, cy)

    assert_error(ann.get(f"/requests/{request['id']}"), 404, "request_not_found")


def test_leaving_cancels_requests_in_both_directions(ann, bo, cy, group_id):
    requests = [create_request(ann, group_id, bo), create_request(bo, group_id, ann)]
    unrelated_request = create_request(ann, group_id, cy)

    leave_group(bo, group_id)

    assert [get_request(ann, request)["state"] for request in requests] == ["cancelled"] * 2
    assert get_request(ann, unrelated_request)["state"] == "open"


def test_leaving_keeps_an_expired_request_expired(api, ann, bo, group_id):
    request = create_request(ann, group_id, bo)
    api.clock.advance(days=8)

    leave_group(bo, group_id)

    assert get_request(ann, request)["state"] == "expired"


def test_request_racing_the_payers_removal_is_never_left_open(api, ann, bo, group_id):
    for _ in range(5):
        payer = api.create_user()
        api.add_member(group_id, payer)

        run_concurrently(
            partial(send_request, bo, group_id, payer), partial(remove_member, ann, group_id, payer)
        )

    assert api.run_sql("SELECT id FROM gift_requests WHERE state = 'open'") == []


def test_deleting_the_group_cancels_earlier_and_concurrent_requests(api, ann, bo, cy, group_id):
    create_request(bo, group_id, cy)

    run_concurrently(
        partial(delete_group, ann, group_id),
        *(partial(send_request, bo, group_id, cy, amount) for amount in (1, 2, 3)),
    )

    assert api.run_sql("SELECT DISTINCT state FROM gift_requests") == [{"state": "cancelled"}]


def test_blocked_member_cannot_request_from_the_blocker(ann, bo, group_id):
    block_user(bo, ann)

    assert_error(send_request(ann, group_id, bo), 403, "request_not_allowed")
