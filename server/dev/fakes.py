import re
from datetime import UTC, datetime, timedelta

from nods.mail import Mail, MailError
from nods.notifications.gateway import PushMessage


class FakeClock:
    """Return `fixed_time`, or the system time while that is None."""

    def __init__(self, fixed_time: datetime | None = None) -> None:
        self.fixed_time = fixed_time

    def now(self) -> datetime:
        return self.fixed_time.astimezone(UTC) if self.fixed_time else datetime.now(UTC)

    def advance(self, **duration: float) -> None:
        """Move forward by `duration`, given as timedelta arguments."""
        self.fixed_time = self.now() + timedelta(**duration)


def extract_code(mail: Mail) -> str | None:
    match = re.search(r"\b\d{6}\b", mail.text)
    return match.group() if match else None


class FakeMailer:
    def __init__(self) -> None:
        self.sent: list[Mail] = []
        self.is_failing = False

    async def send(self, mail: Mail) -> None:
        if self.is_failing:
            raise MailError("FakeMailer.is_failing is True")
        self.sent.append(mail)


class PrintingMailer(FakeMailer):
    async def send(self, mail: Mail) -> None:
        await super().send(mail)
        code = extract_code(mail)
        summary = f"Code for {mail.to}: {code}" if code else f"Mail to {mail.to}: {mail.subject}"
        print(summary, flush=True)


class FakePushGateway:
    def __init__(self) -> None:
        self.sent: list[PushMessage] = []

    async def send(self, message: PushMessage) -> None:
        self.sent.append(message)
