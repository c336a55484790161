from rest_framework import serializers

from ringwear.accounts.serializers import UserSummarySerializer
from ringwear.chat.serializers.messages import MAX_NUMBER
from ringwear.common.pagination import PageSerializer
from ringwear.common.serializers import PlainSerializer
from ringwear.market.serializers.listings import ListingSummarySerializer


class ThreadSerializer(PlainSerializer):
    """Its parties are `buyer` and the seller of `listing`."""

    id = serializers.UUIDField()
    listing = ListingSummarySerializer()
    buyer = UserSummarySerializer()
    unread_count = serializers.IntegerField()
    last_text = serializers.CharField(allow_null=True)
    last_author_id = serializers.UUIDField(allow_null=True)
    last_message_at = serializers.DateTimeField(allow_null=True)


class ThreadPageSerializer(PageSerializer):
    results = ThreadSerializer(many=True)


class ThreadOpenSerializer(PlainSerializer):
    listing_id = serializers.UUIDField()
    counterparty_id = serializers.UUIDField()


class ThreadReadSerializer(PlainSerializer):
    number = serializers.IntegerField(min_value=0, max_value=MAX_NUMBER)


class UnreadMessageCountSerializer(PlainSerializer):
    count = serializers.IntegerField()
