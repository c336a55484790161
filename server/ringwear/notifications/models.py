import uuid

from django.db import models
from django.utils import timezone

from ringwear.accounts.models import User


class NotificationKind(models.TextChoices):
    """The prefix of a kind names what target_id refers to."""

    FOLLOW = "follow"
    POST_LIKED = "post_liked"
    POST_COMMENTED = "post_commented"
    POST_HIDDEN = "post_hidden"
    POST_RESTORED = "post_restored"
    CONTENT_REMOVED = "content_removed"
    ACCOUNT_SUSPENDED = "account_suspended"
    ORDER_SOLD = "order_sold"
    ORDER_SHIP_REMINDER = "order_ship_reminder"
    ORDER_SHIPPED = "order_shipped"
    ORDER_COMPLETED = "order_completed"
    ORDER_CANCELLED = "order_cancelled"
    ORDER_DISPUTED = "order_disputed"
    ORDER_REFUNDED = "order_refunded"
    TRADE_PROPOSED = "trade_proposed"
    TRADE_COUNTERED = "trade_countered"
    TRADE_ACCEPTED = "trade_accepted"
    TRADE_DECLINED = "trade_declined"
    TRADE_SHIPPED = "trade_shipped"
    TRADE_COMPLETED = "trade_completed"
    TRADE_CANCELLED = "trade_cancelled"
    TRADE_DISPUTED = "trade_disputed"


class Notification(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    recipient = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    # Null when a deadline or a moderator caused it.
    actor = models.ForeignKey(User, models.CASCADE, null=True, related_name="+")
    kind = models.CharField(max_length=30, choices=NotificationKind)
    target_id = models.UUIDField(null=True, db_index=True)
    # What it concerns, such as a record's title or the start of a post.
    subject = models.CharField(max_length=200, default="")
    created_at = models.DateTimeField(default=timezone.now)
    read_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [models.Index(name="notification_list", fields=["recipient", "created_at", "id"])]
