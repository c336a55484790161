from rest_framework import serializers

from ringwear.accounts.serializers import UserSummarySerializer
from ringwear.common.pagination import PageSerializer
from ringwear.common.serializers import PlainSerializer

MAX_NUMBER = 2**31 - 1


class ChatMessageSerializer(PlainSerializer):
    id = serializers.UUIDField()
    conversation_id = serializers.UUIDField()
    number = serializers.IntegerField(help_text="The message's position in its conversation.")
    version = serializers.IntegerField(help_text="`number`, or the number of its removal.")
    author = UserSummarySerializer()
    text = serializers.CharField(allow_blank=True)
    is_removed = serializers.BooleanField()
    created_at = serializers.DateTimeField()


class ChatHistoryPageSerializer(PageSerializer):
    results = ChatMessageSerializer(many=True)
    last_number = serializers.IntegerField(help_text="The newest page is complete up to this.")


class ChatChangesQuerySerializer(PlainSerializer):
    after = serializers.IntegerField(min_value=0, max_value=MAX_NUMBER)


class ChatChangesSerializer(PlainSerializer):
    results = ChatMessageSerializer(many=True)
    last_number = serializers.IntegerField(help_text="The `after` of the next request.")
    has_more = serializers.BooleanField()
