from rest_framework import serializers

from ringwear.accounts.serializers import UserSummarySerializer
from ringwear.common.pagination import PageSerializer


class SuspendedUserSerializer(UserSummarySerializer):
    suspended_at = serializers.DateTimeField()


class SuspendedUserPageSerializer(PageSerializer):
    results = SuspendedUserSerializer(many=True)
