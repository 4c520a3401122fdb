"""The text and data of each kind of notification."""

from dataclasses import dataclass
from typing import Literal
from uuid import UUID

NotificationKind = Literal["gift_received", "request_received", "request_declined"]


@dataclass(frozen=True, slots=True)
class Notification:
    kind: NotificationKind
    group_id: UUID
    # The gift for gift_received, and the request otherwise.
    subject_id: UUID
    title: str
    message: str

    @property
    def data(self) -> dict[str, str]:
        """What the app needs to open the subject."""
        subject_key = "giftId" if self.kind == "gift_received" else "requestId"
        return {"kind": self.kind, "groupId": str(self.group_id), subject_key: str(self.subject_id)}


TITLE_TEMPLATES: dict[NotificationKind, str] = {
    "gift_received": "{sender_name} gave you {amount}N",
    "request_received": "{sender_name} asked you for {amount}N",
    "request_declined": "{sender_name} declined your request for {amount}N",
}


def build_notification(
    kind: NotificationKind,
    *,
    group_id: UUID,
    subject_id: UUID,
    sender_name: str,
    amount: int,
    reason: str,
) -> Notification:
    title = TITLE_TEMPLATES[kind].format(sender_name=sender_name, amount=amount)
    return Notification(kind, group_id, subject_id, title, " ".join(reason.split()))
