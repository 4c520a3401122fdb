from email.utils import format_datetime

from fastapi import Response

from nods.context import AppContext
from nods.imaging import run_image_task
from nods.wallet.card import Card
from nods.wallet.models import WalletPass
from nods.wallet.pkpass import PKPASS_MEDIA_TYPE, PassIdentity, build_pkpass
from nods.wallet.signing import PassSigner


async def build_pass_response(
    context: AppContext, *, wallet_pass: WalletPass, card: Card | None, signer: PassSigner
) -> Response:
    """Each response is a new version of the pass, because its "As of" field is the current time."""
    now = context.clock.now()
    identity = PassIdentity(
        serial_number=str(wallet_pass.serial_number),
        authentication_token=wallet_pass.authentication_token,
        web_service_url=f"{context.settings.public_url}/wallet",
    )
    return Response(
        await run_image_task(build_pkpass, identity=identity, card=card, signer=signer, now=now),
        media_type=PKPASS_MEDIA_TYPE,
        headers={
            "Content-Disposition": 'inline; filename="nods-card.pkpass"',
            "Cache-Control": "no-store",
            "Last-Modified": format_datetime(now, usegmt=True),
        },
    )
