from rest_framework import serializers

from ringwear.accounts.models import User
from ringwear.common.serializers import PlainSerializer
from ringwear.media.files import get_file_url, get_thumbnail_name


def build_avatar_url(user: User) -> str | None:
    return get_file_url(get_thumbnail_name(user.avatar.key)) if user.avatar else None


class UserSummarySerializer(PlainSerializer):
    """What any list shows of a user."""

    id = serializers.UUIDField()
    handle = serializers.CharField()
    avatar_url = serializers.SerializerMethodField()

    def get_avatar_url(self, user: User) -> str | None:
        return build_avatar_url(user)


class RatedUserSerializer(UserSummarySerializer):
    """A user with their rating in the market."""

    seller_rating = serializers.FloatField(allow_null=True)
    rating_count = serializers.IntegerField()
