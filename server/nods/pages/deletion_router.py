"""Account deletion for someone without the app. The emailed code is the only credential."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse

from nods.accounts.deletion import delete_account_by_code
from nods.auth.challenges import send_code
from nods.auth.dependencies import ClientAddress
from nods.context import Context
from nods.errors import ApiError
from nods.pages.rendering import render_page
from nods.schemas import normalize_email

router = APIRouter()


@router.get("/delete-account")
async def show_deletion_form(context: Context) -> HTMLResponse:
    return render_page("deletion_email.html", context.settings, email="", error=None)


@router.post("/delete-account")
async def send_deletion_code(
    client_address: ClientAddress, context: Context, email: Annotated[str, Form()] = ""
) -> HTMLResponse:
    """Send a code to any address, so that the page does not reveal who has an account."""
    try:
        email = normalize_email(email)
        challenge_id = await send_code(
            context, email=email, client_address=client_address, purpose="delete_account"
        )
    except ApiError as error:
        return render_page(
            "deletion_email.html",
            context.settings,
            status_code=error.status_code,
            email=email,
            error=error.detail,
        )
    return render_page(
        "deletion_code.html", context.settings, challenge_id=challenge_id, error=None
    )


@router.post("/delete-account/confirm")
async def confirm_deletion(
    challenge_id: Annotated[UUID, Form(alias="challengeId")],
    context: Context,
    code: Annotated[str, Form()] = "",
) -> HTMLResponse:
    try:
        is_deleted = await delete_account_by_code(context, challenge_id=challenge_id, code=code)
    except ApiError as error:
        return render_page(
            "deletion_code.html",
            context.settings,
            status_code=error.status_code,
            challenge_id=challenge_id,
            error=error.detail,
        )
    return render_page("deletion_result.html", context.settings, is_deleted=is_deleted)
