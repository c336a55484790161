import uuid
from functools import partial

import pytest
from django.utils import timezone

from ringwear.accounts.models import Block
from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.common.tests.concurrency import run_concurrently
from ringwear.market.models.orders import Order
from ringwear.market.tests.factories import ListingFactory
from ringwear.market.tests.order_steps import ADDRESS, get_order, get_state, post_order

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("fake_payments")]


def test_order_shows_total_fee_and_seller_payout(client):
    order = post_order(client, ListingFactory()).json()

    assert (order["total"], order["fee"], order["seller_payout"]) == ("25.00", "0.80", "24.20")


def test_order_reserves_the_listing(client):
    listing = ListingFactory()

    assert post_order(client, listing).json()["state"] == "pending_payment"
    assert get_state(listing) == "reserved"


def test_order_keeps_its_copy_of_the_terms(client, user):
    listing = ListingFactory()
    post_order(client, listing)
    photo_ids = [str(photo.id) for photo in listing.photos]

    listing.delete()

    order = get_order(user, Order.objects.get())
    assert (order["media_grade"], order["sleeve_grade"]) == ("VG+", "VG")
    assert [photo["id"] for photo in order["photos"]] == photo_ids


@pytest.mark.parametrize("terms", [{"expected_total": "24.00"}, {"expected_revision": "outdated"}])
def test_changed_terms_are_refused(client, terms):
    listing = ListingFactory()

    response = post_order(client, listing, **terms)

    assert (response.status_code, response.json()["code"]) == (409, "order_terms_changed")
    assert get_state(listing) == "active"


def test_current_revision_is_accepted(client):
    listing = ListingFactory()

    assert post_order(client, listing, expected_revision=listing.revision).status_code == 201


def test_repeated_create_returns_the_same_order(client):
    listing, order_id = ListingFactory(), str(uuid.uuid4())
    post_order(client, listing, id=order_id)

    assert post_order(client, listing, id=order_id).json()["id"] == order_id
    assert Order.objects.count() == 1


def test_id_of_another_buyers_order_is_refused(client):
    order_id = post_order(create_client(UserFactory()), ListingFactory()).json()["id"]

    assert post_order(client, ListingFactory(), id=order_id).json()["code"] == "id_conflict"


def test_own_listing_cannot_be_bought(client, user):
    assert post_order(client, ListingFactory(seller=user)).json()["code"] == "buying_own_listing"


@pytest.mark.parametrize("fields", [{"kind": "trade"}, {"state": "withdrawn"}, {"state": "sold"}])
def test_listing_that_is_not_for_sale_is_refused(client, fields):
    assert post_order(client, ListingFactory(**fields)).json()["code"] == "listing_not_for_sale"


@pytest.mark.parametrize("is_buyer_blocker", [True, False])
def test_nobody_buys_across_a_block(client, user, is_buyer_blocker):
    listing = ListingFactory()
    blocker, blocked = (user, listing.seller) if is_buyer_blocker else (listing.seller, user)
    Block.objects.create(blocker=blocker, blocked=blocked)

    assert post_order(client, listing).status_code == 404


def test_suspended_user_cannot_buy():
    client = create_client(UserFactory(suspended_at=timezone.now()))

    assert post_order(client, ListingFactory()).status_code == 403


def test_buying_is_unavailable_without_a_provider(client, settings):
    settings.PAYMENT_PROVIDER = ""

    assert client.get("/payments/availability").json() == {"is_available": False}
    assert post_order(client, ListingFactory()).json()["code"] == "payments_unavailable"


def test_address_needs_a_street(client):
    response = post_order(client, ListingFactory(), ship_to=ADDRESS | {"line1": ""})

    assert "ship_to" in response.json()["fields"]


def test_latest_address_is_that_of_the_latest_purchase(client):
    post_order(client, ListingFactory())
    post_order(client, ListingFactory(), ship_to=ADDRESS | {"city": "Leiden"})

    assert client.get("/orders/latest-address").json()["address"]["city"] == "Leiden"


@pytest.mark.django_db(transaction=True)
def test_one_of_20_simultaneous_buyers_succeeds():
    listing = ListingFactory()
    clients = [create_client(buyer) for buyer in UserFactory.create_batch(20)]

    responses = run_concurrently(*(partial(post_order, client, listing) for client in clients))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 19
    assert Order.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_simultaneous_orders_of_one_buyer_stop_at_three_unpaid(user):
    requests = [partial(post_order, create_client(user), ListingFactory()) for _ in range(5)]

    codes = [response.json().get("code") for response in run_concurrently(*requests)]

    assert codes.count("too_many_unpaid_orders") == 2
    assert Order.objects.count() == 3
