from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework.exceptions import Throttled

from ringwear.catalog.discogs.errors import DiscogsError
from ringwear.catalog.models import Release
from ringwear.catalog.services.releases import fetch_price_suggestions
from ringwear.common.grades import MediaGrade
from ringwear.common.rate_limits import enforce_rate_limit
from ringwear.valuations.models import Valuation
from ringwear.valuations.selectors.valuations import get_valuations
from ringwear.valuations.services.prices import SUGGESTION_LIFETIME, update_valuation

# Below the interactive reserve of the Discogs budget, which all users share.
PRICE_REQUESTS_PER_USER = "8/minute"


def price_release(*, user_id: UUID, release_id: int) -> Valuation:
    """Return the valuation of release_id, first fetching its suggestions unless they are fresh.

    A failed or throttled fetch is raised only if the release has no stored valuation.
    """
    get_object_or_404(Release, id=release_id)
    valuations = get_valuations().filter(release_id=release_id)
    if not has_fresh_suggestions(release_id):
        try:
            enforce_rate_limit(PRICE_REQUESTS_PER_USER, action="price_release", subject=user_id)
            refresh_suggestions(release_id, is_interactive=True)
        except (DiscogsError, Throttled):
            if not valuations.exists():
                raise
    return valuations.get()


def has_fresh_suggestions(release_id: int) -> bool:
    fresh_since = timezone.now() - SUGGESTION_LIFETIME
    valuations = get_valuations().filter(suggestions_fetched_at__gt=fresh_since)
    return valuations.filter(release_id=release_id).exists()


def refresh_suggestions(release_id: int, *, is_interactive: bool) -> None:
    suggestions = fetch_price_suggestions(release_id, is_interactive=is_interactive)
    update_valuation(release_id, suggested_prices=[suggestions.get(grade) for grade in MediaGrade])
