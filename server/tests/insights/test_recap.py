from datetime import UTC, datetime

from nods.insights.recap import MAX_SUGGESTION_COUNT
from tests.helpers import get_json


def get_recap(viewer, group_id):
    return get_json(viewer.get(f"/groups/{group_id}/recap"))


def list_suggested_ids(viewer, group_id):
    return [person["id"] for person in get_recap(viewer, group_id)["notThankedLately"]]


def test_chart_has_eight_weeks_with_zero_for_a_week_without_gifts(api, ann, bo, group_id):
    for gift_count, week_count in [(4, 1), (2, 7), (1, 0)]:
        for _ in range(gift_count):
            get_json(ann.give(group_id, bo, 1))
        api.clock.advance(weeks=week_count)

    weeks = get_recap(bo, group_id)["weeks"]

    assert [week["giftCount"] for week in weeks] == [2, 0, 0, 0, 0, 0, 0, 1]
    assert (weeks[0]["weekStart"], weeks[-1]["weekStart"]) == ("2027-01-18", "2027-03-08")


def test_chart_splits_weeks_in_the_group_time_zone(api, ann, bo):
    group_id = api.create_group(ann, bo, time_zone="Asia/Tokyo")
    api.clock.fixed_time = datetime(2027, 1, 17, 14, 59, 59, tzinfo=UTC)
    get_json(ann.give(group_id, bo, 1))
    api.clock.advance(seconds=1)
    get_json(ann.give(group_id, bo, 1))

    assert get_recap(bo, group_id)["weeks"][-2:] == [
        {"weekStart": "2027-01-11", "giftCount": 1},
        {"weekStart": "2027-01-18", "giftCount": 1},
    ]


def test_first_week_is_the_week_of_creation_in_the_group_time_zone(api, ann):
    api.clock.fixed_time = datetime(2027, 1, 17, 15, tzinfo=UTC)
    group_id = api.create_group(ann, time_zone="Asia/Tokyo")
    api.clock.advance(weeks=2)

    assert get_recap(ann, group_id)["firstWeekStart"] == "2027-01-18"


def test_share_of_givers_counts_each_recent_giver_once(api, ann, bo, cy, group_id):
    get_json(cy.give(group_id, ann))
    api.clock.advance(days=31)
    get_json(ann.give(group_id, bo))
    get_json(ann.give(group_id, cy))

    recap = get_recap(bo, group_id)

    assert (recap["giverCount"], recap["memberCount"], recap["periodDays"]) == (1, 3, 30)


def test_share_of_givers_leaves_out_former_members(api, ann, bo, group_id):
    get_json(bo.give(group_id, ann))
    api.update_membership(group_id, bo, state="left")

    recap = get_recap(ann, group_id)

    assert (recap["giverCount"], recap["memberCount"]) == (0, 2)


def test_top_tags_cover_only_the_period(api, ann, bo, group_id):
    get_json(ann.give(group_id, bo, reason="Long ago #history"))
    api.clock.advance(days=31)
    get_json(ann.give(group_id, bo, reason="#kindness and #teamwork"))
    get_json(bo.give(group_id, ann, reason="More #teamwork"))

    assert get_recap(bo, group_id)["topTags"] == [
        {"tag": "teamwork", "giftCount": 2},
        {"tag": "kindness", "giftCount": 1},
    ]


def test_suggestions_depend_only_on_the_viewers_own_gifts(ann, bo, cy, group_id):
    get_json(ann.give(group_id, bo))

    assert list_suggested_ids(ann, group_id) == [cy.id]
    assert list_suggested_ids(cy, group_id) == [ann.id, bo.id]


def test_member_is_suggested_again_after_the_period(api, ann, bo, cy, group_id):
    get_json(ann.give(group_id, bo))
    api.clock.advance(days=31)

    assert list_suggested_ids(ann, group_id) == [bo.id, cy.id]


def test_former_member_is_not_suggested(api, ann, bo, cy, group_id):
    api.update_membership(group_id, bo, state="removed")

    assert list_suggested_ids(ann, group_id) == [cy.id]


def test_blocked_member_is_not_suggested(ann, bo, cy, group_id):
    assert ann.put(f"/me/blocks/{bo.id}").is_success

    assert list_suggested_ids(ann, group_id) == [cy.id]


def test_large_group_gets_a_limited_selection_that_changes_weekly(api, ann, group_id):
    api.insert_members(group_id, 200)

    first_ids = list_suggested_ids(ann, group_id)
    api.clock.advance(weeks=1)

    assert len(first_ids) == MAX_SUGGESTION_COUNT
    assert list_suggested_ids(ann, group_id) != first_ids
