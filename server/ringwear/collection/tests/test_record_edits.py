from datetime import timedelta

import pytest
from django.utils import timezone

from ringwear.catalog.tests.factories import ReleaseFactory
from ringwear.collection.tests.factories import RecordFactory


@pytest.fixture
def record(user):
    return RecordFactory(owner=user)


def edit_record(client, record, *, minutes_ago=0, **changes):
    edited_at = timezone.now() - timedelta(minutes=minutes_ago)
    return client.patch(f"/records/{record.id}", {"edited_at": edited_at, **changes})


def test_earlier_edit_of_a_field_loses_when_it_arrives_later(client, record):
    edit_record(client, record, minutes_ago=1, notes="Later")

    assert edit_record(client, record, minutes_ago=2, notes="Earlier").json()["notes"] == "Later"


def test_edits_of_different_fields_both_apply(client, record):
    edit_record(client, record, minutes_ago=1, notes="Sealed")

    result = edit_record(client, record, minutes_ago=2, media_grade="M").json()

    assert (result["notes"], result["media_grade"]) == ("Sealed", "M")


def test_edit_from_the_future_does_not_block_later_edits(client, record):
    edit_record(client, record, minutes_ago=-60, notes="Fast clock")

    assert edit_record(client, record, notes="Now").json()["notes"] == "Now"


def test_delete_beats_a_later_edit(client, record):
    client.delete(f"/records/{record.id}")

    assert edit_record(client, record, notes="Too late").status_code == 404


def test_repeated_delete_succeeds(client, record):
    client.delete(f"/records/{record.id}")

    assert client.delete(f"/records/{record.id}").status_code == 204


def test_correction_keeps_the_imported_pressing_key(client, user):
    record = RecordFactory(owner=user, release=ReleaseFactory(id=1), imported_pressing_key="1")

    edit_record(client, record, release_id=ReleaseFactory(id=2).id)

    record.refresh_from_db()
    assert (record.release_id, record.imported_pressing_key) == (2, "1")


def test_bulk_edit_applies_to_own_records_and_reports_the_rest(client, record):
    foreign_record = RecordFactory()
    body = {"record_ids": [record.id, foreign_record.id], "shelf_location": "A3"}

    response = client.patch("/records", body)

    assert response.json() == {
        "rejected_record_ids": [str(foreign_record.id)],
        "rejection_codes": ["not_found"],
    }
    assert client.get(f"/records/{record.id}").json()["shelf_location"] == "A3"


def fill_grade(client, records, media_grade):
    record_ids = [record.id for record in records]
    body = {"record_ids": record_ids, "media_grade": media_grade, "keep_existing_grades": True}
    client.patch("/records", body)


def test_grading_ungraded_records_keeps_existing_grades(client, user, record):
    records = [record, RecordFactory(owner=user, media_grade="M")]

    fill_grade(client, records, "VG")

    grades = [client.get(f"/records/{row.id}").json()["media_grade"] for row in records]
    assert grades == ["VG", "M"]


def test_grade_given_earlier_on_an_offline_phone_replaces_a_filled_grade(client, record):
    fill_grade(client, [record], "VG")

    assert edit_record(client, record, minutes_ago=5, media_grade="M").json()["media_grade"] == "M"


def test_bulk_delete_leaves_records_of_other_users(client, record):
    foreign_record = RecordFactory()

    client.post("/records/bulk-delete", {"record_ids": [record.id, foreign_record.id]})

    record.refresh_from_db()
    foreign_record.refresh_from_db()
    assert (record.deleted, foreign_record.deleted) == (True, False)
