from functools import partial

import pytest

from nods.audit.checks import find_mismatches
from tests.actions import (
    accept_invite,
    create_invite,
    get_status_codes,
    leave_group,
    preview_invite,
    remove_member,
    set_role,
)
from tests.helpers import assert_error, get_json, run_concurrently


def get_roles(viewer, group_id):
    members = get_json(viewer.get(f"/groups/{group_id}/members"))["items"]
    return {member["userId"]: member["role"] for member in members}


def test_admin_transfers_the_role(ann, bo, cy, group_id):
    set_role(ann, group_id, bo, "admin")
    set_role(bo, group_id, ann, "member")

    assert get_roles(cy, group_id) == {ann.id: "member", bo.id: "admin", cy.id: "member"}


def test_last_admin_cannot_be_demoted(ann, group_id):
    assert_error(set_role(ann, group_id, ann, "member"), 409, "last_admin")


def test_former_member_cannot_be_made_admin(ann, bo, group_id):
    leave_group(bo, group_id)

    assert_error(set_role(ann, group_id, bo, "admin"), 404, "member_not_found")


def test_last_admin_leaves_only_after_naming_another(ann, bo, group_id):
    assert_error(leave_group(ann, group_id), 409, "last_admin")

    set_role(ann, group_id, bo, "admin")

    assert leave_group(ann, group_id).status_code == 204


def test_leaving_keeps_the_members_gifts_in_the_feed(ann, bo, group_id):
    bo.give(group_id, ann)

    leave_group(bo, group_id).raise_for_status()

    [gift] = ann.get_feed(group_id)["items"]
    assert gift["fromUser"]["displayName"] == "Bo Chen"


def test_sole_member_who_leaves_deletes_the_group(api, ann):
    group_id = api.create_group(ann)
    invite = create_invite(ann, group_id)

    leave_group(ann, group_id)

    assert api.run_sql("SELECT deleted_at FROM groups") == [{"deleted_at": api.clock.now()}]
    assert preview_invite(api, invite)["state"] == "cancelled"


def test_removed_member_loses_access(ann, bo, group_id):
    remove_member(ann, group_id, bo)

    assert_error(bo.get(f"/groups/{group_id}/feed"), 404, "group_not_found")
    assert bo.id not in get_roles(ann, group_id)


def test_member_cannot_remove_another(bo, cy, group_id):
    assert_error(remove_member(bo, group_id, cy), 403, "admin_required")


def test_removing_a_non_member_is_not_found(ann, outsider, group_id):
    assert_error(remove_member(ann, group_id, outsider), 404, "member_not_found")


@pytest.mark.parametrize(
    "send_action",
    [
        pytest.param(lambda actor, group_id, _: leave_group(actor, group_id), id="leave"),
        pytest.param(remove_member, id="remove_other"),
        pytest.param(partial(set_role, role="member"), id="demote_other"),
        pytest.param(
            lambda actor, group_id, _: set_role(actor, group_id, actor, "member"), id="demote_self"
        ),
    ],
)
def test_two_admins_acting_at_once_leave_one_admin(api, ann, bo, cy, send_action):
    for _ in range(5):
        group_id = api.create_group(ann, bo, cy)
        set_role(ann, group_id, bo, "admin")

        responses = run_concurrently(
            partial(send_action, ann, group_id, bo), partial(send_action, bo, group_id, ann)
        )

        assert [code // 100 for code in get_status_codes(responses)] == [2, 4]
        assert list(get_roles(cy, group_id).values()).count("admin") == 1


def test_sole_member_leaving_while_another_joins_has_one_outcome(api, ann, bo):
    for _ in range(5):
        group_id = api.create_group(ann)
        invite = create_invite(ann, group_id)

        departure, join = run_concurrently(
            partial(leave_group, ann, group_id), partial(accept_invite, bo, invite)
        )

        assert (departure.status_code, join.status_code) in {(204, 409), (409, 200)}


def test_gifts_racing_removal_and_zone_change_keep_the_ledger_exact(api, ann, bo, cy, database_url):
    for _ in range(5):
        group_id = api.create_group(ann, bo, cy)
        api.clock.advance(days=3)

        responses = run_concurrently(
            partial(bo.give, group_id, cy),
            partial(cy.give, group_id, bo),
            partial(cy.give, group_id, ann),
            partial(remove_member, ann, group_id, bo),
            partial(ann.patch, f"/groups/{group_id}", json={"timeZone": "Pacific/Auckland"}),
        )

        assert max(get_status_codes(responses)) < 500
    assert find_mismatches(database_url) == []
