"""The routes of api.discogs.com. Each route's endpoint name is the one that faults select."""

import zlib
from collections.abc import Callable
from datetime import datetime
from typing import Any
from urllib.parse import urlencode

from flask import Blueprint, Response, request

from dev.fake_discogs import payloads
from dev.fake_discogs.accounts import Account
from dev.fake_discogs.catalog.releases import Release, generate_release, is_existing_release
from dev.fake_discogs.catalog.search import search_releases
from dev.fake_discogs.payloads import JsonObject
from dev.fake_discogs.state import SELLER_SETTINGS_MESSAGE
from dev.fake_discogs.tokens import RequestToken, derive_token_secret
from dev.fake_discogs.views.authentication import (
    UNAUTHENTICATED_MESSAGE,
    authenticate_caller,
    get_oauth_token,
    require_oauth_signature,
)
from dev.fake_discogs.views.context import abort_with_message, get_fake, paginate_rows
from dev.fake_discogs.views.interception import (
    STATUS_MESSAGES,
    finalize_response,
    intercept_request,
)

MAX_SEARCH_RESULT_COUNT = 10_000

blueprint = Blueprint("api", __name__)
blueprint.before_request(intercept_request)
blueprint.after_request(finalize_response)


def get_first_value(item: JsonObject, list_name: str, key: str) -> str:
    entries = item["basic_information"].get(list_name)
    return str(entries[0][key]).casefold() if entries else ""


SORT_KEYS: dict[str, Callable[[JsonObject], Any]] = {
    "label": lambda item: get_first_value(item, "labels", "name"),
    "artist": lambda item: get_first_value(item, "artists", "name"),
    "title": lambda item: item["basic_information"]["title"].casefold(),
    "catno": lambda item: get_first_value(item, "labels", "catno"),
    "format": lambda item: get_first_value(item, "formats", "name"),
    "rating": lambda item: item["rating"],
    "added": lambda item: datetime.fromisoformat(item["date_added"]),
    "year": lambda item: item["basic_information"]["year"],
}


def build_form_response(**values: str) -> Response:
    return Response(urlencode(values), mimetype="application/x-www-form-urlencoded")


def get_own_account(username: str) -> Account:
    """Return username's account. Every collection is private, so others get 403."""
    caller = authenticate_caller()
    account = get_fake().accounts.get(username)
    if account is None:
        abort_with_message(404, "User does not exist or may have been deleted.")
    if caller.username != username:
        abort_with_message(403, STATUS_MESSAGES[403])
    return account


def get_existing_release(release_id: int) -> Release:
    if not is_existing_release(release_id):
        abort_with_message(404, "That release does not exist or may have been deleted.")
    return generate_release(release_id)


@blueprint.route("/oauth/request_token", methods=["GET", "POST"], endpoint="request_token")
def create_request_token() -> Response:
    parameters = require_oauth_signature(token_secret="")
    request_token = RequestToken(callback_url=parameters.get("oauth_callback", "oob"))
    get_fake().request_tokens[request_token.token] = request_token
    return build_form_response(
        oauth_token=request_token.token,
        oauth_token_secret=derive_token_secret(request_token.token),
        oauth_callback_confirmed="true",
    )


@blueprint.post("/oauth/access_token", endpoint="access_token")
def exchange_request_token() -> Response:
    fake = get_fake()
    token = get_oauth_token()
    parameters = require_oauth_signature(derive_token_secret(token))
    request_token = fake.request_tokens.get(token)
    if request_token is None or request_token.is_expired():
        return Response("Invalid or expired request token.", 400)
    if request_token.username is None or parameters.get("oauth_verifier") != request_token.verifier:
        return Response("Invalid verifier.", 401)
    del fake.request_tokens[token]
    access_token = fake.create_access_token(request_token.username)
    return build_form_response(
        oauth_token=access_token.token, oauth_token_secret=access_token.secret
    )


@blueprint.get("/oauth/identity", endpoint="identity")
def get_identity() -> JsonObject:
    username = authenticate_caller().username
    if username is None:
        abort_with_message(401, UNAUTHENTICATED_MESSAGE)
    return {
        "id": zlib.crc32(username.encode()) % 100_000_000,
        "username": username,
        "resource_url": f"{get_fake().url}/users/{username}",
        "consumer_name": "Ringwear",
    }


@blueprint.get("/users/<username>/collection/fields", endpoint="fields")
def list_fields(username: str) -> JsonObject:
    return {"fields": get_own_account(username).fields}


@blueprint.get(
    "/users/<username>/collection/folders/<int:folder_id>/releases", endpoint="collection"
)
def list_collection(username: str, folder_id: int) -> JsonObject:
    account = get_own_account(username)
    if folder_id not in (0, 1):
        abort_with_message(404, "The requested folder does not exist.")
    sort_key = SORT_KEYS.get(request.args.get("sort", "label"))
    if sort_key is None:
        abort_with_message(422, f"Invalid sort: expected one of {', '.join(SORT_KEYS)}.")
    is_descending = request.args.get("sort_order") == "desc"
    items, pagination = paginate_rows(sorted(account.items, key=sort_key, reverse=is_descending))
    get_fake().apply_scheduled_removals(username, pagination["page"])
    return {"pagination": pagination, "releases": items}


@blueprint.get("/database/search", endpoint="search")
def search_database() -> JsonObject:
    authenticate_caller()
    releases = search_releases(request.args)
    albums = {release.album.id: release for release in releases}.values()
    rows_by_type = {
        "master": [(payloads.build_master_search_result, release) for release in albums],
        "release": [(payloads.build_search_result, release) for release in releases],
    }
    requested_types = request.args.getlist("type") or list(rows_by_type)
    rows = [row for result_type in requested_types for row in rows_by_type.get(result_type, [])]
    page_rows, pagination = paginate_rows(rows[:MAX_SEARCH_RESULT_COUNT])
    results = [build_result(release, get_fake().url) for build_result, release in page_rows]
    return {"pagination": pagination, "results": results}


@blueprint.get("/releases/<int:release_id>", endpoint="release")
def get_release(release_id: int) -> JsonObject:
    authenticate_caller()
    fake = get_fake()
    return payloads.build_release_payload(
        get_existing_release(release_id), fake.url, fake.recorded_information.get(release_id)
    )


@blueprint.get("/marketplace/price_suggestions/<int:release_id>", endpoint="price")
def get_price_suggestions(release_id: int) -> JsonObject:
    caller = authenticate_caller()
    if caller.username is None:
        abort_with_message(401, UNAUTHENTICATED_MESSAGE)
    if not caller.has_seller_settings:
        abort_with_message(404, SELLER_SETTINGS_MESSAGE)
    generated = payloads.build_price_suggestions(get_existing_release(release_id).near_mint_price)
    return get_fake().price_overrides.get(release_id, generated)
