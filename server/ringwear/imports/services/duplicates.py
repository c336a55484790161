"""Decides which items an import skips.

The nth copy of a pressing in the source is matched with the user's nth record of it: first the
records they own, then those that an earlier import added and they have removed.
"""

import hashlib
from collections import Counter
from collections.abc import Mapping, Sequence
from typing import Any

from django.db.models import Q

from ringwear.collection.models import Record
from ringwear.imports.items import ImportItem
from ringwear.imports.models import ImportJob, SkipReason

# The fields that identify a pressing that has no release_id.
IDENTIFYING_FIELD_NAMES = ["artist", "title", "label", "catno", "variant"]


def find_skip_reasons(job: ImportJob, items: Sequence[ImportItem]) -> list[SkipReason | None]:
    """Return, for each of the job's new items, why it is skipped, or None to add it."""
    pressing_keys = [get_item_pressing_key(item) for item in items]
    earlier_entries = job.entries.filter(pressing_key__in=set(pressing_keys) - {""})
    copy_counts = Counter(earlier_entries.values_list("pressing_key", flat=True))
    owned_counts, removed_counts = count_records(job, items)
    skip_reasons = []
    for item, key in zip(items, pressing_keys, strict=True):
        copy_counts[key] += 1
        skip_reasons.append(
            get_skip_reason(item, copy_counts[key], owned_counts[key], removed_counts[key])
        )
    return skip_reasons


def get_skip_reason(
    item: ImportItem, copy_number: int, owned_count: int, removed_count: int
) -> SkipReason | None:
    if item.is_invalid:
        return SkipReason.INVALID_ROW
    if copy_number <= owned_count:
        return SkipReason.ALREADY_OWNED
    if copy_number <= owned_count + removed_count:
        return SkipReason.REMOVED_EARLIER
    if not item.is_vinyl:
        return SkipReason.NOT_VINYL
    if copy_number > 1 and not item.adds_extra_copy:
        return SkipReason.EXTRA_COPY
    return None


def count_records(job: ImportJob, items: Sequence[ImportItem]) -> tuple[Counter[str], Counter[str]]:
    """Return the numbers of owned and of removed records of the items, by pressing key."""
    fields = [item.record_fields for item in items]
    release_ids = {values["release_id"] for values in fields if values.get("release_id")}
    titles = {values.get("title", "") for values in fields if not values.get("release_id")}
    records = Record.objects.filter(
        Q(release_id__in=release_ids)
        | Q(release_id=None, title__in=titles)
        | Q(imported_pressing_key__in=set(map(get_pressing_key, fields))),
        owner_id=job.owner_id,
    ).exclude(deleted=True, imported_pressing_key="")
    owned_counts: Counter[str] = Counter()
    removed_counts: Counter[str] = Counter()
    for record in records.values(
        "deleted", "release_id", "imported_pressing_key", *IDENTIFYING_FIELD_NAMES
    ):
        # An edited record counts as the pressing that was imported as well as its current one.
        keys = {get_pressing_key(record), record["imported_pressing_key"]}
        (removed_counts if record["deleted"] else owned_counts).update(keys)
    return owned_counts, removed_counts


def get_item_pressing_key(item: ImportItem) -> str:
    return "" if item.is_invalid else get_pressing_key(item.record_fields)


def get_pressing_key(record_fields: Mapping[str, Any]) -> str:
    """Return the release id, or else a hash of IDENTIFYING_FIELD_NAMES. Records store this key."""
    if record_fields.get("release_id"):
        return str(record_fields["release_id"])
    description = "\n".join(record_fields.get(name, "") for name in IDENTIFYING_FIELD_NAMES)
    return hashlib.sha256(description.encode()).hexdigest()
