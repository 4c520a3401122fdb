from functools import partial

from tests.actions import leave_group
from tests.helpers import assert_error, get_json, run_concurrently
from tests.locks import run_while_locked


def test_two_concurrent_gifts_cannot_overspend(api, ann, bo, group_id):
    give = partial(ann.give, group_id, bo, 15)

    responses = run_while_locked(api, "users", ann.id, give, give)

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert ann.get_group(group_id)["givingBalance"] == 5


def test_five_concurrent_submits_of_one_key_make_one_gift(api, ann, bo, group_id):
    give = partial(ann.give, group_id, bo, 15, key="key")

    receipts = [
        get_json(response) for response in run_while_locked(api, "users", ann.id, *[give] * 5)
    ]

    assert len({(receipt["gift"]["ref"], receipt["givingBalance"]) for receipt in receipts}) == 1
    assert api.count_rows("gifts") == 1


def test_concurrent_gifts_credit_the_allowance_once(api, ann, bo, group_id):
    api.clock.advance(days=1)

    run_while_locked(api, "users", ann.id, *[partial(ann.give, group_id, bo, 10)] * 3)

    assert api.get_membership(group_id, ann)["giving_balance"] == 10


def test_gift_that_waited_for_a_departure_is_rejected(api, ann, bo, group_id):
    _, gift_response = run_while_locked(
        api, "users", bo.id, partial(leave_group, bo, group_id), partial(ann.give, group_id, bo)
    )

    assert_error(gift_response, 409, "recipient_not_member")


def test_eight_members_giving_across_two_groups_keep_exact_totals(api):
    users = [api.create_user() for _ in range(8)]
    group_ids = [api.create_group(*users), api.create_group(*users)]

    def give_to_everyone(giver, group_id):
        for recipient in users:
            if recipient is not giver:
                get_json(giver.give(group_id, recipient, 2))

    run_concurrently(
        *[partial(give_to_everyone, user, group_id) for user in users for group_id in group_ids]
    )

    assert api.run_sql("SELECT DISTINCT giving_balance, received_balance FROM memberships") == [
        {"giving_balance": 6, "received_balance": 14}
    ]
    assert api.run_sql("SELECT DISTINCT status_points FROM users") == [{"status_points": 42}]
