"""Structured logs: one JSON object per line, with the request id."""

import logging
import re
import secrets
import time
import traceback
from datetime import UTC, datetime

import orjson
from flask import Flask, Response, g, has_request_context, request

REQUEST_ID_HEADER = "X-Request-Id"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{8,64}")

request_logger = logging.getLogger("footing.requests")


class JsonFormatter(logging.Formatter):
    """Formats a record, and the mapping passed as `extra={"fields": ...}`, as JSON."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            **getattr(record, "fields", {}),
        }
        if has_request_context():
            entry["request_id"] = g.get("request_id")
        if record.exc_info and record.exc_info[1]:
            entry["exception"] = _describe_exception(record.exc_info[1])
        return orjson.dumps(entry).decode()


def configure_logging(level: int | str = logging.INFO) -> None:
    """Write the process's logs to standard error. An entry point calls this once."""
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=level, handlers=[handler], force=True)


def init_request_logging(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_log_request)


def _describe_exception(error: BaseException) -> dict[str, object]:
    """Describe `error` without its message, in which PostgreSQL can quote a user's text."""
    return {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "sqlstate": getattr(error, "sqlstate", None),
        "stack": [
            f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
        "cause": _describe_exception(error.__cause__) if error.__cause__ else None,
    }


def _start_request() -> None:
    proxy_request_id = request.headers.get(REQUEST_ID_HEADER, "")
    is_valid = REQUEST_ID_PATTERN.fullmatch(proxy_request_id)
    g.request_id = proxy_request_id if is_valid else secrets.token_hex(8)
    g.request_start_time = time.perf_counter()


def _log_request(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    fields = {
        "method": request.method,
        # The route pattern, unlike the URL, contains no client input.
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.request_start_time) * 1000, 1),
    }
    request_logger.info("Request completed.", extra={"fields": fields})
    return response
