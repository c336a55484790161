"""The one rate limit over every Discogs call of every process, kept in Redis.

All calls share DISCOGS_REQUESTS_PER_MINUTE. Imports and background work together may spend all but
INTERACTIVE_RESERVE of it. Imports go first: each attempt by an import, granted or not, pauses
background work until shortly after the import's next attempt is due, so background work gets only
what imports leave. A 429 from Discogs pauses every priority.
"""

import time
from enum import Enum, auto
from typing import cast

from django.conf import settings
from limits import RateLimitItemPerMinute

from ringwear.catalog.discogs.errors import BudgetExhaustedError
from ringwear.common.rate_limits import get_rate_limiter
from ringwear.common.redis_client import get_redis

INTERACTIVE_RESERVE = 12
# Covers the time in which an import stores one page and asks for the next.
IMPORT_PRECEDENCE_SECONDS = 5


class Priority(Enum):
    INTERACTIVE = auto()
    IMPORT = auto()
    BACKGROUND = auto()


def spend_request(priority: Priority) -> None:
    """Count one request against the budget, or raise BudgetExhaustedError."""
    retry_after = get_pause_seconds(priority) or hit_limits(priority)
    if priority is Priority.IMPORT:
        pause_priority(Priority.BACKGROUND, retry_after + IMPORT_PRECEDENCE_SECONDS)
    if retry_after:
        raise BudgetExhaustedError(retry_after)


def pause_all_priorities(seconds: float) -> None:
    for priority in Priority:
        pause_priority(priority, seconds)


def hit_limits(priority: Priority) -> float:
    """Take a slot in each limit on priority and return 0, or return the seconds until one frees."""
    total_count = settings.DISCOGS_REQUESTS_PER_MINUTE
    request_counts = {"discogs": total_count}
    if priority is not Priority.INTERACTIVE:
        shared_count = max(1, total_count - INTERACTIVE_RESERVE)
        request_counts = {"discogs_shared": shared_count, **request_counts}
    limiter = get_rate_limiter()
    # Testing first keeps a refusal by one limit from using up a slot of the other.
    for is_allowed in (limiter.test, limiter.hit):
        for name, request_count in request_counts.items():
            limit = RateLimitItemPerMinute(request_count)
            if not is_allowed(limit, settings.REDIS_KEY_PREFIX, name):
                window = limiter.get_window_stats(limit, settings.REDIS_KEY_PREFIX, name)
                return max(1, window.reset_time - time.time())
    return 0


def pause_priority(priority: Priority, seconds: float) -> None:
    """Refuse requests of priority for seconds, unless a longer pause is in force."""
    if seconds > get_pause_seconds(priority):
        get_redis().set(get_pause_key(priority), time.time() + seconds, ex=int(seconds) + 1)


def get_pause_seconds(priority: Priority) -> float:
    paused_until = cast(bytes | None, get_redis().get(get_pause_key(priority)))
    return max(0, float(paused_until or 0) - time.time())


def get_pause_key(priority: Priority) -> str:
    return f"{settings.REDIS_KEY_PREFIX}:discogs_paused_until:{priority.name}"
