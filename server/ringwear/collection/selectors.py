"""Reads of a user's own rows. The `get_*_values` functions give the dicts that serializers take."""

from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Case, F, OuterRef, QuerySet, When
from django.db.models.functions import JSONObject

from ringwear.collection.errors import CursorAheadError
from ringwear.collection.models import Gear, Record, RecordPhoto, Spin, SyncCounter
from ringwear.common.counts import SubqueryCount

SYNC_PAGE_SIZE = 5000


def get_owned_records(owner_id: UUID) -> QuerySet[Record]:
    return Record.objects.filter(owner_id=owner_id, deleted=False)


def get_owned_gear(owner_id: UUID) -> QuerySet[Gear]:
    return Gear.objects.filter(owner_id=owner_id, deleted=False)


def get_logged_spins(owner_id: UUID) -> QuerySet[Spin]:
    return Spin.objects.filter(owner_id=owner_id, deleted=False)


def get_record_values(records: QuerySet[Record]) -> QuerySet[Record, Any]:
    photos = RecordPhoto.objects.filter(record=OuterRef("id")).order_by("id")
    return records.annotate(
        cover_url=F("release__cover_url"),
        thumbnail_url=F("release__thumbnail_url"),
        master_id=F("release__master_id"),
        barcodes=Case(When(release__details_fetched_at__isnull=False, then="release__barcodes")),
        photos=ArraySubquery(photos.values(photo=JSONObject(id="media_id", key="media__key"))),
    ).values()


def get_record_values_with_spin_count(records: QuerySet[Record]) -> QuerySet[Record, Any]:
    spins = Spin.objects.filter(record=OuterRef("id"), deleted=False)
    return get_record_values(records.annotate(spin_count=SubqueryCount(spins.values("id"))))


def get_gear_values(gear: QuerySet[Gear]) -> QuerySet[Gear, Any]:
    photo = JSONObject(id="photo_id", key="photo__key")
    return gear.annotate(photo_values=Case(When(photo__isnull=False, then=photo))).values()


def get_latest_version(owner_id: UUID) -> int:
    counter = SyncCounter.objects.filter(owner_id=owner_id).first()
    return counter.version if counter else 0


def get_changes(*, owner_id: UUID, cursor: int) -> dict[str, Any]:
    """Return up to SYNC_PAGE_SIZE rows and tombstones whose version is above cursor."""
    latest_version = get_latest_version(owner_id)
    if cursor > latest_version:
        raise CursorAheadError
    changed = {"owner_id": owner_id, "version__gt": cursor, "version__lte": latest_version}
    records = Record.objects.filter(**changed)
    gear = Gear.objects.filter(**changed)
    spins = Spin.objects.filter(**changed)
    versions = records.values_list("version", flat=True).union(
        gear.values_list("version"), spins.values_list("version"), all=True
    )
    page_end = next(iter(versions.order_by("version")[SYNC_PAGE_SIZE - 1 :][:1]), latest_version)
    return {
        "records": list(get_record_values(records.filter(version__lte=page_end))),
        "gear": list(get_gear_values(gear.filter(version__lte=page_end))),
        "spins": list(spins.filter(version__lte=page_end).values()),
        "cursor": page_end,
        # Read again: a concurrent write may have moved a row out of this page.
        "has_more": get_latest_version(owner_id) > page_end,
    }
