"""Turns a Discogs or Ringwear CSV export into import items."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import Any

from ringwear.collection.models import MAX_NOTES_LENGTH, Record
from ringwear.imports.csv_files.cells import has_vinyl_segment, unescape_formula
from ringwear.imports.csv_files.columns import Column
from ringwear.imports.csv_files.dates import parse_dates
from ringwear.imports.csv_files.errors import CellError
from ringwear.imports.csv_files.table import REQUIRED_FIELD_NAMES, Row, Table, read_table
from ringwear.imports.items import ImportItem

MAX_LENGTHS: dict[str, int | None] = {
    **{model_field.name: model_field.max_length for model_field in Record._meta.fields},
    "notes": MAX_NOTES_LENGTH,
}


@dataclass
class ParsedRow:
    row: Row
    fields: dict[str, Any] = field(default_factory=dict)
    # What is wrong with each cell that was not read in full, by field name.
    causes: dict[str, str] = field(default_factory=dict)


def read_items(content: bytes) -> list[ImportItem]:
    """Return one item for each data row of content, or raise a CsvFileError."""
    table = read_table(content)
    is_own_export = any(column.field_name == "source" for _, column in table.columns)
    parsed_rows = [parse_row(row, table, is_own_export=is_own_export) for row in table.rows]
    dated_rows = [parsed for parsed in parsed_rows if "created_at" in parsed.fields]
    dates = parse_dates([parsed.fields.pop("created_at") for parsed in dated_rows])
    for parsed, possible_dates in zip(dated_rows, dates, strict=True):
        set_date(parsed, possible_dates)
    return [build_item(parsed, table, is_own_export=is_own_export) for parsed in parsed_rows]


def parse_row(row: Row, table: Table, *, is_own_export: bool) -> ParsedRow:
    parsed = ParsedRow(row)
    for index, column in table.columns:
        text = row.cells[index].strip() if index < len(row.cells) else ""
        if not text:
            continue
        try:
            value = parse_cell(
                unescape_formula(text) if is_own_export else column.clean(text), column
            )
        except CellError as error:
            parsed.causes[column.field_name] = error.cause
            value = error.fallback
        if value is not None:
            parsed.fields[column.field_name] = value
    # The import stores every price in the deployment's currency, so it drops one in another.
    parsed.fields.pop("purchase_currency", None)
    if "purchase_currency" in parsed.causes:
        parsed.fields.pop("purchase_price", None)
    return parsed


def parse_cell(text: str, column: Column) -> Any:
    value = column.parse(text) if column.parse else None
    max_length = MAX_LENGTHS.get(column.field_name)
    if isinstance(value, str) and max_length and len(value) > max_length:
        raise CellError("text_too_long", fallback=value[:max_length])
    return value


def set_date(parsed: ParsedRow, possible_dates: set[datetime]) -> None:
    if len(possible_dates) == 1:
        # As text, because the JSON encoder of staged items drops microseconds from a datetime.
        parsed.fields["created_at"] = possible_dates.pop().isoformat()
    else:
        date_cause = "ambiguous_date" if possible_dates else "unreadable_date"
        parsed.causes = {"created_at": date_cause, **parsed.causes}


def build_item(parsed: ParsedRow, table: Table, *, is_own_export: bool) -> ImportItem:
    invalid_cause = find_invalid_cause(parsed, table)
    return ImportItem(
        key=str(parsed.row.number),
        row_number=parsed.row.number,
        record_fields=parsed.fields,
        is_vinyl=is_own_export or has_vinyl_segment(parsed.fields.get("format", "")),
        adds_extra_copy=is_own_export,
        is_invalid=invalid_cause is not None,
        cause=invalid_cause or next(iter(parsed.causes.values()), ""),
    )


def find_invalid_cause(parsed: ParsedRow, table: Table) -> str | None:
    """Return why the row cannot become a record, or None if it can."""
    cells = parsed.row.cells
    if parsed.row.is_malformed:
        return "broken_quoting"
    if any(map(str.strip, cells[table.header_cell_count :])):
        return "extra_cells"
    absent_field_names = {
        column.field_name for index, column in table.columns if index >= len(cells)
    }
    if absent_field_names & REQUIRED_FIELD_NAMES:
        return "missing_cells"
    if not (parsed.fields.get("artist") and parsed.fields.get("title")):
        return "missing_artist_or_title"
    return parsed.causes.get("release_id")
