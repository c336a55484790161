"""A deal is an order or a trade between a thread's two parties, for its listing."""

from django.db.models import Exists, OuterRef, Q

from ringwear.chat.models import Thread
from ringwear.market.models.orders import OPEN_ORDER_STATES, Order
from ringwear.market.models.trades import BINDING_TRADE_STATES, Trade


def build_open_deal_condition() -> Q:
    """Return a filter for the threads that have an open order or an accepted trade."""
    orders = Order.objects.filter(
        listing=OuterRef("listing"), buyer=OuterRef("buyer"), state__in=OPEN_ORDER_STATES
    )
    trades = Trade.objects.filter(
        listing=OuterRef("listing"), proposer=OuterRef("buyer"), state__in=BINDING_TRADE_STATES
    )
    return Q(Exists(orders)) | Q(Exists(trades))


def has_deal(thread: Thread) -> bool:
    """Return whether thread has a deal in any state."""
    orders = Order.objects.filter(listing_id=thread.listing_id, buyer_id=thread.buyer_id)
    trades = Trade.objects.filter(listing_id=thread.listing_id, proposer_id=thread.buyer_id)
    return orders.exists() or trades.exists()
