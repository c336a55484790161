"""The two ways in which an order closes. Call them inside lock_order."""

from typing import cast
from uuid import UUID

from django.utils import timezone

from ringwear.collection.services.versions import Counters
from ringwear.market.models.orders import Order, OrderEventKind
from ringwear.market.services.order_states import apply_order_event, notify_order_party
from ringwear.market.services.reservations import release_records, transfer_record
from ringwear.notifications.models import NotificationKind
from ringwear.payments.services.payments import cancel_payment
from ringwear.payments.services.payouts import create_payout
from ringwear.valuations.services.prices import record_sale

# After these the seller is unresponsive or no longer has the record, so the listing is withdrawn.
WITHDRAWING_EVENTS = (OrderEventKind.SHIPPING_EXPIRED, OrderEventKind.SETTLED_AS_REFUNDED)


def complete_order(order: Order, counters: Counters, kind: OrderEventKind) -> None:
    """Give the buyer the record, owe the seller the payout, and count the sale."""
    order.buyer_record_id = transfer_record(
        counters,
        record_id=order.record_id,
        buyer_id=cast(UUID, order.buyer_id),
        purchase_price=order.item_price,
    ).id
    apply_order_event(order, kind)
    create_payout(subject_id=order.id, recipient_id=order.seller_id, fee=order.fee)
    if order.release_id:
        record_sale(
            order_id=order.id,
            release_id=order.release_id,
            media_grade=order.media_grade,
            price=order.item_price,
            currency=order.currency,
            completed_at=timezone.now(),
        )
    for recipient_id in (order.buyer_id, order.seller_id):
        notify_order_party(order, recipient_id, NotificationKind.ORDER_COMPLETED)


def reverse_order(
    order: Order, counters: Counters, kind: OrderEventKind, actor_id: UUID | None = None
) -> None:
    """Leave the record with the seller and return whatever the buyer has paid or will pay."""
    apply_order_event(order, kind)
    release_records(counters, [order.record_id], relist=kind not in WITHDRAWING_EVENTS)
    cancel_payment(order.id)
    if order.paid_at is None:
        # The seller is told of an order only once it is paid.
        notify_order_party(order, order.buyer_id, NotificationKind.ORDER_CANCELLED, actor_id)
        return
    for recipient_id in (order.buyer_id, order.seller_id):
        notify_order_party(order, recipient_id, NotificationKind.ORDER_REFUNDED, actor_id)
