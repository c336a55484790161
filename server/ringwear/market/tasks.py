from celery import shared_task

from ringwear.market.services.order_deadlines import process_expired_orders


@shared_task
def process_expired_deadlines() -> None:
    process_expired_orders()
