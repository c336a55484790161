from rest_framework import serializers

from ringwear.accounts.serializers import UserSummarySerializer
from ringwear.catalog.serializers import ReleaseSummarySerializer
from ringwear.chat.serializers.rooms import RoomSerializer
from ringwear.common.serializers import PlainSerializer
from ringwear.discovery.taste import SuggestionReasonCode


class SuggestionReasonSerializer(PlainSerializer):
    code = serializers.ChoiceField(SuggestionReasonCode.choices)
    artist = serializers.CharField(help_text="Set for owned_artist.")
    count = serializers.IntegerField(
        help_text="The caller's records by artist, or the number of shared artists."
    )
    genres = serializers.ListField(
        child=serializers.CharField(), help_text="Set for shared_genres."
    )


class PressingSuggestionSerializer(PlainSerializer):
    release = ReleaseSummarySerializer(source="candidate")
    reason = SuggestionReasonSerializer()


class CollectorSuggestionSerializer(PlainSerializer):
    user = UserSummarySerializer(source="candidate")
    reason = SuggestionReasonSerializer()


class RoomSuggestionSerializer(PlainSerializer):
    room = RoomSerializer(source="candidate")
    reason = SuggestionReasonSerializer()


class SuggestionsSerializer(PlainSerializer):
    pressings = PressingSuggestionSerializer(many=True)
    collectors = CollectorSuggestionSerializer(many=True)
    rooms = RoomSuggestionSerializer(many=True)
    joined_rooms = RoomSerializer(many=True, help_text="The rooms that the caller joined last.")


class SearchQuerySerializer(PlainSerializer):
    q = serializers.CharField(max_length=200)


class CollectorResultSerializer(UserSummarySerializer):
    genres = serializers.ListField(child=serializers.CharField())
    is_following = serializers.BooleanField()


class SearchResultsSerializer(PlainSerializer):
    releases = ReleaseSummarySerializer(many=True)
    collectors = CollectorResultSerializer(many=True)
    rooms = RoomSerializer(many=True)
