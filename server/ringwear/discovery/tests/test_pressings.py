from ringwear.accounts.tests.factories import UserFactory
from ringwear.catalog.tests.factories import ReleaseFactory
from ringwear.collection.tests.factories import RecordFactory
from ringwear.common.tests.queries import count_queries
from ringwear.discovery.tests.factories import (
    add_artists,
    add_copy,
    create_public_release,
)
from ringwear.social.tests.factories import create_block


def get_pressings(client):
    return client.get("/discover").json()["pressings"]


def get_titles(client):
    return [pressing["release"]["title"] for pressing in get_pressings(client)]


def test_user_without_records_gets_pressings_of_their_genres(client):
    create_public_release(title="Undertow", genres=["Pop", "Reggae"])
    create_public_release(title="Etudes", genres=["Classical"])

    [pressing] = get_pressings(client)

    assert pressing["release"]["title"] == "Undertow"
    assert pressing["reason"] == {
        "code": "shared_genres",
        "artist": "",
        "count": 0,
        "genres": ["Reggae"],
    }


def test_owned_artist_outranks_a_liked_genre(client, user):
    add_artists(user, "Modul 4", "Modul 4", "Modul 4")
    create_public_release(artist="Modul 4", genres=["Electronic"])
    create_public_release(genres=["Jazz"])

    first, _ = get_pressings(client)

    assert first["reason"] == {
        "code": "owned_artist",
        "artist": "Modul 4",
        "count": 3,
        "genres": [],
    }


def test_owned_release_is_left_out_after_its_record_was_renamed(client, user):
    RecordFactory(owner=user, release=create_public_release(), title="My own title")

    assert get_titles(client) == []


def test_another_pressing_of_an_owned_album_is_left_out(client, user):
    RecordFactory(owner=user, artist="Ada Marlowe", title="blue hours")
    create_public_release(artist="Ada Marlowe", title="Blue Hours")

    assert get_titles(client) == []


def test_release_of_a_deleted_record_is_suggested_again(client, user):
    add_copy(user, create_public_release(), deleted=True)

    assert get_titles(client) == ["Blue Hours"]


def test_album_appears_once(client):
    create_public_release(year=1961)
    create_public_release(year=2019)

    assert get_titles(client) == ["Blue Hours"]


def test_one_genre_does_not_fill_the_first_positions(client):
    create_public_release(title="Undertow", genres=["Reggae"])
    for index in range(5):
        create_public_release(title=f"Session {index}", genres=["Jazz"])

    assert "Undertow" in get_titles(client)[:2]


def test_compilations_do_not_count_as_an_owned_artist(client, user):
    add_artists(user, "Various")
    create_public_release(artist="Various", genres=["Classical"])

    assert get_titles(client) == []


def test_release_of_a_private_collection_is_left_out(client):
    add_copy(UserFactory(collection_public=False), ReleaseFactory())

    assert get_titles(client) == []


def test_listed_release_of_a_private_collector_is_suggested(client):
    add_copy(UserFactory(collection_public=False), ReleaseFactory(), market_state="listed")

    assert get_titles(client) == ["Blue Hours"]


def test_release_that_only_a_blocker_owns_is_left_out(client, user):
    blocker = UserFactory(collection_public=True)
    add_copy(blocker, ReleaseFactory())
    create_block(user, blocker, is_user_blocker=False)

    assert get_titles(client) == []


def test_query_count_does_not_grow_with_the_suggestions(client, user):
    add_artists(user, "Ada Marlowe")
    create_public_release()
    query_count = count_queries(client, "/discover")
    for index in range(19):
        create_public_release(title=f"Session {index}")

    assert count_queries(client, "/discover") == query_count
