from rest_framework import serializers

from ringwear.accounts.models import Role
from ringwear.accounts.serializers import UserSummarySerializer
from ringwear.common.pagination import PageSerializer
from ringwear.common.serializers import PlainSerializer
from ringwear.media.serializers import MediaSerializer
from ringwear.moderation.models import ReportCase, ReportCategory, ReportDecision, ReportTargetType


class CaseReportSerializer(PlainSerializer):
    id = serializers.UUIDField()
    reporter = UserSummarySerializer()
    category = serializers.ChoiceField(ReportCategory.choices)
    reason = serializers.CharField()
    created_at = serializers.DateTimeField()


class ReportCaseSerializer(PlainSerializer):
    """A target with open reports. Its content is as the latest reporter saw it."""

    id = serializers.UUIDField()
    target_type = serializers.ChoiceField(ReportTargetType.choices)
    target_id = serializers.UUIDField()
    author = UserSummarySerializer()
    title = serializers.CharField()
    text = serializers.CharField()
    photos = MediaSerializer(many=True)
    is_hidden = serializers.BooleanField()
    can_suspend = serializers.SerializerMethodField()
    report_count = serializers.IntegerField()
    first_reports = CaseReportSerializer(many=True)
    created_at = serializers.DateTimeField()

    def get_can_suspend(self, case: ReportCase) -> bool:
        return case.author.role != Role.MODERATOR and not case.author.suspended_at


class ReportCasePageSerializer(PageSerializer):
    results = ReportCaseSerializer(many=True)


class CaseDecisionSerializer(PlainSerializer):
    decision = serializers.ChoiceField(ReportDecision.choices)
