from uuid import UUID

from django.db.models import Exists, F, OuterRef, QuerySet

from ringwear.accounts.models import User
from ringwear.accounts.selectors import get_hidden_user_ids, get_visible_users
from ringwear.chat.models import Membership, Room
from ringwear.chat.presence import get_present_user_ids
from ringwear.common.counts import SubqueryCount


def get_rooms(viewer_id: UUID) -> QuerySet[Room]:
    """Return every room, with the annotations that RoomSerializer reads."""
    memberships = Membership.objects.filter(conversation_id=OuterRef("pk"))
    hidden_memberships = memberships.filter(user_id__in=get_hidden_user_ids(viewer_id))
    return Room.objects.annotate(
        is_member=Exists(memberships.filter(user_id=viewer_id)),
        visible_member_count=F("member_count") - SubqueryCount(hidden_memberships.values("id")),
    )


def get_room_members(*, room_id: UUID, viewer_id: UUID, is_here: bool) -> QuerySet[User]:
    members = get_visible_users(viewer_id).filter(chat_memberships__conversation_id=room_id)
    if is_here:
        members = members.filter(id__in=get_present_user_ids(room_id))
    return members.select_related("avatar")
