from rest_framework import serializers

from ringwear.accounts.serializers import UserSummarySerializer
from ringwear.common.pagination import PageSerializer
from ringwear.common.serializers import PlainSerializer
from ringwear.market.models.disputes import DisputeOutcome
from ringwear.market.serializers.disputes import DisputeSerializer
from ringwear.market.serializers.orders import OrderTermsSerializer
from ringwear.market.serializers.trades import TradeOverviewSerializer
from ringwear.media.serializers import MediaSerializer
from ringwear.payments.serializers import PayoutSerializer


class DisputedOrderSerializer(OrderTermsSerializer):
    """What a moderator sees of an order. It has no address."""

    photos = MediaSerializer(many=True)
    tracking = serializers.CharField()
    shipped_at = serializers.DateTimeField()


class OpenDisputeSerializer(DisputeSerializer):
    order = DisputedOrderSerializer(allow_null=True)
    trade = TradeOverviewSerializer(allow_null=True)
    is_party = serializers.BooleanField(help_text="If true, the caller cannot settle it.")


class OpenDisputePageSerializer(PageSerializer):
    results = OpenDisputeSerializer(many=True)


class SettlementSerializer(PlainSerializer):
    outcome = serializers.ChoiceField(DisputeOutcome.choices)
    note = serializers.CharField(
        max_length=1000, allow_blank=True, default="", help_text="Shown to both parties."
    )


class DuePayoutSerializer(PayoutSerializer):
    recipient = UserSummarySerializer(allow_null=True)
    recipient_email = serializers.CharField(
        source="recipient.email", allow_null=True, help_text="For arranging the transfer."
    )


class DuePayoutPageSerializer(PageSerializer):
    results = DuePayoutSerializer(many=True)


class PayoutTransferSerializer(PlainSerializer):
    transfer_reference = serializers.CharField(max_length=100)
