from functools import partial

import pytest

from nods.invites import service
from tests.actions import accept_invite, create_invite, remove_member, set_role
from tests.helpers import assert_error, run_concurrently

share_link = partial(create_invite, reusable=True, reusePending=True)


def test_sharing_again_returns_the_same_link_and_restarts_the_14_days(api, bo, group_id):
    invite = share_link(bo, group_id)
    api.clock.advance(days=13)

    reused = share_link(bo, group_id)

    assert (reused["url"], reused["expiresAt"]) == (invite["url"], "2027-02-09T12:00:00Z")


def test_concurrent_shares_create_one_link(bo, group_id):
    invites = run_concurrently(*[partial(share_link, bo, group_id)] * 3)

    assert len({invite["id"] for invite in invites}) == 1


@pytest.mark.parametrize(
    "fields",
    [
        {"reusable": True},
        {"reusePending": True},
        {"reusable": True, "reusePending": True, "email": "dee@example.com"},
    ],
)
def test_any_other_body_creates_a_new_link(bo, group_id, fields):
    invite = share_link(bo, group_id)

    assert create_invite(bo, group_id, **fields)["id"] != invite["id"]


def test_another_members_link_is_not_reused(bo, cy, group_id):
    invite = share_link(bo, group_id)

    assert share_link(cy, group_id)["id"] != invite["id"]


def test_expired_link_is_not_reused(api, bo, group_id):
    invite = share_link(bo, group_id)
    api.clock.advance(days=14)

    assert share_link(bo, group_id)["id"] != invite["id"]


def test_link_that_an_admin_shares_after_a_removal_readmits(api, ann, bo, group_id):
    share_link(ann, group_id)
    remove_member(ann, group_id, bo)
    api.clock.advance(minutes=1)

    assert accept_invite(bo, share_link(ann, group_id)).status_code == 200


def test_link_from_before_a_removal_does_not_readmit_after_a_new_share(api, ann, bo, group_id):
    old_invite = share_link(ann, group_id)
    remove_member(ann, group_id, bo)
    api.clock.advance(minutes=1)

    share_link(ann, group_id)

    assert_error(accept_invite(bo, old_invite), 409, "removed_from_group")


def test_members_link_is_reused_after_a_removal(api, ann, bo, cy, group_id):
    invite = share_link(cy, group_id)
    remove_member(ann, group_id, bo)
    api.clock.advance(minutes=1)

    assert share_link(cy, group_id)["id"] == invite["id"]


def test_link_from_before_a_role_change_is_not_reused(ann, bo, group_id):
    invite = share_link(bo, group_id)
    set_role(ann, group_id, bo, "admin")

    assert share_link(bo, group_id)["id"] != invite["id"]


def test_link_is_reused_at_the_limit_of_pending_invites(ann, group_id, monkeypatch):
    monkeypatch.setattr(service, "MAX_PENDING_INVITES_PER_GROUP", 1)
    invite = share_link(ann, group_id)

    assert share_link(ann, group_id)["id"] == invite["id"]
