import uuid

from django.db import models
from django.db.models import Q
from django.utils import timezone

from ringwear.accounts.models import User
from ringwear.market.models.orders import Order
from ringwear.market.models.trades import Trade

MIN_STARS = 1
MAX_STARS = 5


class Rating(models.Model):
    """One party's rating of the other."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    order = models.ForeignKey(
        Order, models.CASCADE, null=True, related_name="ratings", db_index=False
    )
    trade = models.ForeignKey(
        Trade, models.CASCADE, null=True, related_name="ratings", db_index=False
    )
    rater = models.ForeignKey(User, models.CASCADE, related_name="+")
    ratee = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    stars = models.PositiveSmallIntegerField()
    text = models.TextField(default="")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="rating_once_per_order", fields=["order", "rater"]),
            models.UniqueConstraint(name="rating_once_per_trade", fields=["trade", "rater"]),
            models.CheckConstraint(
                name="rating_one_subject", condition=Q(order__isnull=True) ^ Q(trade__isnull=True)
            ),
            models.CheckConstraint(
                name="rating_stars_range", condition=Q(stars__range=(MIN_STARS, MAX_STARS))
            ),
        ]
        indexes = [models.Index(name="rating_list", fields=["ratee", "created_at", "id"])]
