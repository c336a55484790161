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
