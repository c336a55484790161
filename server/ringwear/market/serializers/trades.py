from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from ringwear.accounts.serializers import RatedUserSerializer
from ringwear.collection.models import Record
from ringwear.common.grades import MediaGrade, SleeveGrade
from ringwear.common.pagination import PageSerializer
from ringwear.common.serializers import MoneyField, PlainSerializer
from ringwear.market.models.trades import (
    OTHER_ROLES,
    Trade,
    TradeAction,
    TradeEventKind,
    TradeItem,
    TradeRole,
    TradeState,
)
from ringwear.market.revisions import calculate_revision
from ringwear.market.selectors.deals import DealGroup
from ringwear.market.selectors.trade_records import get_outdated_record_ids
from ringwear.market.serializers.addresses import AddressSerializer
from ringwear.market.serializers.disputes import DisputeSerializer
from ringwear.market.serializers.ratings import RatingSerializer
from ringwear.market.trade_rules import (
    get_required_action,
    get_trade_actions,
    get_visible_trade_address,
)
from ringwear.payments.models import PaymentProgress
from ringwear.payments.selectors import get_payment_status
from ringwear.valuations.serializers import ReleaseValuationSerializer


class TradeRecordSerializer(PlainSerializer):
    """What the other party of a trade learns of a record."""

    record_id = serializers.UUIDField()
    revision = serializers.SerializerMethodField(help_text="Changes with the pressing or a grade.")
    release_id = serializers.IntegerField(allow_null=True)
    artist = serializers.CharField()
    title = serializers.CharField()
    year = serializers.IntegerField(allow_null=True)
    variant = serializers.CharField()
    thumbnail_url = serializers.CharField(source="release.thumbnail_url", allow_null=True)
    media_grade = serializers.ChoiceField(MediaGrade.choices, allow_null=True)
    sleeve_grade = serializers.ChoiceField(SleeveGrade.choices, allow_null=True)
    valuation = ReleaseValuationSerializer(source="release.valuation", allow_null=True)

    def get_revision(self, record: Record | TradeItem) -> str:
        return calculate_revision(record)


class TradeRecordPageSerializer(PageSerializer):
    results = TradeRecordSerializer(many=True)


class TradeItemSerializer(TradeRecordSerializer):
    new_record_id = serializers.UUIDField(
        allow_null=True, help_text="The new owner's record, once the trade is completed."
    )


class TradeTermsSerializer(PlainSerializer):
    version = serializers.IntegerField()
    author_role = serializers.ChoiceField(TradeRole.choices)
    offered_items = TradeItemSerializer(many=True, help_text="The proposer's records.")
    requested_items = TradeItemSerializer(many=True, help_text="The receiver's records.")
    cash_top_up = MoneyField()
    top_up_payer = serializers.ChoiceField(TradeRole.choices, allow_null=True)
    currency = serializers.CharField()
    created_at = serializers.DateTimeField()


class TradeHistoryEntrySerializer(TradeTermsSerializer):
    message = serializers.CharField(source="message.text", allow_null=True)


class TradePartySerializer(PlainSerializer):
    role = serializers.ChoiceField(TradeRole.choices)
    has_address = serializers.BooleanField()
    tracking = serializers.CharField()
    shipped_at = serializers.DateTimeField(allow_null=True)
    received_at = serializers.DateTimeField(
        allow_null=True, help_text="When this party confirmed receipt of the other's parcel."
    )


class TradeEventSerializer(PlainSerializer):
    kind = serializers.ChoiceField(TradeEventKind.choices)
    actor_role = serializers.ChoiceField(TradeRole.choices, allow_null=True)
    created_at = serializers.DateTimeField()


class TradeOverviewSerializer(PlainSerializer):
    """A trade without addresses or messages. A party whose account is deleted is null."""

    id = serializers.UUIDField()
    listing_id = serializers.UUIDField(allow_null=True)
    proposer = RatedUserSerializer(allow_null=True)
    receiver = RatedUserSerializer(allow_null=True)
    state = serializers.ChoiceField(TradeState.choices)
    terms = TradeTermsSerializer()
    parties = TradePartySerializer(many=True, help_text="Empty until the trade is accepted.")
    created_at = serializers.DateTimeField()
    accepted_at = serializers.DateTimeField(allow_null=True)
    paid_at = serializers.DateTimeField(allow_null=True)
    deadline_at = serializers.DateTimeField(allow_null=True)


class TradeSummarySerializer(TradeOverviewSerializer):
    """A trade as one of its parties sees it in a list."""

    group = serializers.ChoiceField(DealGroup.choices)
    role = serializers.SerializerMethodField()
    required_action = serializers.SerializerMethodField()

    @extend_schema_field(serializers.ChoiceField(TradeRole.choices))
    def get_role(self, trade: Trade) -> TradeRole:
        return trade.get_role(self.context["user_id"])

    @extend_schema_field(serializers.ChoiceField(TradeAction.choices, allow_null=True))
    def get_required_action(self, trade: Trade) -> TradeAction | None:
        return get_required_action(trade, self.get_role(trade))


class TradePageSerializer(PageSerializer):
    results = TradeSummarySerializer(many=True)


class TradeSerializer(TradeSummarySerializer):
    """A trade as one of its parties sees it."""

    versions = TradeHistoryEntrySerializer(many=True, help_text="Oldest first.")
    events = TradeEventSerializer(many=True)
    dispute = DisputeSerializer(allow_null=True)
    ratings = RatingSerializer(many=True)
    own_address = serializers.SerializerMethodField()
    ship_to = serializers.SerializerMethodField()
    payment_status = serializers.SerializerMethodField()
    actions = serializers.SerializerMethodField()
    outdated_record_ids = serializers.SerializerMethodField(
        help_text="The records that keep the current terms from being accepted."
    )

    @extend_schema_field(AddressSerializer(allow_null=True))
    def get_own_address(self, trade: Trade) -> dict[str, str] | None:
        role = self.get_role(trade)
        return get_visible_trade_address(trade, owner_role=role, viewer_role=role)

    @extend_schema_field(AddressSerializer(allow_null=True))
    def get_ship_to(self, trade: Trade) -> dict[str, str] | None:
        role = self.get_role(trade)
        return get_visible_trade_address(trade, owner_role=OTHER_ROLES[role], viewer_role=role)

    @extend_schema_field(serializers.ChoiceField(PaymentProgress.choices))
    def get_payment_status(self, trade: Trade) -> PaymentProgress:
        return get_payment_status(trade.id)

    @extend_schema_field(serializers.ListField(child=serializers.ChoiceField(TradeAction.choices)))
    def get_actions(self, trade: Trade) -> list[TradeAction]:
        return get_trade_actions(trade, self.get_role(trade))

    def get_outdated_record_ids(self, trade: Trade) -> list[UUID]:
        return get_outdated_record_ids(trade)
