"""Errors that become `{"detail", "code"}` responses. `detail` is one sentence."""


class ApiError(Exception):
    status_code = 500

    def __init__(self, detail: str, *, code: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(detail)
        self.detail = detail
        self.code = code
        self.headers = headers


class UnauthorizedError(ApiError):
    status_code = 401

    def __init__(
        self, detail: str = "Please sign in again.", *, code: str = "not_signed_in"
    ) -> None:
        super().__init__(detail, code=code, headers={"WWW-Authenticate": "Bearer"})


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError, ValueError):
    """Also a ValueError, so a pydantic validator can raise it and keep its `detail` and `code`."""

    status_code = 422


class InvalidCursorError(InvalidInputError):
    def __init__(self, cursor: str) -> None:
        super().__init__(
            f"Invalid cursor={cursor[:64]!r}: expected the nextCursor of a page.",
            code="invalid_cursor",
        )


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, detail: str, *, code: str, retry_after_seconds: int) -> None:
        super().__init__(detail, code=code, headers={"Retry-After": str(retry_after_seconds)})


class UnavailableError(ApiError):
    status_code = 503


class ServiceUnavailableError(UnavailableError):
    def __init__(self) -> None:
        super().__init__(
            "Nods is unavailable right now, so please try again in a moment.",
            code="service_unavailable",
            headers={"Retry-After": "5"},
        )
