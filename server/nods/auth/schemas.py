from uuid import UUID

from pydantic import Field

from nods.schemas import Email, Schema
from nods.users.schemas import Me


class RequestCodeBody(Schema):
    email: Email


class CodeResponse(Schema):
    challenge_id: UUID
    resend_after_seconds: int
    expires_in_seconds: int


class VerifyCodeBody(Schema):
    challenge_id: UUID
    code: str = Field(max_length=64, description="Six digits; whitespace is ignored.")


class SignInResponse(Schema):
    token: str
    user: Me
