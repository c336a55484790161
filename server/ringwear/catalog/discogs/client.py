"""The Discogs resources that the server reads. Each function sends exactly one request."""

from dataclasses import dataclass
from typing import Any
from urllib.parse import parse_qsl, quote

from requests import Response

from ringwear.catalog.discogs.budget import Priority
from ringwear.catalog.discogs.errors import (
    DiscogsRefusedError,
    DiscogsUnavailableError,
    SellerSettingsMissingError,
)
from ringwear.catalog.discogs.transport import (
    OAuthToken,
    build_catalog_auth,
    build_token_auth,
    build_user_auth,
    fetch_json,
    send_request,
)

COLLECTION_PAGE_SIZE = 100
SEARCH_PAGE_SIZE = 30


@dataclass(frozen=True)
class DiscogsAccount:
    username: str
    token: OAuthToken


@dataclass(frozen=True)
class Page:
    items: list[dict[str, Any]]
    page_count: int
    # The number of items on all pages together.
    total_count: int


def fetch_request_token(callback_url: str) -> OAuthToken:
    auth = build_user_auth(None, callback_uri=callback_url)
    return parse_token(
        send_request("GET", "/oauth/request_token", auth=auth, priority=Priority.INTERACTIVE)
    )


def fetch_access_token(request_token: OAuthToken, verifier: str) -> OAuthToken:
    auth = build_user_auth(request_token, verifier=verifier)
    return parse_token(
        send_request("POST", "/oauth/access_token", auth=auth, priority=Priority.INTERACTIVE)
    )


def fetch_username(token: OAuthToken) -> str:
    auth = build_user_auth(token)
    return str(fetch_json("/oauth/identity", auth=auth, priority=Priority.INTERACTIVE)["username"])


def fetch_collection_fields(account: DiscogsAccount, *, priority: Priority) -> list[dict[str, Any]]:
    path = f"{get_collection_path(account)}/fields"
    body = fetch_json(path, auth=build_user_auth(account.token), priority=priority)
    return list(body.get("fields") or [])


def fetch_collection_page(account: DiscogsAccount, page_number: int, *, priority: Priority) -> Page:
    """Return a page of the collection, oldest first, so that additions shift no earlier page."""
    body = fetch_json(
        f"{get_collection_path(account)}/folders/0/releases",
        auth=build_user_auth(account.token),
        priority=priority,
        query={
            "page": page_number,
            "per_page": COLLECTION_PAGE_SIZE,
            "sort": "added",
            "sort_order": "asc",
        },
    )
    return parse_page(body, "releases")


def fetch_search_page(filters: dict[str, str], page_number: int) -> Page:
    """Return a page of the vinyl releases that match filters, such as `q` or `barcode`."""
    body = fetch_json(
        "/database/search",
        auth=build_catalog_auth(),
        priority=Priority.INTERACTIVE,
        query={
            **filters,
            "type": "release",
            "format": "Vinyl",
            "page": page_number,
            "per_page": SEARCH_PAGE_SIZE,
        },
    )
    return parse_page(body, "results")


def fetch_release(release_id: int, *, priority: Priority) -> dict[str, Any] | None:
    """Return the release resource, or None if Discogs does not know release_id."""
    try:
        return fetch_json(f"/releases/{release_id}", auth=build_catalog_auth(), priority=priority)
    except DiscogsRefusedError as error:
        if error.is_not_found:
            return None
        raise


def fetch_suggestions(release_id: int, *, priority: Priority) -> dict[str, Any]:
    """Return `{grade name: {currency, value}}`, which is empty for an unknown release_id."""
    path = f"/marketplace/price_suggestions/{release_id}"
    try:
        return fetch_json(path, auth=build_token_auth(), priority=priority)
    except DiscogsRefusedError as error:
        # Only the message separates this 404 from that of an unknown release.
        if "seller settings" in str(error):
            raise SellerSettingsMissingError from error
        if error.is_not_found:
            return {}
        raise


def get_collection_path(account: DiscogsAccount) -> str:
    return f"/users/{quote(account.username, safe='')}/collection"


def parse_page(body: dict[str, Any], items_key: str) -> Page:
    try:
        return Page(body[items_key], body["pagination"]["pages"], body["pagination"]["items"])
    except KeyError as error:
        raise DiscogsUnavailableError(f"The response of Discogs lacks {error}.") from error


def parse_token(response: Response) -> OAuthToken:
    fields = dict(parse_qsl(response.text))
    try:
        return OAuthToken(fields["oauth_token"], fields["oauth_token_secret"])
    except KeyError as error:
        raise DiscogsUnavailableError(f"The response of Discogs lacks {error}.") from error
