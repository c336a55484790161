from decimal import Decimal

import pytest

from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.market.tests.order_steps import get_state
from ringwear.market.tests.trade_steps import (
    create_disputed_trade,
    create_ready_trade,
    get_market_states,
    get_owned_grades,
    get_trade,
    post_settlement,
    post_trade_action,
)

pytestmark = pytest.mark.django_db


def test_unshipped_trade_cannot_be_disputed():
    trade = create_ready_trade()
    assert post_trade_action(trade.proposer, trade, "dispute", reason="Slow.").status_code == 409


def test_dispute_leaves_the_parties_no_action():
    trade = create_disputed_trade()
    body = get_trade(trade.proposer, trade)
    assert (body["state"], body["actions"]) == ("disputed", [])


def test_moderator_sees_who_shipped_but_no_address():
    create_disputed_trade()
    response = create_client(UserFactory(role="moderator")).get("/moderation/disputes")
    parties = response.json()["results"][0]["trade"]["parties"]
    assert [party["tracking"] for party in parties] == ["", "LX 4410 2291 7 NL"]
    assert b"Canal Street" not in response.content


def test_moderator_cannot_settle_their_own_trade():
    trade = create_disputed_trade()
    trade.proposer.role = "moderator"
    trade.proposer.save()
    assert post_settlement(trade, "completed", trade.proposer).json()["code"] == "own_dispute"


def test_settling_as_completed_swaps_the_records():
    trade = create_disputed_trade()
    post_settlement(trade, "completed")
    assert (get_state(trade), get_owned_grades(trade.proposer)) == ("completed", [("VG+", "VG")])


def test_settling_as_refunded_releases_the_records_and_withdraws_the_shipped_listing():
    trade = create_disputed_trade()
    post_settlement(trade, "refunded")
    assert get_market_states(trade) == ["none", "none"]
    assert (get_state(trade), get_state(trade.listing)) == ("cancelled", "withdrawn")


def test_settling_as_refunded_refunds_the_top_up(fake_payments, django_capture_on_commit_callbacks):
    trade = create_disputed_trade(fake_payments)
    with django_capture_on_commit_callbacks(execute=True):
        post_settlement(trade, "refunded")
    assert [refund.amount for refund in fake_payments.refunds.values()] == [Decimal("12.50")]
