from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.text import Truncator

from ringwear.accounts.selectors import get_blocked_user_ids
from ringwear.notifications.models import (
    MARKET_KINDS,
    Notification,
    NotificationKind,
    NotificationSettings,
)
from ringwear.notifications.selectors import get_notification_settings
from ringwear.notifications.tasks import send_notification_email

MAX_SUBJECT_LENGTH = 120


def notify_user(
    *,
    recipient_id: UUID,
    kind: NotificationKind,
    actor_id: UUID | None = None,
    target_id: UUID | None = None,
    subject: str = "",
) -> None:
    """Add an entry to the inbox of recipient_id, unless they caused it or have muted kind.

    One of MARKET_KINDS is also e-mailed after commit. Any other kind is dropped across a block.
    """
    settings = get_notification_settings(recipient_id)
    if recipient_id == actor_id or not settings.allows_kind(kind):
        return
    is_market_kind = kind in MARKET_KINDS
    if not is_market_kind and actor_id in get_blocked_user_ids(recipient_id):
        return
    notification = Notification(
        recipient_id=recipient_id,
        kind=kind,
        actor_id=actor_id,
        target_id=target_id,
        subject=Truncator(subject).chars(MAX_SUBJECT_LENGTH),
    )
    # A repeated follow or like conflicts with the constraint notification_not_repeated.
    Notification.objects.bulk_create([notification], ignore_conflicts=True)
    if is_market_kind and settings.market_email:
        transaction.on_commit(lambda: send_notification_email.delay(notification.id), robust=True)


def delete_notifications(*, target_ids: Iterable[UUID]) -> None:
    """Delete every entry about target_ids, which no longer exist."""
    Notification.objects.filter(target_id__in=target_ids).delete()


def mark_notifications_read(*, recipient_id: UUID, until: datetime) -> None:
    Notification.objects.filter(
        recipient_id=recipient_id, read_at__isnull=True, created_at__lte=until
    ).update(read_at=timezone.now())


def update_notification_settings(
    *, user_id: UUID, changes: dict[str, bool]
) -> NotificationSettings:
    return NotificationSettings.objects.update_or_create(user_id=user_id, defaults=changes)[0]
