"""The one write path of valuations, and the sales that feed it."""

from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from ringwear.catalog.models import Release
from ringwear.valuations.models import GRADES, PriceChange, Sale, Valuation
from ringwear.valuations.rules import Prices, resolve_prices
from ringwear.valuations.selectors.valuations import get_recent_sale_prices, get_valuations

SUGGESTION_LIFETIME = timedelta(hours=6)
NO_PRICES: Prices = [None] * len(GRADES)
NO_SALE_COUNTS = [0] * len(GRADES)


@transaction.atomic
def record_sale(
    *,
    order_id: UUID,
    release_id: int,
    media_grade: str,
    price: Decimal,
    currency: str,
    completed_at: datetime,
) -> None:
    """Count a completed order, at most once, and recompute its release. price excludes shipping."""
    Sale.objects.get_or_create(
        order_id=order_id,
        defaults={
            "release_id": release_id,
            "media_grade": media_grade,
            "price": price,
            "currency": currency,
            "completed_at": completed_at,
        },
    )
    update_valuation(release_id)


@transaction.atomic
def update_valuation(release_id: int, *, suggested_prices: Prices | None = None) -> None:
    """Apply the value rule to release_id, with newly fetched suggested_prices if given."""
    # The release is locked because its valuation may not exist yet.
    Release.objects.select_for_update(no_key=True).only("id").get(id=release_id)
    now = timezone.now()
    valuation = get_valuations().filter(release_id=release_id).first() or Valuation(
        release_id=release_id,
        currency=settings.CURRENCY_CODE,
        prices=NO_PRICES,
        sale_counts=NO_SALE_COUNTS,
        suggested_prices=NO_PRICES,
        prices_changed_at=now,
    )
    if suggested_prices is not None:
        valuation.suggested_prices = suggested_prices
        valuation.suggestions_fetched_at = now
        valuation.refresh_due_at = now + SUGGESTION_LIFETIME
    sale_prices = get_recent_sale_prices(Sale.objects.filter(release_id=release_id))[release_id]
    prices, sale_counts = resolve_prices(valuation.suggested_prices, sale_prices)
    is_unchanged = (prices, sale_counts) == (valuation.prices, valuation.sale_counts)
    if is_unchanged and suggested_prices is None:
        return
    if prices != valuation.prices:
        valuation.prices_changed_at = now
        if valuation.prices != NO_PRICES:
            record_price_change(valuation, prices)
    valuation.prices, valuation.sale_counts, valuation.updated_at = prices, sale_counts, now
    valuation.save()


def record_price_change(valuation: Valuation, prices: Prices) -> None:
    """Record the change from valuation.prices to prices, merged with today's earlier changes."""
    fields = {"prices": prices, "currency": valuation.currency}
    PriceChange.objects.update_or_create(
        release_id=valuation.release_id,
        date=timezone.localdate(),
        defaults=fields,
        create_defaults={**fields, "previous_prices": valuation.prices},
    )


def recompute_valuations() -> None:
    """Update every valuation whose medians no longer match the sales inside the window."""
    sale_prices = get_recent_sale_prices(Sale.objects.all())
    valuations = get_valuations().filter(~Q(sale_counts=NO_SALE_COUNTS))
    outdated_release_ids = [
        valuation.release_id
        for valuation in valuations.iterator()
        if resolve_prices(valuation.suggested_prices, sale_prices[valuation.release_id])
        != (valuation.prices, valuation.sale_counts)
    ]
    for release_id in outdated_release_ids:
        update_valuation(release_id)
