"""Writes whose user is deleted after the request was authenticated."""

import uuid

import pytest

from ringwear.profiles.services.deletion import delete_account

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def deleted_client(user, anonymous_client):
    anonymous_client.force_authenticate(user)
    delete_account(user.id)
    return anonymous_client


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/records", {"artist": "A", "title": "B"}),
        ("/gear", {"type": "amp", "brand": "Quad"}),
        ("/posts", {"text": "Hello"}),
        ("/catalog/link/start", {"return_url": "ringwear://import"}),
    ],
)
def test_write_answers_401(deleted_client, fake_discogs, path, body):
    assert deleted_client.post(path, {"id": uuid.uuid4(), **body}).status_code == 401
