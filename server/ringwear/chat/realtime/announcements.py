"""Presence events, limited to one per conversation and ANNOUNCEMENT_INTERVAL_MS."""

import asyncio
import json
from uuid import UUID

from ringwear.chat import presence
from ringwear.chat.groups import get_conversation_group, send_to_group
from ringwear.chat.realtime.threadpool import run_in_thread

# The event loop holds only weak references to tasks, and these outlive their sockets.
pending_announcements: set[asyncio.Task[None]] = set()


async def schedule_announcement(conversation_id: UUID) -> None:
    if await run_in_thread(presence.claim_announcement, conversation_id):
        task = asyncio.create_task(announce_after_interval(conversation_id))
        pending_announcements.add(task)
        task.add_done_callback(pending_announcements.discard)


async def announce_after_interval(conversation_id: UUID) -> None:
    """Count once the claim has expired, which covers every change whose own claim was refused."""
    await asyncio.sleep(presence.ANNOUNCEMENT_INTERVAL_MS / 1000)
    here_count = await run_in_thread(presence.count_present_users, conversation_id)
    frame = {"type": "presence", "conversation_id": str(conversation_id), "here_count": here_count}
    event = {"type": "forward.frame", "frame": json.dumps(frame), "excluded_user_ids": []}
    await send_to_group(get_conversation_group(conversation_id), event)
