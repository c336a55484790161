"""Attributes the difference between two states of a collection to its causes."""

from collections.abc import Mapping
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
    previous_states: Mapping[str, RecordState], current_states: Mapping[str, RecordState]
) -> dict[str, Decimal]:
    """Return total_value and each of CHANGE_FIELD_NAMES. Both mappings are keyed by record id."""
    amounts = dict.fromkeys(CHANGE_FIELD_NAMES, 0)
    for record_id in previous_states.keys() | current_states.keys():
        previous, current = previous_states.get(record_id), current_states.get(record_id)
        if previous != current:
            amounts[classify_change(previous, current)] += get_value(current) - get_value(previous)
    amounts["total_value"] = sum(map(get_value, current_states.values()))
    return {name: Decimal(amount).scaleb(-2) for name, amount in amounts.items()}


def get_value(state: RecordState | None) -> int:
    return (state.value or 0) if state else 0
