from typing import Any
from uuid import UUID

from django.db.models import F, Prefetch, Q, QuerySet, TextChoices

from ringwear.accounts.selectors import get_hidden_user_ids
from ringwear.catalog.models import PRESSING_FIELD_NAMES
from ringwear.collection.models import GRADE_FIELD_NAMES, MarketState
from ringwear.common.pagination import get_page, load_page_rows
from ringwear.market.models.listings import (
    ASCENDING_PRICE_KEY,
    DESCENDING_PRICE_KEY,
    Listing,
    ListingPhoto,
    ListingState,
)
from ringwear.market.selectors.field_paths import (
    list_field_names,
    list_rated_user_paths,
    list_valuation_paths,
)
from ringwear.market.selectors.orders import get_open_orders
from ringwear.market.selectors.trades import get_binding_trades, get_open_proposals


class ListingSort(TextChoices):
    NEWEST = "newest"
    LOWEST_PRICE = "lowest_price"
    HIGHEST_PRICE = "highest_price"


SORT_KEYS = {
    ListingSort.NEWEST: F("created_at"),
    ListingSort.LOWEST_PRICE: ASCENDING_PRICE_KEY,
    ListingSort.HIGHEST_PRICE: DESCENDING_PRICE_KEY,
}
SUMMARY_FIELD_PATHS = [
    *list_field_names(Listing),
    *list_rated_user_paths("seller"),
    *(f"record__{name}" for name in ("artist", "title", *GRADE_FIELD_NAMES)),
    "record__release__cover_url",
    "record__release__thumbnail_url",
]
DETAIL_FIELD_PATHS = [
    *(f"record__{name}" for name in PRESSING_FIELD_NAMES),
    *list_valuation_paths("record__release__valuation"),
]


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
    return load_page_rows(page, load_listing_summaries(Listing.objects.all()))


def get_listing_details(viewer_id: UUID) -> QuerySet[Listing]:
    """Return the listings that viewer_id may open. Only its seller may open a withdrawn one."""
    is_openable = Q(seller_id=viewer_id) | ~Q(state=ListingState.WITHDRAWN)
    return (
        get_visible_listings(viewer_id)
        .filter(is_openable)
        .select_related("record__release__valuation", "seller__avatar")
        .only(*SUMMARY_FIELD_PATHS, *DETAIL_FIELD_PATHS)
        .prefetch_related(Prefetch("listing_photos", ListingPhoto.objects.select_related("media")))
    )


def find_listing_order_id(listing: Listing, viewer_id: UUID) -> UUID | None:
    """Return the order that has reserved listing, if viewer_id is a party to it."""
    if listing.state != ListingState.RESERVED:
        return None
    return get_open_orders(viewer_id).filter(listing=listing).values_list("id", flat=True).first()


def find_listing_trade_id(listing: Listing, viewer_id: UUID) -> UUID | None:
    """Return the trade of viewer_id that has reserved listing, or else their proposal for it."""
    if listing.state == ListingState.RESERVED:
        trades = get_binding_trades(viewer_id).filter(
            current_terms__items__record_id=listing.record_id
        )
        if trade_id := trades.values_list("id", flat=True).first():
            return trade_id
    return get_open_proposals(viewer_id, listing.id).values_list("id", flat=True).first()


def load_listing_summaries(listings: QuerySet[Listing]) -> QuerySet[Listing]:
    """Fetch with listings the columns that ListingSummarySerializer reads."""
    return listings.select_related("record__release", "seller__avatar").only(*SUMMARY_FIELD_PATHS)
