from decimal import Decimal

from django.utils import timezone

from ringwear.valuations.selectors.history import get_value_history
from ringwear.valuations.services.prices import NO_SALE_COUNTS
from ringwear.valuations.tests.factories import build_prices


def create_priced_release(apps, prices_by_grade):
    release = apps.get_model("catalog", "Release").objects.create(id=7)
    apps.get_model("valuations", "Valuation").objects.create(
        release=release,
        currency="USD",
        prices=build_prices(prices_by_grade),
        suggested_prices=build_prices(prices_by_grade),
        sale_counts=NO_SALE_COUNTS,
        updated_at=timezone.now(),
    )
    return release


def test_migration_keeps_the_changes_since_the_latest_snapshot(migrate_database):
    apps = migrate_database(
        ("collection", "0005_record_artist_indexes"), ("valuations", "0002_lookup_indexes")
    )
    owner = apps.get_model("accounts", "User").objects.create(email="ada@example.com")
    release = create_priced_release(apps, {"NM": "30.25", "VG+": "24.00"})
    records = apps.get_model("collection", "Record").objects
    repriced = records.create(owner=owner, version=1, release=release, media_grade="NM")
    regraded = records.create(owner=owner, version=2, release=release, media_grade="VG+")
    removed = records.create(owner=owner, version=3, release=release, deleted=True)
    unmatched = records.create(owner=owner, version=4)
    records.create(owner=owner, version=5, release=release, media_grade="VG+")
    apps.get_model("valuations", "SnapshotBaseline").objects.create(
        owner=owner,
        currency="USD",
        records={
            str(repriced.id): [release.id, "NM", 2975],
            str(regraded.id): [release.id, "NM", 2975],
            str(removed.id): [release.id, "NM", 2975],
            str(unmatched.id): [None, None, None],
        },
    )

    migrate_database()

    assert get_value_history(owner.id) == [
        {
            "date": timezone.localdate(),
            "total_value": Decimal("78.25"),
            "price_change": Decimal("0.50"),
            "added_change": Decimal("24.00"),
            "removed_change": Decimal("-29.75"),
            "regraded_change": Decimal("-5.75"),
            "coverage_change": Decimal(0),
        }
    ]
