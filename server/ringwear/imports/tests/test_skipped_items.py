import pytest

from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.catalog.tests.factories import ReleaseFactory
from ringwear.collection.models import Record
from ringwear.collection.tests.factories import RecordFactory
from ringwear.common.tests.queries import count_queries
from ringwear.imports.tests.factories import build_item, get_job, get_skipped_counts, import_items

RELEASE_ID = 7


def build_copies(count, **attributes):
    return [build_item(row_number, RELEASE_ID, **attributes) for row_number in range(count)]


def list_skipped_items(client, reason, **query):
    path = f"/imports/{get_job(client)['id']}/skipped-items"
    return client.get(path, {"reason": reason, **query}).json()


def add_skipped_items(client, **selection):
    return client.post(f"/imports/{get_job(client)['id']}/skipped-items/add", selection)


def test_release_added_from_search_is_already_owned(user, client):
    RecordFactory(owner=user, release=ReleaseFactory(id=RELEASE_ID))

    import_items(user, build_copies(1))

    assert get_skipped_counts(client) == {"already_owned": 1}


def test_another_users_record_does_not_count_as_owned(user, client):
    RecordFactory(release=ReleaseFactory(id=RELEASE_ID))

    import_items(user, build_copies(1))

    assert get_job(client)["added_count"] == 1


def test_second_import_keeps_the_users_edits(user, client):
    import_items(user, build_copies(1, fields={"notes": "From Discogs"}))
    client.patch(f"/records/{Record.objects.get().id}", {"notes": "Mine"})

    import_items(user, build_copies(1, fields={"notes": "Changed on Discogs"}))

    assert Record.objects.get().notes == "Mine"


def test_deleted_record_is_not_imported_again(user, client):
    import_items(user, build_copies(1))
    client.delete(f"/records/{Record.objects.get().id}")

    import_items(user, build_copies(1))

    assert get_skipped_counts(client) == {"removed_earlier": 1}


def test_corrected_record_is_not_imported_again(user, client):
    import_items(user, build_copies(1))
    client.patch(f"/records/{Record.objects.get().id}", {"release_id": ReleaseFactory().id})

    import_items(user, build_copies(1))

    assert get_skipped_counts(client) == {"already_owned": 1}


def test_only_copies_beyond_those_owned_are_extra(user, client):
    import_items(user, build_copies(2))
    add_skipped_items(client, reason="extra_copy")

    import_items(user, build_copies(3))

    assert get_skipped_counts(client) == {"already_owned": 2, "extra_copy": 1}


def test_added_item_has_its_own_grade(user, client):
    grades = ["NM", "VG", "G"]
    import_items(
        user,
        [
            build_item(grade_index, RELEASE_ID, fields={"media_grade": grade})
            for grade_index, grade in enumerate(grades)
        ],
    )
    last_item = list_skipped_items(client, "extra_copy")["results"][-1]

    add_skipped_items(client, item_ids=[last_item["id"]])

    assert sorted(Record.objects.values_list("media_grade", flat=True)) == ["G", "NM"]


def test_adding_by_reason_leaves_other_reasons(user, client):
    import_items(user, [*build_copies(3), build_item(9, 8, is_vinyl=False)])

    job = add_skipped_items(client, reason="extra_copy").json()

    assert (job["added_count"], job["skipped_counts"]) == (3, [{"reason": "not_vinyl", "count": 1}])


def test_adding_twice_adds_once(user, client):
    import_items(user, build_copies(2))

    add_skipped_items(client, reason="extra_copy")
    add_skipped_items(client, reason="extra_copy")

    assert Record.objects.count() == 2


def test_invalid_row_is_listed_with_its_number_and_cause(user, client):
    import_items(user, [build_item(12, is_invalid=True, cause="missing_title")])

    [item] = list_skipped_items(client, "invalid_row")["results"]

    assert (item["row_number"], item["cause"]) == (12, "missing_title")


def test_invalid_row_cannot_be_added(user, client):
    import_items(user, [build_item(12, is_invalid=True, cause="missing_title")])

    add_skipped_items(client, reason="invalid_row")

    assert not Record.objects.exists()


@pytest.mark.parametrize("selection", [{}, {"reason": "not_vinyl", "item_ids": [1]}])
def test_selection_needs_exactly_one_criterion(user, client, selection):
    import_items(user, build_copies(1))

    assert add_skipped_items(client, **selection).json()["code"] == "invalid"


def test_another_user_cannot_add_skipped_items(user):
    path = f"/imports/{import_items(user, build_copies(2))}/skipped-items/add"

    assert create_client(UserFactory()).post(path, {"reason": "extra_copy"}).status_code == 404


def test_skipped_items_are_paged_in_source_order(user, client):
    import_items(user, build_copies(5))
    first_page = list_skipped_items(client, "extra_copy", limit=3)

    second_page = list_skipped_items(client, "extra_copy", cursor=first_page["next_cursor"])

    items = first_page["results"] + second_page["results"]
    assert [item["row_number"] for item in items] == [1, 2, 3, 4]


def test_query_count_does_not_grow_with_the_list(user, client):
    paths = ["/imports/{}", "/imports/{}/skipped-items?reason=extra_copy"]

    def count_queries_after_import(copy_count):
        job_id = import_items(user, build_copies(copy_count))
        return [count_queries(client, path.format(job_id)) for path in paths]

    assert count_queries_after_import(2) == count_queries_after_import(21)
