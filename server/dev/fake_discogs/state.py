"""The fake's in-memory state, and the methods that tests control it with."""

import time
from collections import Counter, deque
from dataclasses import replace
from pathlib import Path
from threading import Lock
from typing import Any
from uuid import uuid4

from dev.fake_discogs.accounts import Account, generate_built_in_accounts, load_recorded_account
from dev.fake_discogs.faults import Fault, LoggedRequest, RequestFilter
from dev.fake_discogs.payloads import JsonObject, build_price_suggestions
from dev.fake_discogs.tokens import AccessToken, RequestToken, build_access_token

DEFAULT_REQUESTS_PER_MINUTE = 60
RATE_WINDOW_SECONDS = 60
MAX_LOG_LENGTH = 100_000
SELLER_SETTINGS_MESSAGE = "You must fill out your seller settings first."


class FakeDiscogs:
    def __init__(
        self,
        url: str,
        requests_per_minute: int = DEFAULT_REQUESTS_PER_MINUTE,
        collection_path: Path | None = None,
    ) -> None:
        self.url = url
        self._initial_requests_per_minute = requests_per_minute
        self._collection_path = collection_path
        self._lock = Lock()
        self._faults: dict[str, Fault] = {}
        self.reset()

    def reset(self) -> None:
        """Restore the initial state and release stalled requests."""
        for fault_id in list(self._faults):
            self.remove_fault(fault_id)
        self.requests_per_minute = self._initial_requests_per_minute
        self.accounts = {
            account.username: replace(account, items=list(account.items))
            for account in generate_built_in_accounts(self.url)
        }
        self.request_tokens: dict[str, RequestToken] = {}
        self.token_generations: Counter[str] = Counter()
        self.price_overrides: dict[int, JsonObject] = {}
        self.recorded_information: dict[int, JsonObject] = {}
        self._scheduled_removals: dict[tuple[str, int], list[int]] = {}
        self._request_log: deque[LoggedRequest] = deque(maxlen=MAX_LOG_LENGTH)
        self._request_times: deque[float] = deque()
        if self._collection_path:
            self.add_account(load_recorded_account(self._collection_path))

    # Accounts

    def add_account(self, account: Account) -> None:
        """Add account. GET /releases/{id} then returns its items' own basic_information."""
        self.accounts[account.username] = account
        for item in account.items:
            self.recorded_information[item["id"]] = item["basic_information"]

    def copy_account(self, source_username: str, username: str | None = None) -> str:
        """Add a copy of an account, for a test that must not share one, and return its username."""
        source = self.accounts[source_username]
        username = username or f"collector_{uuid4().hex[:8]}"
        self.accounts[username] = replace(source, username=username, items=list(source.items))
        return username

    def create_access_token(self, username: str) -> AccessToken:
        return build_access_token(username, self.token_generations[username])

    def revoke_tokens(self, username: str) -> None:
        """Make username's existing tokens answer 401. Authorizing again gives a valid one."""
        self.token_generations[username] += 1

    def remove_item(self, username: str, index: int = 0, after_page: int | None = None) -> None:
        """Remove the item at index (oldest first): now, or once after_page has been served."""
        if after_page is None:
            del self.accounts[username].items[index]
        else:
            self._scheduled_removals.setdefault((username, after_page), []).append(index)

    def apply_scheduled_removals(self, username: str, served_page: int) -> None:
        for index in self._scheduled_removals.pop((username, served_page), []):
            self.remove_item(username, index)

    # Prices

    def set_price(
        self, release_id: int, near_mint_price: float | None, currency: str = "USD"
    ) -> None:
        """Set release_id's suggestions from near_mint_price; None gives the empty object."""
        self.price_overrides[release_id] = build_price_suggestions(near_mint_price, currency)

    def remove_seller_settings(self, release_id: int | None = None) -> Fault:
        """Refuse price requests, for release_id or for all, as for a token that cannot sell."""
        return self.add_fault(
            endpoint="price", release_id=release_id, status=404, message=SELLER_SETTINGS_MESSAGE
        )

    # Faults

    def add_fault(self, **attributes: Any) -> Fault:
        """Add a Fault with the given attributes."""
        fault = Fault(**attributes)
        with self._lock:
            self._faults[fault.id] = fault
        return fault

    def remove_fault(self, fault_id: str) -> None:
        """Remove the fault, if it exists, and release the requests that it holds."""
        with self._lock:
            fault = self._faults.pop(fault_id, None)
        if fault:
            fault.removed.set()

    def consume_fault(self, request: LoggedRequest) -> Fault | None:
        """Return the oldest unspent fault that matches request, and decrement its count."""
        with self._lock:
            for fault in self._faults.values():
                if fault.count != 0 and fault.matches(request):
                    if fault.count is not None:
                        fault.count -= 1
                    return fault
        return None

    # Request log and rate limit

    def log_request(self, request: LoggedRequest) -> None:
        with self._lock:
            self._request_log.append(request)

    def list_requests(self, **attributes: Any) -> list[LoggedRequest]:
        """Return the received API requests that match a RequestFilter with the given attributes."""
        request_filter = RequestFilter(**attributes)
        with self._lock:
            return [request for request in self._request_log if request_filter.matches(request)]

    def count_requests(self, **attributes: Any) -> int:
        return len(self.list_requests(**attributes))

    def consume_rate_limit(self) -> tuple[bool, int]:
        """Return whether the moving window admits one more request, and how many it then holds."""
        now = time.time()
        with self._lock:
            while self._request_times and self._request_times[0] <= now - RATE_WINDOW_SECONDS:
                self._request_times.popleft()
            is_admitted = len(self._request_times) < self.requests_per_minute
            if is_admitted:
                self._request_times.append(now)
            return is_admitted, len(self._request_times)
