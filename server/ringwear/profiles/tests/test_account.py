import pytest

from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.media.tests.factories import MediaFactory


def test_update_changes_only_the_given_fields(client, user):
    client.patch("/account", {"bio": "Mono first."})

    account = client.get("/account").json()
    assert (account["bio"], account["handle"]) == ("Mono first.", user.handle)


@pytest.mark.parametrize("handle", ["ab", "a" * 21, "Mara", "mara spins", "märä"])
def test_malformed_handle_is_refused(client, handle):
    assert "handle" in client.patch("/account", {"handle": handle}).json()["fields"]


def test_handle_of_another_user_is_refused(client):
    response = client.patch("/account", {"handle": UserFactory().handle})

    assert (response.status_code, response.json()["code"]) == (409, "handle_taken")


def test_handle_of_another_user_is_unavailable(client):
    response = client.get("/account/handle-availability", {"handle": UserFactory().handle})

    assert response.json() == {"available": False}


def test_own_handle_is_available(client, user):
    response = client.get("/account/handle-availability", {"handle": user.handle})

    assert response.json() == {"available": True}


def test_fewer_than_three_different_genres_are_refused(client):
    assert client.patch("/account", {"genres": ["Jazz", "Jazz", "Rock"]}).status_code == 400


def test_setup_cannot_finish_without_a_handle(db):
    client = create_client(UserFactory(handle=None, setup_completed=False))

    assert client.patch("/account", {"setup_completed": True}).status_code == 400


def test_setup_cannot_be_undone(client):
    response = client.patch("/account", {"setup_completed": False})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["setup_completed"])


def test_own_photo_becomes_the_avatar(client, user):
    media = MediaFactory(owner=user)

    assert media.key in client.patch("/account", {"avatar_id": media.id}).json()["avatar_url"]


def test_account_and_profile_have_the_same_avatar_url(client, user):
    account = client.patch("/account", {"avatar_id": MediaFactory(owner=user).id}).json()

    profile = client.get(f"/users/{user.handle}").json()

    assert profile["user"]["avatar_url"] == account["avatar_url"]


def test_photo_of_another_user_is_refused_as_avatar(client):
    response = client.patch("/account", {"avatar_id": MediaFactory().id})

    assert response.json()["code"] == "unknown_media"


def test_role_cannot_be_changed(client):
    assert client.patch("/account", {"role": "moderator"}).json()["role"] == "user"


def test_catalog_is_unavailable_without_discogs_credentials(client, settings):
    settings.DISCOGS_CONSUMER_KEY = ""

    assert client.get("/account").json()["catalog_available"] is False
