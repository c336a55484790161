from uuid import UUID

from django.db.models import Count, QuerySet

from ringwear.accounts.models import User
from ringwear.collection.models import Record
from ringwear.discovery.taste import Taste

TOP_ARTIST_COUNT = 100
# Discogs' names for compilations and uncredited releases, which say nothing about taste.
PLACEHOLDER_ARTISTS = ["", "Various", "Unknown Artist", "No Artist"]


def get_credited_records() -> QuerySet[Record]:
    return Record.objects.filter(deleted=False).exclude(artist__in=PLACEHOLDER_ARTISTS)


def get_taste(viewer_id: UUID) -> Taste:
    artist_counts = (
        get_credited_records()
        .filter(owner_id=viewer_id)
        .values_list("artist")
        .annotate(record_count=Count("*"))
        .order_by("-record_count", "artist")
    )
    return Taste(
        viewer_id=viewer_id,
        genres=User.objects.values_list("genres", flat=True).get(id=viewer_id),
        record_counts_by_artist=dict(artist_counts[:TOP_ARTIST_COUNT]),
    )
