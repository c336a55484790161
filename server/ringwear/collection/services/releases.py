"""Sends changes of a release to its owners' phones, by giving their records new versions."""

from collections.abc import Collection
from contextlib import suppress

from ringwear.catalog.models import CoverChange, Release
from ringwear.collection.errors import OwnerDeletedError
from ringwear.collection.models import Record
from ringwear.collection.services.versions import lock_collection, save_rows

COVER_BATCH_SIZE = 200
# Fields that some imports lack and a known release supplies.
RELEASE_DEFAULT_FIELD_NAMES = ["genres", "country"]


def publish_cover_changes() -> None:
    """Publish the releases of the oldest COVER_BATCH_SIZE cover changes."""
    changes = CoverChange.objects.order_by("id")[:COVER_BATCH_SIZE]
    publish_releases(set(changes.values_list("release_id", flat=True)))


def publish_releases(release_ids: Collection[int]) -> None:
    """Give each copy of the releases a new version, so that phones get its cover and barcodes."""
    # Read first: a change that commits during this call stays queued.
    changes = CoverChange.objects.filter(release_id__in=release_ids)
    change_ids = list(changes.values_list("id", flat=True))
    copies = Record.objects.filter(release_id__in=release_ids, deleted=False)
    for owner_id in set(copies.values_list("owner_id", flat=True)):
        with suppress(OwnerDeletedError), lock_collection(owner_id) as counter:
            records = list(copies.filter(owner_id=owner_id).select_related("release"))
            for record in records:
                fill_release_defaults(record, record.release)
            save_rows(counter, records)
    CoverChange.objects.filter(id__in=change_ids).delete()


def fill_release_defaults(record: Record, release: Release | None) -> None:
    """Copy each of RELEASE_DEFAULT_FIELD_NAMES that is empty and that the owner has not edited."""
    for name in RELEASE_DEFAULT_FIELD_NAMES:
        if release and not getattr(record, name) and name not in record.field_edit_times:
            setattr(record, name, getattr(release, name))
