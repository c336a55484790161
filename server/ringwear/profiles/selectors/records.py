from typing import Any
from uuid import UUID

from django.db.models import F, QuerySet
from django.http import Http404

from ringwear.accounts.models import User
from ringwear.catalog.models import ALBUM_KEY, Release
from ringwear.collection.models import RECORD_SEARCH_TEXT, Record
from ringwear.collection.selectors import get_owned_records
from ringwear.common.search import filter_by_words


def filter_common_records(records: QuerySet[Record], viewer_id: UUID) -> QuerySet[Record]:
    """Keep the records of which viewer_id owns any pressing."""
    # Nested IN conditions let PostgreSQL start from whichever collection is smaller.
    releases = Release.objects.annotate(album_key=ALBUM_KEY)
    viewer_releases = releases.filter(id__in=get_owned_records(viewer_id).values("release_id"))
    pressings = releases.filter(album_key__in=viewer_releases.values("album_key"))
    return records.filter(release__in=pressings.values("id"))


def get_public_records(
    *, viewer_id: UUID, owner: User, search: str, in_common: bool
) -> QuerySet[Record, Any]:
    """Return the records of owner that match every word of search. A private collection is 404."""
    if not owner.collection_public:
        raise Http404
    records = get_owned_records(owner.id)
    if in_common:
        records = filter_common_records(records, viewer_id)
    records = filter_by_words(records, search_text=RECORD_SEARCH_TEXT, text=search)
    return records.values(
        "id",
        "release_id",
        "artist",
        "title",
        "label",
        "catno",
        "year",
        "variant",
        "media_grade",
        "sleeve_grade",
        "created_at",
        cover_url=F("release__cover_url"),
        thumbnail_url=F("release__thumbnail_url"),
    )
