from typing import Literal

Tier = Literal["Member", "Silver", "Gold", "Platinum", "Black"]

TIER_MIN_POINTS: dict[Tier, int] = {
    "Member": 0,
    "Silver": 100,
    "Gold": 400,
    "Platinum": 1000,
    "Black": 2500,
}


def get_tier(status_points: int) -> Tier:
    """Points only ever rise, so the tier is derived from them and never drops."""
    return next(
        tier for tier in reversed(TIER_MIN_POINTS) if status_points >= TIER_MIN_POINTS[tier]
    )


def get_next_tier(status_points: int) -> Tier | None:
    return next((tier for tier in TIER_MIN_POINTS if status_points < TIER_MIN_POINTS[tier]), None)
