"""Checks the Authorization header: OAuth 1.0a with PLAINTEXT, an app key, or a personal token."""

from dataclasses import dataclass
from urllib.parse import unquote

from flask import abort, make_response, request

from dev.fake_discogs.credentials import CONSUMER_KEY, CONSUMER_SECRET, SERVER_TOKEN
from dev.fake_discogs.tokens import derive_token_secret, parse_access_token
from dev.fake_discogs.views.context import abort_with_message, get_fake

SERVER_USERNAME = "ringwear_server"
UNAUTHENTICATED_MESSAGE = "You must authenticate to access this resource."


@dataclass(frozen=True)
class Caller:
    # None for the app's key and secret, which belong to no user.
    username: str | None
    has_seller_settings: bool = False


def get_authorization_parameters(scheme: str) -> dict[str, str]:
    """Return the decoded parameters of the Authorization header if it uses scheme."""
    header_scheme, _, parameters = request.headers.get("Authorization", "").partition(" ")
    if header_scheme != scheme:
        return {}
    pairs = (parameter.strip().partition("=") for parameter in parameters.split(","))
    return {name: unquote(value.strip('"')) for name, _, value in pairs}


def require_oauth_signature(token_secret: str) -> dict[str, str]:
    """Return the OAuth parameters, or answer 401 unless they are signed with token_secret."""
    parameters = get_authorization_parameters("OAuth")
    if parameters.get("oauth_consumer_key") != CONSUMER_KEY:
        abort(make_response("Invalid consumer.", 401))
    if parameters.get("oauth_signature_method") != "PLAINTEXT":
        abort(make_response("The fake supports only oauth_signature_method PLAINTEXT.", 400))
    if not parameters.get("oauth_nonce") or not parameters.get("oauth_timestamp"):
        abort(make_response("Missing oauth_nonce or oauth_timestamp.", 400))
    if parameters.get("oauth_signature") != f"{CONSUMER_SECRET}&{token_secret}":
        abort(make_response("Invalid signature.", 401))
    return parameters


def get_oauth_token() -> str:
    return get_authorization_parameters("OAuth").get("oauth_token", "")


def authenticate_caller() -> Caller:
    """Return who sent the request, or answer 401."""
    credentials = get_authorization_parameters("Discogs")
    if credentials == {"token": SERVER_TOKEN}:
        return Caller(SERVER_USERNAME, has_seller_settings=True)
    if credentials == {"key": CONSUMER_KEY, "secret": CONSUMER_SECRET}:
        return Caller(username=None)
    token = get_oauth_token()
    username, generation = parse_access_token(token)
    fake = get_fake()
    if username not in fake.accounts or generation < fake.token_generations[username]:
        abort_with_message(401, UNAUTHENTICATED_MESSAGE)
    require_oauth_signature(derive_token_secret(token))
    return Caller(username)
