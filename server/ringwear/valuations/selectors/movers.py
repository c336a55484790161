"""The records whose price rose and fell most."""

import heapq
from datetime import date
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import F, OuterRef, Subquery, TextField
from django.db.models.functions import Cast

from ringwear.collection.selectors import get_owned_records
from ringwear.valuations.selectors.collection_value import (
    get_records_with_value,
    select_grade_price,
)
from ringwear.valuations.selectors.valuations import get_price_changes, get_valuations

MOVER_COUNT = 5


class Movement(NamedTuple):
    amount: Decimal
    record_id: str


def get_movers(*, owner_id: UUID, since: date = date.min) -> dict[str, list[dict[str, Any]]]:
    """Return the records whose price rose and fell most after since, while owner_id held them."""
    movements = list_movements(owner_id, since)
    rises = [rise for rise in heapq.nlargest(MOVER_COUNT, movements) if rise.amount > 0]
    falls = [fall for fall in heapq.nsmallest(MOVER_COUNT, movements) if fall.amount < 0]
    return {"risers": build_movers(owner_id, rises), "fallers": build_movers(owner_id, falls)}


def list_movements(owner_id: UUID, since: date) -> list[Movement]:
    """Return the non-zero movements, one for each release and grade that owner_id holds."""
    changes = get_price_changes().filter(
        release=OuterRef("release"),
        date__gt=since,
        date__gte=OuterRef("release_assigned_at__date"),
    )
    # Inside the subquery, the current price is read only for a release that has a change.
    valuations = get_valuations().filter(release=OuterRef("release"))
    price = valuations.values(
        price=select_grade_price(F("prices"), OuterRef(OuterRef("media_grade")))
    )
    previous_price = select_grade_price(F("previous_prices"), OuterRef("media_grade"))
    movement = Subquery(
        changes.order_by("date").values(amount=Subquery(price) - previous_price)[:1]
    )
    rows = (
        get_owned_records(owner_id)
        .filter(media_grade__isnull=False)
        .order_by("release_id", "media_grade", "release_assigned_at")
        .distinct("release_id", "media_grade")
        .values_list(movement, Cast("id", TextField()))
    )
    return [Movement(amount, record_id) for amount, record_id in rows if amount]


def build_movers(owner_id: UUID, movements: list[Movement]) -> list[dict[str, Any]]:
    record_ids = [movement.record_id for movement in movements]
    records = get_records_with_value(owner_id).filter(id__in=record_ids)
    values = dict(records.values_list(Cast("id", TextField()), "value"))
    return [
        {"record_id": record_id, "previous_value": value - amount, "value": value}
        for amount, record_id in movements
        if (value := values.get(record_id))
    ]
