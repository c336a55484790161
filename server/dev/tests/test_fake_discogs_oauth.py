from datetime import UTC, datetime, timedelta
from urllib.parse import parse_qsl, urlsplit

import pytest
import time_machine

from dev.tests.discogs_sessions import DiscogsSession, create_oauth, create_user_session, fetch_page


@pytest.fixture
def session(fake_discogs):
    return DiscogsSession(fake_discogs.url)


@pytest.fixture
def request_token(session):
    auth = create_oauth(callback_uri="http://127.0.0.1/callback?state=abc")
    return parse_token(session.get("/oauth/request_token", auth=auth))


def parse_token(response):
    values = dict(parse_qsl(response.text))
    return values["oauth_token"], values["oauth_token_secret"]


def submit_consent(session, request_token, decision):
    response = session.post(
        f"/oauth/authorize?oauth_token={request_token[0]}",
        data={"decision": decision, "username": "collector_450"},
        allow_redirects=False,
    )
    return dict(parse_qsl(urlsplit(response.headers["Location"]).query))


def exchange_token(session, request_token, verifier):
    return session.post("/oauth/access_token", auth=create_oauth(*request_token, verifier=verifier))


def test_consent_page_lists_the_accounts(session, request_token):
    page = session.get(f"/oauth/authorize?oauth_token={request_token[0]}")

    assert 'value="collector_450"' in page.text


def test_authorizing_gives_a_token_for_the_chosen_account(session, request_token):
    verifier = submit_consent(session, request_token, "authorize")["oauth_verifier"]
    access_token = parse_token(exchange_token(session, request_token, verifier))

    identity = session.get("/oauth/identity", auth=create_oauth(*access_token)).json()

    assert identity["username"] == "collector_450"


def test_declining_redirects_without_a_verifier(session, request_token):
    parameters = submit_consent(session, request_token, "decline")

    assert parameters == {"state": "abc", "denied": request_token[0]}


def test_wrong_verifier_is_refused(session, request_token):
    submit_consent(session, request_token, "authorize")

    assert exchange_token(session, request_token, "wrong").status_code == 401


def test_request_token_expires_after_15_minutes(session, request_token):
    verifier = submit_consent(session, request_token, "authorize")["oauth_verifier"]

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=16)):
        assert exchange_token(session, request_token, verifier).status_code == 400


def test_wrong_token_secret_is_refused(fake_discogs, session):
    auth = create_oauth(fake_discogs.create_access_token("collector_0").token, "wrong")

    assert session.get("/oauth/identity", auth=auth).status_code == 401


def test_revoked_token_is_refused(fake_discogs, user_session):
    fake_discogs.revoke_tokens("collector_250")

    assert fetch_page(user_session).status_code == 401


def test_token_issued_after_revocation_is_accepted(fake_discogs):
    fake_discogs.revoke_tokens("collector_250")

    assert fetch_page(create_user_session(fake_discogs, "collector_250")).status_code == 200


def test_another_users_collection_is_forbidden(user_session):
    assert fetch_page(user_session, username="collector_450").status_code == 403


def test_generic_user_agent_is_forbidden(user_session):
    user_session.headers["User-Agent"] = "python-requests/2.0"

    assert fetch_page(user_session).status_code == 403
