"""The range of offsets that time zones have."""

from datetime import timedelta

MIN_UTC_OFFSET = timedelta(hours=-12)
MAX_UTC_OFFSET = timedelta(hours=14)
