from dataclasses import dataclass
from typing import Literal, Protocol

Platform = Literal["ios", "android"]


@dataclass(frozen=True)
class PushMessage:
    """One notification for one device. `data` has the camelCase keys that the app reads."""

    token: str
    platform: Platform
    title: str
    message: str
    data: dict[str, str]


class PushDeliveryError(Exception):
    """The message was not delivered."""


class InvalidPushTokenError(PushDeliveryError):
    """The platform no longer accepts the token, typically because the app was uninstalled."""


class PushGateway(Protocol):
    async def send(self, message: PushMessage) -> None:
        """Deliver `message`, or raise PushDeliveryError."""
