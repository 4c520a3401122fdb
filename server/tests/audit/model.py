"""An independent model of balances, written from the product's rules."""

from dataclasses import dataclass, field
from datetime import date, timedelta


@dataclass
class ModelMembership:
    """Applies the allowance day by day and eagerly, where the server does so in bulk and lazily."""

    credited_through: date
    giving_balance: int = 20
    received_balance: int = 0
    is_active: bool = True

    def credit_allowance(self, today):
        while self.credited_through < today:
            self.credited_through += timedelta(days=1)
            if self.is_active and self.credited_through.weekday() < 5:
                self.giving_balance = min(500, self.giving_balance + 20)


@dataclass
class ModelGroup:
    id: str
    time_zone: str
    memberships: dict = field(default_factory=dict)

    def is_member(self, user):
        return user.id in self.memberships and self.memberships[user.id].is_active

    def get_balances(self, user):
        membership = self.memberships[user.id]
        return membership.giving_balance, membership.received_balance
