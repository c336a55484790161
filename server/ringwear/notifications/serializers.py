from rest_framework import serializers

from ringwear.accounts.serializers import UserSummarySerializer
from ringwear.common.pagination import PageSerializer
from ringwear.common.serializers import PlainSerializer
from ringwear.notifications.models import NotificationKind


class NotificationSerializer(PlainSerializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(NotificationKind.choices)
    actor = UserSummarySerializer(allow_null=True)
    target_id = serializers.UUIDField(allow_null=True)
    subject = serializers.CharField()
    created_at = serializers.DateTimeField()
    read_at = serializers.DateTimeField(allow_null=True)


class NotificationPageSerializer(PageSerializer):
    results = NotificationSerializer(many=True)


class NotificationCountSerializer(PlainSerializer):
    unread_count = serializers.IntegerField()


class NotificationReadSerializer(PlainSerializer):
    until = serializers.DateTimeField(help_text="created_at of the newest entry that was shown.")


class NotificationSettingsSerializer(PlainSerializer):
    follows = serializers.BooleanField()
    likes = serializers.BooleanField()
    comments = serializers.BooleanField()
    orders = serializers.BooleanField()
    trades = serializers.BooleanField()
    market_email = serializers.BooleanField(help_text="Also e-mail order and trade entries.")
