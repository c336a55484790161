import pytest

from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.market.tests.factories import ListingFactory
from ringwear.market.tests.order_steps import create_unpaid_order, post_action
from ringwear.market.tests.trade_steps import create_accepted_trade, create_proposal

pytestmark = pytest.mark.django_db


def get_linked_ids(users, listing_id, field_name):
    responses = [create_client(user).get(f"/listings/{listing_id}") for user in users]
    return [response.json()[field_name] for response in responses]


def test_listing_names_its_order_only_to_the_parties(fake_payments):
    order = create_unpaid_order()

    ids = get_linked_ids([order.buyer, order.seller, UserFactory()], order.listing_id, "order_id")

    assert ids == [str(order.id), str(order.id), None]


def test_listing_does_not_name_a_cancelled_order(fake_payments):
    order = create_unpaid_order()
    post_action(order.buyer, order, "cancel")

    assert get_linked_ids([order.buyer], order.listing_id, "order_id") == [None]


def test_listing_names_a_proposal_only_to_its_proposer():
    trade = create_proposal()

    ids = get_linked_ids(
        [trade.proposer, trade.receiver, UserFactory()], trade.listing_id, "trade_id"
    )

    assert ids == [str(trade.id), None, None]


def test_listing_names_an_accepted_trade_to_both_parties():
    trade = create_accepted_trade()

    ids = get_linked_ids([trade.proposer, trade.receiver], trade.listing_id, "trade_id")

    assert ids == [str(trade.id), str(trade.id)]


def test_listing_of_an_offered_record_names_the_trade_that_reserved_it():
    listing = ListingFactory()
    trade = create_accepted_trade(proposer=listing.seller, records=[listing.record])

    assert get_linked_ids([trade.proposer], listing.id, "trade_id") == [str(trade.id)]
