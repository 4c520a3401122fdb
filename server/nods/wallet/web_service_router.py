"""Apple's pass web service, through which a wallet keeps its passes current."""

import re
from typing import Annotated
from uuid import UUID

import structlog
from fastapi import APIRouter, Depends, Header, Path, Query, Response

from nods.context import Context, DbSession, Now
from nods.errors import NotFoundError
from nods.responses import build_file_responses
from nods.wallet import service
from nods.wallet.dependencies import Signer
from nods.wallet.pkpass import PKPASS_MEDIA_TYPE
from nods.wallet.responses import build_pass_response
from nods.wallet.schemas import UpdatablePasses, WalletLogBody

REGISTRATION_PATH = "/wallet/v1/devices/{device_id}/registrations/{pass_type}/{serial_number}"
MAX_LOGGED_MESSAGE_COUNT = 5
MAX_LOGGED_MESSAGE_LENGTH = 500
# Tokens, serial numbers and device identifiers.
LONG_IDENTIFIER = re.compile(r"[\w-]{20,}")

DeviceId = Annotated[str, Path(pattern=r"^[A-Za-z0-9._~:=+-]{1,128}$")]
Authorization = Annotated[str, Header(description="ApplePass <authenticationToken>")]

logger = structlog.get_logger()
router = APIRouter()


async def check_pass_type(pass_type: str, signer: Signer) -> None:
    if pass_type != signer.pass_type_identifier:
        raise NotFoundError(f"Unknown pass_type={pass_type[:100]!r}.", code="pass_type_not_found")


KNOWN_PASS_TYPE = [Depends(check_pass_type)]


@router.post(
    REGISTRATION_PATH,
    dependencies=KNOWN_PASS_TYPE,
    response_class=Response,
    responses={201: {"description": "Newly registered"}},
)
async def register_pass_device(
    device_id: DeviceId,
    serial_number: UUID,
    session: DbSession,
    now: Now,
    authorization: Authorization = "",
) -> Response:
    """The body's `pushToken` is ignored: wallets refresh when their user pulls."""
    await service.authenticate_pass(
        session, serial_number=serial_number, authorization=authorization
    )
    is_new = await service.register_device(
        session, device_id=device_id, serial_number=serial_number, now=now
    )
    return Response(status_code=201 if is_new else 200)


@router.delete(REGISTRATION_PATH, dependencies=KNOWN_PASS_TYPE, response_class=Response)
async def unregister_pass_device(
    device_id: DeviceId, serial_number: UUID, session: DbSession, authorization: Authorization = ""
) -> None:
    await service.authenticate_pass(
        session, serial_number=serial_number, authorization=authorization
    )
    await service.unregister_device(session, device_id=device_id, serial_number=serial_number)


@router.get(
    "/wallet/v1/devices/{device_id}/registrations/{pass_type}",
    dependencies=KNOWN_PASS_TYPE,
    response_model=UpdatablePasses,
    responses={204: {"description": "No pass has changed"}},
)
async def list_updatable_passes(
    device_id: DeviceId,
    session: DbSession,
    context: Context,
    now: Now,
    previous_tag: Annotated[str | None, Query(alias="passesUpdatedSince")] = None,
) -> UpdatablePasses | Response:
    passes = await service.list_device_passes(
        session,
        device_id=device_id,
        public_url=context.settings.public_url,
        now=now,
    )
    if not passes.serial_numbers or passes.last_updated == previous_tag:
        return Response(status_code=204)
    return passes


@router.get(
    "/wallet/v1/passes/{pass_type}/{serial_number}",
    dependencies=KNOWN_PASS_TYPE,
    response_class=Response,
    responses=build_file_responses(PKPASS_MEDIA_TYPE),
)
async def get_latest_pass(
    serial_number: UUID,
    signer: Signer,
    context: Context,
    now: Now,
    authorization: Authorization = "",
) -> Response:
    """Never answers 304. The pass is voided once its holder is no longer in the group."""
    async with context.database.open_read_session() as session:
        wallet_pass = await service.authenticate_pass(
            session, serial_number=serial_number, authorization=authorization
        )
        card = await service.find_card(
            session,
            wallet_pass=wallet_pass,
            public_url=context.settings.public_url,
            now=now,
        )
    return await build_pass_response(context, wallet_pass=wallet_pass, card=card, signer=signer)


@router.post("/wallet/v1/log", response_class=Response)
async def log_wallet_messages(body: WalletLogBody) -> None:
    for message in body.logs[:MAX_LOGGED_MESSAGE_COUNT]:
        redacted_message = LONG_IDENTIFIER.sub("[redacted]", message)
        logger.info("wallet_log", message=redacted_message[:MAX_LOGGED_MESSAGE_LENGTH])
