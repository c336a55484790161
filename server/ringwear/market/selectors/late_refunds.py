"""The orders and trades that were cancelled unpaid, and whose payment then arrived."""

from django.db.models import Q, QuerySet

from ringwear.market.models.orders import Order, OrderEventKind, OrderState
from ringwear.market.models.trades import Trade, TradeEventKind, TradeState
from ringwear.payments.selectors import get_refunded_subject_ids


def build_late_refund_filter() -> Q:
    return Q(paid_at=None, id__in=get_refunded_subject_ids())


def get_orders_with_unreported_refund() -> QuerySet[Order]:
    orders = Order.objects.filter(build_late_refund_filter(), state=OrderState.CANCELLED)
    return orders.exclude(events__kind=OrderEventKind.LATE_PAYMENT_REFUNDED)


def get_trades_with_unreported_refund() -> QuerySet[Trade]:
    trades = Trade.objects.filter(build_late_refund_filter(), state=TradeState.CANCELLED)
    return trades.exclude(events__kind=TradeEventKind.LATE_PAYMENT_REFUNDED)
