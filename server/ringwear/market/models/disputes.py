import uuid

from django.db import models
from django.db.models import Q
from django.utils import timezone

from ringwear.accounts.models import User
from ringwear.market.models.orders import Order
from ringwear.market.models.trades import Trade
from ringwear.media.models import Media


class DisputeOutcome(models.TextChoices):
    REFUNDED = "refunded"
    COMPLETED = "completed"


class Dispute(models.Model):
    """A party's complaint about an order or a trade. It holds their text, so it cascades."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    order = models.OneToOneField(Order, models.CASCADE, null=True, related_name="dispute")
    trade = models.OneToOneField(Trade, models.CASCADE, null=True, related_name="dispute")
    opener = models.ForeignKey(User, models.CASCADE, related_name="+")
    reason = models.TextField()
    created_at = models.DateTimeField(default=timezone.now)
    outcome = models.CharField(max_length=10, choices=DisputeOutcome, null=True)  # noqa: DJ001
    # The moderator's explanation to both parties.
    settlement_note = models.TextField(default="")
    settled_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="dispute_one_subject",
                condition=Q(order__isnull=True) ^ Q(trade__isnull=True),
            ),
        ]
        indexes = [
            models.Index(
                name="dispute_open",
                fields=["created_at", "id"],
                condition=Q(settled_at__isnull=True),
            ),
        ]

    @property
    def title(self) -> str:
        subject = self.order or self.trade
        return subject.title if subject else ""

    @property
    def photos(self) -> list[Media]:
        return [photo.media for photo in self.dispute_photos.all()]


class DisputePhoto(models.Model):
    dispute = models.ForeignKey(Dispute, models.CASCADE, related_name="dispute_photos")
    media = models.ForeignKey(Media, models.CASCADE, related_name="+")

    class Meta:
        ordering = ["id"]
