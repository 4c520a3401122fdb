"""An independent model of balances, written from the product's rules."""

from dataclasses import dataclass, field, replace
from datetime import date, timedelta


@dataclass
class ModelMembership:
    """Applies the allowance day by day, where the server computes it in one step."""

    credited_through: date
    giving_balance: int = 20
    received_balance: int = 0
    is_active: bool = True

    def store_allowance(self, today):
        while self.credited_through < today:
            self.credited_through += timedelta(days=1)
            if self.is_active and self.credited_through.weekday() < 5:
                self.giving_balance = min(500, self.giving_balance + 20)

    def read_balances(self, today):
        """A read stores nothing, so setting the clock back takes back an unstored allowance."""
        membership = replace(self)
        membership.store_allowance(today)
        return membership.giving_balance, membership.received_balance


@dataclass
class ModelGroup:
    id: str
    time_zone: str
    memberships: dict = field(default_factory=dict)

    def is_member(self, user):
        return user.id in self.memberships and self.memberships[user.id].is_active
