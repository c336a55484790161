import pytest

from ringwear.chat.models import Room
from ringwear.chat.tests.factories import RoomFactory, create_room_with
from ringwear.discovery.tests.factories import add_artists


@pytest.fixture(autouse=True)
def _delete_starter_rooms(db):
    Room.objects.all().delete()


def get_reasons(client):
    return [suggestion["reason"] for suggestion in client.get("/discover").json()["rooms"]]


def test_room_of_a_liked_genre_outranks_a_larger_room(client):
    RoomFactory(genres=["Classical"], member_count=900)
    RoomFactory(genres=["Jazz"])

    assert [reason["code"] for reason in get_reasons(client)] == ["shared_genres", "open_room"]


def test_room_about_an_owned_artist_comes_first(client, user):
    add_artists(user, "Modul 4")
    RoomFactory(genres=["Jazz"])
    RoomFactory(genres=[], topic="Everything by Modul 4.")

    assert get_reasons(client)[0]["artist"] == "Modul 4"


def test_artist_inside_a_longer_word_does_not_match(client, user):
    add_artists(user, "Can")
    RoomFactory(genres=[], name="Canterbury Scene")

    assert [reason["code"] for reason in get_reasons(client)] == ["open_room"]


def test_joined_room_is_listed_instead_of_suggested(client, user):
    room = create_room_with(user)

    response = client.get("/discover").json()

    assert response["rooms"] == []
    assert [joined_room["id"] for joined_room in response["joined_rooms"]] == [str(room.id)]
