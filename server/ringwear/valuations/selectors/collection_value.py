"""The current value of records and of a collection."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from django.conf import settings
from django.db.models import Case, Count, F, Func, QuerySet, Sum, Value, When
from django.db.models.expressions import Combinable

from ringwear.collection.selectors import get_owned_records
from ringwear.valuations.models import GRADES, build_amount_field


def select_grade_price(prices: Combinable, grade: Combinable) -> Func:
    """Return an expression for the element of a per-grade array, which is null without a grade."""
    index = Func(Value(GRADES), grade, function="array_position")
    return Func(
        prices,
        index,
        template="%(expressions)s]",
        arg_joiner="[",
        output_field=build_amount_field(),
    )


def select_record_value() -> Case:
    """Return an expression for the price of a record's release at its media grade, or null."""
    price = select_grade_price(F("release__valuation__prices"), F("media_grade"))
    return Case(When(release__valuation__currency=settings.CURRENCY_CODE, then=price))


def get_records_with_value(owner_id: UUID) -> QuerySet[Any]:
    return get_owned_records(owner_id).annotate(value=select_record_value())


def get_collection_value(owner_id: UUID) -> dict[str, Any]:
    return get_records_with_value(owner_id).aggregate(
        total_value=Sum("value", default=Decimal(0)),
        record_count=Count("*"),
        valued_record_count=Count("value"),
    )
