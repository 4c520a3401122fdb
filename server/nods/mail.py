import asyncio
import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

from nods.settings import Settings

SMTP_TIMEOUT_SECONDS = 7
DEFAULT_SMTP_PORTS = {"starttls": 587, "tls": 465, "none": 25}


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    text: str
    html: str | None = None


class MailError(Exception):
    """The mail server did not accept the message."""


class Mailer(Protocol):
    async def send(self, mail: Mail) -> None:
        """Deliver `mail` to the mail server, or raise MailError."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._port = settings.smtp_port or DEFAULT_SMTP_PORTS[settings.smtp_security]
        self._tls_context = ssl.create_default_context()

    async def send(self, mail: Mail) -> None:
        try:
            async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
                await asyncio.to_thread(self._deliver_message, self._build_message(mail))
        except OSError as error:
            # Only the type is reported: an SMTP error's text can quote the recipient.
            raise MailError(
                f"SMTP delivery through {self._settings.smtp_host}:{self._port} "
                f"failed with {type(error).__name__}"
            ) from error

    def _build_message(self, mail: Mail) -> EmailMessage:
        sender_domain = parseaddr(self._settings.mail_from)[1].rpartition("@")[2]
        message = EmailMessage()
        message["From"] = self._settings.mail_from
        message["To"] = mail.to
        message["Subject"] = " ".join(mail.subject.split())
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender_domain)
        message.set_content(mail.text, cte="quoted-printable")
        if mail.html is not None:
            message.add_alternative(mail.html, subtype="html", cte="quoted-printable")
        return message

    def _deliver_message(self, message: EmailMessage) -> None:
        settings = self._settings
        with self._open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=self._tls_context)
            if settings.smtp_username and settings.smtp_password:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        host = self._settings.smtp_host
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                host, self._port, timeout=SMTP_TIMEOUT_SECONDS, context=self._tls_context
            )
        return smtplib.SMTP(host, self._port, timeout=SMTP_TIMEOUT_SECONDS)
