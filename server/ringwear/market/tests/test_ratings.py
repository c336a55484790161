import uuid
from functools import partial

import pytest

from ringwear.accounts.models import Block
from ringwear.accounts.tests.factories import create_client
from ringwear.common.tests.concurrency import run_concurrently
from ringwear.market.tests.order_steps import (
    create_completed_order,
    create_shipped_order,
    get_order,
)

pytestmark = pytest.mark.django_db


@pytest.fixture
def order(fake_payments):
    return create_completed_order(fake_payments)


def post_rating(rater, order, **fields):
    body = {"id": uuid.uuid4(), "order_id": order.id, "stars": 5}
    return create_client(rater).post("/ratings", body | fields)


def test_ratings_update_the_mean_and_the_count(fake_payments, user):
    for stars in (5, 4):
        order = create_completed_order(fake_payments, seller=user)
        post_rating(order.buyer, order, stars=stars)

    user.refresh_from_db()
    assert (user.seller_rating, user.rating_count) == (4.5, 2)


def test_each_party_rates_once(order):
    raters = [order.buyer, order.seller, order.buyer]

    assert [post_rating(rater, order).status_code for rater in raters] == [201, 201, 409]
    assert get_order(order.buyer, order)["actions"] == []


def test_repeated_request_counts_once(order):
    rating_id = uuid.uuid4()
    post_rating(order.buyer, order, id=rating_id)

    assert post_rating(order.buyer, order, id=rating_id).status_code == 201
    assert get_order(order.buyer, order)["seller"]["rating_count"] == 1


def test_open_order_cannot_be_rated(fake_payments):
    order = create_shipped_order(fake_payments)

    assert post_rating(order.buyer, order).json()["code"] == "not_ratable"


def test_stranger_cannot_rate(order, user):
    assert post_rating(user, order).status_code == 404


@pytest.mark.parametrize("stars", [0, 6])
def test_stars_are_from_one_to_five(order, stars):
    assert "stars" in post_rating(order.buyer, order, stars=stars).json()["fields"]


def test_list_holds_the_ratings_that_a_user_received(order, client):
    post_rating(order.buyer, order, text="Well packed.")
    post_rating(order.seller, order, text="Paid at once.")

    ratings = client.get("/ratings", {"handle": order.seller.handle}).json()["results"]

    assert [rating["text"] for rating in ratings] == ["Well packed."]


def test_ratings_of_a_blocker_are_hidden(order, client, user):
    Block.objects.create(blocker=order.seller, blocked=user)

    assert client.get("/ratings", {"handle": order.seller.handle}).status_code == 404


@pytest.mark.django_db(transaction=True)
def test_simultaneous_ratings_of_a_seller_all_count(fake_payments, user):
    orders = [create_completed_order(fake_payments, seller=user) for _ in range(3)]

    run_concurrently(*(partial(post_rating, order.buyer, order) for order in orders))

    user.refresh_from_db()
    assert user.rating_count == 3
