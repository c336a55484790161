from functools import partial

import pytest

from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.common.tests.concurrency import run_concurrently
from ringwear.notifications.models import Notification
from ringwear.social.services.likes import like_post
from ringwear.social.tests.factories import PostFactory


@pytest.fixture
def post(db):
    return PostFactory()


def test_repeated_like_counts_once(client, post):
    client.put(f"/posts/{post.id}/like")

    assert client.put(f"/posts/{post.id}/like").json() == {"is_liked": True, "like_count": 1}


def test_repeated_unlike_removes_only_the_callers_like(client, user, post):
    like_post(user_id=UserFactory().id, post_id=post.id)
    like_post(user_id=user.id, post_id=post.id)
    client.delete(f"/posts/{post.id}/like")

    assert client.delete(f"/posts/{post.id}/like").json() == {"is_liked": False, "like_count": 1}


def test_is_liked_refers_to_the_caller(client, post):
    client.put(f"/posts/{post.id}/like")

    assert client.get(f"/posts/{post.id}").json()["is_liked"]
    assert not create_client(post.author).get(f"/posts/{post.id}").json()["is_liked"]


def test_liking_again_after_an_unlike_notifies_once(client, user, post):
    for send_request in (client.put, client.delete, client.put):
        send_request(f"/posts/{post.id}/like")

    notifications = Notification.objects.values_list("recipient_id", "actor_id", "kind", "subject")
    assert list(notifications) == [(post.author_id, user.id, "post_liked", post.text)]


def test_concurrent_likes_count_each_user_once(transactional_db):
    post = PostFactory()
    users = UserFactory.create_batch(2) * 2

    run_concurrently(*(partial(like_post, user_id=user.id, post_id=post.id) for user in users))

    post.refresh_from_db()
    assert post.like_count == 2
