"""The listening streak. It is derived at each read, so no write or midnight task maintains it."""

from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from django.utils import timezone

from ringwear.collection.selectors import get_logged_spins
from ringwear.collection.utc_offsets import MIN_UTC_OFFSET

ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class Streak:
    days: int
    last_spin_date: date | None


def get_streak(owner_id: UUID) -> Streak:
    """Return the streak of owner_id on the owner's current day, whoever asks."""
    dates = get_logged_spins(owner_id).values_list("local_date", flat=True)
    descending_dates = list(dates.distinct().order_by("-local_date"))
    if not descending_dates:
        return Streak(days=0, last_spin_date=None)
    last_spin_date = descending_dates[0]
    is_ended = get_owner_date(owner_id) - last_spin_date > ONE_DAY
    days = 0 if is_ended else count_consecutive_days(descending_dates)
    return Streak(days=days, last_spin_date=last_spin_date)


def count_consecutive_days(descending_dates: list[date]) -> int:
    """Return the length of the run at the start of descending_dates, which are distinct."""
    for index, local_date in enumerate(descending_dates):
        if (descending_dates[0] - local_date).days != index:
            return index
    return len(descending_dates)


def get_owner_date(owner_id: UUID) -> date:
    """Return today's date at the UTC offset of the owner's latest spin.

    Without an offset it is the date of the westernmost zone, so that no streak ends early.
    """
    offsets = get_logged_spins(owner_id).values_list("utc_offset_minutes", flat=True)
    offset_minutes = offsets.order_by("-played_at").first()
    offset = MIN_UTC_OFFSET if offset_minutes is None else timedelta(minutes=offset_minutes)
    return (timezone.now() + offset).date()
