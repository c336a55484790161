"""Refuses an oversized request from its headers, because Django spools a body before any view."""

import json
from collections.abc import Awaitable, Callable
from http import HTTPStatus
from typing import Any

AsgiApplication = Callable[[Any, Any, Any], Awaitable[None]]

MEGABYTE = 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 64 * 1024
DEFAULT_MAX_BODY_BYTES = 2 * MEGABYTE
MAX_BODY_BYTES_BY_PATH = {
    "/media": 15 * MEGABYTE + MULTIPART_OVERHEAD_BYTES,
    "/imports": 20 * MEGABYTE + MULTIPART_OVERHEAD_BYTES,
}


def limit_body_size(application: AsgiApplication) -> AsgiApplication:
    async def handle_request(scope: Any, receive: Any, send: Any) -> None:
        headers = dict(scope.get("headers", []))
        max_bytes = MAX_BODY_BYTES_BY_PATH.get(scope.get("path"), DEFAULT_MAX_BODY_BYTES)
        if b"transfer-encoding" in headers:
            detail = "A request with a body must state its Content-Length."
            await send_error(send, HTTPStatus.LENGTH_REQUIRED, "length_required", detail)
        elif int(headers.get(b"content-length", 0)) > max_bytes:
            detail = f"The request body exceeds {max_bytes // MEGABYTE} MB."
            await send_error(send, HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "body_too_large", detail)
        else:
            await application(scope, receive, send)

    return handle_request


async def send_error(send: Any, status: int, code: str, detail: str) -> None:
    headers = [(b"content-type", b"application/json")]
    body = json.dumps({"code": code, "detail": detail, "fields": {}}).encode()
    await send({"type": "http.response.start", "status": status, "headers": headers})
    await send({"type": "http.response.body", "body": body})
