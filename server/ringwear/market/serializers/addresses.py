from rest_framework import serializers

from ringwear.common.serializers import PlainSerializer
from ringwear.market.serializers.fields import CountryField


class AddressSerializer(PlainSerializer):
    """A postal address. Many countries have no region or postal code, so both may be blank."""

    name = serializers.CharField(max_length=100)
    line1 = serializers.CharField(max_length=200)
    line2 = serializers.CharField(max_length=200, allow_blank=True, default="")
    city = serializers.CharField(max_length=100)
    region = serializers.CharField(max_length=100, allow_blank=True, default="")
    postal_code = serializers.CharField(max_length=20, allow_blank=True, default="")
    country = CountryField()
    phone = serializers.CharField(max_length=30, allow_blank=True, default="")


class LatestAddressSerializer(PlainSerializer):
    address = AddressSerializer(allow_null=True)
