from datetime import UTC, datetime

import pytest

from nods.audit.checks import find_mismatches
from tests.actions import create_invite, delete_group
from tests.helpers import assert_error, get_json
from tests.locks import run_while_locked


def update_group(actor, group_id, **changes):
    return actor.patch(f"/groups/{group_id}", json=changes)


def test_rename_reaches_every_member(ann, bo, group_id):
    update_group(ann, group_id, name="  Night shift ")

    assert bo.get_group(group_id)["name"] == "Night shift"


def test_update_keeps_the_settings_that_it_does_not_name(ann, group_id):
    group = ann.get_group(group_id)

    updated = get_json(update_group(ann, group_id, invitesAdminOnly=True))

    assert updated == group | {"invitesAdminOnly": True}


@pytest.mark.parametrize(
    "changes",
    [{"name": "A"}, {"name": "A" * 41}, {"name": "Valid name", "timeZone": "Mars/Olympus"}],
)
def test_invalid_update_changes_nothing(ann, group_id, changes):
    group = ann.get_group(group_id)

    assert update_group(ann, group_id, **changes).status_code == 422
    assert ann.get_group(group_id) == group


def test_new_zone_decides_what_today_is(ann, group_id):
    group = get_json(update_group(ann, group_id, timeZone="Pacific/Kiritimati"))

    assert (group["today"], group["givingBalance"]) == ("2027-01-14", 40)


def test_moving_to_an_earlier_date_keeps_the_allowance_shown(api, ann, bo, group_id, database_url):
    api.clock.fixed_time = datetime(2027, 1, 14, 1, tzinfo=UTC)

    update_group(ann, group_id, timeZone="America/Los_Angeles")

    group = bo.get_group(group_id)
    assert (group["today"], group["givingBalance"]) == ("2027-01-13", 40)
    assert find_mismatches(database_url) == []


def test_switching_zones_back_and_forth_credits_a_day_once(ann, group_id):
    for time_zone in ["Pacific/Kiritimati", "Pacific/Pago_Pago"] * 3:
        update_group(ann, group_id, timeZone=time_zone)

    assert ann.get_group(group_id)["givingBalance"] == 40


def test_deleted_group_disappears_for_every_member(ann, bo, group_id):
    assert delete_group(ann, group_id).status_code == 204

    for member in (ann, bo):
        assert get_json(member.get("/groups"))["items"] == []
        assert_error(member.get(f"/groups/{group_id}"), 404, "group_not_found")


def test_gift_that_waited_for_the_deletion_is_rejected(api, ann, bo, cy, group_id):
    invite = create_invite(ann, group_id)

    _, gift_response = run_while_locked(
        api,
        "invites",
        invite["id"],
        lambda: delete_group(ann, group_id),
        lambda: bo.give(group_id, cy),
    )

    assert_error(gift_response, 404, "group_not_found")


def test_deletion_keeps_the_gifts(api, ann, bo, group_id):
    ann.give(group_id, bo)

    delete_group(ann, group_id).raise_for_status()

    assert api.count_rows("gifts") == 1


@pytest.mark.parametrize("confirm_name", ["", "Harbour", "Harbour Café 2", "\x00"])
def test_deletion_needs_the_groups_name(ann, group_id, confirm_name):
    assert_error(delete_group(ann, group_id, confirm_name), 422, "name_mismatch")
    assert ann.get_group(group_id)["id"] == group_id


@pytest.mark.parametrize("confirm_name", [" harbour  cafe ", "Harbour Cafe\u0301"])
def test_deletion_ignores_case_accents_and_spaces_in_the_name(ann, group_id, confirm_name):
    assert delete_group(ann, group_id, confirm_name).status_code == 204
