from contextlib import suppress
from uuid import UUID

from django.shortcuts import get_object_or_404
from rest_framework.exceptions import Throttled

from ringwear.catalog.discogs.errors import DiscogsError
from ringwear.catalog.models import Release
from ringwear.catalog.services.releases import fetch_release_details
from ringwear.collection.services.releases import publish_releases
from ringwear.common.rate_limits import enforce_rate_limit

DETAIL_FETCHES_PER_USER = "20/minute"


def load_release(*, user_id: UUID, release_id: int) -> Release:
    """Return a known release, first importing its details if they are missing and obtainable."""
    release = get_object_or_404(Release, id=release_id)
    if release.details_fetched_at is None:
        with suppress(DiscogsError, Throttled):
            enforce_rate_limit(DETAIL_FETCHES_PER_USER, action="fetch_release", subject=user_id)
            release = fetch_release_details(release_id, is_interactive=True)
            publish_releases([release_id])
    return release
