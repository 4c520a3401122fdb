from uuid import UUID

import pytest

from nods.gifts.moderation import hide_gift
from nods.gifts.tags import extract_tags, list_top_tags
from tests.helpers import get_json


def list_tags(user, group_id):
    return get_json(user.get(f"/groups/{group_id}/tags"))["items"]


@pytest.mark.parametrize(
    ("text", "expected_tags"),
    [
        ("No tags", []),
        ("#one, (#two) and #three.", ["one", "two", "three"]),
        ("#go-live- #a_b", ["go-live", "a_b"]),
        ("C# and issue#12 and # alone", []),
        ("#Équipe #equipe", ["Équipe"]),
        ("#धन्यवाद #感謝", ["धन्यवाद", "感謝"]),
        ("You are #1 in #2027 at #5k", ["5k"]),
        ("#️⃣ keycap", []),
    ],
)
def test_extract_tags(text, expected_tags):
    assert list(extract_tags(text).values()) == expected_tags


def test_tags_are_listed_by_use_in_their_most_common_spelling(ann, bo, group_id):
    for reason in ["#Équipe #help", "#Équipe", "#equipe #EQUIPE"]:
        ann.give(group_id, bo, 1, reason)

    assert list_tags(bo, group_id) == [
        {"tag": "Équipe", "giftCount": 3},
        {"tag": "help", "giftCount": 1},
    ]


def test_tags_exclude_other_groups(api, ann, bo, group_id):
    ann.give(api.create_group(ann, bo), bo, 1, "#secret")

    assert list_tags(ann, group_id) == []


def test_tags_can_be_limited_to_a_period(api, ann, bo, group_id):
    ann.give(group_id, bo, 1, "#old")
    api.clock.advance(days=1)
    ann.give(group_id, bo, 1, "#new")

    tags = api.run_service(list_top_tags, group_id=UUID(group_id), limit=5, since=api.clock.now())

    assert [item.tag for item in tags] == ["new"]


def test_hidden_gift_keeps_its_reason_but_suggests_no_tags(api, ann, bo, group_id):
    gift = get_json(bo.give(group_id, ann, 1, "So #rude"))["gift"]

    api.run_service(
        hide_gift,
        group_id=UUID(group_id),
        gift_id=UUID(gift["id"]),
        admin_id=UUID(ann.id),
        now=api.clock.now(),
    )

    assert ann.get_feed(group_id)["items"] == [gift | {"isHidden": True}]
    assert list_tags(ann, group_id) == []


def test_tag_that_expands_when_folded_does_not_fail_the_gift(ann, bo, group_id):
    assert ann.give(group_id, bo, 1, "#" + "\ufdfa" * 279).status_code == 200
