from uuid import UUID

from nods.rankings.titles import award_group_titles
from tests.helpers import assert_error, get_json


def get_page(viewer, group_id, member):
    return get_json(viewer.get(f"/groups/{group_id}/members/{member.id}"))


def test_page_describes_a_new_member_without_email_or_balances(ann, bo, group_id):
    assert get_page(bo, group_id, ann) == {
        "userId": ann.id,
        "displayName": "Ann Lee",
        "photoUrl": None,
        "role": "admin",
        "isActive": True,
        "tier": "Member",
        "joinedAt": "2027-01-13T12:00:00Z",
        "givenCount": 0,
        "givenAmount": 0,
        "receivedCount": 0,
        "titles": [],
    }


def test_totals_cover_only_this_group(api, ann, bo, cy, group_id):
    get_json(bo.give(group_id, ann, 5))
    get_json(bo.give(group_id, cy, 7))
    get_json(cy.give(group_id, bo, 3))
    get_json(bo.give(api.create_group(ann, bo), ann, 20))

    page = get_page(ann, group_id, bo)

    assert (page["givenCount"], page["givenAmount"], page["receivedCount"]) == (2, 12, 1)


def test_tier_follows_status_points(api, ann, bo, group_id):
    api.run_sql("UPDATE users SET status_points = 400 WHERE id = %s", bo.id)

    assert get_page(ann, group_id, bo)["tier"] == "Gold"


def test_titles_are_listed_newest_first(api, ann, bo, cy, group_id):
    for giver, amount in [(bo, 5), (cy, 6), (bo, 7)]:
        get_json(giver.give(group_id, ann, amount))
        api.clock.advance(weeks=1)
    api.run_service(award_group_titles, group_id=UUID(group_id), now=api.clock.now())

    assert get_page(ann, group_id, bo)["titles"] == [
        {"title": "Most Generous", "weekStart": "2027-01-25", "value": 7},
        {"title": "Most Thankers", "weekStart": "2027-01-25", "value": 1},
        {"title": "Most Generous", "weekStart": "2027-01-11", "value": 5},
        {"title": "Most Thankers", "weekStart": "2027-01-11", "value": 1},
    ]


def test_former_member_is_shown_as_inactive(api, ann, bo, group_id):
    api.update_membership(group_id, bo, state="left")

    assert get_page(ann, group_id, bo)["isActive"] is False


def test_user_who_never_joined_is_not_found(ann, outsider, group_id):
    assert_error(ann.get(f"/groups/{group_id}/members/{outsider.id}"), 404, "member_not_found")
