from typing import Any

from rest_framework import serializers

from ringwear.common.serializers import PlainSerializer
from ringwear.moderation.models import (
    MAX_REASON_LENGTH,
    ReportCategory,
    ReportState,
    ReportTargetType,
)


class ReportCreateSerializer(PlainSerializer):
    target_type = serializers.ChoiceField(ReportTargetType.choices)
    target_id = serializers.UUIDField()
    category = serializers.ChoiceField(ReportCategory.choices, default=ReportCategory.OTHER)
    reason = serializers.CharField(max_length=MAX_REASON_LENGTH, allow_blank=True, default="")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["category"] == ReportCategory.OTHER and not attrs["reason"]:
            raise serializers.ValidationError({"reason": ["Required when category is other."]})
        return attrs


class ReportSerializer(PlainSerializer):
    id = serializers.UUIDField()
    target_type = serializers.ChoiceField(ReportTargetType.choices)
    target_id = serializers.UUIDField()
    category = serializers.ChoiceField(ReportCategory.choices)
    reason = serializers.CharField()
    state = serializers.ChoiceField(ReportState.choices)
    created_at = serializers.DateTimeField()
