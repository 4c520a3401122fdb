"""Production entry point: `uvicorn nods.main:app`."""

from nods.app import create_app
from nods.clock import SystemClock
from nods.mail import SmtpMailer
from nods.notifications.relay import RelayPushGateway
from nods.settings import Settings

settings = Settings()
push_gateway = (
    RelayPushGateway(relay_url=settings.push_relay_url, ios_bundle_id=settings.ios_bundle_id)
    if settings.push_relay_url
    else None
)
app = create_app(
    settings, clock=SystemClock(), mailer=SmtpMailer(settings), push_gateway=push_gateway
)
