from decimal import Decimal
from uuid import UUID, uuid4

from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from ringwear.accounts.models import User
from ringwear.catalog.models import Pressing, Release
from ringwear.common.grades import MediaGrade, SleeveGrade
from ringwear.market.models.listings import Listing
from ringwear.media.models import Media


class OrderState(models.TextChoices):
    PENDING_PAYMENT = "pending_payment"
    PAID = "paid"
    SHIPPED = "shipped"
    DELIVERED = "delivered"
    COMPLETED = "completed"
    DISPUTED = "disputed"
    REFUNDED = "refunded"
    CANCELLED = "cancelled"


# The states in which the operator holds the buyer's money.
FUNDED_ORDER_STATES = [
    OrderState.PAID,
    OrderState.SHIPPED,
    OrderState.DELIVERED,
    OrderState.DISPUTED,
]
OPEN_ORDER_STATES = [OrderState.PENDING_PAYMENT, *FUNDED_ORDER_STATES]


class OrderEventKind(models.TextChoices):
    CREATED = "created"
    PAID = "paid"
    SHIPPED = "shipped"
    RECEIPT_CONFIRMED = "receipt_confirmed"
    DELIVERY_ASSUMED = "delivery_assumed"
    COMPLETED = "completed"
    DISPUTED = "disputed"
    SETTLED_AS_COMPLETED = "settled_as_completed"
    SETTLED_AS_REFUNDED = "settled_as_refunded"
    CANCELLED_BY_BUYER = "cancelled_by_buyer"
    CANCELLED_BY_SELLER = "cancelled_by_seller"
    PAYMENT_EXPIRED = "payment_expired"
    SHIPPING_EXPIRED = "shipping_expired"
    LATE_PAYMENT_REFUNDED = "late_payment_refunded"


class OrderRole(models.TextChoices):
    BUYER = "buyer"
    SELLER = "seller"


class OrderAction(models.TextChoices):
    PAY = "pay"
    CANCEL = "cancel"
    SHIP = "ship"
    CONFIRM_RECEIVED = "confirm_received"
    DISPUTE = "dispute"
    RATE = "rate"


class Order(Pressing):
    """A purchase, with a copy of the listing's terms. It outlives both parties' accounts."""

    id = models.UUIDField(primary_key=True, default=uuid4)
    buyer = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    seller = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    listing = models.ForeignKey(Listing, models.SET_NULL, null=True, related_name="+")
    # The seller's record, and the one that completion creates for the buyer.
    record_id = models.UUIDField()
    buyer_record_id = models.UUIDField(null=True)
    release = models.ForeignKey(Release, models.PROTECT, null=True, related_name="+")
    media_grade = models.CharField(max_length=10, choices=MediaGrade)
    sleeve_grade = models.CharField(max_length=10, choices=SleeveGrade)
    condition_notes = models.TextField(default="")
    item_price = models.DecimalField(max_digits=12, decimal_places=2)
    shipping = models.DecimalField(max_digits=12, decimal_places=2)
    fee = models.DecimalField(max_digits=12, decimal_places=2)
    total = models.DecimalField(max_digits=12, decimal_places=2)
    currency = models.CharField(max_length=3)
    state = models.CharField(max_length=20, choices=OrderState, default=OrderState.PENDING_PAYMENT)
    tracking = models.CharField(max_length=100, default="")
    created_at = models.DateTimeField(default=timezone.now)
    paid_at = models.DateTimeField(null=True)
    shipped_at = models.DateTimeField(null=True)
    delivered_at = models.DateTimeField(null=True)
    # When the current state expires. Null while disputed and once closed.
    deadline_at = models.DateTimeField(null=True, db_index=True)
    # When to remind the seller to ship. Null unless the order is paid and no reminder was sent.
    reminder_at = models.DateTimeField(null=True, db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="order_open_once",
                fields=["record_id"],
                condition=Q(state__in=[*OPEN_ORDER_STATES, OrderState.COMPLETED]),
            ),
            models.CheckConstraint(name="order_two_parties", condition=~Q(buyer=F("seller"))),
            models.CheckConstraint(
                name="order_amounts",
                condition=Q(
                    total=F("item_price") + F("shipping"),
                    shipping__gte=0,
                    fee__gte=0,
                    fee__lt=F("total"),
                ),
            ),
        ]
        indexes = [
            models.Index(
                name="order_unpaid", fields=["buyer"], condition=Q(state=OrderState.PENDING_PAYMENT)
            ),
        ]

    @property
    def seller_payout(self) -> Decimal:
        return self.total - self.fee

    @property
    def photos(self) -> list[Media]:
        return [photo.media for photo in self.order_photos.all()]

    def get_role(self, user_id: UUID) -> OrderRole:
        """Return the role of user_id, who must be a party."""
        return OrderRole.BUYER if user_id == self.buyer_id else OrderRole.SELLER


class OrderAddress(models.Model):
    """Where an order ships to. It is a row of its own so that it is deleted with the buyer."""

    order = models.OneToOneField(Order, models.CASCADE, primary_key=True, related_name="address")
    owner = models.ForeignKey(User, models.CASCADE, related_name="+")
    # The fields of AddressSerializer.
    ship_to = models.JSONField()


class OrderPhoto(models.Model):
    order = models.ForeignKey(Order, models.CASCADE, related_name="order_photos")
    media = models.ForeignKey(Media, models.CASCADE, related_name="+")

    class Meta:
        ordering = ["id"]


class OrderEvent(models.Model):
    order = models.ForeignKey(Order, models.CASCADE, related_name="events")
    kind = models.CharField(max_length=30, choices=OrderEventKind)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["id"]
        constraints = [models.UniqueConstraint(name="order_event_once", fields=["order", "kind"])]
