from functools import partial
from uuid import uuid4

import pytest

from tests.helpers import assert_error, get_json, run_concurrently


@pytest.fixture
def gift_id(ann, bo, group_id):
    return get_json(ann.give(group_id, bo))["gift"]["id"]


def set_reaction(user, gift_id, emoji="👏", has_reacted=True):
    return user.post(
        f"/gifts/{gift_id}/reactions", json={"emoji": emoji, "hasReacted": has_reacted}
    )


def test_feed_shows_counts_and_the_viewers_own_reactions(ann, bo, cy, group_id, gift_id):
    set_reaction(bo, gift_id, "🎉")
    set_reaction(bo, gift_id, "❤️")
    set_reaction(cy, gift_id, "❤️")

    assert cy.get_feed(group_id)["items"][0]["reactions"] == [
        {"emoji": "❤️", "count": 2, "hasReacted": True},
        {"emoji": "🎉", "count": 1, "hasReacted": False},
    ]


def test_reaction_belongs_to_one_gift(ann, bo, group_id, gift_id):
    ann.give(group_id, bo)
    set_reaction(bo, gift_id)

    assert [len(gift["reactions"]) for gift in bo.get_feed(group_id)["items"]] == [0, 1]


def test_concurrent_repeats_of_a_reaction_count_once(bo, gift_id):
    responses = run_concurrently(*[partial(set_reaction, bo, gift_id)] * 4)

    expected_body = {"reactions": [{"emoji": "👏", "count": 1, "hasReacted": True}]}
    assert [get_json(response) for response in responses] == [expected_body] * 4


def test_removing_a_reaction_twice_keeps_other_members_reactions(bo, cy, gift_id):
    set_reaction(bo, gift_id)
    set_reaction(cy, gift_id)
    set_reaction(bo, gift_id, has_reacted=False)

    body = get_json(set_reaction(bo, gift_id, has_reacted=False))

    assert body == {"reactions": [{"emoji": "👏", "count": 1, "hasReacted": False}]}


def test_emoji_outside_the_set_is_rejected(bo, gift_id):
    assert_error(set_reaction(bo, gift_id, "👎"), 422, "invalid_request")


def test_non_member_cannot_react(outsider, gift_id):
    assert_error(set_reaction(outsider, gift_id), 404, "gift_not_found")


def test_gift_details_list_who_reacted_in_order(api, ann, bo, cy, gift_id):
    set_reaction(cy, gift_id, "💪")
    api.clock.advance(seconds=1)
    set_reaction(bo, gift_id, "❤️")

    reactors = get_json(ann.get(f"/gifts/{gift_id}"))["reactors"]

    assert [(item["emoji"], item["user"]["displayName"]) for item in reactors] == [
        ("💪", "Cy Okafor"),
        ("❤️", "Bo Chen"),
    ]


def test_gift_details_are_hidden_from_a_member_of_another_group(api, outsider, gift_id):
    api.create_group(outsider)

    assert_error(outsider.get(f"/gifts/{gift_id}"), 404, "gift_not_found")


def test_unknown_gift_is_not_found(ann):
    assert_error(ann.get(f"/gifts/{uuid4()}"), 404, "gift_not_found")
