import reprlib
from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from starlette.exceptions import HTTPException

from nods.connection_pool import UNAVAILABLE_ERRORS
from nods.errors import ApiError, InvalidInputError, NotFoundError, ServiceUnavailableError

logger = structlog.get_logger()

SECRET_PARAMETERS = {"code", "credential", "token", "pushToken", "signature", "authorization"}


def build_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(
        {"detail": error.detail, "code": error.code}, error.status_code, error.headers
    )


def convert_validation_error(error: dict[str, Any]) -> ApiError:
    """Convert one pydantic error. A path parameter that cannot be parsed identifies nothing."""
    location = error["loc"]
    cause = error.get("ctx", {}).get("error")
    if isinstance(cause, ApiError):
        return cause
    parameter = ".".join(ascii(part).strip("'") for part in location)
    value = error.get("input")
    # A container is never echoed, since it can hold a secret under another name.
    if isinstance(value, str | int | float) and SECRET_PARAMETERS.isdisjoint(location):
        parameter += f"={reprlib.repr(value)}" if location != ("body",) else ""
    message = error["msg"].encode(errors="replace").decode()
    detail = f"Invalid {parameter}: {message}."
    if location[0] == "path":
        return NotFoundError(detail, code="not_found")
    return InvalidInputError(detail, code="invalid_request")


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return build_error_response(convert_validation_error(error.errors()[0]))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
        content = {"detail": error.detail, "code": HTTPStatus(error.status_code).name.lower()}
        return JSONResponse(content, error.status_code, error.headers)

    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        cause = error.orig if isinstance(error, DBAPIError) else error
        logger.warning("database_unavailable", error=repr(cause))
        return build_error_response(ServiceUnavailableError())

    for error_class in UNAVAILABLE_ERRORS:
        app.add_exception_handler(error_class, handle_database_error)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        return build_error_response(
            ApiError("Something went wrong on our side, so please try again.", code="server_error")
        )
