"""Locks a trade and changes its state. Every trade service goes through these functions."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import NamedTuple
from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone

from ringwear.collection.services.versions import Counters, lock_collections
from ringwear.market.errors.trades import TradeStateError
from ringwear.market.models.trades import (
    OTHER_ROLES,
    Trade,
    TradeAction,
    TradeEvent,
    TradeEventKind,
    TradeItem,
    TradeRole,
)
from ringwear.market.selectors.trades import get_visible_trades
from ringwear.market.services.listing_states import lock_open_listings
from ringwear.market.trade_rules import (
    DEADLINE_RESTARTING_EVENTS,
    EXPIRING_STATES,
    TRADE_TIMEOUT,
    TRADE_TRANSITIONS,
    get_awaited_roles,
    get_trade_actions,
)
from ringwear.notifications.models import NotificationKind
from ringwear.notifications.services import notify_user

EVENT_NOTIFICATIONS = {
    TradeEventKind.PROPOSED: NotificationKind.TRADE_PROPOSED,
    TradeEventKind.COUNTERED: NotificationKind.TRADE_COUNTERED,
    TradeEventKind.ACCEPTED: NotificationKind.TRADE_ACCEPTED,
    TradeEventKind.DECLINED: NotificationKind.TRADE_DECLINED,
    TradeEventKind.WITHDRAWN: NotificationKind.TRADE_CANCELLED,
    TradeEventKind.SUPERSEDED: NotificationKind.TRADE_CANCELLED,
    TradeEventKind.PROPOSAL_EXPIRED: NotificationKind.TRADE_CANCELLED,
    TradeEventKind.CANCELLED: NotificationKind.TRADE_CANCELLED,
    TradeEventKind.PAYMENT_EXPIRED: NotificationKind.TRADE_CANCELLED,
    TradeEventKind.SHIPPING_EXPIRED: NotificationKind.TRADE_CANCELLED,
    TradeEventKind.SHIPPED: NotificationKind.TRADE_SHIPPED,
    TradeEventKind.COMPLETED: NotificationKind.TRADE_COMPLETED,
    TradeEventKind.DISPUTED: NotificationKind.TRADE_DISPUTED,
    TradeEventKind.SETTLED_AS_COMPLETED: NotificationKind.TRADE_COMPLETED,
    TradeEventKind.SETTLED_AS_CANCELLED: NotificationKind.TRADE_CANCELLED,
}


class LockedTrade(NamedTuple):
    trade: Trade
    counters: Counters
    # The role of the acting party.
    role: TradeRole


@contextmanager
def lock_trade(trade_id: UUID) -> Iterator[tuple[Trade, Counters]]:
    """Open a transaction that locks both parties' collections, the listings, then the trade."""
    user_ids = Trade.objects.values_list("proposer_id", "receiver_id").get(id=trade_id)
    with lock_collections(*filter(None, user_ids)) as counters:
        items = TradeItem.objects.filter(terms__trade_id=trade_id)
        lock_open_listings(set(items.values_list("record_id", flat=True)))
        yield Trade.objects.select_for_update().get(id=trade_id), counters


@contextmanager
def lock_trade_as_party(*, trade_id: UUID, user_id: UUID) -> Iterator[LockedTrade]:
    """Like lock_trade, and raise Http404 unless user_id may see the trade."""
    role = get_object_or_404(get_visible_trades(user_id), id=trade_id).get_role(user_id)
    with lock_trade(trade_id) as (trade, counters):
        yield LockedTrade(trade, counters, role)


@contextmanager
def lock_trade_for_action(
    action: TradeAction, *, trade_id: UUID, user_id: UUID
) -> Iterator[LockedTrade]:
    """Like lock_trade_as_party, and raise TradeStateError unless user_id may take action now."""
    with lock_trade_as_party(trade_id=trade_id, user_id=user_id) as locked:
        require_action(locked.trade, locked.role, action)
        yield locked


def require_action(trade: Trade, role: TradeRole, action: TradeAction) -> None:
    if action not in get_trade_actions(trade, role):
        raise TradeStateError


def apply_trade_event(
    trade: Trade, kind: TradeEventKind, actor_role: TradeRole | None = None
) -> None:
    """Move a locked trade along the transition of kind, save it and notify the parties.

    Write the event's changes to terms and parties first: awaited_roles is derived from them.
    """
    sources, target = TRADE_TRANSITIONS[kind]
    if trade.state not in sources:
        raise TradeStateError
    now = timezone.now()
    trade.state = target or trade.state
    if trade.state not in EXPIRING_STATES:
        trade.deadline_at = None
    elif kind in DEADLINE_RESTARTING_EVENTS:
        trade.deadline_at = now + TRADE_TIMEOUT
    trade.awaited_roles = get_awaited_roles(trade)
    trade.save()
    TradeEvent.objects.create(trade=trade, kind=kind, actor_role=actor_role, created_at=now)
    if kind in EVENT_NOTIFICATIONS:
        for role in TradeRole:
            if role != actor_role:
                notify_trade_party(trade, role, EVENT_NOTIFICATIONS[kind], actor_role)


def notify_trade_party(
    trade: Trade, role: str, kind: NotificationKind, actor_role: TradeRole | None = None
) -> None:
    """Notify the party in role, if they can see trade."""
    user_id = trade.get_user_id(role)
    if user_id and get_visible_trades(user_id).contains(trade):
        notify_user(
            recipient_id=user_id,
            kind=kind,
            actor_id=trade.get_user_id(actor_role) if actor_role else None,
            target_id=trade.id,
            subject=trade.title,
        )


def notify_other_party(trade: Trade, kind: NotificationKind, actor_role: TradeRole) -> None:
    notify_trade_party(trade, OTHER_ROLES[actor_role], kind, actor_role)
