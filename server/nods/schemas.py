from typing import Annotated, Generic, TypeVar

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, BaseModel, ConfigDict, Field, GetPydanticSchema
from pydantic.alias_generators import to_camel
from pydantic_core import core_schema

from nods.errors import InvalidInputError
from nods.text import WHITESPACE, normalize_text

MAX_EMAIL_LENGTH = 254

ItemT = TypeVar("ItemT")


class Schema(BaseModel):
    """Base of request and response bodies: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
    )


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


class ErrorResponse(Schema):
    detail: str = Field(description="One sentence, in the user's words if a user can cause it.")
    code: str = Field(description="A stable snake_case identifier of the error.")


def constrain_text(
    label: str, *, min_length: int, max_length: int, allow_line_breaks: bool = False
) -> GetPydanticSchema:
    """Build `Annotated` metadata that applies normalize_text and publishes its limits."""

    def validate_text(value: object) -> object:
        if not isinstance(value, str):
            return value
        return normalize_text(
            value,
            label=label,
            min_length=min_length,
            max_length=max_length,
            allow_line_breaks=allow_line_breaks,
        )

    schema = core_schema.no_info_before_validator_function(
        validate_text, core_schema.str_schema(min_length=min_length, max_length=max_length)
    )
    return GetPydanticSchema(lambda source_type, handler: schema.copy())


def normalize_email(email: str) -> str:
    """Return `email` trimmed and in lower case, or raise InvalidInputError."""
    error = InvalidInputError("Enter a valid email address.", code="invalid_email")
    email = email.strip(WHITESPACE).lower()
    # A mail header decodes "=?" as an RFC 2047 encoded word, which would change the recipient.
    if len(email) > MAX_EMAIL_LENGTH or "=?" in email:
        raise error
    try:
        address = validate_email(email, check_deliverability=False, test_environment=True)
    except EmailNotValidError as cause:
        raise error from cause
    return address.ascii_email or address.normalized


Email = Annotated[
    str,
    AfterValidator(normalize_email),
    Field(json_schema_extra={"format": "email", "maxLength": MAX_EMAIL_LENGTH}),
]
