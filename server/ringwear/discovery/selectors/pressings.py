from collections import Counter
from collections.abc import Iterable, Iterator
from dataclasses import replace
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet

from ringwear.accounts.selectors import get_hidden_user_ids
from ringwear.catalog.models import Release
from ringwear.collection.models import MarketState, Record
from ringwear.discovery.selectors.releases import get_release_summaries
from ringwear.discovery.taste import (
    Reason,
    Suggestion,
    SuggestionReasonCode,
    Taste,
    calculate_score,
    sort_by_score,
)

SUGGESTION_COUNT = 30
CANDIDATE_ARTIST_COUNT = 20
ARTIST_CANDIDATE_COUNT = 80
# Divided among the viewer's genres, so that a common genre does not displace a rare one.
GENRE_CANDIDATE_COUNT = 45
# Applied to a score once for each better suggestion that has the same artist or genre as reason.
REPETITION_FACTOR = 0.5


def suggest_pressings(taste: Taste) -> list[Suggestion[Release]]:
    """Return one pressing each of the best-matching albums that the viewer does not own."""
    releases = get_release_summaries().filter(id__in=get_candidate_ids(taste)).order_by("-id")
    new_releases = select_new_albums(list(releases), taste.viewer_id)
    suggestions = sort_by_score(score_release(release, taste) for release in new_releases)
    return sort_by_score(discount_repeated_reasons(suggestions))[:SUGGESTION_COUNT]


def get_suggestible_releases(viewer_id: UUID) -> QuerySet[Release]:
    """Return the releases that are in a public collection or listed, and not the viewer's.

    A release that the server knows only from a private collection would disclose it.
    """
    copies = Record.objects.filter(release=OuterRef("id"), deleted=False)
    public_copies = copies.filter(
        Q(owner__collection_public=True) | Q(market_state=MarketState.LISTED)
    ).exclude(owner_id__in=get_hidden_user_ids(viewer_id))
    return Release.objects.filter(Exists(public_copies), ~Exists(copies.filter(owner_id=viewer_id)))


def get_candidate_ids(taste: Taste) -> list[int]:
    release_ids = get_suggestible_releases(taste.viewer_id).values_list("id", flat=True)
    latest_ids = release_ids.order_by("-id")
    artists = list(taste.record_counts_by_artist)[:CANDIDATE_ARTIST_COUNT]
    ids_by_genre = [
        latest_ids.filter(genres__contains=[genre])[: GENRE_CANDIDATE_COUNT // len(taste.genres)]
        for genre in taste.genres
    ]
    ids_by_artist = latest_ids.filter(artist__in=artists)[:ARTIST_CANDIDATE_COUNT]
    return list(ids_by_artist.union(*ids_by_genre))


def select_new_albums(releases: list[Release], viewer_id: UUID) -> Iterator[Release]:
    """Yield the first of releases for each artist and title that the viewer has no record of."""
    owned_records = Record.objects.filter(
        owner_id=viewer_id, deleted=False, artist__in={release.artist for release in releases}
    )
    seen_albums = {
        (artist, title.casefold()) for artist, title in owned_records.values_list("artist", "title")
    }
    for release in releases:
        album = (release.artist, release.title.casefold())
        if album not in seen_albums:
            seen_albums.add(album)
            yield release


def score_release(release: Release, taste: Taste) -> Suggestion[Release]:
    record_count = taste.record_counts_by_artist.get(release.artist, 0)
    shared_genres = taste.get_shared_genres(release.genres)
    reason = (
        Reason(SuggestionReasonCode.OWNED_ARTIST, artist=release.artist, count=record_count)
        if record_count
        else Reason(SuggestionReasonCode.SHARED_GENRES, genres=shared_genres[:1])
    )
    score = calculate_score(artist_overlap=record_count, shared_genres=shared_genres)
    return Suggestion(release, reason, score)


def discount_repeated_reasons(
    suggestions: Iterable[Suggestion[Release]],
) -> Iterator[Suggestion[Release]]:
    reason_counts: Counter[tuple[str, ...]] = Counter()
    for suggestion in suggestions:
        subject = (suggestion.reason.artist, *suggestion.reason.genres)
        factor = REPETITION_FACTOR ** reason_counts[subject]
        reason_counts[subject] += 1
        yield replace(suggestion, score=suggestion.score * factor)
