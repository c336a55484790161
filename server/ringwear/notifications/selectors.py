from uuid import UUID

from django.db.models import Q, QuerySet

from ringwear.accounts.selectors import get_hidden_user_ids
from ringwear.notifications.models import MARKET_KINDS, Notification, NotificationSettings


def get_visible_notifications(recipient_id: UUID) -> QuerySet[Notification]:
    """Leave out what blocked and suspended users caused, except in an order or a trade."""
    has_hidden_actor = Q(actor_id__in=get_hidden_user_ids(recipient_id))
    return Notification.objects.filter(
        Q(kind__in=MARKET_KINDS) | ~has_hidden_actor, recipient_id=recipient_id
    )


def count_unread_notifications(recipient_id: UUID) -> int:
    return get_visible_notifications(recipient_id).filter(read_at__isnull=True).count()


def get_notification_settings(user_id: UUID) -> NotificationSettings:
    stored_settings = NotificationSettings.objects.filter(user_id=user_id).first()
    return stored_settings or NotificationSettings(user_id=user_id)
