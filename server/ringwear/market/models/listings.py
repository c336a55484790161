import uuid
from decimal import Decimal

from django.db import models
from django.db.models import F, Q
from django.db.models.functions import Coalesce
from django.utils import timezone

from ringwear.accounts.models import User
from ringwear.collection.models import Record
from ringwear.market.revisions import calculate_revision
from ringwear.media.models import Media

MIN_PRICE = Decimal(1)
MAX_PRICE = Decimal(100_000)
# Sort keys that put the listings without a price last.
ASCENDING_PRICE_KEY = Coalesce("price", MAX_PRICE + 1)
DESCENDING_PRICE_KEY = Coalesce("price", MIN_PRICE - 1)


class ListingKind(models.TextChoices):
    SALE = "sale"
    TRADE = "trade"
    BOTH = "both"


class ListingState(models.TextChoices):
    ACTIVE = "active"
    RESERVED = "reserved"
    SOLD = "sold"
    WITHDRAWN = "withdrawn"


OPEN_LISTING_STATES = [ListingState.ACTIVE, ListingState.RESERVED]


class Listing(models.Model):
    """An offer of one record. Its pressing and grades are read from the record, never copied."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    seller = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    record = models.ForeignKey(Record, models.CASCADE, related_name="+")
    kind = models.CharField(max_length=10, choices=ListingKind)
    price = models.DecimalField(max_digits=12, decimal_places=2, null=True)
    shipping_price = models.DecimalField(max_digits=12, decimal_places=2)
    currency = models.CharField(max_length=3)
    # The ISO 3166-1 alpha-2 code of the country that the record ships from.
    country = models.CharField(max_length=2)
    condition_notes = models.TextField(default="")
    state = models.CharField(max_length=10, choices=ListingState, default=ListingState.ACTIVE)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="listing_open_once",
                fields=["record"],
                condition=Q(state__in=OPEN_LISTING_STATES),
            ),
            models.CheckConstraint(
                name="listing_price_matches_kind",
                condition=Q(kind=ListingKind.TRADE, price__isnull=True)
                | Q(
                    ~Q(kind=ListingKind.TRADE),
                    price__isnull=False,
                    price__range=(MIN_PRICE, MAX_PRICE),
                ),
            ),
            models.CheckConstraint(
                name="listing_shipping_not_negative", condition=Q(shipping_price__gte=0)
            ),
        ]
        indexes = [
            models.Index(
                name="listing_by_date",
                fields=["created_at", "id"],
                # The Market's filters then skip listings without reading the table.
                include=["record", "seller", "kind", "price"],
                condition=Q(state=ListingState.ACTIVE),
            ),
            models.Index(
                name="listing_by_price",
                fields=["price", "id"],
                condition=Q(state=ListingState.ACTIVE),
            ),
            models.Index(
                ASCENDING_PRICE_KEY,
                F("id"),
                name="listing_by_lowest_price",
                condition=Q(state=ListingState.ACTIVE),
            ),
            models.Index(
                DESCENDING_PRICE_KEY,
                F("id"),
                name="listing_by_highest_price",
                condition=Q(state=ListingState.ACTIVE),
            ),
            models.Index(name="listing_by_seller", fields=["seller", "created_at", "id"]),
        ]

    @property
    def photos(self) -> list[Media]:
        return [photo.media for photo in self.listing_photos.all()]

    @property
    def revision(self) -> str:
        """A digest of every term that a buyer sees, those of the record included."""
        return calculate_revision(
            self.record,
            self.kind,
            None if self.price is None else f"{self.price:.2f}",
            f"{self.shipping_price:.2f}",
            self.currency,
            self.country,
            self.condition_notes,
            [photo.media_id for photo in self.listing_photos.all()],
        )


class ListingPhoto(models.Model):
    listing = models.ForeignKey(
        Listing, models.CASCADE, related_name="listing_photos", db_index=False
    )
    media = models.ForeignKey(Media, models.CASCADE, related_name="+")

    class Meta:
        ordering = ["id"]
        constraints = [
            models.UniqueConstraint(name="listing_photo_unique", fields=["listing", "media"]),
        ]


class ListingEvent(models.Model):
    """A listing's entry into a state."""

    listing = models.ForeignKey(Listing, models.CASCADE, related_name="events")
    state = models.CharField(max_length=10, choices=ListingState)
    created_at = models.DateTimeField(default=timezone.now)
