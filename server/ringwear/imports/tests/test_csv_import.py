import codecs
import uuid

import pytest

from ringwear.collection.models import Record
from ringwear.imports.csv_files.reader import read_items
from ringwear.imports.models import ImportJob
from ringwear.imports.tests.csv_factories import build_csv, import_csv, upload_csv
from ringwear.imports.tests.factories import get_job, get_skipped_counts

HEADER = b"Artist,Title,release_id\n"
CLEAN_FILE = build_csv({})
EQUIVALENT_FILES = {
    "bom": codecs.BOM_UTF8 + CLEAN_FILE,
    "semicolons": build_csv({}, delimiter=";"),
    "tabs": build_csv({}, delimiter="\t"),
    "title": b"My records, 2021\n\n" + CLEAN_FILE,
    "blank_rows": CLEAN_FILE + b"\r\n,,,\r\n",
    "crlf_in_notes": CLEAN_FILE.replace(b"Signed,\n", b"Signed,\r\n"),
    "header_spelling": CLEAN_FILE.replace(b"release_id", b" Release ID "),
}
REFUSED_FILES = {
    "csv_empty": HEADER,
    "csv_not_utf8": HEADER + "Zoë,Été,7".encode("cp1252"),
    "csv_missing_header": b"Name,Phone\nAda,555\n",
    "csv_duplicate_column": b"Artist,Title,title,release_id\nA,B,C,7\n",
    "csv_wantlist": b"Artist,Title,Rating,release_id,Notes\nA,B,,7,,2021-03-04 10:15:00\n",
    "csv_broken_quoting": HEADER + b'"A"x,B,7\n' * 51,
    "csv_too_many_rows": HEADER + b"A,B,7\n" * 100_001,
    "csv_too_large": b" " * (20 * 1024 * 1024 + 1),
}


def read_fields(content):
    return [item.record_fields for item in read_items(content)]


@pytest.mark.parametrize("name", EQUIVALENT_FILES)
def test_resaved_file_reads_like_the_clean_file(name):
    assert read_fields(EQUIVALENT_FILES[name]) == read_fields(CLEAN_FILE)


def test_columns_are_read_by_name():
    content = b"release_id,Shop,Title,Artist\n7,Corner,B,A\n"

    assert read_fields(content) == [{"artist": "A", "title": "B", "release_id": 7}]


@pytest.mark.parametrize("code", REFUSED_FILES)
def test_unusable_file_is_refused_with_its_cause(client, code):
    response = upload_csv(client, REFUSED_FILES[code])

    assert response.json()["code"] == code
    assert not ImportJob.objects.exists()


@pytest.mark.parametrize(
    ("line", "expected_cause"),
    [
        (b'"A,B,8', "broken_quoting"),
        (b"A,B,C,8", "extra_cells"),
        (b"A,B", "missing_cells"),
        (b"A,,8", "missing_artist_or_title"),
        (b"*,B,8", "missing_artist_or_title"),
    ],
)
def test_bad_row_does_not_affect_the_next(line, expected_cause):
    items = read_items(HEADER + line + b'\n"C",D,9\n')

    assert [(item.row_number, item.cause) for item in items] == [(2, expected_cause), (3, "")]


def test_file_imports_without_a_linked_account(client):
    import_csv(client, build_csv({}, {}, {"release_id": "8", "Format": "CD"}))

    assert Record.objects.get().release_id == 7
    assert get_skipped_counts(client) == {"extra_copy": 1, "not_vinyl": 1}


def test_bad_row_is_reported_with_its_spreadsheet_row_number(client):
    import_csv(client, b"My records\n\n" + build_csv({}, {"release_id": "x"}))

    path = f"/imports/{get_job(client)['id']}/skipped-items?reason=invalid_row"
    [item] = client.get(path).json()["results"]

    assert (item["row_number"], item["cause"]) == (5, "unreadable_release_id")


def test_repeated_upload_returns_the_same_job(client):
    job_id = uuid.uuid4()
    upload_csv(client, CLEAN_FILE, job_id)

    response = upload_csv(client, CLEAN_FILE, job_id)

    assert (response.status_code, response.json()["id"]) == (201, str(job_id))
