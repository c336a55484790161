import logging
from collections.abc import Callable
from typing import Any
from uuid import UUID

from django.db.models import QuerySet

logger = logging.getLogger(__name__)


def process_rows(rows: QuerySet[Any], process_row: Callable[[UUID], None]) -> None:
    """Call process_row with the id of each order or trade. A failure does not stop the others."""
    for row_id in rows.order_by("deadline_at").values_list("id", flat=True):
        try:
            process_row(row_id)
        except Exception:
            logger.exception("%s failed for %s.", process_row.__name__, row_id)
