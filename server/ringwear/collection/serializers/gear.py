from rest_framework import serializers

from ringwear.collection.models import MAX_NOTES_LENGTH, GearType
from ringwear.common.pagination import PageSerializer
from ringwear.common.serializers import PlainSerializer
from ringwear.media.serializers import MediaSerializer


class GearSerializer(PlainSerializer):
    id = serializers.UUIDField()
    deleted = serializers.BooleanField()
    type = serializers.ChoiceField(GearType.choices)
    brand = serializers.CharField()
    model = serializers.CharField()
    notes = serializers.CharField()
    photo = MediaSerializer(source="photo_values", allow_null=True)
    created_at = serializers.DateTimeField()


class GearPageSerializer(PageSerializer):
    results = GearSerializer(many=True)


class GearUpdateSerializer(PlainSerializer):
    edited_at = serializers.DateTimeField(required=False)
    type = serializers.ChoiceField(GearType.choices)
    brand = serializers.CharField(max_length=100)
    model = serializers.CharField(max_length=100, allow_blank=True, required=False)
    notes = serializers.CharField(max_length=MAX_NOTES_LENGTH, allow_blank=True, required=False)
    photo_id = serializers.UUIDField(allow_null=True, required=False)


class GearCreateSerializer(GearUpdateSerializer):
    id = serializers.UUIDField()
