"""What the parties do with an accepted trade, apart from paying and disputing."""

from uuid import UUID

from django.utils import timezone

from ringwear.market.models.trades import TradeAction, TradeEventKind
from ringwear.market.services.trade_closing import complete_trade, reverse_trade
from ringwear.market.services.trade_states import (
    announce_readiness,
    apply_trade_event,
    lock_trade_for_action,
)
from ringwear.market.trade_rules import TRADE_TIMEOUT, is_ready_to_ship


def set_trade_address(*, trade_id: UUID, user_id: UUID, address: dict[str, str]) -> None:
    """Give or correct the address at which user_id receives."""
    lock = lock_trade_for_action(TradeAction.SET_ADDRESS, trade_id=trade_id, user_id=user_id)
    with lock as (trade, _, role):
        party = trade.parties.filter(role=role)
        is_first_address = party.filter(address__isnull=True).exists()
        party.update(address=address)
        if is_first_address and is_ready_to_ship(trade):
            # Neither party could ship until now, so both get the full time.
            trade.deadline_at = timezone.now() + TRADE_TIMEOUT
        apply_trade_event(trade, TradeEventKind.ADDRESS_SET, role)
        if is_first_address:
            announce_readiness(trade, role)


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
    """Call off an accepted trade in which neither party has shipped."""
    lock = lock_trade_for_action(TradeAction.CANCEL, trade_id=trade_id, user_id=user_id)
    with lock as (trade, counters, role):
        reverse_trade(trade, counters, TradeEventKind.CANCELLED, role)
