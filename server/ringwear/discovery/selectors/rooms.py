import re

from ringwear.chat.models import Room
from ringwear.chat.selectors.rooms import get_rooms
from ringwear.discovery.taste import (
    Reason,
    Suggestion,
    SuggestionReasonCode,
    Taste,
    calculate_score,
    sort_by_score,
)

SUGGESTION_COUNT = 4


def suggest_rooms(taste: Taste) -> list[Suggestion[Room]]:
    """Return the best-matching rooms that the viewer has not joined. Larger rooms win a tie."""
    rooms = (
        get_rooms(taste.viewer_id)
        .exclude(memberships__user_id=taste.viewer_id)
        .order_by("-member_count", "name")
    )
    return sort_by_score(score_room(room, taste) for room in rooms)[:SUGGESTION_COUNT]


def score_room(room: Room, taste: Taste) -> Suggestion[Room]:
    artist = find_named_artist(f"{room.name} {room.topic}", taste)
    record_count = taste.record_counts_by_artist.get(artist, 0)
    shared_genres = taste.get_shared_genres(room.genres)
    if artist:
        reason = Reason(SuggestionReasonCode.OWNED_ARTIST, artist=artist, count=record_count)
    elif shared_genres:
        reason = Reason(SuggestionReasonCode.SHARED_GENRES, genres=shared_genres)
    else:
        reason = Reason(SuggestionReasonCode.OPEN_ROOM)
    score = calculate_score(artist_overlap=record_count, shared_genres=shared_genres)
    return Suggestion(room, reason, score)


def find_named_artist(text: str, taste: Taste) -> str:
    """Return the viewer's most collected artist that text names in whole words, or ""."""
    for artist in taste.record_counts_by_artist:
        if artist in text and re.search(rf"(?<!\w){re.escape(artist)}(?!\w)", text):
            return artist
    return ""
