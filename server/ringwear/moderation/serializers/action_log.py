from rest_framework import serializers

from ringwear.accounts.serializers import UserSummarySerializer
from ringwear.common.pagination import PageSerializer
from ringwear.common.serializers import PlainSerializer
from ringwear.moderation.models import ModerationAction, ModerationActionKind, ReportTargetType


class ModerationActionSerializer(PlainSerializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(ModerationActionKind.choices)
    moderator = UserSummarySerializer(allow_null=True)
    user = UserSummarySerializer(allow_null=True)
    target_type = serializers.SerializerMethodField()
    target_id = serializers.UUIDField(allow_null=True)
    summary = serializers.CharField()
    created_at = serializers.DateTimeField()

    def get_target_type(self, action: ModerationAction) -> ReportTargetType | None:
        return ReportTargetType(action.target_type) if action.target_type else None


class ModerationActionPageSerializer(PageSerializer):
    results = ModerationActionSerializer(many=True)
