"""The page of www.discogs.com where a user authorizes the app."""

from urllib.parse import urlencode

from flask import Blueprint, abort, redirect, render_template, request
from flask.typing import ResponseReturnValue

from dev.fake_discogs.tokens import RequestToken
from dev.fake_discogs.views.context import get_fake

blueprint = Blueprint("consent", __name__)


def get_request_token() -> RequestToken:
    request_token = get_fake().request_tokens.get(request.args.get("oauth_token", ""))
    if request_token is None or request_token.is_expired():
        abort(400, "This link has expired. Go back to the app and connect again.")
    return request_token


@blueprint.get("/oauth/authorize")
def show_consent_page() -> str:
    get_request_token()
    return render_template("consent.html", accounts=list(get_fake().accounts.values()))


@blueprint.post("/oauth/authorize")
def submit_consent() -> ResponseReturnValue:
    request_token = get_request_token()
    if request.form["decision"] == "authorize":
        if request.form["username"] not in get_fake().accounts:
            abort(400, f"Unknown username {request.form['username']!r}.")
        request_token.username = request.form["username"]
        parameters = {"oauth_token": request_token.token, "oauth_verifier": request_token.verifier}
    else:
        # What Discogs sends on refusal is unconfirmed; this is the common OAuth 1.0a form.
        parameters = {"denied": request_token.token}
    if request_token.callback_url == "oob":
        return parameters
    separator = "&" if "?" in request_token.callback_url else "?"
    return redirect(f"{request_token.callback_url}{separator}{urlencode(parameters)}")
