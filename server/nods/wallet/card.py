from dataclasses import dataclass

from nods.users.tiers import Tier

Color = tuple[int, int, int]


@dataclass(frozen=True)
class Card:
    """The current content of one member's card in one group."""

    group_name: str
    holder_name: str
    tier: Tier
    giving_balance: int
    received_balance: int
    give_url: str


@dataclass(frozen=True)
class TierPalette:
    gradient_start: Color
    gradient_end: Color
    text: Color


NAVY: Color = (0x0D, 0x28, 0x47)
WHITE: Color = (0xFF, 0xFF, 0xFF)

TIER_PALETTES: dict[Tier, TierPalette] = {
    "Member": TierPalette(NAVY, (0x2A, 0x5A, 0x9E), WHITE),
    "Silver": TierPalette((0xAE, 0xB7, 0xC4), (0xF0, 0xF3, 0xF7), (0x1A, 0x1D, 0x23)),
    "Gold": TierPalette((0xD4, 0xAF, 0x37), (0xFB, 0xE9, 0xA6), (0x2B, 0x21, 0x00)),
    "Platinum": TierPalette((0x9D, 0xB8, 0xCB), (0xE6, 0xF3, 0xF8), NAVY),
    "Black": TierPalette((0x05, 0x06, 0x08), (0x2B, 0x2F, 0x38), (0xF2, 0xC4, 0x37)),
}


def format_amount(amount: int) -> str:
    return f"{amount:,}N"
