"""The state machine of an import job. Callers hold the job's row lock."""

from datetime import datetime, timedelta

from django.conf import settings
from django.utils import timezone

from ringwear.imports.errors import ImportFinishedError
from ringwear.imports.models import UNFINISHED_STATES, ImportJob, ImportState, PauseReason

TRANSITIONS = {
    ImportState.RUNNING.value: set(ImportState),
    ImportState.PAUSED.value: {ImportState.RUNNING, ImportState.CANCELLED},
}
# A page takes at most two requests, and then the time to store it.
STORAGE_TIMEOUT_SECONDS = 15


def save_state(
    job: ImportJob,
    state: ImportState,
    *,
    pause_reason: PauseReason | None = None,
    wait_seconds: int = 0,
) -> None:
    """Save job in state as a new revision. wait_seconds delays a running job's next page."""
    if state not in TRANSITIONS.get(job.state, set()):
        raise ImportFinishedError
    job.state = state
    job.pause_reason = pause_reason
    job.revision += 1
    job.is_waiting = wait_seconds > 0
    job.restart_at = (
        timezone.now() + timedelta(seconds=wait_seconds) if wait_seconds else get_stall_deadline()
    )
    if state not in UNFINISHED_STATES:
        job.finished_at = timezone.now()
        job.staged_pages.all().delete()
    job.save()


def get_stall_deadline() -> datetime:
    """Return when a job that has stored no further page is taken to have lost its worker."""
    seconds = 2 * settings.DISCOGS_TIMEOUT_SECONDS + STORAGE_TIMEOUT_SECONDS
    return timezone.now() + timedelta(seconds=seconds)
