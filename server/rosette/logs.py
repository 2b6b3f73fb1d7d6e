"""Structured logs: one JSON object per line on standard error."""

import logging
import time

from flask import Flask, Response, g, request
from pythonjsonlogger.json import JsonFormatter

logger = logging.getLogger(__name__)


def configure_json_logging(level: str) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter("%(levelname)s %(name)s %(message)s", timestamp=True))
    logging.basicConfig(level=level, handlers=[handler], force=True)


def init_request_logging(app: Flask) -> None:
    """Log the route's rule, not its URL, which may hold a user's search text."""

    @app.before_request
    def start_timer() -> None:
        g.start_time = time.perf_counter()

    @app.after_request
    def log_request(response: Response) -> Response:
        logger.info(
            "Request completed",
            extra={
                "method": request.method,
                "route": str(request.url_rule),
                "status": response.status_code,
                "duration_ms": round((time.perf_counter() - g.start_time) * 1000, 1),
            },
        )
        return response
