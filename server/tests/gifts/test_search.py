import pytest

from nods.gifts.search import RECENT_GIFT_COUNT
from tests.helpers import get_json


def search_reasons(user, group_id, search_text):
    return [gift["reason"] for gift in user.get_feed(group_id, searchText=search_text)["items"]]


@pytest.mark.parametrize(
    ("search_text", "matching_reason", "other_reason"),
    [
        ("SHIFT", "Covered my shift", "Made lunch"),
        ("cafe", "The CAFÉ run", "The cake run"),
        ("Crème", "creme brulee", "cream tea"),
        ("strasse", "Die Straße", "Der Weg"),
        ("lodz", "Trip to Łódź", "Trip to Lyon"),
        ("спасибо", "СПАСИБО большое", "Привет"),
        ("手伝", "お手伝いありがとう", "お疲れさま"),
        ("🎉", "Launch 🎉", "Launch 🚀"),
        ("didn't", "Didn’t give up", "Did give up"),
        ("100%", "Gave 100% today", "Gave 1000 today"),
        ("%", "Gave 100% today", "Gave 1000 today"),
        ("a_b", "Fixed a_b", "Fixed axb"),
        ("user_id", "Fixed user_id", "Fixed user-id"),
        ("docs\\api", "Fixed docs\\api", "Fixed docsapi"),
        ("and/or", "The and/or bug", "The andor bug"),
        ("' OR 1=1 --", "Typed ' or 1=1 --", "Typed nothing"),
        ("shift  covered", "Covered my shift", "Covered my lunch"),
        ("shift\x00", "Covered my shift", "Made lunch"),
        ("@", "Lunch @ noon", "Lunch at noon"),
        ("#1", "You are #1", "You are 1"),
        ("#team", "Great #Team!", "Great #teamwork"),
        ("#EQUIPE", "Merci #équipe", "Merci equipe"),
    ],
)
def test_search_matches_reason(ann, bo, group_id, search_text, matching_reason, other_reason):
    ann.give(group_id, bo, 1, matching_reason)
    ann.give(group_id, bo, 1, other_reason)

    assert search_reasons(ann, group_id, search_text) == [matching_reason]


@pytest.mark.parametrize("search_text", ["zoe", "@Zoë"])
def test_search_matches_either_participants_name(api, ann, bo, group_id, search_text):
    zoe = api.create_user("Zoë Adler")
    api.add_member(group_id, zoe)
    ann.give(group_id, zoe, 1, "First")
    ann.give(group_id, bo, 1, "Second")
    zoe.give(group_id, bo, 1, "Third")

    assert search_reasons(ann, group_id, search_text) == ["Third", "First"]


def test_search_combines_a_name_with_a_word(ann, bo, cy, group_id):
    ann.give(group_id, bo, 1, "Early shift")
    ann.give(group_id, bo, 1, "Lunch")
    ann.give(group_id, cy, 1, "Late shift")

    assert search_reasons(ann, group_id, "chen shift") == ["Early shift"]


@pytest.mark.parametrize("spell_reference", [str, str.lower, lambda ref: ref.removeprefix("G-")])
def test_search_matches_reference(ann, bo, group_id, spell_reference):
    reference = get_json(ann.give(group_id, bo, 1, "First"))["gift"]["ref"]
    ann.give(group_id, bo, 1, "Second")

    assert search_reasons(ann, group_id, spell_reference(reference)) == ["First"]


def test_search_excludes_other_groups(api, ann, bo, group_id):
    gift = get_json(ann.give(api.create_group(ann, bo), bo, 1, "Secret"))["gift"]

    assert search_reasons(ann, group_id, "secret") == []
    assert search_reasons(ann, group_id, gift["ref"]) == []


def test_blank_search_returns_the_whole_feed(ann, bo, group_id):
    ann.give(group_id, bo, 1, "First")

    assert search_reasons(ann, group_id, "  ") == ["First"]


def test_search_reaches_past_the_recent_gifts(api, ann, bo, group_id):
    ann.give(group_id, bo, 1, "Rare word")
    api.run_sql(
        """
        INSERT INTO gifts (
            id, ref, group_id, from_user_id, to_user_id, amount, reason, search_text, created_at
        )
        SELECT gen_random_uuid(), number, group_id, from_user_id, to_user_id, 1, 'Lunch', 'lunch',
            created_at
        FROM gifts, generate_series(1, %s) AS number
        """,
        RECENT_GIFT_COUNT,
    )

    assert search_reasons(ann, group_id, "rare") == ["Rare word"]
