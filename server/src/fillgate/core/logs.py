"""One JSON object per log line. No line holds a query string, a header or a body."""

import logging.config
from time import perf_counter
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

REQUEST_ID_HEADER = "X-Request-ID"

logger = logging.getLogger("fillgate.requests")


def configure_logging(level: str) -> None:
    formatter = {
        "()": structlog.stdlib.ProcessorFormatter,
        "processors": [
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.ExtraAdder(["method", "path", "status", "duration_ms"]),
            structlog.processors.format_exc_info,
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.JSONRenderer(ensure_ascii=False),
        ],
    }
    loggers = {name: {"handlers": ["json"], "level": level} for name in ("fillgate", "uvicorn", "arq")}
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"json": formatter},
            "handlers": {"json": {"class": "logging.StreamHandler", "formatter": "json"}},
            # uvicorn's access log includes the query string, which holds search text and scanned codes.
            "loggers": loggers | {"uvicorn.access": {"handlers": [], "propagate": False}},
        }
    )


class RequestLogMiddleware:
    """Gives each request an id, which its log lines and its response carry, and logs its outcome."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = perf_counter()
        status = 500

        async def send_message(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message).append(REQUEST_ID_HEADER, request_id)
            await send(message)

        try:
            await self.app(scope, receive, send_message)
        finally:
            duration_ms = round((perf_counter() - start_time) * 1000, 1)
            fields = {"method": scope["method"], "path": scope["path"], "status": status, "duration_ms": duration_ms}
            logger.info("request", extra=fields)
