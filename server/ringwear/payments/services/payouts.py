from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from ringwear.payments.errors import OwnPayoutError, PayoutAlreadyPaidError
from ringwear.payments.models import Payment, PaymentState, Payout


@transaction.atomic
def create_payout(*, subject_id: UUID, recipient_id: UUID | None, fee: Decimal | int = 0) -> Payout:
    """Owe recipient_id the payment of subject_id less fee. The payment must not be refunded."""
    payment = Payment.objects.select_for_update().get(
        subject_id=subject_id, state=PaymentState.SUCCEEDED, cancelled_at=None
    )
    return Payout.objects.create(
        payment=payment,
        recipient_id=recipient_id,
        amount=payment.amount - fee,
        fee=fee,
        currency=payment.currency,
    )


@transaction.atomic
def record_transfer(*, payout_id: UUID, moderator_id: UUID, transfer_reference: str) -> Payout:
    """Mark a due payout as paid by a transfer that was made outside the app."""
    payout = get_object_or_404(Payout.objects.select_for_update(), id=payout_id)
    if payout.recipient_id == moderator_id:
        raise OwnPayoutError
    if payout.paid_at:
        raise PayoutAlreadyPaidError
    payout.paid_at, payout.transfer_reference = timezone.now(), transfer_reference
    payout.save(update_fields=["paid_at", "transfer_reference"])
    return payout
