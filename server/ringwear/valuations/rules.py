"""The value rule: a community median where there are enough sales, otherwise the suggestion."""

from collections.abc import Mapping, Sequence
from datetime import timedelta
from decimal import Decimal
from statistics import median

from ringwear.common.money import round_to_cents
from ringwear.valuations.models import GRADES

SALE_WINDOW = timedelta(days=90)
MINIMUM_SALE_COUNT = 3

Prices = list[Decimal | None]


def resolve_prices(
    suggested_prices: Prices, sale_prices_by_grade: Mapping[str, Sequence[Decimal]]
) -> tuple[Prices, list[int]]:
    """Return the price at each of GRADES, and the number of sales behind it (0 for an estimate)."""
    prices = list(suggested_prices)
    sale_counts = [0] * len(GRADES)
    for index, grade in enumerate(GRADES):
        sale_prices = sale_prices_by_grade.get(grade, [])
        if len(sale_prices) >= MINIMUM_SALE_COUNT:
            prices[index] = round_to_cents(median(sale_prices))
            sale_counts[index] = len(sale_prices)
    return prices, sale_counts
