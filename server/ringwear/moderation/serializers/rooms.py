from rest_framework import serializers

from ringwear.chat.models import MAX_ROOM_NAME_LENGTH, MAX_ROOM_TOPIC_LENGTH
from ringwear.common.genres import GENRE_CHOICES
from ringwear.common.serializers import PlainSerializer


class RoomCreateSerializer(PlainSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField(max_length=MAX_ROOM_NAME_LENGTH)
    topic = serializers.CharField(max_length=MAX_ROOM_TOPIC_LENGTH)
    genres = serializers.ListField(
        child=serializers.ChoiceField(GENRE_CHOICES), max_length=len(GENRE_CHOICES), default=list
    )

    def validate_genres(self, genres: list[str]) -> list[str]:
        return list(dict.fromkeys(genres))
