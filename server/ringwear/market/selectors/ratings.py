from uuid import UUID

from django.db.models import QuerySet

from ringwear.accounts.selectors import get_hidden_user_ids
from ringwear.market.models.ratings import Rating


def get_visible_ratings(viewer_id: UUID) -> QuerySet[Rating]:
    ratings = Rating.objects.exclude(rater_id__in=get_hidden_user_ids(viewer_id))
    return ratings.select_related("rater__avatar")
