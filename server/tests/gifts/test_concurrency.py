from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from functools import partial
from time import monotonic

import psycopg

from tests.helpers import assert_error, get_json, run_concurrently


@contextmanager
def lock_user(api, user):
    """Yield a connection whose transaction holds the user's lock until the block exits."""
    with psycopg.connect(api.settings.database_url) as connection:
        connection.execute("SELECT FROM users WHERE id = %s FOR NO KEY UPDATE", [user.id])
        yield connection


def wait_until_blocked(api, transaction_count):
    statement = (
        "SELECT FROM pg_stat_activity WHERE datname = current_database()"
        " AND wait_event_type = 'Lock'"
    )
    deadline = monotonic() + 10
    while api.connection.execute(statement).rowcount < transaction_count:
        assert monotonic() < deadline, f"Fewer than {transaction_count} transactions blocked"


def run_while_locked(api, user, *functions):
    """Release `functions` only when each has started its locking statement."""
    with ThreadPoolExecutor(len(functions)) as executor:
        with lock_user(api, user):
            futures = [executor.submit(function) for function in functions]
            wait_until_blocked(api, len(functions))
        return [future.result() for future in futures]


def test_two_concurrent_gifts_cannot_overspend(api, ann, bo, group_id):
    give = partial(ann.give, group_id, bo, 15)

    responses = run_while_locked(api, ann, give, give)

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert ann.get_group(group_id)["givingBalance"] == 5


def test_five_concurrent_submits_of_one_key_make_one_gift(api, ann, bo, group_id):
    give = partial(ann.give, group_id, bo, 15, key="key")

    receipts = [get_json(response) for response in run_while_locked(api, ann, *[give] * 5)]

    assert len({(receipt["gift"]["ref"], receipt["givingBalance"]) for receipt in receipts}) == 1
    assert api.count_rows("gifts") == 1


def test_concurrent_gifts_credit_the_allowance_once(api, ann, bo, group_id):
    api.clock.advance(days=1)

    run_while_locked(api, ann, *[partial(ann.give, group_id, bo, 10)] * 3)

    assert api.get_membership(group_id, ann)["giving_balance"] == 10


def test_gift_that_waited_for_a_departure_is_refused(api, ann, bo, group_id):
    with ThreadPoolExecutor(1) as executor, lock_user(api, bo) as connection:
        future = executor.submit(ann.give, group_id, bo)
        wait_until_blocked(api, 1)
        connection.execute("UPDATE memberships SET state = 'left' WHERE user_id = %s", [bo.id])
        connection.commit()

        assert_error(future.result(), 409, "recipient_not_member")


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
