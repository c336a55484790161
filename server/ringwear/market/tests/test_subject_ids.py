from functools import partial
from uuid import uuid4

import pytest

from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.common.tests.concurrency import run_concurrently
from ringwear.market.tests.factories import ListingFactory
from ringwear.market.tests.order_steps import create_paid_order, post_order
from ringwear.market.tests.trade_steps import create_ready_trade, create_record, post_proposal

pytestmark = pytest.mark.django_db


def test_order_cannot_take_the_id_of_a_paid_trade(fake_payments):
    trade = create_ready_trade(fake_payments)

    response = post_order(create_client(trade.proposer), ListingFactory(), id=str(trade.id))

    assert (response.status_code, response.json().get("code")) == (409, "id_conflict")


def test_trade_cannot_take_the_id_of_a_paid_order(fake_payments):
    order = create_paid_order(fake_payments)
    records = [create_record(order.buyer)]

    response = post_proposal(order.buyer, ListingFactory(), records, id=str(order.id))

    assert (response.status_code, response.json().get("code")) == (409, "id_conflict")


@pytest.mark.django_db(transaction=True)
def test_one_of_a_simultaneous_order_and_trade_gets_the_id(fake_payments):
    buyer, proposer = UserFactory.create_batch(2)
    subject_id = str(uuid4())

    responses = run_concurrently(
        partial(post_order, create_client(buyer), ListingFactory(), id=subject_id),
        partial(
            post_proposal, proposer, ListingFactory(), [create_record(proposer)], id=subject_id
        ),
    )

    assert sorted(response.status_code for response in responses) == [201, 409]
