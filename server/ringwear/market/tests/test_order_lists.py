import pytest

from ringwear.accounts.tests.factories import UserFactory
from ringwear.catalog.tests.factories import ReleaseFactory
from ringwear.common.tests.queries import count_queries
from ringwear.market.tests.order_steps import (
    create_completed_order,
    create_paid_order,
    create_shipped_order,
    create_unpaid_order,
)

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("fake_payments")]


def test_list_puts_what_needs_action_first_across_pages(fake_payments, client, user):
    to_ship = create_paid_order(fake_payments, seller=user)
    in_transit = create_shipped_order(fake_payments, buyer=user)
    completed = create_completed_order(fake_payments, buyer=user)

    first_page = client.get("/orders?limit=2").json()
    second_page = client.get("/orders", {"cursor": first_page["next_cursor"]}).json()

    ids = [order["id"] for order in first_page["results"] + second_page["results"]]
    assert ids == [str(order.id) for order in (to_ship, in_transit, completed)]


def test_action_count_has_the_orders_to_pay_or_ship(fake_payments, client, user):
    create_unpaid_order(buyer=user)
    create_paid_order(fake_payments, seller=user)
    create_unpaid_order(seller=user)

    assert client.get("/orders/action-count").json() == {"count": 2}


@pytest.mark.parametrize("path", ["/orders", "/payouts"])
def test_query_count_does_not_grow_with_the_list(fake_payments, client, user, path):
    create_completed_order(fake_payments, seller=user, record__release=ReleaseFactory())
    expected_count = count_queries(client, path)
    for buyer in UserFactory.create_batch(4):
        create_completed_order(
            fake_payments, seller=user, buyer=buyer, record__release=ReleaseFactory()
        )

    assert count_queries(client, path) == expected_count
