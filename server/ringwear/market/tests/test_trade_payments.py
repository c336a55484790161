import pytest

from ringwear.market.tests.order_steps import (
    RETURN_URL,
    create_unpaid_order,
    get_notification_kinds,
    get_state,
    post_action,
    run_periodic_tasks_after,
    start_payment,
)
from ringwear.market.tests.trade_steps import (
    TOP_UP,
    create_accepted_trade,
    create_ready_trade,
    get_last_event_kind,
    pay_top_up,
    post_trade_action,
    start_top_up,
)

pytestmark = pytest.mark.django_db


@pytest.fixture
def late_paid_trade(fake_payments):
    """A trade whose top-up arrived after it expired. The periodic tasks have run three times."""
    trade = create_accepted_trade(**TOP_UP)
    start_top_up(trade)
    run_periodic_tasks_after(days=7)
    fake_payments.pay_latest()
    for day_count in (8, 9, 10):
        run_periodic_tasks_after(days=day_count)
    return trade


def test_only_the_named_payer_can_pay(fake_payments):
    trade = create_accepted_trade(**TOP_UP)
    response = post_trade_action(trade.receiver, trade, "payment", return_url=RETURN_URL)
    assert response.status_code == 409


def test_top_up_is_marked_paid_when_the_payer_never_returns(fake_payments):
    trade = create_accepted_trade(**TOP_UP)
    start_top_up(trade)
    fake_payments.pay_latest()
    run_periodic_tasks_after(minutes=1)
    assert get_last_event_kind(trade) == "paid"


def test_declined_top_up_can_be_paid_again(fake_payments):
    trade = create_accepted_trade(**TOP_UP)
    start_top_up(trade)
    fake_payments.decline_latest()
    assert pay_top_up(trade, fake_payments).json()["payment_status"] == "paid"


def test_provider_timeout_is_retried_with_the_same_key(fake_payments):
    trade = create_accepted_trade(**TOP_UP)
    fake_payments.add_fault("create_payment", is_applied=True)
    assert [start_top_up(trade).status_code for _ in range(2)] == [503, 200]
    assert len(fake_payments.payments) == 1


def test_top_up_tells_the_other_party_to_ship_when_both_addresses_are_in(fake_payments):
    trade = create_ready_trade(fake_payments)
    assert get_notification_kinds(trade.receiver) == ["trade_proposed", "trade_ready_to_ship"]


def test_late_top_up_is_refunded_once(late_paid_trade, fake_payments):
    assert (get_state(late_paid_trade), len(fake_payments.refunds)) == ("cancelled", 1)


def test_refund_of_a_late_top_up_notifies_only_its_payer_once(late_paid_trade):
    parties = [late_paid_trade.proposer, late_paid_trade.receiver]
    assert [get_notification_kinds(party).count("trade_refunded") for party in parties] == [1, 0]


def test_refund_of_a_timely_top_up_is_not_reported_as_late(fake_payments):
    trade = create_ready_trade(fake_payments)
    post_trade_action(trade.receiver, trade, "cancel")
    run_periodic_tasks_after(minutes=1)
    assert get_last_event_kind(trade) == "cancelled"


def test_orders_and_trades_share_the_provider_rate_limit(fake_payments, monkeypatch):
    monkeypatch.setattr("ringwear.market.views.payments.PROVIDER_CALL_RATE", "3/minute")
    trade = create_accepted_trade(**TOP_UP)
    order = create_unpaid_order(trade.proposer)
    responses = [
        start_payment(order),
        post_action(order.buyer, order, "payment/refresh"),
        start_top_up(trade),
        post_trade_action(trade.proposer, trade, "payment/refresh"),
    ]
    assert [response.status_code for response in responses] == [200, 200, 200, 429]
