import pytest

from ringwear.catalog.tests.factories import ReleaseFactory
from ringwear.collection.tests.factories import RecordFactory
from ringwear.market.tests.factories import ListingFactory


@pytest.fixture
def listing(user):
    return ListingFactory(seller=user, record__release=ReleaseFactory())


@pytest.fixture
def reserved_record(user):
    return ListingFactory(seller=user, state="reserved").record


def test_regrading_a_listed_record_shows_on_its_listing(client, listing):
    previous_revision = listing.revision

    client.patch(f"/records/{listing.record_id}", {"media_grade": "G"})

    shown = client.get(f"/listings/{listing.id}").json()
    assert shown["media_grade"] == "G"
    assert shown["revision"] != previous_revision


@pytest.mark.parametrize("name", ["media_grade", "sleeve_grade", "release_id"])
def test_listed_record_keeps_its_grades_and_release(client, listing, name):
    response = client.patch(f"/records/{listing.record_id}", {name: None})

    assert (response.status_code, response.json()["code"]) == (409, "record_listed")


def test_listed_record_can_be_deleted_only_after_withdrawal(client, listing):
    assert client.delete(f"/records/{listing.record_id}").json()["code"] == "record_listed"

    client.delete(f"/listings/{listing.id}")

    assert client.delete(f"/records/{listing.record_id}").status_code == 204


@pytest.mark.parametrize("changes", [{"media_grade": "M"}, {"sleeve_grade": "P"}, {"title": "B"}])
def test_reserved_record_keeps_its_description(client, reserved_record, changes):
    response = client.patch(f"/records/{reserved_record.id}", changes)

    assert response.json()["code"] == "record_reserved"


def test_reserved_record_accepts_private_edits(client, reserved_record):
    changes = {"notes": "Packed", "media_grade": reserved_record.media_grade}

    assert client.patch(f"/records/{reserved_record.id}", changes).json()["notes"] == "Packed"


def test_reserved_record_cannot_be_deleted(client, reserved_record):
    assert client.delete(f"/records/{reserved_record.id}").json()["code"] == "record_reserved"


def test_bulk_regrade_skips_and_reports_a_reserved_record(client, listing, reserved_record):
    record_ids = [listing.record_id, reserved_record.id]

    response = client.patch("/records", {"record_ids": record_ids, "media_grade": "F"})

    assert response.json() == {
        "rejected_record_ids": [str(reserved_record.id)],
        "rejection_codes": ["record_reserved"],
    }
    assert [client.get(f"/records/{key}").json()["media_grade"] for key in record_ids] == [
        "F",
        "VG+",
    ]


def test_bulk_delete_skips_and_reports_records_in_the_market(
    client, user, listing, reserved_record
):
    record_ids = [listing.record_id, reserved_record.id, RecordFactory(owner=user).id]

    result = client.post("/records/bulk-delete", {"record_ids": record_ids}).json()

    assert dict(zip(result["rejected_record_ids"], result["rejection_codes"], strict=True)) == {
        str(listing.record_id): "record_listed",
        str(reserved_record.id): "record_reserved",
    }
    assert [client.get(f"/records/{key}").status_code for key in record_ids] == [200, 200, 404]
