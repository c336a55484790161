from rest_framework import serializers

from ringwear.accounts.serializers import RatedUserSerializer
from ringwear.common.genres import GENRE_CHOICES
from ringwear.common.serializers import PlainSerializer


class ProfileUserSerializer(RatedUserSerializer):
    """The public fields of a user."""

    bio = serializers.CharField()
    genres = serializers.ListField(child=serializers.ChoiceField(GENRE_CHOICES))
    created_at = serializers.DateTimeField()


class ProfileSerializer(PlainSerializer):
    user = ProfileUserSerializer()
    streak_days = serializers.IntegerField(help_text="As of the current day of user.")
    follower_count = serializers.IntegerField(source="user.follower_count")
    following_count = serializers.IntegerField(source="user.following_count")
    is_following = serializers.BooleanField(
        source="user.is_following", help_text="Whether the caller follows user."
    )
    is_follower = serializers.BooleanField(
        source="user.is_follower", help_text="Whether user follows the caller."
    )
    record_count = serializers.IntegerField(allow_null=True, help_text="Null when private.")
    common_record_count = serializers.IntegerField(
        allow_null=True, help_text="Null when private, and on the caller's own profile."
    )
