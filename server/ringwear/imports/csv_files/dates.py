"""Reads a column of dates, taking the order of day, month and year from the column as a whole."""

import calendar
import re
from collections.abc import Sequence
from datetime import UTC, datetime, time

from django.utils import timezone

from ringwear.collection.utc_offsets import MAX_UTC_OFFSET

FIELD_ORDERS = ("dmy", "mdy", "ymd")
EARLIEST_DATE = datetime(1900, 1, 1, tzinfo=UTC)
# Noon UTC falls on the same calendar day in nearly every time zone.
DEFAULT_TIME = time(12)
MONTHS_BY_NAME = {
    name.lower(): number
    for names in (calendar.month_name, calendar.month_abbr)
    for number, name in enumerate(names)
}
DATE_PATTERN = re.compile(
    r"(\w{1,9})[-/.,\s]{1,3}(\w{1,9})[-/.,\s]{1,3}(\d{1,4})"
    r"(?:[,\s]{1,3}(\d\d?):(\d\d)(?::(\d\d))?\s?([ap]m)?)?"
)
ISO_DATE_TIME_PATTERN = re.compile(r"\d{4}-\d\d-\d\d[T ]\d\d:")


def parse_dates(texts: Sequence[str]) -> list[set[datetime]]:
    """Return the possible values of each text: none if unreadable, several if ambiguous."""
    # A date without an offset is read as UTC, and may have been written in a zone ahead of it.
    latest_date = timezone.now() + MAX_UTC_OFFSET
    candidates = [
        {
            order: value
            for order, value in parse_candidates(text).items()
            if value and EARLIEST_DATE <= value <= latest_date
        }
        for text in texts
    ]
    # A column that mixes orders has none in common, and then each date stands alone.
    common_orders = set(FIELD_ORDERS).intersection(*filter(None, candidates)) or FIELD_ORDERS
    return [{values[order] for order in common_orders if order in values} for values in candidates]


def parse_candidates(text: str) -> dict[str, datetime | None]:
    """Return the value of text under each field order."""
    if ISO_DATE_TIME_PATTERN.match(text) and (value := parse_iso_date(text)):
        return dict.fromkeys(FIELD_ORDERS, value)
    match = DATE_PATTERN.fullmatch(text.lower())
    return {order: build_date(match, order) for order in FIELD_ORDERS} if match else {}


def parse_iso_date(text: str) -> datetime | None:
    try:
        value = datetime.fromisoformat(text)
    except ValueError:
        return None
    return value if value.tzinfo else value.replace(tzinfo=UTC)


def build_date(match: re.Match[str], order: str) -> datetime | None:
    year, month, day = (match[order.index(letter) + 1] for letter in "ymd")
    if len(year) not in (2, 4):
        return None
    try:
        full_year = int(year) + (2000 if len(year) == 2 else 0)
        date = datetime(full_year, MONTHS_BY_NAME.get(month) or int(month), int(day), tzinfo=UTC)
        return datetime.combine(date, build_time(*match.groups()[3:]), UTC)
    except ValueError:
        return None


def build_time(hour: str | None, minute: str, second: str | None, period: str | None) -> time:
    if hour is None:
        return DEFAULT_TIME
    full_hour = int(hour) % 12 + (12 if period == "pm" else 0) if period else int(hour)
    return time(full_hour, int(minute), int(second or 0))
