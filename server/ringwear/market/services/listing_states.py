"""The transitions of a listing. A caller holds the collection lock of the listing's seller."""

from collections.abc import Iterable
from uuid import UUID

from ringwear.market.errors.listings import ListingClosedError
from ringwear.market.models.listings import OPEN_LISTING_STATES, Listing, ListingEvent, ListingState

NEXT_STATES: dict[str, set[ListingState]] = {
    ListingState.ACTIVE: {ListingState.RESERVED, ListingState.WITHDRAWN},
    ListingState.RESERVED: {ListingState.ACTIVE, ListingState.SOLD, ListingState.WITHDRAWN},
    ListingState.SOLD: set(),
    ListingState.WITHDRAWN: set(),
}


def lock_open_listings(record_ids: Iterable[UUID]) -> list[Listing]:
    """Lock and return the active or reserved listings of record_ids, in id order."""
    listings = Listing.objects.filter(record_id__in=record_ids, state__in=OPEN_LISTING_STATES)
    return list(listings.select_for_update(no_key=True).order_by("id"))


def set_listing_state(listing: Listing, state: ListingState) -> None:
    if state not in NEXT_STATES[listing.state]:
        raise ListingClosedError(f"A listing cannot move from {listing.state} to {state}.")
    listing.state = state
    listing.save(update_fields=["state"])
    ListingEvent.objects.create(listing=listing, state=state)
