from uuid import UUID

from django.db.models import Prefetch, QuerySet

from ringwear.accounts.selectors import get_hidden_user_ids
from ringwear.market.models.listings import Listing, ListingPhoto


def get_visible_listings(viewer_id: UUID) -> QuerySet[Listing]:
    """Return the listings, in any state, whose seller is not hidden from viewer_id."""
    return Listing.objects.exclude(seller_id__in=get_hidden_user_ids(viewer_id))


def load_listing_relations(listings: QuerySet[Listing]) -> QuerySet[Listing]:
    """Fetch with listings the rows that their serializers read."""
    photos = Prefetch("listing_photos", ListingPhoto.objects.select_related("media"))
    return (
        listings.select_related("record__release", "seller__avatar")
        .defer("record__release__tracklist", "record__release__identifiers")
        .prefetch_related(photos)
    )
