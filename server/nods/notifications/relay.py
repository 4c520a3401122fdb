"""A PushGateway that posts to the operator's relay, in the format of gorush."""

import json

import httpx
from pydantic import BaseModel, ValidationError

from nods.notifications.gateway import InvalidPushTokenError, PushDeliveryError, PushMessage

RELAY_TIMEOUT_SECONDS = 10
PLATFORM_CODES = {"ios": 1, "android": 2}
# The reasons that APNs and FCM give for a token that will never work again.
INVALID_TOKEN_REASONS = ("BadDeviceToken", "Unregistered", "Requested entity was not found")


class RelayLogEntry(BaseModel):
    error: str = ""


class RelayResponse(BaseModel):
    """The relay answers 200 even when delivery fails, and lists failures only in sync mode."""

    logs: list[RelayLogEntry] | None = None


class RelayPushGateway:
    def __init__(self, *, relay_url: str, ios_bundle_id: str) -> None:
        self._endpoint_url = f"{relay_url.rstrip('/')}/api/push"
        self._ios_bundle_id = ios_bundle_id
        # Built once, because loading the certificates blocks the event loop.
        self._ssl_context = httpx.create_ssl_context()

    async def send(self, message: PushMessage) -> None:
        body = {"notifications": [self._build_notification(message)]}
        try:
            async with httpx.AsyncClient(verify=self._ssl_context) as client:
                response = await client.post(
                    self._endpoint_url, json=body, timeout=RELAY_TIMEOUT_SECONDS
                )
        except httpx.HTTPError as error:
            raise PushDeliveryError(f"Relay request failed: {error!r}") from error
        if not response.is_success:
            raise PushDeliveryError(f"Relay answered status_code={response.status_code}")
        try:
            log_entries = RelayResponse.model_validate_json(response.content).logs or []
        except ValidationError as error:
            raise PushDeliveryError("Relay response body is not a gorush result") from error

        for entry in log_entries:
            if any(reason in entry.error for reason in INVALID_TOKEN_REASONS):
                raise InvalidPushTokenError(f"Relay rejected the token: error={entry.error!r}")
            if entry.error:
                raise PushDeliveryError(f"Relay could not deliver: error={entry.error!r}")

    def _build_notification(self, message: PushMessage) -> dict[str, object]:
        # One token per call, because the relay masks tokens in the failures that it reports.
        visible_text = {"title": message.title, "message": message.message}
        common_fields = {
            "tokens": [message.token],
            "platform": PLATFORM_CODES[message.platform],
            **visible_text,
        }
        # expo-notifications reads custom data from `body`: an object on iOS, a string on Android.
        if message.platform == "ios":
            return common_fields | {"topic": self._ios_bundle_id, "data": {"body": message.data}}
        return common_fields | {"data": visible_text | {"body": json.dumps(message.data)}}
