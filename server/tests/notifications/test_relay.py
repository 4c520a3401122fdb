"""RelayPushGateway against a loopback HTTP server that answers as gorush does."""

import asyncio
import json
from dataclasses import replace
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest

from nods.notifications.gateway import InvalidPushTokenError, PushDeliveryError, PushMessage
from nods.notifications.relay import RelayPushGateway

DATA = {"kind": "gift_received", "groupId": "group-id", "giftId": "gift-id"}
MESSAGE = PushMessage("device-token", "ios", "Zoë gave you 5N", "Thanks 🎉", DATA)


class RelayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"]))
        self.server.received_requests.append((self.path, json.loads(body)))
        self.send_response(self.server.status_code)
        self.end_headers()
        self.wfile.write(self.server.response_text.encode())

    def log_message(self, *arguments):
        pass


@pytest.fixture
def relay():
    with HTTPServer(("127.0.0.1", 0), RelayHandler) as server:
        server.received_requests = []
        server.status_code = 200
        server.response_text = json.dumps({"counts": 1, "logs": [], "success": "ok"})
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


def send_message(relay, message=MESSAGE):
    gateway = RelayPushGateway(
        relay_url=f"http://127.0.0.1:{relay.server_port}/", ios_bundle_id="app.nods.mobile"
    )
    asyncio.run(gateway.send(message))


def test_ios_data_is_a_body_object(relay):
    send_message(relay)

    notification = {
        "tokens": ["device-token"],
        "platform": 1,
        "title": "Zoë gave you 5N",
        "message": "Thanks 🎉",
        "topic": "app.nods.mobile",
        "data": {"body": DATA},
    }
    assert relay.received_requests == [("/api/push", {"notifications": [notification]})]


def test_android_data_is_a_json_string_beside_the_text(relay):
    send_message(relay, replace(MESSAGE, platform="android"))

    [(_, body)] = relay.received_requests
    [notification] = body["notifications"]
    assert notification["platform"] == 2
    assert notification["data"] == {
        "title": "Zoë gave you 5N",
        "message": "Thanks 🎉",
        "body": json.dumps(DATA),
    }


@pytest.mark.parametrize(
    ("reason", "expected_error"),
    [
        ("Unregistered", InvalidPushTokenError),
        ("BadDeviceToken", InvalidPushTokenError),
        ("Requested entity was not found.", InvalidPushTokenError),
        ("TooManyRequests", PushDeliveryError),
    ],
)
def test_failure_inside_an_ok_response_raises(relay, reason, expected_error):
    log_entry = {"type": "failed-push", "platform": "ios", "token": "*****", "error": reason}
    relay.response_text = json.dumps({"counts": 1, "logs": [log_entry], "success": "ok"})

    with pytest.raises(PushDeliveryError) as error:
        send_message(relay)

    assert error.type is expected_error


def test_error_status_raises(relay):
    relay.status_code = 502

    with pytest.raises(PushDeliveryError, match="status_code=502"):
        send_message(relay)


def test_unexpected_body_raises(relay):
    relay.response_text = "<html>"

    with pytest.raises(PushDeliveryError, match="not a gorush result"):
        send_message(relay)


def test_stopped_relay_raises(relay):
    relay.shutdown()
    relay.server_close()

    with pytest.raises(PushDeliveryError, match="ConnectError"):
        send_message(relay)
