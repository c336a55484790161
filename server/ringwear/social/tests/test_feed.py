from datetime import timedelta
from random import Random

import pytest
from django.utils import timezone

from ringwear.accounts.tests.factories import UserFactory
from ringwear.common.tests.queries import count_queries
from ringwear.media.tests.factories import MediaFactory
from ringwear.social.tests.factories import FollowFactory, PostFactory, PromptFactory, create_block


@pytest.fixture
def followee(user):
    return FollowFactory(follower=user).followee


def get_ids(posts):
    return [str(post.id) for post in posts]


def list_post_ids(client, **query):
    """Return the ids of all pages of GET /posts."""
    page = client.get("/posts", query).json()
    post_ids = [post["id"] for post in page["results"]]
    if page["next_cursor"] is None:
        return post_ids
    return post_ids + list_post_ids(client, **{**query, "cursor": page["next_cursor"]})


def test_feed_has_followed_and_own_posts_newest_first(client, user, followee):
    posts = [PostFactory(author=author) for author in (followee, user, followee)]

    assert list_post_ids(client) == get_ids(reversed(posts))


def test_feed_omits_authors_whom_the_caller_does_not_follow(client, user):
    PostFactory(author=FollowFactory(followee=user).follower)

    assert list_post_ids(client) == []


@pytest.mark.parametrize("limit", [1, 3, 7])
def test_pages_keep_the_order_with_many_authors_and_tied_times(client, user, limit):
    random, now = Random(limit), timezone.now()
    authors = [follow.followee for follow in FollowFactory.create_batch(15, follower=user)]
    posts = [
        PostFactory(author=author, created_at=now - timedelta(days=random.randrange(6)))
        for author in random.choices(authors, weights=range(15), k=40)
    ]

    posts.sort(key=lambda post: (post.created_at, post.id), reverse=True)
    assert list_post_ids(client, limit=limit) == get_ids(posts)


def test_new_posts_cause_no_gap_or_repeat_in_later_pages(client, user, followee):
    posts = PostFactory.create_batch(5, author=followee)
    cursor = client.get("/posts", {"limit": 2}).json()["next_cursor"]
    for follow in FollowFactory.create_batch(4, follower=user):
        PostFactory(author=follow.followee)

    assert list_post_ids(client, limit=2, cursor=cursor) == get_ids(reversed(posts[:3]))


def test_hidden_posts_do_not_shorten_the_feed(client, user, followee):
    visible_post = PostFactory(author=followee)
    for follow in FollowFactory.create_batch(3, follower=user):
        PostFactory(author=follow.followee, hidden=True)

    assert list_post_ids(client, limit=1) == get_ids([visible_post])


def test_author_sees_their_hidden_post_marked(client, user):
    PostFactory(author=user, hidden=True)

    assert [post["hidden"] for post in client.get("/posts").json()["results"]] == [True]


def test_feed_omits_a_suspended_followee(client, user):
    followee = FollowFactory(follower=user, followee__suspended_at=timezone.now()).followee
    PostFactory(author=followee)

    assert list_post_ids(client) == []


@pytest.mark.parametrize("is_user_blocker", [True, False])
def test_block_hides_posts_from_every_list(client, user, followee, is_user_blocker):
    post = PostFactory(author=followee, prompt=PromptFactory())
    create_block(user, followee, is_user_blocker=is_user_blocker)

    assert list_post_ids(client) == []
    assert list_post_ids(client, prompt_id=post.prompt_id) == []
    assert client.get("/posts", {"author": followee.handle}).status_code == 404


def test_author_filter_lists_a_strangers_visible_posts(client, followee):
    post = PostFactory()
    PostFactory(author=post.author, hidden=True)
    PostFactory(author=followee)

    assert list_post_ids(client, author=post.author.handle) == get_ids([post])


def test_prompt_filter_lists_everyones_answers(client, followee):
    answer = PostFactory(prompt=PromptFactory())
    PostFactory(author=followee, prompt=PromptFactory())

    assert list_post_ids(client, prompt_id=answer.prompt_id) == get_ids([answer])


def test_author_and_prompt_filters_cannot_be_combined(client, user):
    response = client.get("/posts", {"author": user.handle, "prompt_id": PromptFactory().id})

    assert list(response.json()["fields"]) == ["prompt_id"]


def test_query_count_does_not_depend_on_the_number_of_posts(client, user):
    def add_post():
        author = UserFactory(avatar=MediaFactory())
        FollowFactory(follower=user, followee=author)
        PostFactory(author=author, photo=MediaFactory(), prompt=PromptFactory())

    add_post()
    expected_count = count_queries(client, "/posts")
    for _ in range(19):
        add_post()

    assert count_queries(client, "/posts") == expected_count
