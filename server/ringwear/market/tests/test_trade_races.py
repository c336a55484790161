from functools import partial

import pytest

from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.collection.selectors import get_owned_records
from ringwear.common.tests.concurrency import run_concurrently
from ringwear.market.tests.factories import ListingFactory
from ringwear.market.tests.order_steps import get_state, post_order
from ringwear.market.tests.trade_steps import (
    create_proposal,
    create_ready_trade,
    create_record,
    create_shipped_trade,
    get_market_states,
    post_acceptance,
    post_shipment,
    post_trade_action,
)
from ringwear.payments.models import Payout

pytestmark = pytest.mark.django_db(transaction=True)


def count_successes(*requests):
    return sum(response.status_code < 300 for response in run_concurrently(*requests))


def build_acceptance(trade):
    return partial(post_acceptance, trade.receiver, trade)


def test_record_offered_in_five_proposals_is_traded_once():
    proposer = UserFactory()
    records = [create_record(proposer)]
    trades = [create_proposal(proposer, records=records) for _ in range(5)]
    assert count_successes(*map(build_acceptance, trades)) == 1
    assert sorted(map(get_state, trades)) == ["accepted", *["cancelled"] * 4]


def test_mirrored_proposals_do_not_deadlock():
    first, second = ListingFactory(), ListingFactory()
    trades = [
        create_proposal(first.seller, second, [first.record]),
        create_proposal(second.seller, first, [second.record]),
    ]
    assert count_successes(*map(build_acceptance, trades)) == 1


def test_acceptance_and_purchase_do_not_both_succeed(fake_payments):
    trade = create_proposal()
    purchase = partial(post_order, create_client(UserFactory()), trade.listing)
    assert count_successes(build_acceptance(trade), purchase) == 1


def test_acceptance_and_withdrawal_do_not_both_succeed():
    trade = create_proposal()
    withdrawal = partial(post_trade_action, trade.proposer, trade, "withdraw")
    assert count_successes(build_acceptance(trade), withdrawal) == 1
    expected = {"accepted": ["reserved", "reserved"], "cancelled": ["none", "listed"]}
    assert get_market_states(trade) == expected[get_state(trade)]


def test_shipment_and_cancellation_do_not_both_succeed():
    trade = create_ready_trade()
    cancellation = partial(post_trade_action, trade.proposer, trade, "cancel")
    assert count_successes(partial(post_shipment, trade.receiver, trade), cancellation) == 1


def test_simultaneous_receipts_complete_the_trade_once(fake_payments):
    trade = create_shipped_trade(fake_payments)
    users = [trade.proposer, trade.receiver]
    receipts = [partial(post_trade_action, user, trade, "receive") for user in users * 2]
    assert count_successes(*receipts) == 2
    assert [get_owned_records(user.id).count() for user in users] == [1, 1]
    assert (get_state(trade), Payout.objects.count()) == ("completed", 1)
