from typing import Any
from uuid import UUID

from django.conf import settings

from ringwear.accounts.models import User
from ringwear.catalog.models import CatalogLink
from ringwear.collection.streaks import get_streak


def get_account(user_id: UUID) -> dict[str, Any]:
    """Return what the signed-in user may see of their account and of the deployment."""
    user = User.objects.select_related("avatar").get(id=user_id)
    link = CatalogLink.objects.filter(user_id=user_id).first()
    streak = get_streak(user_id)
    return {
        "user": user,
        "suspended": user.suspended_at is not None,
        "streak_days": streak.days,
        "last_spin_date": streak.last_spin_date,
        "catalog_linked": link is not None,
        "catalog_username": link.username if link else None,
        "catalog_needs_reconnect": link is not None and link.needs_reconnect,
        "catalog_available": bool(settings.DISCOGS_CONSUMER_KEY),
        "estimates_available": bool(settings.DISCOGS_TOKEN),
        "currency": settings.CURRENCY_CODE,
    }
