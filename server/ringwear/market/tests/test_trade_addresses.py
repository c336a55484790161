import pytest

from ringwear.market.models.trades import TradeParty
from ringwear.market.tests.order_steps import get_notification_kinds
from ringwear.market.tests.trade_steps import (
    TOP_UP,
    create_accepted_trade,
    create_completed_trade,
    create_ready_trade,
    create_shipped_trade,
    get_trade,
    pay_top_up,
    post_shipment,
    post_trade_action,
    put_address,
)

pytestmark = pytest.mark.django_db


def test_address_is_hidden_until_both_are_given():
    trade = create_accepted_trade()
    put_address(trade.proposer, trade, city="Utrecht")
    assert get_trade(trade.receiver, trade)["ship_to"] is None
    assert put_address(trade.receiver, trade).json()["ship_to"]["city"] == "Utrecht"


def test_address_is_hidden_until_the_top_up_is_paid(fake_payments):
    trade = create_accepted_trade(**TOP_UP)
    put_address(trade.receiver, trade, city="Leeds")
    assert put_address(trade.proposer, trade).json()["ship_to"] is None
    assert pay_top_up(trade, fake_payments).json()["ship_to"]["city"] == "Leeds"


def test_address_is_hidden_once_its_owner_has_the_parcel():
    trade = create_shipped_trade()
    post_trade_action(trade.proposer, trade, "receive")
    assert get_trade(trade.receiver, trade)["ship_to"] is None


def test_address_is_fixed_once_the_other_party_has_shipped():
    trade = create_ready_trade()
    post_shipment(trade.receiver, trade)
    assert put_address(trade.proposer, trade).status_code == 409


def test_addresses_are_erased_when_the_trade_closes():
    create_completed_trade()
    cancelled_trade = create_ready_trade()
    post_trade_action(cancelled_trade.proposer, cancelled_trade, "cancel")
    assert not TradeParty.objects.filter(address__isnull=False).exists()


def test_last_address_tells_the_other_party_to_ship():
    trade = create_ready_trade()
    assert get_notification_kinds(trade.proposer) == ["trade_accepted", "trade_ready_to_ship"]


def test_changed_address_notifies_the_party_who_ships_to_it():
    trade = create_ready_trade()
    put_address(trade.receiver, trade, city="York")
    assert get_notification_kinds(trade.proposer) == [
        "trade_accepted",
        "trade_ready_to_ship",
        "trade_address_changed",
    ]


def test_address_changed_before_it_is_visible_sends_no_notification():
    trade = create_accepted_trade()
    for city in ("Leeds", "York"):
        put_address(trade.receiver, trade, city=city)
    assert get_notification_kinds(trade.proposer) == ["trade_accepted"]


def test_repeated_address_is_not_a_change():
    trade = create_ready_trade()
    event_count = trade.events.count()
    put_address(trade.receiver, trade, city="Leeds")
    assert trade.events.count() == event_count
    assert "trade_address_changed" not in get_notification_kinds(trade.proposer)
