from datetime import timedelta
from typing import Any
from uuid import UUID

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db.models import F

from ringwear.market.models.orders import Order
from ringwear.market.models.trades import Trade
from ringwear.market.tasks import process_expired_deadlines


class Command(BaseCommand):
    help = "Move the deadlines of an order or trade as if time had passed, then process them."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("id", type=UUID)
        parser.add_argument("--days", type=int, default=0)
        parser.add_argument("--minutes", type=int, default=0)

    def handle(self, *args: Any, **options: Any) -> None:
        elapsed = timedelta(days=options["days"], minutes=options["minutes"])
        row_count = Order.objects.filter(id=options["id"]).update(
            deadline_at=F("deadline_at") - elapsed, reminder_at=F("reminder_at") - elapsed
        )
        row_count += Trade.objects.filter(id=options["id"]).update(
            deadline_at=F("deadline_at") - elapsed
        )
        if row_count == 0:
            raise CommandError(f"No order or trade has the id {options['id']}.")
        process_expired_deadlines()
