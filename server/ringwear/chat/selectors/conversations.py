from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404

from ringwear.accounts.selectors import get_hidden_user_ids
from ringwear.chat.errors import NotMemberError
from ringwear.chat.models import Conversation, Membership, Message, Room, Thread
from ringwear.chat.selectors.threads import get_visible_threads

MAX_CHANGE_COUNT = 200


def check_membership(*, conversation_id: UUID, user_id: UUID) -> None:
    """Raise NotMemberError unless user_id has joined the room, or may see the thread."""
    memberships = Membership.objects.filter(conversation_id=conversation_id, user_id=user_id)
    if memberships.filter(conversation__room__isnull=False).exists():
        return
    if not get_visible_threads(user_id).filter(pk=conversation_id).exists():
        raise NotMemberError


def get_visible_conversation(*, conversation_id: UUID, viewer_id: UUID) -> Room | Thread:
    """Anyone may read a room. Raise Http404 for a thread that viewer_id may not see."""
    room = Room.objects.filter(pk=conversation_id).first()
    return room or get_object_or_404(get_visible_threads(viewer_id), pk=conversation_id)


def get_reportable_messages(reporter_id: UUID) -> QuerySet[Message]:
    """Return the messages of every room and of the threads of reporter_id, even across a block."""
    memberships = Membership.objects.filter(user_id=reporter_id)
    is_in_room = Q(conversation__room__isnull=False)
    is_member = Q(conversation__in=memberships.values("conversation_id"))
    return Message.objects.filter(is_in_room | is_member, is_removed=False)


def get_conversation_messages(conversation: Conversation, viewer_id: UUID) -> QuerySet[Message]:
    """Return the messages, removed ones included, of a conversation that viewer_id may see."""
    messages = Message.objects.filter(conversation=conversation).select_related("author__avatar")
    if isinstance(conversation, Room):
        return messages.exclude(author_id__in=get_hidden_user_ids(viewer_id))
    return messages


def get_changes(conversation: Conversation, *, viewer_id: UUID, after: int) -> dict[str, Any]:
    """Return the messages that were sent or removed after the number `after`, oldest first."""
    changes = get_conversation_messages(conversation, viewer_id).filter(
        version__gt=after, version__lte=conversation.last_number
    )
    results = list(changes.order_by("version")[:MAX_CHANGE_COUNT])
    last_number = conversation.last_number
    if len(results) == MAX_CHANGE_COUNT:
        last_number = results[-1].version
    has_more = last_number < conversation.last_number
    return {"results": results, "last_number": last_number, "has_more": has_more}
