from decimal import Decimal
from typing import Any

from django.contrib.postgres.fields import ArrayField
from django.db import models

from ringwear.accounts.models import User
from ringwear.catalog.models import Release
from ringwear.collection.models import Record
from ringwear.common.grades import MediaGrade

# Every per-grade array has one element for each of these, in this order.
GRADES: list[str] = MediaGrade.values


def build_amount_field(**options: Any) -> "models.DecimalField[Decimal, Decimal]":
    return models.DecimalField(max_digits=14, decimal_places=2, **options)


def build_price_array_field() -> "ArrayField[Any, list[Decimal | None]]":
    return ArrayField(build_amount_field(null=True), size=len(GRADES))


class Sale(models.Model):
    """A completed order. It names no user, so it outlives the accounts of both parties."""

    order_id = models.UUIDField(primary_key=True)
    release = models.ForeignKey(Release, models.PROTECT, related_name="+", db_index=False)
    media_grade = models.CharField(max_length=10, choices=MediaGrade)
    price = build_amount_field()
    currency = models.CharField(max_length=3)
    completed_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.CheckConstraint(name="sale_price_positive", condition=models.Q(price__gt=0)),
        ]
        indexes = [models.Index(name="sale_by_release", fields=["release", "completed_at"])]


class Valuation(models.Model):
    """The value of a release at each grade. A release without a row has not been priced yet."""

    release = models.OneToOneField(Release, models.CASCADE, primary_key=True)
    currency = models.CharField(max_length=3)
    prices = build_price_array_field()
    # Above 0 only where the price is a community median.
    sale_counts = ArrayField(models.PositiveIntegerField(), size=len(GRADES))
    updated_at = models.DateTimeField(db_index=True)
    # Unlike updated_at, not advanced by a fetch that confirms the prices.
    prices_changed_at = models.DateTimeField(db_index=True)
    suggested_prices = build_price_array_field()
    suggestions_fetched_at = models.DateTimeField(null=True)
    # When the background task next considers fetching the suggestions again.
    refresh_due_at = models.DateTimeField(null=True, db_index=True)


class PriceChange(models.Model):
    """The prices of a release before and after one UTC day on which they changed."""

    release = models.ForeignKey(Release, models.CASCADE, related_name="+", db_index=False)
    date = models.DateField()
    currency = models.CharField(max_length=3)
    previous_prices = build_price_array_field()
    prices = build_price_array_field()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="price_change_unique", fields=["release", "date"]),
        ]


class ValueSnapshot(models.Model):
    """A collection's value at the end of a day. The changes sum to the day's difference."""

    owner = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    date = models.DateField()
    currency = models.CharField(max_length=3)
    total_value = build_amount_field()
    price_change = build_amount_field()
    added_change = build_amount_field()
    removed_change = build_amount_field()
    regraded_change = build_amount_field()
    coverage_change = build_amount_field()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="value_snapshot_unique", fields=["owner", "date"]),
        ]


class SnapshotBaseline(models.Model):
    """The point at which a user's latest snapshot read the collection."""

    owner = models.OneToOneField(User, models.CASCADE, primary_key=True, related_name="+")
    currency = models.CharField(max_length=3)
    total_value = build_amount_field()
    # The owner's sync version.
    version = models.BigIntegerField()
    read_at = models.DateTimeField()


class RecordBaseline(models.Model):
    """A record's state in its owner's latest snapshot, with which the next one is compared."""

    record = models.OneToOneField(Record, models.CASCADE, primary_key=True, related_name="baseline")
    release_id = models.IntegerField(null=True)
    media_grade = models.CharField(max_length=10, choices=MediaGrade, null=True)  # noqa: DJ001
    # In minor units.
    value = models.BigIntegerField(null=True)


class FetchKind(models.TextChoices):
    PRICES = "prices"
    DETAILS = "details"


class PendingFetch(models.Model):
    """A Discogs request that an owner's record needs. One request serves every owner."""

    owner = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    release = models.ForeignKey(Release, models.CASCADE, related_name="+")
    kind = models.CharField(max_length=10, choices=FetchKind)
    failure_count = models.PositiveSmallIntegerField(default=0)
    due_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="pending_fetch_unique", fields=["owner", "kind", "release"]
            ),
        ]


class FetchCursor(models.Model):
    """The sync version up to which a user's records have been checked for pending fetches."""

    owner = models.OneToOneField(
        User, models.CASCADE, primary_key=True, related_name="fetch_cursor"
    )
    version = models.BigIntegerField()
