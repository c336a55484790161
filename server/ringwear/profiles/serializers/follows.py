from rest_framework import serializers

from ringwear.common.pagination import PageSerializer
from ringwear.common.serializers import PlainSerializer
from ringwear.profiles.serializers.users import ProfileUserSerializer


class FollowEntrySerializer(PlainSerializer):
    id = serializers.UUIDField(source="user.id")
    user = ProfileUserSerializer()
    is_following = serializers.BooleanField(help_text="Whether the caller follows user.")


class FollowPageSerializer(PageSerializer):
    results = FollowEntrySerializer(many=True)
