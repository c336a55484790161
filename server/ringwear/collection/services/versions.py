"""The one write path of synced rows.

A writer holds its user's counter until it commits, so versions become visible in increasing order
and a phone that follows them misses no row.
"""

from collections.abc import Iterator, Mapping, Sequence
from contextlib import ExitStack, contextmanager
from datetime import datetime
from typing import Any, TypeVar
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from ringwear.accounts.models import User
from ringwear.collection.errors import OwnerDeletedError
from ringwear.collection.models import EditableRow, SyncCounter, SyncedRow
from ringwear.common.bulk import insert_rows
from ringwear.common.errors import IdConflictError

Row = TypeVar("Row", bound=SyncedRow)
# Locked counters by owner id.
Counters = Mapping[UUID, SyncCounter]

BATCH_SIZE = 1000


@contextmanager
def lock_collection(owner_id: UUID) -> Iterator[SyncCounter]:
    """Open a transaction in which no other writer can change the rows of owner_id.

    Raise OwnerDeletedError if the account is gone, as after waiting for its deletion's lock.
    """
    with transaction.atomic():
        counter, is_new = SyncCounter.objects.select_for_update().get_or_create(owner_id=owner_id)
        if is_new and not User.objects.filter(id=owner_id).exists():
            raise OwnerDeletedError
        yield counter


@contextmanager
def lock_collections(*owner_ids: UUID) -> Iterator[Counters]:
    """Like lock_collection for several users. Locking in id order prevents deadlocks."""
    with ExitStack() as stack:
        yield {
            owner_id: stack.enter_context(lock_collection(owner_id))
            for owner_id in sorted(set(owner_ids))
        }


def save_rows(counter: SyncCounter, rows: Sequence[SyncedRow]) -> None:
    """Insert or update rows, all of one model, and give each its own new version."""
    if not rows:
        return
    # A nested lock_collection of the same owner advances the row through another instance.
    counter.refresh_from_db(fields=["version"])
    for row in rows:
        counter.version += 1
        row.version = counter.version
    model = type(rows[0])
    new_rows = [row for row in rows if row._state.adding]
    changed_rows = [row for row in rows if not row._state.adding]
    insert_rows(new_rows)
    # An upsert is many times faster than the CASE expressions of bulk_update.
    model._default_manager.bulk_create(
        changed_rows,
        BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=[field.name for field in model._meta.fields if not field.primary_key],
    )
    counter.save()


def is_repeated_create(model: type[Row], *, row_id: UUID, owner_id: UUID) -> bool:
    """Return whether owner_id already created row_id. Raise IdConflictError if another user did."""
    row = model._default_manager.filter(id=row_id).only("owner_id").first()
    if row is not None and row.owner_id != owner_id:
        raise IdConflictError
    return row is not None


def clamp_edit_time(edited_at: datetime | None) -> datetime:
    """Return edited_at, or the server's time if edited_at is absent or later."""
    now = timezone.now()
    return min(edited_at or now, now)


def apply_edit(row: EditableRow, changes: dict[str, Any], edited_at: datetime) -> None:
    """Set each field in changes, unless the row holds a later edit of that field."""
    edit_time = edited_at.timestamp()
    for field_name, value in changes.items():
        if edit_time >= row.field_edit_times.get(field_name, edit_time):
            setattr(row, field_name, value)
            row.field_edit_times[field_name] = edit_time


def mark_deleted(row: EditableRow, private_field_names: Sequence[str]) -> None:
    """Turn row into a tombstone whose private fields hold their defaults."""
    row.deleted = True
    row.field_edit_times = {}
    for field in row._meta.fields:
        if field.name in private_field_names:
            setattr(row, field.attname, field.get_default())
