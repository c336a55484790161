from django.utils import timezone

from ringwear.catalog.models import Release
from ringwear.catalog.services.releases import upsert_releases
from ringwear.catalog.tests.factories import ReleaseFactory
from ringwear.collection.selectors import get_latest_version
from ringwear.collection.services.releases import publish_cover_changes, publish_releases
from ringwear.collection.tests.factories import RecordFactory


def test_release_details_reach_phones_that_have_synced(client, user):
    release = ReleaseFactory(barcodes=["0012345678905"], details_fetched_at=timezone.now())
    cursor = RecordFactory(owner=user, release=release).version

    publish_releases([release.id])

    [record] = client.get("/sync", {"cursor": cursor}).json()["records"]
    assert (record["barcodes"], record["genres"]) == (["0012345678905"], ["Jazz"])


def test_release_details_keep_genres_that_the_owner_cleared(client, user):
    record = RecordFactory(owner=user, release=ReleaseFactory())
    client.patch(f"/records/{record.id}", {"genres": []})

    publish_releases([record.release_id])

    assert client.get(f"/records/{record.id}").json()["genres"] == []


def test_changed_cover_is_published_once(user):
    record = RecordFactory(owner=user, release=ReleaseFactory(cover_url="https://old.example"))
    upsert_releases(
        [Release(id=record.release_id, cover_url="https://new.example")], overwrite=True
    )

    publish_cover_changes()
    publish_cover_changes()

    assert get_latest_version(user.id) == record.version + 1


def test_changed_title_of_a_release_is_not_published(user):
    record = RecordFactory(owner=user, release=ReleaseFactory())
    upsert_releases([Release(id=record.release_id, title="Corrected")], overwrite=True)

    publish_cover_changes()

    assert get_latest_version(user.id) == record.version
