"""Which releases need a Discogs request, and in what order.

Pending fetches are found by following each user's sync versions, so the cost of looking depends
on the number of changed records and not on the number of stored ones.
"""

from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import Count, Exists, F, Min, OuterRef, Q
from django.db.models.functions import Coalesce
from django.utils import timezone

from ringwear.collection.models import Record, SyncCounter
from ringwear.collection.selectors import get_owned_records
from ringwear.valuations.models import FetchCursor, FetchKind, PendingFetch, Valuation
from ringwear.valuations.services.prices import SUGGESTION_LIFETIME

BATCH_SIZE = 20
STALE_SCAN_SIZE = 500
ACTIVE_USER_WINDOW = timedelta(days=7)
FIRST_RETRY_DELAY = timedelta(minutes=1)
# The delay doubles with each failure, to at most 2**8 minutes.
MAX_RETRY_EXPONENT = 8


def enqueue_pending_fetches() -> None:
    counters = SyncCounter.objects.annotate(cursor=Coalesce("owner__fetch_cursor__version", 0))
    changed_counters = counters.filter(version__gt=F("cursor"))
    for owner_id, cursor, version in changed_counters.values_list("owner_id", "cursor", "version"):
        enqueue_owner_fetches(owner_id=owner_id, cursor=cursor, latest_version=version)


@transaction.atomic
def enqueue_owner_fetches(*, owner_id: UUID, cursor: int, latest_version: int) -> None:
    records = get_owned_records(owner_id).filter(version__gt=cursor, release__isnull=False)
    is_priced = Q(
        release__valuation__currency=settings.CURRENCY_CODE,
        release__valuation__suggestions_fetched_at__isnull=False,
    )
    records_by_kind = {
        FetchKind.PRICES: records.exclude(is_priced),
        FetchKind.DETAILS: records.filter(release__details_fetched_at=None),
    }
    now = timezone.now()
    fetches = [
        PendingFetch(owner_id=owner_id, release_id=release_id, kind=kind, due_at=now)
        for kind, matches in records_by_kind.items()
        # Ungraded records sort last, because their prices add nothing to the total yet.
        for release_id in matches.order_by("media_grade").values_list("release_id", flat=True)
    ]
    PendingFetch.objects.bulk_create(fetches, batch_size=5000, ignore_conflicts=True)
    FetchCursor(owner_id=owner_id, version=latest_version).save()


def get_next_fetches(kind: FetchKind) -> list[PendingFetch]:
    """Return a batch of due fetches of the owner who has the fewest pending ones."""
    now = timezone.now()
    fetches = PendingFetch.objects.filter(kind=kind)
    owners = fetches.values("owner_id").annotate(count=Count("*"), first_due_at=Min("due_at"))
    owner = owners.filter(first_due_at__lte=now).order_by("count", "first_due_at").first()
    if owner is None:
        return []
    due_fetches = fetches.filter(owner_id=owner["owner_id"], due_at__lte=now)
    return list(due_fetches.order_by("id")[:BATCH_SIZE])


def complete_fetch(fetch: PendingFetch) -> None:
    """Remove the fetch for every owner of its release."""
    PendingFetch.objects.filter(release_id=fetch.release_id, kind=fetch.kind).delete()


def postpone_fetch(fetch: PendingFetch) -> None:
    """Delay the fetch for every owner of its release, for longer after each failure."""
    delay = FIRST_RETRY_DELAY * 2 ** min(fetch.failure_count, MAX_RETRY_EXPONENT)
    PendingFetch.objects.filter(release_id=fetch.release_id, kind=fetch.kind).update(
        failure_count=fetch.failure_count + 1, due_at=timezone.now() + delay
    )


def get_stale_release_ids() -> list[int]:
    """Return the releases of active users whose refresh is due, most overdue first.

    The other due releases are postponed, so that the next call does not scan them again.
    """
    now = timezone.now()
    active_copies = Record.objects.filter(
        release=OuterRef("release"),
        deleted=False,
        owner__last_active_at__gte=now - ACTIVE_USER_WINDOW,
    )
    due_valuations = Valuation.objects.filter(refresh_due_at__lte=now).order_by("refresh_due_at")
    rows = list(due_valuations.values_list("release_id", Exists(active_copies))[:STALE_SCAN_SIZE])
    postpone_refreshes([release_id for release_id, is_active in rows if not is_active])
    return [release_id for release_id, is_active in rows if is_active]


def postpone_refreshes(release_ids: list[int]) -> None:
    valuations = Valuation.objects.filter(release_id__in=release_ids)
    valuations.update(refresh_due_at=timezone.now() + SUGGESTION_LIFETIME)
