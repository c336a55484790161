"""Reads a linked Discogs collection, one page a call.

Discogs pages by offset, so a removal between two requests moves an unread item onto a page that
has been read. A pass over the pages that sees the collection change is therefore followed by
another pass. The job ignores items that it already has.
"""

from dataclasses import asdict, dataclass

from ringwear.catalog.discogs import client
from ringwear.catalog.discogs.budget import Priority
from ringwear.catalog.discogs.client import DiscogsAccount, Page
from ringwear.catalog.discogs.errors import (
    DiscogsRefusedError,
    TokenRevokedError,
)
from ringwear.catalog.discogs.mapping import parse_release
from ringwear.catalog.services.links import decrypt_account, get_link, mark_link_revoked
from ringwear.catalog.services.releases import upsert_releases
from ringwear.imports.errors import AccountChangedError
from ringwear.imports.items import ImportItem, ImportPage
from ringwear.imports.models import ImportJob
from ringwear.imports.sources.discogs_items import find_field_ids, parse_item


@dataclass(frozen=True)
class SourceState:
    field_ids: dict[str, int]
    # The collection's size according to the previous page.
    item_count: int
    has_changed_in_pass: bool


def read_discogs_page(job: ImportJob) -> ImportPage:
    link = get_link(job.owner_id)
    if link.username != job.source_name:
        raise AccountChangedError
    try:
        return read_next_page(job, decrypt_account(link))
    except TokenRevokedError:
        mark_link_revoked(link)
        raise


def read_next_page(job: ImportJob, account: DiscogsAccount) -> ImportPage:
    if job.source_state:
        state = SourceState(**job.source_state)
    else:
        fields = client.fetch_collection_fields(account, priority=get_priority(job))
        state = SourceState(find_field_ids(fields), item_count=0, has_changed_in_pass=False)
    page_number, page = fetch_next_page(job, account)
    items = store_releases_and_parse_items(page, state.field_ids)
    has_changed = page_number > 1 and (
        state.has_changed_in_pass
        or page.total_count != state.item_count
        or includes_recent_addition(job, items)
    )
    is_end_of_pass = page_number >= page.page_count
    return ImportPage(
        items=items,
        total=page.total_count,
        last_page=0 if is_end_of_pass and has_changed else page_number,
        is_final=is_end_of_pass and not has_changed,
        source_state=asdict(SourceState(state.field_ids, page.total_count, has_changed)),
    )


def fetch_next_page(job: ImportJob, account: DiscogsAccount) -> tuple[int, Page]:
    """Return the page after last_page with its number, or page 1 if it no longer exists."""
    page_number = job.last_page + 1
    priority = get_priority(job)
    try:
        return page_number, client.fetch_collection_page(account, page_number, priority=priority)
    except DiscogsRefusedError as error:
        if page_number == 1 or not error.is_not_found:
            raise
        first_page = client.fetch_collection_page(account, 1, priority=priority)
        if first_page.page_count >= page_number:
            raise
        return 1, first_page


def get_priority(job: ImportJob) -> Priority:
    """The user is waiting for the first page, so it may use the interactive reserve."""
    return Priority.INTERACTIVE if job.total is None and not job.is_waiting else Priority.IMPORT


def store_releases_and_parse_items(page: Page, field_ids: dict[str, int]) -> list[ImportItem]:
    releases = [parse_release(data["basic_information"]) for data in page.items]
    stored_releases = upsert_releases(releases, overwrite=True)
    return [
        parse_item(data, stored_releases[release.id], field_ids)
        for data, release in zip(page.items, releases, strict=True)
    ]


def includes_recent_addition(job: ImportJob, items: list[ImportItem]) -> bool:
    """Return whether an unread item was added during the job, which can hide a removal's count."""
    started_at = job.created_at.replace(microsecond=0)
    keys = [
        item.key
        for item in items
        if "created_at" in item.record_fields and item.record_fields["created_at"] >= started_at
    ]
    return job.entries.filter(key__in=keys).count() < len(keys)
