"""Converts between the text of a cell and the value of a record field."""

import re
from decimal import Decimal

from django.conf import settings

from ringwear.catalog.discogs import mapping
from ringwear.catalog.discogs.grades import SLEEVE_GRADES_BY_NAME
from ringwear.catalog.models import MAX_RELEASE_ID
from ringwear.collection.models import RecordSource
from ringwear.common.genres import GENRES
from ringwear.common.grades import MediaGrade, SleeveGrade
from ringwear.imports.csv_files.errors import CellError

GENRE_SEPARATOR = "|"
# Includes leading apostrophes, so that escaping is reversible for a text such as `'=1`.
FORMULA_PATTERN = re.compile(r"'*[=+\-@\t\r]")
# Digits with optional thousands separators and a zero fraction: `1,234,567`, `123.0`.
INTEGER_PATTERN = re.compile(r"(\d{1,10}|\d{1,3}(?:[,.'\u2019\s]\d{3}){1,3})(?:[.,]0{1,2})?")
# `123.000` is 123 in one locale and 123000 in another.
AMBIGUOUS_INTEGER_PATTERN = re.compile(r"\d{1,3}[.,]000")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)
PRICE_PATTERN = re.compile(r"\d{1,10}([.,]\d{1,2})?")
# The start of a format segment such as `2xLP, Album` or `12", EP`.
VINYL_SEGMENT_PATTERN = re.compile(
    r'(?:^|\+)\s*(?:\d+\s*x\s*)?(?:LP\b|Vinyl\b|[\d½.]{1,4}["\u201d\u2033])', re.IGNORECASE
)

GRADE_NAMES = {grade.value: name for name, grade in SLEEVE_GRADES_BY_NAME.items()}
GRADES_BY_LOWERCASE_NAME: dict[str, str | None] = {
    **{name.lower(): grade for grade, name in GRADE_NAMES.items()},
    **{grade.lower(): grade for grade in SleeveGrade.values},
    "not graded": None,
}


def escape_formula(text: str) -> str:
    """Prefix an apostrophe to text that a spreadsheet would evaluate."""
    return f"'{text}" if FORMULA_PATTERN.match(text) else text


def unescape_formula(text: str) -> str:
    return text.removeprefix("'") if FORMULA_PATTERN.match(text) else text


def has_vinyl_segment(format_text: str) -> bool:
    """Return whether any segment of format_text is vinyl. An empty format is assumed to be."""
    return not format_text or bool(VINYL_SEGMENT_PATTERN.search(format_text))


def parse_integer(text: str) -> int | None:
    match = INTEGER_PATTERN.fullmatch(text)
    if not match or AMBIGUOUS_INTEGER_PATTERN.fullmatch(text):
        return None
    return int(re.sub(r"\D", "", match[1]))


def parse_release_id(text: str) -> int:
    release_id = parse_integer(text)
    if not release_id or release_id > MAX_RELEASE_ID:
        raise CellError("unreadable_release_id")
    return release_id


def parse_year(text: str) -> int | None:
    number = parse_integer(text)
    year = mapping.parse_year(number)
    # Discogs writes 0 for an unknown year.
    if year is None and number != 0:
        raise CellError("unreadable_year")
    return year


def parse_catno(text: str) -> str:
    # A spreadsheet rounds a long number when it saves it as `6.02557E+11`.
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        raise CellError("rounded_catalog_number")
    return text


def parse_sleeve_grade(text: str) -> str | None:
    name = " ".join(text.lower().split())
    if name not in GRADES_BY_LOWERCASE_NAME:
        raise CellError("unreadable_grade")
    return GRADES_BY_LOWERCASE_NAME[name]


def parse_media_grade(text: str) -> str | None:
    grade = parse_sleeve_grade(text)
    if grade and grade not in MediaGrade:
        raise CellError("unreadable_grade")
    return grade


def format_grade(grade: str) -> str:
    return GRADE_NAMES[grade]


def parse_genres(text: str) -> list[str]:
    names = dict.fromkeys(name.strip() for name in text.split(GENRE_SEPARATOR))
    genres = [name for name in names if name in GENRES]
    if len(genres) < len(names):
        raise CellError("unknown_genre", fallback=genres)
    return genres


def format_genres(genres: list[str]) -> str:
    return f" {GENRE_SEPARATOR} ".join(genres)


def parse_price(text: str) -> Decimal:
    if not PRICE_PATTERN.fullmatch(text):
        raise CellError("unreadable_price")
    return Decimal(text.replace(",", "."))


def parse_currency(text: str) -> str:
    if text.upper() != settings.CURRENCY_CODE:
        raise CellError("other_currency")
    return text.upper()


def parse_source(text: str) -> str:
    return text.lower() if text.lower() in RecordSource else RecordSource.IMPORT.value


def clean_labels(text: str) -> str:
    """Remove the suffixes and repetitions from Discogs' comma-separated labels."""
    return mapping.join_distinct(mapping.clean_name(text).split(", "))


def clean_catnos(text: str) -> str:
    return mapping.join_distinct(map(mapping.clean_catno, text.split(", ")))


def normalize_line_breaks(text: str) -> str:
    return re.sub(r"\r\n?", "\n", text)
