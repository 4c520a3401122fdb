from dataclasses import dataclass
from typing import Any

import psycopg
from psycopg.rows import dict_row

from nods.ledger.allowance import MAX_GIVING_BALANCE
from nods.ledger.models import MAX_GIFT_AMOUNT
from nods.ledger.points import RECIPIENT_POINTS_PER_GIFT, compute_giver_points

PARAMETERS = {
    "max_giving_balance": MAX_GIVING_BALANCE,
    "recipient_points": RECIPIENT_POINTS_PER_GIFT,
    # SQL arrays start at 1, so a gift's amount is the index of its points.
    "giver_points": [compute_giver_points(amount) for amount in range(1, MAX_GIFT_AMOUNT + 1)],
}

# Each query returns the rows that violate its rule.
CHECKS = {
    "group_balances_equal_credits": """
        SELECT group_id, balance_total, coalesce(credit_total, 0) AS expected_total
        FROM (
            SELECT group_id, sum(giving_balance + received_balance) AS balance_total
            FROM memberships GROUP BY group_id
        ) AS balances
        LEFT JOIN (
            SELECT group_id, sum(amount) AS credit_total FROM allowance_credits GROUP BY group_id
        ) AS credits USING (group_id)
        WHERE balance_total <> coalesce(credit_total, 0)
    """,
    "giving_balance_equals_credits_minus_gifts": """
        SELECT group_id, user_id, giving_balance, coalesce(expected_balance, 0) AS expected_balance
        FROM memberships
        LEFT JOIN (
            SELECT group_id, user_id, sum(amount) AS expected_balance
            FROM (
                SELECT group_id, user_id, amount FROM allowance_credits
                UNION ALL
                SELECT group_id, from_user_id, -amount FROM gifts
            ) AS movements
            GROUP BY group_id, user_id
        ) AS history USING (group_id, user_id)
        WHERE giving_balance <> coalesce(expected_balance, 0)
    """,
    "giving_balance_within_limits": """
        SELECT group_id, user_id, giving_balance FROM memberships
        WHERE giving_balance NOT BETWEEN 0 AND %(max_giving_balance)s
    """,
    "received_totals_equal_gifts": """
        SELECT
            group_id, user_id, received_balance, coalesce(gift_total, 0) AS expected_balance,
            received_count, coalesce(gift_count, 0) AS expected_count
        FROM memberships
        LEFT JOIN (
            SELECT
                group_id, to_user_id AS user_id, sum(amount) AS gift_total, count(*) AS gift_count
            FROM gifts GROUP BY group_id, to_user_id
        ) AS history USING (group_id, user_id)
        WHERE received_balance <> coalesce(gift_total, 0)
            OR received_count <> coalesce(gift_count, 0)
    """,
    "given_totals_equal_gifts": """
        SELECT
            group_id, user_id, given_amount, coalesce(gift_total, 0) AS expected_amount,
            given_count, coalesce(gift_count, 0) AS expected_count
        FROM memberships
        LEFT JOIN (
            SELECT
                group_id, from_user_id AS user_id, sum(amount) AS gift_total, count(*) AS gift_count
            FROM gifts GROUP BY group_id, from_user_id
        ) AS history USING (group_id, user_id)
        WHERE given_amount <> coalesce(gift_total, 0) OR given_count <> coalesce(gift_count, 0)
    """,
    "status_points_equal_gifts": """
        SELECT users.id AS user_id, status_points, coalesce(expected_points, 0) AS expected_points
        FROM users
        LEFT JOIN (
            SELECT user_id, sum(points) AS expected_points
            FROM (
                SELECT from_user_id, (%(giver_points)s::int[])[amount] FROM gifts
                UNION ALL
                SELECT to_user_id, %(recipient_points)s FROM gifts
            ) AS awards (user_id, points)
            GROUP BY user_id
        ) AS history ON history.user_id = users.id
        WHERE status_points <> coalesce(expected_points, 0)
    """,
    "paid_request_has_one_gift": """
        SELECT request.id AS request_id, request.state, gift.id AS gift_id
        FROM (SELECT * FROM gift_requests WHERE state = 'paid') AS request
        FULL JOIN (SELECT * FROM gifts WHERE request_id IS NOT NULL) AS gift
            ON gift.request_id = request.id
        WHERE (gift.id, gift.group_id, gift.from_user_id, gift.to_user_id, gift.amount)
            IS DISTINCT FROM (
                request.gift_id, request.group_id, request.to_user_id, request.from_user_id,
                request.amount
            )
    """,
    "live_group_has_admin": """
        SELECT id AS group_id FROM groups
        WHERE deleted_at IS NULL AND NOT EXISTS (
            SELECT FROM memberships
            WHERE group_id = groups.id AND state = 'active' AND role = 'admin'
        )
    """,
}


@dataclass(frozen=True)
class Mismatch:
    check_name: str
    values: dict[str, object]

    def __str__(self) -> str:
        fields = " ".join(f"{name}={value}" for name, value in self.values.items())
        return f"{self.check_name}: {fields}"


def run_checks(connection: psycopg.Connection[Any]) -> list[Mismatch]:
    cursor = connection.cursor(row_factory=dict_row)
    return [
        Mismatch(check_name, row)
        for check_name, query in CHECKS.items()
        for row in cursor.execute(query, PARAMETERS)
    ]


def find_mismatches(database_url: str) -> list[Mismatch]:
    """Run every check on one read-only snapshot, so the server may keep running meanwhile."""
    with psycopg.connect(database_url, connect_timeout=10) as connection:
        connection.isolation_level = psycopg.IsolationLevel.REPEATABLE_READ
        connection.read_only = True
        # Compiling the queries costs more than it saves.
        connection.execute("SET LOCAL jit = off")
        return run_checks(connection)
