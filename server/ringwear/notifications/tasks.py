from uuid import UUID

from celery import shared_task

from ringwear.notifications.emails import email_notification


# SMTP and socket errors are subclasses of OSError.
@shared_task(autoretry_for=(OSError,), retry_backoff=30, max_retries=6)
def send_notification_email(notification_id: UUID) -> None:
    email_notification(notification_id)
