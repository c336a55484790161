"""What happens to orders without a request. Each step re-reads the order under its lock."""

from uuid import UUID

from django.utils import timezone

from ringwear.market.models.orders import Order, OrderEventKind, OrderState
from ringwear.market.selectors.late_refunds import get_orders_with_unreported_refund
from ringwear.market.services.batches import process_deals
from ringwear.market.services.order_closing import complete_order, reverse_order
from ringwear.market.services.order_payments import apply_order_payment
from ringwear.market.services.order_states import apply_order_event, lock_order, notify_order_party
from ringwear.notifications.models import NotificationKind
from ringwear.payments.selectors import get_paid_subject_ids
from ringwear.payments.services.payments import check_payment_before_expiry


def process_expired_orders() -> None:
    now = timezone.now()
    unpaid_orders = Order.objects.filter(state=OrderState.PENDING_PAYMENT)
    process_deals(unpaid_orders.filter(id__in=get_paid_subject_ids()), apply_order_payment)
    process_deals(Order.objects.filter(deadline_at__lte=now), expire_order)
    process_deals(Order.objects.filter(reminder_at__lte=now), send_ship_reminder)
    process_deals(get_orders_with_unreported_refund(), report_order_refund)


def expire_order(order_id: UUID) -> None:
    order = Order.objects.get(id=order_id)
    if order.state == OrderState.PENDING_PAYMENT and order.deadline_at:
        if not check_payment_before_expiry(order_id, order.deadline_at):
            return
        apply_order_payment(order_id)
    with lock_order(order_id) as (order, counters):
        if order.deadline_at is None or order.deadline_at > timezone.now():
            return
        match order.state:
            case OrderState.PENDING_PAYMENT:
                reverse_order(order, counters, OrderEventKind.PAYMENT_EXPIRED)
            case OrderState.PAID:
                reverse_order(order, counters, OrderEventKind.SHIPPING_EXPIRED)
            case OrderState.SHIPPED:
                apply_order_event(order, OrderEventKind.DELIVERY_ASSUMED)
            case OrderState.DELIVERED:
                complete_order(order, counters, OrderEventKind.COMPLETED)


def send_ship_reminder(order_id: UUID) -> None:
    with lock_order(order_id) as (order, _):
        if order.reminder_at:
            order.reminder_at = None
            order.save(update_fields=["reminder_at"])
            notify_order_party(order, order.seller_id, NotificationKind.ORDER_SHIP_REMINDER)


def report_order_refund(order_id: UUID) -> None:
    with lock_order(order_id) as (order, _):
        if get_orders_with_unreported_refund().contains(order):
            apply_order_event(order, OrderEventKind.LATE_PAYMENT_REFUNDED)
            notify_order_party(order, order.buyer_id, NotificationKind.ORDER_REFUNDED)
