"""The payment of an order. The provider is called outside the order's lock."""

from uuid import UUID

from django.shortcuts import get_object_or_404

from ringwear.market.models.orders import OrderAction, OrderEventKind, OrderState
from ringwear.market.selectors.orders import get_visible_orders
from ringwear.market.services.order_states import (
    apply_order_event,
    lock_order,
    lock_order_for_action,
    notify_order_party,
)
from ringwear.notifications.models import NotificationKind
from ringwear.payments.models import PaymentSubject
from ringwear.payments.services.payments import (
    get_or_create_payment,
    is_paid,
    refresh_payment,
    start_checkout,
)


def start_order_payment(*, order_id: UUID, user_id: UUID, return_url: str) -> str:
    """Return the URL of the provider's page on which the buyer pays."""
    # An attempt that the provider has declined or expired is replaced, not reopened.
    refresh_order_payment(order_id=order_id, user_id=user_id)
    lock = lock_order_for_action(order_id=order_id, user_id=user_id, action=OrderAction.PAY)
    with lock as (order, _):
        payment = get_or_create_payment(
            subject_kind=PaymentSubject.ORDER,
            subject_id=order.id,
            payer_id=user_id,
            amount=order.total,
            currency=order.currency,
            description=f"{order.artist} – {order.title}",
            return_url=return_url,
        )
    return start_checkout(payment)


def refresh_order_payment(*, order_id: UUID, user_id: UUID) -> None:
    """Ask the provider about the order's payment, and mark the order paid if it is."""
    get_object_or_404(get_visible_orders(user_id), id=order_id)
    refresh_payment(order_id)
    apply_order_payment(order_id)


def apply_order_payment(order_id: UUID) -> None:
    with lock_order(order_id) as (order, _):
        if order.state == OrderState.PENDING_PAYMENT and is_paid(order.id):
            apply_order_event(order, OrderEventKind.PAID)
            notify_order_party(order, order.seller_id, NotificationKind.ORDER_SOLD, order.buyer_id)
