"""What a user does to an import: start, resume and cancel."""

from collections.abc import Sequence
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from ringwear.catalog.discogs.errors import TokenRevokedError
from ringwear.catalog.discogs.transport import require_consumer_credentials
from ringwear.catalog.services.links import get_link
from ringwear.collection.services.versions import lock_collection
from ringwear.common.errors import IdConflictError
from ringwear.common.rate_limits import enforce_rate_limit
from ringwear.imports.errors import ImportInProgressError
from ringwear.imports.items import ImportItem
from ringwear.imports.models import UNFINISHED_STATES, ImportJob, ImportSource, ImportState
from ringwear.imports.selectors import get_own_jobs
from ringwear.imports.services.states import get_stall_deadline, save_state
from ringwear.imports.sources.staged import stage_items
from ringwear.imports.tasks import run_import

STARTS_PER_USER = "30/hour"
RESUMES_PER_USER = "20/minute"


def start_discogs_import(*, owner_id: UUID, job_id: UUID) -> ImportJob:
    """Start importing the linked collection, or continue the unfinished import of it."""
    require_consumer_credentials()
    link = get_link(owner_id)
    if link.needs_reconnect:
        raise TokenRevokedError
    with lock_collection(owner_id):
        job = lock_latest_job(owner_id)
        if job and job.id == job_id:
            return job
        if job and job.source == ImportSource.DISCOGS and job.state in UNFINISHED_STATES:
            if job.source_name == link.username:
                return resume_import(owner_id=owner_id, job_id=job.id)
            job = cancel_import(owner_id=owner_id, job_id=job.id)
        new_job = ImportJob(
            id=job_id, owner_id=owner_id, source=ImportSource.DISCOGS, source_name=link.username
        )
        replace_job(job, new_job)
    return new_job


def start_file_import(
    *, owner_id: UUID, job_id: UUID, file_name: str, items: Sequence[ImportItem]
) -> ImportJob:
    """Start importing the items that were parsed from an uploaded file."""
    with lock_collection(owner_id):
        job = lock_latest_job(owner_id)
        if job and job.id == job_id:
            return job
        new_job = ImportJob(
            id=job_id,
            owner_id=owner_id,
            source=ImportSource.CSV,
            source_name=file_name,
            total=len(items),
        )
        replace_job(job, new_job)
        stage_items(new_job, items)
    return new_job


@transaction.atomic
def resume_import(*, owner_id: UUID, job_id: UUID) -> ImportJob:
    """Continue a paused job after its last_page. A running job is left as it is."""
    job = lock_job(owner_id=owner_id, job_id=job_id)
    if job.state != ImportState.RUNNING:
        enforce_rate_limit(RESUMES_PER_USER, action="resume_import", subject=owner_id)
        save_state(job, ImportState.RUNNING)
        enqueue_job(job)
    return job


@transaction.atomic
def cancel_import(*, owner_id: UUID, job_id: UUID) -> ImportJob:
    """Stop the job and keep what it has imported. A finished job is left as it is."""
    job = lock_job(owner_id=owner_id, job_id=job_id)
    if job.state in UNFINISHED_STATES:
        save_state(job, ImportState.CANCELLED)
    return job


def lock_job(*, owner_id: UUID, job_id: UUID) -> ImportJob:
    return get_object_or_404(get_own_jobs(owner_id).select_for_update(no_key=True), id=job_id)


def lock_latest_job(owner_id: UUID) -> ImportJob | None:
    return get_own_jobs(owner_id).select_for_update().first()


def replace_job(previous_job: ImportJob | None, job: ImportJob) -> None:
    if previous_job and previous_job.state in UNFINISHED_STATES:
        raise ImportInProgressError
    if ImportJob.objects.filter(id=job.id).exists():
        raise IdConflictError
    enforce_rate_limit(STARTS_PER_USER, action="start_import", subject=job.owner_id)
    if previous_job:
        previous_job.delete()
    job.restart_at = get_stall_deadline()
    job.save(force_insert=True)
    enqueue_job(job)


def enqueue_job(job: ImportJob) -> None:
    # If the broker is down, restart_due_imports picks the job up at its restart_at.
    transaction.on_commit(lambda: run_import.delay(job.id), robust=True)
