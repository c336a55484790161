from typing import NamedTuple
from uuid import UUID

from django.db import models

from ringwear.market.selectors.orders import get_open_orders
from ringwear.market.selectors.trades import get_binding_trades
from ringwear.payments.models import Payment, PaymentSubject

MAX_BLOCKERS_PER_KIND = 20


class DeletionBlockerKind(models.TextChoices):
    OPEN_ORDER = "open_order"
    ACCEPTED_TRADE = "accepted_trade"
    DUE_PAYOUT = "due_payout"
    PENDING_REFUND = "pending_refund"


class DeletionBlocker(NamedTuple):
    kind: DeletionBlockerKind
    subject_kind: str
    subject_id: UUID
    title: str


def get_deletion_blockers(user_id: UUID) -> list[DeletionBlocker]:
    """Return what keeps user_id from deleting their account, the oldest of each kind first."""
    orders = get_open_orders(user_id).order_by("created_at")
    trades = get_binding_trades(user_id).prefetch_related("current_terms__items")
    awaiting_payout = Payment.objects.filter(payout__recipient_id=user_id, payout__paid_at=None)
    awaiting_refund = Payment.objects.filter(
        payer_id=user_id, refund__isnull=False, refund__completed_at=None
    )
    return [
        *(
            DeletionBlocker(
                DeletionBlockerKind.OPEN_ORDER, PaymentSubject.ORDER, order.id, order.title
            )
            for order in orders[:MAX_BLOCKERS_PER_KIND]
        ),
        *(
            DeletionBlocker(
                DeletionBlockerKind.ACCEPTED_TRADE, PaymentSubject.TRADE, trade.id, trade.title
            )
            for trade in trades.order_by("created_at")[:MAX_BLOCKERS_PER_KIND]
        ),
        *build_payment_blockers(DeletionBlockerKind.DUE_PAYOUT, awaiting_payout),
        *build_payment_blockers(DeletionBlockerKind.PENDING_REFUND, awaiting_refund),
    ]


def build_payment_blockers(
    kind: DeletionBlockerKind, payments: models.QuerySet[Payment]
) -> list[DeletionBlocker]:
    return [
        DeletionBlocker(kind, payment.subject_kind, payment.subject_id, payment.description)
        for payment in payments.order_by("created_at")[:MAX_BLOCKERS_PER_KIND]
    ]
