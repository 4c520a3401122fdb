"""Who wins a week's titles. Only giving counts."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Literal
from uuid import UUID

Title = Literal["Most Generous", "Most Thankers"]


@dataclass(frozen=True, slots=True)
class Winner:
    user_id: UUID
    value: int


def compute_winners(gifts: Iterable[tuple[UUID, UUID, int]]) -> dict[Title, Winner]:
    """Take (giver, recipient, amount), oldest first. The first to reach a value wins a tie."""
    given_amounts: Counter[UUID] = Counter()
    recipient_ids: defaultdict[UUID, set[UUID]] = defaultdict(set)
    winners: dict[Title, Winner] = {}
    for giver_id, recipient_id, amount in gifts:
        given_amounts[giver_id] += amount
        recipient_ids[giver_id].add(recipient_id)
        values: dict[Title, int] = {
            "Most Generous": given_amounts[giver_id],
            "Most Thankers": len(recipient_ids[giver_id]),
        }
        for title, value in values.items():
            if title not in winners or value > winners[title].value:
                winners[title] = Winner(giver_id, value)
    return winners
