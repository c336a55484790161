"""Tasks run inline after each commit, so a request returns with the worker's part done."""

from datetime import datetime

import pytest
from django.utils import timezone

from dev.fake_discogs.accounts import Account
from ringwear.accounts.tests.factories import create_client
from ringwear.catalog.tests.factories import ReleaseFactory, link_account
from ringwear.collection.models import Record
from ringwear.collection.tests.factories import RecordFactory
from ringwear.imports.tests.factories import get_job, get_skipped_counts, start_import
from ringwear.valuations.tasks import refresh_catalog_data

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def import_account(user, client, fake_discogs):
    def run_import(username):
        link_account(user, fake_discogs, username)
        start_import(client)
        return get_job(client)

    return run_import


@pytest.fixture
def import_one_item(user, import_account, fake_discogs):
    def run_import(account_options=None, **item_fields):
        information = {"id": 5, "title": "ABC", "formats": [], "labels": []}
        item = {"id": 5, "instance_id": 1, "basic_information": information, **item_fields}
        item.setdefault("date_added", "2019-03-02T10:00:00-08:00")
        fake_discogs.add_account(Account("owner", "", [item], **(account_options or {})))
        import_account("owner")
        return Record.objects.get(owner=user)

    return run_import


def get_imported_release_ids():
    return sorted(Record.objects.values_list("release_id", flat=True))


def get_release_ids(items):
    return sorted(item["id"] for item in items)


def test_every_item_becomes_a_record(import_account, fake_discogs):
    job = import_account("collector_250")

    assert (job["state"], job["done"], job["total"], job["last_page"]) == ("done", 250, 250, 3)
    assert get_imported_release_ids() == get_release_ids(
        fake_discogs.accounts["collector_250"].items
    )


def test_import_sends_one_request_per_hundred_items(import_account, fake_discogs):
    import_account("collector_250")

    assert fake_discogs.count_requests(endpoint="collection") == 3
    assert fake_discogs.count_requests(endpoint="fields") == 1


def test_every_item_is_added_or_listed_as_skipped(client, import_account):
    job = import_account("collector_450")

    assert job["added_count"] == Record.objects.count() == 432
    assert get_skipped_counts(client) == {"extra_copy": 11, "not_vinyl": 7}


def test_empty_collection_is_done_at_once(import_account):
    job = import_account("collector_0")

    assert (job["state"], job["total"]) == ("done", 0)


def test_second_import_adds_nothing(client, import_account):
    import_account("collector_250")

    assert import_account("collector_250")["added_count"] == 0
    assert get_skipped_counts(client) == {"already_owned": 250}


def test_new_cover_url_reaches_every_owners_phone(import_one_item):
    release = ReleaseFactory(cover_url="https://old.example", details_fetched_at=timezone.now())
    other_record = RecordFactory(release=release)

    import_one_item(basic_information={"id": release.id, "cover_image": "https://new.example"})
    refresh_catalog_data()

    page = create_client(other_record.owner).get("/sync", {"cursor": other_record.version}).json()
    assert [record["cover_url"] for record in page["records"]] == ["https://new.example"]


def test_grades_and_notes_are_kept(import_one_item):
    values = ["Very Good Plus (VG+)", "No Cover", "Line 1\nLine 2"]
    notes = [{"field_id": index, "value": value} for index, value in enumerate(values, start=1)]

    record = import_one_item(notes=notes)

    assert [record.media_grade, record.sleeve_grade, record.notes] == ["VG+", "None", values[2]]


@pytest.mark.parametrize("character", ["\x00", "\ud83c"], ids=["nul", "unpaired_surrogate"])
def test_unstorable_character_does_not_fail_the_page(import_one_item, character):
    record = import_one_item(notes=[{"field_id": 3, "value": f"Signed{character}"}])

    assert record.notes == "Signed"


def test_item_without_artist_or_title_gets_values_that_the_api_accepts(import_one_item):
    record = import_one_item(basic_information={"id": 5, "title": "", "artists": []})

    assert (record.artist, record.title) == ("Unknown Artist", "Untitled")


def test_ungraded_item_gets_no_grade(import_one_item):
    record = import_one_item()

    assert (record.media_grade, record.sleeve_grade) == (None, None)


def test_date_added_is_kept(import_one_item):
    assert import_one_item().created_at == datetime.fromisoformat("2019-03-02T18:00:00Z")


def test_redefined_fields_are_recognised_by_their_options(import_one_item):
    fields = [
        {"id": 1, "name": "Bought at", "type": "textarea"},
        {"id": 7, "name": "Zustand", "type": "dropdown", "options": ["Mint (M)", "Good (G)"]},
    ]
    notes = [{"field_id": 1, "value": "Mint (M)"}, {"field_id": 7, "value": "Good (G)"}]

    assert import_one_item({"fields": fields}, notes=notes).media_grade == "G"


def test_removal_between_pages_loses_nothing(import_account, fake_discogs):
    expected_ids = get_release_ids(fake_discogs.accounts["collector_250"].items)
    fake_discogs.remove_item("collector_250", index=0, after_page=1)

    job = import_account("collector_250")

    assert (job["state"], job["done"], job["skipped_counts"]) == ("done", 250, [])
    assert get_imported_release_ids() == expected_ids


def test_removal_of_the_whole_last_page_ends_the_import(import_account, fake_discogs):
    items = fake_discogs.accounts["collector_250"].items
    del items[101:]
    expected_ids = get_release_ids(items)
    fake_discogs.remove_item("collector_250", index=0, after_page=1)

    assert import_account("collector_250")["state"] == "done"
    assert get_imported_release_ids() == expected_ids


def test_removal_hidden_by_an_addition_loses_nothing(client, import_account, fake_discogs):
    items = fake_discogs.accounts["collector_250"].items
    expected_ids = get_release_ids(items)
    added_item = items.pop()
    fake_discogs.add_fault(page=2, status=500, count=1)
    job = import_account("collector_250")
    items[:] = [*items[1:], {**added_item, "date_added": timezone.now().isoformat()}]

    client.post(f"/imports/{job['id']}/resume")

    assert get_imported_release_ids() == expected_ids


def test_covers_follow_the_progress(import_account, fake_discogs):
    fake_discogs.add_fault(page=2, status=500)

    assert len(import_account("collector_250")["covers"]) == 6


def test_import_requires_a_link(client):
    assert start_import(client).json()["code"] == "catalog_not_linked"
