from datetime import timedelta

from django.utils import timezone

from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.catalog.tests.factories import ReleaseFactory
from ringwear.valuations.services import suggestions
from ringwear.valuations.tests.factories import ValuationFactory


def request_price(client, release):
    return client.post(f"/valuations/{release.id}/refresh")


def test_unpriced_release_is_priced_at_once(client, fake_discogs):
    release = ReleaseFactory()
    fake_discogs.set_price(release.id, 85)

    prices = request_price(client, release).json()["prices"]

    assert prices == ["95.00", "85.00", "65.00", "45.00", "25.00", "15.00", "10.00", "5.00"]


def test_fresh_valuation_costs_no_request(client, fake_discogs):
    response = request_price(client, ValuationFactory().release)

    assert (response.status_code, fake_discogs.count_requests()) == (200, 0)


def test_unknown_release_is_not_found(client):
    assert client.post("/valuations/99999999999999/refresh").status_code == 404


def test_requests_are_limited_per_user(client, fake_discogs, monkeypatch):
    monkeypatch.setattr(suggestions, "PRICE_REQUESTS_PER_USER", "1/minute")
    request_price(client, ReleaseFactory())

    assert request_price(client, ReleaseFactory()).status_code == 429
    assert request_price(create_client(UserFactory()), ReleaseFactory()).status_code == 200


def test_missing_token_is_reported(client, settings):
    settings.DISCOGS_TOKEN = ""

    assert request_price(client, ReleaseFactory()).json()["code"] == "catalog_not_configured"


def create_stale_valuation():
    return ValuationFactory(suggestions_fetched_at=timezone.now() - timedelta(days=1))


def test_stale_valuation_is_returned_when_discogs_cannot_be_asked(client, settings):
    settings.DISCOGS_TOKEN = ""
    release = create_stale_valuation().release

    response = request_price(client, release)

    assert (response.status_code, response.json()["release_id"]) == (200, release.id)


def test_stale_valuation_is_returned_over_the_user_limit(client, fake_discogs, monkeypatch):
    monkeypatch.setattr(suggestions, "PRICE_REQUESTS_PER_USER", "1/minute")
    request_price(client, ReleaseFactory())

    response = request_price(client, create_stale_valuation().release)

    assert (response.status_code, fake_discogs.count_requests()) == (200, 1)
