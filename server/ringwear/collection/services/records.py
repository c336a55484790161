from collections.abc import Sequence
from copy import copy
from datetime import datetime
from typing import Any
from uuid import UUID

from django.conf import settings
from django.utils import timezone
from rest_framework.exceptions import APIException, NotFound

from ringwear.catalog.models import PRESSING_FIELD_NAMES, Release
from ringwear.collection.errors import (
    RecordListedError,
    RecordReservedError,
    UnknownReleaseError,
)
from ringwear.collection.models import (
    DESCRIPTION_FIELD_NAMES,
    GRADE_FIELD_NAMES,
    MarketState,
    Record,
    RecordPhoto,
    RecordSource,
    SyncCounter,
)
from ringwear.collection.selectors import get_owned_records
from ringwear.collection.services.versions import (
    apply_edit,
    clamp_edit_time,
    is_repeated_create,
    lock_collection,
    mark_deleted,
    save_rows,
)

PRIVATE_FIELD_NAMES = ["notes", "shelf_location", "purchase_price", "purchase_currency"]
MARKET_ERRORS: dict[str, type[APIException]] = {
    MarketState.LISTED: RecordListedError,
    MarketState.RESERVED: RecordReservedError,
}

# The reason why each record id of a bulk call was left unchanged.
Rejections = dict[UUID, type[APIException]]


def create_record(
    *, owner_id: UUID, record_id: UUID, fields: dict[str, Any], edited_at: datetime | None = None
) -> None:
    """Add a record. A pressing field that fields omits is copied from the release."""
    with lock_collection(owner_id) as counter:
        if is_repeated_create(Record, row_id=record_id, owner_id=owner_id):
            return
        release = get_known_release(fields.get("release_id"))
        release_fields = {name: getattr(release, name) for name in PRESSING_FIELD_NAMES if release}
        record = Record(
            id=record_id,
            owner_id=owner_id,
            source=RecordSource.SEARCH if release else RecordSource.MANUAL,
            created_at=clamp_edit_time(edited_at),
            **(release_fields | add_purchase_currency(fields)),
        )
        save_rows(counter, [record])


def update_records(
    *,
    owner_id: UUID,
    record_ids: Sequence[UUID],
    changes: dict[str, Any],
    edited_at: datetime | None = None,
    keep_existing_grades: bool = False,
) -> Rejections:
    """Apply changes to each of record_ids that owner_id owns and whose market_state allows it.

    With keep_existing_grades, a grade in changes only fills an empty grade. It records no edit
    time, so a grade given on another phone replaces it whenever that edit arrives.
    """
    get_known_release(changes.get("release_id"))
    edit_time = clamp_edit_time(edited_at)
    fill_names = changes.keys() & GRADE_FIELD_NAMES if keep_existing_grades else set()
    edit = add_purchase_currency({name: changes[name] for name in changes.keys() - fill_names})
    with lock_collection(owner_id) as counter:
        records = list(get_owned_records(owner_id).filter(id__in=record_ids))
        rejections = reject_missing_ids(record_ids, records)
        for record in records:
            previous = copy(record)
            apply_edit(record, edit, edit_time)
            if record.release_id != previous.release_id:
                record.release_assigned_at = timezone.now()
            for field_name in fill_names:
                setattr(record, field_name, getattr(record, field_name) or changes[field_name])
            if not is_edit_allowed(previous, record):
                rejections[record.id] = MARKET_ERRORS[record.market_state]
        save_rows(counter, [record for record in records if record.id not in rejections])
    return rejections


def is_edit_allowed(previous: Record, edited: Record) -> bool:
    """Return whether the record's market_state permits the change from previous to edited."""
    if edited.market_state == MarketState.RESERVED:
        return all(
            getattr(edited, name) == getattr(previous, name) for name in DESCRIPTION_FIELD_NAMES
        )
    if edited.market_state == MarketState.LISTED:
        is_graded = bool(edited.media_grade and edited.sleeve_grade)
        return is_graded and edited.release_id == previous.release_id
    return True


def update_record(
    *, owner_id: UUID, record_id: UUID, changes: dict[str, Any], edited_at: datetime | None = None
) -> None:
    if rejections := update_records(
        owner_id=owner_id, record_ids=[record_id], changes=changes, edited_at=edited_at
    ):
        raise rejections[record_id]


def delete_records(*, owner_id: UUID, record_ids: Sequence[UUID]) -> Rejections:
    """Turn the records of owner_id into tombstones, except those that are listed or reserved."""
    with lock_collection(owner_id) as counter:
        records = list(Record.objects.filter(owner_id=owner_id, id__in=record_ids))
        rejections = reject_missing_ids(record_ids, records) | {
            record.id: MARKET_ERRORS[record.market_state]
            for record in records
            if record.market_state != MarketState.NONE
        }
        save_tombstones(counter, [record for record in records if record.id not in rejections])
    return rejections


def delete_record(*, owner_id: UUID, record_id: UUID) -> None:
    if rejections := delete_records(owner_id=owner_id, record_ids=[record_id]):
        raise rejections[record_id]


def save_tombstones(counter: SyncCounter, records: Sequence[Record]) -> None:
    for record in records:
        mark_deleted(record, PRIVATE_FIELD_NAMES)
    RecordPhoto.objects.filter(record__in=records).delete()
    save_rows(counter, records)


def get_known_release(release_id: int | None) -> Release | None:
    if release_id is None:
        return None
    release = Release.objects.filter(id=release_id).first()
    if release is None:
        raise UnknownReleaseError
    return release


def add_purchase_currency(fields: dict[str, Any]) -> dict[str, Any]:
    if "purchase_price" not in fields:
        return fields
    return {**fields, "purchase_currency": settings.CURRENCY_CODE}


def reject_missing_ids(record_ids: Sequence[UUID], records: Sequence[Record]) -> Rejections:
    found_ids = {record.id for record in records}
    return {record_id: NotFound for record_id in record_ids if record_id not in found_ids}
