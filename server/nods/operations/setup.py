from fastapi import FastAPI
from starlette.middleware.errors import ServerErrorMiddleware

from nods.operations.body_limit import BodyLimitError, BodyLimitMiddleware, handle_body_limit_error
from nods.operations.logs import configure_logging
from nods.operations.metrics import check_metrics_directory
from nods.operations.request_log import RequestLogMiddleware
from nods.settings import Settings


def install_operations(app: FastAPI, settings: Settings) -> None:
    """Configure logging and add the ASGI middleware."""
    configure_logging(settings)
    is_metrics_enabled = settings.metrics_token is not None
    if is_metrics_enabled:
        check_metrics_directory()
    app.add_exception_handler(BodyLimitError, handle_body_limit_error)
    app.add_middleware(BodyLimitMiddleware)
    # FastAPI's own instance is outermost, so a 500 sent from there would have no request id.
    app.add_middleware(ServerErrorMiddleware, handler=app.exception_handlers[Exception])
    app.add_middleware(RequestLogMiddleware, is_metrics_enabled=is_metrics_enabled)
