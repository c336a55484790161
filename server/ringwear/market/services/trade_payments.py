"""The cash top-up of an accepted trade. The provider is called outside the trade's lock."""

from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone

from ringwear.market.models.trades import TradeAction, TradeEventKind, TradeRole
from ringwear.market.selectors.trades import get_visible_trades
from ringwear.market.services.trade_states import (
    apply_trade_event,
    lock_trade,
    lock_trade_for_action,
    notify_other_party,
)
from ringwear.market.trade_rules import is_ready_to_ship
from ringwear.notifications.models import NotificationKind
from ringwear.payments.models import PaymentSubject
from ringwear.payments.services.payments import (
    get_or_create_payment,
    is_paid,
    refresh_payment,
    start_checkout,
)


def start_trade_payment(*, trade_id: UUID, user_id: UUID, return_url: str) -> str:
    """Return the URL of the provider's page on which the named payer pays."""
    # An attempt that the provider has declined or expired is replaced, not reopened.
    refresh_trade_payment(trade_id=trade_id, user_id=user_id)
    lock = lock_trade_for_action(TradeAction.PAY, trade_id=trade_id, user_id=user_id)
    with lock as (trade, _, _):
        payment = get_or_create_payment(
            subject_kind=PaymentSubject.TRADE,
            subject_id=trade.id,
            payer_id=user_id,
            amount=trade.terms.cash_top_up,
            currency=trade.terms.currency,
            description=f"Trade top-up for {trade.title}",
            return_url=return_url,
        )
    return start_checkout(payment)


def refresh_trade_payment(*, trade_id: UUID, user_id: UUID) -> None:
    """Ask the provider about the top-up, and mark it paid if it is."""
    get_object_or_404(get_visible_trades(user_id), id=trade_id)
    refresh_payment(trade_id)
    apply_trade_payment(trade_id)


def apply_trade_payment(trade_id: UUID) -> None:
    with lock_trade(trade_id) as (trade, _):
        payer = trade.terms.top_up_payer
        if payer and trade.is_awaiting_payment and is_paid(trade.id):
            trade.paid_at = timezone.now()
            apply_trade_event(trade, TradeEventKind.PAID, TradeRole(payer))
            if is_ready_to_ship(trade):
                notify_other_party(trade, NotificationKind.TRADE_READY_TO_SHIP, TradeRole(payer))
