from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.conf import settings
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import ValidationError

from ringwear.collection.models import GRADE_FIELD_NAMES, MarketState, Record
from ringwear.collection.selectors import get_owned_records
from ringwear.collection.services.market import set_market_state
from ringwear.collection.services.records import update_record
from ringwear.collection.services.versions import lock_collection
from ringwear.common.errors import IdConflictError
from ringwear.common.rate_limits import enforce_rate_limit
from ringwear.market.errors.listings import (
    ListingClosedError,
    ListingReservedError,
    RecordAlreadyListedError,
    RecordUnavailableError,
    RecordUngradedError,
)
from ringwear.market.models.listings import (
    Listing,
    ListingEvent,
    ListingKind,
    ListingPhoto,
    ListingState,
)
from ringwear.market.services.listing_states import lock_open_listings, set_listing_state
from ringwear.media.selectors import get_own_media

LISTING_RATE = "300/day"


def create_listing(
    *, seller_id: UUID, listing_id: UUID, record_id: UUID, terms: dict[str, Any]
) -> None:
    """List record_id. terms holds Listing fields, photo_ids, and optionally the record's grades."""
    with lock_collection(seller_id) as counter:
        if existing_listing := Listing.objects.filter(id=listing_id).first():
            if existing_listing.seller_id != seller_id:
                raise IdConflictError
            return
        record = get_object_or_404(get_owned_records(seller_id), id=record_id)
        if record.market_state == MarketState.LISTED:
            raise RecordAlreadyListedError
        if record.market_state == MarketState.RESERVED:
            raise RecordUnavailableError
        enforce_rate_limit(LISTING_RATE, action="create_listing", subject=seller_id)
        listing = Listing(
            id=listing_id, seller_id=seller_id, record_id=record_id, currency=settings.CURRENCY_CODE
        )
        save_terms(listing, terms)
        ListingEvent.objects.create(listing=listing, state=listing.state)
        record.refresh_from_db()
        if not (record.media_grade and record.sleeve_grade):
            raise RecordUngradedError
        set_market_state(counter, record, MarketState.LISTED)


def update_listing(*, seller_id: UUID, listing_id: UUID, terms: dict[str, Any]) -> None:
    with lock_collection(seller_id):
        own_listings = Listing.objects.filter(seller_id=seller_id).select_for_update(no_key=True)
        listing = get_object_or_404(own_listings, id=listing_id)
        require_active(listing)
        save_terms(listing, terms)


def withdraw_listing(*, listing_id: UUID) -> None:
    """Take an active listing off the market. The caller checks who may do so."""
    seller_id = get_object_or_404(Listing, id=listing_id).seller_id
    with lock_collection(seller_id) as counter:
        listing = get_object_or_404(Listing.objects.select_for_update(no_key=True), id=listing_id)
        if listing.state == ListingState.WITHDRAWN:
            return
        require_active(listing)
        set_listing_state(listing, ListingState.WITHDRAWN)
        set_market_state(counter, listing.record, MarketState.NONE)


def withdraw_seller_listings(seller_id: UUID) -> None:
    """Withdraw every active listing of seller_id. Reserved listings stay with their orders."""
    with lock_collection(seller_id):
        records = Record.objects.filter(owner_id=seller_id, market_state=MarketState.LISTED)
        for listing in lock_open_listings(records.values_list("id", flat=True)):
            withdraw_listing(listing_id=listing.id)


def require_active(listing: Listing) -> None:
    if listing.state == ListingState.RESERVED:
        raise ListingReservedError
    if listing.state != ListingState.ACTIVE:
        raise ListingClosedError


def save_terms(listing: Listing, terms: dict[str, Any]) -> None:
    """Write the grades in terms to the record, and the other terms to listing."""
    for field_name in terms.keys() - {"photo_ids", *GRADE_FIELD_NAMES}:
        setattr(listing, field_name, terms[field_name])
    if listing.kind == ListingKind.TRADE:
        listing.price = None
    elif listing.price is None:
        raise ValidationError({"price": ["Required unless kind is trade."]})
    listing.save()
    if "photo_ids" in terms:
        replace_photos(listing, terms["photo_ids"])
    if grades := {name: terms[name] for name in terms.keys() & GRADE_FIELD_NAMES}:
        update_record(owner_id=listing.seller_id, record_id=listing.record_id, changes=grades)


def replace_photos(listing: Listing, photo_ids: Sequence[UUID]) -> None:
    photos = [
        ListingPhoto(
            listing=listing, media=get_own_media(owner_id=listing.seller_id, media_id=media_id)
        )
        for media_id in photo_ids
    ]
    listing.listing_photos.all().delete()
    ListingPhoto.objects.bulk_create(photos)
