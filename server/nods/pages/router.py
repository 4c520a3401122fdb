from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles

from nods.context import READ_METHODS, Context, DbSession, Now
from nods.invites.service import InviteNotFoundError
from nods.invites.views import preview_invite
from nods.ledger.allowance import MAX_GIVING_BALANCE, WEEKDAY_ALLOWANCE
from nods.pages.app_links_router import router as app_links_router
from nods.pages.deletion_router import router as deletion_router
from nods.pages.rendering import render_page
from nods.users.tiers import TIER_MIN_POINTS

APP_SCHEME = "nods://"
# Link previews and the stores' link checkers also send HEAD.
PAGE_METHODS = list(READ_METHODS)

router = APIRouter(include_in_schema=False)
router.include_router(app_links_router)
router.include_router(deletion_router)
router.mount("/static", StaticFiles(packages=[("nods", "static")]))


@router.api_route("/invite/{token}", methods=PAGE_METHODS)
async def show_invite_page(
    token: str, session: DbSession, context: Context, now: Now
) -> HTMLResponse:
    settings = context.settings
    try:
        invite = await preview_invite(session, token=token, now=now, public_url=settings.public_url)
    except InviteNotFoundError:
        return render_page("invite_not_valid.html", settings, status_code=404, app_url=APP_SCHEME)
    template_name = "invite.html" if invite.state == "pending" else "invite_not_valid.html"
    return render_page(
        template_name, settings, invite=invite, app_url=f"{APP_SCHEME}invite/{token}"
    )


@router.api_route("/give/{group_id:uuid}/{user_id:uuid}", methods=PAGE_METHODS)
async def show_give_page(group_id: UUID, user_id: UUID, context: Context) -> HTMLResponse:
    """Anyone can scan a card, so the page names neither the holder nor the group."""
    app_url = f"{APP_SCHEME}give/{group_id}/{user_id}"
    return render_page("give.html", context.settings, app_url=app_url)


@router.api_route("/give/{malformed_path:path}", methods=PAGE_METHODS)
async def show_give_not_valid_page(context: Context) -> HTMLResponse:
    return render_page("give_not_valid.html", context.settings, status_code=404, app_url=APP_SCHEME)


@router.api_route("/help", methods=PAGE_METHODS)
async def show_help_page(context: Context) -> HTMLResponse:
    return render_page(
        "help.html",
        context.settings,
        weekday_allowance=WEEKDAY_ALLOWANCE,
        max_giving_balance=MAX_GIVING_BALANCE,
        tier_min_points=TIER_MIN_POINTS,
    )


@router.api_route("/terms", methods=PAGE_METHODS)
async def show_terms_page(context: Context) -> HTMLResponse:
    return render_page("terms.html", context.settings)


@router.api_route("/privacy", methods=PAGE_METHODS)
async def show_privacy_page(context: Context) -> HTMLResponse:
    return render_page("privacy.html", context.settings)


@router.api_route("/", methods=PAGE_METHODS)
async def show_home_page(context: Context) -> HTMLResponse:
    return render_page("home.html", context.settings, app_url=APP_SCHEME)
