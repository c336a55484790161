from rest_framework import serializers

from ringwear.accounts.serializers import RatedUserSerializer, UserSummarySerializer
from ringwear.common.genres import GENRE_CHOICES
from ringwear.common.grades import MediaGrade, SleeveGrade
from ringwear.common.pagination import PageQuerySerializer, PageSerializer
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


class FollowEntrySerializer(PlainSerializer):
    id = serializers.UUIDField(source="user.id")
    user = ProfileUserSerializer()
    is_following = serializers.BooleanField(help_text="Whether the caller follows user.")


class FollowPageSerializer(PageSerializer):
    results = FollowEntrySerializer(many=True)


class BlockPageSerializer(PageSerializer):
    results = UserSummarySerializer(many=True)


class PublicRecordSerializer(PlainSerializer):
    """All that other users see of a record in a public collection."""

    id = serializers.UUIDField()
    release_id = serializers.IntegerField(allow_null=True)
    artist = serializers.CharField()
    title = serializers.CharField()
    label = serializers.CharField()  # type: ignore[assignment]
    catno = serializers.CharField()
    year = serializers.IntegerField(allow_null=True)
    variant = serializers.CharField()
    media_grade = serializers.ChoiceField(MediaGrade.choices, allow_null=True)
    sleeve_grade = serializers.ChoiceField(SleeveGrade.choices, allow_null=True)
    cover_url = serializers.CharField(allow_null=True)
    thumbnail_url = serializers.CharField(allow_null=True)


class PublicRecordPageSerializer(PageSerializer):
    results = PublicRecordSerializer(many=True)


class PublicRecordQuerySerializer(PageQuerySerializer):
    search = serializers.CharField(max_length=200, allow_blank=True, default="")
    in_common = serializers.BooleanField(
        default=False, help_text="Only albums of which the caller owns a pressing."
    )
