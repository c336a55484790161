"""Which records a user may put in the terms of a trade."""

from collections.abc import Sequence
from uuid import UUID

from django.db.models import F, QuerySet

from ringwear.accounts.models import User
from ringwear.collection.models import RECORD_SEARCH_TEXT, MarketState, Record
from ringwear.collection.selectors import get_owned_records
from ringwear.common.search import filter_by_words
from ringwear.market.models.listings import Listing, ListingKind, ListingState
from ringwear.market.models.trades import NEGOTIATING_TRADE_STATES, Trade, TradeItem
from ringwear.market.revisions import calculate_revision


def get_tradable_listings(seller_id: UUID) -> QuerySet[Listing]:
    listings = Listing.objects.filter(seller_id=seller_id, state=ListingState.ACTIVE)
    return listings.exclude(kind=ListingKind.SALE)


def get_tradable_records(
    *, viewer_id: UUID, owner_id: UUID, trade: Trade | None = None
) -> QuerySet[Record]:
    """Return the unreserved records of owner_id that viewer_id may name.

    Of another user's private collection, these are only the records that are listed for trade or
    that some version of trade has already disclosed.
    """
    records = get_owned_records(owner_id).exclude(market_state=MarketState.RESERVED)
    if viewer_id == owner_id or User.objects.filter(id=owner_id, collection_public=True).exists():
        return records
    record_ids = get_tradable_listings(owner_id).values("record_id")
    if trade is None or trade.state not in NEGOTIATING_TRADE_STATES:
        return records.filter(id__in=record_ids)
    disclosed_ids = TradeItem.objects.filter(terms__trade=trade).values("record_id")
    return records.filter(id__in=record_ids.union(disclosed_ids))


def search_candidates(
    records: QuerySet[Record], *, search: str, record_ids: Sequence[UUID]
) -> QuerySet[Record]:
    """Keep those of records that match each word of search and, if any are given, record_ids."""
    if record_ids:
        records = records.filter(id__in=record_ids)
    records = filter_by_words(records, search_text=RECORD_SEARCH_TEXT, text=search)
    return records.annotate(record_id=F("id")).prefetch_related("release__valuation")


def get_outdated_record_ids(trade: Trade) -> list[UUID]:
    """Return the records of an open proposal that are gone, reserved or no longer as described."""
    if trade.state not in NEGOTIATING_TRADE_STATES:
        return []
    records = Record.objects.filter(id__in=trade.terms.record_ids, deleted=False)
    revisions = {
        record.id: calculate_revision(record)
        for record in records.exclude(market_state=MarketState.RESERVED)
    }
    return [
        item.record_id
        for item in trade.terms.items.all()
        if revisions.get(item.record_id) != calculate_revision(item)
    ]
