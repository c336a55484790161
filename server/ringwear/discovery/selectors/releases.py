from django.db.models import QuerySet

from ringwear.catalog.models import Release
from ringwear.catalog.services.releases import DETAIL_FIELD_NAMES


def get_release_summaries() -> QuerySet[Release]:
    return Release.objects.defer(*DETAIL_FIELD_NAMES)
