from uuid import UUID

from django.db import transaction

from ringwear.market.models.disputes import Dispute, DisputeOutcome
from ringwear.market.services.settlements import settle_dispute
from ringwear.moderation.models import ModerationActionKind
from ringwear.moderation.services.action_log import log_action
from ringwear.payments.models import Payout
from ringwear.payments.services.payouts import record_transfer

SETTLEMENT_ACTION_KINDS: dict[str, ModerationActionKind] = {
    DisputeOutcome.REFUNDED: ModerationActionKind.DISPUTE_REFUNDED,
    DisputeOutcome.COMPLETED: ModerationActionKind.DISPUTE_COMPLETED,
}


@transaction.atomic
def settle_and_log_dispute(
    *, dispute_id: UUID, moderator_id: UUID, outcome: str, note: str = ""
) -> Dispute:
    dispute = settle_dispute(
        dispute_id=dispute_id, moderator_id=moderator_id, outcome=outcome, note=note
    )
    log_action(
        moderator_id=moderator_id,
        kind=SETTLEMENT_ACTION_KINDS[outcome],
        user_id=dispute.opener_id,
        target_id=dispute.id,
        summary=dispute.title[:100],
    )
    return dispute


@transaction.atomic
def record_and_log_transfer(
    *, payout_id: UUID, moderator_id: UUID, transfer_reference: str
) -> Payout:
    payout = record_transfer(
        payout_id=payout_id, moderator_id=moderator_id, transfer_reference=transfer_reference
    )
    log_action(
        moderator_id=moderator_id,
        kind=ModerationActionKind.PAYOUT_RECORDED,
        user_id=payout.recipient_id,
        target_id=payout.id,
        summary=f"{payout.amount} {payout.currency}",
    )
    return payout
