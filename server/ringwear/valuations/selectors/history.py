"""A collection's snapshots, and its changes since the latest one."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from django.conf import settings
from django.db.models import (
    BigIntegerField,
    BooleanField,
    ExpressionWrapper,
    Q,
    QuerySet,
    TextField,
)
from django.db.models.functions import Cast
from django.utils import timezone

from ringwear.collection.models import Record
from ringwear.valuations.changes import (
    CHANGE_FIELD_NAMES,
    RecordChange,
    RecordState,
    calculate_snapshot_amounts,
)
from ringwear.valuations.models import SnapshotBaseline, ValueSnapshot
from ringwear.valuations.selectors.collection_value import select_record_value
from ringwear.valuations.selectors.valuations import WINDOW_OVERLAP


def get_value_history(owner_id: UUID) -> list[dict[str, Any]]:
    """Return the snapshots, oldest first, followed by one calculated for today so far."""
    snapshots = ValueSnapshot.objects.filter(owner_id=owner_id, currency=settings.CURRENCY_CODE)
    rows = snapshots.order_by("date").values("date", "total_value", *CHANGE_FIELD_NAMES)
    baseline = get_baseline(owner_id)
    records = get_records_changed_since(baseline) if baseline else get_all_records(owner_id)
    changes = list_changes(records, baseline)
    amounts = calculate_snapshot_amounts(get_baseline_total(baseline), changes)
    return [*map(dict, rows), {"date": timezone.localdate(), **amounts}]


def get_baseline(owner_id: UUID) -> SnapshotBaseline | None:
    """Return None before the owner's first snapshot in CURRENCY_CODE."""
    return SnapshotBaseline.objects.filter(
        owner_id=owner_id, currency=settings.CURRENCY_CODE
    ).first()


def get_baseline_total(baseline: SnapshotBaseline | None) -> Decimal:
    return baseline.total_value if baseline else Decimal(0)


def get_all_records(owner_id: UUID) -> QuerySet[Record]:
    """Return the owner's records and tombstones."""
    return Record.objects.filter(owner_id=owner_id)


def get_records_changed_since(baseline: SnapshotBaseline) -> QuerySet[Record]:
    """Return the records that were written, or whose release's prices changed, after baseline."""
    records = get_all_records(baseline.owner_id).values_list("id", flat=True)
    written_records = records.filter(version__gt=baseline.version)
    repriced_records = records.filter(
        deleted=False, release__valuation__prices_changed_at__gte=baseline.read_at - WINDOW_OVERLAP
    )
    # Unlike an OR, a union lets PostgreSQL use an index for each condition.
    record_ids = written_records.union(repriced_records, all=True)
    # As a subquery, the ids would be estimated as the whole collection and joined by table scans.
    return Record.objects.filter(id__in=list(record_ids))


def list_changes(
    records: QuerySet[Record], baseline: SnapshotBaseline | None
) -> list[RecordChange]:
    """Return a change for each of records whose state differs from its state in baseline."""
    rows = records.values_list(
        # As text, because building 10,000 UUID objects takes longer than the query.
        Cast("id", TextField()),
        "deleted",
        "release_id",
        "media_grade",
        Cast(select_record_value() * 100, BigIntegerField()),
        ExpressionWrapper(Q(baseline__isnull=False), BooleanField()),
        "baseline__release_id",
        "baseline__media_grade",
        "baseline__value",
    )
    changes = []
    for record_id, is_deleted, release_id, grade, value, has_previous, *previous_fields in rows:
        previous = RecordState(*previous_fields) if baseline and has_previous else None
        current = None if is_deleted else RecordState(release_id, grade, value)
        if previous != current:
            changes.append(RecordChange(record_id, previous, current))
    return changes
