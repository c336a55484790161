from typing import Any
from uuid import UUID

from ringwear.catalog.barcodes import get_printed_forms
from ringwear.catalog.discogs import client
from ringwear.catalog.discogs.errors import DiscogsRefusedError
from ringwear.catalog.discogs.mapping import parse_search_result
from ringwear.catalog.services.releases import upsert_releases
from ringwear.common.rate_limits import enforce_rate_limit

SEARCHES_PER_USER = "30/minute"


def search_catalog(
    *, user_id: UUID, page_number: int, text: str | None, barcode: str | None
) -> dict[str, Any]:
    """Return `{results, next_cursor}` for text or for a normalized barcode.

    The releases are stored, because a record can name only a release that the server knows.
    """
    enforce_rate_limit(SEARCHES_PER_USER, action="search_catalog", subject=user_id)
    if barcode:
        page = fetch_barcode_page(barcode, page_number)
    else:
        page = fetch_page_or_empty({"q": text or ""}, page_number)
    releases = [parse_search_result(result) for result in page.items]
    stored_releases = upsert_releases(releases, overwrite=False)
    return {
        "results": [stored_releases[release.id] for release in releases],
        "next_cursor": str(page_number + 1) if page_number < page.page_count else None,
    }


def fetch_barcode_page(barcode: str, page_number: int) -> client.Page:
    """Discogs stores a barcode as printed, so try each form until one has results."""
    for printed_form in get_printed_forms(barcode):
        page = fetch_page_or_empty({"barcode": printed_form}, page_number)
        if page.items:
            break
    return page


def fetch_page_or_empty(filters: dict[str, str], page_number: int) -> client.Page:
    try:
        return client.fetch_search_page(filters, page_number)
    except DiscogsRefusedError as error:
        # Discogs answers 404 to a page past the last.
        if error.is_not_found:
            return client.Page(items=[], page_count=0, total_count=0)
        raise
