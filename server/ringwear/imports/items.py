"""What a source hands to an import job. Nothing here depends on where the items come from."""

from dataclasses import dataclass, field
from typing import Any


@dataclass(frozen=True)
class ImportItem:
    """One owned copy, or one row that cannot be read."""

    # Unique within the job: a Discogs instance id or a row number.
    key: str
    # Valid values of Record fields by name, such as artist, title, release_id, media_grade,
    # shelf_location, purchase_price and created_at. An omitted field gets its default.
    record_fields: dict[str, Any] = field(default_factory=dict)
    is_vinyl: bool = True
    # Add the item even when the job has already met a copy of its pressing.
    adds_extra_copy: bool = False
    row_number: int | None = None
    # Skip the item as `invalid_row`.
    is_invalid: bool = False
    # A code for what is wrong with the row. On a valid item it is reported as a warning.
    cause: str = ""


@dataclass(frozen=True)
class ImportPage:
    items: list[ImportItem]
    # The number of items in the whole source.
    total: int
    # The job's last_page once the items are stored. The next read continues after it.
    last_page: int
    is_final: bool
    source_state: dict[str, Any] = field(default_factory=dict)
