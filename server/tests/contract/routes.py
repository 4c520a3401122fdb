"""Every HTTP route: a valid request, and the status that each kind of caller gets for it.

Strings are templates for the values that the `dataset` fixture holds for the caller.
"""

from dataclasses import dataclass, field

CALLERS = ("signed_out", "non_member", "former_member", "member", "admin")

PUBLIC = (200, 200, 200, 200, 200)
SIGNED_IN = (401, 200, 200, 200, 200)
SIGNED_IN_NO_CONTENT = (401, 204, 204, 204, 204)
MEMBERS = (401, 404, 404, 200, 200)
ADMINS = (401, 404, 404, 403, 200)
ADMINS_NO_CONTENT = (401, 404, 404, 403, 204)


@dataclass(frozen=True)
class Route:
    name: str
    expected_statuses: tuple[int, ...]
    json: dict | None = None
    query: dict = field(default_factory=dict)
    headers: dict = field(default_factory=dict)
    form: dict | None = None
    # Values for path parameters that are not the dataset's value of the same name.
    path_values: dict = field(default_factory=dict)
    has_photo: bool = False


GROUP = "/groups/{group_id}"
REGISTRATIONS = "/wallet/v1/devices/{device_id}/registrations/{pass_type}"
KEY = {"Idempotency-Key": "key-{caller}"}
PASS_AUTHORIZATION = {"Authorization": "ApplePass {pass_token}"}
DOWNLOAD = {"token": "{download_token}"}
THANKS = {"groupId": "{group_id}", "amount": 1, "reason": "Covered my shift"}
WRONG_CODE = {"challengeId": "{challenge_id}", "code": "wrong"}

ROUTES = [
    # Sign-in
    Route("POST /auth/code", PUBLIC, {"email": "{caller}@example.com"}),
    Route("POST /auth/verify", (422,) * 5, WRONG_CODE),
    Route("POST /auth/sign-out", SIGNED_IN_NO_CONTENT),
    Route("POST /auth/sign-out-everywhere", SIGNED_IN_NO_CONTENT),
    Route("POST /auth/device-credentials", SIGNED_IN),
    Route("POST /auth/device-credentials/verify", PUBLIC, {"credential": "{credential}"}),
    Route("POST /auth/device-credentials/revoke", (204,) * 5, {"id": "{credential_id}"}),
    # Account
    Route("GET /me", SIGNED_IN),
    Route(
        "PATCH /me", SIGNED_IN, {"displayName": "Sam", "appLock": True, "celebratedTier": "Member"}
    ),
    Route("DELETE /me", SIGNED_IN_NO_CONTENT),
    Route("PUT /me/photo", SIGNED_IN, has_photo=True),
    Route("DELETE /me/photo", SIGNED_IN),
    Route("GET /photos/{photo_id}", PUBLIC),
    Route("GET /me/blocks", SIGNED_IN),
    Route("PUT /me/blocks/{user_id}", (401, 404, 204, 204, 204)),
    Route("DELETE /me/blocks/{user_id}", SIGNED_IN_NO_CONTENT),
    Route(
        "PUT /me/push-token",
        SIGNED_IN_NO_CONTENT,
        {"deviceId": "phone-{caller}", "token": "push-{caller}", "platform": "ios"},
    ),
    Route("GET /me/notification-settings", SIGNED_IN),
    Route(
        "PATCH /me/notification-settings",
        SIGNED_IN,
        {"giftReceived": False, "requestReceived": False, "requestDeclined": False},
    ),
    # Groups
    Route("GET /groups", SIGNED_IN),
    Route("POST /groups", SIGNED_IN, {"name": "Flat 4B", "timeZone": "UTC"}),
    Route(f"GET {GROUP}", MEMBERS),
    Route(f"PATCH {GROUP}", ADMINS, {"name": "Pier", "timeZone": "UTC", "invitesAdminOnly": False}),
    Route(f"DELETE {GROUP}", ADMINS_NO_CONTENT, query={"confirmName": "Harbour Café"}),
    Route(f"PUT {GROUP}/mute", (401, 404, 404, 204, 204), {"isMuted": True}),
    Route(f"GET {GROUP}/members", MEMBERS),
    Route(f"GET {GROUP}/members/{{user_id}}", MEMBERS),
    Route(f"PATCH {GROUP}/members/{{user_id}}", ADMINS, {"role": "admin"}),
    Route(f"DELETE {GROUP}/members/{{user_id}}", ADMINS_NO_CONTENT),
    # Gifts
    Route(
        f"GET {GROUP}/feed",
        MEMBERS,
        query={"cursor": "", "searchText": "shift", "direction": "given", "userId": "{user_id}"},
    ),
    Route(f"GET {GROUP}/tags", MEMBERS),
    Route(f"GET {GROUP}/export", MEMBERS),
    Route("POST /gifts", MEMBERS, THANKS | {"toUserId": "{user_id}"}, headers=KEY),
    Route("POST /gifts/batch", MEMBERS, THANKS | {"toUserIds": ["{user_id}"]}, headers=KEY),
    Route("GET /gifts", SIGNED_IN, query={"idempotencyKey": "key-{caller}"}),
    Route("GET /gifts/{gift_id}", MEMBERS),
    Route("POST /gifts/{gift_id}/reactions", MEMBERS, {"emoji": "🎉", "hasReacted": True}),
    # Requests
    Route("GET /requests", SIGNED_IN, query={"direction": "incoming", "cursor": ""}),
    Route("POST /requests", MEMBERS, THANKS | {"toUserId": "{user_id}"}),
    Route("GET /requests/{request_id}", MEMBERS),
    Route("POST /requests/{request_id}/pay", MEMBERS, {"reason": "Gladly"}, headers=KEY),
    Route("POST /requests/{request_id}/decline", MEMBERS),
    Route(
        "POST /requests/{request_id}/cancel",
        MEMBERS,
        path_values={"request_id": "{outgoing_request_id}"},
    ),
    # Invites
    Route(
        "POST /invites",
        MEMBERS,
        {
            "groupId": "{group_id}",
            "email": "sam@example.com",
            "reusable": False,
            "reusePending": False,
        },
    ),
    Route("GET /invites/{token}", PUBLIC),
    Route("POST /invites/{token}/accept", SIGNED_IN),
    Route(f"GET {GROUP}/invites", MEMBERS),
    Route(f"POST {GROUP}/invites/{{invite_id}}/resend", MEMBERS),
    Route(f"POST {GROUP}/invites/{{invite_id}}/cancel", MEMBERS),
    # Rankings and insights
    Route(f"GET {GROUP}/leaderboard", MEMBERS, query={"period": "week"}),
    Route(f"POST {GROUP}/leaderboard", ADMINS, {"leaderboardOn": False}),
    Route(f"GET {GROUP}/titles", MEMBERS, query={"weekStart": "2027-01-04"}),
    Route(f"GET {GROUP}/recap", MEMBERS),
    # Reports
    Route(
        "POST /reports",
        MEMBERS,
        {"groupId": "{group_id}", "targetType": "gift", "targetId": "{gift_id}", "comment": "Rude"},
    ),
    Route(f"GET {GROUP}/reports", ADMINS),
    Route(f"POST {GROUP}/reports/{{report_id}}/resolve", ADMINS, {"action": "dismiss"}),
    # Wallet
    Route(f"POST {GROUP}/wallet-pass", MEMBERS),
    Route("GET /wallet/downloads/{token}/card.pkpass", PUBLIC, path_values=DOWNLOAD),
    Route("GET /wallet/downloads/{token}/card.png", PUBLIC, path_values=DOWNLOAD),
    Route(f"POST {REGISTRATIONS}/{{serial_number}}", (201,) * 5, headers=PASS_AUTHORIZATION),
    Route(f"DELETE {REGISTRATIONS}/{{serial_number}}", PUBLIC, headers=PASS_AUTHORIZATION),
    Route(f"GET {REGISTRATIONS}", (204,) * 5, query={"passesUpdatedSince": "0"}),
    Route("GET /wallet/v1/passes/{pass_type}/{serial_number}", PUBLIC, headers=PASS_AUTHORIZATION),
    Route("POST /wallet/v1/log", PUBLIC, {"logs": ["Update failed"]}),
    # Pages
    Route("GET /", PUBLIC),
    Route("GET /help", PUBLIC),
    Route("GET /terms", PUBLIC),
    Route("GET /privacy", PUBLIC),
    Route("GET /invite/{token}", PUBLIC),
    Route("GET /give/{group_id}/{user_id}", PUBLIC),
    Route("GET /give/{malformed_path}", (404,) * 5, path_values={"malformed_path": "cut-off"}),
    Route("GET /delete-account", PUBLIC),
    Route("POST /delete-account", PUBLIC, form={"email": "{caller}@example.com"}),
    Route("POST /delete-account/confirm", (422,) * 5, form=WRONG_CODE),
    Route("GET /.well-known/apple-app-site-association", PUBLIC),
    Route("GET /.well-known/assetlinks.json", PUBLIC),
    # Operations
    Route("GET /service-info", PUBLIC),
    Route("GET /openapi.json", PUBLIC),
    Route("GET /healthz", PUBLIC),
    Route("GET /readyz", PUBLIC),
    Route("GET /metrics", (404,) * 5),
]
