import uuid

from ringwear.chat.tests.factories import RoomFactory
from ringwear.moderation.models import ModerationAction


def post_room(client, **fields):
    body = {"id": uuid.uuid4(), "name": "Library Music", "topic": "KPM", "genres": ["Jazz"]}
    return client.post("/moderation/rooms", body | fields, format="json")


def test_created_room_is_open_to_collectors(moderator_client, client):
    room_id = post_room(moderator_client).data["id"]

    assert client.get(f"/rooms/{room_id}").data["name"] == "Library Music"


def test_repeated_creation_is_logged_once(moderator_client):
    room_id = post_room(moderator_client).data["id"]

    assert post_room(moderator_client, id=room_id).status_code == 201
    assert ModerationAction.objects.get().summary == "Library Music"


def test_id_of_another_room_conflicts(moderator_client):
    assert post_room(moderator_client, id=RoomFactory().id).data["code"] == "id_conflict"


def test_taken_name_is_refused_whatever_its_case(moderator_client):
    RoomFactory(name="LIBRARY MUSIC")

    assert post_room(moderator_client).data["code"] == "room_name_taken"
