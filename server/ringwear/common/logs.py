"""Log lines carry a request id, and never what a user wrote or holds."""

import logging
import re
import time
import traceback
import uuid
from contextvars import ContextVar
from typing import Any

from django.http import HttpRequest, HttpResponse
from django.utils.deprecation import MiddlewareMixin

REQUEST_ID_HEADER = "X-Request-ID"
VALID_REQUEST_ID = re.compile(r"[A-Za-z0-9-]{8,64}")

request_id: ContextVar[str] = ContextVar("request_id", default="-")
access_logger = logging.getLogger("ringwear.access")


class RequestLogMiddleware(MiddlewareMixin):
    """Logs each request by its route, because a path or query can hold a secret or a search."""

    def process_request(self, request: HttpRequest) -> None:
        proxy_id = request.headers.get(REQUEST_ID_HEADER, "")
        request_id.set(proxy_id if VALID_REQUEST_ID.fullmatch(proxy_id) else uuid.uuid4().hex)
        request.META["start_time"] = time.perf_counter()

    def process_response(self, request: HttpRequest, response: HttpResponse) -> HttpResponse:
        route = request.resolver_match.route if request.resolver_match else "?"
        duration_ms = (time.perf_counter() - request.META["start_time"]) * 1000
        access_logger.info(
            "%s /%s %d %.0f ms", request.method, route, response.status_code, duration_ms
        )
        response[REQUEST_ID_HEADER] = request_id.get()
        return response


class PrivateFormatter(logging.Formatter):
    """Omits exception messages, in which drivers quote row values and mail recipients."""

    def format(self, record: logging.LogRecord) -> str:
        record = logging.makeLogRecord(vars(record) | {"request_id": request_id.get()})
        record.exc_text = None
        if record.exc_info and isinstance(record.args, dict):
            # Celery repeats the exception, as `exc`, in the message about a failed task.
            record.args = {**record.args, "exc": "the exception below"}
        return super().format(record)

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        sections = []
        error = exc_info[1]
        while error:
            frames = "".join(traceback.format_tb(error.__traceback__))
            sections.append(f"{frames}{type(error).__module__}.{type(error).__qualname__}")
            error = error.__cause__
        return "\ncaused by\n".join(sections)
