import pytest

from tests.helpers import PUBLIC_URL, assert_error, get_json


def set_status_points(api, user, status_points):
    api.run_sql("UPDATE users SET status_points = %s WHERE id = %s", status_points, user.id)


def test_profile_has_the_tier_and_the_next_threshold(api, ann):
    set_status_points(api, ann, 640)

    assert get_json(ann.get("/me")) == {
        "id": ann.id,
        "email": ann.email,
        "displayName": "Ann Lee",
        "needsDisplayName": False,
        "photoUrl": None,
        "statusPoints": 640,
        "tier": "Gold",
        "tierMinPoints": 400,
        "nextTier": "Platinum",
        "nextTierPoints": 1000,
        "celebratedTier": "Member",
        "appLock": False,
        "blockedUserIds": [],
        "publicUrl": PUBLIC_URL,
    }


def test_first_display_name_clears_needs_display_name(api):
    user = api.create_user(None)

    profile = get_json(user.patch("/me", json={"displayName": "Zoë"}))

    assert (profile["displayName"], profile["needsDisplayName"]) == ("Zoë", False)


def test_display_name_is_trimmed_and_normalized(ann):
    ann.patch("/me", json={"displayName": "  Zoe\u0308 "})

    assert get_json(ann.get("/me"))["displayName"] == "Zo\u00eb"


@pytest.mark.parametrize(
    ("display_name", "code"),
    [(" ", "text_blank"), ("a" * 41, "text_too_long"), ("Ann\nLee", "text_invalid_character")],
)
def test_invalid_display_name_changes_nothing(ann, display_name, code):
    response = ann.patch("/me", json={"displayName": display_name, "appLock": True})

    assert_error(response, 422, code)
    profile = get_json(ann.get("/me"))
    assert (profile["displayName"], profile["appLock"]) == ("Ann Lee", False)


def test_omitted_fields_are_unchanged(ann):
    ann.patch("/me", json={"appLock": True})

    profile = get_json(ann.patch("/me", json={"displayName": "Annie"}))

    assert profile["appLock"] is True


def test_status_points_cannot_be_set(ann):
    assert get_json(ann.patch("/me", json={"statusPoints": 5000}))["statusPoints"] == 0


def test_celebrated_tier_never_drops(api, ann):
    set_status_points(api, ann, 400)
    ann.patch("/me", json={"celebratedTier": "Gold"})

    profile = get_json(ann.patch("/me", json={"celebratedTier": "Silver"}))

    assert profile["celebratedTier"] == "Gold"


def test_unreached_tier_cannot_be_celebrated(ann):
    assert_error(ann.patch("/me", json={"celebratedTier": "Silver"}), 422, "tier_not_reached")


def test_service_info_needs_no_sign_in(api):
    assert get_json(api.client.get("/service-info")) == {
        "publicUrl": PUBLIC_URL,
        "contactEmail": "hello@nods.example",
    }
