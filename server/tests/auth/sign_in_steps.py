from dataclasses import dataclass

from fastapi.testclient import TestClient

from dev.fakes import extract_code
from tests.helpers import get_json

EMAIL = "ann@example.com"
ADDRESS = "192.0.2.1"


@dataclass
class SentChallenge:
    id: str
    code: str

    @property
    def wrong_code(self):
        return f"{(int(self.code) + 1) % 1_000_000:06}"


def request_code(api, email=EMAIL, address=ADDRESS):
    client = TestClient(api.client.app, client=(address, 50000))
    # Reuse the running app's event loop, which its connection pools are bound to.
    client.portal = api.client.portal
    return client.post("/auth/code", json={"email": email})


def start_challenge(api, email=EMAIL, address=ADDRESS):
    challenge_id = get_json(request_code(api, email, address))["challengeId"]
    return SentChallenge(challenge_id, extract_code(api.mailer.sent[-1]))


def verify_code(api, challenge_id, code):
    return api.client.post("/auth/verify", json={"challengeId": challenge_id, "code": code})


def sign_in(api, email=EMAIL):
    challenge = start_challenge(api, email)
    return get_json(verify_code(api, challenge.id, challenge.code))
