from datetime import UTC, datetime

import pytest

from tests.helpers import assert_error, get_json
from tests.sockets.client import connect_socket


def set_mode(actor, group_id, leaderboard_on):
    return actor.post(f"/groups/{group_id}/leaderboard", json={"leaderboardOn": leaderboard_on})


def get_ranking(actor, group_id, period="week"):
    body = get_json(actor.get(f"/groups/{group_id}/leaderboard", params={"period": period}))
    return [(item["rank"], item["displayName"], item["amount"]) for item in body["items"]]


@pytest.fixture
def ranked_group_id(ann, group_id):
    get_json(set_mode(ann, group_id, True))
    return group_id


def test_leaderboard_is_rejected_until_an_admin_turns_it_on(ann, group_id):
    assert_error(ann.get(f"/groups/{group_id}/leaderboard"), 403, "leaderboard_off")


def test_leaderboard_is_rejected_again_once_turned_off(ann, bo, ranked_group_id):
    group = get_json(set_mode(ann, ranked_group_id, False))

    assert group["leaderboardOn"] is False
    assert_error(bo.get(f"/groups/{ranked_group_id}/leaderboard"), 403, "leaderboard_off")


def test_equal_totals_share_a_rank(api, ann, bo, cy, outsider, ranked_group_id):
    api.add_member(ranked_group_id, outsider)
    api.clock.advance(days=2)
    for giver, recipient, amount in [(cy, bo, 30), (ann, bo, 50), (bo, cy, 30), (outsider, bo, 10)]:
        get_json(giver.give(ranked_group_id, recipient, amount))

    assert get_ranking(bo, ranked_group_id) == [
        (1, "Ann Lee", 50),
        (2, "Bo Chen", 30),
        (2, "Cy Okafor", 30),
        (4, "Zed Novak", 10),
    ]


@pytest.mark.parametrize("period", ["week", "all"])
def test_receiving_does_not_affect_rank(ann, cy, ranked_group_id, period):
    get_json(ann.give(ranked_group_id, cy, 20))

    assert get_ranking(cy, ranked_group_id, period)[1:] == [(2, "Bo Chen", 0), (2, "Cy Okafor", 0)]


def test_week_starts_on_monday_midnight_in_the_group_time_zone(api, ann, bo):
    group_id = api.create_group(ann, bo, time_zone="America/Los_Angeles")
    get_json(set_mode(ann, group_id, True))
    api.clock.fixed_time = datetime(2027, 1, 18, 7, 59, 59, tzinfo=UTC)
    get_json(ann.give(group_id, bo, 7))
    api.clock.advance(seconds=1)
    get_json(ann.give(group_id, bo, 3))

    body = get_json(ann.get(f"/groups/{group_id}/leaderboard"))

    assert (body["weekStart"], body["timeZone"]) == ("2027-01-18", "America/Los_Angeles")
    assert body["items"][0]["amount"] == 3


def test_all_time_includes_earlier_weeks(api, ann, bo, ranked_group_id):
    get_json(ann.give(ranked_group_id, bo, 7))
    api.clock.advance(weeks=3)
    get_json(ann.give(ranked_group_id, bo, 3))

    assert get_ranking(bo, ranked_group_id, "all")[0] == (1, "Ann Lee", 10)


@pytest.mark.parametrize("period", ["week", "all"])
def test_former_member_takes_no_rank(api, ann, bo, cy, ranked_group_id, period):
    get_json(bo.give(ranked_group_id, ann, 20))
    get_json(cy.give(ranked_group_id, ann, 5))
    api.update_membership(ranked_group_id, bo, state="left")

    assert get_ranking(ann, ranked_group_id, period) == [(1, "Cy Okafor", 5), (2, "Ann Lee", 0)]


@pytest.mark.parametrize("period", ["week", "all"])
def test_gifts_in_another_group_are_not_counted(api, ann, bo, ranked_group_id, period):
    get_json(ann.give(api.create_group(ann, bo), bo, 20))

    assert {amount for _, _, amount in get_ranking(ann, ranked_group_id, period)} == {0}


def test_members_get_an_event_when_the_mode_changes(api, ann, bo, group_id):
    with connect_socket(api, bo) as socket:
        get_json(set_mode(ann, group_id, True))

        assert socket.receive_events() == [{"type": "group_changed", "groupId": group_id}]
