from decimal import Decimal

import pytest

from ringwear.accounts.tests.factories import create_client
from ringwear.catalog.tests.factories import ReleaseFactory
from ringwear.collection.models import Record
from ringwear.collection.tests.factories import RecordFactory
from ringwear.market.tests.order_steps import (
    create_completed_order,
    create_disputed_order,
    create_paid_order,
    create_shipped_order,
    create_unpaid_order,
    get_notification_kinds,
    get_order,
    get_state,
    post_action,
    run_periodic_tasks_after,
)
from ringwear.media.tests.factories import MediaFactory
from ringwear.valuations.models import GRADES, Valuation

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("fake_payments")]


def test_buyer_cancels_before_paying():
    order = create_unpaid_order()

    assert post_action(order.buyer, order, "cancel").json()["state"] == "cancelled"
    assert get_state(order.listing) == "active"


def test_buyer_cannot_cancel_after_paying(fake_payments):
    order = create_paid_order(fake_payments)

    assert post_action(order.buyer, order, "cancel").json()["code"] == "order_state_conflict"


def test_seller_cancels_before_shipping_with_a_refund(
    fake_payments, django_capture_on_commit_callbacks
):
    order = create_paid_order(fake_payments)

    with django_capture_on_commit_callbacks(execute=True):
        post_action(order.seller, order, "cancel")

    assert get_order(order.buyer, order)["payment_status"] == "refunded"
    assert get_notification_kinds(order.buyer) == ["order_refunded"]


def test_seller_cannot_cancel_after_shipping(fake_payments):
    order = create_shipped_order(fake_payments)

    assert post_action(order.seller, order, "cancel").status_code == 409


def test_unpaid_order_cannot_be_shipped():
    order = create_unpaid_order()

    assert post_action(order.seller, order, "ship", tracking="1").status_code == 409


def test_seller_cannot_confirm_receipt(fake_payments):
    order = create_shipped_order(fake_payments)

    assert post_action(order.seller, order, "receive").status_code == 403


def test_seller_is_reminded_once_to_ship(fake_payments):
    order = create_paid_order(fake_payments)

    run_periodic_tasks_after(days=5)
    run_periodic_tasks_after(days=6)

    assert get_notification_kinds(order.seller) == ["order_sold", "order_ship_reminder"]


def test_order_not_shipped_in_7_days_is_cancelled_and_refunded(fake_payments):
    order = create_paid_order(fake_payments)

    run_periodic_tasks_after(days=7)
    run_periodic_tasks_after(days=7, minutes=1)

    assert (get_state(order), get_state(order.listing)) == ("cancelled", "withdrawn")
    assert len(fake_payments.refunds) == 1


@pytest.mark.parametrize(("days", "expected_state"), [(13, "shipped"), (14, "delivered")])
def test_shipped_order_counts_as_delivered_after_14_days(fake_payments, days, expected_state):
    order = create_shipped_order(fake_payments)

    run_periodic_tasks_after(days=days)

    assert get_state(order) == expected_state


@pytest.mark.parametrize(("days", "expected_state"), [(2, "delivered"), (3, "completed")])
def test_received_order_completes_after_3_days(fake_payments, days, expected_state):
    order = create_shipped_order(fake_payments)
    post_action(order.buyer, order, "receive")

    run_periodic_tasks_after(days=days)

    assert get_state(order) == expected_state


def test_completion_moves_the_record_with_its_grades(fake_payments):
    order = create_completed_order(fake_payments)

    record = Record.objects.get(deleted=False)
    assert (record.owner, record.media_grade, record.sleeve_grade) == (order.buyer, "VG+", "VG")
    assert get_state(order.listing) == "sold"


def test_completion_makes_the_payout_due(fake_payments):
    order = create_completed_order(fake_payments)

    totals = create_client(order.seller).get("/payouts/totals").json()
    assert totals == [{"currency": "USD", "due": "24.20", "paid": "0.00"}]


def test_sales_of_10_20_and_60_value_the_grade_at_20(fake_payments):
    release = ReleaseFactory()

    for price in (10, 20, 60):
        record = RecordFactory(release=release, media_grade="VG+", sleeve_grade="VG")
        create_completed_order(
            fake_payments, seller=record.owner, record=record, price=Decimal(price)
        )

    valuation, index = Valuation.objects.get(release=release), GRADES.index("VG+")
    assert (valuation.prices[index], valuation.sale_counts[index]) == (Decimal(20), 3)


def test_dispute_stops_the_deadlines(fake_payments):
    order = create_disputed_order(fake_payments)

    run_periodic_tasks_after(days=60)

    assert get_state(order) == "disputed"


def test_dispute_shows_its_reason_and_photos_to_the_seller(fake_payments):
    order = create_shipped_order(fake_payments)
    photo = MediaFactory(owner=order.buyer)

    post_action(order.buyer, order, "dispute", reason="Warped.", photo_ids=[photo.id])

    dispute = get_order(order.seller, order)["dispute"]
    assert (dispute["reason"], dispute["photos"][0]["id"]) == ("Warped.", str(photo.id))


def test_dispute_with_another_users_photo_changes_nothing(fake_payments, user):
    order = create_shipped_order(fake_payments)
    photo_ids = [MediaFactory(owner=user).id]

    post_action(order.buyer, order, "dispute", reason="Warped.", photo_ids=photo_ids)

    assert get_state(order) == "shipped"
