from typing import Any
from uuid import UUID

from django.db.models import F, OuterRef, Prefetch, Q, QuerySet, Subquery, TextChoices

from ringwear.accounts.selectors import get_hidden_user_ids
from ringwear.collection.models import MarketState
from ringwear.common.pagination import get_page
from ringwear.market.models.listings import (
    ASCENDING_PRICE_KEY,
    DESCENDING_PRICE_KEY,
    Listing,
    ListingPhoto,
    ListingState,
)
from ringwear.market.models.trades import BINDING_TRADE_STATES, NEGOTIATING_TRADE_STATES, Trade
from ringwear.market.selectors.orders import get_open_orders
from ringwear.market.selectors.trades import get_own_trades


class ListingSort(TextChoices):
    NEWEST = "newest"
    LOWEST_PRICE = "lowest_price"
    HIGHEST_PRICE = "highest_price"


SORT_KEYS = {
    ListingSort.NEWEST: F("created_at"),
    ListingSort.LOWEST_PRICE: ASCENDING_PRICE_KEY,
    ListingSort.HIGHEST_PRICE: DESCENDING_PRICE_KEY,
}


def get_visible_listings(viewer_id: UUID) -> QuerySet[Listing]:
    """Return the listings, in any state, whose seller is not hidden from viewer_id."""
    return Listing.objects.exclude(seller_id__in=get_hidden_user_ids(viewer_id))


def get_own_listings(seller_id: UUID) -> QuerySet[Listing]:
    return Listing.objects.filter(seller_id=seller_id)


def get_market_listings(viewer_id: UUID) -> QuerySet[Listing]:
    # An active listing's record is always listed. Saying so admits the record's partial indexes.
    return get_visible_listings(viewer_id).filter(
        state=ListingState.ACTIVE, record__market_state=MarketState.LISTED
    )


def get_market_page(
    listings: QuerySet[Listing], *, sort: ListingSort, limit: int, cursor: str | None = None
) -> dict[str, Any]:
    # The sort key takes the sort's name, so that another sort refuses this one's cursor.
    page = get_page(
        listings.values("id", **{sort: SORT_KEYS[sort]}),
        sort_field=sort,
        is_ascending=sort == ListingSort.LOWEST_PRICE,
        limit=limit,
        cursor=cursor,
    )
    # Sorting ids and then joining one page is faster than sorting joined rows.
    ids = [row["id"] for row in page["results"]]
    listings_by_id = load_summaries(Listing.objects.all()).in_bulk(ids)
    return {**page, "results": [listings_by_id[key] for key in ids if key in listings_by_id]}


def get_listing_details(viewer_id: UUID) -> QuerySet[Listing]:
    """Return the listings that viewer_id may open. Only its seller may open a withdrawn one."""
    is_own = Q(seller_id=viewer_id)
    listings = get_visible_listings(viewer_id).filter(is_own | ~Q(state=ListingState.WITHDRAWN))
    orders = get_open_orders(viewer_id).filter(listing=OuterRef("id"))
    return (
        load_listing_relations(listings)
        .select_related("record__release__valuation")
        .annotate(
            is_own=is_own,
            order_id=Subquery(orders.values("id")[:1]),
            trade_id=Subquery(get_listing_trades(viewer_id).values("id")[:1]),
        )
    )


def get_listing_trades(viewer_id: UUID) -> QuerySet[Trade]:
    """Return the outer listing's trades that viewer_id proposed or is bound by, newest first."""
    is_own_proposal = Q(proposer_id=viewer_id, state__in=NEGOTIATING_TRADE_STATES)
    trades = get_own_trades(viewer_id).filter(is_own_proposal | Q(state__in=BINDING_TRADE_STATES))
    return trades.filter(listing=OuterRef("id")).order_by("-created_at")


def load_summaries(listings: QuerySet[Listing]) -> QuerySet[Listing]:
    """Fetch with listings the rows that ListingSummarySerializer reads."""
    return listings.select_related("record__release", "seller__avatar").defer(
        "record__release__tracklist", "record__release__identifiers"
    )


def load_listing_relations(listings: QuerySet[Listing]) -> QuerySet[Listing]:
    """Like load_summaries, and also fetch the photos."""
    photos = Prefetch("listing_photos", ListingPhoto.objects.select_related("media"))
    return load_summaries(listings).prefetch_related(photos)
