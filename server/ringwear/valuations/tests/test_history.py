from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest
from django.utils import timezone
from hypothesis import given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from ringwear.accounts.models import User
from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.catalog.tests.factories import ReleaseFactory
from ringwear.collection.services.market import move_record
from ringwear.collection.services.versions import lock_collections
from ringwear.collection.tests.factories import GearFactory, RecordFactory
from ringwear.imports.tests.factories import build_item, import_items
from ringwear.valuations.changes import (
    CHANGE_FIELD_NAMES,
    RecordChange,
    RecordState,
    calculate_snapshot_amounts,
    get_value,
)
from ringwear.valuations.models import ValueSnapshot
from ringwear.valuations.selectors.history import get_baseline, get_records_changed_since
from ringwear.valuations.services import snapshots
from ringwear.valuations.services.prices import update_valuation
from ringwear.valuations.services.snapshots import create_snapshot, create_snapshots
from ringwear.valuations.tasks import run_nightly_valuation
from ringwear.valuations.tests.factories import ValuationFactory, build_prices


@pytest.fixture
def record(user):
    """A record that was worth 30.00 in yesterday's snapshot."""
    valuation = ValuationFactory(updated_at=timezone.now() - timedelta(days=2))
    record = RecordFactory(owner=user, release=valuation.release, media_grade="NM")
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


def test_sold_record_moves_its_value_to_the_buyers_history(client, user, record):
    buyer = UserFactory()

    with lock_collections(user.id, buyer.id) as counters:
        move_record(counters, record, new_owner_id=buyer.id, purchase_price=Decimal(25))

    assert get_changes_of_today(client) == {"removed_change": "-30.00"}
    assert get_changes_of_today(create_client(buyer)) == {"added_change": "30.00"}


def test_imported_record_is_not_price_movement(client, user, record):
    item = build_item(1, ValuationFactory().release_id, fields={"media_grade": "VG+"})

    import_items(user, [item])

    assert get_changes_of_today(client) == {"added_change": "24.00"}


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


def test_total_of_today_includes_the_unchanged_records(client, user, record):
    RecordFactory(owner=user, release=record.release, media_grade="VG+")

    assert get_snapshots(client)[-1]["total_value"] == "54.00"


def test_reverted_edit_is_no_change(client, record):
    client.patch(f"/records/{record.id}", {"media_grade": "VG+"})
    client.patch(f"/records/{record.id}", {"media_grade": "NM"})

    assert get_changes_of_today(client) == {}


def test_removed_record_counts_in_one_snapshot_only(client, user, record):
    client.delete(f"/records/{record.id}")
    for day_offset in range(2):
        snapshot_date = timezone.localdate() + timedelta(days=day_offset)
        create_snapshot(owner_id=user.id, snapshot_date=snapshot_date)

    removed_changes = [snapshot["removed_change"] for snapshot in get_snapshots(client)]

    assert removed_changes == ["0.00", "-30.00", "0.00", "0.00"]


def test_price_stamped_before_the_snapshot_and_committed_after_counts(client, record, time_machine):
    time_machine.move_to(timezone.now() - timedelta(seconds=10))
    set_near_mint_price(record, "35.00")
    time_machine.shift(10)

    assert get_changes_of_today(client) == {"price_change": "5.00"}


def test_record_whose_prices_were_only_confirmed_is_not_compared(user, record):
    update_valuation(record.release_id, suggested_prices=record.release.valuation.prices)

    assert not get_records_changed_since(get_baseline(user.id)).exists()


def test_history_starts_again_in_a_new_currency(client, user, record, settings):
    settings.CURRENCY_CODE = "EUR"
    set_near_mint_price(record, "28.00")

    create_snapshot(owner_id=user.id, snapshot_date=timezone.localdate())

    amounts = [(row["total_value"], row["added_change"]) for row in get_snapshots(client)]
    assert amounts == [("28.00", "28.00"), ("28.00", "0.00")]


def test_account_deleted_during_the_nightly_run_does_not_stop_it(db, monkeypatch):
    owners = [RecordFactory().owner for _ in range(2)]

    def delete_first_owner_and_create_snapshot(*, owner_id, snapshot_date):
        if User.objects.count() == len(owners):
            User.objects.filter(id=owner_id).delete()
        create_snapshot(owner_id=owner_id, snapshot_date=snapshot_date)

    monkeypatch.setattr(snapshots, "create_snapshot", delete_first_owner_and_create_snapshot)

    create_snapshots()

    assert ValueSnapshot.objects.count() == 1


def test_nightly_snapshot_is_dated_the_previous_utc_day(user, time_machine):
    RecordFactory(owner=user)
    time_machine.move_to(datetime(2030, 3, 1, 3, tzinfo=UTC))

    run_nightly_valuation()

    assert str(ValueSnapshot.objects.get().date) == "2030-02-28"


def test_changes_of_the_previous_day_count_as_todays_until_the_nightly_run(
    user, record, time_machine
):
    set_near_mint_price(record, "35.00")
    tomorrow = timezone.now() + timedelta(days=1)
    time_machine.move_to(tomorrow.replace(hour=1))

    assert get_changes_of_today(create_client(user)) == {"price_change": "5.00"}


record_states = st.none() | st.builds(
    RecordState,
    st.sampled_from([None, 1, 2]),
    st.sampled_from([None, "NM", "VG"]),
    st.none() | st.integers(0, 10_000),
)


@hypothesis_settings(derandomize=True, deadline=None, database=None)
@given(changes=st.lists(st.builds(RecordChange, st.text(), record_states, record_states)))
def test_changes_lead_to_the_sum_of_the_current_values(changes):
    previous_total = Decimal(sum(get_value(change.previous) for change in changes)) / 100

    amounts = calculate_snapshot_amounts(previous_total, changes)

    assert amounts["total_value"] * 100 == sum(get_value(change.current) for change in changes)
