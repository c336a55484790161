"""Sends one Discogs request under the rate limit and turns its failures into DiscogsError."""

from dataclasses import dataclass, field
from typing import Any

import requests
from django.conf import settings
from requests.auth import AuthBase
from requests_oauthlib import OAuth1

from ringwear.catalog.discogs.budget import Priority, pause_all_priorities, spend_request
from ringwear.catalog.discogs.errors import (
    BudgetExhaustedError,
    DiscogsNotConfiguredError,
    DiscogsRefusedError,
    DiscogsTimeoutError,
    DiscogsUnavailableError,
    TokenRevokedError,
)

DEFAULT_RETRY_AFTER_SECONDS = 60
MAX_RETRY_AFTER_SECONDS = 600


@dataclass(frozen=True)
class OAuthToken:
    key: str
    secret: str = field(repr=False)


class UserAuth(OAuth1):
    """OAuth 1.0a on behalf of a user. A 401 to it means that the user's token was revoked."""


@dataclass(frozen=True)
class ServerAuth(AuthBase):
    credentials: str = field(repr=False)

    def __call__(self, request: requests.PreparedRequest) -> requests.PreparedRequest:
        request.headers["Authorization"] = f"Discogs {self.credentials}"
        return request


def require_consumer_credentials() -> None:
    if not (settings.DISCOGS_CONSUMER_KEY and settings.DISCOGS_CONSUMER_SECRET):
        raise DiscogsNotConfiguredError


def build_user_auth(token: OAuthToken | None, **oauth_options: Any) -> UserAuth:
    require_consumer_credentials()
    return UserAuth(
        settings.DISCOGS_CONSUMER_KEY,
        settings.DISCOGS_CONSUMER_SECRET,
        token.key if token else None,
        token.secret if token else None,
        signature_method="PLAINTEXT",
        **oauth_options,
    )


def build_token_auth() -> ServerAuth:
    if not settings.DISCOGS_TOKEN:
        raise DiscogsNotConfiguredError
    return ServerAuth(f"token={settings.DISCOGS_TOKEN}")


def build_catalog_auth() -> ServerAuth:
    """Return credentials for public catalog data: the consumer's, or else DISCOGS_TOKEN."""
    key, secret = settings.DISCOGS_CONSUMER_KEY, settings.DISCOGS_CONSUMER_SECRET
    return ServerAuth(f"key={key}, secret={secret}") if key and secret else build_token_auth()


def send_request(
    method: str,
    path: str,
    *,
    auth: AuthBase,
    priority: Priority,
    query: dict[str, Any] | None = None,
) -> requests.Response:
    spend_request(priority)
    try:
        response = requests.request(
            method,
            f"{settings.DISCOGS_API_URL}{path}",
            params=query,
            auth=auth,
            headers={"User-Agent": f"Ringwear/1.0 +{settings.PUBLIC_URL}"},
            timeout=settings.DISCOGS_TIMEOUT_SECONDS,
        )
    except requests.Timeout as error:
        raise DiscogsTimeoutError from error
    except requests.RequestException as error:
        raise DiscogsUnavailableError from error
    if response.status_code == 429:
        retry_after = parse_retry_after(response)
        pause_all_priorities(retry_after)
        raise BudgetExhaustedError(retry_after)
    if response.status_code == 401 and isinstance(auth, UserAuth):
        raise TokenRevokedError
    if response.status_code in {400, 404}:
        raise DiscogsRefusedError(response.text[:200], discogs_status=response.status_code)
    if not response.ok:
        raise DiscogsUnavailableError(f"Discogs answered {response.status_code}.")
    return response


def fetch_json(
    path: str, *, auth: AuthBase, priority: Priority, query: dict[str, Any] | None = None
) -> dict[str, Any]:
    response = send_request("GET", path, auth=auth, priority=priority, query=query)
    try:
        body = response.json()
    except requests.JSONDecodeError:
        body = None
    if not isinstance(body, dict):
        raise DiscogsUnavailableError("The response of Discogs is not a JSON object.")
    return body


def parse_retry_after(response: requests.Response) -> int:
    header = response.headers.get("Retry-After", "")
    seconds = int(header) if header.isdecimal() else DEFAULT_RETRY_AFTER_SECONDS
    return min(seconds, MAX_RETRY_AFTER_SECONDS)
