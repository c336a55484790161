import uuid

import pytest

from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.collection.models import Record
from ringwear.market.models.trades import Trade
from ringwear.market.tests.factories import ListingFactory
from ringwear.market.tests.order_steps import get_notification_kinds, get_state, post_order
from ringwear.market.tests.trade_steps import (
    TOP_UP,
    create_accepted_trade,
    create_proposal,
    create_record,
    get_market_states,
    get_offered_record,
    get_trade,
    post_acceptance,
    post_counter,
    post_proposal,
    post_trade_action,
)

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("fake_payments")]


def test_proposal_describes_both_sides_and_the_top_up(user):
    record, listing = create_record(user), ListingFactory()
    trade = post_proposal(user, listing, [record], message="Swap?", **TOP_UP).json()
    terms = trade["terms"]
    assert [item["media_grade"] for item in terms["offered_items"]] == ["NM"]
    assert [item["record_id"] for item in terms["requested_items"]] == [str(listing.record_id)]
    assert (terms["cash_top_up"], terms["top_up_payer"]) == ("12.50", "proposer")
    assert [version["message"] for version in trade["versions"]] == ["Swap?"]


def test_proposal_reserves_nothing():
    assert get_market_states(create_proposal()) == ["none", "listed"]


def test_proposal_notifies_only_the_receiver():
    trade = create_proposal()
    assert get_notification_kinds(trade.receiver) == ["trade_proposed"]
    assert get_notification_kinds(trade.proposer) == []


def test_repeated_proposal_returns_the_existing_trade():
    trade = create_proposal()
    records = [get_offered_record(trade)]
    response = post_proposal(trade.proposer, trade.listing, records, id=str(trade.id))
    assert (response.status_code, Trade.objects.count()) == (201, 1)


def test_proposal_with_another_users_id_conflicts(user):
    trade = create_proposal()
    response = post_proposal(user, trade.listing, [create_record(user)], id=str(trade.id))
    assert response.json()["code"] == "id_conflict"


def test_second_open_proposal_for_a_listing_is_refused():
    trade = create_proposal()
    response = post_proposal(trade.proposer, trade.listing, [create_record(trade.proposer)])
    assert response.json()["code"] == "trade_already_proposed"


@pytest.mark.parametrize("fields", [{"kind": "sale"}, {"state": "reserved"}, {"state": "sold"}])
def test_listing_that_is_not_open_to_trades_is_refused(user, fields):
    response = post_proposal(user, ListingFactory(**fields), [create_record(user)])
    assert response.json()["code"] == "listing_not_for_trade"


def test_own_listing_is_refused(user):
    response = post_proposal(user, ListingFactory(seller=user), [create_record(user)])
    assert response.json()["code"] == "trading_with_self"


def test_offering_another_users_record_leaves_no_trade(user):
    response = post_proposal(user, ListingFactory(), [create_record(UserFactory())])
    assert (response.json()["code"], Trade.objects.count()) == ("trade_record_unavailable", 0)


@pytest.mark.parametrize(
    ("fields", "field_name"),
    [
        ({"offered_record_ids": []}, "offered_record_ids"),
        ({"offered_record_ids": [str(uuid.UUID(int=1))] * 2}, "offered_record_ids"),
        ({"offered_record_ids": [str(uuid.UUID(int=n)) for n in range(11)]}, "offered_record_ids"),
        ({"requested_record_ids": [str(uuid.UUID(int=1))]}, "requested_record_ids"),
        ({"cash_top_up": "5.00"}, "top_up_payer"),
        ({"top_up_payer": "receiver"}, "top_up_payer"),
        ({"cash_top_up": "0.50", "top_up_payer": "receiver"}, "cash_top_up"),
        ({"message": "x" * 1001}, "message"),
    ],
)
def test_invalid_terms_name_the_field(user, fields, field_name):
    response = post_proposal(user, ListingFactory(), [create_record(user)], **fields)
    assert list(response.json()["fields"]) == [field_name]


def test_top_up_needs_a_payment_provider(user, settings):
    settings.PAYMENT_PROVIDER = ""
    response = post_proposal(user, ListingFactory(), [create_record(user)], **TOP_UP)
    assert response.json()["code"] == "payments_unavailable"


def test_counter_replaces_the_terms_and_keeps_the_earlier_version():
    trade = create_proposal()
    body = post_counter(trade.receiver, trade, **TOP_UP).json()
    assert (body["state"], body["terms"]["version"]) == ("countered", 2)
    assert [version["cash_top_up"] for version in body["versions"]] == ["0.00", "12.50"]


def test_repeated_counter_adds_no_version():
    trade, counter_id = create_proposal(), str(uuid.uuid4())
    post_counter(trade.receiver, trade, id=counter_id)
    assert post_counter(trade.receiver, trade, id=counter_id).json()["terms"]["version"] == 2


def test_counter_is_refused_if_a_record_changed_since_its_author_saw_it():
    trade = create_proposal()
    item = get_trade(trade.receiver, trade)["terms"]["offered_items"][0]
    Record.objects.filter(id=item["record_id"]).update(media_grade="G")
    revisions = {item["record_id"]: item["revision"]}
    response = post_counter(trade.receiver, trade, expected_revisions=revisions)
    assert response.json()["code"] == "trade_record_changed"


def test_negotiation_ends_at_the_version_limit(monkeypatch):
    monkeypatch.setattr("ringwear.market.trade_rules.MAX_VERSION_COUNT", 2)
    trade = create_proposal()
    post_counter(trade.receiver, trade)
    assert get_trade(trade.proposer, trade)["actions"] == ["accept", "decline"]


def test_proposer_cannot_accept_their_proposal():
    trade = create_proposal()
    assert post_acceptance(trade.proposer, trade).json()["code"] == "trade_state_conflict"


def test_only_the_proposer_can_accept_the_receivers_counter():
    trade = create_proposal()
    post_counter(trade.receiver, trade)
    assert post_acceptance(trade.receiver, trade, version=2).status_code == 409
    assert post_acceptance(trade.proposer, trade, version=2).json()["state"] == "accepted"


def test_replaced_version_cannot_be_accepted():
    trade = create_proposal()
    post_counter(trade.receiver, trade)
    post_counter(trade.proposer, trade)
    response = post_acceptance(trade.receiver, trade, version=1)
    assert response.json()["code"] == "trade_version_conflict"


def test_acceptance_reserves_every_record():
    trade = create_accepted_trade()
    assert get_market_states(trade) == ["reserved", "reserved"]
    assert get_state(trade.listing) == "reserved"


def test_acceptance_reserves_nothing_if_an_order_holds_one_record(client):
    trade = create_proposal()
    post_order(client, trade.listing)
    assert post_acceptance(trade.receiver, trade).json()["code"] == "record_unavailable"
    assert (get_offered_record(trade).market_state, get_state(trade)) == ("none", "proposed")


def test_acceptance_reserves_nothing_if_a_record_was_regraded():
    trade = create_proposal()
    Record.objects.filter(id=get_offered_record(trade).id).update(media_grade="G")
    assert post_acceptance(trade.receiver, trade).json()["code"] == "trade_record_changed"
    assert get_market_states(trade) == ["none", "listed"]


def test_trade_names_the_record_that_was_deleted():
    trade = create_proposal()
    record = get_offered_record(trade)
    create_client(trade.proposer).delete(f"/records/{record.id}")
    assert get_trade(trade.receiver, trade)["outdated_record_ids"] == [str(record.id)]


def test_acceptance_closes_the_proposals_that_share_a_record():
    trade = create_proposal()
    for_same_listing = create_proposal(listing=trade.listing)
    with_same_offer = create_proposal(trade.proposer, records=[get_offered_record(trade)])
    unrelated = create_proposal(trade.proposer)
    post_acceptance(trade.receiver, trade)
    states = [get_state(other) for other in (for_same_listing, with_same_offer, unrelated)]
    assert states == ["cancelled", "cancelled", "proposed"]
    assert get_notification_kinds(for_same_listing.proposer) == ["trade_cancelled"]


def test_acceptance_keeps_a_proposal_that_shared_a_record_only_in_an_earlier_version():
    trade = create_proposal()
    other = create_proposal(listing=trade.listing)
    post_counter(
        other.receiver, other, requested_record_ids=[str(create_record(other.receiver).id)]
    )
    post_acceptance(trade.receiver, trade)
    assert get_state(other) == "countered"


def test_declined_trade_cannot_be_accepted():
    trade = create_proposal()
    assert post_trade_action(trade.receiver, trade, "decline").json()["state"] == "declined"
    assert post_acceptance(trade.receiver, trade).status_code == 409


def test_only_the_author_can_withdraw():
    trade = create_proposal()
    assert post_trade_action(trade.receiver, trade, "withdraw").status_code == 409
    assert post_trade_action(trade.proposer, trade, "withdraw").json()["state"] == "cancelled"
