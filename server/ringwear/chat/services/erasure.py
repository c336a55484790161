from uuid import UUID

from ringwear.chat.models import Conversation, Thread
from ringwear.chat.services.rooms import leave_all_rooms
from ringwear.chat.services.sockets import disconnect_user


def erase_chat_activity(user_id: UUID) -> None:
    """Take user_id out of every room, delete their threads whole, and close their sockets."""
    conversations = Conversation.objects.filter(memberships__user_id=user_id)
    list(conversations.order_by("id").select_for_update(of=["self"]))
    leave_all_rooms(user_id)
    Thread.objects.filter(memberships__user_id=user_id).delete()
    disconnect_user(user_id)
