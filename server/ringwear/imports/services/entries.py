"""Turns import items into records and skipped entries, whatever their source."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404

from ringwear.catalog.models import Release
from ringwear.collection.models import Record, RecordSource, SyncCounter
from ringwear.collection.services.records import add_purchase_currency
from ringwear.collection.services.releases import RELEASE_DEFAULT_FIELD_NAMES, fill_release_defaults
from ringwear.collection.services.versions import lock_collection, save_rows
from ringwear.common.bulk import insert_rows
from ringwear.imports.items import ImportItem
from ringwear.imports.models import ImportEntry, ImportJob, SkipReason
from ringwear.imports.selectors import get_own_jobs
from ringwear.imports.services.duplicates import (
    find_skip_reasons,
    get_item_pressing_key,
    get_pressing_key,
)


def store_items(job: ImportJob, counter: SyncCounter, items: Sequence[ImportItem]) -> int:
    """Add or skip each item that job has not met, and return their number.

    The caller holds the owner's collection lock, and has called create_missing_releases.
    """
    items_by_key = {item.key: item for item in items}
    known_keys = set(job.entries.filter(key__in=items_by_key).values_list("key", flat=True))
    new_items = [item for key, item in items_by_key.items() if key not in known_keys]
    outcomes = list(zip(new_items, find_skip_reasons(job, new_items), strict=True))
    create_records(counter, [item.record_fields for item, reason in outcomes if reason is None])
    insert_rows(
        [
            build_entry(job, item, index=index, skip_reason=skip_reason)
            for index, (item, skip_reason) in enumerate(outcomes, start=job.done)
        ]
    )
    return len(new_items)


def create_missing_releases(items: Sequence[ImportItem]) -> None:
    """Insert an empty Release for each unknown release_id, for Discogs to fill in later.

    Releases are shared by all users, so a user's file never supplies their fields.
    """
    release_ids = set(filter(None, (item.record_fields.get("release_id") for item in items)))
    release_ids -= set(Release.objects.filter(id__in=release_ids).values_list("id", flat=True))
    # In id order, so that concurrent imports cannot deadlock.
    releases = [Release(id=release_id) for release_id in sorted(release_ids)]
    insert_rows(releases, ignore_conflicts=True)


def add_skipped_items(
    *,
    owner_id: UUID,
    job_id: UUID,
    item_ids: Sequence[int] | None = None,
    reason: SkipReason | None = None,
) -> None:
    """Add the skipped items with item_ids, or all with reason. A repeated call adds nothing."""
    with lock_collection(owner_id) as counter:
        job = get_object_or_404(get_own_jobs(owner_id), id=job_id)
        entries = job.entries.exclude(skip_reason=None).exclude(skip_reason=SkipReason.INVALID_ROW)
        entries = (
            entries.filter(skip_reason=reason) if reason else entries.filter(id__in=item_ids or [])
        )
        create_records(
            counter, list(entries.order_by("index").values_list("record_fields", flat=True))
        )
        entries.update(skip_reason=None, record_fields={})


def create_records(counter: SyncCounter, field_sets: Sequence[dict[str, Any]]) -> None:
    release_ids = {fields["release_id"] for fields in field_sets if fields.get("release_id")}
    releases = Release.objects.only(*RELEASE_DEFAULT_FIELD_NAMES).in_bulk(release_ids)
    records = []
    for fields in field_sets:
        record = Record(
            owner_id=counter.owner_id,
            imported_pressing_key=get_pressing_key(fields),
            **{"source": RecordSource.IMPORT, **add_purchase_currency(fields)},
        )
        fill_release_defaults(record, releases.get(record.release_id))
        records.append(record)
    save_rows(counter, records)


def build_entry(
    job: ImportJob, item: ImportItem, *, index: int, skip_reason: SkipReason | None
) -> ImportEntry:
    return ImportEntry(
        job_id=job.id,
        key=item.key,
        index=index,
        pressing_key=get_item_pressing_key(item),
        release_id=item.record_fields.get("release_id"),
        artist=item.record_fields.get("artist", ""),
        title=item.record_fields.get("title", ""),
        skip_reason=skip_reason,
        record_fields=item.record_fields if skip_reason else {},
        row_number=item.row_number,
        cause=item.cause,
    )
