from typing import Annotated

from pydantic import StrictBool, StringConstraints

from nods.notifications.gateway import Platform
from nods.schemas import Schema

VISIBLE_ASCII_PATTERN = r"^[\x21-\x7e]+$"


class RegisterPushTokenBody(Schema):
    device_id: Annotated[str, StringConstraints(max_length=128, pattern=VISIBLE_ASCII_PATTERN)]
    token: Annotated[str, StringConstraints(max_length=1024, pattern=VISIBLE_ASCII_PATTERN)]
    platform: Platform


class NotificationSettings(Schema):
    gift_received: bool
    request_received: bool
    request_declined: bool


class UpdateNotificationSettingsBody(Schema):
    gift_received: StrictBool | None = None
    request_received: StrictBool | None = None
    request_declined: StrictBool | None = None


class SetMutedBody(Schema):
    is_muted: StrictBool
