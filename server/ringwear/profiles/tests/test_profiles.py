from datetime import timedelta

import pytest
from django.utils import timezone

from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.catalog.tests.factories import ReleaseFactory
from ringwear.collection.tests.factories import RecordFactory, SpinFactory
from ringwear.common.tests.queries import count_queries


@pytest.fixture
def theo(db):
    return UserFactory(handle="theo", collection_public=True)


def list_titles(client, **query):
    response = client.get("/users/theo/records", query)
    return [record["title"] for record in response.json()["results"]]


def test_profile_has_only_public_fields(client, theo):
    profile = client.get("/users/theo").json()

    assert set(profile.pop("user")) == {
        *("id", "handle", "avatar_url", "bio", "genres", "created_at"),
        *("seller_rating", "rating_count"),
    }
    assert set(profile) == {
        *("streak_days", "follower_count", "following_count", "is_following", "is_follower"),
        *("record_count", "common_record_count"),
    }


def test_public_record_has_only_public_fields(client, theo):
    RecordFactory(owner=theo, notes="Signed", shelf_location="Hall", purchase_price="12.00")

    [record] = client.get("/users/theo/records").json()["results"]

    assert set(record) == {
        *("id", "release_id", "artist", "title", "label", "catno", "year", "variant"),
        *("media_grade", "sleeve_grade", "cover_url", "thumbnail_url"),
    }


def test_profile_shows_the_streak(client, theo):
    for age in (0, 1, 2):
        played_at = timezone.now() - timedelta(days=age)
        SpinFactory(owner=theo, played_at=played_at, utc_offset_minutes=0)

    assert client.get("/users/theo").json()["streak_days"] == 3


@pytest.mark.parametrize("fields", [{"setup_completed": False}, {"suspended_at": timezone.now()}])
def test_unfinished_or_suspended_user_has_no_profile(client, fields):
    UserFactory(handle="ines", **fields)

    assert client.get("/users/ines").status_code == 404


def test_profile_requires_sign_in(anonymous_client, theo):
    assert anonymous_client.get("/users/theo").status_code == 401


def test_suspended_user_is_told_in_their_account(db):
    client = create_client(UserFactory(suspended_at=timezone.now()))

    assert client.get("/account").json()["suspended"] is True


def test_private_collection_has_no_counts(client, user):
    release = ReleaseFactory()
    RecordFactory(owner=user, release=release)
    RecordFactory(owner=UserFactory(handle="ines"), release=release)

    profile = client.get("/users/ines").json()

    assert (profile["record_count"], profile["common_record_count"]) == (None, None)


@pytest.mark.parametrize("query", [{}, {"in_common": True}, {"search": "blue"}])
def test_private_collection_cannot_be_listed(client, query):
    RecordFactory(owner=UserFactory(handle="ines"))

    assert client.get("/users/ines/records", query).status_code == 404


def test_deleted_records_are_left_out(client, theo):
    RecordFactory(owner=theo, title="Kept")
    RecordFactory(owner=theo, title="Deleted", deleted=True)

    assert list_titles(client) == ["Kept"]
    assert client.get("/users/theo").json()["record_count"] == 1


def test_records_in_common_are_any_pressing_of_an_owned_album(client, user, theo):
    release_without_master = ReleaseFactory(id=7)
    for release in (release_without_master, ReleaseFactory(master_id=5), None):
        RecordFactory(owner=user, release=release)
    RecordFactory(owner=theo, title="Same pressing", release=release_without_master)
    RecordFactory(owner=theo, title="Reissue", release=ReleaseFactory(master_id=5))
    RecordFactory(owner=theo, title="Other album", release=ReleaseFactory(master_id=7))
    RecordFactory(owner=theo, title="Manual")

    assert list_titles(client, in_common=True) == ["Reissue", "Same pressing"]
    assert client.get("/users/theo").json()["common_record_count"] == 2


def test_search_matches_every_word_in_any_public_field(client, theo):
    RecordFactory(owner=theo, artist="Eli Brandt", title="Embers")
    RecordFactory(owner=theo, artist="Eli Brandt", title="Ashes")

    assert list_titles(client, search="brandt EMB") == ["Embers"]


@pytest.mark.parametrize(
    ("title", "search"), [("Canção", "cancao"), ("Don\u2019t Go", "dont"), ("Side B", "side-b")]
)
def test_search_ignores_accents_and_punctuation(client, theo, title, search):
    RecordFactory(owner=theo, title=title)

    assert list_titles(client, search=search) == [title]


def test_search_does_not_match_inside_a_word(client, theo):
    RecordFactory(owner=theo, title="Embers")

    assert list_titles(client, search="bers") == []


def test_search_does_not_match_private_fields(client, theo):
    RecordFactory(owner=theo, notes="attic", shelf_location="attic")

    assert list_titles(client, search="attic") == []


def test_record_list_query_count_does_not_grow(client, theo):
    RecordFactory(owner=theo, release=ReleaseFactory())
    query_count = count_queries(client, "/users/theo/records")
    RecordFactory.create_batch(19, owner=theo, release=ReleaseFactory())

    assert count_queries(client, "/users/theo/records") == query_count
