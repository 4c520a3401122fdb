import pytest

from nods.gifts.schemas import FeedPage
from tests.helpers import assert_error, get_json


def get_reasons(page):
    return [gift["reason"] for gift in page["items"]]


@pytest.fixture
def send_numbered_gifts(api, ann, bo, group_id):
    """Give Bo one gift per number, all at the same instant."""
    api.update_membership(group_id, ann, giving_balance=500)

    def give(numbers):
        for number in numbers:
            ann.give(group_id, bo, 1, f"Gift {number}")

    return give


def test_empty_feed_has_no_cursor(ann, group_id):
    assert ann.get_feed(group_id) == {"items": [], "nextCursor": None}


def test_feed_page_matches_its_schema(ann, bo, group_id):
    gift = get_json(ann.give(group_id, bo))["gift"]
    bo.post(f"/gifts/{gift['id']}/reactions", json={"emoji": "🎉", "hasReacted": True})

    page = ann.get_feed(group_id)

    assert FeedPage.model_validate(page).model_dump(mode="json") == page


def test_feed_is_ordered_by_time_newest_first(api, ann, bo, group_id):
    ann.give(group_id, bo, 1, "Later")
    api.clock.advance(hours=-1)
    ann.give(group_id, bo, 1, "Earlier")

    assert get_reasons(ann.get_feed(group_id)) == ["Later", "Earlier"]


def test_exactly_one_page_has_no_cursor(ann, group_id, send_numbered_gifts):
    send_numbered_gifts(range(30))

    page = ann.get_feed(group_id)

    assert (len(page["items"]), page["nextCursor"]) == (30, None)


@pytest.mark.parametrize("filters", [{}, {"direction": "given"}, {"searchText": "gift"}])
def test_gifts_arriving_between_pages_cause_no_repeat_or_gap(
    ann, group_id, send_numbered_gifts, filters
):
    send_numbered_gifts(range(33))
    first_page = ann.get_feed(group_id, **filters)
    send_numbered_gifts(range(33, 36))

    second_page = ann.get_feed(group_id, cursor=first_page["nextCursor"], **filters)

    assert get_reasons(first_page) + get_reasons(second_page) == [
        f"Gift {number}" for number in reversed(range(33))
    ]
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["x", "1_", "-1_1", "9" * 20 + "_1", "1_" + "9" * 19, "\x00"])
def test_malformed_cursor_is_rejected_by_name(ann, group_id, cursor):
    response = ann.get(f"/groups/{group_id}/feed", params={"cursor": cursor})

    assert_error(response, 422, "invalid_cursor")
    assert f"cursor={cursor!r}" in response.json()["detail"]


def test_feed_excludes_other_groups(api, ann, bo, group_id):
    ann.give(api.create_group(ann, bo), bo)

    assert ann.get_feed(group_id)["items"] == []


def test_former_members_gifts_stay_under_their_current_name(api, ann, bo, group_id):
    bo.give(group_id, ann)
    api.update_membership(group_id, bo, state="left")
    api.run_sql("UPDATE users SET display_name = 'Bo Park' WHERE id = %s", bo.id)

    assert ann.get_feed(group_id)["items"][0]["fromUser"] == {
        "id": bo.id,
        "displayName": "Bo Park",
        "photoUrl": None,
    }


@pytest.mark.parametrize("search_text", ["", "to"])
@pytest.mark.parametrize(
    ("direction", "is_about_bo", "expected_reasons"),
    [
        ("given", False, ["Ann to Bo"]),
        ("received", False, ["Cy to Ann"]),
        ("given", True, ["Bo to Cy"]),
        ("received", True, ["Ann to Bo"]),
        (None, True, ["Bo to Cy", "Ann to Bo"]),
    ],
)
def test_feed_filters_by_participant(
    ann, bo, cy, group_id, search_text, direction, is_about_bo, expected_reasons
):
    ann.give(group_id, bo, 1, "Ann to Bo")
    bo.give(group_id, cy, 1, "Bo to Cy")
    cy.give(group_id, ann, 1, "Cy to Ann")
    filters = {"direction": direction, "userId": is_about_bo and bo.id, "searchText": search_text}

    page = ann.get_feed(group_id, **{name: value for name, value in filters.items() if value})

    assert get_reasons(page) == expected_reasons
