from rest_framework import serializers

from ringwear.common.pagination import PageSerializer
from ringwear.common.serializers import PlainSerializer


class SpinCreateSerializer(PlainSerializer):
    id = serializers.UUIDField()
    record_id = serializers.UUIDField()
    played_at = serializers.DateTimeField()
    local_date = serializers.DateField(help_text="The phone's calendar day at played_at.")


class SpinSerializer(SpinCreateSerializer):
    deleted = serializers.BooleanField()


class SpinPageSerializer(PageSerializer):
    results = SpinSerializer(many=True)
