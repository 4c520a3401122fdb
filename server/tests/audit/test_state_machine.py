from functools import partial

import pytest
from hypothesis import HealthCheck, seed, settings
from hypothesis.stateful import run_state_machine_as_test

from tests.audit.machine import LedgerMachine


@pytest.mark.parametrize("random_seed", range(4))
def test_random_histories_keep_the_ledger_exact(api, random_seed):
    run_state_machine_as_test(
        seed(random_seed)(lambda: LedgerMachine(api)),
        settings=settings(
            max_examples=5,
            stateful_step_count=25,
            deadline=None,
            database=None,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )


def test_every_action_of_the_machine_can_succeed(api):
    """Rules accept rejections, so one that was always rejected would otherwise not be detected."""
    machine = LedgerMachine(api)
    admin_and_first_member, admin_and_outsider = (0, 0, 0), (0, 0, 2)
    steps = [
        partial(machine.create_first_groups, "Asia/Kolkata", gifts=[]),
        partial(machine.pay_request, 0),
        partial(machine.close_request, 1, is_declined=True),
        partial(machine.advance_clock, 24 * 40),
        partial(machine.send_gift, admin_and_first_member, 100),
        partial(machine.set_clock_back, 24 * 10),
        partial(machine.send_gift, admin_and_first_member, 100),
        partial(machine.advance_clock, 24 * 11),
        partial(machine.join_group, admin_and_outsider),
        partial(machine.create_request, admin_and_outsider, 5),
        partial(machine.close_request, 0, is_declined=False),
        partial(machine.change_time_zone, 0, 0, "Pacific/Pago_Pago"),
        partial(machine.end_membership, admin_and_outsider, is_leaving=False),
        partial(machine.set_role, admin_and_first_member, "admin"),
        partial(machine.end_membership, admin_and_first_member, is_leaving=True),
        partial(machine.replace_account, 1),
        partial(machine.delete_group, 0, 0),
    ]

    for run_step in steps:
        run_step()
        machine.check_audit()
        machine.check_balances()

    assert machine.rejected_actions == []
