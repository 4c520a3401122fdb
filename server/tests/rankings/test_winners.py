from uuid import uuid4

from nods.rankings.winners import Winner, compute_winners

ANN, BO, CY = uuid4(), uuid4(), uuid4()


def test_week_without_gifts_has_no_winners():
    assert compute_winners([]) == {}


def test_most_generous_has_the_highest_total_given():
    winners = compute_winners([(BO, CY, 15), (ANN, CY, 10), (ANN, CY, 10)])

    assert winners["Most Generous"] == Winner(ANN, 20)


def test_most_thankers_counts_each_recipient_once():
    winners = compute_winners([(BO, CY, 5)] * 3 + [(ANN, BO, 1), (ANN, CY, 1)])

    assert winners["Most Thankers"] == Winner(ANN, 2)


def test_amount_tie_goes_to_the_first_to_reach_the_value():
    winners = compute_winners([(ANN, CY, 5), (BO, CY, 10), (ANN, CY, 5)])

    assert winners["Most Generous"] == Winner(BO, 10)


def test_recipient_tie_ignores_later_gifts_to_the_same_people():
    gifts = [(ANN, CY, 1), (BO, CY, 1), (BO, ANN, 1), (ANN, BO, 1), (BO, CY, 1)]

    assert compute_winners(gifts)["Most Thankers"] == Winner(BO, 2)
