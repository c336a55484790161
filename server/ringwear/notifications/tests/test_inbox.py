from uuid import uuid4

import pytest

from ringwear.accounts.models import Block
from ringwear.accounts.tests.factories import UserFactory
from ringwear.common.pagination import MAX_PAGE_SIZE
from ringwear.common.tests.queries import count_queries
from ringwear.notifications.models import Notification, NotificationKind
from ringwear.notifications.services import delete_notifications, notify_user


@pytest.fixture
def actor(db):
    return UserFactory()


def add_entry(recipient, actor, kind=NotificationKind.POST_COMMENTED, **fields):
    notify_user(recipient_id=recipient.id, actor_id=actor and actor.id, kind=kind, **fields)


def list_entries(client):
    return client.get("/notifications", {"limit": MAX_PAGE_SIZE}).json()["results"]


def get_unread_count(client):
    return client.get("/notifications/unread-count").json()["unread_count"]


def test_inbox_lists_the_callers_entries_newest_first(client, user, actor):
    add_entry(user, actor, subject="Older")
    add_entry(user, None, subject="Newer")
    add_entry(actor, user, subject="Of another user")

    assert [entry["subject"] for entry in list_entries(client)] == ["Newer", "Older"]


def test_own_action_adds_no_entry(client, user):
    add_entry(user, user)

    assert list_entries(client) == []


def test_repeated_like_adds_one_entry(client, user, actor):
    post_id = uuid4()
    for _ in range(2):
        add_entry(user, actor, NotificationKind.POST_LIKED, target_id=post_id)

    assert len(list_entries(client)) == 1


def test_marking_read_leaves_newer_entries_unread(client, user, actor):
    add_entry(user, actor)
    [shown] = list_entries(client)
    add_entry(user, actor)

    client.post("/notifications/read", {"until": shown["created_at"]})

    assert get_unread_count(client) == 1


def test_marking_read_leaves_other_users_entries_unread(client, user, actor):
    add_entry(actor, user)

    client.post("/notifications/read", {"until": "2100-01-01T00:00:00Z"})

    assert Notification.objects.get().read_at is None


@pytest.mark.parametrize("is_recipient_blocker", [True, False])
def test_no_entry_is_added_across_a_block(user, actor, is_recipient_blocker):
    blocker, blocked = (user, actor) if is_recipient_blocker else (actor, user)
    Block.objects.create(blocker=blocker, blocked=blocked)

    add_entry(user, actor)

    assert not Notification.objects.exists()


def test_block_hides_only_the_earlier_entries_of_that_user(client, user, actor):
    add_entry(user, actor)
    add_entry(user, None, NotificationKind.POST_HIDDEN)

    Block.objects.create(blocker=user, blocked=actor)

    assert [entry["kind"] for entry in list_entries(client)] == ["post_hidden"]
    assert get_unread_count(client) == 1


@pytest.mark.parametrize("kind", [NotificationKind.ORDER_SHIPPED, NotificationKind.TRADE_SHIPPED])
def test_market_entry_crosses_a_block(client, user, actor, kind):
    Block.objects.create(blocker=user, blocked=actor)

    add_entry(user, actor, kind)

    assert get_unread_count(client) == 1


@pytest.mark.parametrize(
    ("setting", "prefix"),
    [
        ("follows", "follow"),
        ("likes", "post_liked"),
        ("comments", "post_commented"),
        ("orders", "order_"),
        ("trades", "trade_"),
    ],
)
def test_setting_mutes_only_its_kinds(client, user, actor, setting, prefix):
    client.patch("/notifications/settings", {setting: False})

    for kind in NotificationKind:
        add_entry(user, actor, kind)

    assert {entry["kind"] for entry in list_entries(client)} == {
        kind for kind in NotificationKind.values if not kind.startswith(prefix)
    }


def test_changing_a_setting_keeps_the_others(client):
    client.patch("/notifications/settings", {"likes": False})
    client.patch("/notifications/settings", {"trades": False})

    settings = client.get("/notifications/settings").json()

    assert [name for name, is_on in settings.items() if not is_on] == ["likes", "trades"]


def test_entries_of_a_deleted_target_are_deleted(client, user, actor):
    post_id = uuid4()
    add_entry(user, actor, target_id=post_id)
    add_entry(user, actor, target_id=uuid4(), subject="Kept")

    delete_notifications(target_ids=[post_id])

    assert [entry["subject"] for entry in list_entries(client)] == ["Kept"]


def test_inbox_query_count_does_not_grow(client, user, actor):
    add_entry(user, actor)
    query_count = count_queries(client, "/notifications")
    for other_actor in UserFactory.create_batch(19):
        add_entry(user, other_actor)

    assert count_queries(client, "/notifications") == query_count
