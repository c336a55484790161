import uuid

from django.db import models
from django.db.models import Q
from django.utils import timezone

from ringwear.accounts.models import User


class PaymentSubject(models.TextChoices):
    ORDER = "order"
    TRADE = "trade"


class PaymentState(models.TextChoices):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class PaymentProgress(models.TextChoices):
    """What the parties see of the latest payment of an order or trade."""

    UNPAID = "unpaid"
    DECLINED = "declined"
    PAID = "paid"
    REFUND_PENDING = "refund_pending"
    REFUNDED = "refunded"


class Payment(models.Model):
    """One attempt to pay for an order or trade. Its id is the provider's idempotency key."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    subject_kind = models.CharField(max_length=10, choices=PaymentSubject)
    subject_id = models.UUIDField(db_index=True)
    payer = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    amount = models.DecimalField(max_digits=12, decimal_places=2)
    currency = models.CharField(max_length=3)
    description = models.CharField(max_length=200)
    return_url = models.TextField()
    state = models.CharField(max_length=10, choices=PaymentState, default=PaymentState.PENDING)
    # Both are empty until create_payment has answered.
    provider_reference = models.CharField(max_length=255, default="")
    checkout_url = models.TextField(default="")
    created_at = models.DateTimeField(default=timezone.now)
    # When the subject stopped needing the money. Whatever was or will be collected is refunded.
    cancelled_at = models.DateTimeField(null=True)
    # When to call get_status next. Null unless the provider knows the payment and it is pending.
    next_check_at = models.DateTimeField(null=True, db_index=True)

    class Meta:
        constraints = [
            models.CheckConstraint(name="payment_amount_positive", condition=Q(amount__gt=0)),
            models.UniqueConstraint(
                name="payment_one_live_attempt",
                fields=["subject_id"],
                condition=~Q(state=PaymentState.FAILED),
            ),
        ]


class Refund(models.Model):
    """The return of a whole payment. Its id is the provider's idempotency key."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    payment = models.OneToOneField(Payment, models.PROTECT, related_name="refund")
    created_at = models.DateTimeField(default=timezone.now)
    completed_at = models.DateTimeField(null=True)
    next_attempt_at = models.DateTimeField(null=True, default=timezone.now, db_index=True)


class Payout(models.Model):
    """What the operator owes for a completed order or trade: the payment less the fee."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    payment = models.OneToOneField(Payment, models.PROTECT, related_name="payout")
    recipient = models.ForeignKey(
        User, models.SET_NULL, null=True, related_name="+", db_index=False
    )
    amount = models.DecimalField(max_digits=12, decimal_places=2)
    fee = models.DecimalField(max_digits=12, decimal_places=2)
    currency = models.CharField(max_length=3)
    created_at = models.DateTimeField(default=timezone.now)
    paid_at = models.DateTimeField(null=True)
    transfer_reference = models.CharField(max_length=100, default="")

    class Meta:
        constraints = [
            models.CheckConstraint(name="payout_amounts", condition=Q(amount__gt=0, fee__gte=0)),
            models.CheckConstraint(
                name="payout_paid_with_reference",
                condition=Q(paid_at__isnull=True) ^ ~Q(transfer_reference=""),
            ),
        ]
        indexes = [
            models.Index(name="payout_list", fields=["recipient", "created_at", "id"]),
            models.Index(
                name="payout_due", fields=["created_at", "id"], condition=Q(paid_at__isnull=True)
            ),
        ]
