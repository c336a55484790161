import uuid
from datetime import timedelta
from urllib.parse import parse_qsl, urlsplit

import pytest
import requests
from django.utils import timezone
from rest_framework.test import APIClient

from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.catalog.models import CatalogLink
from ringwear.catalog.tests.factories import link_account

pytestmark = pytest.mark.usefixtures("fake_discogs")

RETURN_URL = "ringwear://discogs-link"


def start_link(client, return_url=RETURN_URL):
    return client.post("/catalog/link/start", {"return_url": return_url})


def pass_consent_page(client, decision="authorize"):
    """Return the URL at which the browser ends."""
    form = {"decision": decision, "username": "collector_250"}
    authorize_url = start_link(client).json()["authorize_url"]
    callback = urlsplit(
        requests.post(authorize_url, form, allow_redirects=False).headers["Location"]
    )
    return APIClient().get(f"{callback.path}?{callback.query}")["Location"]


def authorize_link(client):
    return dict(parse_qsl(urlsplit(pass_consent_page(client)).query))


def test_authorizing_links_the_account(client):
    client.post("/catalog/link", authorize_link(client))

    assert client.get("/account").json()["catalog_username"] == "collector_250"


def test_token_is_encrypted_at_rest(client, fake_discogs):
    client.post("/catalog/link", authorize_link(client))

    token, secret = fake_discogs.create_access_token("collector_250")
    stored_token = CatalogLink.objects.get().encrypted_token
    assert token not in stored_token
    assert secret not in stored_token


def test_token_is_not_sent_to_the_app(client):
    assert client.post("/catalog/link", authorize_link(client)).json() == {
        "username": "collector_250"
    }


def test_declining_returns_to_the_app_without_a_link(client):
    assert pass_consent_page(client, "decline") == f"{RETURN_URL}?declined=true"
    assert not CatalogLink.objects.exists()


def test_another_user_cannot_complete_the_link(client):
    response = create_client(UserFactory()).post("/catalog/link", authorize_link(client))

    assert response.json()["code"] == "catalog_link_expired"
    assert not CatalogLink.objects.exists()


def test_attempt_expires_after_fifteen_minutes(user, client, time_machine):
    outcome = authorize_link(client)
    time_machine.move_to(timezone.now() + timedelta(minutes=16))

    response = create_client(user).post("/catalog/link", outcome)

    assert response.json()["code"] == "catalog_link_expired"


def test_wrong_verifier_is_refused(client):
    response = client.post("/catalog/link", {**authorize_link(client), "verifier": "wrong"})

    assert response.json()["code"] == "catalog_link_expired"


def test_new_attempt_replaces_an_abandoned_one(client):
    start_link(client)

    assert client.post("/catalog/link", authorize_link(client)).status_code == 200


def test_return_url_outside_the_app_is_refused(client, settings):
    settings.APP_URL_PREFIXES = ["ringwear://"]

    assert "return_url" in start_link(client, "https://example.com/").json()["fields"]


def test_callback_of_an_unknown_attempt_does_not_redirect(anonymous_client):
    assert anonymous_client.get(f"/catalog/link/callback/{uuid.uuid4()}").status_code == 404


def test_reconnecting_clears_the_request_to_reconnect(user, client, fake_discogs):
    link_account(user, fake_discogs, "collector_250")
    CatalogLink.objects.update(needs_reconnect=True)

    client.post("/catalog/link", authorize_link(client))

    assert client.get("/account").json()["catalog_needs_reconnect"] is False


def test_unlinking_forgets_the_token(user, client, fake_discogs):
    link_account(user, fake_discogs, "collector_250")

    assert client.delete("/catalog/link").status_code == 204
    assert not CatalogLink.objects.exists()


def test_linking_without_credentials_is_refused(client, settings):
    settings.DISCOGS_CONSUMER_KEY = ""

    assert start_link(client).json()["code"] == "catalog_not_configured"


def test_wrong_consumer_key_is_not_reported_as_a_revoked_token(client, settings):
    settings.DISCOGS_CONSUMER_KEY = "wrong"

    assert start_link(client).json()["code"] == "catalog_unavailable"
