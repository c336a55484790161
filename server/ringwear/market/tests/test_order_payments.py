from decimal import Decimal
from functools import partial

import pytest

from ringwear.common.tests.concurrency import run_concurrently
from ringwear.market.tests.order_steps import (
    create_paid_order,
    create_unpaid_order,
    get_notification_kinds,
    get_order,
    get_state,
    post_action,
    run_periodic_tasks_after,
    start_payment,
)
from ringwear.payments.models import Payment, Refund

pytestmark = pytest.mark.django_db


@pytest.fixture
def order(fake_payments):
    """An order whose buyer has opened the provider's page."""
    order = create_unpaid_order()
    start_payment(order)
    return order


def refresh_payment(order):
    return post_action(order.buyer, order, "payment/refresh")


def test_provider_is_asked_for_the_total(order, fake_payments):
    assert [payment.amount for payment in fake_payments.payments.values()] == [Decimal("25.00")]


def test_returning_without_paying_leaves_the_order_unpaid(order):
    assert refresh_payment(order).json()["state"] == "pending_payment"


def test_payment_marks_the_order_paid_and_tells_the_seller(order, fake_payments):
    fake_payments.pay_latest()

    assert refresh_payment(order).json()["state"] == "paid"
    assert get_notification_kinds(order.seller) == ["order_sold"]


def test_order_is_paid_when_the_buyer_never_returns(order, fake_payments):
    fake_payments.pay_latest()

    run_periodic_tasks_after(minutes=1)

    assert get_state(order) == "paid"


def test_abandoned_page_is_reopened(order, fake_payments):
    assert start_payment(order).json()["checkout_url"] == Payment.objects.get().checkout_url
    assert len(fake_payments.payments) == 1


def test_declined_payment_can_be_tried_again(order, fake_payments):
    fake_payments.decline_latest()
    assert refresh_payment(order).json()["payment_status"] == "declined"

    start_payment(order)
    fake_payments.pay_latest()

    assert refresh_payment(order).json()["state"] == "paid"


def test_paid_order_is_not_charged_again(order, fake_payments):
    fake_payments.pay_latest()

    assert start_payment(order).json()["code"] == "order_state_conflict"
    assert len(fake_payments.payments) == 1


def test_return_url_outside_the_app_is_refused(order):
    response = post_action(order.buyer, order, "payment", return_url="ftp://example.com")

    assert "return_url" in response.json()["fields"]


def test_create_payment_timeout_is_retried_with_the_same_key(fake_payments):
    order = create_unpaid_order()
    fake_payments.add_fault("create_payment", is_applied=True)

    assert [start_payment(order).status_code for _ in range(2)] == [503, 200]
    assert list(fake_payments.payments) == [f"fake_{Payment.objects.get().id.hex}"]


def test_listing_stays_reserved_for_30_minutes(order):
    run_periodic_tasks_after(minutes=29)

    assert get_state(order.listing) == "reserved"


def test_unpaid_order_releases_the_listing_at_30_minutes(order):
    run_periodic_tasks_after(minutes=30)

    assert (get_state(order), get_state(order.listing)) == ("cancelled", "active")


def test_provider_is_asked_before_the_listing_is_released(order, fake_payments):
    run_periodic_tasks_after(minutes=29)
    fake_payments.pay_latest()

    run_periodic_tasks_after(minutes=30)

    assert get_state(order) == "paid"


def test_release_waits_for_a_provider_that_does_not_answer(order, fake_payments):
    fake_payments.add_fault("get_status", count=100)

    run_periodic_tasks_after(minutes=31)

    assert get_state(order.listing) == "reserved"


def test_release_stops_waiting_for_the_provider_after_an_hour(order, fake_payments):
    fake_payments.add_fault("get_status", count=100)

    run_periodic_tasks_after(minutes=90)

    assert get_state(order.listing) == "active"


def test_nothing_is_marked_paid_without_a_provider(order, fake_payments, settings):
    fake_payments.pay_latest()
    settings.PAYMENT_PROVIDER = ""

    run_periodic_tasks_after(minutes=30)

    assert get_state(order) == "cancelled"


def test_late_payment_is_refunded_once(order, fake_payments):
    run_periodic_tasks_after(minutes=30)
    fake_payments.pay_latest()

    for hours in (1, 2, 3):
        run_periodic_tasks_after(hours=hours)

    assert [refund.amount for refund in fake_payments.refunds.values()] == [Decimal("25.00")]
    assert get_order(order.buyer, order)["payment_status"] == "refunded"
    assert get_notification_kinds(order.buyer) == ["order_cancelled", "order_refunded"]
    assert get_state(order.listing) == "active"


def test_refund_timeout_is_retried_with_the_same_key(fake_payments):
    order = create_paid_order(fake_payments)
    fake_payments.add_fault("refund", is_applied=True)
    post_action(order.seller, order, "cancel")
    run_periodic_tasks_after(minutes=1)
    assert get_order(order.buyer, order)["payment_status"] == "refund_pending"

    run_periodic_tasks_after(minutes=2)

    assert get_order(order.buyer, order)["payment_status"] == "refunded"
    assert list(fake_payments.refunds) == [Refund.objects.get().id]


@pytest.mark.django_db(transaction=True)
def test_payment_that_races_with_a_cancellation_is_refunded_once(order, fake_payments):
    fake_payments.pay_latest()
    cancel_order = partial(post_action, order.seller, order, "cancel")

    run_concurrently(cancel_order, cancel_order, *[partial(refresh_payment, order)] * 4)

    assert get_state(order) == "cancelled"
    assert len(fake_payments.refunds) == 1
