from decimal import Decimal

import pytest
from django.utils import timezone

from ringwear.catalog.tests.factories import ReleaseFactory
from ringwear.collection.models import Record, RecordPhoto
from ringwear.collection.services.versions import lock_collections
from ringwear.collection.tests.factories import RecordFactory
from ringwear.common.tests.concurrency import run_concurrently
from ringwear.market.errors.listings import RecordUnavailableError
from ringwear.market.services.reservations import release_records, reserve_records, transfer_record
from ringwear.market.tests.factories import ListingFactory

pytestmark = pytest.mark.django_db


def call_locked(service, *records, **options):
    with lock_collections(*(record.owner_id for record in records)) as counters:
        service(counters, [record.id for record in records], **options)


def transfer_to(buyer, listing, **options):
    with lock_collections(listing.seller_id, buyer.id) as counters:
        return transfer_record(counters, record_id=listing.record_id, buyer_id=buyer.id, **options)


def get_states(listing):
    listing.refresh_from_db()
    return listing.state, listing.record.market_state


def test_reserving_a_record_reserves_its_listing():
    listing = ListingFactory()

    call_locked(reserve_records, listing.record)

    assert get_states(listing) == ("reserved", "reserved")


@pytest.mark.parametrize("fields", [{"market_state": "reserved"}, {"deleted": True}])
def test_one_unavailable_record_prevents_every_reservation(fields):
    listing = ListingFactory()

    with pytest.raises(RecordUnavailableError):
        call_locked(reserve_records, listing.record, RecordFactory(**fields))

    assert get_states(listing) == ("active", "listed")


@pytest.mark.django_db(transaction=True)
def test_one_of_two_opposite_reservations_succeeds():
    first, second = RecordFactory.create_batch(2)

    def try_reservation(*records):
        try:
            call_locked(reserve_records, *records)
        except RecordUnavailableError:
            return False
        return True

    results = run_concurrently(
        lambda: try_reservation(first, second), lambda: try_reservation(second, first)
    )

    assert sorted(results) == [False, True]


@pytest.mark.parametrize(
    ("relist", "expected_states"), [(True, ("active", "listed")), (False, ("withdrawn", "none"))]
)
def test_release_relists_or_withdraws(relist, expected_states):
    listing = ListingFactory(state="reserved")

    call_locked(release_records, listing.record, relist=relist)

    assert get_states(listing) == expected_states


def test_released_record_without_a_listing_leaves_the_market():
    record = RecordFactory(market_state="reserved")

    call_locked(release_records, record)

    record.refresh_from_db()
    assert record.market_state == "none"


def test_each_transition_is_an_event():
    listing = ListingFactory()

    call_locked(reserve_records, listing.record)
    call_locked(release_records, listing.record)

    assert [event.state for event in listing.events.order_by("id")] == ["reserved", "active"]


def test_buyer_syncs_the_pressing_and_grades_and_nothing_private(client, user):
    release = ReleaseFactory()
    listing = ListingFactory(
        state="reserved", record__release=release, record__notes="Gift", record__shelf_location="B2"
    )
    RecordPhoto.objects.create(record=listing.record, media=listing.photos[0])

    transfer_to(user, listing, purchase_price=Decimal(20))

    [record] = client.get("/sync", {"cursor": 0}).json()["records"]
    expected = {
        "release_id": release.id,
        "media_grade": "VG+",
        "sleeve_grade": "VG",
        "market_state": "none",
        "purchase_price": "20.00",
        "notes": "",
        "shelf_location": "",
        "photos": [],
    }
    assert {name: record[name] for name in expected} == expected


def test_transfer_sells_the_listing_and_archives_the_sellers_record(user):
    listing = ListingFactory(state="reserved", record__notes="Gift")

    transfer_to(user, listing)

    assert get_states(listing) == ("sold", "none")
    assert (listing.record.deleted, listing.record.notes) == (True, "")


def test_record_is_transferred_once(user):
    listing = ListingFactory(state="reserved")
    transfer_to(user, listing)

    with pytest.raises(RecordUnavailableError):
        transfer_to(user, listing)

    assert Record.objects.filter(deleted=False).count() == 1


def test_released_listing_of_a_suspended_seller_is_withdrawn():
    listing = ListingFactory()
    call_locked(reserve_records, listing.record)
    listing.seller.suspended_at = timezone.now()
    listing.seller.save()

    call_locked(release_records, listing.record)

    assert get_states(listing) == ("withdrawn", "none")
