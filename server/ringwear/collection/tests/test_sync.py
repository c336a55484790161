import uuid
from functools import partial

import pytest

from ringwear.collection import selectors
from ringwear.collection.models import RecordPhoto
from ringwear.collection.services.records import create_record
from ringwear.collection.tests.factories import GearFactory, RecordFactory, SpinFactory
from ringwear.common.tests.concurrency import run_concurrently
from ringwear.media.tests.factories import MediaFactory


def test_sync_returns_only_rows_changed_after_the_cursor(client, user):
    changed_record, _ = RecordFactory.create_batch(2, owner=user)
    cursor = client.get("/sync").json()["cursor"]
    client.patch(f"/records/{changed_record.id}", {"notes": "Cleaned"})

    records = client.get("/sync", {"cursor": cursor}).json()["records"]

    assert [record["notes"] for record in records] == ["Cleaned"]


def test_sync_omits_rows_of_other_users(client):
    SpinFactory()
    GearFactory()

    expected_page = {"records": [], "gear": [], "spins": [], "cursor": 0, "has_more": False}
    assert client.get("/sync").json() == expected_page


def test_pages_span_records_gear_and_spins(client, user, monkeypatch):
    monkeypatch.setattr(selectors, "SYNC_PAGE_SIZE", 2)
    SpinFactory(owner=user)
    GearFactory(owner=user)

    first_page = client.get("/sync").json()
    last_page = client.get("/sync", {"cursor": first_page["cursor"]}).json()

    assert [
        (len(page["records"]), len(page["spins"]), len(page["gear"]), page["has_more"])
        for page in (first_page, last_page)
    ] == [(1, 1, 0, True), (0, 0, 1, False)]


def test_tombstone_keeps_the_title_and_nothing_private(client, user):
    record = RecordFactory(owner=user, notes="Gift", shelf_location="A3", purchase_price="9.00")
    RecordPhoto.objects.create(record=record, media=MediaFactory(owner=user))
    client.delete(f"/records/{record.id}")

    [tombstone] = client.get("/sync").json()["records"]

    expected_fields = {
        "deleted": True,
        "title": "Blue Hours",
        "notes": "",
        "shelf_location": "",
        "purchase_price": None,
        "photos": [],
    }
    assert expected_fields.items() <= tombstone.items()


def test_cursor_above_the_latest_version_is_refused(client):
    assert client.get("/sync", {"cursor": 5}).json()["code"] == "cursor_ahead"


@pytest.mark.django_db(transaction=True)
def test_reader_following_the_cursor_misses_no_row_of_concurrent_writers(user):
    id_batches = [[uuid.uuid4() for _ in range(15)] for _ in range(6)]
    finished_batches = []

    def write_records(record_ids):
        try:
            for record_id in record_ids:
                fields = {"artist": "A", "title": "B"}
                create_record(owner_id=user.id, record_id=record_id, fields=fields)
        finally:
            finished_batches.append(record_ids)

    def read_record_ids():
        cursor, record_ids, is_last_read = 0, set(), False
        while not is_last_read:
            is_last_read = len(finished_batches) == len(id_batches)
            page = selectors.get_changes(owner_id=user.id, cursor=cursor)
            record_ids.update(record["id"] for record in page["records"])
            cursor = page["cursor"]
        return record_ids

    writers = [partial(write_records, record_ids) for record_ids in id_batches]
    read_ids, *_ = run_concurrently(read_record_ids, *writers)

    assert read_ids == {record_id for batch in id_batches for record_id in batch}
