import json
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from ringwear.accounts.errors import AccountSuspendedError
from ringwear.accounts.models import User
from ringwear.accounts.selectors import get_blocked_user_ids
from ringwear.chat.groups import get_conversation_group, send_on_commit
from ringwear.chat.models import Conversation, Message, Room
from ringwear.chat.selectors.conversations import check_membership
from ringwear.chat.selectors.threads import has_open_deal
from ringwear.chat.serializers.messages import ChatMessageSerializer
from ringwear.common.errors import IdConflictError


@transaction.atomic
def send_message(*, id: UUID, conversation_id: UUID, author_id: UUID, text: str) -> Message:
    """Number, save and then broadcast a message. A repeated id returns the saved message."""
    conversation = lock_conversation(conversation_id)
    check_membership(conversation_id=conversation_id, user_id=author_id)
    author = User.objects.select_related("avatar").get(id=author_id)
    if author.suspended_at and not has_open_deal(conversation_id):
        raise AccountSuspendedError
    number = conversation.last_number + 1
    fields = {"conversation": conversation, "author": author, "text": text}
    message, is_created = Message.objects.get_or_create(
        id=id, defaults={**fields, "number": number, "version": number}
    )
    if (message.author_id, message.conversation_id) != (author_id, conversation_id):
        raise IdConflictError
    if is_created:
        conversation.last_number = number
        conversation.last_message_at = message.created_at
        conversation.save()
        broadcast_message(message)
    return message


@transaction.atomic
def remove_message(message_id: UUID) -> None:
    """Erase the text. The removal takes a number, so a phone that misses it fetches it later."""
    message = get_object_or_404(Message, id=message_id)
    conversation = lock_conversation(message.conversation_id)
    message.refresh_from_db()
    if message.is_removed:
        return
    conversation.last_number += 1
    conversation.save()
    message.version = conversation.last_number
    message.text = ""
    message.is_removed = True
    message.save()
    broadcast_message(message)


def lock_conversation(conversation_id: UUID) -> Conversation:
    return get_object_or_404(Conversation.objects.select_for_update(), id=conversation_id)


def encode_message_event(message: Message) -> str:
    return json.dumps({"type": "message", "message": ChatMessageSerializer(message).data})


def broadcast_message(message: Message) -> None:
    """The event carries the encoded frame and who must not get it, so a socket needs no query."""
    # A thread excludes nobody: check_membership has already applied its rule for blocks.
    is_in_room = Room.objects.filter(pk=message.conversation_id).exists()
    excluded_user_ids = get_blocked_user_ids(message.author_id) if is_in_room else []
    event = {
        "type": "forward.frame",
        "frame": encode_message_event(message),
        "excluded_user_ids": [str(user_id) for user_id in excluded_user_ids],
    }
    send_on_commit(get_conversation_group(message.conversation_id), event)
