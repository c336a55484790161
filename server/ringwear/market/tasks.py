from celery import shared_task

from ringwear.market.services.order_deadlines import process_expired_orders
from ringwear.market.services.trade_deadlines import process_expired_trades


@shared_task
def process_expired_deadlines() -> None:
    process_expired_orders()
    process_expired_trades()
