from functools import partial

import pytest

from nods.audit.checks import find_mismatches
from tests.actions import (
    cancel_request,
    create_request,
    decline_request,
    get_request,
    get_status_codes,
    leave_group,
    pay_request,
)
from tests.helpers import assert_error, get_json, run_concurrently
from tests.locks import block_until_session_timeout


@pytest.fixture
def gift_request(ann, bo, group_id):
    """Ann asks Bo for 10N."""
    return create_request(ann, group_id, bo)


def test_payment_is_a_gift_from_the_payer_to_the_asker(ann, bo, gift_request):
    receipt = get_json(pay_request(bo, gift_request))

    gift = receipt["gift"]
    assert (gift["fromUser"]["id"], gift["toUser"]["id"]) == (bo.id, ann.id)
    assert (gift["amount"], gift["reason"]) == (10, "Fixed the printer")
    assert receipt["givingBalance"] == 10


def test_payment_links_the_request_and_its_gift(ann, bo, gift_request):
    gift = get_json(pay_request(bo, gift_request))["gift"]

    paid_request = get_request(ann, gift_request)
    assert (paid_request["state"], paid_request["giftId"]) == ("paid", gift["id"])
    assert gift["requestId"] == gift_request["id"]


def test_payer_may_edit_only_the_reason(ann, bo, cy, gift_request):
    response = pay_request(bo, gift_request, reason="Thanks a lot", amount=1, toUserId=cy.id)

    gift = get_json(response)["gift"]
    assert (gift["reason"], gift["amount"], gift["toUser"]["id"]) == ("Thanks a lot", 10, ann.id)


def test_payment_needs_no_body(bo, gift_request):
    response = bo.post(f"/requests/{gift_request['id']}/pay", headers={"Idempotency-Key": "key"})

    assert get_json(response)["gift"]["reason"] == "Fixed the printer"


def test_asker_cannot_pay(ann, gift_request):
    assert_error(pay_request(ann, gift_request), 403, "not_request_payer")


def test_insufficient_balance_leaves_the_request_open(ann, bo, group_id):
    request = create_request(ann, group_id, bo, amount=21)

    assert_error(pay_request(bo, request), 409, "insufficient_balance")
    assert get_request(bo, request)["state"] == "open"


def test_cancelled_request_is_rejected_without_a_debit(ann, bo, group_id, gift_request):
    cancel_request(ann, gift_request)

    response = pay_request(bo, gift_request)

    assert_error(response, 409, "request_cancelled", "This request was cancelled.")
    assert bo.get_group(group_id)["givingBalance"] == 20


def test_expired_request_cannot_be_paid(api, bo, gift_request):
    api.clock.advance(days=7)

    assert_error(pay_request(bo, gift_request), 409, "request_expired")


def test_payment_past_the_session_timeout_leaves_the_request_open(api, bo, gift_request):
    with block_until_session_timeout(api, bo):
        assert_error(pay_request(bo, gift_request), 503, "service_unavailable")

    assert get_request(bo, gift_request)["state"] == "open"


def test_retry_with_the_same_key_returns_the_same_gift(bo, gift_request):
    first = get_json(pay_request(bo, gift_request, key="key"))

    assert get_json(pay_request(bo, gift_request, key="key")) == first


def test_key_of_one_payment_cannot_pay_an_identical_request(ann, bo, group_id, gift_request):
    pay_request(bo, gift_request, key="key")
    second_request = create_request(ann, group_id, bo)

    assert_error(pay_request(bo, second_request, key="key"), 422, "idempotency_key_reused")
    assert get_request(bo, second_request)["state"] == "open"


def test_concurrent_payments_with_one_key_return_one_gift(api, bo, gift_request):
    responses = run_concurrently(*[partial(pay_request, bo, gift_request, key="key")] * 5)

    assert len({get_json(response)["gift"]["ref"] for response in responses}) == 1
    assert api.count_rows("gifts") == 1


def test_concurrent_payments_with_different_keys_make_one_gift(api, bo, gift_request):
    responses = run_concurrently(*[partial(pay_request, bo, gift_request)] * 2)

    assert get_status_codes(responses) == [200, 409]
    assert api.count_rows("gifts") == 1


def test_pay_racing_decline_and_cancel_has_one_outcome(api, ann, bo, group_id, database_url):
    for _ in range(10):
        request = create_request(ann, group_id, bo, amount=1)

        responses = run_concurrently(
            partial(pay_request, bo, request),
            partial(decline_request, bo, request),
            partial(cancel_request, ann, request),
        )

        assert get_status_codes(responses) == [200, 409, 409]
        winner_index = [response.status_code for response in responses].index(200)
        assert get_request(ann, request)["state"] == ["paid", "declined", "cancelled"][winner_index]
    assert find_mismatches(database_url) == []


def test_pay_racing_the_askers_departure_has_one_outcome(api, bo, group_id):
    for _ in range(5):
        asker = api.create_user()
        api.add_member(group_id, asker)
        request = create_request(asker, group_id, bo, amount=1)

        payment, departure = run_concurrently(
            partial(pay_request, bo, request), partial(leave_group, asker, group_id)
        )

        outcome = (payment.status_code, get_request(bo, request)["state"])
        assert outcome in {(200, "paid"), (409, "cancelled")}
        assert departure.status_code == 204
