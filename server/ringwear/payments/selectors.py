from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet, Sum

from ringwear.payments.models import Payment, PaymentProgress, PaymentState, Payout


def get_live_payments(subject_id: UUID) -> QuerySet[Payment]:
    """Return the attempt of subject_id that has not failed. There is at most one."""
    return Payment.objects.filter(subject_id=subject_id).exclude(state=PaymentState.FAILED)


def get_paid_subject_ids() -> QuerySet[Payment, UUID]:
    paid_payments = Payment.objects.filter(state=PaymentState.SUCCEEDED, cancelled_at=None)
    return paid_payments.values_list("subject_id", flat=True)


def get_refunded_subject_ids() -> QuerySet[Payment, UUID]:
    return Payment.objects.filter(refund__isnull=False).values_list("subject_id", flat=True)


def get_payment_reference(subject_id: UUID) -> str:
    """Return the provider's id of the live attempt of subject_id, or an empty string."""
    return get_live_payments(subject_id).values_list("provider_reference", flat=True).first() or ""


def get_payment_status(subject_id: UUID) -> PaymentProgress:
    attempts = Payment.objects.filter(subject_id=subject_id).select_related("refund")
    payment = next((row for row in attempts if row.state != PaymentState.FAILED), None)
    if payment is None:
        return PaymentProgress.DECLINED if attempts else PaymentProgress.UNPAID
    if payment.state == PaymentState.PENDING:
        return PaymentProgress.UNPAID
    if not hasattr(payment, "refund"):
        return PaymentProgress.PAID
    if payment.refund.completed_at:
        return PaymentProgress.REFUNDED
    return PaymentProgress.REFUND_PENDING


def get_own_payouts(recipient_id: UUID) -> QuerySet[Payout]:
    return Payout.objects.filter(recipient_id=recipient_id).select_related("payment")


def get_due_payouts() -> QuerySet[Payout]:
    return Payout.objects.filter(paid_at=None).select_related("payment", "recipient__avatar")


def get_payout_totals(recipient_id: UUID) -> QuerySet[Payout, Any]:
    """Return the due and paid sums of recipient_id, one row per currency."""
    return (
        Payout.objects.filter(recipient_id=recipient_id)
        .values("currency")
        .annotate(
            due=Sum("amount", filter=Q(paid_at=None), default=0),
            paid=Sum("amount", filter=~Q(paid_at=None), default=0),
        )
        .order_by("currency")
    )
