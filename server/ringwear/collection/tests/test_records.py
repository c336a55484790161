import uuid

import pytest
from django.utils import timezone

from ringwear.catalog.tests.factories import ReleaseFactory
from ringwear.collection.tests.factories import RecordFactory, SpinFactory
from ringwear.common.tests.queries import count_queries
from ringwear.media.tests.factories import MediaFactory


def post_record(client, **fields):
    return client.post("/records", {"id": uuid.uuid4(), **fields})


def test_manual_record_has_no_invented_grade(client):
    record = post_record(client, artist="Haru Mori", title="Garden Music").json()

    assert (record["source"], record["media_grade"], record["sleeve_grade"]) == (
        "manual",
        None,
        None,
    )


def test_manual_record_requires_artist_and_title(client):
    assert post_record(client).json()["fields"].keys() == {"artist", "title"}


def test_record_copies_omitted_fields_from_its_release(client):
    record = post_record(client, release_id=ReleaseFactory().id, catno="Own").json()

    assert (record["title"], record["catno"], record["source"]) == ("Blue Hours", "Own", "search")


def test_unknown_release_is_refused(client):
    assert post_record(client, release_id=7).json()["code"] == "unknown_release"


def test_second_copy_of_a_release_is_allowed(client, user):
    first_copy = RecordFactory(owner=user, release=ReleaseFactory())

    assert post_record(client, release_id=first_copy.release_id).status_code == 201


def test_repeated_create_returns_the_existing_record(client, user):
    record = RecordFactory(owner=user, title="First")

    assert post_record(client, id=record.id, artist="A", title="Second").json()["title"] == "First"


def test_id_of_another_users_record_is_a_conflict(client):
    assert post_record(client, id=RecordFactory().id, artist="A", title="B").status_code == 409


@pytest.mark.parametrize("method", ["get", "patch", "delete"])
def test_record_of_another_user_is_not_found(client, method):
    assert getattr(client, method)(f"/records/{RecordFactory().id}").status_code == 404


def test_detail_counts_spins_that_were_not_removed(client, user):
    record = SpinFactory(owner=user).record
    SpinFactory(owner=user, record=record, deleted=True)

    assert client.get(f"/records/{record.id}").json()["spin_count"] == 1


def test_pages_cover_records_with_tied_dates_once(client, user):
    records = RecordFactory.create_batch(5, owner=user, created_at=timezone.now())

    first_page = client.get("/records", {"limit": 3}).json()
    last_page = client.get("/records", {"limit": 3, "cursor": first_page["next_cursor"]}).json()

    listed_ids = [row["id"] for row in first_page["results"] + last_page["results"]]
    assert sorted(listed_ids) == sorted(str(record.id) for record in records)
    assert last_page["next_cursor"] is None


def test_malformed_cursor_is_refused(client):
    assert "cursor" in client.get("/records", {"cursor": "abc"}).json()["fields"]


@pytest.mark.parametrize("path", ["/records", "/sync"])
def test_query_count_does_not_grow_with_the_list(client, user, path):
    SpinFactory(owner=user, record__release=ReleaseFactory())
    query_count = count_queries(client, path)
    SpinFactory.create_batch(19, owner=user, record__release=ReleaseFactory())

    assert count_queries(client, path) == query_count


def test_photos_keep_the_order_in_which_they_were_added(client, user):
    path = f"/records/{RecordFactory(owner=user).id}"
    media_ids = [str(media.id) for media in MediaFactory.create_batch(3, owner=user)]
    for media_id in media_ids:
        client.post(f"{path}/photos", {"media_id": media_id})

    client.delete(f"{path}/photos/{media_ids[1]}")

    assert [photo["id"] for photo in client.get(path).json()["photos"]] == media_ids[::2]


def test_thirteenth_photo_is_refused(client, user):
    path = f"/records/{RecordFactory(owner=user).id}/photos"

    statuses = [
        client.post(path, {"media_id": media.id}).status_code
        for media in MediaFactory.create_batch(13, owner=user)
    ]

    assert statuses == [201] * 12 + [409]


def test_photo_of_another_user_is_refused(client, user):
    path = f"/records/{RecordFactory(owner=user).id}/photos"

    assert client.post(path, {"media_id": MediaFactory().id}).json()["code"] == "unknown_media"


def test_barcodes_are_null_until_the_release_is_fetched(client):
    assert post_record(client, release_id=ReleaseFactory().id).json()["barcodes"] is None
