from datetime import UTC, date, datetime, timedelta
from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone

from ringwear.collection.errors import FutureSpinError, ImpossibleLocalDateError, SpinLimitError
from ringwear.collection.models import Record, Spin
from ringwear.collection.services.versions import is_repeated_create, lock_collection, save_rows
from ringwear.collection.utc_offsets import MAX_UTC_OFFSET, MIN_UTC_OFFSET

MAX_DAILY_SPINS_PER_RECORD = 50
CLOCK_TOLERANCE = timedelta(minutes=5)


def create_spin(
    *,
    owner_id: UUID,
    spin_id: UUID,
    record_id: UUID,
    played_at: datetime,
    local_date: date,
    utc_offset_minutes: int | None = None,
) -> None:
    """Log a spin. The record may have been deleted since, as the spin may arrive late."""
    check_spin_time(played_at, local_date)
    with lock_collection(owner_id) as counter:
        if is_repeated_create(Spin, row_id=spin_id, owner_id=owner_id):
            return
        record = get_object_or_404(Record, owner_id=owner_id, id=record_id)
        spin_count = record.spins.filter(local_date=local_date, deleted=False).count()
        if spin_count >= MAX_DAILY_SPINS_PER_RECORD:
            raise SpinLimitError
        spin = Spin(
            id=spin_id,
            owner_id=owner_id,
            record=record,
            played_at=played_at,
            local_date=local_date,
            utc_offset_minutes=utc_offset_minutes,
        )
        save_rows(counter, [spin])


def delete_spin(*, owner_id: UUID, spin_id: UUID) -> None:
    with lock_collection(owner_id) as counter:
        spin = get_object_or_404(Spin, owner_id=owner_id, id=spin_id)
        spin.deleted = True
        save_rows(counter, [spin])


def check_spin_time(played_at: datetime, local_date: date) -> None:
    if played_at > timezone.now() + CLOCK_TOLERANCE:
        raise FutureSpinError
    time_since_midnight = played_at - datetime.combine(local_date, datetime.min.time(), UTC)
    if not -MAX_UTC_OFFSET <= time_since_midnight < timedelta(days=1) - MIN_UTC_OFFSET:
        raise ImpossibleLocalDateError
