from uuid import uuid4

import pytest

from ringwear.notifications.emails import EMAIL_TEXTS, email_notification
from ringwear.notifications.models import MARKET_KINDS, Notification, NotificationKind
from ringwear.notifications.services import notify_user


@pytest.fixture
def notify_and_commit(user, django_capture_on_commit_callbacks):
    def run_notify(kind, subject="Embers"):
        with django_capture_on_commit_callbacks(execute=True):
            notify_user(recipient_id=user.id, kind=kind, subject=subject)

    return run_notify


def test_every_market_kind_has_an_email_text():
    assert set(EMAIL_TEXTS) == set(MARKET_KINDS)


def test_sale_is_emailed(user, notify_and_commit, mailoutbox):
    notify_and_commit(NotificationKind.ORDER_SOLD)

    [message] = mailoutbox
    assert message.to == [user.email]
    assert message.body.startswith("You sold a record: Embers\n")


def test_nothing_is_emailed_before_commit(user, mailoutbox):
    notify_user(recipient_id=user.id, kind=NotificationKind.ORDER_SOLD)

    assert mailoutbox == []


def test_like_is_not_emailed(notify_and_commit, mailoutbox):
    notify_and_commit(NotificationKind.POST_LIKED)

    assert mailoutbox == []


def test_users_text_stays_in_the_plain_body(notify_and_commit, mailoutbox):
    title = "<b>Embers</b> {side}\nB & C"

    notify_and_commit(NotificationKind.ORDER_SOLD, title)

    [message] = mailoutbox
    assert message.subject == "Ringwear: You sold a record"
    assert message.message().get_content_type() == "text/plain"
    assert title in message.body


def test_turning_email_off_keeps_the_inbox_entry(client, notify_and_commit, mailoutbox):
    client.patch("/notifications/settings", {"market_email": False})

    notify_and_commit(NotificationKind.ORDER_SOLD)

    assert (mailoutbox, Notification.objects.count()) == ([], 1)


def test_deleted_entry_is_not_emailed(db, mailoutbox):
    email_notification(uuid4())

    assert mailoutbox == []
