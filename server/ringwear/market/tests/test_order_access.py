import pytest
from django.utils import timezone

from ringwear.accounts.models import Block, User
from ringwear.market.models.orders import OrderAddress
from ringwear.market.tests.order_steps import (
    create_completed_order,
    create_disputed_order,
    create_paid_order,
    create_unpaid_order,
    get_order,
    post_action,
)

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("fake_payments")]


@pytest.mark.parametrize(
    "action", ["payment", "payment/refresh", "cancel", "ship", "receive", "dispute"]
)
def test_stranger_cannot_act_on_an_order(user, action):
    body = {"tracking": "1", "reason": "None.", "return_url": "ringwear://order"}

    assert post_action(user, create_unpaid_order(), action, **body).status_code == 404


def test_stranger_cannot_see_an_order(user):
    assert get_order(user, create_unpaid_order())["code"] == "not_found"


def test_block_and_suspension_do_not_cut_off_an_open_order(fake_payments):
    order = create_paid_order(fake_payments)
    Block.objects.create(blocker=order.buyer, blocked=order.seller)
    User.objects.filter(id=order.seller_id).update(suspended_at=timezone.now())

    assert post_action(order.seller, order, "ship", tracking="1").json()["state"] == "shipped"


def test_seller_sees_the_address_only_from_payment_until_closing(fake_payments):
    orders = [
        create_unpaid_order(),
        create_paid_order(fake_payments),
        create_disputed_order(fake_payments),
        create_completed_order(fake_payments),
    ]

    visibility = [get_order(order.seller, order)["ship_to"] is not None for order in orders]
    assert visibility == [False, True, True, False]


def test_completed_order_outlives_its_buyer_without_the_address(fake_payments):
    order = create_completed_order(fake_payments)

    User.objects.filter(id=order.buyer_id).delete()

    assert get_order(order.seller, order)["buyer"] is None
    assert not OrderAddress.objects.exists()
