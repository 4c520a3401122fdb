"""One JSON object per line on standard output, from structlog and from the libraries' loggers."""

import logging
import sys

import structlog
from structlog.typing import Processor

from nods.settings import Settings

COMMON_PROCESSORS: list[Processor] = [
    structlog.contextvars.merge_contextvars,
    structlog.processors.add_log_level,
    structlog.processors.TimeStamper(fmt="iso"),
    structlog.processors.format_exc_info,
]


def has_no_websocket_url(record: logging.LogRecord) -> bool:
    return '"WebSocket %s"' not in str(record.msg)


def configure_logging(settings: Settings) -> None:
    """Call after uvicorn has configured its own loggers, as it has when it imports the app."""
    level = logging.getLevelNamesMapping()[settings.log_level]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*COMMON_PROCESSORS, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )

    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[*COMMON_PROCESSORS, structlog.stdlib.add_logger_name],
            processors=[structlog.stdlib.ProcessorFormatter.remove_processors_meta, renderer],
        )
    )
    # Below these levels, libraries log URLs and WebSocket frames, which contain tokens.
    logging.basicConfig(handlers=[handler], level=max(level, logging.WARNING), force=True)
    logging.getLogger("uvicorn.error").setLevel(max(level, logging.INFO))
    logging.getLogger("uvicorn.error").addFilter(has_no_websocket_url)
    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    # Its lines contain raw paths. RequestLogMiddleware logs route templates instead.
    logging.getLogger("uvicorn.access").handlers.clear()
    logging.getLogger("uvicorn.access").propagate = False
    logging.captureWarnings(True)
