"""The order state machine: its transitions, its deadlines, and what each party may do."""

from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from ringwear.market.models.orders import (
    FUNDED_ORDER_STATES,
    Order,
    OrderAction,
    OrderEventKind,
    OrderRole,
    OrderState,
)


class OrderTransition(NamedTuple):
    sources: tuple[OrderState, ...]
    target: OrderState


UNSHIPPED_STATES = (OrderState.PENDING_PAYMENT, OrderState.PAID)
DISPUTABLE_STATES = (OrderState.SHIPPED, OrderState.DELIVERED)
# REFUNDED is reached only by settling a dispute.
RATABLE_ORDER_STATES = (OrderState.COMPLETED, OrderState.REFUNDED)

ORDER_TRANSITIONS = {
    OrderEventKind.CREATED: OrderTransition(
        (OrderState.PENDING_PAYMENT,), OrderState.PENDING_PAYMENT
    ),
    OrderEventKind.PAID: OrderTransition((OrderState.PENDING_PAYMENT,), OrderState.PAID),
    OrderEventKind.SHIPPED: OrderTransition((OrderState.PAID,), OrderState.SHIPPED),
    OrderEventKind.RECEIPT_CONFIRMED: OrderTransition((OrderState.SHIPPED,), OrderState.DELIVERED),
    OrderEventKind.DELIVERY_ASSUMED: OrderTransition((OrderState.SHIPPED,), OrderState.DELIVERED),
    OrderEventKind.COMPLETED: OrderTransition((OrderState.DELIVERED,), OrderState.COMPLETED),
    OrderEventKind.DISPUTED: OrderTransition(DISPUTABLE_STATES, OrderState.DISPUTED),
    OrderEventKind.SETTLED_AS_COMPLETED: OrderTransition(
        (OrderState.DISPUTED,), OrderState.COMPLETED
    ),
    OrderEventKind.SETTLED_AS_REFUNDED: OrderTransition(
        (OrderState.DISPUTED,), OrderState.REFUNDED
    ),
    OrderEventKind.CANCELLED_BY_BUYER: OrderTransition(
        (OrderState.PENDING_PAYMENT,), OrderState.CANCELLED
    ),
    OrderEventKind.CANCELLED_BY_SELLER: OrderTransition(UNSHIPPED_STATES, OrderState.CANCELLED),
    OrderEventKind.PAYMENT_EXPIRED: OrderTransition(
        (OrderState.PENDING_PAYMENT,), OrderState.CANCELLED
    ),
    OrderEventKind.SHIPPING_EXPIRED: OrderTransition((OrderState.PAID,), OrderState.CANCELLED),
    OrderEventKind.LATE_PAYMENT_REFUNDED: OrderTransition(
        (OrderState.CANCELLED,), OrderState.CANCELLED
    ),
}

# How long an order stays in a state before process_expired_deadlines moves it on.
STATE_TIMEOUTS = {
    OrderState.PENDING_PAYMENT: timedelta(minutes=30),
    OrderState.PAID: timedelta(days=7),
    OrderState.SHIPPED: timedelta(days=14),
    OrderState.DELIVERED: timedelta(days=3),
}
SHIP_REMINDER_DELAY = timedelta(days=5)

# The event that each action of a party leads to.
ACTION_EVENTS = {
    OrderRole.BUYER: {
        OrderAction.PAY: OrderEventKind.PAID,
        OrderAction.CANCEL: OrderEventKind.CANCELLED_BY_BUYER,
        OrderAction.CONFIRM_RECEIVED: OrderEventKind.RECEIPT_CONFIRMED,
        OrderAction.DISPUTE: OrderEventKind.DISPUTED,
    },
    OrderRole.SELLER: {
        OrderAction.SHIP: OrderEventKind.SHIPPED,
        OrderAction.CANCEL: OrderEventKind.CANCELLED_BY_SELLER,
    },
}


def get_order_actions(order: Order, user_id: UUID) -> list[OrderAction]:
    """Return what user_id, a party to order, may do now."""
    if order.state in RATABLE_ORDER_STATES:
        has_rated = any(rating.rater_id == user_id for rating in order.ratings.all())
        has_both_parties = order.buyer_id and order.seller_id
        return [OrderAction.RATE] if has_both_parties and not has_rated else []
    events = ACTION_EVENTS[order.get_role(user_id)]
    return [
        action for action, kind in events.items() if order.state in ORDER_TRANSITIONS[kind].sources
    ]


def get_visible_order_address(order: Order, user_id: UUID) -> dict[str, str] | None:
    """Return ship_to to the buyer always, and to the seller from payment until the order closes."""
    is_visible = user_id == order.buyer_id or order.state in FUNDED_ORDER_STATES
    return order.address.ship_to if is_visible and hasattr(order, "address") else None
