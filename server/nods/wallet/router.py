from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, Response

from nods.context import AppContext, Context, DbSession, Now, get_app_context
from nods.groups.dependencies import CurrentMember
from nods.imaging import run_image_task
from nods.responses import build_file_responses
from nods.wallet import service
from nods.wallet.artwork import render_card_picture
from nods.wallet.card import Card
from nods.wallet.dependencies import OptionalSigner, Signer
from nods.wallet.download_tokens import (
    DownloadNotValidError,
    decode_download_token,
    encode_download_token,
)
from nods.wallet.models import WalletPass
from nods.wallet.pkpass import PKPASS_MEDIA_TYPE
from nods.wallet.responses import build_pass_response
from nods.wallet.schemas import WalletLinks
from nods.wallet.signing import load_pass_signer
from nods.wallet.web_service_router import router as web_service_router


@asynccontextmanager
async def attach_pass_signer(app: FastAPI) -> AsyncIterator[None]:
    app.state.pass_signer = load_pass_signer(get_app_context(app).settings)
    yield


router = APIRouter(tags=["wallet"], lifespan=attach_pass_signer)
router.include_router(web_service_router)


@router.post("/groups/{group_id}/wallet-pass")
async def create_wallet_links(
    member: CurrentMember, session: DbSession, signer: OptionalSigner, context: Context, now: Now
) -> WalletLinks:
    wallet_pass = await service.get_or_create_pass(
        session, group_id=member.group_id, user_id=member.user_id
    )
    token = encode_download_token(wallet_pass.serial_number, settings=context.settings, now=now)
    base_url = f"{context.settings.public_url}/wallet/downloads/{token}"
    return WalletLinks(
        pass_url=f"{base_url}/card.pkpass" if signer else None, image_url=f"{base_url}/card.png"
    )


async def load_download(context: AppContext, token: str) -> tuple[WalletPass, Card]:
    now = context.clock.now()
    serial_number = decode_download_token(token, settings=context.settings, now=now)
    async with context.database.open_read_session() as session:
        wallet_pass = await session.get(WalletPass, serial_number)
        if wallet_pass is None:
            raise DownloadNotValidError
        card = await service.find_card(
            session, wallet_pass=wallet_pass, public_url=context.settings.public_url, now=now
        )
    if card is None:
        raise DownloadNotValidError
    return wallet_pass, card


@router.get(
    "/wallet/downloads/{token}/card.pkpass",
    response_class=Response,
    responses=build_file_responses(PKPASS_MEDIA_TYPE),
)
async def download_pass(token: str, signer: Signer, context: Context) -> Response:
    wallet_pass, card = await load_download(context, token)
    return await build_pass_response(context, wallet_pass=wallet_pass, card=card, signer=signer)


@router.get(
    "/wallet/downloads/{token}/card.png",
    response_class=Response,
    responses=build_file_responses("image/png"),
)
async def download_card_picture(token: str, context: Context) -> Response:
    _, card = await load_download(context, token)
    return Response(
        await run_image_task(render_card_picture, card),
        media_type="image/png",
        headers={"Cache-Control": "no-store"},
    )
