"""What every view shares: the fake's state, error responses and pagination."""

import math
from collections.abc import Sequence
from typing import NoReturn, TypeVar
from urllib.parse import urlencode

from flask import abort, current_app, make_response, request

from dev.fake_discogs.payloads import JsonObject
from dev.fake_discogs.state import FakeDiscogs

EXTENSION_NAME = "fake_discogs"
DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 100

Row = TypeVar("Row")


def get_fake() -> FakeDiscogs:
    fake: FakeDiscogs = current_app.extensions[EXTENSION_NAME]
    return fake


def abort_with_message(status: int, message: str) -> NoReturn:
    abort(make_response({"message": message}, status))


def get_page_number() -> int:
    return request.args.get("page", 1, type=int)


def paginate_rows(rows: Sequence[Row]) -> tuple[Sequence[Row], JsonObject]:
    """Return the requested page of rows and its pagination object."""
    page = get_page_number()
    requested_size = request.args.get("per_page", DEFAULT_PAGE_SIZE, type=int)
    page_size = max(1, min(requested_size, MAX_PAGE_SIZE))
    page_count = max(1, math.ceil(len(rows) / page_size))
    if not 1 <= page <= page_count:
        abort_with_message(404, f"Page {page} is outside of valid range [1, {page_count}].")
    linked_pages = {
        **({"first": 1, "prev": page - 1} if page > 1 else {}),
        **({"next": page + 1, "last": page_count} if page < page_count else {}),
    }
    pagination = {
        "page": page,
        "pages": page_count,
        "per_page": page_size,
        "items": len(rows),
        "urls": {
            name: f"{request.base_url}?{urlencode({**request.args.to_dict(), 'page': number})}"
            for name, number in linked_pages.items()
        },
    }
    return rows[(page - 1) * page_size : page * page_size], pagination
