import logging
from collections.abc import Callable
from typing import Any
from uuid import UUID

from django.db.models import QuerySet

logger = logging.getLogger(__name__)


def process_deals(deals: QuerySet[Any], process_deal: Callable[[UUID], None]) -> None:
    """Call process_deal with the id of each order or trade. A failure does not stop the others."""
    for deal_id in deals.order_by("deadline_at").values_list("id", flat=True):
        try:
            process_deal(deal_id)
        except Exception:
            logger.exception("%s failed for %s.", process_deal.__name__, deal_id)
