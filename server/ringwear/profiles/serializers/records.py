from rest_framework import serializers

from ringwear.common.grades import MediaGrade, SleeveGrade
from ringwear.common.pagination import PageQuerySerializer, PageSerializer
from ringwear.common.serializers import PlainSerializer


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
