import uuid

import pytest
from django.db import IntegrityError
from django.utils import timezone

from ringwear.accounts.models import Block
from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.collection.tests.factories import RecordFactory
from ringwear.common.tests.concurrency import run_concurrently
from ringwear.market.models.listings import Listing
from ringwear.market.services.listings import withdraw_seller_listings
from ringwear.market.tests.factories import ListingFactory
from ringwear.media.tests.factories import MediaFactory
from ringwear.valuations.tests.factories import ValuationFactory


def create_photo_ids(owner, count=2):
    return [str(media.id) for media in MediaFactory.create_batch(count, owner=owner)]


@pytest.fixture
def record(user):
    return RecordFactory(owner=user, media_grade="NM", sleeve_grade="VG+", notes="From grandpa")


@pytest.fixture
def body(user, record):
    return {
        "id": str(uuid.uuid4()),
        "record_id": str(record.id),
        "kind": "sale",
        "price": "12.50",
        "shipping_price": "4.00",
        "country": "PT",
        "photo_ids": create_photo_ids(user),
    }


@pytest.fixture
def listing(user):
    return ListingFactory(seller=user)


def test_new_listing_has_its_terms_and_the_grades_of_its_record(client, body):
    listing = client.post("/listings", body).json()

    assert (listing["state"], listing["price"], listing["media_grade"]) == ("active", "12.50", "NM")
    assert [photo["id"] for photo in listing["photos"]] == body["photo_ids"]


def test_listed_state_reaches_the_phone_through_sync(client, body):
    cursor = client.get("/sync", {"cursor": 0}).json()["cursor"]

    client.post("/listings", body)

    [record] = client.get("/sync", {"cursor": cursor}).json()["records"]
    assert record["market_state"] == "listed"


def test_listing_shows_nothing_private(client, body):
    client.post("/listings", body)

    response = create_client(UserFactory()).get(f"/listings/{body['id']}")

    assert response.json()["is_own"] is False
    assert b"grandpa" not in response.content


def test_grades_in_the_request_regrade_the_record(client, body, record):
    client.post("/listings", {**body, "media_grade": "VG"})

    record.refresh_from_db()
    assert (record.media_grade, record.market_state) == ("VG", "listed")


def test_ungraded_record_cannot_be_listed(client, user, body):
    record = RecordFactory(owner=user, media_grade="NM")

    response = client.post("/listings", {**body, "record_id": record.id})

    assert response.json()["code"] == "record_ungraded"
    assert not Listing.objects.exists()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("price", None),
        ("price", "0.99"),
        ("price", "100000.01"),
        ("price", "12.505"),
        ("shipping_price", "-1"),
        ("country", "Portugal"),
        ("photo_ids", [uuid.uuid4()]),
        ("photo_ids", [uuid.uuid4()] * 2),
        ("condition_notes", "x" * 1001),
    ],
)
def test_invalid_term_is_named(client, body, name, value):
    assert list(client.post("/listings", {**body, name: value}).json()["fields"]) == [name]


def test_trade_only_listing_has_no_price(client, body):
    assert client.post("/listings", {**body, "kind": "trade"}).json()["price"] is None


def test_photos_of_another_user_are_refused(client, body):
    response = client.post("/listings", {**body, "photo_ids": create_photo_ids(UserFactory())})

    assert response.json()["code"] == "unknown_media"
    assert not Listing.objects.exists()


def test_record_of_another_user_cannot_be_listed(client, body):
    assert client.post("/listings", {**body, "record_id": RecordFactory().id}).status_code == 404


def test_repeated_request_returns_the_same_listing(client, body):
    assert client.post("/listings", body).json() == client.post("/listings", body).json()


def test_id_of_another_users_listing_conflicts(client, body):
    response = client.post("/listings", {**body, "id": ListingFactory().id})

    assert response.json()["code"] == "id_conflict"


@pytest.mark.django_db(transaction=True)
def test_one_of_two_simultaneous_listings_of_a_record_succeeds(user, body):
    def post_listing():
        return create_client(user).post("/listings", {**body, "id": uuid.uuid4()}).status_code

    assert sorted(run_concurrently(post_listing, post_listing)) == [201, 409]


def test_database_allows_one_open_listing_per_record(listing):
    with pytest.raises(IntegrityError, match="listing_open_once"):
        ListingFactory(seller=listing.seller, record=listing.record, state="reserved")


def test_suspended_user_cannot_list(client, user, body):
    user.suspended_at = timezone.now()
    user.save()

    assert client.post("/listings", body).json()["code"] == "account_suspended"


@pytest.mark.parametrize(
    "changes",
    [
        {"price": "21.00"},
        {"shipping_price": "6.00"},
        {"kind": "sale"},
        {"country": "DE"},
        {"condition_notes": "Small seam split"},
        {"sleeve_grade": "G"},
    ],
)
def test_edit_changes_the_term_and_the_revision(client, listing, changes):
    previous_revision = listing.revision

    edited = client.patch(f"/listings/{listing.id}", changes).json()

    assert edited.items() >= changes.items()
    assert edited["revision"] != previous_revision


def test_reordering_photos_changes_the_revision(client, listing):
    previous_revision = listing.revision
    photo_ids = [str(photo.id) for photo in reversed(listing.photos)]

    edited = client.patch(f"/listings/{listing.id}", {"photo_ids": photo_ids}).json()

    assert [photo["id"] for photo in edited["photos"]] == photo_ids
    assert edited["revision"] != previous_revision


def test_private_edit_of_the_record_keeps_the_revision(client, listing):
    client.patch(f"/records/{listing.record_id}", {"notes": "Clean before posting"})

    assert client.get(f"/listings/{listing.id}").json()["revision"] == listing.revision


def test_trade_only_listing_needs_a_price_to_go_on_sale(client, user):
    listing = ListingFactory(seller=user, kind="trade")

    assert "price" in client.patch(f"/listings/{listing.id}", {"kind": "both"}).json()["fields"]


def test_withdrawn_record_can_be_listed_again(client, listing, body):
    assert client.delete(f"/listings/{listing.id}").status_code == 204

    assert client.post("/listings", {**body, "record_id": listing.record_id}).status_code == 201


def test_repeated_withdrawal_leaves_a_later_listing_alone(client, user):
    withdrawn = ListingFactory(seller=user, state="withdrawn")
    ListingFactory(seller=user, record=withdrawn.record)

    assert client.delete(f"/listings/{withdrawn.id}").status_code == 204
    assert client.get(f"/records/{withdrawn.record_id}").json()["market_state"] == "listed"


@pytest.mark.parametrize("method", ["patch", "delete"])
@pytest.mark.parametrize(
    ("state", "code"), [("reserved", "listing_reserved"), ("sold", "listing_closed")]
)
def test_only_an_active_listing_can_change(client, user, method, state, code):
    listing = ListingFactory(seller=user, state=state)

    assert getattr(client, method)(f"/listings/{listing.id}").json()["code"] == code


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_only_the_seller_can_change_a_listing(client, method):
    assert getattr(client, method)(f"/listings/{ListingFactory().id}").status_code == 404


def test_withdrawing_a_sellers_listings_keeps_reserved_ones(user, listing):
    ListingFactory(seller=user, state="reserved")

    withdraw_seller_listings(user.id)

    assert sorted(Listing.objects.values_list("state", flat=True)) == ["reserved", "withdrawn"]


def test_only_its_seller_can_open_a_withdrawn_listing(client):
    listing = ListingFactory(state="withdrawn")

    assert client.get(f"/listings/{listing.id}").status_code == 404
    assert create_client(listing.seller).get(f"/listings/{listing.id}").status_code == 200


def test_blocked_user_cannot_open_a_listing(client, user):
    listing = ListingFactory()
    Block.objects.create(blocker=listing.seller, blocked=user)

    assert client.get(f"/listings/{listing.id}").status_code == 404


def test_listing_carries_the_valuation_of_its_release(client):
    valuation = ValuationFactory()
    listing = ListingFactory(record__release=valuation.release)

    response = client.get(f"/listings/{listing.id}")

    assert response.json()["valuation"]["release_id"] == valuation.release_id
