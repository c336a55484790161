from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from ringwear.market.tests.order_steps import get_state, run_periodic_tasks_after
from ringwear.market.tests.trade_steps import (
    TOP_UP,
    create_accepted_trade,
    create_proposal,
    create_ready_trade,
    get_last_event_kind,
    get_market_states,
    get_trade,
    pay_top_up,
    post_counter,
    post_shipment,
    put_address,
    start_top_up,
)

pytestmark = pytest.mark.django_db


def advance_days(day_count):
    return time_machine.travel(timezone.now() + timedelta(days=day_count))


def test_proposal_expires_after_seven_days():
    trade = create_proposal()
    run_periodic_tasks_after(days=6, hours=23)
    assert get_state(trade) == "proposed"
    run_periodic_tasks_after(days=7)
    assert (get_state(trade), get_last_event_kind(trade)) == ("cancelled", "proposal_expired")


def test_counter_restarts_the_deadline():
    trade = create_proposal()
    with advance_days(5):
        post_counter(trade.receiver, trade)
    run_periodic_tasks_after(days=8)
    assert get_state(trade) == "countered"


def test_unpaid_top_up_expires_and_releases_everything(fake_payments):
    trade = create_accepted_trade(**TOP_UP)
    run_periodic_tasks_after(days=7)
    assert get_last_event_kind(trade) == "payment_expired"
    assert get_market_states(trade) == ["none", "listed"]


def test_payment_restarts_the_deadline(fake_payments):
    trade = create_accepted_trade(**TOP_UP)
    with advance_days(5):
        pay_top_up(trade, fake_payments)
    run_periodic_tasks_after(days=8)
    assert get_state(trade) == "accepted"


def test_unshipped_trade_expires_and_refunds_the_top_up(fake_payments):
    trade = create_ready_trade(fake_payments)
    run_periodic_tasks_after(days=7)
    run_periodic_tasks_after(days=8)
    assert get_last_event_kind(trade) == "shipping_expired"
    assert get_market_states(trade) == ["none", "listed"]
    assert get_trade(trade.proposer, trade)["payment_status"] == "refunded"


def test_one_sided_shipment_never_expires():
    trade = create_ready_trade()
    post_shipment(trade.proposer, trade)
    run_periodic_tasks_after(days=60)
    assert get_state(trade) == "shipped"


def test_expiry_waits_for_a_provider_that_does_not_answer(fake_payments):
    trade = create_accepted_trade(**TOP_UP)
    start_top_up(trade)
    fake_payments.add_fault("get_status", count=10)
    run_periodic_tasks_after(days=7)
    assert get_state(trade) == "accepted"


def test_last_address_restarts_the_deadline():
    trade = create_accepted_trade()
    put_address(trade.proposer, trade)
    with advance_days(6):
        put_address(trade.receiver, trade)
    run_periodic_tasks_after(days=8)
    assert get_state(trade) == "accepted"


def test_corrected_address_keeps_the_deadline():
    trade = create_ready_trade()
    with advance_days(6):
        put_address(trade.receiver, trade, city="York")
    run_periodic_tasks_after(days=7)
    assert get_last_event_kind(trade) == "shipping_expired"
