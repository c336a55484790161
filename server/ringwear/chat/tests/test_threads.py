from functools import partial

import pytest

from ringwear.accounts.models import Block, User
from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.chat.errors import NotMemberError
from ringwear.chat.models import Message, Thread
from ringwear.chat.selectors.conversations import get_reportable_messages
from ringwear.chat.services.messages import remove_message
from ringwear.chat.tests.factories import create_thread, send_text
from ringwear.common.tests.concurrency import run_concurrently
from ringwear.common.tests.queries import count_queries
from ringwear.market.models.orders import Order
from ringwear.market.models.trades import Trade
from ringwear.market.tests.factories import ListingFactory
from ringwear.social.tests.factories import create_block


@pytest.fixture
def listing(db):
    return ListingFactory()


@pytest.fixture
def thread(listing, user):
    return create_thread(listing, user)


def post_thread(client, listing, counterparty):
    return client.post("/threads", {"listing_id": listing.id, "counterparty_id": counterparty.id})


def create_order(listing, buyer, state):
    amounts = {"item_price": 20, "shipping": 5, "fee": 1, "total": 25}
    parties = {"buyer": buyer, "seller": listing.seller}
    Order.objects.create(
        listing=listing, record_id=listing.record_id, state=state, **parties, **amounts
    )


def create_trade(listing, proposer, state):
    Trade.objects.create(listing=listing, proposer=proposer, receiver=listing.seller, state=state)


def fetch_unread_count(client):
    return client.get("/threads/unread-count").json()["count"]


def test_both_parties_open_the_same_thread(client, user, listing):
    thread_id = post_thread(client, listing, listing.seller).json()["id"]
    assert post_thread(create_client(listing.seller), listing, user).json()["id"] == thread_id


def test_each_buyer_has_their_own_thread(listing, thread, other_user):
    assert create_thread(listing, other_user).id != thread.id


def test_simultaneous_opens_create_one_thread(transactional_db, listing, user):
    threads = run_concurrently(*[partial(create_thread, listing, user)] * 5)
    assert len({thread.id for thread in threads}) == 1


def test_exactly_one_party_must_be_the_seller(client, listing, other_user):
    assert post_thread(client, listing, other_user).status_code == 404
    assert post_thread(create_client(listing.seller), listing, listing.seller).status_code == 404


def test_a_seller_cannot_start_a_thread_without_a_deal(listing, user):
    assert post_thread(create_client(listing.seller), listing, user).status_code == 404
    assert not Thread.objects.exists()


def test_a_seller_can_start_a_thread_with_their_buyer(listing, user):
    create_order(listing, user, "paid")
    assert post_thread(create_client(listing.seller), listing, user).status_code == 200


def test_a_suspended_user_cannot_start_a_thread(listing):
    client = create_client(UserFactory(suspended_at=listing.created_at))
    assert post_thread(client, listing, listing.seller).json()["code"] == "account_suspended"


def test_a_stranger_sees_nothing_of_a_thread(thread, user, other_user):
    send_text(thread, user)
    stranger = create_client(other_user)
    conversation_path = f"/conversations/{thread.id}"
    responses = [
        stranger.get(f"/threads/{thread.id}"),
        stranger.post(f"/threads/{thread.id}/read", {"number": 1}),
        stranger.get(f"{conversation_path}/messages"),
        stranger.get(f"{conversation_path}/changes?after=0"),
    ]
    assert {response.status_code for response in responses} == {404}
    assert not get_reportable_messages(other_user.id).exists()


def test_the_list_has_the_latest_thread_first_and_no_empty_one(client, user, thread):
    create_thread(ListingFactory(), user)
    send_text(create_thread(ListingFactory(), user), user, "Earlier")
    send_text(thread, user, "Later")
    threads = client.get("/threads").json()["results"]
    assert [summary["last_text"] for summary in threads] == ["Later", "Earlier"]


def test_unread_counts_leave_out_own_and_removed_messages(client, user, listing, thread):
    send_text(thread, user)
    send_text(thread, listing.seller)
    remove_message(send_text(thread, listing.seller).id)
    assert client.get(f"/threads/{thread.id}").json()["unread_count"] == 1
    assert fetch_unread_count(client) == 1


def test_the_read_number_never_decreases(client, listing, thread):
    for _ in range(3):
        send_text(thread, listing.seller)
    for number in [2, 1]:
        client.post(f"/threads/{thread.id}/read", {"number": number})
    assert fetch_unread_count(client) == 1


def test_future_messages_cannot_be_marked_read(client, listing, thread):
    client.post(f"/threads/{thread.id}/read", {"number": 99})
    send_text(thread, listing.seller)
    assert fetch_unread_count(client) == 1


@pytest.mark.parametrize("is_user_blocker", [True, False])
def test_a_block_hides_a_thread_and_refuses_messages(
    client, user, listing, thread, is_user_blocker
):
    send_text(thread, listing.seller)
    create_block(user, listing.seller, is_user_blocker=is_user_blocker)
    assert client.get("/threads").json()["results"] == []
    assert fetch_unread_count(client) == 0
    assert post_thread(client, listing, listing.seller).status_code == 404
    with pytest.raises(NotMemberError):
        send_text(thread, user)


@pytest.mark.parametrize(
    ("create_deal", "state"),
    [(create_order, "paid"), (create_order, "disputed"), (create_trade, "accepted")],
)
def test_an_open_deal_keeps_a_thread_across_a_block(client, user, listing, create_deal, state):
    create_deal(listing, user, state)
    Block.objects.create(blocker=listing.seller, blocked=user)
    thread = create_thread(listing, user)
    send_text(thread, listing.seller, "Posted today")
    history = client.get(f"/conversations/{thread.id}/messages").json()["results"]
    assert [message["text"] for message in history] == ["Posted today"]


@pytest.mark.parametrize(
    ("create_deal", "state"), [(create_order, "completed"), (create_trade, "proposed")]
)
def test_a_deal_that_is_not_open_does_not_override_a_block(
    client, user, listing, thread, create_deal, state
):
    create_deal(listing, user, state)
    Block.objects.create(blocker=listing.seller, blocked=user)
    assert client.get(f"/threads/{thread.id}").status_code == 404


def test_a_suspended_seller_can_write_about_an_open_order(user, listing, thread):
    create_order(listing, user, "paid")
    User.objects.filter(id=listing.seller_id).update(suspended_at=listing.created_at)
    assert send_text(thread, listing.seller).number == 1


def test_deleting_the_buyer_deletes_the_thread_and_its_messages(user, listing, thread):
    send_text(thread, listing.seller)
    user.delete()
    assert not Message.objects.exists()


def test_the_thread_list_runs_no_query_per_row(client, user, thread):
    send_text(thread, user)
    expected_count = count_queries(client, "/threads")
    for listing in ListingFactory.create_batch(20):
        send_text(create_thread(listing, user), user)
    assert count_queries(client, "/threads") == expected_count
