import pytest
from django.utils import timezone

from ringwear.accounts.models import Block
from ringwear.accounts.tests.factories import UserFactory, create_client
from ringwear.common.tests.queries import count_queries
from ringwear.notifications.models import Notification
from ringwear.social.models import Follow
from ringwear.social.tests.factories import FollowFactory


@pytest.fixture
def theo(db):
    return UserFactory(handle="theo")


def test_following_twice_counts_once(client, theo):
    for _ in range(2):
        assert client.put("/users/theo/follow").status_code == 204

    profile = client.get("/users/theo").json()
    assert (profile["is_following"], profile["follower_count"]) == (True, 1)


def test_unfollow_leaves_the_opposite_follow(client, user, theo):
    FollowFactory(follower=user, followee=theo)
    FollowFactory(follower=theo, followee=user)

    client.delete("/users/theo/follow")

    profile = client.get("/users/theo").json()
    assert (profile["is_following"], profile["is_follower"]) == (False, True)


def test_following_again_does_not_notify_again(client, user, theo):
    client.put("/users/theo/follow")
    client.delete("/users/theo/follow")
    client.put("/users/theo/follow")

    assert list(Notification.objects.values_list("recipient", "actor", "kind")) == [
        (theo.id, user.id, "follow")
    ]


def test_user_cannot_follow_themselves(client, user):
    assert client.put(f"/users/{user.handle}/follow").status_code == 400


def test_suspended_user_cannot_follow(theo):
    client = create_client(UserFactory(suspended_at=timezone.now()))

    assert client.put("/users/theo/follow").json()["code"] == "account_suspended"


def test_follows_are_rate_limited(client, theo, monkeypatch):
    monkeypatch.setattr("ringwear.social.services.follows.FOLLOW_RATE", "1/hour")
    client.put("/users/theo/follow")

    assert client.put(f"/users/{UserFactory().handle}/follow").status_code == 429
    assert Follow.objects.count() == 1


def test_follower_list_says_whom_the_caller_follows(client, user, theo):
    ines = FollowFactory(followee=theo, follower__handle="ines").follower
    FollowFactory(followee=theo, follower__handle="otto")
    FollowFactory(follower=user, followee=ines)

    entries = client.get("/users/theo/followers").json()["results"]

    assert [(entry["user"]["handle"], entry["is_following"]) for entry in entries] == [
        ("otto", False),
        ("ines", True),
    ]


def test_following_list_is_paged(client, theo):
    older, _ = FollowFactory.create_batch(2, follower=theo)
    cursor = client.get("/users/theo/following?limit=1").json()["next_cursor"]

    page = client.get("/users/theo/following", {"cursor": cursor}).json()

    assert [entry["id"] for entry in page["results"]] == [str(older.followee_id)]


def test_blocked_follower_is_neither_listed_nor_counted(client, user, theo):
    Block.objects.create(blocker=FollowFactory(followee=theo).follower, blocked=user)

    assert client.get("/users/theo/followers").json()["results"] == []
    assert client.get("/users/theo").json()["follower_count"] == 0


@pytest.mark.parametrize(("path", "side"), [("followers", "followee"), ("following", "follower")])
def test_follow_list_query_count_does_not_grow(client, theo, path, side):
    FollowFactory(**{side: theo})
    query_count = count_queries(client, f"/users/theo/{path}")
    FollowFactory.create_batch(19, **{side: theo})

    assert count_queries(client, f"/users/theo/{path}") == query_count
