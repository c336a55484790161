from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet

from ringwear.accounts.models import User
from ringwear.accounts.selectors import get_visible_users
from ringwear.chat.models import Membership, Room
from ringwear.chat.presence import get_present_user_ids


def get_rooms(viewer_id: UUID) -> QuerySet[Room]:
    """Return every room, annotated with `is_member` as RoomSerializer needs."""
    memberships = Membership.objects.filter(conversation_id=OuterRef("pk"), user_id=viewer_id)
    return Room.objects.annotate(is_member=Exists(memberships))


def get_room_members(*, room_id: UUID, viewer_id: UUID, is_here: bool) -> QuerySet[User]:
    members = get_visible_users(viewer_id).filter(chat_memberships__conversation_id=room_id)
    if is_here:
        members = members.filter(id__in=get_present_user_ids(room_id))
    return members.select_related("avatar")
