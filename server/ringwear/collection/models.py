import uuid

from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Q
from django.utils import timezone

from ringwear.accounts.models import User
from ringwear.catalog.models import PRESSING_FIELD_NAMES, Pressing, Release
from ringwear.common.grades import MediaGrade, SleeveGrade
from ringwear.common.search import SearchText, build_search_index
from ringwear.media.models import Media

MAX_NOTES_LENGTH = 5000


class SyncCounter(models.Model):
    """The last version given to any of a user's rows. Writers lock it until they commit."""

    owner = models.OneToOneField(User, models.CASCADE, primary_key=True, related_name="+")
    version = models.BigIntegerField(default=0)


class SyncedRow(models.Model):
    """A row that phones keep a copy of. Write it only through `services.versions.save_rows`."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    owner = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    version = models.BigIntegerField()
    # A deleted row stays as a tombstone, so that other phones learn of the deletion.
    deleted = models.BooleanField(default=False)

    class Meta:
        abstract = True


class EditableRow(SyncedRow):
    # Field name to the POSIX time of its last edit. A field never edited has no entry.
    field_edit_times = models.JSONField(default=dict)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True


class RecordSource(models.TextChoices):
    IMPORT = "import"
    SEARCH = "search"
    MANUAL = "manual"


class MarketState(models.TextChoices):
    NONE = "none"
    LISTED = "listed"
    RESERVED = "reserved"


IS_LISTED = Q(market_state=MarketState.LISTED)
GRADE_FIELD_NAMES = ["media_grade", "sleeve_grade"]
# What another user learns of a record in the market.
DESCRIPTION_FIELD_NAMES = ["release_id", *PRESSING_FIELD_NAMES, *GRADE_FIELD_NAMES]
SEARCHED_FIELD_NAMES = ["artist", "title", "label", "catno", "variant"]
RECORD_SEARCH_TEXT = SearchText(*SEARCHED_FIELD_NAMES)


class Record(EditableRow, Pressing):
    """One owned copy. A user may own several copies of a release."""

    release = models.ForeignKey(Release, models.PROTECT, null=True, related_name="records")
    # When the record was created or last matched to another release.
    release_assigned_at = models.DateTimeField(default=timezone.now)
    # The pressing key of the import item that added the record, or empty. It outlives an edit or
    # a deletion, so that a later import does not add the item again.
    imported_pressing_key = models.CharField(max_length=64, default="")
    source = models.CharField(max_length=10, choices=RecordSource)
    media_grade = models.CharField(max_length=10, choices=MediaGrade, null=True)  # noqa: DJ001
    sleeve_grade = models.CharField(max_length=10, choices=SleeveGrade, null=True)  # noqa: DJ001
    notes = models.TextField(default="")
    shelf_location = models.CharField(max_length=100, default="")
    purchase_price = models.DecimalField(max_digits=12, decimal_places=2, null=True)
    purchase_currency = models.CharField(max_length=3, default="")
    market_state = models.CharField(max_length=10, choices=MarketState, default=MarketState.NONE)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="record_version_unique", fields=["owner", "version"]),
            models.CheckConstraint(
                name="record_in_market_not_deleted",
                condition=Q(deleted=False) | Q(market_state=MarketState.NONE),
            ),
        ]
        indexes = [
            models.Index(
                name="record_list",
                fields=["owner", "created_at", "id"],
                condition=Q(deleted=False),
            ),
            models.Index(
                name="record_value",
                fields=["owner", "release"],
                include=["media_grade"],
                condition=Q(deleted=False),
            ),
            models.Index(
                name="record_assignments",
                fields=["owner", "release_assigned_at"],
                condition=Q(deleted=False),
            ),
            models.Index(
                name="record_artists_by_owner",
                fields=["owner", "artist"],
                condition=Q(deleted=False),
            ),
            models.Index(
                name="record_owners_by_artist",
                fields=["artist", "owner"],
                condition=Q(deleted=False),
            ),
            # The statistics object record_search_text, of migration 0008, has the same expression.
            build_search_index("record_listed_search", RECORD_SEARCH_TEXT, IS_LISTED),
            GinIndex(name="record_listed_genres", fields=["genres"], condition=IS_LISTED),
            models.Index(
                name="record_listed",
                fields=["id"],
                include=["media_grade", "genres"],
                condition=IS_LISTED,
            ),
        ]


class RecordPhoto(models.Model):
    record = models.ForeignKey(Record, models.CASCADE, related_name="+", db_index=False)
    media = models.ForeignKey(Media, models.CASCADE, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(name="record_photo_unique", fields=["record", "media"]),
        ]


class GearType(models.TextChoices):
    TURNTABLE = "turntable"
    CARTRIDGE = "cartridge"
    AMP = "amp"
    SPEAKERS = "speakers"
    OTHER = "other"


class Gear(EditableRow):
    type = models.CharField(max_length=10, choices=GearType)
    brand = models.CharField(max_length=100)
    model = models.CharField(max_length=100, default="")
    notes = models.TextField(default="")
    photo = models.ForeignKey(Media, models.SET_NULL, null=True, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(name="gear_version_unique", fields=["owner", "version"]),
        ]


class Spin(SyncedRow):
    record = models.ForeignKey(Record, models.CASCADE, related_name="spins", db_index=False)
    played_at = models.DateTimeField()
    # The phone's calendar day at played_at.
    local_date = models.DateField()
    # The phone's offset when it sent the spin. It tells the server when the owner's day ends.
    utc_offset_minutes = models.SmallIntegerField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="spin_version_unique", fields=["owner", "version"]),
        ]
        indexes = [
            models.Index(name="spin_by_record", fields=["record", "local_date"]),
            models.Index(
                name="spin_list", fields=["owner", "played_at", "id"], condition=Q(deleted=False)
            ),
            models.Index(
                name="spin_dates", fields=["owner", "local_date"], condition=Q(deleted=False)
            ),
        ]
