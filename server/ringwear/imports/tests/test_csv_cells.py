import pytest

from ringwear.imports.csv_files.reader import read_items
from ringwear.imports.tests.csv_factories import build_csv, read_item


def read_dates(*texts):
    items = read_items(build_csv(*({"Date Added": text} for text in texts)))
    return [item.record_fields.get("created_at", item.cause) for item in items]


def test_discogs_row_becomes_record_fields():
    assert read_item({}).record_fields == {
        "artist": "Ada Marlowe",
        "title": "Blue Hours",
        "label": "Lantern",
        "catno": "LN-104",
        "format": "LP, Album",
        "year": 1974,
        "release_id": 7,
        "created_at": "2021-03-04T10:15:00+00:00",
        "media_grade": "VG+",
        "sleeve_grade": "None",
        "notes": "Signed,\nwith insert",
    }


def test_discogs_notation_is_removed():
    cells = {"Artist": "Tide (2)", "Label": "Arc (3), Arc (3)", "Catalog#": "none"}

    fields = read_item(cells).record_fields

    assert (fields["artist"], fields["label"], fields["catno"]) == ("Tide", "Arc", "")


@pytest.mark.parametrize("text", ["CD, Album + LP, Comp", '2x12", EP', "Box + 3xLP", "Vinyl", ""])
def test_format_is_vinyl(text):
    assert read_item({"Format": text}).is_vinyl


@pytest.mark.parametrize("text", ['Laserdisc, 12", NTSC', 'Shellac, 10"', "CD, Album"])
def test_format_is_not_vinyl(text):
    assert not read_item({"Format": text}).is_vinyl


@pytest.mark.parametrize("text", ["1234567.0", "1,234,567", "1.234.567", "1 234 567,00"])
def test_spreadsheet_release_id_is_read(text):
    assert read_item({"release_id": text}).record_fields["release_id"] == 1234567


@pytest.mark.parametrize("text", ["1.23E+06", "123.5", "123.000", "-7", "0", "9999999999", "x"])
def test_uncertain_release_id_invalidates_the_row(text):
    item = read_item({"release_id": text})

    assert (item.is_invalid, item.cause) == (True, "unreadable_release_id")


@pytest.mark.parametrize(
    ("header", "text", "field_name", "expected_cause"),
    [
        ("Catalog#", "6.02557E+11", "catno", "rounded_catalog_number"),
        ("Released", "seventies", "year", "unreadable_year"),
        ("Collection Media Condition", "Generic", "media_grade", "unreadable_grade"),
        ("Date Added", "last spring", "created_at", "unreadable_date"),
        ("Date Added", "2999-01-01 00:00:00", "created_at", "unreadable_date"),
    ],
)
def test_unreadable_cell_is_dropped_with_a_warning(header, text, field_name, expected_cause):
    item = read_item({header: text})

    assert (item.is_invalid, item.cause) == (False, expected_cause)
    assert field_name not in item.record_fields


def test_year_zero_is_not_a_warning():
    assert read_item({"Released": "0"}).cause == ""


def test_overlong_text_is_truncated_with_a_warning():
    item = read_item({"Title": "x" * 501})

    assert (item.record_fields["title"], item.cause) == ("x" * 500, "text_too_long")


def test_one_day_first_date_determines_the_column():
    assert read_dates("03/04/2021 10:15", "23/04/2021")[0] == "2021-04-03T10:15:00+00:00"


def test_one_month_first_date_determines_the_column():
    assert read_dates("3/4/21 1:15 PM", "4/23/21")[0] == "2021-03-04T13:15:00+00:00"


def test_date_is_ambiguous_when_no_row_determines_the_order():
    assert read_dates("03/04/2021", "05/06/2021") == ["ambiguous_date"] * 2


def test_date_is_ambiguous_when_rows_contradict_each_other():
    assert read_dates("03/04/2021", "23/04/2021", "04/23/2021")[0] == "ambiguous_date"


@pytest.mark.parametrize("text", ["2021-03-04", "2021/03/04", "4 Mar 2021", "March 4, 2021"])
def test_date_without_a_time_is_noon_utc(text):
    assert read_dates(text) == ["2021-03-04T12:00:00+00:00"]
