"""Stores releases, and fetches their details and suggested prices.

The fetch functions send one request and raise a DiscogsError (see `discogs.errors`):
BudgetExhaustedError, DiscogsUnavailableError or DiscogsNotConfiguredError. A call that is not
interactive gets only the budget that imports leave (see `discogs.budget`).
"""

from collections.abc import Iterable
from decimal import Decimal

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from ringwear.catalog.discogs import client
from ringwear.catalog.discogs.budget import Priority
from ringwear.catalog.discogs.grades import MEDIA_GRADES_BY_NAME
from ringwear.catalog.discogs.mapping import parse_release_details
from ringwear.catalog.models import PRESSING_FIELD_NAMES, CoverChange, Release
from ringwear.common.bulk import insert_rows
from ringwear.common.grades import MediaGrade
from ringwear.common.money import round_to_cents

# A record has no copy of these. Phones receive them with each of its versions.
COVER_FIELD_NAMES = ["master_id", "cover_url", "thumbnail_url"]
SUMMARY_FIELD_NAMES = [*PRESSING_FIELD_NAMES, *COVER_FIELD_NAMES]
DETAIL_FIELD_NAMES = ["tracklist", "identifiers", "barcodes"]


def upsert_releases(releases: Iterable[Release], *, overwrite: bool) -> dict[int, Release]:
    """Store the summary fields of releases and return the stored rows by id.

    An empty value never replaces a stored one. Without overwrite, which suits less exact sources
    such as search results, a value only fills an empty field. A new cover queues a CoverChange.
    """
    releases_by_id = {release.id: release for release in releases}
    with transaction.atomic():
        # Rows are inserted and locked in id order, so that concurrent callers cannot deadlock.
        ordered_releases = sorted(releases_by_id.values(), key=lambda release: release.id)
        new_ids = insert_rows(ordered_releases, ignore_conflicts=True)
        existing_rows = Release.objects.filter(id__in=releases_by_id.keys() - new_ids)
        stored_releases = list(existing_rows.select_for_update(no_key=True).order_by("id"))
        changed_releases, cover_changes = [], []
        for release in stored_releases:
            changed_names = merge_summary(release, releases_by_id[release.id], overwrite=overwrite)
            if changed_names:
                changed_releases.append(release)
            if changed_names.intersection(COVER_FIELD_NAMES):
                cover_changes.append(CoverChange(release=release))
        CoverChange.objects.bulk_create(cover_changes)
        Release.objects.bulk_create(
            changed_releases,
            update_conflicts=True,
            unique_fields=["id"],
            update_fields=SUMMARY_FIELD_NAMES,
        )
    return releases_by_id | {release.id: release for release in stored_releases}


def merge_summary(stored_release: Release, release: Release, *, overwrite: bool) -> set[str]:
    """Copy the summary fields of release to stored_release. Return the names that changed."""
    changed_names = set()
    for name in SUMMARY_FIELD_NAMES:
        value, stored_value = getattr(release, name), getattr(stored_release, name)
        if value and value != stored_value and (overwrite or not stored_value):
            setattr(stored_release, name, value)
            changed_names.add(name)
    return changed_names


def fetch_release_details(release_id: int, *, is_interactive: bool) -> Release:
    """Fetch, store and return every field of a release.

    A release that Discogs does not know keeps its fields and is marked as fetched too. The caller
    then calls `publish_releases`, so that the owners' phones receive the details.
    """
    data = client.fetch_release(release_id, priority=get_priority(is_interactive))
    # A release that Discogs has merged into another can answer with the other's id.
    details = parse_release_details({**data, "id": release_id}) if data else Release(id=release_id)
    release = upsert_releases([details], overwrite=True)[release_id]
    for name in DETAIL_FIELD_NAMES:
        setattr(release, name, getattr(details, name) or getattr(release, name))
    release.details_fetched_at = timezone.now()
    release.save(update_fields=[*DETAIL_FIELD_NAMES, "details_fetched_at"])
    return release


def fetch_price_suggestions(release_id: int, *, is_interactive: bool) -> dict[MediaGrade, Decimal]:
    """Return the suggested price at each grade, rounded to cents.

    The result is empty when Discogs has no data, does not know the release, or quotes a currency
    other than CURRENCY_CODE. Also raises SellerSettingsMissingError.
    """
    suggestions = client.fetch_suggestions(release_id, priority=get_priority(is_interactive))
    return {
        grade: round_to_cents(Decimal(str(suggestion["value"])))
        for name, grade in MEDIA_GRADES_BY_NAME.items()
        if (suggestion := suggestions.get(name))
        and suggestion.get("currency") == settings.CURRENCY_CODE
        and suggestion.get("value")
    }


def get_priority(is_interactive: bool) -> Priority:
    return Priority.INTERACTIVE if is_interactive else Priority.BACKGROUND
