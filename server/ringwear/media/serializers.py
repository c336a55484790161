from typing import Any

from rest_framework import serializers
from rest_framework.fields import get_attribute

from ringwear.common.serializers import PlainSerializer
from ringwear.media.files import get_file_url, get_image_name, get_thumbnail_name
from ringwear.media.models import Media


class MediaSerializer(PlainSerializer):
    """An uploaded photo."""

    id = serializers.UUIDField()
    url = serializers.URLField()
    thumbnail_url = serializers.URLField()

    def to_representation(self, media: Media | dict[str, Any]) -> dict[str, Any]:
        media_id, key = get_attribute(media, ["id"]), get_attribute(media, ["key"])
        return {
            "id": str(media_id),
            "url": get_file_url(get_image_name(key)),
            "thumbnail_url": get_file_url(get_thumbnail_name(key)),
        }


class MediaUploadSerializer(PlainSerializer):
    id = serializers.UUIDField()
    file = serializers.FileField()
