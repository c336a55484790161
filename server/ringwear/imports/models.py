from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.db.models import Q
from django.utils import timezone

from ringwear.accounts.models import User
from ringwear.catalog.models import Release


class ImportSource(models.TextChoices):
    DISCOGS = "discogs"
    CSV = "csv"


class ImportState(models.TextChoices):
    RUNNING = "running"
    PAUSED = "paused"
    # The job cannot be resumed, because the user has linked a different Discogs account.
    FAILED = "failed"
    CANCELLED = "cancelled"
    DONE = "done"


UNFINISHED_STATES = [ImportState.RUNNING, ImportState.PAUSED]


class PauseReason(models.TextChoices):
    TIMEOUT = "timeout"
    CATALOG_UNAVAILABLE = "catalog_unavailable"
    TOKEN_REVOKED = "token_revoked"
    UNLINKED = "unlinked"
    SERVER_ERROR = "server_error"


class SkipReason(models.TextChoices):
    EXTRA_COPY = "extra_copy"
    NOT_VINYL = "not_vinyl"
    REMOVED_EARLIER = "removed_earlier"
    ALREADY_OWNED = "already_owned"
    INVALID_ROW = "invalid_row"


class ImportJob(models.Model):
    """A user's latest import. Starting another deletes it."""

    id = models.UUIDField(primary_key=True)
    owner = models.OneToOneField(User, models.CASCADE, related_name="+")
    source = models.CharField(max_length=10, choices=ImportSource)
    # The Discogs username or the file's name.
    source_name = models.CharField(max_length=255)
    # What the source carries from one page to the next.
    source_state = models.JSONField(default=dict)
    state = models.CharField(max_length=10, choices=ImportState, default=ImportState.RUNNING)
    pause_reason = models.CharField(max_length=20, choices=PauseReason, null=True)  # noqa: DJ001
    # Null until the first page has been read.
    total = models.PositiveIntegerField(null=True)
    done = models.PositiveIntegerField(default=0)
    last_page = models.PositiveIntegerField(default=0)
    # Counts changes. A worker writes only if the job is unchanged since it read its page.
    revision = models.PositiveIntegerField(default=0)
    # Whether the job waits for the Discogs rate limit, until restart_at.
    is_waiting = models.BooleanField(default=False)
    # When a running job is handed to a worker again: after a wait, or because its worker died.
    restart_at = models.DateTimeField()
    created_at = models.DateTimeField(default=timezone.now)
    finished_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(
                name="import_restart", fields=["restart_at"], condition=Q(state="running")
            ),
        ]
        constraints = [
            models.CheckConstraint(
                name="import_paused_has_reason",
                condition=Q(state="paused", pause_reason__isnull=False)
                | (~Q(state="paused") & Q(pause_reason__isnull=True)),
            ),
        ]


class ImportEntry(models.Model):
    """The outcome of one item of a job: added, or skipped with a reason."""

    job = models.ForeignKey(ImportJob, models.CASCADE, related_name="entries", db_index=False)
    # Identifies the item within its source, so that reading a page twice adds nothing twice.
    key = models.CharField(max_length=40)
    # The order of arrival, from 0.
    index = models.PositiveIntegerField()
    # Equal for copies of one pressing. Empty for an invalid row.
    pressing_key = models.CharField(max_length=64)
    release = models.ForeignKey(
        Release, models.PROTECT, null=True, related_name="+", db_index=False
    )
    artist = models.TextField()
    title = models.TextField()
    skip_reason = models.CharField(max_length=20, choices=SkipReason, null=True)  # noqa: DJ001
    # ImportItem.record_fields, kept only while the item is skipped.
    record_fields = models.JSONField(default=dict, encoder=DjangoJSONEncoder)
    row_number = models.PositiveIntegerField(null=True)
    # Why the row is invalid, or what could not be read from a row that is otherwise usable.
    cause = models.CharField(max_length=40, default="")

    class Meta:
        constraints = [
            models.UniqueConstraint(name="import_entry_key_unique", fields=["job", "key"]),
            models.UniqueConstraint(name="import_entry_index_unique", fields=["job", "index"]),
        ]
        indexes = [models.Index(name="import_entry_copies", fields=["job", "pressing_key"])]


class StagedPage(models.Model):
    """Items of an uploaded file that wait for the worker."""

    job = models.ForeignKey(ImportJob, models.CASCADE, related_name="staged_pages", db_index=False)
    number = models.PositiveIntegerField()
    items = models.JSONField(encoder=DjangoJSONEncoder)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="staged_page_unique", fields=["job", "number"]),
        ]
