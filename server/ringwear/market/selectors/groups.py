from typing import Any

from django.db.models import Case, Q, QuerySet, TextField, Value, When
from django.db.models.functions import Cast, Concat

from ringwear.market.models.orders import OrderGroup

GROUP_RANKS = {OrderGroup.NEEDS_ACTION: "3", OrderGroup.IN_PROGRESS: "2", OrderGroup.CLOSED: "1"}


def annotate_groups(rows: QuerySet[Any], *, needs_action: Q, is_open: Q) -> QuerySet[Any]:
    """Add to orders or trades a `group`, and a `sort_key` of group rank, then created_at."""
    group = Case(
        When(needs_action, then=Value(OrderGroup.NEEDS_ACTION)),
        When(is_open, then=Value(OrderGroup.IN_PROGRESS)),
        default=Value(OrderGroup.CLOSED),
    )
    rank = Case(*(When(group=name, then=Value(rank)) for name, rank in GROUP_RANKS.items()))
    sort_key = Concat(rank, Cast("created_at", TextField()), output_field=TextField())
    grouped_rows: QuerySet[Any] = rows.annotate(group=group).annotate(sort_key=sort_key)
    return grouped_rows
