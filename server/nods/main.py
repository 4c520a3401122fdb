"""Production entry point: `uvicorn nods.main:app`."""

import gc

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

# Startup objects live as long as the process, and nearly all of a request's are freed by reference
# counting. Python 3.11's default, a collection per 700 allocations, rescans both and frees nothing.
gc.freeze()
gc.set_threshold(20_000)
