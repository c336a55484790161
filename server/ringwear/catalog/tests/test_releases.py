from decimal import Decimal

import pytest

from dev.fake_discogs.catalog.releases import FIRST_MISSING_RELEASE_ID, generate_release
from ringwear.catalog.discogs.errors import (
    BudgetExhaustedError,
    DiscogsUnavailableError,
    SellerSettingsMissingError,
)
from ringwear.catalog.models import Release
from ringwear.catalog.services.releases import (
    fetch_price_suggestions,
    fetch_release_details,
    upsert_releases,
)
from ringwear.catalog.tests.factories import ReleaseFactory
from ringwear.common.tests.concurrency import run_concurrently

pytestmark = pytest.mark.usefixtures("db", "fake_discogs")

REISSUE_ID = 90000012


def fetch_prices(release_id=REISSUE_ID, is_interactive=False):
    return fetch_price_suggestions(release_id, is_interactive=is_interactive)


def test_suggestions_cover_every_grade_in_cents(fake_discogs):
    fake_discogs.set_price(REISSUE_ID, 40.0)

    prices = fetch_prices()

    assert (len(prices), prices["NM"], prices["VG+"]) == (8, Decimal("40.00"), Decimal("30.59"))


def test_suggestions_in_another_currency_are_not_used(fake_discogs):
    fake_discogs.set_price(REISSUE_ID, 40.0, currency="EUR")

    assert fetch_prices() == {}


def test_unknown_release_has_no_suggestions():
    assert fetch_prices(FIRST_MISSING_RELEASE_ID) == {}


def test_missing_seller_settings_differ_from_an_unknown_release(fake_discogs):
    fake_discogs.remove_seller_settings()

    with pytest.raises(SellerSettingsMissingError):
        fetch_prices()


@pytest.mark.parametrize("status", [401, 403, 500])
def test_other_failures_mean_unavailable(fake_discogs, status):
    fake_discogs.add_fault(status=status)

    with pytest.raises(DiscogsUnavailableError):
        fetch_prices()


def test_429_stops_later_requests_before_they_are_sent(fake_discogs):
    fake_discogs.add_fault(status=429, count=1)
    with pytest.raises(BudgetExhaustedError):
        fetch_prices()

    with pytest.raises(BudgetExhaustedError):
        fetch_prices(is_interactive=True)

    assert fake_discogs.count_requests() == 1


def test_details_are_stored():
    fetch_release_details(REISSUE_ID, is_interactive=False)

    release = Release.objects.get(id=REISSUE_ID)
    assert release.barcodes == [generate_release(REISSUE_ID).barcode.zfill(13)]
    assert release.tracklist[0]["position"] == "A1"
    assert release.details_fetched_at is not None


def test_unknown_release_is_marked_fetched_and_keeps_its_fields():
    ReleaseFactory(id=FIRST_MISSING_RELEASE_ID, title="Withdrawn")

    release = fetch_release_details(FIRST_MISSING_RELEASE_ID, is_interactive=False)

    assert (release.title, release.details_fetched_at is None) == ("Withdrawn", False)


def test_empty_value_does_not_replace_a_stored_one():
    ReleaseFactory(id=1, country="UK", title="Old")

    release = upsert_releases([Release(id=1, title="New")], overwrite=True)[1]

    assert (release.country, release.title) == ("UK", "New")


@pytest.mark.django_db(transaction=True)
def test_upserts_in_opposite_orders_do_not_deadlock():
    def upsert_release_ids(release_ids):
        return len(
            upsert_releases([Release(id=release_id) for release_id in release_ids], overwrite=True)
        )

    counts = run_concurrently(
        lambda: upsert_release_ids(range(1, 2001)), lambda: upsert_release_ids(range(2000, 0, -1))
    )

    assert counts == [2000, 2000]
