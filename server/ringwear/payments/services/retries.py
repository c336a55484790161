from datetime import datetime, timedelta

from django.utils import timezone

MIN_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(hours=6)
RETRY_DELAY_PER_AGE = 0.05


def calculate_retry_time(created_at: datetime) -> datetime:
    """Return when to call the provider again about a row. The delay grows with the row's age."""
    now = timezone.now()
    delay = (now - created_at) * RETRY_DELAY_PER_AGE
    return now + min(max(delay, MIN_RETRY_DELAY), MAX_RETRY_DELAY)
