import logging
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from ringwear.payments.errors import PaymentProviderError, PaymentsUnavailableError
from ringwear.payments.models import Payment, Refund
from ringwear.payments.provider import require_payment_provider
from ringwear.payments.services.retries import calculate_retry_time

logger = logging.getLogger(__name__)


def create_refund(payment: Payment) -> None:
    """Write the one refund of payment, which must be locked, and send it after commit."""
    refund, is_created = Refund.objects.get_or_create(payment=payment)
    if is_created:
        transaction.on_commit(lambda: send_refund(refund.id), robust=True)


def send_refund(refund_id: UUID) -> None:
    """Ask the provider to refund. After a failure, send_due_refunds repeats the call."""
    unsent_refunds = Refund.objects.filter(id=refund_id, completed_at=None)
    refund = unsent_refunds.select_related("payment").first()
    if refund is None:
        return
    unsent_refunds.update(next_attempt_at=calculate_retry_time(refund.created_at))
    try:
        require_payment_provider().refund(
            idempotency_key=refund.id,
            reference=refund.payment.provider_reference,
            amount=refund.payment.amount,
            currency=refund.payment.currency,
        )
    except (PaymentProviderError, PaymentsUnavailableError):
        logger.warning("Refund %s failed and will be retried.", refund.id)
    else:
        unsent_refunds.update(completed_at=timezone.now(), next_attempt_at=None)


def send_due_refunds() -> None:
    due_refunds = Refund.objects.filter(next_attempt_at__lte=timezone.now())
    for refund_id in due_refunds.order_by("next_attempt_at").values_list("id", flat=True):
        send_refund(refund_id)
