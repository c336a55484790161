"""Who is in a conversation now: a Redis sorted set of user ids, scored by their expiry time."""

import time
from typing import cast
from uuid import UUID

from django.conf import settings

from ringwear.common.redis_client import get_redis

# Sockets renew their entries well within this time. Those of a dead process expire.
PRESENCE_LIFETIME_SECONDS = 50
ANNOUNCEMENT_INTERVAL_MS = 1000


def get_presence_key(conversation_id: UUID) -> str:
    return f"{settings.REDIS_KEY_PREFIX}:presence:{conversation_id}"


def mark_present(conversation_id: UUID, user_id: UUID) -> bool:
    """Add or renew user_id and drop expired entries. Return whether the set of users changed."""
    key = get_presence_key(conversation_id)
    now = time.time()
    pipeline = get_redis().pipeline()
    pipeline.zremrangebyscore(key, 0, now)
    pipeline.zadd(key, {str(user_id): now + PRESENCE_LIFETIME_SECONDS})
    pipeline.expire(key, PRESENCE_LIFETIME_SECONDS)
    expired_count, added_count, _ = pipeline.execute()
    return bool(expired_count or added_count)


def mark_absent(conversation_id: UUID, user_id: UUID) -> None:
    get_redis().zrem(get_presence_key(conversation_id), str(user_id))


def count_present_users(conversation_id: UUID) -> int:
    return cast(int, get_redis().zcount(get_presence_key(conversation_id), time.time(), "+inf"))


def get_present_user_ids(conversation_id: UUID) -> list[UUID]:
    user_ids = get_redis().zrangebyscore(get_presence_key(conversation_id), time.time(), "+inf")
    return [UUID(user_id.decode()) for user_id in cast(list[bytes], user_ids)]


def claim_announcement(conversation_id: UUID) -> bool:
    """Return True to one caller, across all processes, per ANNOUNCEMENT_INTERVAL_MS."""
    key = f"{get_presence_key(conversation_id)}:announcement"
    return bool(get_redis().set(key, 1, nx=True, px=ANNOUNCEMENT_INTERVAL_MS))
