import json
from decimal import Decimal

import pytest
from django.conf import settings

from ringwear.market.tests.factories import ListingFactory
from ringwear.market.tests.order_steps import post_order

VECTORS = json.loads((settings.BASE_DIRECTORY / "test_vectors/seller_fee.json").read_text())


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_order_has_the_fee_and_payout_of_the_vector(client, fake_payments, vector):
    price, shipping_price = Decimal(vector["price"]), Decimal(vector["shipping_price"])

    order = post_order(client, ListingFactory(price=price, shipping_price=shipping_price)).json()

    assert (order["fee"], order["seller_payout"]) == (vector["fee"], vector["payout"])
