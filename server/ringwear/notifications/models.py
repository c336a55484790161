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
    ACCOUNT_REINSTATED = "account_reinstated"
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
    TRADE_READY_TO_SHIP = "trade_ready_to_ship"
    TRADE_ADDRESS_CHANGED = "trade_address_changed"
    TRADE_SHIPPED = "trade_shipped"
    TRADE_COMPLETED = "trade_completed"
    TRADE_CANCELLED = "trade_cancelled"
    TRADE_DISPUTED = "trade_disputed"
    TRADE_REFUNDED = "trade_refunded"


# Entries about an order or a trade. They are also e-mailed, and a block does not stop them.
MARKET_KINDS = [kind for kind in NotificationKind if kind.startswith(("order_", "trade_"))]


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
        constraints = [
            # Following or liking again does not notify again.
            models.UniqueConstraint(
                name="notification_not_repeated",
                fields=["recipient", "actor", "kind", "target_id"],
                condition=models.Q(kind__in=[NotificationKind.FOLLOW, NotificationKind.POST_LIKED]),
            ),
        ]
        indexes = [
            models.Index(name="notification_list", fields=["recipient", "created_at", "id"]),
            models.Index(
                name="notification_unread",
                fields=["recipient"],
                condition=models.Q(read_at__isnull=True),
            ),
        ]


class NotificationSettings(models.Model):
    """What a user receives. A user without a row has the defaults."""

    user = models.OneToOneField(User, models.CASCADE, primary_key=True, related_name="+")
    follows = models.BooleanField(default=True)
    likes = models.BooleanField(default=True)
    comments = models.BooleanField(default=True)
    orders = models.BooleanField(default=True)
    trades = models.BooleanField(default=True)
    market_email = models.BooleanField(default=True)

    def allows_kind(self, kind: NotificationKind) -> bool:
        """Moderation notices have no setting and are always allowed."""
        if kind in MARKET_KINDS:
            return self.orders if kind.startswith("order_") else self.trades
        return {
            NotificationKind.FOLLOW: self.follows,
            NotificationKind.POST_LIKED: self.likes,
            NotificationKind.POST_COMMENTED: self.comments,
        }.get(kind, True)
