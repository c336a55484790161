from uuid import UUID

from django.db import IntegrityError, transaction
from django.db.models import F
from django.shortcuts import get_object_or_404

from ringwear.chat.errors import RoomNameTakenError
from ringwear.chat.models import Membership, Room
from ringwear.chat.services.sockets import disconnect_user


def create_room(*, id: UUID, name: str, topic: str, genres: list[str]) -> Room:
    """Return the new room, or the existing one when id is repeated."""
    fields = {"name": name, "topic": topic, "genres": genres}
    try:
        return Room.objects.get_or_create(id=id, defaults=fields)[0]
    except IntegrityError as error:
        raise RoomNameTakenError from error


@transaction.atomic
def join_room(*, room_id: UUID, user_id: UUID) -> None:
    room = get_object_or_404(Room.objects.select_for_update(), id=room_id)
    _, is_created = Membership.objects.get_or_create(conversation=room, user_id=user_id)
    if is_created:
        Room.objects.filter(pk=room_id).update(member_count=F("member_count") + 1)


@transaction.atomic
def leave_room(*, room_id: UUID, user_id: UUID) -> None:
    room = get_object_or_404(Room.objects.select_for_update(), id=room_id)
    deleted_count, _ = Membership.objects.filter(conversation=room, user_id=user_id).delete()
    if deleted_count:
        Room.objects.filter(pk=room_id).update(member_count=F("member_count") - 1)
        disconnect_user(user_id)


def leave_all_rooms(user_id: UUID) -> None:
    """Call it before deleting a user, because a cascade would leave member_count too high."""
    for room in Room.objects.filter(memberships__user_id=user_id).order_by("id"):
        leave_room(room_id=room.id, user_id=user_id)
