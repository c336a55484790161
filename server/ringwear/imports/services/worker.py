"""Runs an import job. Each page commits with the job's progress, so a dead worker loses nothing.

Two workers may hold one job, after a restart for example. The first to write changes the job's
revision, and the other then stops.
"""

import logging
from collections.abc import Callable
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from ringwear.catalog.discogs.errors import (
    BudgetExhaustedError,
    DiscogsError,
    DiscogsTimeoutError,
    TokenRevokedError,
)
from ringwear.catalog.errors import NotLinkedError
from ringwear.collection.services.versions import lock_collection
from ringwear.imports.errors import AccountChangedError
from ringwear.imports.items import ImportPage
from ringwear.imports.models import ImportJob, ImportSource, ImportState, PauseReason
from ringwear.imports.services.entries import create_missing_releases, store_items
from ringwear.imports.services.states import get_stall_deadline, save_state
from ringwear.imports.sources.discogs import read_discogs_page
from ringwear.imports.sources.staged import read_staged_page

logger = logging.getLogger(__name__)

PAGE_READERS: dict[str, Callable[[ImportJob], ImportPage]] = {
    ImportSource.DISCOGS: read_discogs_page,
    ImportSource.CSV: read_staged_page,
}
# The first class that matches applies.
PAUSE_REASONS: list[tuple[type[Exception], PauseReason]] = [
    (TokenRevokedError, PauseReason.TOKEN_REVOKED),
    (NotLinkedError, PauseReason.UNLINKED),
    (DiscogsTimeoutError, PauseReason.TIMEOUT),
    (DiscogsError, PauseReason.CATALOG_UNAVAILABLE),
    (Exception, PauseReason.SERVER_ERROR),
]


def import_pages(job_id: UUID) -> None:
    """Store pages until the job is done, has to wait, fails, or is changed by someone else."""
    job = ImportJob.objects.filter(id=job_id).first()
    while job is not None and job.state == ImportState.RUNNING:
        try:
            updated_job = store_page(job, PAGE_READERS[job.source](job))
        except Exception as error:
            interrupt_job(job, error)
            return
        job = updated_job


def store_page(read_job: ImportJob, page: ImportPage) -> ImportJob | None:
    """Commit page and return the updated job, or None if the job has changed since read_job."""
    create_missing_releases(page.items)
    with lock_collection(read_job.owner_id) as counter:
        job = lock_unchanged_job(read_job)
        if job is None:
            return None
        job.done += store_items(job, counter, page.items)
        # An item that was removed from the source after it had been read still counts.
        job.total = max(page.total, job.done)
        job.last_page = page.last_page
        job.source_state = page.source_state
        save_state(job, ImportState.DONE if page.is_final else ImportState.RUNNING)
    return job


@transaction.atomic
def interrupt_job(read_job: ImportJob, error: Exception) -> None:
    job = lock_unchanged_job(read_job)
    if job is None:
        return
    if isinstance(error, BudgetExhaustedError):
        save_state(job, ImportState.RUNNING, wait_seconds=error.retry_after)
    elif isinstance(error, AccountChangedError):
        save_state(job, ImportState.FAILED)
    else:
        reason = next(
            reason for error_type, reason in PAUSE_REASONS if isinstance(error, error_type)
        )
        if reason == PauseReason.SERVER_ERROR:
            logger.error("Import %s failed after page %d.", job.id, job.last_page, exc_info=error)
        save_state(job, ImportState.PAUSED, pause_reason=reason)


@transaction.atomic
def claim_due_jobs() -> list[UUID]:
    """Return the running jobs whose wait has ended or whose worker has died, each only once."""
    due_jobs = ImportJob.objects.filter(state=ImportState.RUNNING, restart_at__lte=timezone.now())
    job_ids = list(due_jobs.select_for_update(skip_locked=True).values_list("id", flat=True))
    ImportJob.objects.filter(id__in=job_ids).update(restart_at=get_stall_deadline())
    return job_ids


def lock_unchanged_job(read_job: ImportJob) -> ImportJob | None:
    """Lock and return the stored job, or return None if its revision differs from read_job's."""
    jobs = ImportJob.objects.select_for_update(no_key=True)
    return jobs.filter(id=read_job.id, revision=read_job.revision).first()
