"""The value of one user's collection, now and over time."""

from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.conf import settings
from django.db.models import (
    BigIntegerField,
    Case,
    Count,
    ExpressionWrapper,
    F,
    OuterRef,
    Q,
    QuerySet,
    Subquery,
    Sum,
    TextField,
    When,
)
from django.db.models.functions import Cast
from django.utils import timezone

from ringwear.collection.selectors import get_owned_records
from ringwear.valuations.changes import RecordState, calculate_snapshot_amounts
from ringwear.valuations.models import GRADES, SnapshotBaseline, ValueSnapshot
from ringwear.valuations.selectors.valuations import get_price_changes

MOVER_COUNT = 5


def select_grade_price(prices_field: str, *, grade_field: str) -> Case:
    """Return an expression for the element of the array prices_field that grade_field names."""
    cases = [
        When(Q((grade_field, grade)), then=f"{prices_field}__{index}")
        for index, grade in enumerate(GRADES)
    ]
    return Case(*cases)


def get_records_with_value(owner_id: UUID) -> QuerySet[Any]:
    """Annotate `value`: the price of the record's release at its media grade, or null."""
    price = select_grade_price("release__valuation__prices", grade_field="media_grade")
    value = Case(When(release__valuation__currency=settings.CURRENCY_CODE, then=price))
    return get_owned_records(owner_id).annotate(value=value)


def get_collection_value(owner_id: UUID) -> dict[str, Any]:
    return get_records_with_value(owner_id).aggregate(
        total_value=Sum("value", default=Decimal(0)),
        record_count=Count("*"),
        valued_record_count=Count("value"),
    )


def get_record_states(owner_id: UUID) -> dict[str, RecordState]:
    rows = get_records_with_value(owner_id).values_list(
        Cast("id", TextField()),
        "release_id",
        "media_grade",
        Cast(F("value") * 100, BigIntegerField()),
    )
    return {record_id: RecordState(*fields) for record_id, *fields in rows}


def get_baseline_states(owner_id: UUID) -> dict[str, RecordState]:
    """Return the record states of the latest snapshot, or none before the first snapshot."""
    baselines = SnapshotBaseline.objects.filter(owner_id=owner_id, currency=settings.CURRENCY_CODE)
    records = baselines.values_list("records", flat=True).first() or {}
    return {record_id: RecordState(*fields) for record_id, fields in records.items()}


def get_value_history(owner_id: UUID) -> list[dict[str, Any]]:
    """Return the snapshots, oldest first, followed by one calculated for today so far."""
    snapshots = ValueSnapshot.objects.filter(owner_id=owner_id, currency=settings.CURRENCY_CODE)
    amounts = calculate_snapshot_amounts(get_baseline_states(owner_id), get_record_states(owner_id))
    return [
        *map(dict, snapshots.order_by("date").values()),
        {"date": timezone.localdate(), **amounts},
    ]


def get_movers(*, owner_id: UUID, since: date = date.min) -> dict[str, list[dict[str, Any]]]:
    """Return the records whose price rose and fell most after since, while owner_id held them."""
    first_change = (
        get_price_changes()
        .filter(release=OuterRef("release"), date__gt=since)
        .filter(date__gte=OuterRef("release_assigned_at__date"))
        .annotate(grade=ExpressionWrapper(OuterRef("media_grade"), TextField()))
        .order_by("date")
        .values(price=select_grade_price("previous_prices", grade_field="grade"))[:1]
    )
    rows = (
        get_records_with_value(owner_id)
        .filter(media_grade__isnull=False)
        .order_by("release_id", "media_grade")
        .distinct("release_id", "media_grade")
        .values("value", record_id=Cast("id", TextField()), previous_value=Subquery(first_change))
    )
    movers = [row for row in rows if row["value"] and row["previous_value"]]
    movers.sort(key=calculate_movement, reverse=True)
    return {
        "risers": [row for row in movers[:MOVER_COUNT] if calculate_movement(row) > 0],
        "fallers": [row for row in movers[::-1][:MOVER_COUNT] if calculate_movement(row) < 0],
    }


def calculate_movement(row: dict[str, Decimal]) -> Decimal:
    return row["value"] - row["previous_value"]
