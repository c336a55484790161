import uuid

import factory

from ringwear.accounts.tests.factories import UserFactory
from ringwear.chat.models import Message, Room
from ringwear.chat.services.messages import send_message
from ringwear.chat.services.rooms import join_room
from ringwear.chat.services.threads import open_thread


class RoomFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Room

    name = factory.Sequence(lambda index: f"Room {index}")
    topic = "Records and the people who made them."
    genres = ["Jazz"]


class MessageFactory(factory.django.DjangoModelFactory):
    """A message that takes the next number of its conversation, without a broadcast."""

    class Meta:
        model = Message

    conversation = factory.SubFactory(RoomFactory)
    author = factory.SubFactory(UserFactory)
    text = "Which pressing is that?"
    number = factory.LazyAttribute(lambda message: allocate_number(message.conversation))
    version = factory.SelfAttribute("number")


def allocate_number(conversation):
    conversation.refresh_from_db()
    conversation.last_number += 1
    conversation.save()
    return conversation.last_number


def create_room_with(*members):
    room = RoomFactory()
    for member in members:
        join_room(room_id=room.id, user_id=member.id)
    return room


def create_thread(listing, buyer):
    return open_thread(listing_id=listing.id, user_id=buyer.id, counterparty_id=listing.seller_id)


def send_text(conversation, author, text="Hello"):
    return send_message(
        id=uuid.uuid4(), conversation_id=conversation.id, author_id=author.id, text=text
    )
