"""The columns that the import reads and the export writes, under the names that Discogs uses."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from ringwear.catalog.discogs.mapping import clean_name
from ringwear.imports.csv_files import cells


@dataclass(frozen=True)
class Column:
    header: str
    field_name: str
    # Takes a non-empty cell and may raise CellError. None for a column that is only exported.
    parse: Callable[[str], Any] | None = str
    # Takes a value other than None.
    format: Callable[[Any], str] = str
    # Removes Discogs' notation before parse. It is not applied to Ringwear's own export.
    clean: Callable[[str], str] = cells.normalize_line_breaks
    aliases: tuple[str, ...] = ()


COLUMNS = [
    Column("Artist", "artist", clean=clean_name),
    Column("Title", "title"),
    Column("Label", "label", clean=cells.clean_labels),
    Column("Catalog#", "catno", cells.parse_catno, clean=cells.clean_catnos),
    Column("Format", "format"),
    Column("Variant", "variant"),
    Column("Released", "year", cells.parse_year, aliases=("Year",)),
    Column("Country", "country"),
    Column("Genres", "genres", cells.parse_genres, cells.format_genres),
    Column("release_id", "release_id", cells.parse_release_id),
    # Dates stay text here, because dates.parse_dates needs the whole column.
    Column("Date Added", "created_at", format=datetime.isoformat),
    Column(
        "Collection Media Condition",
        "media_grade",
        cells.parse_media_grade,
        cells.format_grade,
        aliases=("Media Condition",),
    ),
    Column(
        "Collection Sleeve Condition",
        "sleeve_grade",
        cells.parse_sleeve_grade,
        cells.format_grade,
        aliases=("Sleeve Condition",),
    ),
    Column("Collection Notes", "notes", aliases=("Notes",)),
    Column("Shelf Location", "shelf_location"),
    Column("Purchase Price", "purchase_price", cells.parse_price),
    Column("Purchase Currency", "purchase_currency", cells.parse_currency),
    Column("Value", "value", parse=None),
    Column("Value Currency", "value_currency", parse=None),
    # Its presence identifies Ringwear's own export.
    Column("Ringwear Source", "source", cells.parse_source),
]


def normalize_header(header: str) -> str:
    """Return header in lower case, with only its letters and digits."""
    return re.sub(r"[\W_]", "", header).lower()


def map_columns(header_cells: list[str]) -> list[tuple[int, Column]]:
    """Return the importable columns of a header row, each with the index of its cell."""
    names = [normalize_header(cell) for cell in header_cells]
    indexed_columns = []
    for column in COLUMNS:
        accepted_names = map(normalize_header, (column.header, *column.aliases))
        column_name = next((name for name in accepted_names if name in names), None)
        if column.parse:
            indexed_columns += [
                (index, column) for index, name in enumerate(names) if name == column_name
            ]
    return indexed_columns
