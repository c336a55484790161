from rest_framework import serializers

from ringwear.accounts.serializers import UserSummarySerializer
from ringwear.common.serializers import PlainSerializer
from ringwear.market.models.disputes import DisputeOutcome
from ringwear.media.serializers import MediaSerializer

MAX_REASON_LENGTH = 2000
MAX_PHOTO_COUNT = 8


class DisputeCreateSerializer(PlainSerializer):
    reason = serializers.CharField(max_length=MAX_REASON_LENGTH)
    photo_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_PHOTO_COUNT, default=list
    )


class DisputeSerializer(PlainSerializer):
    id = serializers.UUIDField()
    opener = UserSummarySerializer()
    reason = serializers.CharField()
    photos = MediaSerializer(many=True)
    created_at = serializers.DateTimeField()
    outcome = serializers.ChoiceField(DisputeOutcome.choices, allow_null=True)
    settlement_note = serializers.CharField()
    settled_at = serializers.DateTimeField(allow_null=True)
