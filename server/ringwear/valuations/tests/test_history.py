from datetime import timedelta

import pytest
from django.utils import timezone
from hypothesis import given, settings
from hypothesis import strategies as st

from ringwear.catalog.tests.factories import ReleaseFactory
from ringwear.collection.tests.factories import GearFactory, RecordFactory
from ringwear.valuations.changes import CHANGE_FIELD_NAMES, RecordState, calculate_snapshot_amounts
from ringwear.valuations.models import ValueSnapshot
from ringwear.valuations.services.prices import update_valuation
from ringwear.valuations.services.snapshots import create_snapshot
from ringwear.valuations.tasks import run_nightly_valuation
from ringwear.valuations.tests.factories import ValuationFactory, build_prices


@pytest.fixture
def record(user):
    """A record that was worth 30.00 in yesterday's snapshot."""
    record = RecordFactory(owner=user, release=ValuationFactory().release, media_grade="NM")
    run_nightly_valuation()
    return record


def get_snapshots(client):
    return client.get("/collection/value/history").json()["snapshots"]


def get_changes_of_today(client):
    today = get_snapshots(client)[-1]
    return {name: today[name] for name in CHANGE_FIELD_NAMES if today[name] != "0.00"}


def set_near_mint_price(record, price):
    update_valuation(record.release_id, suggested_prices=build_prices({"NM": price}))


def test_new_collection_has_only_today(client, user):
    RecordFactory(owner=user, release=ValuationFactory().release, media_grade="NM")

    [snapshot] = get_snapshots(client)

    assert (snapshot["date"], snapshot["total_value"]) == (str(timezone.localdate()), "30.00")


def test_history_does_not_start_before_the_first_record(user):
    GearFactory(owner=user)

    run_nightly_valuation()

    assert not ValueSnapshot.objects.exists()


def test_snapshot_keeps_its_total_after_prices_change(client, record):
    set_near_mint_price(record, "35.00")

    assert [snapshot["total_value"] for snapshot in get_snapshots(client)] == ["30.00", "35.00"]


def test_price_change_is_price_movement(client, record):
    set_near_mint_price(record, "27.50")

    assert get_changes_of_today(client) == {"price_change": "-2.50"}


def test_added_copy_is_not_price_movement(client, user, record):
    RecordFactory(owner=user, release=record.release, media_grade="NM")

    assert get_changes_of_today(client) == {"added_change": "30.00"}


def test_removed_record_is_not_price_movement(client, record):
    client.delete(f"/records/{record.id}")

    assert get_changes_of_today(client) == {"removed_change": "-30.00"}


def test_regraded_record_is_not_price_movement(client, record):
    client.patch(f"/records/{record.id}", {"media_grade": "VG+"})

    assert get_changes_of_today(client) == {"regraded_change": "-6.00"}


def test_corrected_pressing_is_not_price_movement(client, record):
    valuation = ValuationFactory(prices=build_prices({"NM": "100.00"}))
    client.patch(f"/records/{record.id}", {"release_id": valuation.release_id})

    assert get_changes_of_today(client) == {"regraded_change": "70.00"}


def test_first_price_is_not_price_movement(client, user):
    record = RecordFactory(owner=user, release=ReleaseFactory(), media_grade="NM")
    run_nightly_valuation()

    set_near_mint_price(record, "30.00")

    assert get_changes_of_today(client) == {"coverage_change": "30.00"}


def test_repeated_nightly_run_loses_no_change(client, record):
    set_near_mint_price(record, "35.00")

    run_nightly_valuation()

    assert get_changes_of_today(client) == {"price_change": "5.00"}


def test_each_change_is_measured_from_the_previous_snapshot(client, user):
    record = RecordFactory(owner=user, release=ValuationFactory().release, media_grade="NM")
    for age_days, price in [(3, "30.00"), (2, "35.00"), (1, "34.00")]:
        set_near_mint_price(record, price)
        snapshot_date = timezone.localdate() - timedelta(days=age_days)
        create_snapshot(owner_id=user.id, snapshot_date=snapshot_date)

    price_changes = [snapshot["price_change"] for snapshot in get_snapshots(client)]

    assert price_changes == ["0.00", "5.00", "-1.00", "0.00"]


record_states = st.dictionaries(
    st.sampled_from("abcde"),
    st.builds(
        RecordState,
        st.sampled_from([None, 1, 2]),
        st.sampled_from([None, "NM", "VG"]),
        st.none() | st.integers(0, 10_000),
    ),
)


@settings(derandomize=True, deadline=None, database=None)
@given(previous=record_states, current=record_states)
def test_changes_sum_to_the_difference_between_totals(previous, current):
    previous_total = calculate_snapshot_amounts({}, previous)["total_value"]

    amounts = calculate_snapshot_amounts(previous, current)

    change = sum(amounts[name] for name in CHANGE_FIELD_NAMES)
    assert previous_total + change == amounts["total_value"]
