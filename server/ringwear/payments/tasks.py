from celery import shared_task

from ringwear.payments.services.payments import refresh_due_payments
from ringwear.payments.services.refunds import send_due_refunds


@shared_task
def reconcile_payments() -> None:
    refresh_due_payments()
    send_due_refunds()
