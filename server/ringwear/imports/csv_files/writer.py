"""Writes a user's collection as a CSV file that reader.read_items restores."""

import csv
import io
from typing import Any
from uuid import UUID

from django.db.models import F

from ringwear.imports.csv_files.cells import escape_formula
from ringwear.imports.csv_files.columns import COLUMNS, Column
from ringwear.valuations.selectors.collection_value import get_records_with_value


def export_collection(owner_id: UUID) -> bytes:
    """Return the owner's records, oldest first, with the BOM that Excel needs to read UTF-8."""
    records = (
        get_records_with_value(owner_id)
        .annotate(value_currency=F("release__valuation__currency"))
        .order_by("created_at", "id")
        .values_list(*(column.field_name for column in COLUMNS))
    )
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(column.header for column in COLUMNS)
    writer.writerows(map(format_cell, COLUMNS, values) for values in records)
    return output.getvalue().encode("utf-8-sig")


def format_cell(column: Column, value: Any) -> str:
    return "" if value is None else escape_formula(column.format(value))
