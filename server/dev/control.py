"""Routes through which the dev panel and end-to-end tests drive the development server."""

from fastapi import APIRouter, Request
from pydantic import AwareDatetime
from sqlmodel import col, select

from dev.demo_data import DISPLAY_NAMES, get_email
from dev.fakes import FakeClock, FakeMailer, extract_code
from dev.scenarios import Scenario, ScenarioResponse, create_scenario
from nods.auth.schemas import SignInResponse
from nods.auth.sessions import start_session
from nods.context import Context, DbSession, Now
from nods.errors import NotFoundError
from nods.notifications.gateway import PushMessage
from nods.rankings.job import award_due_titles
from nods.schemas import Email, Page, Schema
from nods.users.models import User
from nods.users.service import find_user_by_email

router = APIRouter(prefix="/dev", include_in_schema=False)


class MailboxItem(Schema):
    to: str
    subject: str
    text: str
    code: str | None


class SetClockBody(Schema):
    now: AwareDatetime | None


class DemoAccount(Schema):
    email: str
    display_name: str


class CreateSessionBody(Schema):
    email: Email


@router.get("/mailbox")
async def list_mail(context: Context, email: Email | None = None) -> Page[MailboxItem]:
    """Return the mail sent to `email`, or to anyone, newest first."""
    assert isinstance(context.mailer, FakeMailer)
    items = [
        MailboxItem(to=mail.to, subject=mail.subject, text=mail.text, code=extract_code(mail))
        for mail in reversed(context.mailer.sent)
        if email in (None, mail.to)
    ]
    return Page[MailboxItem](items=items)


@router.get("/push")
async def list_push_messages(request: Request) -> Page[PushMessage]:
    """Return the notifications sent, newest first."""
    return Page[PushMessage](items=request.app.state.push_gateway.sent[::-1])


@router.put("/clock", status_code=204)
async def set_clock(body: SetClockBody, context: Context) -> None:
    """Fix the clock at `now`, or release it with null, and award the titles due by then."""
    assert isinstance(context.clock, FakeClock)
    context.clock.fixed_time = body.now
    await award_due_titles(context.database, now=context.clock.now())


@router.get("/accounts")
async def list_demo_accounts(session: DbSession) -> Page[DemoAccount]:
    emails = [get_email(username) for username in DISPLAY_NAMES]
    users = await session.exec(select(User).where(col(User.email).in_(emails)))
    names = {user.email: user.display_name for user in users}
    items = [
        DemoAccount(email=email, display_name=names[email]) for email in emails if email in names
    ]
    return Page[DemoAccount](items=items)


@router.post("/sessions")
async def create_dev_session(
    body: CreateSessionBody, session: DbSession, context: Context, now: Now
) -> SignInResponse:
    user = await find_user_by_email(session, email=body.email)
    if user is None:
        raise NotFoundError(f"No user has email={body.email!r}.", code="user_not_found")
    return await start_session(session, user_id=user.id, settings=context.settings, now=now)


@router.post("/scenarios")
async def create_dev_scenario(body: Scenario, context: Context, now: Now) -> ScenarioResponse:
    async with context.database.open_transaction(has_timeout=False) as session:
        return await create_scenario(session, scenario=body, settings=context.settings, now=now)
