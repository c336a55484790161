"""What the parties and a moderator do with an order after checkout."""

from uuid import UUID

from ringwear.market.models.orders import OrderAction, OrderEventKind
from ringwear.market.order_rules import ACTION_EVENTS
from ringwear.market.services.disputes import create_dispute
from ringwear.market.services.order_closing import complete_order, reverse_order
from ringwear.market.services.order_states import (
    apply_order_event,
    lock_order,
    lock_order_for_action,
    notify_order_party,
)
from ringwear.notifications.models import NotificationKind


def cancel_order(*, order_id: UUID, user_id: UUID) -> None:
    action = OrderAction.CANCEL
    with lock_order_for_action(order_id=order_id, user_id=user_id, action=action) as locked:
        order, counters = locked
        reverse_order(order, counters, ACTION_EVENTS[order.get_role(user_id)][action], user_id)


def ship_order(*, order_id: UUID, user_id: UUID, tracking: str) -> None:
    action = OrderAction.SHIP
    with lock_order_for_action(order_id=order_id, user_id=user_id, action=action) as (order, _):
        order.tracking = tracking
        apply_order_event(order, OrderEventKind.SHIPPED)
        notify_order_party(order, order.buyer_id, NotificationKind.ORDER_SHIPPED, user_id)


def confirm_order_received(*, order_id: UUID, user_id: UUID) -> None:
    action = OrderAction.CONFIRM_RECEIVED
    with lock_order_for_action(order_id=order_id, user_id=user_id, action=action) as (order, _):
        apply_order_event(order, OrderEventKind.RECEIPT_CONFIRMED)


def dispute_order(*, order_id: UUID, user_id: UUID, reason: str, photo_ids: list[UUID]) -> None:
    action = OrderAction.DISPUTE
    with lock_order_for_action(order_id=order_id, user_id=user_id, action=action) as (order, _):
        apply_order_event(order, OrderEventKind.DISPUTED)
        create_dispute(opener_id=user_id, reason=reason, photo_ids=photo_ids, order=order)
        notify_order_party(order, order.seller_id, NotificationKind.ORDER_DISPUTED, user_id)


def settle_order_dispute(*, order_id: UUID, is_completed: bool) -> None:
    with lock_order(order_id) as (order, counters):
        if is_completed:
            complete_order(order, counters, OrderEventKind.SETTLED_AS_COMPLETED)
        else:
            reverse_order(order, counters, OrderEventKind.SETTLED_AS_REFUNDED)
