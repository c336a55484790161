from uuid import UUID

from ringwear.market.models.trades import TradeAction, TradeEventKind
from ringwear.market.services.disputes import create_dispute
from ringwear.market.services.trade_closing import complete_trade, reverse_trade
from ringwear.market.services.trade_states import (
    apply_trade_event,
    lock_trade,
    lock_trade_for_action,
)


def dispute_trade(*, trade_id: UUID, user_id: UUID, reason: str, photo_ids: list[UUID]) -> None:
    lock = lock_trade_for_action(TradeAction.DISPUTE, trade_id=trade_id, user_id=user_id)
    with lock as (trade, _, role):
        apply_trade_event(trade, TradeEventKind.DISPUTED, role)
        create_dispute(opener_id=user_id, reason=reason, photo_ids=photo_ids, trade=trade)


def settle_trade_dispute(*, trade_id: UUID, is_completed: bool) -> None:
    """Swap the records and pay out the top-up, or else release them and refund it."""
    with lock_trade(trade_id) as (trade, counters):
        if is_completed:
            complete_trade(trade, counters, TradeEventKind.SETTLED_AS_COMPLETED)
        else:
            reverse_trade(trade, counters, TradeEventKind.SETTLED_AS_CANCELLED)
