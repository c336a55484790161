"""Spends the Discogs budget that imports leave: missing prices, missing details, stale prices."""

import logging
import time
import zlib
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from functools import partial
from typing import NamedTuple

from django.conf import settings
from django.db import connection

from ringwear.catalog.discogs.errors import BudgetExhaustedError
from ringwear.catalog.services.releases import fetch_release_details
from ringwear.collection.models import Record
from ringwear.collection.services.releases import publish_cover_changes, publish_releases
from ringwear.valuations.models import FetchKind, PendingFetch
from ringwear.valuations.services import fetch_queue
from ringwear.valuations.services.suggestions import has_fresh_suggestions, refresh_suggestions

logger = logging.getLogger(__name__)

# A run ends before the next is scheduled, which then sees the records added meanwhile.
MAX_RUN_SECONDS = 4
ADVISORY_LOCK_ID = zlib.crc32(b"refresh_catalog_data")


class Job(NamedTuple):
    release_id: int
    run: Callable[[], None]
    postpone: Callable[[], None]


def refresh_catalog() -> None:
    """Publish changed covers and send the due Discogs requests, unless a run is in progress."""
    with try_advisory_lock() as is_locked:
        if is_locked:
            publish_cover_changes()
            fetch_queue.enqueue_pending_fetches()
            spend_background_budget()


def spend_background_budget() -> None:
    """Run jobs until the budget, the work or MAX_RUN_SECONDS ends."""
    deadline = time.monotonic() + MAX_RUN_SECONDS
    with suppress(BudgetExhaustedError):
        for job in generate_jobs():
            run_job(job)
            if time.monotonic() > deadline:
                return


def generate_jobs() -> Iterator[Job]:
    """Yield jobs by priority. Each must be completed or postponed before the next is taken."""
    if settings.DISCOGS_TOKEN:
        yield from generate_pending_jobs(FetchKind.PRICES)
    if settings.DISCOGS_TOKEN or settings.DISCOGS_CONSUMER_KEY:
        yield from generate_pending_jobs(FetchKind.DETAILS)
    if settings.DISCOGS_TOKEN:
        for release_id in fetch_queue.get_stale_release_ids():
            yield Job(
                release_id,
                run=partial(refresh_suggestions, release_id, is_interactive=False),
                postpone=partial(fetch_queue.postpone_refreshes, [release_id]),
            )


def generate_pending_jobs(kind: FetchKind) -> Iterator[Job]:
    while fetches := fetch_queue.get_next_fetches(kind):
        for fetch in fetches:
            yield Job(
                fetch.release_id,
                run=partial(run_pending_fetch, fetch),
                postpone=partial(fetch_queue.postpone_fetch, fetch),
            )


def run_job(job: Job) -> None:
    try:
        job.run()
    except BudgetExhaustedError:
        raise
    except Exception:
        # Whatever the cause, one release must not block those behind it.
        logger.exception("Refreshing release %s failed. It will be retried.", job.release_id)
        job.postpone()


def run_pending_fetch(fetch: PendingFetch) -> None:
    """Send the request, unless its data has arrived or the release has lost its owners since."""
    if Record.objects.filter(release_id=fetch.release_id, deleted=False).exists():
        if fetch.kind == FetchKind.DETAILS:
            if fetch.release.details_fetched_at is None:
                fetch_release_details(fetch.release_id, is_interactive=False)
            publish_releases([fetch.release_id])
        elif not has_fresh_suggestions(fetch.release_id):
            refresh_suggestions(fetch.release_id, is_interactive=False)
    fetch_queue.complete_fetch(fetch)


@contextmanager
def try_advisory_lock() -> Iterator[bool]:
    """Yield whether the lock was free. PostgreSQL releases it if the worker is killed."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_try_advisory_lock(%s)", [ADVISORY_LOCK_ID])
        [is_locked] = cursor.fetchone()
        try:
            yield is_locked
        finally:
            if is_locked:
                cursor.execute("SELECT pg_advisory_unlock(%s)", [ADVISORY_LOCK_ID])
