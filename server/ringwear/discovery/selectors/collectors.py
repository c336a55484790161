import heapq
from uuid import UUID

from django.db.models import Count, OuterRef, QuerySet

from ringwear.accounts.models import User
from ringwear.accounts.selectors import get_visible_users
from ringwear.discovery.selectors.taste import get_credited_records
from ringwear.discovery.taste import (
    Reason,
    Suggestion,
    SuggestionReasonCode,
    Taste,
    calculate_score,
    sort_by_score,
)
from ringwear.social.selectors.follows import build_is_following

SUGGESTION_COUNT = 20
ACTIVE_USER_COUNT = 150


def suggest_collectors(taste: Taste) -> list[Suggestion[User]]:
    """Return the best-matching collectors whom the viewer does not follow.

    Of a private collector, only the declared genres are read.
    """
    users = get_suggestible_users(taste.viewer_id)
    candidate_ids = {*find_ids_by_artists(users, taste), *find_ids_by_genres(users, taste)}
    candidates = list(
        User.objects.filter(id__in=candidate_ids).select_related("avatar").order_by("handle")
    )
    public_ids = [user.id for user in candidates if user.collection_public]
    artist_counts = count_shared_artists(taste.viewer_id, public_ids)
    suggestions = (score_user(user, artist_counts.get(user.id, 0), taste) for user in candidates)
    return sort_by_score(suggestions)[:SUGGESTION_COUNT]


def get_suggestible_users(viewer_id: UUID) -> QuerySet[User]:
    is_following = build_is_following(follower_id=viewer_id, followee_id=OuterRef("id"))
    return get_visible_users(viewer_id).exclude(id=viewer_id).filter(~is_following)


def find_ids_by_artists(users: QuerySet[User], taste: Taste) -> list[UUID]:
    """Return the public collectors among users who own most of the viewer's top artists."""
    records = get_credited_records().filter(
        artist__in=list(taste.record_counts_by_artist),
        owner__in=users.filter(collection_public=True),
    )
    owners = records.values("owner_id").annotate(artist_count=Count("artist", distinct=True))
    best_owners = owners.order_by("-artist_count", "owner_id")[:SUGGESTION_COUNT]
    return [owner["owner_id"] for owner in best_owners]


def find_ids_by_genres(users: QuerySet[User], taste: Taste) -> list[UUID]:
    """Return the recently active collectors among users who declare most of the viewer's genres."""
    active_users = users.filter(genres__overlap=taste.genres).order_by("-last_active_at")
    genres_by_id = dict(active_users.values_list("id", "genres")[:ACTIVE_USER_COUNT])
    return heapq.nlargest(
        SUGGESTION_COUNT,
        genres_by_id,
        key=lambda user_id: len(taste.get_shared_genres(genres_by_id[user_id])),
    )


def count_shared_artists(viewer_id: UUID, owner_ids: list[UUID]) -> dict[UUID, int]:
    """Return how many of all the viewer's artists each of owner_ids has a record by."""
    viewer_artists = get_credited_records().filter(owner_id=viewer_id).values("artist")
    records = get_credited_records().filter(owner_id__in=owner_ids, artist__in=viewer_artists)
    return dict(records.values_list("owner_id").annotate(Count("artist", distinct=True)))


def score_user(user: User, artist_count: int, taste: Taste) -> Suggestion[User]:
    shared_genres = taste.get_shared_genres(user.genres)
    reason = (
        Reason(SuggestionReasonCode.SHARED_ARTISTS, count=artist_count)
        if artist_count
        else Reason(SuggestionReasonCode.SHARED_GENRES, genres=shared_genres)
    )
    score = calculate_score(artist_overlap=artist_count, shared_genres=shared_genres)
    return Suggestion(user, reason, score)
