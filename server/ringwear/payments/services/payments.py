"""Collects the money for a subject: an order, or the top-up of a trade.

get_or_create_payment, is_paid and cancel_payment run in the transaction that holds the subject's
lock. Whatever calls the provider runs outside any transaction.
"""

import logging
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.text import Truncator

from ringwear.payments.errors import PaymentProviderError
from ringwear.payments.models import Payment, PaymentState, PaymentSubject
from ringwear.payments.provider import (
    ProviderStatus,
    is_payment_available,
    require_payment_provider,
)
from ringwear.payments.selectors import get_live_payments
from ringwear.payments.services.refunds import create_refund
from ringwear.payments.services.retries import calculate_retry_time

logger = logging.getLogger(__name__)

MAX_DESCRIPTION_LENGTH = 200
# How long past its deadline an unpaid subject waits for a provider that does not answer.
OUTAGE_GRACE_PERIOD = timedelta(hours=1)


def get_or_create_payment(
    *,
    subject_kind: PaymentSubject,
    subject_id: UUID,
    payer_id: UUID,
    amount: Decimal,
    currency: str,
    description: str,
    return_url: str,
) -> Payment:
    """Return the live attempt of subject_id, or a new one if every earlier attempt failed."""
    require_payment_provider()
    return get_live_payments(subject_id).first() or Payment.objects.create(
        subject_kind=subject_kind,
        subject_id=subject_id,
        payer_id=payer_id,
        amount=amount,
        currency=currency,
        description=Truncator(description).chars(MAX_DESCRIPTION_LENGTH),
        return_url=return_url,
    )


def start_checkout(payment: Payment) -> str:
    """Return the URL of the hosted page of payment, which must be committed."""
    if payment.checkout_url:
        return payment.checkout_url
    checkout = require_payment_provider().create_payment(
        idempotency_key=payment.id,
        amount=payment.amount,
        currency=payment.currency,
        description=payment.description,
        return_url=payment.return_url,
    )
    Payment.objects.filter(id=payment.id, provider_reference="").update(
        provider_reference=checkout.reference,
        checkout_url=checkout.url,
        next_check_at=calculate_retry_time(payment.created_at),
    )
    return checkout.url


def is_paid(subject_id: UUID) -> bool:
    payments = get_live_payments(subject_id)
    return payments.filter(state=PaymentState.SUCCEEDED, cancelled_at=None).exists()


@transaction.atomic
def cancel_payment(subject_id: UUID) -> None:
    """Refund the payment of subject_id, now or whenever its money arrives."""
    payment = get_live_payments(subject_id).select_for_update().first()
    if payment is None or payment.cancelled_at:
        return
    if hasattr(payment, "payout"):
        raise ValueError(f"Payment {payment.id} has a payout and cannot be cancelled.")
    payment.cancelled_at = timezone.now()
    payment.save(update_fields=["cancelled_at"])
    if payment.state == PaymentState.SUCCEEDED:
        create_refund(payment)


def refresh_payment(subject_id: UUID) -> None:
    """Store the provider's status of the pending payment of subject_id, if there is one."""
    pending_payments = Payment.objects.filter(subject_id=subject_id, next_check_at__isnull=False)
    payment = pending_payments.first()
    if payment is None or not is_payment_available():
        return
    pending_payments.update(next_check_at=calculate_retry_time(payment.created_at))
    status = require_payment_provider().get_status(payment.provider_reference)
    if status != ProviderStatus.PENDING:
        finish_payment(payment.id, is_successful=status == ProviderStatus.SUCCEEDED)


@transaction.atomic
def finish_payment(payment_id: UUID, *, is_successful: bool) -> None:
    payment = Payment.objects.select_for_update().get(id=payment_id)
    if payment.state != PaymentState.PENDING:
        return
    payment.state = PaymentState.SUCCEEDED if is_successful else PaymentState.FAILED
    payment.next_check_at = None
    payment.save(update_fields=["state", "next_check_at"])
    if is_successful and payment.cancelled_at:
        create_refund(payment)


def try_refresh_payment(subject_id: UUID) -> bool:
    """Call refresh_payment, and return False instead of raising if the provider fails."""
    try:
        refresh_payment(subject_id)
    except PaymentProviderError:
        logger.warning("get_status failed for the payment of %s.", subject_id)
        return False
    return True


def check_payment_before_expiry(subject_id: UUID, deadline_at: datetime) -> bool:
    """Ask the provider about subject_id. Return False if its expiry must wait for an answer."""
    return try_refresh_payment(subject_id) or timezone.now() >= deadline_at + OUTAGE_GRACE_PERIOD


def refresh_due_payments() -> None:
    due_payments = Payment.objects.filter(next_check_at__lte=timezone.now())
    for subject_id in due_payments.order_by("next_check_at").values_list("subject_id", flat=True):
        try_refresh_payment(subject_id)
