"""What a viewer likes, and how a suggestion's overlap with it is scored and explained."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import Generic, TypeVar
from uuid import UUID

from django.db.models import TextChoices

Candidate = TypeVar("Candidate")


@dataclass(frozen=True)
class Taste:
    viewer_id: UUID
    genres: list[str]
    # The viewer's most collected artists, most records first.
    record_counts_by_artist: dict[str, int]

    def get_shared_genres(self, genres: Iterable[str]) -> list[str]:
        return [genre for genre in dict.fromkeys(genres) if genre in self.genres]


class SuggestionReasonCode(TextChoices):
    OWNED_ARTIST = "owned_artist"
    SHARED_ARTISTS = "shared_artists"
    SHARED_GENRES = "shared_genres"
    OPEN_ROOM = "open_room"


@dataclass(frozen=True)
class Reason:
    code: SuggestionReasonCode
    artist: str = ""
    count: int = 0
    genres: list[str] = field(default_factory=list)


@dataclass(frozen=True)
class Suggestion(Generic[Candidate]):
    candidate: Candidate
    reason: Reason
    score: float


def calculate_score(*, artist_overlap: int, shared_genres: list[str]) -> float:
    """Give a point per shared genre, and twice the square root of artist_overlap.

    The root keeps the size of a collection from outweighing everything else.
    """
    return len(shared_genres) + 2 * float(artist_overlap**0.5)


def sort_by_score(suggestions: Iterable[Suggestion[Candidate]]) -> list[Suggestion[Candidate]]:
    """Return suggestions best first. Equal scores keep their order."""
    return sorted(suggestions, key=lambda suggestion: -suggestion.score)
