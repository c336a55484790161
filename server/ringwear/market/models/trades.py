from decimal import Decimal
from uuid import UUID, uuid4

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from ringwear.accounts.models import User
from ringwear.catalog.models import Pressing, Release
from ringwear.common.grades import MediaGrade, SleeveGrade
from ringwear.market.models.listings import Listing


class TradeState(models.TextChoices):
    PROPOSED = "proposed"
    COUNTERED = "countered"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    # At least one party has shipped.
    SHIPPED = "shipped"
    DISPUTED = "disputed"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


NEGOTIATING_TRADE_STATES = (TradeState.PROPOSED, TradeState.COUNTERED)
# The states in which every record of the current terms is reserved.
BINDING_TRADE_STATES = (TradeState.ACCEPTED, TradeState.SHIPPED, TradeState.DISPUTED)
OPEN_TRADE_STATES = (*NEGOTIATING_TRADE_STATES, *BINDING_TRADE_STATES)


class TradeRole(models.TextChoices):
    PROPOSER = "proposer"
    RECEIVER = "receiver"


OTHER_ROLES: dict[str, TradeRole] = {
    TradeRole.PROPOSER: TradeRole.RECEIVER,
    TradeRole.RECEIVER: TradeRole.PROPOSER,
}


class TradeEventKind(models.TextChoices):
    PROPOSED = "proposed"
    COUNTERED = "countered"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"
    # Another trade reserved one of the records.
    SUPERSEDED = "superseded"
    PROPOSAL_EXPIRED = "proposal_expired"
    ADDRESS_SET = "address_set"
    PAID = "paid"
    CANCELLED = "cancelled"
    PAYMENT_EXPIRED = "payment_expired"
    SHIPPING_EXPIRED = "shipping_expired"
    SHIPPED = "shipped"
    RECEIVED = "received"
    COMPLETED = "completed"
    DISPUTED = "disputed"
    SETTLED_AS_COMPLETED = "settled_as_completed"
    SETTLED_AS_CANCELLED = "settled_as_cancelled"
    LATE_PAYMENT_REFUNDED = "late_payment_refunded"


class TradeAction(models.TextChoices):
    ACCEPT = "accept"
    COUNTER = "counter"
    DECLINE = "decline"
    WITHDRAW = "withdraw"
    SET_ADDRESS = "set_address"
    PAY = "pay"
    CANCEL = "cancel"
    SHIP = "ship"
    CONFIRM_RECEIVED = "confirm_received"
    DISPUTE = "dispute"
    RATE = "rate"


class Trade(models.Model):
    """An exchange of records between two users. It outlives both parties' accounts."""

    id = models.UUIDField(primary_key=True, default=uuid4)
    proposer = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    receiver = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    # The receiver's listing from which the trade was proposed.
    listing = models.ForeignKey(Listing, models.SET_NULL, null=True, related_name="+")
    # The current version. Null only inside the transaction that creates the trade.
    current_terms = models.OneToOneField("TradeTerms", models.SET_NULL, null=True, related_name="+")
    state = models.CharField(max_length=10, choices=TradeState, default=TradeState.PROPOSED)
    # The parties who have to act for the trade to go on. Lists sort and count by it.
    awaited_roles = ArrayField(models.CharField(max_length=10, choices=TradeRole), default=list)
    created_at = models.DateTimeField(default=timezone.now)
    accepted_at = models.DateTimeField(null=True)
    paid_at = models.DateTimeField(null=True)
    # When the trade expires. Null once a party has shipped, and once closed.
    deadline_at = models.DateTimeField(null=True, db_index=True)

    class Meta:
        constraints = [
            models.CheckConstraint(name="trade_two_parties", condition=~Q(proposer=F("receiver"))),
            models.UniqueConstraint(
                name="trade_proposed_once",
                fields=["listing", "proposer"],
                condition=Q(state__in=NEGOTIATING_TRADE_STATES),
            ),
        ]

    @property
    def terms(self) -> "TradeTerms":
        if self.current_terms is None:
            raise ValueError(f"Trade {self.id} has no current_terms.")
        return self.current_terms

    @property
    def title(self) -> str:
        """The title of the first record that the proposer gets."""
        return self.terms.requested_items[0].title

    @property
    def is_awaiting_payment(self) -> bool:
        has_top_up = self.terms.top_up_payer is not None
        return self.state == TradeState.ACCEPTED and has_top_up and self.paid_at is None

    def get_role(self, user_id: UUID) -> TradeRole:
        """Return the role of user_id, who must be a party."""
        return TradeRole.PROPOSER if user_id == self.proposer_id else TradeRole.RECEIVER

    def get_user_id(self, role: str) -> UUID | None:
        """Return the user in role, or None if their account is deleted."""
        return self.proposer_id if role == TradeRole.PROPOSER else self.receiver_id


class TradeTerms(models.Model):
    """One version of what is exchanged. A counter adds a version and never changes one."""

    id = models.UUIDField(primary_key=True, default=uuid4)
    trade = models.ForeignKey(Trade, models.CASCADE, related_name="versions", db_index=False)
    version = models.PositiveSmallIntegerField()
    author_role = models.CharField(max_length=10, choices=TradeRole)
    cash_top_up = models.DecimalField(max_digits=12, decimal_places=2, default=Decimal(0))
    top_up_payer = models.CharField(max_length=10, choices=TradeRole, null=True)  # noqa: DJ001
    currency = models.CharField(max_length=3)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["version"]
        constraints = [
            models.UniqueConstraint(name="trade_version_unique", fields=["trade", "version"]),
            models.CheckConstraint(
                name="trade_top_up_has_payer",
                condition=Q(cash_top_up=0, top_up_payer__isnull=True)
                | Q(cash_top_up__gt=0, top_up_payer__isnull=False),
            ),
        ]

    @property
    def offered_items(self) -> list["TradeItem"]:
        return self.get_items(TradeRole.PROPOSER)

    @property
    def requested_items(self) -> list["TradeItem"]:
        return self.get_items(TradeRole.RECEIVER)

    @property
    def record_ids(self) -> list[UUID]:
        return [item.record_id for item in self.items.all()]

    def get_items(self, owner_role: str) -> list["TradeItem"]:
        return [item for item in self.items.all() if item.owner_role == owner_role]


class TradeItem(Pressing):
    """A record as it was described when the terms were written."""

    terms = models.ForeignKey(TradeTerms, models.CASCADE, related_name="items", db_index=False)
    owner_role = models.CharField(max_length=10, choices=TradeRole)
    # The owner's record, and the one that completion creates for the other party.
    record_id = models.UUIDField(db_index=True)
    new_record_id = models.UUIDField(null=True)
    release = models.ForeignKey(Release, models.PROTECT, null=True, related_name="+")
    media_grade = models.CharField(max_length=10, choices=MediaGrade, null=True)  # noqa: DJ001
    sleeve_grade = models.CharField(max_length=10, choices=SleeveGrade, null=True)  # noqa: DJ001

    class Meta:
        ordering = ["id"]
        constraints = [
            models.UniqueConstraint(name="trade_item_unique", fields=["terms", "record_id"]),
        ]


class TradeMessage(models.Model):
    """The text sent with a version. It is a separate row, so it is deleted with its author."""

    terms = models.OneToOneField(
        TradeTerms, models.CASCADE, primary_key=True, related_name="message"
    )
    author = models.ForeignKey(User, models.CASCADE, related_name="+")
    text = models.TextField()


class TradeParty(models.Model):
    """One user's progress in an accepted trade. It is deleted with that user."""

    trade = models.ForeignKey(Trade, models.CASCADE, related_name="parties", db_index=False)
    role = models.CharField(max_length=10, choices=TradeRole)
    user = models.ForeignKey(User, models.CASCADE, related_name="+")
    # Where this user receives, as the fields of AddressSerializer. Erased when the trade closes.
    address = models.JSONField(null=True)
    # Of the parcel that this user sends.
    tracking = models.CharField(max_length=100, default="")
    shipped_at = models.DateTimeField(null=True)
    # When this user confirmed receipt of the other party's parcel.
    received_at = models.DateTimeField(null=True)

    class Meta:
        ordering = ["role"]
        constraints = [models.UniqueConstraint(name="trade_party_unique", fields=["trade", "role"])]

    @property
    def has_address(self) -> bool:
        return self.address is not None


class TradeEvent(models.Model):
    trade = models.ForeignKey(Trade, models.CASCADE, related_name="events")
    kind = models.CharField(max_length=30, choices=TradeEventKind)
    # Null when a deadline, a moderator or another trade caused it.
    actor_role = models.CharField(max_length=10, choices=TradeRole, null=True)  # noqa: DJ001
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["id"]
