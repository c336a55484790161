import uuid
from decimal import Decimal

import pytest

from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.collection.selectors import get_owned_records
from ringwear.market.models.trades import TradeParty
from ringwear.market.tests.order_steps import get_notification_kinds, get_state
from ringwear.market.tests.trade_steps import (
    TOP_UP,
    create_accepted_trade,
    create_completed_trade,
    create_disputed_trade,
    create_ready_trade,
    create_shipped_trade,
    get_market_states,
    get_trade,
    pay_top_up,
    post_shipment,
    post_trade_action,
    put_address,
)
from ringwear.payments.models import Payout
from ringwear.valuations.models import Sale

pytestmark = pytest.mark.django_db


def get_owned_grades(user):
    return list(get_owned_records(user.id).values_list("media_grade", "sleeve_grade"))


def post_settlement(trade, outcome, moderator=None):
    client = create_client(moderator or UserFactory(role="moderator"))
    return client.post(f"/moderation/disputes/{trade.dispute.id}/settle", {"outcome": outcome})


def post_rating(user, trade):
    body = {"id": str(uuid.uuid4()), "trade_id": str(trade.id), "stars": 4}
    return create_client(user).post("/ratings", body)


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
