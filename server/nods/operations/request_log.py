from http import HTTPMethod
from secrets import token_hex
from time import perf_counter

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from nods.operations.metrics import record_request

KNOWN_METHODS = frozenset(HTTPMethod)


class RequestLogMiddleware:
    """Gives each request an id, and records it in the log and the metrics.

    Only the route's template is recorded, since paths and query strings contain tokens.
    """

    def __init__(self, app: ASGIApp, *, is_metrics_enabled: bool) -> None:
        self._app = app
        self._is_metrics_enabled = is_metrics_enabled
        self._logger = structlog.get_logger().bind()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request_id = token_hex(8)
        # Not unbound afterwards: uvicorn logs an unhandled exception later in the same task.
        structlog.contextvars.bind_contextvars(request_id=request_id)
        status_code = 500
        start_time = perf_counter()

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            self._record(scope, status_code, perf_counter() - start_time)

    def _record(self, scope: Scope, status_code: int, duration_seconds: float) -> None:
        method = scope["method"] if scope["method"] in KNOWN_METHODS else "other"
        route = scope["route"].path if "route" in scope else "other"
        self._logger.info(
            "request",
            method=method,
            route=route,
            status=status_code,
            duration_ms=round(duration_seconds * 1000, 1),
        )
        if self._is_metrics_enabled:
            record_request(method, route, status_code, duration_seconds)
