from rest_framework import serializers

from ringwear.collection.serializers.gear import GearSerializer
from ringwear.collection.serializers.records import SyncedRecordSerializer
from ringwear.collection.serializers.spins import SpinSerializer
from ringwear.common.serializers import PlainSerializer


class SyncQuerySerializer(PlainSerializer):
    cursor = serializers.IntegerField(min_value=0, default=0)


class SyncPageSerializer(PlainSerializer):
    records = SyncedRecordSerializer(many=True)
    gear = GearSerializer(many=True)
    spins = SpinSerializer(many=True)
    cursor = serializers.IntegerField(help_text="The cursor of the next request.")
    has_more = serializers.BooleanField()
