"""Moves records and their listings together, for orders and trades.

Call each function inside `lock_collections`, with the counters of every user involved.
"""

from collections.abc import Collection
from decimal import Decimal
from uuid import UUID

from ringwear.collection.models import MarketState, Record
from ringwear.collection.services.market import move_record, set_market_state
from ringwear.collection.services.versions import Counters
from ringwear.market.errors.listings import RecordUnavailableError
from ringwear.market.models.listings import ListingState
from ringwear.market.services.listing_states import lock_open_listings, set_listing_state


def reserve_records(counters: Counters, record_ids: Collection[UUID]) -> list[Record]:
    """Reserve all of record_ids, listed or not, or raise RecordUnavailableError."""
    records = list(
        Record.objects.filter(id__in=record_ids, owner_id__in=counters, deleted=False).exclude(
            market_state=MarketState.RESERVED
        )
    )
    if len(records) != len(set(record_ids)):
        raise RecordUnavailableError
    for listing in lock_open_listings(record_ids):
        set_listing_state(listing, ListingState.RESERVED)
    for record in records:
        set_market_state(counters[record.owner_id], record, MarketState.RESERVED)
    return records


def release_records(
    counters: Counters, record_ids: Collection[UUID], *, relist: bool = True
) -> None:
    """End the reservation of record_ids. Their listings become active, or else withdrawn.

    A suspension withdraws its user's active listings, so theirs are withdrawn despite relist.
    """
    records = Record.objects.filter(id__in=record_ids, market_state=MarketState.RESERVED).in_bulk()
    relisted_ids = set()
    for listing in lock_open_listings(records):
        if relist and listing.seller.suspended_at is None:
            set_listing_state(listing, ListingState.ACTIVE)
            relisted_ids.add(listing.record_id)
        else:
            set_listing_state(listing, ListingState.WITHDRAWN)
    for record in records.values():
        state = MarketState.LISTED if record.id in relisted_ids else MarketState.NONE
        set_market_state(counters[record.owner_id], record, state)


def transfer_record(
    counters: Counters, *, record_id: UUID, buyer_id: UUID, purchase_price: Decimal | None = None
) -> Record:
    """Give a reserved record to buyer_id and mark its listing sold. Return the buyer's row."""
    record = Record.objects.filter(id=record_id, market_state=MarketState.RESERVED).first()
    if record is None:
        raise RecordUnavailableError("record_id is not reserved.")
    for listing in lock_open_listings([record_id]):
        set_listing_state(listing, ListingState.SOLD)
    return move_record(counters, record, new_owner_id=buyer_id, purchase_price=purchase_price)
