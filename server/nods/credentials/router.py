from fastapi import APIRouter

from nods.auth.dependencies import CurrentCaller
from nods.auth.schemas import SignInResponse
from nods.context import Context, DbSession, Now
from nods.credentials import service
from nods.credentials.schemas import (
    DeviceCredentialResponse,
    RevokeDeviceCredentialBody,
    VerifyDeviceCredentialBody,
)

router = APIRouter(tags=["auth"])


@router.post("/auth/device-credentials")
async def create_device_credential(
    caller: CurrentCaller, session: DbSession, now: Now
) -> DeviceCredentialResponse:
    return await service.issue_credential(session, caller=caller, now=now)


@router.post("/auth/device-credentials/verify")
async def verify_device_credential(
    body: VerifyDeviceCredentialBody, session: DbSession, context: Context, now: Now
) -> SignInResponse:
    return await service.sign_in_with_credential(
        session, credential=body.credential, settings=context.settings, now=now
    )


@router.post("/auth/device-credentials/revoke", status_code=204)
async def revoke_device_credential(body: RevokeDeviceCredentialBody, session: DbSession) -> None:
    """Needs no sign-in, since only the phone knows the random id. An unknown id also succeeds."""
    await service.revoke_credential(session, credential_id=body.id)


@router.post("/auth/sign-out-everywhere", status_code=204)
async def sign_out_everywhere(caller: CurrentCaller, session: DbSession) -> None:
    """Revoke all of the caller's sessions and device credentials."""
    await service.sign_out_everywhere(session, user_id=caller.user_id)
