from collections import defaultdict
from datetime import datetime, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.conf import settings
from django.db.models import QuerySet
from django.utils import timezone

from ringwear.collection.selectors import get_owned_records
from ringwear.valuations.models import PriceChange, Sale, Valuation
from ringwear.valuations.rules import SALE_WINDOW

VALUATION_PAGE_SIZE = 5000
# A row is stamped before its transaction commits. This exceeds that delay plus clock skew.
WINDOW_OVERLAP = timedelta(seconds=60)


def get_valuations() -> QuerySet[Valuation]:
    return Valuation.objects.filter(currency=settings.CURRENCY_CODE)


def get_price_changes() -> QuerySet[PriceChange]:
    return PriceChange.objects.filter(currency=settings.CURRENCY_CODE)


def get_recent_sale_prices(sales: QuerySet[Sale]) -> defaultdict[int, dict[str, list[Decimal]]]:
    """Return the prices of the sales inside SALE_WINDOW, by release id and then by grade."""
    recent_sales = sales.filter(
        currency=settings.CURRENCY_CODE, completed_at__gte=timezone.now() - SALE_WINDOW
    )
    prices: defaultdict[int, dict[str, list[Decimal]]] = defaultdict(dict)
    for release_id, grade, price in recent_sales.values_list("release_id", "media_grade", "price"):
        prices[release_id].setdefault(grade, []).append(price)
    return prices


def get_valuation_page(
    *, owner_id: UUID, updated_since: datetime | None = None, cursor: int = 0
) -> dict[str, Any]:
    """Return the valuations of owned releases whose id is above cursor, in id order.

    updated_since keeps those that were updated, or whose release was assigned to a record, since.
    """
    next_updated_since = timezone.now() - WINDOW_OVERLAP
    records = get_owned_records(owner_id).filter(release_id__gt=cursor)
    release_ids = records.values("release_id")
    if updated_since:
        # Unlike an OR, a union lets PostgreSQL start from the few updated valuations.
        updated_release_ids = get_valuations().filter(updated_at__gte=updated_since).values("pk")
        release_ids = release_ids.filter(release_assigned_at__gte=updated_since).union(
            release_ids.filter(release_id__in=updated_release_ids), all=True
        )
    valuations = get_valuations().filter(release_id__in=release_ids)
    rows = valuations.order_by("release_id").values(
        "release_id", "prices", "sale_counts", "updated_at"
    )
    results = list(rows[: VALUATION_PAGE_SIZE + 1])
    has_more = len(results) > VALUATION_PAGE_SIZE
    results = results[:VALUATION_PAGE_SIZE]
    return {
        "results": results,
        "next_cursor": str(results[-1]["release_id"]) if has_more else None,
        "next_updated_since": next_updated_since,
    }
