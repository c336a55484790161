from typing import Any
from uuid import UUID

from django.db.models import Count, F, Min, QuerySet

from ringwear.imports.models import ImportJob, SkipReason

COVER_COUNT = 15


def get_own_jobs(owner_id: UUID) -> QuerySet[ImportJob]:
    return ImportJob.objects.filter(owner_id=owner_id)


def get_job_summary(job: ImportJob) -> dict[str, Any]:
    """Return the fields of job with its counts, warnings and covers."""
    # A worker may have stored a page since job was read.
    entries = job.entries.filter(index__lt=job.done)
    counts = dict(entries.values_list("skip_reason").annotate(Count("id")))
    warnings = entries.exclude(cause="").exclude(skip_reason=SkipReason.INVALID_ROW)
    covers = entries.filter(index__in=get_cover_indexes(job.total or 0)).order_by("index")
    return {
        **vars(job),
        "added_count": counts.get(None, 0),
        "skipped_counts": [
            {"reason": reason, "count": counts[reason]} for reason in SkipReason if reason in counts
        ],
        "warnings": list(
            warnings.values("cause")
            .annotate(count=Count("id"), first_row_number=Min("row_number"))
            .order_by("cause")
        ),
        "covers": list(
            covers.exclude(skip_reason=SkipReason.INVALID_ROW).values(
                "artist", "title", thumbnail_url=F("release__thumbnail_url")
            )
        ),
    }


def get_cover_indexes(total: int) -> list[int]:
    """Return evenly spaced entry indexes, so that the number of covers follows the progress."""
    return [cover_index * total // COVER_COUNT for cover_index in range(COVER_COUNT)]


def get_skipped_values(job: ImportJob, reason: SkipReason) -> QuerySet[Any, Any]:
    """Return the items skipped for reason. Descending `sort_key` is the order of the source."""
    return (
        job.entries.filter(skip_reason=reason)
        .annotate(sort_key=-F("index"), thumbnail_url=F("release__thumbnail_url"))
        .values()
    )
