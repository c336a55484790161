import uuid

import pytest

from ringwear.accounts.tests.factories import create_client
from ringwear.market.tests.trade_steps import (
    create_accepted_trade,
    create_completed_trade,
    create_disputed_trade,
    get_trade,
    post_settlement,
    post_trade_action,
)

pytestmark = pytest.mark.django_db


def post_rating(user, trade):
    body = {"id": str(uuid.uuid4()), "trade_id": str(trade.id), "stars": 4}
    return create_client(user).post("/ratings", body)


def test_each_party_rates_a_completed_trade_once():
    trade = create_completed_trade()
    assert post_rating(trade.proposer, trade).json()["ratee_id"] == str(trade.receiver_id)
    assert post_rating(trade.proposer, trade).json()["code"] == "already_rated"
    assert get_trade(trade.receiver, trade)["actions"] == ["rate"]


def test_settled_trade_can_be_rated():
    trade = create_disputed_trade()
    post_settlement(trade, "refunded")
    assert post_rating(trade.receiver, trade).status_code == 201


def test_cancelled_trade_cannot_be_rated():
    trade = create_accepted_trade()
    post_trade_action(trade.proposer, trade, "cancel")
    assert post_rating(trade.receiver, trade).json()["code"] == "not_ratable"
