"""What the requests and responses of orders and trades share."""

from rest_framework import serializers

from ringwear.common.serializers import PlainSerializer


class ShipmentSerializer(PlainSerializer):
    tracking = serializers.CharField(max_length=100)


class ActionCountSerializer(PlainSerializer):
    count = serializers.IntegerField()
