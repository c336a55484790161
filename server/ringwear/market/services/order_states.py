"""Locks an order and changes its state. Every order service goes through these functions."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone

from ringwear.collection.services.versions import Counters, lock_collections
from ringwear.market.errors.orders import OrderRoleError, OrderStateError
from ringwear.market.models.orders import Order, OrderAction, OrderEvent, OrderEventKind, OrderState
from ringwear.market.order_rules import (
    ACTION_EVENTS,
    ORDER_TRANSITIONS,
    SHIP_REMINDER_DELAY,
    STATE_TIMEOUTS,
    get_order_actions,
)
from ringwear.market.selectors.orders import get_visible_orders
from ringwear.market.services.listing_states import lock_open_listings
from ringwear.notifications.models import NotificationKind
from ringwear.notifications.services import notify_user

TIMESTAMP_FIELD_NAMES = {
    OrderState.PAID: "paid_at",
    OrderState.SHIPPED: "shipped_at",
    OrderState.DELIVERED: "delivered_at",
}


@contextmanager
def lock_order(order_id: UUID) -> Iterator[tuple[Order, Counters]]:
    """Open a transaction that locks both parties' collections, the listing, then the order."""
    order = Order.objects.only("buyer_id", "seller_id", "record_id").get(id=order_id)
    with lock_collections(*filter(None, [order.buyer_id, order.seller_id])) as counters:
        lock_open_listings([order.record_id])
        yield Order.objects.select_for_update().get(id=order_id), counters


@contextmanager
def lock_order_for_action(
    *, order_id: UUID, user_id: UUID, action: OrderAction
) -> Iterator[tuple[Order, Counters]]:
    """Like lock_order, and raise unless user_id may take action now."""
    role = get_object_or_404(get_visible_orders(user_id), id=order_id).get_role(user_id)
    if action not in ACTION_EVENTS[role]:
        raise OrderRoleError
    with lock_order(order_id) as (order, counters):
        if action not in get_order_actions(order, user_id):
            raise OrderStateError
        yield order, counters


def apply_order_event(order: Order, kind: OrderEventKind) -> None:
    """Move a locked order along the transition of kind, reset its deadline and save it."""
    sources, target = ORDER_TRANSITIONS[kind]
    if order.state not in sources:
        raise OrderStateError
    now = timezone.now()
    order.state = target
    order.deadline_at = now + STATE_TIMEOUTS[target] if target in STATE_TIMEOUTS else None
    order.reminder_at = now + SHIP_REMINDER_DELAY if target == OrderState.PAID else None
    if target in TIMESTAMP_FIELD_NAMES:
        setattr(order, TIMESTAMP_FIELD_NAMES[target], now)
    order.save()
    OrderEvent.objects.create(order=order, kind=kind, created_at=now)


def notify_order_party(
    order: Order, recipient_id: UUID | None, kind: NotificationKind, actor_id: UUID | None = None
) -> None:
    if recipient_id:
        notify_user(
            recipient_id=recipient_id,
            kind=kind,
            actor_id=actor_id,
            target_id=order.id,
            subject=order.title,
        )
