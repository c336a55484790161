from uuid import UUID

from django.utils.text import Truncator

from ringwear.notifications.models import Notification, NotificationKind

MAX_SUBJECT_LENGTH = 120


def notify_user(
    *,
    recipient_id: UUID,
    kind: NotificationKind,
    actor_id: UUID | None = None,
    target_id: UUID | None = None,
    subject: str = "",
) -> None:
    """Add an entry to the inbox of recipient_id, unless they caused it."""
    if recipient_id == actor_id:
        return
    Notification.objects.create(
        recipient_id=recipient_id,
        kind=kind,
        actor_id=actor_id,
        target_id=target_id,
        subject=Truncator(subject).chars(MAX_SUBJECT_LENGTH),
    )
