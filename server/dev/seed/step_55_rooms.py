"""Members for the starter rooms, by genre, and a few days of messages."""

import tomllib
import uuid
from collections.abc import Iterable
from datetime import timedelta
from pathlib import Path

from django.utils import timezone

from ringwear.accounts.models import User
from ringwear.chat.models import Conversation, Message, Room
from ringwear.chat.services.messages import send_message
from ringwear.chat.services.rooms import join_room

MESSAGES_PATH = Path(__file__).with_name("room_messages.toml")


def seed_data(user: User) -> None:
    users_by_handle = User.objects.filter(setup_completed=True).in_bulk(field_name="handle")
    scripts = tomllib.loads(MESSAGES_PATH.read_text(encoding="utf-8"))["messages"]
    for room in Room.objects.all():
        script = [
            (age_minutes, users_by_handle[handle], text)
            for age_minutes, handle, text in scripts.get(room.name, [])
        ]
        # user joins only where they wrote, which leaves Discover some rooms to suggest.
        genre_members = User.objects.filter(genres__overlap=room.genres).exclude(id=user.id)
        for member in {*genre_members, *(author for _, author, _ in script)}:
            join_room(room_id=room.id, user_id=member.id)
        send_past_messages(room, script)


def send_past_messages(conversation: Conversation, script: Iterable[tuple[int, User, str]]) -> None:
    """Send each (age in minutes, author, text) of script, which is oldest first."""
    for age_minutes, author, text in script:
        message = send_message(
            id=uuid.uuid4(), conversation_id=conversation.id, author_id=author.id, text=text
        )
        sent_at = timezone.now() - timedelta(minutes=age_minutes)
        Message.objects.filter(id=message.id).update(created_at=sent_at)
        Conversation.objects.filter(id=conversation.id).update(last_message_at=sent_at)
