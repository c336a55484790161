from datetime import timedelta
from decimal import Decimal

import pytest
import time_machine
from django.utils import timezone

from ringwear.catalog.discogs.budget import INTERACTIVE_RESERVE
from ringwear.catalog.tests.factories import ReleaseFactory
from ringwear.collection.tests.factories import RecordFactory
from ringwear.common.tests.concurrency import run_concurrently
from ringwear.valuations.models import PendingFetch, Valuation
from ringwear.valuations.services import catalog_refresh, fetch_queue
from ringwear.valuations.tasks import refresh_catalog_data
from ringwear.valuations.tests.factories import ValuationFactory


@pytest.fixture(autouse=True)
def _disable_run_deadline(monkeypatch):
    monkeypatch.setattr(catalog_refresh, "MAX_RUN_SECONDS", 600)


def create_detailed_release():
    return ReleaseFactory(details_fetched_at=timezone.now())


def create_unpriced_record(**fields):
    return RecordFactory(**{"release": create_detailed_release(), "media_grade": "NM", **fields})


def create_stale_record(**fields):
    valuation = ValuationFactory(
        release=create_detailed_release(),
        updated_at=timezone.now() - timedelta(hours=7),
        refresh_due_at=timezone.now() - timedelta(hours=1),
    )
    return RecordFactory(release=valuation.release, **fields)


def list_requests(fake_discogs):
    return [(request.endpoint, request.release_id) for request in fake_discogs.list_requests()]


def test_owned_release_gets_its_suggestions(client, user, fake_discogs):
    record = create_unpriced_record(owner=user)
    fake_discogs.set_price(record.release_id, 42.5)

    refresh_catalog_data()

    assert client.get("/collection/value").json()["total_value"] == "42.50"


def test_release_is_requested_once_for_all_owners_and_runs(db, fake_discogs):
    release = create_detailed_release()
    RecordFactory.create_batch(2, release=release)
    refresh_catalog_data()
    RecordFactory(release=release)

    refresh_catalog_data()

    assert list_requests(fake_discogs) == [("price", release.id)]


def test_price_in_another_currency_gives_a_row_of_nulls(db, fake_discogs):
    fake_discogs.set_price(create_unpriced_record().release_id, 40, currency="EUR")

    refresh_catalog_data()

    assert Valuation.objects.get().prices == [None] * 8


def test_owner_with_the_fewest_missing_prices_goes_first(user, fake_discogs):
    for _ in range(3):
        create_unpriced_record(owner=user)
    only_record = create_unpriced_record()

    refresh_catalog_data()

    assert list_requests(fake_discogs)[0] == ("price", only_record.release_id)


def test_graded_record_is_priced_before_an_ungraded_one(user, fake_discogs):
    create_unpriced_record(owner=user, media_grade=None)
    graded_record = create_unpriced_record(owner=user)

    refresh_catalog_data()

    assert list_requests(fake_discogs)[0] == ("price", graded_record.release_id)


def test_missing_prices_precede_missing_details_and_then_stale_prices(db, fake_discogs):
    stale_record = create_stale_record()
    undetailed_record = RecordFactory(release=ValuationFactory().release)
    unpriced_record = create_unpriced_record()

    refresh_catalog_data()

    assert list_requests(fake_discogs) == [
        ("price", unpriced_record.release_id),
        ("release", undetailed_record.release_id),
        ("price", stale_record.release_id),
    ]


def test_fetched_details_reach_the_owner(client, user, fake_discogs):
    RecordFactory(owner=user, release=ReleaseFactory())
    cursor = client.get("/sync").json()["cursor"]

    refresh_catalog_data()

    [record] = client.get("/sync", {"cursor": cursor}).json()["records"]
    assert record["barcodes"] is not None


def test_stale_price_is_refreshed_once(db, fake_discogs):
    create_stale_record()

    refresh_catalog_data()
    refresh_catalog_data()

    assert fake_discogs.count_requests() == 1


def test_stale_price_of_an_inactive_owner_is_not_refreshed(db, fake_discogs):
    create_stale_record(owner__last_active_at=timezone.now() - timedelta(days=30))

    refresh_catalog_data()

    assert list_requests(fake_discogs) == []


def test_run_stops_at_the_budget_and_keeps_the_rest_pending(user, fake_discogs, settings):
    settings.DISCOGS_REQUESTS_PER_MINUTE = INTERACTIVE_RESERVE + 2
    for _ in range(3):
        create_unpriced_record(owner=user)

    refresh_catalog_data()

    assert Valuation.objects.count() == 2
    assert PendingFetch.objects.get().failure_count == 0


def test_failing_release_does_not_block_the_others(user, fake_discogs):
    failing_record, other_record = [create_unpriced_record(owner=user) for _ in range(2)]
    fake_discogs.add_fault(release_id=failing_record.release_id, status=500)

    refresh_catalog_data()

    assert Valuation.objects.get().release_id == other_record.release_id


def test_failed_release_is_retried_only_after_its_delay(db, fake_discogs):
    create_unpriced_record()
    fake_discogs.add_fault(status=500)
    refresh_catalog_data()

    refresh_catalog_data()
    with time_machine.travel(timezone.now() + timedelta(minutes=2)):
        refresh_catalog_data()

    assert fake_discogs.count_requests() == 2


def test_failed_refresh_keeps_the_previous_price(db, fake_discogs):
    create_stale_record()
    fake_discogs.add_fault(status=500)

    refresh_catalog_data()

    assert Decimal("30.00") in Valuation.objects.get().prices


def test_release_deleted_while_pending_is_not_requested(client, user, fake_discogs):
    record = create_unpriced_record(owner=user)
    fetch_queue.enqueue_pending_fetches()
    client.delete(f"/records/{record.id}")

    refresh_catalog_data()

    assert list_requests(fake_discogs) == []


def test_details_are_fetched_without_a_price_token(db, fake_discogs, settings):
    settings.DISCOGS_TOKEN = ""
    record = RecordFactory(release=ReleaseFactory())

    refresh_catalog_data()

    assert list_requests(fake_discogs) == [("release", record.release_id)]


@pytest.mark.django_db(transaction=True)
def test_overlapping_runs_request_each_release_once(fake_discogs):
    for _ in range(5):
        create_unpriced_record()

    run_concurrently(*[refresh_catalog_data] * 3)

    assert fake_discogs.count_requests() == 5
