from decimal import Decimal

import pytest

from ringwear.market.tests.order_steps import get_state
from ringwear.market.tests.trade_steps import (
    create_accepted_trade,
    create_completed_trade,
    create_ready_trade,
    create_shipped_trade,
    get_market_states,
    get_owned_grades,
    post_shipment,
    post_trade_action,
    put_address,
)
from ringwear.payments.models import Payout
from ringwear.valuations.models import Sale

pytestmark = pytest.mark.django_db


def test_shipping_needs_both_addresses():
    trade = create_accepted_trade()
    put_address(trade.proposer, trade)
    assert post_shipment(trade.receiver, trade).status_code == 409


def test_receipt_needs_the_other_partys_shipment():
    trade = create_ready_trade()
    post_shipment(trade.proposer, trade)
    assert post_trade_action(trade.proposer, trade, "receive").status_code == 409


def test_trade_cannot_be_cancelled_once_a_party_has_shipped():
    trade = create_ready_trade()
    post_shipment(trade.proposer, trade)
    assert post_trade_action(trade.receiver, trade, "cancel").status_code == 409


def test_one_receipt_swaps_nothing():
    trade = create_shipped_trade()
    assert post_trade_action(trade.proposer, trade, "receive").json()["state"] == "shipped"
    assert get_market_states(trade) == ["reserved", "reserved"]


def test_second_receipt_swaps_the_records_with_their_grades():
    trade = create_completed_trade()
    assert get_owned_grades(trade.proposer) == [("VG+", "VG")]
    assert get_owned_grades(trade.receiver) == [("NM", "VG+")]
    assert get_state(trade.listing) == "sold"


def test_completion_pays_out_the_whole_top_up(fake_payments):
    trade = create_completed_trade(fake_payments)
    payout = Payout.objects.get()
    assert (payout.recipient, payout.amount, payout.fee) == (trade.receiver, Decimal("12.50"), 0)


def test_trade_does_not_count_as_a_sale(fake_payments):
    create_completed_trade(fake_payments)
    assert not Sale.objects.exists()
