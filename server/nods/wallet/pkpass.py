"""Builds the `.pkpass` archive, which Apple Wallet and Android wallets import."""

import hashlib
import json
from dataclasses import dataclass
from datetime import datetime
from io import BytesIO
from typing import Any
from zipfile import ZipFile

from nods.users.tiers import Tier
from nods.wallet.artwork import render_pass_images
from nods.wallet.card import TIER_PALETTES, Card, Color, format_amount
from nods.wallet.signing import PassSigner

PKPASS_MEDIA_TYPE = "application/vnd.apple.pkpass"

BACK_FIELDS = [
    {
        "key": "usage",
        "label": "How it works",
        "value": "Anyone in your group can scan this card to thank you.",
    },
    {
        "key": "refresh",
        "label": "Balances",
        "value": "Pull down on this page to bring your balances up to date.",
    },
    {
        "key": "noCashValue",
        "label": "No cash value",
        "value": "Nods can’t be bought, sold or cashed out.",
    },
]


@dataclass(frozen=True)
class PassIdentity:
    """The values that stay the same in every version of a pass."""

    serial_number: str
    authentication_token: str
    web_service_url: str


def format_color(color: Color) -> str:
    red, green, blue = color
    return f"rgb({red}, {green}, {blue})"


def build_active_content(card: Card, now: datetime) -> dict[str, Any]:
    return {
        "description": f"Nods card for {card.group_name}",
        "logoText": card.group_name,
        "barcodes": [
            {
                "format": "PKBarcodeFormatQR",
                "message": card.give_url,
                "messageEncoding": "iso-8859-1",
                "altText": "Scan to thank me",
            }
        ],
        "storeCard": {
            "headerFields": [{"key": "tier", "label": "STATUS", "value": card.tier}],
            "primaryFields": [{"key": "holder", "value": card.holder_name}],
            "secondaryFields": [
                {"key": "giving", "label": "TO GIVE", "value": format_amount(card.giving_balance)},
                {
                    "key": "received",
                    "label": "RECEIVED",
                    "value": format_amount(card.received_balance),
                },
                {
                    "key": "asOf",
                    "label": "AS OF",
                    "value": now.isoformat(timespec="seconds"),
                    "dateStyle": "PKDateStyleShort",
                    "timeStyle": "PKDateStyleShort",
                },
            ],
            "backFields": BACK_FIELDS,
        },
    }


def build_voided_content() -> dict[str, Any]:
    """A former member may read nothing of the group, so a voided pass has none of its data."""
    return {
        "description": "Nods card",
        "logoText": "Nods",
        "voided": True,
        "storeCard": {
            "primaryFields": [{"key": "holder", "value": "Card closed"}],
            "secondaryFields": [{"key": "notice", "value": "You’re no longer in this group."}],
        },
    }


def build_pkpass(
    *, identity: PassIdentity, card: Card | None, signer: PassSigner, now: datetime
) -> bytes:
    """Return the signed archive. The pass is voided if `card` is None."""
    tier: Tier = card.tier if card else "Member"
    palette = TIER_PALETTES[tier]
    pass_json = {
        "formatVersion": 1,
        "passTypeIdentifier": signer.pass_type_identifier,
        "teamIdentifier": signer.team_identifier,
        "organizationName": "Nods",
        "serialNumber": identity.serial_number,
        "authenticationToken": identity.authentication_token,
        "webServiceURL": identity.web_service_url,
        "sharingProhibited": True,
        "backgroundColor": format_color(palette.gradient_start),
        "foregroundColor": format_color(palette.text),
        "labelColor": format_color(palette.text),
        **(build_active_content(card, now) if card else build_voided_content()),
    }
    files = {
        "pass.json": json.dumps(pass_json, ensure_ascii=False).encode(),
        **render_pass_images(tier),
    }
    digests = {name: hashlib.sha1(content).hexdigest() for name, content in files.items()}
    manifest = json.dumps(digests).encode()
    files |= {"manifest.json": manifest, "signature": signer.sign_manifest(manifest)}

    output = BytesIO()
    with ZipFile(output, "w") as archive:
        for name, content in files.items():
            archive.writestr(name, content)
    return output.getvalue()
