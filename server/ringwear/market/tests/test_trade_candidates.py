import pytest

from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.market.tests.factories import ListingFactory
from ringwear.market.tests.trade_steps import (
    create_accepted_trade,
    create_proposal,
    create_record,
    get_offered_record,
    post_counter,
    post_trade_action,
)

pytestmark = pytest.mark.django_db


def get_candidate_ids(viewer, owner, **query):
    response = create_client(viewer).get("/trades/candidates", {"owner_id": owner.id, **query})
    return {record["record_id"] for record in response.json()["results"]}


def test_counter_cannot_ask_for_a_record_of_a_private_collection():
    trade = create_proposal()
    record_ids = [str(create_record(trade.proposer).id)]
    response = post_counter(trade.receiver, trade, offered_record_ids=record_ids)
    assert response.json()["code"] == "trade_record_unavailable"


def test_counter_can_ask_for_a_record_of_a_public_collection():
    trade = create_proposal(UserFactory(collection_public=True))
    record_ids = [str(create_record(trade.proposer).id)]
    assert post_counter(trade.receiver, trade, offered_record_ids=record_ids).status_code == 200


def test_candidates_of_a_private_collection_are_listed_for_trade_or_already_disclosed():
    trade = create_proposal()
    listing = ListingFactory(seller=trade.proposer, kind="trade")
    ListingFactory(seller=trade.proposer, kind="sale")
    create_record(trade.proposer)
    expected = {str(listing.record_id), str(get_offered_record(trade).id)}
    assert get_candidate_ids(trade.receiver, trade.proposer, trade_id=trade.id) == expected


def test_closed_trade_discloses_no_candidates():
    trade = create_proposal()
    post_trade_action(trade.proposer, trade, "withdraw")
    assert get_candidate_ids(trade.receiver, trade.proposer, trade_id=trade.id) == set()


def test_stranger_cannot_read_candidates_through_a_trade(client):
    trade = create_proposal()
    query = {"owner_id": trade.proposer_id, "trade_id": trade.id}
    assert client.get("/trades/candidates", query).status_code == 404


def test_own_candidates_leave_out_reserved_records(user):
    create_accepted_trade(proposer=user)
    record = create_record(user)
    assert get_candidate_ids(user, user) == {str(record.id)}


def test_candidates_match_each_word_of_the_search(user):
    record = create_record(user, artist="June Okafor", title="Slow Burn")
    create_record(user, artist="June Okafor", title="Embers")
    assert get_candidate_ids(user, user, search="okafor burn") == {str(record.id)}


def test_candidate_search_ignores_accents_and_punctuation(user):
    record = create_record(user, artist="Björn Lind", title="Don't Wait")
    assert get_candidate_ids(user, user, search="bjorn dont") == {str(record.id)}
