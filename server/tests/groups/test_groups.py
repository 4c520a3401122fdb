from functools import partial

import pytest

from tests.helpers import assert_error, get_json, run_concurrently


def create_group(user, name="Flat 4B", time_zone="Europe/London"):
    return user.post("/groups", json={"name": name, "timeZone": time_zone})


def list_group_names(user):
    return [group["name"] for group in get_json(user.get("/groups"))["items"]]


def test_creator_is_the_admin_with_the_starting_allowance(ann):
    group = get_json(create_group(ann, " Flat 4B "))

    assert group == {
        "id": group["id"],
        "name": "Flat 4B",
        "timeZone": "Europe/London",
        "today": "2027-01-13",
        "dayEndsAt": "2027-01-14T00:00:00Z",
        "leaderboardOn": False,
        "invitesAdminOnly": False,
        "memberCount": 1,
        "viewerRole": "admin",
        "isMuted": False,
        "openReportCount": 0,
        "givingBalance": 20,
        "receivedBalance": 0,
        "nextAllowanceDate": "2027-01-14",
        "nextAllowanceAmount": 20,
        "memberPreviews": [{"id": ann.id, "displayName": "Ann Lee", "photoUrl": None}],
        "latestGift": None,
        "sharedFirstNames": [],
        "formerRecipientIds": [],
    }


def test_day_ends_at_midnight_in_the_group_time_zone(ann):
    group = get_json(create_group(ann, time_zone="Asia/Kathmandu"))

    assert group["dayEndsAt"] == "2027-01-13T18:15:00Z"


@pytest.mark.parametrize(
    ("name", "expected_code", "expected_detail"),
    [
        ("A", "text_too_short", "The group name needs at least 2 characters."),
        ("A" * 41, "text_too_long", "The group name can be at most 40 characters."),
    ],
)
def test_name_outside_limits_is_rejected(ann, name, expected_code, expected_detail):
    assert_error(create_group(ann, name), 422, expected_code, expected_detail)


@pytest.mark.parametrize("time_zone", ["Asia/Calcutta", "Europe/Kyiv", "Etc/GMT+8", "UTC"])
def test_zone_names_that_phones_report_are_accepted(ann, time_zone):
    assert get_json(create_group(ann, time_zone=time_zone))["timeZone"] == time_zone


@pytest.mark.parametrize("time_zone", ["", "Mars/Olympus", "Europe", "localtime"])
def test_unknown_zone_is_rejected(ann, time_zone):
    assert_error(create_group(ann, time_zone=time_zone), 422, "invalid_request")


def test_group_limit_is_exact_under_concurrency(api, ann):
    for _ in range(28):
        api.create_group(ann)

    responses = run_concurrently(*[partial(create_group, ann)] * 5)

    assert sorted(response.status_code for response in responses) == [200, 200, 409, 409, 409]
    assert api.count_rows("groups") == 30


def test_deleted_groups_do_not_count_against_the_limit(api, ann):
    for _ in range(30):
        api.create_group(ann)
    api.run_sql("UPDATE groups SET deleted_at = now()")

    assert create_group(ann).status_code == 200


def test_groups_are_listed_by_latest_activity(api, ann, bo):
    oldest_group_id = api.create_group(ann, bo, name="Oldest")
    for name in ("Middle", "Newest"):
        api.clock.advance(minutes=1)
        api.create_group(ann, name=name)
    api.clock.advance(minutes=1)
    bo.give(oldest_group_id, ann)

    assert list_group_names(ann) == ["Oldest", "Newest", "Middle"]


@pytest.mark.parametrize(
    "statement", ["UPDATE groups SET deleted_at = now()", "UPDATE memberships SET state = 'left'"]
)
def test_deleted_or_left_group_is_hidden(api, ann, group_id, statement):
    api.run_sql(statement)

    assert list_group_names(ann) == []
    assert_error(ann.get(f"/groups/{group_id}"), 404, "group_not_found")


def test_group_shows_its_latest_gift(ann, bo, cy, group_id):
    ann.give(group_id, bo, 1, "First")
    gift = get_json(bo.give(group_id, cy, 1, "Second"))["gift"]

    latest_gift = ann.get_group(group_id)["latestGift"]

    field_names = ("fromUser", "toUser", "reason", "isHidden", "createdAt")
    assert latest_gift == {name: gift[name] for name in field_names}


def test_group_previews_three_of_its_members(api, ann, group_id):
    api.insert_members(group_id, 4)

    group = ann.get_group(group_id)

    assert (group["memberCount"], len(group["memberPreviews"])) == (7, 3)


def test_shared_first_names_ignore_case_and_include_former_members(api, ann, group_id):
    namesake = api.create_user("bo Park")
    api.add_member(group_id, namesake)
    api.update_membership(group_id, namesake, state="left")

    assert sorted(ann.get_group(group_id)["sharedFirstNames"]) == ["Bo", "bo"]
