import csv
import io
import uuid

from django.core.files.uploadedfile import SimpleUploadedFile

from ringwear.imports.csv_files.reader import read_items
from ringwear.imports.services.worker import import_pages

DEFAULT_CELLS = {
    "Catalog#": "LN-104",
    "Artist": "Ada Marlowe",
    "Title": "Blue Hours",
    "Label": "Lantern",
    "Format": "LP, Album",
    "Rating": "",
    "Released": "1974",
    "release_id": "7",
    "CollectionFolder": "Uncategorized",
    "Date Added": "2021-03-04 10:15:00",
    "Collection Media Condition": "Very Good Plus (VG+)",
    "Collection Sleeve Condition": "No Cover",
    "Collection Notes": "Signed,\nwith insert",
}


def build_csv(*rows, delimiter=","):
    """Return a Discogs export. Each of rows overrides some of DEFAULT_CELLS."""
    output = io.StringIO()
    writer = csv.DictWriter(output, DEFAULT_CELLS, delimiter=delimiter)
    writer.writeheader()
    writer.writerows(DEFAULT_CELLS | row for row in rows)
    return output.getvalue().encode()


def read_item(cells):
    [item] = read_items(build_csv(cells))
    return item


def upload_csv(client, content, job_id=None):
    form = {"id": job_id or uuid.uuid4(), "file": SimpleUploadedFile("records.csv", content)}
    return client.post("/imports", form, format="multipart")


def import_csv(client, content):
    import_pages(upload_csv(client, content).json()["id"])
