import asyncio
import socket
from email import message_from_bytes, policy
from socketserver import StreamRequestHandler, TCPServer
from threading import Thread

import pytest
from fastapi.testclient import TestClient

from dev.fakes import FakeClock
from nods.app import create_app
from nods.mail import Mail, MailError, SmtpMailer
from tests.helpers import assert_error, build_settings, get_json


class SmtpHandler(StreamRequestHandler):
    """Accepts every message, and offers no extension such as STARTTLS."""

    def handle(self):
        self.wfile.write(b"220 Ready\r\n")
        for line in self.rfile:
            command = line[:4].upper()
            if command == b"DATA":
                self.wfile.write(b"354 Continue\r\n")
                content = b"".join(iter(self.rfile.readline, b".\r\n"))
                self.server.messages.append(message_from_bytes(content, policy=policy.default))
            self.wfile.write(b"221 Closing\r\n" if command == b"QUIT" else b"250 OK\r\n")


@pytest.fixture
def smtp_server():
    with TCPServer(("127.0.0.1", 0), SmtpHandler) as server:
        server.messages = []
        server.port = server.server_address[1]
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()


def send_mail(port, *, subject="Hello", smtp_security="none"):
    settings = build_settings("postgresql://unused", smtp_port=port, smtp_security=smtp_security)
    asyncio.run(SmtpMailer(settings).send(Mail("ann@example.com", subject, "Text")))


def test_code_sent_through_smtp_signs_in(api, database_url, smtp_server):
    settings = build_settings(database_url, smtp_port=smtp_server.port, smtp_security="none")
    app = create_app(settings, clock=FakeClock(), mailer=SmtpMailer(settings), push_gateway=None)
    with TestClient(app) as client:
        challenge = get_json(client.post("/auth/code", json={"email": "ann@example.com"}))
        [message] = smtp_server.messages
        code = message.get_body(["plain"]).get_content().split()[3]

        response = client.post(
            "/auth/verify", json={"challengeId": challenge["challengeId"], "code": code}
        )

    assert get_json(response)["user"]["email"] == message["To"] == "ann@example.com"
    assert code in message.get_body(["html"]).get_content()


@pytest.mark.parametrize("email", ["=?utf-8?q?bo?=@example.com", "=?utf-8?q?a=0ab?=@example.com"])
def test_address_that_a_mail_header_would_decode_is_rejected(api, email):
    assert_error(api.client.post("/auth/code", json={"email": email}), 422, "invalid_email")


def test_line_break_in_subject_adds_no_header(smtp_server):
    send_mail(smtp_server.port, subject="Café\r\nBcc: bo@example.com")

    [message] = smtp_server.messages
    assert (message["Subject"], message["Bcc"]) == ("Café Bcc: bo@example.com", None)


def test_starttls_does_not_fall_back_to_plain_text(smtp_server):
    with pytest.raises(MailError, match="SMTPNotSupportedError"):
        send_mail(smtp_server.port, smtp_security="starttls")

    assert smtp_server.messages == []


def test_refused_connection_raises_mail_error():
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))

        with pytest.raises(MailError, match=r"through 127\.0\.0\.1"):
            send_mail(closed_socket.getsockname()[1])
