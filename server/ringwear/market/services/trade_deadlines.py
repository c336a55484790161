"""What happens to trades without a request. Each step re-reads the trade under its lock."""

from uuid import UUID

from django.utils import timezone

from ringwear.market.models.trades import (
    NEGOTIATING_TRADE_STATES,
    Trade,
    TradeEventKind,
    TradeState,
)
from ringwear.market.selectors.late_refunds import get_trades_with_unreported_refund
from ringwear.market.services.batches import process_deals
from ringwear.market.services.trade_closing import reverse_trade
from ringwear.market.services.trade_payments import apply_trade_payment
from ringwear.market.services.trade_states import apply_trade_event, lock_trade, notify_trade_party
from ringwear.notifications.models import NotificationKind
from ringwear.payments.selectors import get_paid_subject_ids
from ringwear.payments.services.payments import check_payment_before_expiry


def process_expired_trades() -> None:
    unpaid_trades = Trade.objects.filter(
        state=TradeState.ACCEPTED, paid_at=None, deadline_at__isnull=False
    )
    process_deals(unpaid_trades.filter(id__in=get_paid_subject_ids()), apply_trade_payment)
    process_deals(Trade.objects.filter(deadline_at__lte=timezone.now()), expire_trade)
    process_deals(get_trades_with_unreported_refund(), report_trade_refund)


def expire_trade(trade_id: UUID) -> None:
    trade = Trade.objects.get(id=trade_id)
    if trade.is_awaiting_payment and trade.deadline_at:
        if not check_payment_before_expiry(trade_id, trade.deadline_at):
            return
        apply_trade_payment(trade_id)
    with lock_trade(trade_id) as (trade, counters):
        if trade.deadline_at is None or trade.deadline_at > timezone.now():
            return
        if trade.state in NEGOTIATING_TRADE_STATES:
            apply_trade_event(trade, TradeEventKind.PROPOSAL_EXPIRED)
        elif trade.is_awaiting_payment:
            reverse_trade(trade, counters, TradeEventKind.PAYMENT_EXPIRED)
        else:
            reverse_trade(trade, counters, TradeEventKind.SHIPPING_EXPIRED)


def report_trade_refund(trade_id: UUID) -> None:
    with lock_trade(trade_id) as (trade, _):
        payer_role = trade.terms.top_up_payer
        if payer_role and get_trades_with_unreported_refund().contains(trade):
            apply_trade_event(trade, TradeEventKind.LATE_PAYMENT_REFUNDED)
            notify_trade_party(trade, payer_role, NotificationKind.TRADE_REFUNDED)
