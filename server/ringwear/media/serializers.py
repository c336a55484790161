from typing import Any

from rest_framework import serializers

from ringwear.common.serializers import PlainSerializer
from ringwear.media.files import get_file_url, get_image_name, get_thumbnail_name


class MediaSerializer(PlainSerializer):
    """An uploaded photo."""

    id = serializers.UUIDField()
    url = serializers.URLField()
    thumbnail_url = serializers.URLField()

    def to_representation(self, media: dict[str, Any]) -> dict[str, Any]:
        return {
            "id": str(media["id"]),
            "url": get_file_url(get_image_name(media["key"])),
            "thumbnail_url": get_file_url(get_thumbnail_name(media["key"])),
        }


class MediaUploadSerializer(PlainSerializer):
    id = serializers.UUIDField()
    file = serializers.FileField()
