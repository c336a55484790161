import pytest

from ringwear.common.tests.queries import count_queries
from ringwear.market.tests.factories import ListingFactory
from ringwear.market.tests.trade_steps import create_proposal, create_record, post_trade_action
from ringwear.valuations.tests.factories import ValuationFactory

pytestmark = pytest.mark.django_db


def test_list_puts_what_needs_action_first(user, client):
    received = create_proposal(listing=ListingFactory(seller=user))
    sent, withdrawn = create_proposal(user), create_proposal(user)
    post_trade_action(user, withdrawn, "withdraw")
    trade_ids = [trade["id"] for trade in client.get("/trades").json()["results"]]
    assert trade_ids == [str(trade.id) for trade in (received, sent, withdrawn)]
    assert client.get("/trades/action-count").json() == {"count": 1}


@pytest.mark.parametrize("path", ["/trades", "/trades/candidates?owner_id={}"])
def test_list_query_count_does_not_grow(user, client, path):
    def create_valued_proposal():
        create_proposal(user, records=[create_record(user, release=ValuationFactory().release)])

    create_valued_proposal()
    expected = count_queries(client, path.format(user.id))
    for _ in range(19):
        create_valued_proposal()
    assert count_queries(client, path.format(user.id)) == expected
