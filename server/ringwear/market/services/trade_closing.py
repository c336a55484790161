"""The two ways in which an accepted trade closes. Call them inside lock_trade."""

from typing import cast
from uuid import UUID

from ringwear.collection.services.versions import Counters
from ringwear.market.models.trades import OTHER_ROLES, Trade, TradeEventKind, TradeRole
from ringwear.market.services.reservations import release_records, transfer_record
from ringwear.market.services.trade_states import apply_trade_event
from ringwear.payments.services.payments import cancel_payment
from ringwear.payments.services.payouts import create_payout


def complete_trade(trade: Trade, counters: Counters, kind: TradeEventKind) -> None:
    """Swap the records and owe the top-up, without a fee, to the party who did not pay it."""
    apply_trade_event(trade, kind)
    trade.parties.update(address=None)
    for item in trade.terms.items.all():
        new_owner_id = cast(UUID, trade.get_user_id(OTHER_ROLES[item.owner_role]))
        record = transfer_record(counters, record_id=item.record_id, buyer_id=new_owner_id)
        item.new_record_id = record.id
        item.save(update_fields=["new_record_id"])
    if payer_role := trade.terms.top_up_payer:
        create_payout(subject_id=trade.id, recipient_id=trade.get_user_id(OTHER_ROLES[payer_role]))


def reverse_trade(
    trade: Trade, counters: Counters, kind: TradeEventKind, actor_role: TradeRole | None = None
) -> None:
    """Leave each record with its owner and return whatever top-up was or will be paid."""
    apply_trade_event(trade, kind, actor_role)
    trade.parties.update(address=None)
    for party in trade.parties.all():
        record_ids = [item.record_id for item in trade.terms.get_items(party.role)]
        # A record that was shipped may not be back with its owner, so its listing is withdrawn.
        release_records(counters, record_ids, relist=party.shipped_at is None)
    cancel_payment(trade.id)
