import os
import subprocess
import sys

import pytest

from dev.databases import replace_database_name
from nods.audit.checks import PARAMETERS, find_mismatches
from tests.actions import create_request, leave_group, pay_request
from tests.helpers import SERVER_DIRECTORY, get_json


@pytest.fixture(autouse=True)
def ledger_history(api, ann, bo, cy, group_id):
    get_json(ann.give(group_id, bo, 15))
    api.clock.advance(days=2)
    get_json(pay_request(bo, create_request(cy, group_id, bo)))
    leave_group(cy, group_id).raise_for_status()


def run_audit_command(database_url):
    return subprocess.run(
        [sys.executable, "-m", "nods.audit"],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"DATABASE_URL": database_url},
        capture_output=True,
        text=True,
    )


def find_failed_checks(database_url):
    return {mismatch.check_name for mismatch in find_mismatches(database_url)}


def test_command_exits_with_zero_on_a_consistent_ledger(database_url):
    result = run_audit_command(database_url)

    assert (result.returncode, result.stderr) == (0, "")
    assert "Audit passed" in result.stdout


def test_command_exits_with_one_and_names_the_mismatch(api, ann, database_url):
    api.run_sql("UPDATE users SET status_points = 99 WHERE id = %s", ann.id)

    result = run_audit_command(database_url)

    assert result.returncode == 1
    assert f"user_id={ann.id} status_points=99 expected_points=3" in result.stdout


def test_command_exits_with_two_if_the_database_is_missing(database_url):
    result = run_audit_command(replace_database_name(database_url, "nods_missing_database"))

    assert result.returncode == 2
    assert "nods_missing_database" in result.stderr


@pytest.mark.parametrize(
    ("statement", "expected_checks"),
    [
        (
            "DELETE FROM allowance_credits",
            {"group_balances_equal_credits", "giving_balance_equals_credits_minus_gifts"},
        ),
        (
            "UPDATE memberships SET received_balance = received_balance + 1",
            {"group_balances_equal_credits", "received_totals_equal_gifts"},
        ),
        (
            "UPDATE memberships SET giving_balance = giving_balance + received_balance,"
            " received_balance = 0",
            {"giving_balance_equals_credits_minus_gifts", "received_totals_equal_gifts"},
        ),
        ("UPDATE memberships SET received_count = 0", {"received_totals_equal_gifts"}),
        ("UPDATE memberships SET given_count = 0", {"given_totals_equal_gifts"}),
        ("UPDATE memberships SET given_amount = 0", {"given_totals_equal_gifts"}),
        ("UPDATE users SET status_points = 0", {"status_points_equal_gifts"}),
        ("UPDATE gift_requests SET state = 'open', gift_id = NULL", {"paid_request_has_one_gift"}),
        ("UPDATE gift_requests SET amount = 1", {"paid_request_has_one_gift"}),
        ("UPDATE gift_requests SET id = gen_random_uuid()", {"paid_request_has_one_gift"}),
        ("UPDATE memberships SET role = 'member'", {"live_group_has_admin"}),
        ("UPDATE memberships SET state = 'left'", {"live_group_has_admin"}),
    ],
)
def test_corruption_fails_its_checks(api, database_url, statement, expected_checks):
    api.run_sql(statement)

    assert find_failed_checks(database_url) == expected_checks


def test_balance_above_the_limit_fails_its_check(database_url, monkeypatch):
    # A CHECK constraint keeps the real limit from being exceeded, so the test lowers it.
    monkeypatch.setitem(PARAMETERS, "max_giving_balance", 49)

    assert find_failed_checks(database_url) == {"giving_balance_within_limits"}
