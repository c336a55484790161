"""From a listing to an unpaid order."""

from decimal import Decimal
from uuid import UUID

from django.shortcuts import get_object_or_404

from ringwear.collection.services.versions import lock_collections
from ringwear.common.errors import IdConflictError
from ringwear.market.errors.orders import (
    ListingNotForSaleError,
    OrderTermsChangedError,
    OwnListingError,
    TooManyUnpaidOrdersError,
)
from ringwear.market.fees import calculate_seller_fee
from ringwear.market.models.listings import Listing, ListingState
from ringwear.market.models.orders import (
    Order,
    OrderAddress,
    OrderEventKind,
    OrderPhoto,
    OrderState,
)
from ringwear.market.revisions import get_description
from ringwear.market.selectors.listings import get_visible_listings
from ringwear.market.services.order_states import apply_order_event
from ringwear.market.services.reservations import reserve_records
from ringwear.market.services.subject_ids import claim_subject_id
from ringwear.payments.provider import require_payment_provider

MAX_UNPAID_ORDER_COUNT = 3


def create_order(
    *,
    order_id: UUID,
    buyer_id: UUID,
    listing_id: UUID,
    expected_total: Decimal,
    ship_to: dict[str, str],
    expected_revision: str | None = None,
) -> Order:
    """Reserve a listing for buyer_id on the terms that they saw."""
    if order := find_repeated_order(order_id, buyer_id):
        return order
    require_payment_provider()
    listings = get_visible_listings(buyer_id).filter(id=listing_id)
    seller_id = get_object_or_404(listings).seller_id
    if seller_id == buyer_id:
        raise OwnListingError
    with lock_collections(buyer_id, seller_id) as counters:
        if order := find_repeated_order(order_id, buyer_id):
            return order
        claim_subject_id(order_id)
        listing = get_object_or_404(listings.select_related("record"))
        order = build_order(order_id, buyer_id, listing)
        if order.total != expected_total or expected_revision not in (None, listing.revision):
            raise OrderTermsChangedError
        unpaid_orders = Order.objects.filter(buyer_id=buyer_id, state=OrderState.PENDING_PAYMENT)
        if unpaid_orders.count() >= MAX_UNPAID_ORDER_COUNT:
            raise TooManyUnpaidOrdersError
        reserve_records(counters, [listing.record_id])
        apply_order_event(order, OrderEventKind.CREATED)
        OrderAddress.objects.create(order=order, owner_id=buyer_id, ship_to=ship_to)
        OrderPhoto.objects.bulk_create(
            OrderPhoto(order=order, media_id=photo.media_id)
            for photo in listing.listing_photos.all()
        )
        return order


def find_repeated_order(order_id: UUID, buyer_id: UUID) -> Order | None:
    order = Order.objects.filter(id=order_id).first()
    if order and order.buyer_id != buyer_id:
        raise IdConflictError
    return order


def build_order(order_id: UUID, buyer_id: UUID, listing: Listing) -> Order:
    """Return an unsaved order with the terms of listing, which must be for sale."""
    if listing.state != ListingState.ACTIVE or listing.price is None:
        raise ListingNotForSaleError
    return Order(
        id=order_id,
        buyer_id=buyer_id,
        seller_id=listing.seller_id,
        listing=listing,
        record_id=listing.record_id,
        condition_notes=listing.condition_notes,
        item_price=listing.price,
        shipping=listing.shipping_price,
        fee=calculate_seller_fee(listing.price),
        total=listing.price + listing.shipping_price,
        currency=listing.currency,
        **get_description(listing.record),
    )
