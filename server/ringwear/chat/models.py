import uuid

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone

from ringwear.accounts.models import User
from ringwear.market.models.listings import Listing

MAX_MESSAGE_LENGTH = 2000
MAX_ROOM_NAME_LENGTH = 60
MAX_ROOM_TOPIC_LENGTH = 200


class Conversation(models.Model):
    """What rooms and threads share. Every write to its members or messages locks this row."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # Each message and each removal takes the next number.
    last_number = models.PositiveIntegerField(default=0)
    last_message_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(default=timezone.now)


class Room(Conversation):
    name = models.CharField(max_length=MAX_ROOM_NAME_LENGTH)
    topic = models.CharField(max_length=MAX_ROOM_TOPIC_LENGTH)
    genres = ArrayField(models.CharField(max_length=40), default=list)
    member_count = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [models.UniqueConstraint(Lower("name"), name="room_name_unique")]


class Thread(Conversation):
    """The private conversation between a listing's seller and one other user."""

    listing = models.ForeignKey(Listing, models.CASCADE, related_name="+", db_index=False)
    buyer = models.ForeignKey(User, models.CASCADE, related_name="+")

    class Meta:
        constraints = [models.UniqueConstraint(name="thread_unique", fields=["listing", "buyer"])]


class Membership(models.Model):
    conversation = models.ForeignKey(
        Conversation, models.CASCADE, related_name="memberships", db_index=False
    )
    user = models.ForeignKey(User, models.CASCADE, related_name="chat_memberships")
    # Only threads count unread messages.
    last_read_number = models.PositiveIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="membership_unique", fields=["conversation", "user"])
        ]


class Message(models.Model):
    # The sender generates it, which makes a repeated send harmless.
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    conversation = models.ForeignKey(
        Conversation, models.CASCADE, related_name="messages", db_index=False
    )
    author = models.ForeignKey(User, models.CASCADE, related_name="+")
    number = models.PositiveIntegerField()
    # The number of its latest change: `number` at first, then the number of its removal.
    version = models.PositiveIntegerField()
    # Empty once removed.
    text = models.CharField(max_length=MAX_MESSAGE_LENGTH)
    is_removed = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="message_number", fields=["conversation", "number"]),
            models.UniqueConstraint(name="message_version", fields=["conversation", "version"]),
        ]
