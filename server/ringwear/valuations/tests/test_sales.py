import uuid
from datetime import timedelta
from decimal import Decimal
from functools import partial

import pytest
import time_machine
from django.utils import timezone

from ringwear.catalog.tests.factories import ReleaseFactory
from ringwear.common.tests.concurrency import run_concurrently
from ringwear.valuations.models import GRADES, Valuation
from ringwear.valuations.services.prices import record_sale, update_valuation
from ringwear.valuations.tasks import run_nightly_valuation
from ringwear.valuations.tests.factories import ValuationFactory, build_prices

ESTIMATE = (Decimal("24.00"), 0)


@pytest.fixture
def release(db):
    """A release whose suggested price at VG+ is 24.00."""
    return ValuationFactory().release


def record_sales(release, *prices, age_days=0, **fields):
    for price in prices:
        defaults = {"order_id": uuid.uuid4(), "media_grade": "VG+", "currency": "USD"}
        record_sale(
            release_id=release.id,
            price=Decimal(price),
            completed_at=timezone.now() - timedelta(days=age_days),
            **(defaults | fields),
        )


def get_price_and_sale_count(release):
    valuation = Valuation.objects.get(release=release)
    index = GRADES.index("VG+")
    return valuation.prices[index], valuation.sale_counts[index]


def test_three_sales_replace_the_estimate_with_their_median(release):
    record_sales(release, "10", "20", "60")

    assert get_price_and_sale_count(release) == (Decimal("20.00"), 3)


def test_two_sales_leave_the_estimate(release):
    record_sales(release, "10", "20")

    assert get_price_and_sale_count(release) == ESTIMATE


def test_median_of_an_even_count_is_rounded_half_up(release):
    record_sales(release, "5", "10.00", "10.01", "60")

    assert get_price_and_sale_count(release) == (Decimal("10.01"), 4)


@pytest.mark.parametrize("fields", [{"media_grade": "NM"}, {"currency": "EUR"}, {"age_days": 91}])
def test_sale_at_another_grade_currency_or_time_does_not_count(release, fields):
    record_sales(release, "10", "20")
    record_sales(release, "60", **fields)

    assert get_price_and_sale_count(release) == ESTIMATE


def test_repeated_order_counts_once(release):
    record_sales(release, "10", "10", "10", order_id=uuid.uuid4())

    assert get_price_and_sale_count(release) == ESTIMATE


def test_new_suggestion_does_not_replace_a_median(release):
    record_sales(release, "10", "20", "60")

    update_valuation(release.id, suggested_prices=build_prices({"VG+": "99.00"}))

    assert get_price_and_sale_count(release) == (Decimal("20.00"), 3)


def test_one_sale_leaves_an_unpriced_release_pending(db):
    record_sales(ReleaseFactory(), "10")

    assert not Valuation.objects.exists()


def test_estimate_returns_when_a_sale_leaves_the_window(release):
    record_sales(release, "10", age_days=89)
    record_sales(release, "20", "60")

    with time_machine.travel(timezone.now() + timedelta(days=2)):
        run_nightly_valuation()

    assert get_price_and_sale_count(release) == ESTIMATE


def test_nightly_recompute_does_not_republish_an_unchanged_valuation(release):
    record_sales(release, "10", "20", "60")
    expected_time = Valuation.objects.get().updated_at

    run_nightly_valuation()

    assert Valuation.objects.get().updated_at == expected_time


@pytest.mark.django_db(transaction=True)
def test_concurrent_sales_all_count():
    release = ReleaseFactory()

    run_concurrently(*[partial(record_sales, release, "15") for _ in range(6)])

    assert get_price_and_sale_count(release) == (Decimal("15.00"), 6)
