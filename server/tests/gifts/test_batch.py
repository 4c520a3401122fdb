import pytest

from tests.helpers import assert_error, get_json


def give_batch(giver, group_id, recipient_ids, amount=5):
    body = {"groupId": group_id, "toUserIds": recipient_ids, "amount": amount, "reason": "Launch"}
    return giver.post("/gifts/batch", json=body, headers={"Idempotency-Key": "key"})


def test_batch_makes_one_gift_per_recipient(ann, bo, cy, group_id):
    receipt = get_json(give_batch(ann, group_id, [bo.id, cy.id], 10))

    assert [gift["toUser"]["id"] for gift in receipt["gifts"]] == [bo.id, cy.id]
    assert len({gift["ref"] for gift in receipt["gifts"]}) == 2
    assert ann.get_feed(group_id)["items"] == receipt["gifts"][::-1]


def test_batch_debits_the_total_and_earns_points_per_gift(ann, bo, cy, group_id):
    receipt = get_json(give_batch(ann, group_id, [bo.id, cy.id], 10))

    assert (receipt["givingBalance"], receipt["statusPoints"], receipt["pointsEarned"]) == (0, 6, 6)
    assert ann.get_group(group_id)["givingBalance"] == 0
    assert [user.get_group(group_id)["receivedBalance"] for user in (bo, cy)] == [10, 10]


def test_batch_above_balance_makes_no_gift(api, ann, bo, cy, group_id):
    assert_error(give_batch(ann, group_id, [bo.id, cy.id], 11), 409, "insufficient_balance")
    assert api.count_rows("gifts") == 0


def test_batch_with_one_non_member_makes_no_gift(api, ann, bo, outsider, group_id):
    assert_error(give_batch(ann, group_id, [bo.id, outsider.id]), 409, "recipient_not_member")
    assert api.count_rows("gifts") == 0


def test_batch_with_a_repeated_recipient_is_rejected(ann, bo, group_id):
    assert_error(give_batch(ann, group_id, [bo.id, bo.id]), 422, "duplicate_recipient")


def test_one_key_covers_the_whole_batch(api, ann, bo, cy, group_id):
    first_receipt = get_json(give_batch(ann, group_id, [bo.id, cy.id]))

    assert get_json(give_batch(ann, group_id, [bo.id, cy.id])) == first_receipt
    assert api.count_rows("gifts") == 2


def test_batch_of_20_is_accepted(api, ann):
    group_id = api.create_group(ann)
    api.insert_members(group_id, 20)
    rows = api.run_sql("SELECT id::text FROM users WHERE id <> %s", ann.id)

    receipt = get_json(give_batch(ann, group_id, [row["id"] for row in rows], 1))

    assert len(receipt["gifts"]) == 20


@pytest.mark.parametrize("recipient_count", [0, 21])
def test_batch_size_outside_limits_is_rejected(ann, bo, group_id, recipient_count):
    response = give_batch(ann, group_id, [bo.id] * recipient_count)

    assert_error(response, 422, "invalid_recipient_count", "Choose from 1 to 20 people.")


def test_batch_credits_the_owed_allowance_once(api, ann, bo, cy, group_id):
    api.clock.advance(days=1)

    give_batch(ann, group_id, [bo.id, cy.id], 15)

    credits = api.run_sql("SELECT amount FROM allowance_credits WHERE user_id = %s", ann.id)
    assert credits == [{"amount": 20}, {"amount": 20}]
    assert api.get_membership(group_id, ann)["giving_balance"] == 10
