import json
from decimal import Decimal

import pytest
from django.conf import settings

from ringwear.market.fees import calculate_seller_fee, calculate_seller_payout

VECTORS = json.loads((settings.BASE_DIRECTORY / "test_vectors/seller_fee.json").read_text())


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_fee_and_payout(vector):
    price, shipping_price = Decimal(vector["price"]), Decimal(vector["shipping_price"])

    assert str(calculate_seller_fee(price)) == vector["fee"]
    assert str(calculate_seller_payout(price, shipping_price)) == vector["payout"]
