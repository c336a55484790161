from typing import Any

from rest_framework import serializers

from ringwear.accounts.serializers import UserSummarySerializer
from ringwear.common.pagination import PageQuerySerializer, PageSerializer
from ringwear.common.serializers import PlainSerializer
from ringwear.market.models.ratings import MAX_STARS, MIN_STARS

MAX_TEXT_LENGTH = 500


class RatingSerializer(PlainSerializer):
    id = serializers.UUIDField()
    rater = UserSummarySerializer()
    ratee_id = serializers.UUIDField()
    stars = serializers.IntegerField()
    text = serializers.CharField()
    created_at = serializers.DateTimeField()


class RatingPageSerializer(PageSerializer):
    results = RatingSerializer(many=True)


class RatingQuerySerializer(PageQuerySerializer):
    handle = serializers.CharField(max_length=20, help_text="The user who received the ratings.")


class RatingCreateSerializer(PlainSerializer):
    """Give exactly one of order_id and trade_id."""

    id = serializers.UUIDField()
    order_id = serializers.UUIDField(required=False)
    trade_id = serializers.UUIDField(required=False)
    stars = serializers.IntegerField(min_value=MIN_STARS, max_value=MAX_STARS)
    text = serializers.CharField(max_length=MAX_TEXT_LENGTH, allow_blank=True, default="")

    def validate(self, fields: dict[str, Any]) -> dict[str, Any]:
        if ("order_id" in fields) == ("trade_id" in fields):
            raise serializers.ValidationError("Give exactly one of order_id and trade_id.")
        return fields
