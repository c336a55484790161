import uuid

from ringwear.imports.items import ImportItem
from ringwear.imports.services.jobs import start_file_import
from ringwear.imports.services.worker import import_pages


def build_item(row_number, release_id=None, *, fields=None, **attributes):
    record_fields = {"artist": "Ada Marlowe", "title": "Blue Hours", "release_id": release_id}
    return ImportItem(
        key=str(row_number),
        row_number=row_number,
        record_fields=record_fields | (fields or {}),
        **attributes,
    )


def import_items(user, items):
    """Run a whole import of items and return its id."""
    job = start_file_import(owner_id=user.id, job_id=uuid.uuid4(), file_name="a.csv", items=items)
    import_pages(job.id)
    return job.id


def start_import(client, job_id=None):
    return client.post("/imports", {"id": job_id or uuid.uuid4()})


def get_job(client):
    return client.get("/imports").json()["results"][0]


def get_skipped_counts(client):
    return {entry["reason"]: entry["count"] for entry in get_job(client)["skipped_counts"]}
