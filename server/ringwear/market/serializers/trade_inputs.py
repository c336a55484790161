from decimal import Decimal
from typing import Any

from rest_framework import serializers

from ringwear.common.pagination import PageQuerySerializer
from ringwear.common.serializers import MoneyField, PlainSerializer
from ringwear.market.models.listings import MAX_PRICE, MIN_PRICE
from ringwear.market.models.trades import TradeRole
from ringwear.market.serializers.fields import DistinctIdsField

MAX_RECORDS_PER_SIDE = 10
MAX_MESSAGE_LENGTH = 1000


class TradeTermsInputSerializer(PlainSerializer):
    id = serializers.UUIDField()
    offered_record_ids = DistinctIdsField(
        min_length=1, max_length=MAX_RECORDS_PER_SIDE, help_text="The proposer's records."
    )
    requested_record_ids = DistinctIdsField(
        min_length=1, max_length=MAX_RECORDS_PER_SIDE, help_text="The receiver's records."
    )
    cash_top_up = MoneyField(max_value=MAX_PRICE, required=False)
    top_up_payer = serializers.ChoiceField(
        TradeRole.choices,
        allow_null=True,
        required=False,
        help_text="Given exactly when cash_top_up is above 0.",
    )
    message = serializers.CharField(max_length=MAX_MESSAGE_LENGTH, allow_blank=True, required=False)
    expected_revisions = serializers.DictField(
        child=serializers.CharField(max_length=64),
        required=False,
        help_text="By record id, the revision that the author saw.",
    )

    def validate_cash_top_up(self, amount: Decimal) -> Decimal:
        if 0 < amount < MIN_PRICE:
            raise serializers.ValidationError(f"A top-up is 0 or at least {MIN_PRICE}.")
        return amount

    def validate(self, fields: dict[str, Any]) -> dict[str, Any]:
        if bool(fields.get("cash_top_up")) != bool(fields.get("top_up_payer")):
            message = "Give top_up_payer exactly when cash_top_up is above 0."
            raise serializers.ValidationError({"top_up_payer": [message]})
        return fields


class TradeCreateSerializer(TradeTermsInputSerializer):
    listing_id = serializers.UUIDField()


class TradeVersionSerializer(PlainSerializer):
    version = serializers.IntegerField(help_text="The version of the terms that is answered.")


class TradeCounterSerializer(TradeTermsInputSerializer, TradeVersionSerializer):
    pass


class TradeCandidateQuerySerializer(PageQuerySerializer):
    owner_id = serializers.UUIDField()
    trade_id = serializers.UUIDField(
        required=False, help_text="Adds the records that this trade has disclosed."
    )
    search = serializers.CharField(max_length=100, allow_blank=True, required=False)
    record_ids = DistinctIdsField(
        max_length=MAX_RECORDS_PER_SIDE, required=False, help_text="Returns only these records."
    )
