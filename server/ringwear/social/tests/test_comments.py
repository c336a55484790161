import uuid

import pytest
from django.utils import timezone

from ringwear.accounts.models import Block
from ringwear.common.tests.queries import count_queries
from ringwear.media.tests.factories import MediaFactory
from ringwear.notifications.models import Notification
from ringwear.social.tests.factories import CommentFactory, PostFactory, create_block


@pytest.fixture
def post(db):
    return PostFactory()


def send_comment(client, post, **fields):
    body = {"id": uuid.uuid4(), "text": "Great find.", **fields}
    return client.post(f"/posts/{post.id}/comments", body, format="json")


def list_comment_texts(client, post):
    page = client.get(f"/posts/{post.id}/comments").json()
    return [comment["text"] for comment in page["results"]]


def get_comment_count(client, post):
    return client.get(f"/posts/{post.id}").json()["comment_count"]


def test_comments_are_listed_oldest_first(client, post):
    send_comment(client, post, text="First")
    send_comment(client, post, text="Second")

    assert list_comment_texts(client, post) == ["First", "Second"]


def test_comment_notifies_the_author_of_the_post(client, user, post):
    send_comment(client, post)

    notifications = Notification.objects.values_list("recipient_id", "actor_id", "kind", "subject")
    assert list(notifications) == [(post.author_id, user.id, "post_commented", "Great find.")]


def test_repeated_create_counts_once(client, post):
    comment = send_comment(client, post).json()

    assert send_comment(client, post, id=comment["id"]).json() == comment
    assert get_comment_count(client, post) == 1


def test_id_of_another_users_comment_is_a_conflict(client, post):
    assert send_comment(client, post, id=CommentFactory(post=post).id).status_code == 409


@pytest.mark.parametrize("text", [" ", "a" * 501])
def test_blank_or_long_comment_is_refused(client, post, text):
    assert list(send_comment(client, post, text=text).json()["fields"]) == ["text"]


def test_deleting_a_comment_lowers_the_count(client, user, post):
    CommentFactory(post=post)

    client.delete(f"/comments/{CommentFactory(post=post, author=user).id}")

    assert get_comment_count(client, post) == 1


def test_deleting_a_comment_removes_its_notification(client, post):
    send_comment(client, post, text="Kept")
    comment = send_comment(client, post, text="Long " * 50).json()

    client.delete(f"/comments/{comment['id']}")

    assert [notification.subject for notification in Notification.objects.all()] == ["Kept"]


def test_only_its_author_deletes_a_comment(client):
    assert client.delete(f"/comments/{CommentFactory().id}").status_code == 404


@pytest.mark.parametrize("is_user_blocker", [True, False])
def test_block_hides_comments_on_a_third_users_post(client, user, post, is_user_blocker):
    author = CommentFactory(post=post).author
    create_block(user, author, is_user_blocker=is_user_blocker)

    assert list_comment_texts(client, post) == []


def test_count_omits_the_comment_of_a_blocked_user(client, user, post):
    CommentFactory(post=post, text="Listed")
    Block.objects.create(blocker=user, blocked=CommentFactory(post=post).author)

    assert (get_comment_count(client, post), list_comment_texts(client, post)) == (1, ["Listed"])


def test_count_in_the_feed_omits_the_comment_of_a_suspended_user(client, user):
    post = PostFactory(author=user)
    CommentFactory(post=post)
    CommentFactory(post=post, author__suspended_at=timezone.now())

    assert client.get("/posts").json()["results"][0]["comment_count"] == 1


def test_query_count_does_not_depend_on_the_number_of_comments(client, post):
    path, avatar = f"/posts/{post.id}/comments", MediaFactory()
    CommentFactory(post=post, author__avatar=avatar)
    expected_count = count_queries(client, path)

    CommentFactory.create_batch(19, post=post, author__avatar=avatar)

    assert count_queries(client, path) == expected_count
