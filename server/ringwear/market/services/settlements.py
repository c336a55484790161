from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from ringwear.market.errors.disputes import DisputeSettledError, OwnDisputeError
from ringwear.market.models.disputes import Dispute, DisputeOutcome
from ringwear.market.selectors.disputes import build_dispute_party_filter
from ringwear.market.services.orders import settle_order_dispute
from ringwear.market.services.trade_disputes import settle_trade_dispute


@transaction.atomic
def settle_dispute(*, dispute_id: UUID, moderator_id: UUID, outcome: str, note: str) -> Dispute:
    """Close a dispute and its subject with outcome, a DisputeOutcome."""
    # Only this function locks an existing dispute, so locking it first cannot deadlock.
    dispute = get_object_or_404(Dispute.objects.select_for_update(), id=dispute_id)
    if Dispute.objects.filter(build_dispute_party_filter(moderator_id), id=dispute_id).exists():
        raise OwnDisputeError
    if dispute.settled_at:
        raise DisputeSettledError
    is_completed = outcome == DisputeOutcome.COMPLETED
    if dispute.order_id:
        settle_order_dispute(order_id=dispute.order_id, is_completed=is_completed)
    if dispute.trade_id:
        settle_trade_dispute(trade_id=dispute.trade_id, is_completed=is_completed)
    dispute.outcome, dispute.settlement_note, dispute.settled_at = outcome, note, timezone.now()
    dispute.save()
    return dispute
