"""Attributes the difference between two states of a collection to its causes."""

from collections.abc import Iterable
from decimal import Decimal
from typing import NamedTuple

CHANGE_FIELD_NAMES = [
    "price_change",
    "added_change",
    "removed_change",
    "regraded_change",
    "coverage_change",
]


class RecordState(NamedTuple):
    release_id: int | None
    media_grade: str | None
    # In minor units.
    value: int | None


class RecordChange(NamedTuple):
    """A state is None while the record is not in the collection."""

    record_id: str
    previous: RecordState | None
    current: RecordState | None


def classify_change(previous: RecordState | None, current: RecordState | None) -> str:
    """Return the element of CHANGE_FIELD_NAMES that explains the difference of one record."""
    if previous is None:
        return "added_change"
    if current is None:
        return "removed_change"
    if (previous.release_id, previous.media_grade) != (current.release_id, current.media_grade):
        return "regraded_change"
    if previous.value is None or current.value is None:
        return "coverage_change"
    return "price_change"


def calculate_snapshot_amounts(
    previous_total: Decimal, changes: Iterable[RecordChange]
) -> dict[str, Decimal]:
    """Return each of CHANGE_FIELD_NAMES, and the total_value to which they bring previous_total."""
    minor_units = dict.fromkeys(CHANGE_FIELD_NAMES, 0)
    for _, previous, current in changes:
        minor_units[classify_change(previous, current)] += get_value(current) - get_value(previous)
    amounts = {name: Decimal(amount).scaleb(-2) for name, amount in minor_units.items()}
    return {"total_value": previous_total + sum(amounts.values()), **amounts}


def get_value(state: RecordState | None) -> int:
    return (state.value or 0) if state else 0
