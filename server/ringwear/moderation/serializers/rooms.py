from rest_framework import serializers

from ringwear.common.genres import GENRE_CHOICES
from ringwear.common.serializers import PlainSerializer


class RoomCreateSerializer(PlainSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField(max_length=60)
    topic = serializers.CharField(max_length=200)
    genres = serializers.ListField(
        child=serializers.ChoiceField(GENRE_CHOICES), max_length=len(GENRE_CHOICES), default=list
    )

    def validate_genres(self, genres: list[str]) -> list[str]:
        return list(dict.fromkeys(genres))
