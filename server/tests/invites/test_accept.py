import re
from functools import partial

import pytest

from tests.actions import (
    accept_invite,
    create_invite,
    delete_group,
    get_status_codes,
    leave_group,
    preview_invite,
    remove_member,
    set_role,
)
from tests.helpers import PUBLIC_URL, assert_error, get_json, run_concurrently


def test_link_has_a_random_22_character_token(ann, group_id):
    first, second = create_invite(ann, group_id), create_invite(ann, group_id)

    assert re.fullmatch(r"[\w-]{22}", first["token"])
    assert first["url"] == f"{PUBLIC_URL}/invite/{first['token']}"
    assert first["token"] != second["token"]


def test_preview_of_a_pending_invite_needs_no_sign_in(api, bo, group_id):
    assert preview_invite(api, create_invite(bo, group_id, email="dee@example.com")) == {
        "state": "pending",
        "groupName": "Harbour Café",
        "inviter": {"id": bo.id, "displayName": "Bo Chen", "photoUrl": None},
        "memberCount": 3,
    }


def test_repeated_previews_leave_the_invite_pending(api, ann, group_id):
    invite = create_invite(ann, group_id)

    assert [preview_invite(api, invite)["state"] for _ in range(4)] == ["pending"] * 4


@pytest.mark.parametrize("token", ["A" * 22, "short", "%00" * 22, "é" * 22, "A" * 5000])
def test_unknown_token_is_not_found(api, ann, token):
    assert_error(api.client.get(f"/invites/{token}"), 404, "invite_not_found")
    assert_error(accept_invite(ann, {"token": token}), 404, "invite_not_found")


def test_accepting_joins_as_a_member_with_the_first_allowance(ann, outsider, group_id):
    group = get_json(accept_invite(outsider, create_invite(ann, group_id)))

    assert (group["id"], group["viewerRole"]) == (group_id, "member")
    assert (group["memberCount"], group["givingBalance"]) == (4, 20)


def test_accepted_invite_reveals_only_its_state(api, ann, outsider, group_id):
    invite = create_invite(ann, group_id)
    accept_invite(outsider, invite)

    assert preview_invite(api, invite) == {
        "state": "accepted",
        "groupName": None,
        "inviter": None,
        "memberCount": None,
    }


def test_single_invite_admits_one_of_several_concurrent_users(api, ann, group_id):
    invite = create_invite(ann, group_id)
    users = [api.create_user() for _ in range(4)]

    responses = run_concurrently(*(partial(accept_invite, user, invite) for user in users))

    assert get_status_codes(responses) == [200, 409, 409, 409]
    assert ann.get_group(group_id)["memberCount"] == 4


def test_reusable_invite_stays_pending_and_counts_concurrent_joins(api, ann, group_id):
    invite = create_invite(ann, group_id, reusable=True)
    users = [api.create_user() for _ in range(4)]

    run_concurrently(*(partial(accept_invite, user, invite) for user in users))

    [listed] = get_json(ann.get(f"/groups/{group_id}/invites"))["items"]
    assert (listed["state"], listed["joinCount"]) == ("pending", 4)


def test_concurrent_accepts_by_one_user_credit_one_allowance(ann, outsider, group_id):
    invite = create_invite(ann, group_id)

    responses = run_concurrently(*[partial(accept_invite, outsider, invite)] * 3)

    assert [get_json(response)["givingBalance"] for response in responses] == [20, 20, 20]


def test_current_member_consumes_nothing(api, ann, bo, group_id):
    invite = create_invite(ann, group_id)

    assert get_json(accept_invite(bo, invite))["id"] == group_id
    assert preview_invite(api, invite)["state"] == "pending"


def test_current_member_opens_the_group_by_an_expired_invite(api, ann, bo, group_id):
    invite = create_invite(ann, group_id)
    api.clock.advance(days=15)

    assert get_json(accept_invite(bo, invite))["id"] == group_id


def test_invite_expires_after_exactly_14_days(api, ann, outsider, group_id):
    invite = create_invite(ann, group_id, reusable=True)

    api.clock.advance(days=14, seconds=-1)
    assert preview_invite(api, invite)["state"] == "pending"
    api.clock.advance(seconds=1)
    assert preview_invite(api, invite)["state"] == "expired"
    assert_error(accept_invite(outsider, invite), 409, "invite_not_valid")


def test_deleting_the_group_cancels_its_invites(api, ann, bo, group_id):
    invite = create_invite(ann, group_id)
    delete_group(ann, group_id)

    assert preview_invite(api, invite)["state"] == "cancelled"
    assert_error(accept_invite(bo, invite), 409, "invite_not_valid")


def test_anyone_may_accept_an_invite_recorded_for_another_email(api, ann, outsider, group_id):
    invite = create_invite(ann, group_id, email="dee@example.com")

    assert accept_invite(outsider, invite).status_code == 200
    assert api.mailer.sent == []


def test_joining_by_any_link_accepts_the_invite_for_that_email(api, ann, outsider, group_id):
    own_invite = create_invite(ann, group_id, email=f" {outsider.email.upper()} ")
    other_person_invite = create_invite(ann, group_id, email="dee@example.com")
    other_group_invite = create_invite(ann, api.create_group(ann), email=outsider.email)

    accept_invite(outsider, create_invite(ann, group_id, reusable=True))

    assert preview_invite(api, own_invite)["state"] == "accepted"
    assert preview_invite(api, other_person_invite)["state"] == "pending"
    assert preview_invite(api, other_group_invite)["state"] == "pending"


def test_member_limit_is_exact_under_concurrency(api, ann, group_id):
    api.insert_members(group_id, 495)
    invite = create_invite(ann, group_id, reusable=True)
    users = [api.create_user() for _ in range(5)]

    responses = run_concurrently(*(partial(accept_invite, user, invite) for user in users))

    assert get_status_codes(responses) == [200, 200, 409, 409, 409]
    assert ann.get_group(group_id)["memberCount"] == 500


def test_full_group_leaves_the_invite_pending(api, ann, outsider, group_id):
    api.insert_members(group_id, 497)
    invite = create_invite(ann, group_id)

    assert_error(accept_invite(outsider, invite), 409, "group_full")
    assert preview_invite(api, invite)["state"] == "pending"


def test_group_limit_is_exact_under_concurrency(api, ann, bo):
    for _ in range(29):
        api.create_group(bo)
    invites = [create_invite(ann, api.create_group(ann)) for _ in range(3)]
    create_group = partial(bo.post, "/groups", json={"name": "One more", "timeZone": "UTC"})

    responses = run_concurrently(
        create_group, *(partial(accept_invite, bo, invite) for invite in invites)
    )

    assert get_status_codes(responses) == [200, 409, 409, 409]
    assert len(get_json(bo.get("/groups"))["items"]) == 30


def test_rejoining_restores_balances_with_nothing_for_the_days_away(api, ann, bo, group_id):
    ann.give(group_id, bo, 7)
    api.clock.advance(days=1)
    leave_group(bo, group_id)
    api.clock.advance(days=6)

    group = get_json(accept_invite(bo, create_invite(ann, group_id)))

    assert (group["givingBalance"], group["receivedBalance"]) == (40, 7)


def test_former_admin_rejoins_as_a_member(ann, bo, group_id):
    set_role(ann, group_id, bo, "admin")
    invite = create_invite(bo, group_id)
    leave_group(bo, group_id)

    assert get_json(accept_invite(bo, invite))["viewerRole"] == "member"


def test_removed_member_cannot_return_by_an_earlier_invite(api, ann, bo, group_id):
    invite = create_invite(ann, group_id, reusable=True)
    remove_member(ann, group_id, bo)
    api.clock.advance(hours=2)
    get_json(ann.post(f"/groups/{group_id}/invites/{invite['id']}/resend"))

    assert_error(accept_invite(bo, invite), 409, "removed_from_group")


def test_removed_member_cannot_return_by_an_invite_from_a_non_admin(api, ann, bo, cy, group_id):
    remove_member(ann, group_id, bo)
    api.clock.advance(seconds=1)

    assert_error(accept_invite(bo, create_invite(cy, group_id)), 409, "removed_from_group")


def test_removed_member_returns_by_a_later_invite_from_an_admin(api, ann, bo, group_id):
    remove_member(ann, group_id, bo)
    api.clock.advance(seconds=1)

    assert get_json(accept_invite(bo, create_invite(ann, group_id)))["id"] == group_id
