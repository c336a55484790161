from datetime import date, timedelta
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from ringwear.collection.models import SyncCounter
from ringwear.valuations.changes import calculate_snapshot_amounts
from ringwear.valuations.models import SnapshotBaseline, ValueSnapshot
from ringwear.valuations.selectors.collection_value import get_baseline_states, get_record_states


def create_snapshots() -> None:
    """Record every collection's current value as that of the UTC day that has just ended."""
    yesterday = timezone.localdate() - timedelta(days=1)
    for owner_id in SyncCounter.objects.values_list("owner_id", flat=True):
        create_snapshot(owner_id=owner_id, snapshot_date=yesterday)


@transaction.atomic
def create_snapshot(*, owner_id: UUID, snapshot_date: date) -> None:
    """Do nothing if snapshot_date has a snapshot, or the collection was empty and still is."""
    previous_states = get_baseline_states(owner_id)
    current_states = get_record_states(owner_id)
    if not previous_states and not current_states:
        return
    amounts = calculate_snapshot_amounts(previous_states, current_states)
    _, is_created = ValueSnapshot.objects.get_or_create(
        owner_id=owner_id,
        date=snapshot_date,
        defaults={"currency": settings.CURRENCY_CODE, **amounts},
    )
    if is_created and current_states != previous_states:
        SnapshotBaseline(
            owner_id=owner_id, currency=settings.CURRENCY_CODE, records=current_states
        ).save()
