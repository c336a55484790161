import asyncio
import json
import time
from contextlib import suppress
from enum import IntEnum
from typing import Any
from uuid import UUID

from channels.consumer import get_handler_name
from channels.generic.websocket import AsyncWebsocketConsumer
from rest_framework.exceptions import APIException, ParseError

from ringwear.chat import presence
from ringwear.chat.errors import JoinLimitError
from ringwear.chat.groups import get_conversation_group, get_user_group
from ringwear.chat.realtime import actions
from ringwear.chat.realtime.announcements import schedule_announcement
from ringwear.chat.realtime.threadpool import run_in_thread

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 20
# Fits the longest message when JSON escapes each character as a surrogate pair.
MAX_FRAME_LENGTH = 32 * 1024
MAX_JOINED_COUNT = 10


class CloseCode(IntEnum):
    MALFORMED_FRAME = 4400
    UNAUTHENTICATED = 4401
    ACCESS_CHANGED = 4403


class ChatConsumer(AsyncWebsocketConsumer):
    """One socket. serializers/events.py describes its frames."""

    def __init__(self) -> None:
        super().__init__()
        self.caller: actions.Caller | None = None
        self.conversation_ids: set[UUID] = set()
        self.is_closed = False
        self.is_authenticated = asyncio.Event()
        self.monitor_task: asyncio.Task[None] | None = None

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            await super().__call__(scope, receive, send)
        finally:
            await self.release_resources()

    async def dispatch(self, message: dict[str, Any]) -> None:
        # The base method switches to a thread to close database connections, once per recipient of
        # a broadcast. run_in_thread closes them wherever they are used.
        if not self.is_closed or message["type"] == "websocket.disconnect":
            await getattr(self, get_handler_name(message))(message)

    async def connect(self) -> None:
        await self.accept()
        self.monitor_task = asyncio.create_task(self.monitor_access())

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        event = decode_frame(text_data)
        if event is None:
            await self.close_with_code(CloseCode.MALFORMED_FRAME)
        elif self.caller is None:
            await self.authenticate_socket(event)
        else:
            try:
                await self.handle_event(self.caller, actions.parse_event(event))
            except APIException as error:
                message_id = event.get("id") if isinstance(event.get("id"), str) else None
                await self.send_event(
                    {"type": "error", "code": error.default_code, "message_id": message_id}
                )

    async def authenticate_socket(self, event: dict[str, Any]) -> None:
        try:
            token = actions.parse_event(event).get("token", "")
            self.caller = await run_in_thread(actions.authenticate_caller, token)
        except APIException:
            await self.close_with_code(CloseCode.UNAUTHENTICATED)
            return
        await self.channel_layer.group_add(get_user_group(self.caller.user_id), self.channel_name)
        self.is_authenticated.set()

    async def handle_event(self, caller: actions.Caller, event: dict[str, Any]) -> None:
        match event.pop("type"):
            case "join":
                await self.join_conversation(caller, **event)
            case "leave":
                await self.leave_conversation(caller, **event)
            case "message":
                await self.send_frame(await run_in_thread(actions.save_message, caller, **event))
            case _:
                raise ParseError("The socket is already authenticated.")

    async def join_conversation(self, caller: actions.Caller, conversation_id: UUID) -> None:
        if len(self.conversation_ids | {conversation_id}) > MAX_JOINED_COUNT:
            raise JoinLimitError
        await run_in_thread(actions.authorize_join, caller, conversation_id)
        self.conversation_ids.add(conversation_id)
        # Subscribing before last_number is read leaves no number between the two.
        group = get_conversation_group(conversation_id)
        await self.channel_layer.group_add(group, self.channel_name)
        await renew_presence(conversation_id, caller.user_id)
        await self.send_event(await run_in_thread(actions.build_joined_event, conversation_id))

    async def leave_conversation(self, caller: actions.Caller, conversation_id: UUID) -> None:
        if conversation_id not in self.conversation_ids:
            return
        self.conversation_ids.remove(conversation_id)
        group = get_conversation_group(conversation_id)
        await self.channel_layer.group_discard(group, self.channel_name)
        await run_in_thread(presence.mark_absent, conversation_id, caller.user_id)
        await schedule_announcement(conversation_id)

    async def forward_frame(self, event: dict[str, Any]) -> None:
        if self.caller and str(self.caller.user_id) not in event["excluded_user_ids"]:
            await self.send_frame(event["frame"])

    async def close_socket(self, event: dict[str, Any]) -> None:
        await self.close_with_code(CloseCode.ACCESS_CHANGED)

    async def monitor_access(self) -> None:
        """Close the socket when its token is late or expires, it loses access, or a check fails."""
        close_code = CloseCode.UNAUTHENTICATED
        try:
            await asyncio.wait_for(self.is_authenticated.wait(), AUTHENTICATION_TIMEOUT_SECONDS)
            assert self.caller is not None
            async with asyncio.timeout(self.caller.expires_at - time.time()):
                await self.send_heartbeats(self.caller)
            close_code = CloseCode.ACCESS_CHANGED
        except TimeoutError:
            pass
        finally:
            await self.close_with_code(close_code)

    async def send_heartbeats(self, caller: actions.Caller) -> None:
        """Return once caller has lost access, which covers a `close.socket` that Redis lost."""
        while True:
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
            conversation_ids = list(self.conversation_ids)
            if not await run_in_thread(actions.has_access, caller, conversation_ids):
                return
            for conversation_id in conversation_ids:
                await renew_presence(conversation_id, caller.user_id)
            await self.send_event({"type": "heartbeat"})

    async def send_event(self, event: dict[str, Any]) -> None:
        await self.send_frame(json.dumps(event))

    async def send_frame(self, frame: str) -> None:
        if not self.is_closed:
            # ASGI servers raise OSError when the peer has gone. Its disconnect event follows.
            with suppress(OSError):
                await self.send(frame)

    async def close_with_code(self, code: CloseCode) -> None:
        if not self.is_closed:
            self.is_closed = True
            await self.close(code)

    async def release_resources(self) -> None:
        self.is_closed = True
        if self.monitor_task:
            self.monitor_task.cancel()
        if self.caller:
            group = get_user_group(self.caller.user_id)
            await self.channel_layer.group_discard(group, self.channel_name)
            for conversation_id in list(self.conversation_ids):
                await self.leave_conversation(self.caller, conversation_id)


def decode_frame(text: str | None) -> dict[str, Any] | None:
    """Return None unless text is a JSON object of at most MAX_FRAME_LENGTH characters."""
    if text is None or len(text) > MAX_FRAME_LENGTH:
        return None
    try:
        event = json.loads(text)
    except (ValueError, RecursionError):
        return None
    return event if isinstance(event, dict) else None


async def renew_presence(conversation_id: UUID, user_id: UUID) -> None:
    if await run_in_thread(presence.mark_present, conversation_id, user_id):
        await schedule_announcement(conversation_id)
