"""What the lists of orders and of trades share. A deal is an order or a trade."""

from collections.abc import Callable
from typing import Any

from django.db.models import Case, Q, QuerySet, TextChoices, TextField, Value, When
from django.db.models.functions import Cast, Concat

from ringwear.common.pagination import get_page, load_page_rows

Deals = QuerySet[Any]


class DealGroup(TextChoices):
    NEEDS_ACTION = "needs_action"
    IN_PROGRESS = "in_progress"
    CLOSED = "closed"


GROUP_RANKS = {DealGroup.NEEDS_ACTION: "3", DealGroup.IN_PROGRESS: "2", DealGroup.CLOSED: "1"}


def annotate_groups(deals: Deals, *, needs_action: Q, is_open: Q) -> Deals:
    """Add to each of deals its DealGroup as `group`."""
    group = Case(
        When(needs_action, then=Value(DealGroup.NEEDS_ACTION)),
        When(is_open, then=Value(DealGroup.IN_PROGRESS)),
        default=Value(DealGroup.CLOSED),
    )
    grouped_deals: Deals = deals.annotate(group=group)
    return grouped_deals


def get_deal_page(
    grouped_deals: Deals,
    load_relations: Callable[[Deals], Deals],
    *,
    limit: int,
    cursor: str | None = None,
) -> dict[str, Any]:
    """Return a page by group, then newest first. load_relations adds what its serializer reads."""
    rank = Case(*(When(group=name, then=Value(rank)) for name, rank in GROUP_RANKS.items()))
    sort_key = Concat(rank, Cast("created_at", TextField()), output_field=TextField())
    keys = grouped_deals.values("id", sort_key=sort_key)
    page = get_page(keys, sort_field="sort_key", limit=limit, cursor=cursor)
    return load_page_rows(page, load_relations(grouped_deals))
