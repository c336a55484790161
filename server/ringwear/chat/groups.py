"""The channel-layer groups through which any process reaches open sockets."""

from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import channel_layers
from django.db import transaction


def get_conversation_group(conversation_id: UUID) -> str:
    return f"conversation.{conversation_id}"


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


async def send_to_group(group: str, event: dict[str, Any]) -> None:
    await channel_layers["default"].group_send(group, event)


def send_on_commit(group: str, event: dict[str, Any]) -> None:
    """Delivery is at most once: a Redis failure is logged and leaves the commit in place."""
    transaction.on_commit(lambda: async_to_sync(send_to_group)(group, event), robust=True)
