"""What the parties do with an accepted trade, apart from paying and disputing."""

from uuid import UUID

from django.utils import timezone

from ringwear.market.models.trades import TradeAction, TradeEventKind
from ringwear.market.services.trade_closing import complete_trade, reverse_trade
from ringwear.market.services.trade_states import (
    apply_trade_event,
    lock_trade_for_action,
    notify_other_party,
)
from ringwear.market.trade_rules import TRADE_TIMEOUT, is_ready_to_ship
from ringwear.notifications.models import NotificationKind


def set_trade_address(*, trade_id: UUID, user_id: UUID, address: dict[str, str]) -> None:
    """Give or correct the address at which user_id receives."""
    lock = lock_trade_for_action(TradeAction.SET_ADDRESS, trade_id=trade_id, user_id=user_id)
    with lock as (trade, _, role):
        party = trade.parties.get(role=role)
        if address == party.address:
            return
        was_ready_to_ship = is_ready_to_ship(trade)
        party.address = address
        party.save(update_fields=["address"])
        if was_ready_to_ship:
            # The other party has seen the previous address.
            notify_other_party(trade, NotificationKind.TRADE_ADDRESS_CHANGED, role)
        elif is_ready_to_ship(trade):
            # Neither party could ship until now, so both get the full time.
            trade.deadline_at = timezone.now() + TRADE_TIMEOUT
            notify_other_party(trade, NotificationKind.TRADE_READY_TO_SHIP, role)
        apply_trade_event(trade, TradeEventKind.ADDRESS_SET, role)


def ship_trade(*, trade_id: UUID, user_id: UUID, tracking: str) -> None:
    lock = lock_trade_for_action(TradeAction.SHIP, trade_id=trade_id, user_id=user_id)
    with lock as (trade, _, role):
        trade.parties.filter(role=role).update(tracking=tracking, shipped_at=timezone.now())
        apply_trade_event(trade, TradeEventKind.SHIPPED, role)


def confirm_trade_received(*, trade_id: UUID, user_id: UUID) -> None:
    """Record that user_id has the other party's parcel. The second confirmation completes."""
    lock = lock_trade_for_action(TradeAction.CONFIRM_RECEIVED, trade_id=trade_id, user_id=user_id)
    with lock as (trade, counters, role):
        trade.parties.filter(role=role).update(received_at=timezone.now())
        apply_trade_event(trade, TradeEventKind.RECEIVED, role)
        if not trade.parties.filter(received_at=None).exists():
            complete_trade(trade, counters, TradeEventKind.COMPLETED)


def cancel_trade(*, trade_id: UUID, user_id: UUID) -> None:
    """Cancel an accepted trade in which neither party has shipped."""
    lock = lock_trade_for_action(TradeAction.CANCEL, trade_id=trade_id, user_id=user_id)
    with lock as (trade, counters, role):
        reverse_trade(trade, counters, TradeEventKind.CANCELLED, role)
