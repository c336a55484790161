import uuid

import pytest

from ringwear.collection.tests.factories import GearFactory
from ringwear.common.tests.queries import count_queries
from ringwear.media.tests.factories import MediaFactory


def post_gear(client, **fields):
    return client.post("/gear", {"id": uuid.uuid4(), "type": "amp", "brand": "Quad", **fields})


def test_created_gear_is_listed(client):
    gear = post_gear(client, model="303").json()

    assert client.get("/gear").json()["results"] == [gear]


def test_gear_shows_its_photo(client, user):
    media = MediaFactory(owner=user)

    assert media.key in post_gear(client, photo_id=media.id).json()["photo"]["url"]


def test_photo_can_be_removed(client, user):
    gear = GearFactory(owner=user, photo=MediaFactory(owner=user))

    assert client.patch(f"/gear/{gear.id}", {"photo_id": None}).json()["photo"] is None


def test_photo_of_another_user_is_refused(client):
    assert post_gear(client, photo_id=MediaFactory().id).json()["code"] == "unknown_media"


def test_tombstone_keeps_nothing_private(client, user):
    gear = GearFactory(owner=user, notes="Serial 1234", photo=MediaFactory(owner=user))
    client.delete(f"/gear/{gear.id}")

    [tombstone] = client.get("/sync").json()["gear"]

    assert {"deleted": True, "brand": "", "notes": "", "photo": None}.items() <= tombstone.items()


@pytest.mark.parametrize("method", ["get", "patch", "delete"])
def test_gear_of_another_user_is_not_found(client, method):
    assert getattr(client, method)(f"/gear/{GearFactory().id}").status_code == 404


def test_query_count_does_not_grow_with_the_list(client, user):
    GearFactory(owner=user)
    query_count = count_queries(client, "/gear")
    GearFactory.create_batch(19, owner=user, photo=MediaFactory(owner=user))

    assert count_queries(client, "/gear") == query_count
