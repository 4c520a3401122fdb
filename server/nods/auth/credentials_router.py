from fastapi import APIRouter

from nods.auth import credentials_service
from nods.auth.credentials_schemas import (
    DeviceCredentialResponse,
    RevokeDeviceCredentialRequest,
    VerifyDeviceCredentialRequest,
)
from nods.auth.dependencies import CurrentCaller
from nods.auth.schemas import SignInResponse
from nods.context import Context, DbSession, Now

router = APIRouter(tags=["auth"])


@router.post("/auth/device-credentials")
async def create_device_credential(
    caller: CurrentCaller, session: DbSession, now: Now
) -> DeviceCredentialResponse:
    return await credentials_service.issue_credential(session, caller=caller, now=now)


@router.post("/auth/device-credentials/verify")
async def verify_device_credential(
    body: VerifyDeviceCredentialRequest, session: DbSession, context: Context
) -> SignInResponse:
    return await credentials_service.sign_in_with_credential(
        session, credential=body.credential, settings=context.settings, now=context.clock.now()
    )


@router.post("/auth/device-credentials/revoke", status_code=204)
async def revoke_device_credential(body: RevokeDeviceCredentialRequest, session: DbSession) -> None:
    """Needs no sign-in, since only the phone knows the random id. An unknown id also succeeds."""
    await credentials_service.revoke_credential(session, credential_id=body.id)


@router.post("/auth/sign-out-everywhere", status_code=204)
async def sign_out_everywhere(caller: CurrentCaller, session: DbSession) -> None:
    """Revokes all of the caller's sessions and device credentials."""
    await credentials_service.sign_out_everywhere(session, user_id=caller.user_id)
