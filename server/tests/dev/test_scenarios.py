from dev.scenarios import Scenario, create_scenario
from nods.groups.service import MAX_MEMBERS_PER_GROUP
from tests.helpers import get_json


def start_scenario(api, first_member=None, **fields):
    members = [{"displayName": "Ann"} | (first_member or {}), {"displayName": "Bo"}]
    scenario = Scenario(members=members, **fields)
    created = api.run_service(
        create_scenario, scenario=scenario, settings=api.settings, now=api.clock.now()
    )
    return str(created.group.id), api.start_session(created.members[0].id)


def test_weekdays_owed_are_credited_on_top_of_the_balance(api):
    group_id, ann = start_scenario(api, {"givingBalance": 100, "weekdaysOwed": 4})

    assert ann.get_group(group_id)["givingBalance"] == 180


def test_preset_tier_is_already_celebrated(api):
    _, ann = start_scenario(api, {"statusPoints": 400})

    profile = get_json(ann.get("/me"))

    assert (profile["tier"], profile["celebratedTier"]) == ("Gold", "Gold")


def test_gifts_need_no_balance_and_win_last_weeks_titles(api):
    gift = {"fromIndex": 0, "toIndex": 1, "amount": 100, "reason": "Thanks", "daysAgo": 7}

    group_id, ann = start_scenario(api, gifts=[gift, gift])

    assert get_json(ann.get(f"/groups/{group_id}/titles"))["items"][0]["value"] == 200


def test_extra_members_can_fill_the_group(api):
    group_id, ann = start_scenario(api, extra_member_count=MAX_MEMBERS_PER_GROUP - 2)

    assert ann.get_group(group_id)["memberCount"] == MAX_MEMBERS_PER_GROUP
