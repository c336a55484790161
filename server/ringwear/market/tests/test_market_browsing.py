from decimal import Decimal

import pytest
from django.utils import timezone

from ringwear.accounts.models import Block
from ringwear.catalog.tests.factories import ReleaseFactory
from ringwear.common.tests.queries import count_queries
from ringwear.market.tests.factories import ListingFactory
from ringwear.media.tests.factories import MediaFactory


def list_values(client, name, path="/listings", **query):
    """Return the field called name of each result, following cursors through pages of two."""
    page = client.get(path, {**query, "limit": 2}).json()
    values = [listing[name] for listing in page["results"]]
    if page["next_cursor"]:
        values += list_values(client, name, path, **{**query, "cursor": page["next_cursor"]})
    return values


def test_market_lists_active_listings_newest_first(client):
    for title in ["First", "Second", "Third"]:
        ListingFactory(record__title=title)
    for state in ["reserved", "sold", "withdrawn"]:
        ListingFactory(state=state)

    assert list_values(client, "title") == ["Third", "Second", "First"]


@pytest.mark.parametrize(
    ("sort", "expected_prices"),
    [
        ("lowest_price", ["9.00", "20.00", "20.00", "100.00", None, None]),
        ("highest_price", ["100.00", "20.00", "20.00", "9.00", None, None]),
    ],
)
def test_price_sort_puts_trade_only_listings_last(client, sort, expected_prices):
    ListingFactory.create_batch(2, kind="trade")
    for price in [20, 100, 9, 20]:
        ListingFactory(price=Decimal(price))

    assert list_values(client, "price", sort=sort) == expected_prices


def test_cursor_of_another_sort_is_refused(client):
    ListingFactory.create_batch(2)
    cursor = client.get("/listings", {"limit": 1}).json()["next_cursor"]

    assert client.get("/listings", {"sort": "lowest_price", "cursor": cursor}).status_code == 400


@pytest.mark.parametrize(
    "text", ["bjorn", "BJÖRN CAF", "dont", "don\u2019t", "ac/dc", "dc", "mr 40", "MR-4021", "Кино"]
)
def test_search_matches_word_prefixes_in_any_order_and_spelling(client, text):
    ListingFactory()
    ListingFactory(
        record__artist="Björn AC/DC кино", record__title="Don't Café", record__catno="MR-4021"
    )

    assert list_values(client, "title", q=text) == ["Don't Café"]


@pytest.mark.parametrize("text", ["blue zebra", "& | ! :* ( ' \\"])
def test_search_without_a_match_is_empty(client, text):
    ListingFactory()

    assert list_values(client, "title", q=text) == []


def test_genre_filter_matches_any_given_genre(client):
    for genre in ["Jazz", "Rock", "Folk, World, & Country"]:
        ListingFactory(record__title=genre, record__genres=[genre, "Pop"])
    genres = ["Folk, World, & Country", "Jazz"]

    assert list_values(client, "title", genre=genres) == genres


def test_grade_filter_includes_better_grades(client):
    for grade in ["M", "VG+", "VG"]:
        ListingFactory(record__media_grade=grade)

    assert list_values(client, "media_grade", min_grade="VG+") == ["VG+", "M"]


def test_price_range_includes_its_bounds(client):
    for price in ["9.99", "10.00", "20.00", "20.01"]:
        ListingFactory(price=Decimal(price))

    assert list_values(client, "price", min_price=10, max_price=20) == ["20.00", "10.00"]


@pytest.mark.parametrize("kind", ["sale", "trade"])
def test_kind_filter_includes_listings_of_both_kinds(client, kind):
    for listed_kind in ["sale", "trade", "both"]:
        ListingFactory(kind=listed_kind)

    assert list_values(client, "kind", kind=kind) == ["both", kind]


def test_market_filters_by_seller(client):
    listing, _ = ListingFactory.create_batch(2)

    assert list_values(client, "id", seller=listing.seller.handle) == [str(listing.id)]


def test_market_filters_by_release(client):
    ListingFactory()
    release = ListingFactory(record__release=ReleaseFactory()).record.release

    assert list_values(client, "release_id", release_id=release.id) == [release.id]


@pytest.mark.parametrize("name", ["genre", "min_grade", "min_price", "release_id", "sort"])
def test_invalid_filter_is_named(client, name):
    assert list(client.get("/listings", {name: "x"}).json()["fields"]) == [name]


def test_market_hides_sellers_across_a_block_in_either_direction(client, user):
    Block.objects.create(blocker=user, blocked=ListingFactory().seller)
    Block.objects.create(blocker=ListingFactory().seller, blocked=user)

    assert list_values(client, "id") == []


def test_market_hides_suspended_sellers(client):
    ListingFactory(seller__suspended_at=timezone.now())

    assert list_values(client, "id") == []


def test_own_listings_filter_by_state(client, user):
    ListingFactory()
    for state in ["active", "reserved", "sold"]:
        ListingFactory(seller=user, state=state)
    states = ["reserved", "active"]

    assert list_values(client, "state", "/listings/mine", state=states) == states


def test_own_listings_filter_by_record(client, user):
    listing, _ = ListingFactory.create_batch(2, seller=user)

    ids = list_values(client, "id", "/listings/mine", record_id=listing.record_id)

    assert ids == [str(listing.id)]


@pytest.mark.parametrize("path", ["/listings", "/listings/mine"])
def test_query_count_does_not_grow_with_the_page(client, user, path):
    user.avatar = MediaFactory(owner=user)
    user.save()
    ListingFactory(seller=user, record__release=ReleaseFactory())
    query_count = count_queries(client, path)

    ListingFactory.create_batch(19, seller=user, record__release=ReleaseFactory())

    assert count_queries(client, path) == query_count
