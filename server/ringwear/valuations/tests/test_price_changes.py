from datetime import timedelta

import time_machine
from django.utils import timezone

from ringwear.catalog.tests.factories import ReleaseFactory
from ringwear.collection.tests.factories import RecordFactory
from ringwear.valuations.services.prices import update_valuation
from ringwear.valuations.tests.factories import build_prices


def create_priced_record(user, *prices_by_age_days, held_days=100):
    """Create an NM record whose release was priced at each (age in days, price) in turn."""
    release = ReleaseFactory()
    for age_days, price in prices_by_age_days:
        with time_machine.travel(timezone.now() - timedelta(days=age_days)):
            update_valuation(release.id, suggested_prices=build_prices({"NM": price}))
    assigned_at = timezone.now() - timedelta(days=held_days)
    return RecordFactory(
        owner=user, release=release, media_grade="NM", release_assigned_at=assigned_at
    )


def list_price_changes(client, record):
    results = client.get(f"/valuations/{record.release_id}/changes").json()["results"]
    return [(change["previous_prices"][1], change["prices"][1]) for change in results]


def list_movers(client, direction, **query):
    movers = client.get("/collection/value/movers", query).json()[direction]
    return [(mover["previous_value"], mover["value"]) for mover in movers]


def test_price_changes_are_listed_newest_first(client, user):
    record = create_priced_record(user, (9, "10"), (5, "12"), (1, "11"))

    assert list_price_changes(client, record) == [("12.00", "11.00"), ("10.00", "12.00")]


def test_first_and_repeated_prices_are_not_changes(client, user):
    record = create_priced_record(user, (9, "10"), (5, "10"))

    assert list_price_changes(client, record) == []


def test_changes_of_one_day_are_merged(client, user):
    record = create_priced_record(user, (9, "10"), (1, "12"), (1, "15"))

    assert list_price_changes(client, record) == [("10.00", "15.00")]


def test_risers_are_ordered_by_amount(client, user):
    create_priced_record(user, (9, "10"), (1, "15"))
    create_priced_record(user, (9, "100"), (1, "110"))
    create_priced_record(user, (9, "10"), (1, "5"))

    assert list_movers(client, "risers") == [("100.00", "110.00"), ("10.00", "15.00")]


def test_fallers_are_ordered_by_amount(client, user):
    create_priced_record(user, (9, "10"), (1, "5"))
    create_priced_record(user, (9, "100"), (1, "90"))
    create_priced_record(user, (9, "10"), (1, "15"))

    assert list_movers(client, "fallers") == [("100.00", "90.00"), ("10.00", "5.00")]


def test_movement_is_measured_from_since(client, user):
    create_priced_record(user, (60, "10"), (40, "20"), (5, "25"))

    since = timezone.localdate() - timedelta(days=30)

    assert list_movers(client, "risers", since=since) == [("20.00", "25.00")]


def test_movement_before_the_record_was_added_does_not_count(client, user):
    create_priced_record(user, (60, "10"), (40, "20"), held_days=10)

    assert list_movers(client, "risers") == []


def test_identical_copies_are_listed_once(client, user):
    record = create_priced_record(user, (9, "10"), (0, "15"))
    RecordFactory(owner=user, release=record.release, media_grade="NM")

    assert list_movers(client, "risers") == [("10.00", "15.00")]


def test_identical_copies_move_from_when_the_first_was_added(client, user):
    record = create_priced_record(user, (9, "10"), (5, "15"), held_days=1)
    assigned_at = timezone.now() - timedelta(days=7)
    RecordFactory(
        owner=user, release=record.release, media_grade="NM", release_assigned_at=assigned_at
    )

    assert list_movers(client, "risers") == [("10.00", "15.00")]


def test_only_the_five_largest_risers_are_listed(client, user):
    for price in range(11, 17):
        create_priced_record(user, (9, "10"), (1, price))

    values = [value for _, value in list_movers(client, "risers")]

    assert values == ["16.00", "15.00", "14.00", "13.00", "12.00"]


def test_record_regraded_to_a_grade_without_a_price_is_no_mover(client, user):
    record = create_priced_record(user, (9, "10"), (1, "15"))

    client.patch(f"/records/{record.id}", {"media_grade": "VG"})

    assert list_movers(client, "risers") == []
