from fastapi import APIRouter

from nods.auth import challenges, service, sessions
from nods.auth.dependencies import ClientAddress, CurrentCaller
from nods.auth.limits import RESEND_INTERVAL
from nods.auth.schemas import CodeResponse, RequestCodeBody, SignInResponse, VerifyCodeBody
from nods.context import Context, DbSession, Now

router = APIRouter(tags=["auth"])


@router.post("/auth/code")
async def request_code(
    body: RequestCodeBody, client_address: ClientAddress, context: Context
) -> CodeResponse:
    challenge_id = await challenges.send_code(
        context, email=body.email, client_address=client_address, purpose="sign_in"
    )
    return CodeResponse(
        challenge_id=challenge_id,
        resend_after_seconds=RESEND_INTERVAL.seconds,
        expires_in_seconds=challenges.CODE_LIFETIME.seconds,
    )


@router.post("/auth/verify")
async def verify_code(
    body: VerifyCodeBody, client_address: ClientAddress, context: Context, now: Now
) -> SignInResponse:
    async with challenges.open_verified_transaction(
        context, challenge_id=body.challenge_id, code=body.code, purpose="sign_in"
    ) as (session, email):
        return await service.sign_in_user(
            session, email=email, client_address=client_address, settings=context.settings, now=now
        )


@router.post("/auth/sign-out", status_code=204)
async def sign_out(caller: CurrentCaller, session: DbSession) -> None:
    await sessions.revoke_session(session, caller=caller)
