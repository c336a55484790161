import uuid
from datetime import timedelta
from functools import partial
from importlib import import_module

import pytest
import time_machine
from django.apps import apps
from django.utils import timezone

from ringwear.accounts.models import Block
from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.chat import presence
from ringwear.chat.errors import RoomNameTakenError
from ringwear.chat.models import Room
from ringwear.chat.services.rooms import create_room, join_room, leave_all_rooms
from ringwear.chat.tests.factories import RoomFactory, create_room_with
from ringwear.common.genres import GENRES
from ringwear.common.tests.concurrency import run_concurrently
from ringwear.common.tests.queries import count_queries
from ringwear.social.tests.factories import create_block


def list_handles(client, room, query=""):
    members = client.get(f"/rooms/{room.id}/members{query}").json()["results"]
    return [member["handle"] for member in members]


def test_the_starter_rooms_cover_every_genre(db):
    migration = import_module("ringwear.chat.migrations.0002_starter_rooms")
    migration.create_starter_rooms(apps, None)
    assert {genre for room in Room.objects.all() for genre in room.genres} == set(GENRES)


def test_a_room_name_is_unique_in_any_case(db):
    RoomFactory(name="Krautrock")
    with pytest.raises(RoomNameTakenError):
        create_room(id=uuid.uuid4(), name="KRAUTROCK", topic="Motorik", genres=[])


def test_joining_twice_counts_one_member(client):
    path = f"/rooms/{RoomFactory().id}/membership"
    client.put(path)
    room = client.put(path).json()
    assert (room["is_member"], room["member_count"]) == (True, 1)


def test_leaving_twice_removes_one_member(client, room):
    client.delete(f"/rooms/{room.id}/membership")
    left_room = client.delete(f"/rooms/{room.id}/membership").json()
    assert (left_room["is_member"], left_room["member_count"]) == (False, 1)


def test_simultaneous_joins_are_all_counted(transactional_db):
    room = RoomFactory()
    users = UserFactory.create_batch(8)
    run_concurrently(*(partial(join_room, room_id=room.id, user_id=user.id) for user in users * 2))
    assert Room.objects.get(id=room.id).member_count == 8


def test_leave_all_rooms_lowers_each_count(room, user):
    rooms = Room.objects.filter(id__in=[room.id, create_room_with(user).id])
    leave_all_rooms(user.id)
    assert sorted(room.member_count for room in rooms) == [0, 1]


def test_a_suspended_user_cannot_join(room):
    client = create_client(UserFactory(suspended_at=timezone.now()))
    assert client.put(f"/rooms/{room.id}/membership").json()["code"] == "account_suspended"


def test_the_list_can_be_limited_to_joined_rooms(client, room):
    RoomFactory()
    rooms = client.get("/rooms?is_member=true").json()["results"]
    assert [joined_room["id"] for joined_room in rooms] == [str(room.id)]


@pytest.mark.parametrize("is_user_blocker", [True, False])
def test_a_block_hides_a_member(client, room, user, other_user, is_user_blocker):
    create_block(user, other_user, is_user_blocker=is_user_blocker)
    assert list_handles(client, room) == [user.handle]


def test_member_count_omits_a_blocked_member(client, room, user, other_user):
    Block.objects.create(blocker=user, blocked=other_user)
    assert client.get(f"/rooms/{room.id}").json()["member_count"] == 1


def test_member_count_omits_a_suspended_member(client, user):
    create_room_with(user, UserFactory(suspended_at=timezone.now()))
    [room] = client.get("/rooms?is_member=true").json()["results"]
    assert room["member_count"] == 1


def test_member_count_ignores_a_block_with_a_non_member(client, room, user):
    Block.objects.create(blocker=user, blocked=UserFactory())
    assert client.get(f"/rooms/{room.id}").json()["member_count"] == 2


def test_members_can_be_limited_to_those_here_now(client, room, other_user):
    presence.mark_present(room.id, other_user.id)
    assert list_handles(client, room, "?is_here=true") == [other_user.handle]


def test_presence_expires_without_renewal(client, room, other_user):
    presence.mark_present(room.id, other_user.id)
    assert client.get(f"/rooms/{room.id}").json()["here_count"] == 1
    with time_machine.travel(timedelta(seconds=presence.PRESENCE_LIFETIME_SECONDS + 1)):
        assert client.get(f"/rooms/{room.id}").json()["here_count"] == 0


def test_room_lists_run_no_query_per_row(client, user):
    room = create_room_with(user)
    paths = ["/rooms", f"/rooms/{room.id}/members"]
    expected_counts = [count_queries(client, path) for path in paths]
    for member in UserFactory.create_batch(20):
        join_room(room_id=room.id, user_id=member.id)
        RoomFactory()
    assert [count_queries(client, path) for path in paths] == expected_counts
