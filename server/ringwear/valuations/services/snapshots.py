"""The nightly snapshot of each collection's value."""

from collections.abc import Sequence
from contextlib import suppress
from datetime import date, timedelta
from uuid import UUID

from django.conf import settings
from django.utils import timezone

from ringwear.collection.errors import OwnerDeletedError
from ringwear.collection.models import SyncCounter
from ringwear.collection.services.versions import lock_collection
from ringwear.common.bulk import insert_rows
from ringwear.valuations.changes import RecordChange, calculate_snapshot_amounts
from ringwear.valuations.models import RecordBaseline, SnapshotBaseline, ValueSnapshot
from ringwear.valuations.selectors.history import (
    get_all_records,
    get_baseline,
    get_baseline_total,
    list_changes,
)


def create_snapshots() -> None:
    """Record every collection's current value as that of the UTC day that has just ended."""
    yesterday = timezone.localdate() - timedelta(days=1)
    for owner_id in SyncCounter.objects.values_list("owner_id", flat=True):
        with suppress(OwnerDeletedError):
            create_snapshot(owner_id=owner_id, snapshot_date=yesterday)


def create_snapshot(*, owner_id: UUID, snapshot_date: date) -> None:
    """Do nothing if snapshot_date has a snapshot, or the owner's history has not started."""
    with lock_collection(owner_id) as counter:
        if ValueSnapshot.objects.filter(owner_id=owner_id, date=snapshot_date).exists():
            return
        read_at = timezone.now()
        baseline = get_baseline(owner_id)
        changes = list_changes(get_all_records(owner_id), baseline)
        if not baseline and not changes:
            return
        amounts = calculate_snapshot_amounts(get_baseline_total(baseline), changes)
        ValueSnapshot.objects.create(
            owner_id=owner_id, date=snapshot_date, currency=settings.CURRENCY_CODE, **amounts
        )
        if not baseline:
            # Any rows that exist are in another currency.
            RecordBaseline.objects.filter(record__owner_id=owner_id).delete()
        save_record_baselines(changes)
        SnapshotBaseline(
            owner_id=owner_id,
            currency=settings.CURRENCY_CODE,
            total_value=amounts["total_value"],
            version=counter.version,
            read_at=read_at,
        ).save()


def save_record_baselines(changes: Sequence[RecordChange]) -> None:
    outdated_ids = [change.record_id for change in changes if change.previous]
    RecordBaseline.objects.filter(record_id__in=outdated_ids).delete()
    insert_rows(
        [
            RecordBaseline(record_id=change.record_id, **change.current._asdict())
            for change in changes
            if change.current
        ]
    )
