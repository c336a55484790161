import uuid
from datetime import UTC, datetime
from decimal import Decimal

import pytest

from ringwear.catalog.models import Release
from ringwear.catalog.tests.factories import ReleaseFactory
from ringwear.collection.models import Record
from ringwear.imports.errors import ImportInProgressError
from ringwear.imports.models import StagedPage
from ringwear.imports.services.jobs import start_file_import
from ringwear.imports.tests.factories import build_item, get_job, get_skipped_counts, import_items


def test_record_fields_survive_staging(user):
    fields = {
        "shelf_location": "A3",
        "purchase_price": Decimal("12.50"),
        "created_at": datetime(2020, 5, 17, 9, 30, tzinfo=UTC),
    }

    import_items(user, [build_item(1, fields=fields)])

    assert Record.objects.values(*fields).get() == fields


def test_copies_are_counted_across_pages(user, client, monkeypatch):
    monkeypatch.setattr("ringwear.imports.sources.staged.STAGED_PAGE_SIZE", 2)

    import_items(user, [build_item(row_number, 7) for row_number in range(5)])

    assert (get_job(client)["last_page"], get_skipped_counts(client)) == (3, {"extra_copy": 4})


def test_marked_extra_copies_are_added_once(user):
    items = [build_item(row_number, 7, adds_extra_copy=True) for row_number in range(3)]

    import_items(user, items)
    import_items(user, items)

    assert Record.objects.count() == 3


def test_item_without_a_release_is_matched_by_its_description(user, client):
    import_items(user, [build_item(1)])

    import_items(user, [build_item(1), build_item(2, fields={"catno": "Other"})])

    assert (Record.objects.count(), get_skipped_counts(client)) == (2, {"already_owned": 1})


def test_file_does_not_write_to_the_shared_catalog(user):
    import_items(user, [build_item(1, 7, fields={"title": "My own title"})])

    assert Release.objects.get(id=7).title == ""


def test_known_release_supplies_the_genres(user):
    import_items(user, [build_item(1, ReleaseFactory(genres=["Latin"]).id)])

    assert Record.objects.get().genres == ["Latin"]


def test_cause_on_a_valid_item_is_a_warning(user, client):
    import_items(user, [build_item(number, number, cause="unreadable_date") for number in (4, 9)])

    job = get_job(client)

    assert job["added_count"] == 2
    assert job["warnings"] == [{"cause": "unreadable_date", "count": 2, "first_row_number": 4}]


def test_staged_pages_are_deleted_when_the_job_ends(user):
    import_items(user, [build_item(1)])

    assert not StagedPage.objects.exists()


def test_file_is_refused_while_another_import_runs(user):
    start_file_import(owner_id=user.id, job_id=uuid.uuid4(), file_name="a.csv", items=[])

    with pytest.raises(ImportInProgressError):
        import_items(user, [build_item(1)])
