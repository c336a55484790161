import pytest
from django.utils import timezone

from ringwear.accounts.models import Block, User
from ringwear.market.tests.factories import ListingFactory
from ringwear.market.tests.order_steps import (
    RETURN_URL,
    get_notification_kinds,
    run_periodic_tasks_after,
)
from ringwear.market.tests.trade_steps import (
    create_completed_trade,
    create_proposal,
    create_ready_trade,
    create_record,
    get_trade,
    post_acceptance,
    post_counter,
    post_proposal,
    post_shipment,
    post_trade_action,
    put_address,
)

pytestmark = pytest.mark.django_db


def suspend_user(user):
    User.objects.filter(id=user.id).update(suspended_at=timezone.now())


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
