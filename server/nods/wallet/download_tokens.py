"""Short-lived tokens that let a browser or a wallet fetch a card without a bearer header."""

from datetime import datetime, timedelta
from uuid import UUID

import jwt

from nods.auth.sessions import JWT_ALGORITHM
from nods.errors import NotFoundError
from nods.settings import Settings

TOKEN_LIFETIME = timedelta(minutes=5)
JWT_AUDIENCE = "nods:wallet-download"


class DownloadNotValidError(NotFoundError):
    def __init__(self) -> None:
        super().__init__(
            "This link no longer works, so please open your card in Nods and try again.",
            code="card_link_not_valid",
        )


def encode_download_token(serial_number: UUID, *, settings: Settings, now: datetime) -> str:
    claims = {"aud": JWT_AUDIENCE, "sub": str(serial_number), "exp": now + TOKEN_LIFETIME}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), JWT_ALGORITHM)


def decode_download_token(token: str, *, settings: Settings, now: datetime) -> UUID:
    """Return the pass's serial number. Expiry is checked against `now`, not the system clock."""
    try:
        claims = jwt.decode(
            token,
            settings.secret_key.get_secret_value(),
            [JWT_ALGORITHM],
            audience=JWT_AUDIENCE,
            options={"verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise DownloadNotValidError from error
    if claims["exp"] <= now.timestamp():
        raise DownloadNotValidError
    return UUID(claims["sub"])
