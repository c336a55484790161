"""Moving-window rate limits that every process shares through Redis."""

import time
from functools import cache

import limits
from django.conf import settings
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter
from rest_framework.exceptions import Throttled


@cache
def get_rate_limiter() -> MovingWindowRateLimiter:
    return MovingWindowRateLimiter(RedisStorage(settings.REDIS_URL))


def enforce_rate_limit(rate: str, *, action: str, subject: object) -> None:
    """Count one action by subject, or raise Throttled if that exceeds rate, such as "5/hour"."""
    limit = limits.parse(rate)
    identifiers = (settings.REDIS_KEY_PREFIX, action, str(subject))
    limiter = get_rate_limiter()
    if not limiter.hit(limit, *identifiers):
        raise Throttled(wait=limiter.get_window_stats(limit, *identifiers).reset_time - time.time())
