from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from ringwear.catalog.models import MAX_RELEASE_ID
from ringwear.common.pagination import PageSerializer
from ringwear.common.serializers import MoneyField, PlainSerializer

GRADE_ORDER_TEXT = "One element per grade, in the order M, NM, VG+, VG, G+, G, F, P."


class PriceListField(serializers.ListField):
    def __init__(self) -> None:
        super().__init__(child=MoneyField(allow_null=True), help_text=GRADE_ORDER_TEXT)

    def to_representation(self, prices: Any) -> list[Any]:
        # The column already has two decimals, and MoneyField would round 40,000 prices a page.
        return [None if price is None else str(price) for price in prices]


@extend_schema_field(str)
class ReleaseCursorField(serializers.IntegerField):
    """A release id, which clients treat as an opaque string like every other cursor."""


class ValuationQuerySerializer(PlainSerializer):
    updated_since = serializers.DateTimeField(required=False)
    cursor = ReleaseCursorField(required=False, min_value=0, max_value=MAX_RELEASE_ID)


class ReleaseValuationSerializer(PlainSerializer):
    release_id = serializers.IntegerField()
    prices = PriceListField()
    sale_counts = serializers.ListField(
        child=serializers.IntegerField(),
        help_text=f"{GRADE_ORDER_TEXT} Above 0 only where the price is a community median.",
    )
    updated_at = serializers.DateTimeField()


class ValuationPageSerializer(PageSerializer):
    results = ReleaseValuationSerializer(many=True)
    next_updated_since = serializers.DateTimeField(
        help_text="On the first page: the updated_since of the next pull."
    )


class PriceChangeSerializer(PlainSerializer):
    date = serializers.DateField()
    previous_prices = PriceListField()
    prices = PriceListField()


class PriceChangePageSerializer(PageSerializer):
    results = PriceChangeSerializer(many=True)


class CollectionValueSerializer(PlainSerializer):
    total_value = MoneyField(max_digits=14)
    record_count = serializers.IntegerField()
    valued_record_count = serializers.IntegerField()


class SignedMoneyField(MoneyField):
    def __init__(self, **options: Any) -> None:
        super().__init__(max_digits=14, min_value=None, **options)


class ValueSnapshotSerializer(PlainSerializer):
    """The five changes sum to the difference from the previous snapshot's total_value."""

    date = serializers.DateField()
    total_value = MoneyField(max_digits=14)
    price_change = SignedMoneyField(help_text="Of unchanged records valued on both dates.")
    added_change = SignedMoneyField()
    removed_change = SignedMoneyField()
    regraded_change = SignedMoneyField(help_text="Of records whose grade or release changed.")
    coverage_change = SignedMoneyField(help_text="Of records that gained or lost a price.")

    def to_representation(self, snapshot: dict[str, Any]) -> dict[str, str]:
        # The amounts already have two decimals, and MoneyField would round 2,000 for each year.
        return {name: str(value) for name, value in snapshot.items()}


class ValueHistorySerializer(PlainSerializer):
    snapshots = ValueSnapshotSerializer(many=True, help_text="Oldest first. The last is today.")


class MoverQuerySerializer(PlainSerializer):
    since = serializers.DateField(required=False)


class MoverSerializer(PlainSerializer):
    record_id = serializers.UUIDField()
    previous_value = MoneyField()
    value = MoneyField()


class MoversSerializer(PlainSerializer):
    risers = MoverSerializer(many=True)
    fallers = MoverSerializer(many=True)
