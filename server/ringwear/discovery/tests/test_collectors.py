import pytest
from django.utils import timezone

from ringwear.accounts.tests.factories import UserFactory
from ringwear.catalog.tests.factories import ReleaseFactory
from ringwear.discovery.tests.factories import add_artists, add_copy
from ringwear.social.tests.factories import FollowFactory, create_block


def get_collectors(client):
    return client.get("/discover").json()["collectors"]


def get_handles(client):
    return [collector["user"]["handle"] for collector in get_collectors(client)]


def test_collectors_are_ordered_by_shared_genres(client):
    UserFactory(handle="one_shared", genres=["Jazz", "Pop", "Latin"])
    UserFactory(handle="two_shared", genres=["Jazz", "Rock", "Latin"])
    UserFactory(handle="none_shared", genres=["Blues", "Pop", "Latin"])

    assert get_handles(client) == ["two_shared", "one_shared"]


def test_public_collector_is_explained_by_distinct_shared_artists(client, user):
    add_artists(user, "Modul 4", "Haru Mori", "June Okafor")
    collector = UserFactory(collection_public=True, genres=["Blues", "Pop", "Latin"])
    add_artists(collector, "Modul 4", "Modul 4", "Haru Mori", "Eli Brandt Trio")

    [suggestion] = get_collectors(client)

    assert (suggestion["reason"]["code"], suggestion["reason"]["count"]) == ("shared_artists", 2)


def test_private_collector_is_explained_by_declared_genres(client, user):
    add_artists(user, "Modul 4")
    add_artists(UserFactory(genres=["Jazz", "Pop", "Rock"]), "Modul 4")

    [suggestion] = get_collectors(client)

    assert suggestion["reason"] == {
        "code": "shared_genres",
        "artist": "",
        "count": 0,
        "genres": ["Jazz", "Rock"],
    }


def test_private_records_change_nothing_in_the_response(client, user):
    add_artists(user, "Ada Marlowe")
    UserFactory(handle="first")
    private_users = [UserFactory(handle="second"), UserFactory(genres=["Blues", "Pop", "Latin"])]
    expected_response = client.get("/discover").json()

    for private_user in private_users:
        add_copy(private_user, ReleaseFactory(artist="Ada Marlowe"))

    assert client.get("/discover").json() == expected_response


def test_followed_collector_is_left_out(client, user):
    FollowFactory(follower=user)

    assert get_handles(client) == []


@pytest.mark.parametrize("is_user_blocker", [True, False])
def test_block_leaves_a_collector_out(client, user, is_user_blocker):
    collector = UserFactory(collection_public=True)
    add_artists(user, "Modul 4")
    add_artists(collector, "Modul 4")
    create_block(user, collector, is_user_blocker=is_user_blocker)

    assert get_handles(client) == []


def test_suspended_collector_is_left_out(client):
    UserFactory(suspended_at=timezone.now())

    assert get_handles(client) == []


def test_user_before_setup_is_left_out(client):
    UserFactory(setup_completed=False)

    assert get_handles(client) == []


def test_caller_without_genres_gets_no_collectors(client, user):
    UserFactory()
    user.genres = []
    user.save()

    assert get_handles(client) == []
