import pytest
from django.utils import timezone

from ringwear.accounts.models import Block, User
from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.common.tests.queries import count_queries
from ringwear.market.tests.factories import ListingFactory
from ringwear.market.tests.order_steps import (
    RETURN_URL,
    get_notification_kinds,
    run_periodic_tasks_after,
)
from ringwear.market.tests.trade_steps import (
    create_accepted_trade,
    create_completed_trade,
    create_proposal,
    create_ready_trade,
    create_record,
    get_offered_record,
    get_trade,
    post_acceptance,
    post_counter,
    post_proposal,
    post_shipment,
    post_trade_action,
    put_address,
)
from ringwear.valuations.tests.factories import ValuationFactory

pytestmark = pytest.mark.django_db


def get_candidate_ids(viewer, owner, **query):
    response = create_client(viewer).get("/trades/candidates", {"owner_id": owner.id, **query})
    return {record["record_id"] for record in response.json()["results"]}


def suspend_user(user):
    User.objects.filter(id=user.id).update(suspended_at=timezone.now())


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


@pytest.mark.parametrize(
    "action",
    [
        "accept",
        "decline",
        "withdraw",
        "payment",
        "payment/refresh",
        "cancel",
        "ship",
        "receive",
        "dispute",
    ],
)
def test_stranger_cannot_act_on_a_trade(user, action):
    body = {"version": 1, "return_url": RETURN_URL, "tracking": "1", "reason": "None."}
    assert post_trade_action(user, create_proposal(), action, **body).status_code == 404


def test_stranger_cannot_read_counter_or_address_a_trade(user):
    trade = create_proposal()
    assert get_trade(user, trade)["code"] == "not_found"
    assert post_counter(user, trade).status_code == 404
    assert put_address(user, trade).status_code == 404


@pytest.mark.parametrize("is_blocker", [True, False])
def test_block_prevents_a_proposal(user, is_blocker):
    listing = ListingFactory()
    blocker, blocked = (user, listing.seller) if is_blocker else (listing.seller, user)
    Block.objects.create(blocker=blocker, blocked=blocked)
    assert post_proposal(user, listing, [create_record(user)]).status_code == 404


def test_block_hides_a_proposal_from_both_parties():
    trade = create_proposal()
    Block.objects.create(blocker=trade.proposer, blocked=trade.receiver)
    assert post_acceptance(trade.receiver, trade).status_code == 404
    assert get_trade(trade.proposer, trade)["code"] == "not_found"


def test_hidden_proposal_expires_without_a_notification():
    trade = create_proposal()
    Block.objects.create(blocker=trade.proposer, blocked=trade.receiver)
    run_periodic_tasks_after(days=7)
    assert get_notification_kinds(trade.proposer) == []


def test_block_does_not_cut_off_an_accepted_trade():
    trade = create_ready_trade()
    Block.objects.create(blocker=trade.proposer, blocked=trade.receiver)
    assert post_shipment(trade.receiver, trade).json()["state"] == "shipped"
    assert get_notification_kinds(trade.proposer)[-1] == "trade_shipped"


def test_suspended_user_cannot_accept_or_counter():
    trade = create_proposal()
    suspend_user(trade.receiver)
    assert post_acceptance(trade.receiver, trade).status_code == 403
    assert post_counter(trade.receiver, trade).status_code == 403


def test_suspended_user_can_finish_an_accepted_trade():
    trade = create_ready_trade()
    suspend_user(trade.receiver)
    assert post_shipment(trade.receiver, trade).status_code == 200


def test_completed_trade_outlives_a_party():
    trade = create_completed_trade()
    trade.receiver.delete()
    body = get_trade(trade.proposer, trade)
    assert (body["state"], body["receiver"], body["actions"]) == ("completed", None, [])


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
