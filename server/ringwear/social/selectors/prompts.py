from datetime import date, timedelta

from django.db.models import QuerySet
from django.utils import timezone

from ringwear.social.models import Prompt

# Every time zone's date is within this distance of the UTC date.
MAX_LOCAL_DATE_DISTANCE = timedelta(days=1)


def get_published_prompts() -> QuerySet[Prompt]:
    """Return the prompts whose date may have begun in some time zone."""
    return Prompt.objects.filter(date__lte=timezone.now().date() + MAX_LOCAL_DATE_DISTANCE)


def is_current_date(local_date: date) -> bool:
    return abs(local_date - timezone.now().date()) <= MAX_LOCAL_DATE_DISTANCE
