import pytest

from nods.users.tiers import get_next_tier, get_tier


@pytest.mark.parametrize(
    ("status_points", "expected_tier", "expected_next_tier"),
    [
        (0, "Member", "Silver"),
        (99, "Member", "Silver"),
        (100, "Silver", "Gold"),
        (399, "Silver", "Gold"),
        (400, "Gold", "Platinum"),
        (999, "Gold", "Platinum"),
        (1000, "Platinum", "Black"),
        (2499, "Platinum", "Black"),
        (2500, "Black", None),
    ],
)
def test_tier_thresholds(status_points, expected_tier, expected_next_tier):
    assert get_tier(status_points) == expected_tier
    assert get_next_tier(status_points) == expected_next_tier
