import pytest

from ringwear.catalog.tests.factories import ReleaseFactory
from ringwear.collection.tests.factories import RecordFactory

RELEASE_PATH = "/releases/90000012"


@pytest.fixture
def release(db, fake_discogs):
    return ReleaseFactory(id=90000012)


def test_missing_details_are_fetched_once(client, fake_discogs, release):
    client.get(RELEASE_PATH)

    assert client.get(RELEASE_PATH).json()["tracklist"]
    assert fake_discogs.count_requests() == 1


def test_fetched_details_reach_the_owners_phones(user, client, release):
    RecordFactory(owner=user, release=release)
    cursor = client.get("/sync", {"cursor": 0}).json()["cursor"]

    barcodes = client.get(RELEASE_PATH).json()["barcodes"]

    assert client.get("/sync", {"cursor": cursor}).json()["records"][0]["barcodes"] == barcodes


@pytest.mark.parametrize("status", [429, 500])
def test_stored_fields_are_served_while_discogs_fails(client, fake_discogs, release, status):
    fake_discogs.add_fault(status=status)

    body = client.get(RELEASE_PATH).json()

    assert (body["title"], body["details_fetched_at"]) == ("Blue Hours", None)


@pytest.mark.parametrize("release_id", [1, 10**30])
def test_unknown_release_is_not_found(client, release_id):
    assert client.get(f"/releases/{release_id}").status_code == 404
