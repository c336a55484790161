from decimal import Decimal

import factory
from django.utils import timezone

from ringwear.catalog.tests.factories import ReleaseFactory
from ringwear.valuations.models import GRADES, Valuation


def build_prices(prices_by_grade):
    """Return a per-grade array that is null except for the given grades."""
    return [
        Decimal(prices_by_grade[grade]) if grade in prices_by_grade else None for grade in GRADES
    ]


class ValuationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Valuation

    release = factory.SubFactory(ReleaseFactory)
    currency = "USD"
    prices = build_prices({"NM": "30.00", "VG+": "24.00"})
    sale_counts = [0] * len(GRADES)
    updated_at = factory.LazyFunction(timezone.now)
    prices_changed_at = factory.SelfAttribute("updated_at")
    suggested_prices = factory.SelfAttribute("prices")
    suggestions_fetched_at = factory.SelfAttribute("updated_at")
