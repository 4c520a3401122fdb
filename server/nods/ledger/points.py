GIVER_POINTS_PER_GIFT = 2
AMOUNT_PER_EXTRA_POINT = 10
RECIPIENT_POINTS_PER_GIFT = 1


def compute_giver_points(amount: int) -> int:
    return GIVER_POINTS_PER_GIFT + amount // AMOUNT_PER_EXTRA_POINT
