import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.collection.tests.factories import RecordFactory
from ringwear.media.tests.factories import MediaFactory
from ringwear.notifications.models import Notification
from ringwear.social.models import Post
from ringwear.social.services.posts import hide_post, restore_post
from ringwear.social.tests.factories import PostFactory, PromptFactory, create_block


def send_post(client, **fields):
    return client.post("/posts", {"id": uuid.uuid4(), **fields}, format="json")


def request_every_post_route(client, post):
    """Return the status codes of all routes that read or react to post."""
    path = f"/posts/{post.id}"
    responses = [
        client.get(path),
        client.put(f"{path}/like"),
        client.delete(f"{path}/like"),
        client.get(f"{path}/comments"),
        client.post(f"{path}/comments", {"id": uuid.uuid4(), "text": "Nice"}, format="json"),
    ]
    return {response.status_code for response in responses}


def test_post_holds_its_text_photo_and_prompt(client, user):
    photo, prompt = MediaFactory(owner=user), PromptFactory()

    post = send_post(client, text="This one.", photo_id=photo.id, prompt_id=prompt.id).json()

    assert post["text"] == "This one."
    assert post["photo"]["id"] == str(photo.id)
    assert post["prompt"]["text"] == prompt.text


def test_post_copies_only_the_public_fields_of_a_record(client, user):
    record = RecordFactory(
        owner=user, year=1959, variant="Mono", notes="Gift", shelf_location="A1", purchase_price=9
    )

    send_post(client, record_id=record.id)

    assert Post.objects.get().record == {
        "release_id": None,
        "artist": record.artist,
        "title": record.title,
        "year": 1959,
        "variant": "Mono",
        "cover_url": None,
        "thumbnail_url": None,
    }


def test_post_keeps_its_record_after_the_record_is_deleted(client, user):
    record = RecordFactory(owner=user)
    post_id = send_post(client, record_id=record.id).json()["id"]

    client.delete(f"/records/{record.id}")

    assert client.get(f"/posts/{post_id}").json()["record"]["title"] == record.title


def test_repeated_create_returns_the_first_post(client):
    first_post = send_post(client, text="Once").json()

    assert send_post(client, id=first_post["id"], text="Once").json() == first_post


def test_id_of_another_users_post_is_a_conflict(client):
    assert send_post(client, id=PostFactory().id, text="Mine").json()["code"] == "id_conflict"


@pytest.mark.parametrize(
    ("fields", "expected_field_name"),
    [
        ({}, "text"),
        ({"text": "   "}, "text"),
        ({"text": "a" * 1001}, "text"),
        ({"text": "Loud", "is_now_playing": True}, "record_id"),
    ],
)
def test_invalid_post_names_its_field(client, fields, expected_field_name):
    assert list(send_post(client, **fields).json()["fields"]) == [expected_field_name]


def test_another_users_record_cannot_be_linked(client):
    assert send_post(client, record_id=RecordFactory().id).json()["code"] == "unknown_post_record"


def test_another_users_photo_cannot_be_attached(client):
    assert send_post(client, photo_id=MediaFactory().id).json()["code"] == "unknown_media"


def test_future_prompt_cannot_be_answered(client):
    prompt = PromptFactory(date=timezone.now().date() + timedelta(days=3))

    assert send_post(client, text="Early", prompt_id=prompt.id).json()["code"] == "unknown_prompt"


def test_posts_are_rate_limited(client, monkeypatch):
    monkeypatch.setattr("ringwear.social.services.posts.POST_RATE", "1/hour")
    send_post(client, text="First")

    assert send_post(client, text="Second").status_code == 429


def test_suspended_user_cannot_post_like_or_comment(db):
    client = create_client(UserFactory(suspended_at=timezone.now()))
    path = f"/posts/{PostFactory().id}"

    responses = [send_post(client), client.put(f"{path}/like"), client.post(f"{path}/comments")]

    assert {response.json()["code"] for response in responses} == {"account_suspended"}


def test_deleting_a_post_removes_its_notifications(client, user):
    post = PostFactory(author=user)
    request_every_post_route(create_client(UserFactory()), post)

    assert client.delete(f"/posts/{post.id}").status_code == 204
    assert not Post.objects.exists()
    assert not Notification.objects.exists()


def test_only_the_author_deletes_a_post(client):
    assert client.delete(f"/posts/{PostFactory().id}").status_code == 404
    assert Post.objects.exists()


def test_hidden_post_is_not_found_by_others(client):
    post = PostFactory()

    hide_post(post.id)

    assert request_every_post_route(client, post) == {404}


def test_restored_post_is_visible_again(client):
    post = PostFactory(hidden=True)

    restore_post(post.id)

    assert request_every_post_route(client, post) == {200, 201}


@pytest.mark.parametrize("is_user_blocker", [True, False])
def test_block_hides_a_post_on_every_route(client, user, is_user_blocker):
    post = PostFactory()
    create_block(user, post.author, is_user_blocker=is_user_blocker)

    assert request_every_post_route(client, post) == {404}
