from functools import partial

from nods.errors import ConflictError
from tests.actions import leave_group, set_role
from tests.helpers import get_json, run_concurrently


def list_members(user, group_id):
    return get_json(user.get(f"/groups/{group_id}/members"))["items"]


def test_members_are_sorted_without_case_or_accents(api, ann, group_id):
    api.add_member(group_id, api.create_user("álvaro Ruiz"))

    names = [member["displayName"] for member in list_members(ann, group_id)]

    assert names == ["álvaro Ruiz", "Ann Lee", "Bo Chen", "Cy Okafor"]


def test_member_entry_has_no_email(ann, bo, group_id):
    assert list_members(bo, group_id)[0] == {
        "userId": ann.id,
        "displayName": "Ann Lee",
        "photoUrl": None,
        "role": "admin",
        "joinedAt": "2027-01-13T12:00:00Z",
        "lastThankedAt": None,
    }


def test_former_member_is_not_listed(api, ann, bo, cy, group_id):
    leave_group(bo, group_id)

    assert [member["userId"] for member in list_members(ann, group_id)] == [ann.id, cy.id]


def test_group_lists_only_the_former_members_who_received_a_gift(ann, bo, cy, group_id):
    get_json(ann.give(group_id, bo))
    get_json(cy.give(group_id, ann))

    leave_group(bo, group_id)
    leave_group(cy, group_id)

    assert ann.get_group(group_id)["formerRecipientIds"] == [bo.id]


def test_last_thanked_at_counts_only_the_viewers_gifts(ann, bo, cy, group_id):
    gift = get_json(ann.give(group_id, bo))["gift"]
    bo.give(group_id, cy)

    timestamps = [member["lastThankedAt"] for member in list_members(ann, group_id)]

    assert timestamps == [None, gift["createdAt"], None]


def test_member_limit_is_exact_under_concurrency(api, group_id):
    api.insert_members(group_id, 495)

    def join_group(user):
        try:
            api.add_member(group_id, user)
        except ConflictError as error:
            return error.code
        return "joined"

    results = run_concurrently(*[partial(join_group, api.create_user()) for _ in range(5)])

    assert sorted(results) == ["group_full"] * 3 + ["joined"] * 2


def test_joining_twice_changes_nothing(api, ann, group_id):
    membership = api.get_membership(group_id, ann)

    api.add_member(group_id, ann)

    assert api.get_membership(group_id, ann) == membership


def test_rejoining_restores_balances_without_the_days_away(api, ann, bo, group_id):
    bo.give(group_id, ann, 7)
    api.clock.advance(days=1)
    set_role(ann, group_id, bo, "admin")
    leave_group(ann, group_id).raise_for_status()
    api.clock.advance(days=7)

    api.add_member(group_id, ann)

    group = ann.get_group(group_id)
    assert (group["givingBalance"], group["receivedBalance"]) == (40, 7)
    assert group["viewerRole"] == "member"
