import re
from datetime import date
from uuid import uuid4

import psycopg
import pytest

from tests.helpers import assert_error, delete_all_rows, get_json


def get_status_points(api, user):
    return api.run_sql("SELECT status_points FROM users WHERE id = %s", user.id)[0]["status_points"]


def test_acceptance_check_3_gift_moves_balances_and_appears_in_feed(api, ann, bo, group_id):
    api.update_membership(group_id, ann, giving_balance=40)

    receipt = get_json(ann.give(group_id, bo, 25, "Covered my shift"))

    assert receipt["givingBalance"] == ann.get_group(group_id)["givingBalance"] == 15
    assert bo.get_group(group_id)["receivedBalance"] == 25
    assert bo.get_feed(group_id)["items"] == [receipt["gift"]]
    assert re.fullmatch(r"G-[0-9A-HJKMNP-TV-Z]{8}", receipt["gift"]["ref"])


def test_gift_above_balance_is_rejected_and_changes_nothing(api, ann, bo, group_id):
    response = ann.give(group_id, bo, 21)

    assert_error(response, 409, "insufficient_balance", "Not enough Nods to give")
    assert ann.get_group(group_id)["givingBalance"] == 20
    assert api.count_rows("gifts") == 0


def test_whole_balance_can_be_given(ann, bo, group_id):
    assert get_json(ann.give(group_id, bo, 20))["givingBalance"] == 0


def test_acceptance_check_5_received_balance_cannot_be_given(api, ann, bo, group_id):
    api.update_membership(group_id, ann, giving_balance=0, received_balance=300)

    assert_error(ann.give(group_id, bo, 1), 409, "insufficient_balance")


@pytest.mark.parametrize(("amount", "expected_points"), [(1, 2), (9, 2), (10, 3), (100, 12)])
def test_giver_earns_points_by_amount_and_recipient_earns_one(
    api, ann, bo, group_id, amount, expected_points
):
    api.update_membership(group_id, ann, giving_balance=100)

    receipt = get_json(ann.give(group_id, bo, amount))

    assert receipt["pointsEarned"] == get_status_points(api, ann) == expected_points
    assert get_status_points(api, bo) == 1


def test_points_accumulate_across_groups(api, ann, bo, group_id):
    ann.give(group_id, bo)

    assert get_json(ann.give(api.create_group(ann, bo), bo))["statusPoints"] == 4


def test_acceptance_check_12_gift_at_99_points_reaches_silver(api, ann, bo, group_id):
    api.run_sql("UPDATE users SET status_points = 99 WHERE id = %s", ann.id)

    assert get_json(ann.give(group_id, bo, 1))["tier"] == "Silver"


def test_gift_updates_running_totals(api, ann, bo, group_id):
    ann.give(group_id, bo, 3)
    ann.give(group_id, bo, 4)

    giver = api.get_membership(group_id, ann)
    assert (giver["given_count"], giver["given_amount"]) == (2, 7)
    assert api.get_membership(group_id, bo)["received_count"] == 2


def test_gift_stores_the_owed_allowance_once(api, ann, bo, group_id):
    api.clock.advance(days=2)

    ann.give(group_id, bo, 50)
    receipt = get_json(ann.give(group_id, bo, 1))

    credits = api.run_sql(
        "SELECT amount, allowance_date FROM allowance_credits WHERE user_id = %s ORDER BY id",
        ann.id,
    )
    assert receipt["givingBalance"] == 9
    assert credits == [
        {"amount": 20, "allowance_date": date(2027, 1, 13)},
        {"amount": 40, "allowance_date": date(2027, 1, 15)},
    ]


def test_allowance_lost_to_the_cap_is_not_credited_after_spending(api, ann, bo, group_id):
    api.update_membership(group_id, ann, giving_balance=500)
    api.clock.advance(days=1)

    ann.give(group_id, bo, 100)

    assert ann.get_group(group_id)["givingBalance"] == 400


def test_gift_to_oneself_is_rejected(ann, group_id):
    assert_error(ann.give(group_id, ann), 422, "self_gift")


def test_gift_to_non_member_is_rejected(ann, outsider, group_id):
    assert_error(ann.give(group_id, outsider), 409, "recipient_not_member")


def test_gift_to_former_member_is_rejected(api, ann, bo, group_id):
    api.update_membership(group_id, bo, state="left")

    assert_error(ann.give(group_id, bo), 409, "recipient_not_member")


def test_gift_from_non_member_is_not_found(bo, outsider, group_id):
    assert_error(outsider.give(group_id, bo), 404, "group_not_found")


def test_gift_in_deleted_group_is_not_found(api, ann, bo, group_id):
    api.run_sql("UPDATE groups SET deleted_at = now()")

    assert_error(ann.give(group_id, bo), 404, "group_not_found")


@pytest.mark.parametrize("amount", [0, -5, 101, 2.5, "5", True, None, 10**30])
def test_invalid_amount_is_rejected(ann, bo, group_id, amount):
    response = ann.give(group_id, bo, amount)

    assert_error(response, 422, "invalid_amount", "Enter a whole amount from 1 to 100.")


def test_reason_of_280_emoji_is_accepted(ann, bo, group_id):
    assert get_json(ann.give(group_id, bo, 1, "🎉" * 280))["gift"]["reason"] == "🎉" * 280


def test_reason_of_281_emoji_is_rejected(ann, bo, group_id):
    response = ann.give(group_id, bo, 1, "🎉" * 281)

    assert_error(response, 422, "text_too_long", "The reason can be at most 280 characters.")


def test_reason_is_stored_trimmed_and_composed(ann, bo, group_id):
    ann.give(group_id, bo, 1, "  Cafe\u0301 run\r\nagain ")

    assert bo.get_feed(group_id)["items"][0]["reason"] == "Café run\nagain"


def test_reference_collision_is_retried(ann, bo, group_id, monkeypatch):
    references = iter(["G-AAAAAAAA", "G-AAAAAAAA", "G-BBBBBBBB"])
    monkeypatch.setattr("nods.gifts.service.generate_reference", lambda: next(references))
    ann.give(group_id, bo, 5)

    receipt = get_json(ann.give(group_id, bo, 5))

    assert receipt["gift"]["ref"] == "G-BBBBBBBB"
    assert ann.get_group(group_id)["givingBalance"] == 10


@pytest.mark.parametrize("statement", ["UPDATE gifts SET amount = 1", "DELETE FROM gifts"])
def test_database_rejects_changes_to_gifts(api, ann, bo, group_id, statement):
    ann.give(group_id, bo)

    with pytest.raises(psycopg.errors.RaiseException, match="is immutable"):
        api.run_sql(statement)


def test_unknown_recipient_id_is_rejected(ann, group_id):
    body = {"groupId": group_id, "toUserId": str(uuid4()), "amount": 1, "reason": "Thanks"}

    response = ann.post("/gifts", json=body, headers={"Idempotency-Key": "key"})

    assert_error(response, 409, "recipient_not_member")


def test_token_of_a_user_missing_from_a_restored_database_is_rejected(api, ann, bo, group_id):
    delete_all_rows(api.connection)

    assert ann.give(group_id, bo).status_code == 401
