"""Splits an uploaded file into its header and its numbered rows."""

import csv
import io
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from ringwear.imports.csv_files import errors
from ringwear.imports.csv_files.columns import Column, map_columns, normalize_header

MAX_ROW_COUNT = 100_000
MAX_HEADER_ROW_NUMBER = 30
MAX_MALFORMED_ROW_COUNT = 50
DELIMITERS = ",;\t|"
REQUIRED_FIELD_NAMES = {"artist", "title", "release_id"}


@dataclass(frozen=True)
class Row:
    # As a spreadsheet numbers it: blank rows count, and line breaks inside a cell do not.
    number: int
    cells: list[str]
    is_malformed: bool = False


@dataclass(frozen=True)
class Table:
    # Each column with the index of its cell.
    columns: list[tuple[int, Column]]
    header_cell_count: int
    rows: list[Row]


def read_table(content: bytes) -> Table:
    """Return the table in content, or raise a CsvFileError."""
    lines = decode_lines(content)
    header, rows = find_header(lines)
    if is_wantlist(header):
        raise errors.WantlistError
    columns = map_columns(header)
    if len({column.field_name for _, column in columns}) < len(columns):
        raise errors.DuplicateColumnError
    data_rows = list(islice((row for row in rows if row.cells != header), MAX_ROW_COUNT + 1))
    if len(data_rows) > MAX_ROW_COUNT:
        raise errors.TooManyRowsError
    if not data_rows:
        raise errors.NoRowsError
    return Table(columns, len(header), data_rows)


def decode_lines(content: bytes) -> list[str]:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise errors.EncodingError from error
    # PostgreSQL cannot store NUL, and no UTF-8 CSV file contains it.
    if "\x00" in text:
        raise errors.EncodingError
    if not text.strip():
        raise errors.NoRowsError
    return io.StringIO(text, newline="").readlines()


def find_header(lines: list[str]) -> tuple[list[str], Iterator[Row]]:
    """Return the first row that names the required columns, and the rows after it."""
    for delimiter in DELIMITERS:
        rows = read_rows(lines, delimiter)
        for row in islice(rows, MAX_HEADER_ROW_NUMBER):
            if {column.field_name for _, column in map_columns(row.cells)} >= REQUIRED_FIELD_NAMES:
                return row.cells, rows
    raise errors.MissingHeaderError


def read_rows(lines: list[str], delimiter: str) -> Iterator[Row]:
    """Yield the non-blank rows. Reading resumes on the line after the start of a malformed row."""
    row_number = line_index = 0
    for _ in range(MAX_MALFORMED_ROW_COUNT + 1):
        first_line_index = line_index
        remaining_lines = islice(lines, first_line_index, None)
        reader = csv.reader(
            remaining_lines, delimiter=delimiter, skipinitialspace=True, strict=True
        )
        try:
            for cells in reader:
                row_number += 1
                line_index = first_line_index + reader.line_num
                if any(map(str.strip, cells)):
                    yield Row(row_number, cells)
        except csv.Error:
            row_number += 1
            line_index += 1
            yield Row(row_number, [], is_malformed=True)
        else:
            return
    raise errors.QuotingError


def is_wantlist(header: list[str]) -> bool:
    """A wantlist has Rating and Notes, but neither CollectionFolder nor a collection field."""
    names = {normalize_header(cell) for cell in header}
    return {"rating", "notes"} <= names and not any(name.startswith("collection") for name in names)
