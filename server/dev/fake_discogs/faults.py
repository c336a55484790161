"""Failures that tests inject, and the request log that they are matched against."""

from dataclasses import dataclass, field
from threading import Event
from typing import Literal
from uuid import uuid4

Endpoint = Literal[
    "request_token",
    "access_token",
    "identity",
    "fields",
    "collection",
    "search",
    "release",
    "price",
]

# A stalled request is released after this long, so that a failed test leaks no thread.
MAX_STALL_SECONDS = 300


@dataclass
class LoggedRequest:
    endpoint: str
    # The account whose access token signed the request; None for the server's own credentials.
    username: str | None = None
    release_id: int | None = None
    page: int | None = None
    # The q or barcode parameter of a search.
    query: str | None = None
    # None until the response is sent.
    status: int | None = None


@dataclass(kw_only=True)
class RequestFilter:
    """Selects requests; an attribute that is None matches any value."""

    endpoint: Endpoint | None = None
    username: str | None = None
    release_id: int | None = None
    page: int | None = None
    query: str | None = None

    def matches(self, request: LoggedRequest) -> bool:
        return all(
            getattr(self, name) in (None, getattr(request, name))
            for name in ("endpoint", "username", "release_id", "page", "query")
        )


@dataclass(kw_only=True)
class Fault(RequestFilter):
    """Delays the requests that it matches, answers them with an error, or both."""

    status: int | None = None
    message: str | None = None
    retry_after_seconds: int | None = None
    delay_seconds: float = 0
    # Holds each request until the fault is removed.
    stall: bool = False
    # How many more requests it applies to; None for all.
    count: int | None = None
    id: str = field(default_factory=lambda: uuid4().hex)
    removed: Event = field(default_factory=Event, repr=False)

    def delay_request(self) -> None:
        self.removed.wait(MAX_STALL_SECONDS if self.stall else self.delay_seconds)
