from io import BytesIO

import pytest
from PIL import Image

from nods.accounts import departures
from nods.users.service import lock_users
from tests.actions import (
    accept_invite,
    create_invite,
    create_request,
    get_request,
    leave_group,
    preview_invite,
)
from tests.auth.sign_in_steps import sign_in
from tests.helpers import assert_error, get_json, run_concurrently
from tests.table_dump import dump_tables


def list_tables_containing(api, text):
    """Search every column of every table, except the columns that hold a gift's reason."""
    matches = set()
    for table_name, rows in dump_tables(api.settings.database_url).items():
        for row in rows:
            if table_name == "gifts":
                del row["reason"], row["search_text"]
            if text.lower() in str(row).lower():
                matches.add(table_name)
    return matches


def get_roles(member, group_id):
    members = get_json(member.get(f"/groups/{group_id}/members"))["items"]
    return {item["displayName"]: item["role"] for item in members}


def test_no_table_keeps_the_email_or_the_name(api, ann, bo, group_id):
    user = api.create_user("Quillon Vasquez", email="quillon@example.com")
    sign_in(api, user.email)
    create_invite(ann, group_id, email="Quillon@Example.com")
    create_invite(bo, api.create_group(bo), email=user.email)
    api.add_member(group_id, user)
    api.create_group(user, name="Quillon’s flat")
    get_json(ann.give(group_id, user, reason="Thanks, Quillon Vasquez"))
    create_request(user, group_id, ann, reason="Quillon needs Nods")
    create_request(bo, group_id, user, reason="Pay up, Quillon")
    for reporter, target in ((user, bo), (bo, user)):
        body = {"groupId": group_id, "targetType": "member", "targetId": target.id}
        get_json(reporter.post("/reports", json=body | {"comment": "Quillon was there"}))
    get_json(user.post(f"/groups/{group_id}/wallet-pass"))
    assert list_tables_containing(api, "quillon") == {
        "users",
        "challenges",
        "invites",
        "groups",
        "gift_requests",
        "reports",
    }

    assert user.delete("/me").status_code == 204

    assert list_tables_containing(api, "quillon") == set()


def test_personal_rows_are_deleted(api, ann, bo, cy, group_id):
    photo = BytesIO()
    Image.new("RGB", (8, 8)).save(photo, "PNG")
    gift_id = get_json(ann.give(group_id, bo))["gift"]["id"]
    sign_in(api, bo.email)
    bo.put("/me/photo", files={"file": photo})
    bo.post(f"/gifts/{gift_id}/reactions", json={"emoji": "👏", "hasReacted": True})
    bo.post("/auth/device-credentials")
    bo.put("/me/push-token", json={"deviceId": "phone", "token": "a1b2c3", "platform": "ios"})
    bo.put(f"/me/blocks/{cy.id}")
    personal_tables = {
        "auth_sessions",
        "blocks",
        "device_credentials",
        "known_addresses",
        "photos",
        "push_tokens",
        "reactions",
    }
    assert personal_tables <= list_tables_containing(api, bo.id)

    bo.delete("/me")

    assert personal_tables & list_tables_containing(api, bo.id) == set()


def test_every_session_ends(api, ann):
    other_session = api.start_session(ann.id)

    ann.delete("/me")

    assert_error(other_session.get("/me"), 401, "not_signed_in")


def test_gifts_stay_under_deleted_member(ann, bo, group_id):
    bo.give(group_id, ann, 15)

    bo.delete("/me")

    [gift] = ann.get_feed(group_id)["items"]
    assert gift["fromUser"] == {"id": bo.id, "displayName": "Deleted member", "photoUrl": None}
    assert gift["reason"] == "Covered my shift"
    assert ann.get_group(group_id)["receivedBalance"] == 15


def test_open_requests_are_cancelled(ann, bo, group_id):
    requests = [create_request(ann, group_id, bo), create_request(bo, group_id, ann)]

    bo.delete("/me")

    states = [get_request(ann, request)["state"] for request in requests]
    assert states == ["cancelled", "cancelled"]


def test_pending_invite_is_cancelled_even_in_a_former_group(api, bo, group_id):
    invite = create_invite(bo, group_id)
    leave_group(bo, group_id)

    bo.delete("/me")

    assert preview_invite(api, invite)["state"] == "cancelled"


def test_longest_standing_member_succeeds_the_last_admin(api, ann, bo, cy):
    group_id = api.create_group(ann, cy)
    api.clock.advance(days=1)
    api.add_member(group_id, bo)

    ann.delete("/me")

    assert get_roles(bo, group_id) == {"Bo Chen": "member", "Cy Okafor": "admin"}


def test_nobody_is_promoted_while_another_admin_remains(api, ann, bo, cy):
    group_id = api.create_group(ann, cy)
    api.clock.advance(days=1)
    api.add_member(group_id, bo)
    api.update_membership(group_id, bo, role="admin")

    ann.delete("/me")

    assert get_roles(bo, group_id) == {"Bo Chen": "admin", "Cy Okafor": "member"}


def test_group_left_empty_is_deleted(api, ann):
    api.create_group(ann)

    ann.delete("/me")

    assert api.run_sql("SELECT deleted_at FROM groups") == [{"deleted_at": api.clock.now()}]


def test_email_signs_up_again_as_a_new_user(api, bo, group_id):
    bo.delete("/me")

    user = sign_in(api, bo.email)["user"]

    assert user["id"] != bo.id
    assert user["needsDisplayName"] is True


@pytest.mark.parametrize("repetition", range(3))
def test_concurrent_deletions_leave_an_admin_in_each_group(api, ann, bo, cy, repetition):
    group_ids = [api.create_group(ann, bo, cy), api.create_group(bo, ann, cy)]

    responses = run_concurrently(lambda: ann.delete("/me"), lambda: bo.delete("/me"))

    assert [response.status_code for response in responses] == [204, 204]
    assert [get_roles(cy, group_id) for group_id in group_ids] == [{"Cy Okafor": "admin"}] * 2


@pytest.mark.parametrize("repetition", range(5))
def test_concurrent_join_and_gift_leave_no_membership(api, ann, bo, group_id, repetition):
    invite = create_invite(ann, api.create_group(ann))

    responses = run_concurrently(
        lambda: bo.delete("/me"),
        lambda: accept_invite(bo, invite),
        lambda: ann.give(group_id, bo),
    )

    assert responses[0].status_code == 204
    assert all(response.status_code < 500 for response in responses)
    states = api.run_sql("SELECT DISTINCT state FROM memberships WHERE user_id = %s", bo.id)
    assert states == [{"state": "left"}]


def test_group_joined_just_before_the_user_lock_is_also_left(api, ann, bo, group_id, monkeypatch):
    late_group_id = api.create_group(ann, bo)
    api.update_membership(late_group_id, ann, state="left")

    async def rejoin_then_lock_users(session, *, user_ids):
        api.update_membership(late_group_id, ann, state="active")
        return await lock_users(session, user_ids=user_ids)

    monkeypatch.setattr(departures, "lock_users", rejoin_then_lock_users)

    assert ann.delete("/me").status_code == 204
    assert get_roles(bo, late_group_id) == {"Bo Chen": "admin"}
