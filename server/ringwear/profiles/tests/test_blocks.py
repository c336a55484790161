import pytest

from ringwear.accounts.models import Block
from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.common.tests.concurrency import run_concurrently
from ringwear.common.tests.queries import count_queries
from ringwear.social.models import Follow
from ringwear.social.tests.factories import FollowFactory, create_block


@pytest.fixture
def theo(db):
    return UserFactory(handle="theo", collection_public=True)


@pytest.mark.parametrize("is_user_blocker", [True, False])
@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("get", ""),
        ("get", "/records"),
        ("get", "/followers"),
        ("get", "/following"),
        ("put", "/follow"),
        ("delete", "/follow"),
    ],
)
def test_block_hides_every_user_route(client, user, theo, is_user_blocker, method, path):
    create_block(user, theo, is_user_blocker=is_user_blocker)

    assert getattr(client, method)(f"/users/theo{path}").status_code == 404


def test_block_removes_only_the_follows_between_the_two(client, user, theo):
    FollowFactory(follower=user, followee=theo)
    FollowFactory(follower=theo, followee=user)
    other_follow = FollowFactory(followee=theo)

    client.put("/users/theo/block")

    assert list(Follow.objects.all()) == [other_follow]


def test_blocking_twice_lists_the_user_once(client, theo):
    for _ in range(2):
        assert client.put("/users/theo/block").status_code == 204

    assert [row["handle"] for row in client.get("/blocks").json()["results"]] == ["theo"]


def test_user_cannot_block_themselves(client, user):
    assert client.put(f"/users/{user.handle}/block").status_code == 400


def test_unblock_shows_the_profile_again(client, theo):
    client.put("/users/theo/block")

    client.delete("/users/theo/block")

    assert client.get("/users/theo").status_code == 200


def test_blocked_user_cannot_lift_the_block(client, user, theo):
    Block.objects.create(blocker=theo, blocked=user)

    client.delete("/users/theo/block")

    assert Block.objects.count() == 1


def test_blocked_user_is_not_told_of_the_block(client, user, theo):
    Block.objects.create(blocker=theo, blocked=user)

    assert client.get("/blocks").json()["results"] == []


def test_block_list_query_count_does_not_grow(client, user, theo):
    Block.objects.create(blocker=user, blocked=theo)
    query_count = count_queries(client, "/blocks")
    for blocked in UserFactory.create_batch(19):
        Block.objects.create(blocker=user, blocked=blocked)

    assert count_queries(client, "/blocks") == query_count


@pytest.mark.django_db(transaction=True)
def test_follow_during_a_block_does_not_survive(client, user, theo):
    theo_client = create_client(theo)

    for _ in range(10):
        client.delete("/users/theo/block")
        run_concurrently(
            lambda: client.put("/users/theo/block"),
            lambda: theo_client.put(f"/users/{user.handle}/follow"),
        )
        assert not Follow.objects.exists()
