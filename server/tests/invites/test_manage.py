from functools import partial

import pytest

from nods.invites import service
from tests.actions import (
    accept_invite,
    create_invite,
    get_status_codes,
    preview_invite,
    remove_member,
)
from tests.helpers import assert_error, get_json, run_concurrently


def list_invites(actor, group_id):
    return get_json(actor.get(f"/groups/{group_id}/invites"))["items"]


def resend_invite(actor, group_id, invite):
    return actor.post(f"/groups/{group_id}/invites/{invite['id']}/resend")


def cancel_invite(actor, group_id, invite):
    return actor.post(f"/groups/{group_id}/invites/{invite['id']}/cancel")


def test_list_has_only_pending_invites(api, ann, outsider, group_id):
    create_invite(ann, group_id)
    api.clock.advance(days=14)
    accept_invite(outsider, create_invite(ann, group_id))
    cancel_invite(ann, group_id, create_invite(ann, group_id))
    pending_invite = create_invite(ann, group_id)

    assert [invite["id"] for invite in list_invites(ann, group_id)] == [pending_invite["id"]]


def test_list_has_no_token(ann, group_id):
    invite = create_invite(ann, group_id)

    assert invite["token"] not in ann.get(f"/groups/{group_id}/invites").text


def test_email_is_masked_except_for_the_inviter_and_admins(ann, bo, cy, group_id):
    create_invite(bo, group_id, email="dee.ross@example.com")

    emails = [list_invites(viewer, group_id)[0]["email"] for viewer in (ann, bo, cy)]

    assert emails == ["dee.ross@example.com", "dee.ross@example.com", "d•••@example.com"]


@pytest.mark.parametrize("send_action", [resend_invite, cancel_invite])
def test_action_response_masks_the_email_too(api, bo, cy, group_id, send_action):
    invite = create_invite(bo, group_id, email="dee.ross@example.com")
    api.clock.advance(hours=1)

    assert get_json(send_action(cy, group_id, invite))["email"] == "d•••@example.com"


def test_blank_email_is_no_email(ann, group_id):
    assert create_invite(ann, group_id, email="  ")["email"] is None


def test_malformed_email_is_rejected(ann, group_id):
    response = ann.post("/invites", json={"groupId": group_id, "email": "dee@"})

    assert_error(response, 422, "invalid_email", "Enter a valid email address.")


def test_resend_returns_the_same_link_and_restarts_the_14_days(api, ann, bo, group_id):
    invite = create_invite(ann, group_id)
    api.clock.advance(days=13)

    resent = get_json(resend_invite(bo, group_id, invite))

    assert (resent["url"], resent["sentCount"]) == (invite["url"], 2)
    assert resent["expiresAt"] == "2027-02-09T12:00:00Z"
    assert resent["canResendAt"] == "2027-01-26T13:00:00Z"


def test_resend_within_an_hour_reports_the_delay(api, ann, group_id):
    invite = create_invite(ann, group_id)
    api.clock.advance(minutes=18)

    response = resend_invite(ann, group_id, invite)

    assert_error(response, 429, "resend_too_soon", "You can resend this invite in 42 minutes.")
    assert response.headers["Retry-After"] == "2520"


def test_one_of_several_concurrent_resends_succeeds(api, ann, bo, cy, group_id):
    invite = create_invite(ann, group_id)
    api.clock.advance(hours=1)

    responses = run_concurrently(
        *(partial(resend_invite, actor, group_id, invite) for actor in (ann, bo, cy))
    )

    assert get_status_codes(responses) == [200, 429, 429]


def test_resend_does_not_reactivate_an_expired_invite(api, ann, group_id):
    invite = create_invite(ann, group_id)
    api.clock.advance(days=14)

    assert_error(resend_invite(ann, group_id, invite), 409, "invite_not_valid")


def test_cancelled_invite_cannot_be_accepted(api, ann, bo, outsider, group_id):
    invite = create_invite(ann, group_id, reusable=True)

    cancel_invite(bo, group_id, invite)

    assert preview_invite(api, invite)["state"] == "cancelled"
    assert_error(accept_invite(outsider, invite), 409, "invite_not_valid")


def test_cancel_racing_accept_has_one_outcome(api, ann, group_id):
    for _ in range(5):
        invite, user = create_invite(ann, group_id), api.create_user()

        responses = run_concurrently(
            partial(cancel_invite, ann, group_id, invite), partial(accept_invite, user, invite)
        )

        assert get_status_codes(responses) == [200, 409]


@pytest.mark.parametrize("send_action", [resend_invite, cancel_invite])
def test_invite_of_another_group_is_not_found(api, ann, outsider, group_id, send_action):
    invite = create_invite(ann, group_id)
    api.clock.advance(hours=1)

    response = send_action(outsider, api.create_group(outsider), invite)

    assert_error(response, 404, "invite_not_found")


def test_removal_cancels_only_the_invites_that_the_member_made(ann, bo, cy, group_id):
    create_invite(bo, group_id, reusable=True)
    kept_invite = create_invite(cy, group_id)

    remove_member(ann, group_id, bo)

    assert [invite["id"] for invite in list_invites(ann, group_id)] == [kept_invite["id"]]


def test_invite_racing_its_inviters_removal_is_never_left_pending(api, ann, group_id):
    for _ in range(5):
        inviter = api.create_user()
        api.add_member(group_id, inviter)

        run_concurrently(
            partial(inviter.post, "/invites", json={"groupId": group_id}),
            partial(remove_member, ann, group_id, inviter),
        )

        assert list_invites(ann, group_id) == []


def test_admin_only_mode_rejects_create_and_resend_by_members(api, ann, bo, group_id):
    invite = create_invite(bo, group_id)
    api.clock.advance(hours=1)
    ann.patch(f"/groups/{group_id}", json={"invitesAdminOnly": True})

    assert_error(bo.post("/invites", json={"groupId": group_id}), 403, "invites_admin_only")
    assert_error(resend_invite(bo, group_id, invite), 403, "invites_admin_only")


def test_admin_only_mode_lets_admins_invite(ann, group_id):
    ann.patch(f"/groups/{group_id}", json={"invitesAdminOnly": True})

    assert create_invite(ann, group_id)["state"] == "pending"


def test_pending_invites_per_group_are_limited(ann, group_id, monkeypatch):
    monkeypatch.setattr(service, "MAX_PENDING_INVITES_PER_GROUP", 1)
    create_invite(ann, group_id)

    assert_error(ann.post("/invites", json={"groupId": group_id}), 409, "too_many_invites")
