from rest_framework import serializers

from ringwear.accounts.serializers import UserSummarySerializer
from ringwear.chat.models import Room
from ringwear.chat.presence import count_present_users
from ringwear.common.pagination import PageQuerySerializer, PageSerializer
from ringwear.common.serializers import PlainSerializer


class RoomSerializer(PlainSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    topic = serializers.CharField()
    genres = serializers.ListField(child=serializers.CharField())
    member_count = serializers.IntegerField(
        source="visible_member_count", help_text="The members whom the caller may see."
    )
    here_count = serializers.SerializerMethodField()
    is_member = serializers.BooleanField()

    def get_here_count(self, room: Room) -> int:
        return count_present_users(room.id)


class RoomPageSerializer(PageSerializer):
    results = RoomSerializer(many=True)


class RoomQuerySerializer(PageQuerySerializer):
    is_member = serializers.BooleanField(default=False, help_text="Only the caller's rooms.")


class RoomMemberPageSerializer(PageSerializer):
    results = UserSummarySerializer(many=True)


class RoomMemberQuerySerializer(PageQuerySerializer):
    is_here = serializers.BooleanField(default=False, help_text="Only those in the room now.")
