import datetime

from django.db import transaction
from django.db.models import OuterRef

from ringwear.common.counts import SubqueryCount
from ringwear.social.errors import PromptAnsweredError, PromptDateError
from ringwear.social.models import Post, Prompt
from ringwear.social.prompt_rotation import get_rotation_text
from ringwear.social.selectors.prompts import is_current_date


def get_or_create_daily_prompt(local_date: datetime.date) -> Prompt:
    """Return the prompt of local_date, which must be the current date in some time zone."""
    if not is_current_date(local_date):
        raise PromptDateError
    defaults = {"text": get_rotation_text(local_date)}
    return Prompt.objects.get_or_create(date=local_date, defaults=defaults)[0]


@transaction.atomic
def set_prompt(*, date: datetime.date, text: str, is_custom: bool = True) -> Prompt:
    prompt, _ = Prompt.objects.select_for_update().get_or_create(date=date)
    if text != prompt.text and Post.objects.filter(prompt=prompt).exists():
        raise PromptAnsweredError
    prompt.text = text
    prompt.is_custom = is_custom
    prompt.save()
    return prompt


def clear_prompt(*, date: datetime.date) -> Prompt:
    """Return date to the rotation."""
    return set_prompt(date=date, text=get_rotation_text(date), is_custom=False)


def get_prompt_calendar(*, start_date: datetime.date, day_count: int) -> list[Prompt]:
    """Return one prompt per date, with `answer_count`. The rotation fills dates without a row."""
    dates = [start_date + datetime.timedelta(days=index) for index in range(day_count)]
    Prompt.objects.bulk_create(
        [Prompt(date=date, text=get_rotation_text(date)) for date in dates], ignore_conflicts=True
    )
    answer_count = SubqueryCount(Post.objects.filter(prompt=OuterRef("id")).values("id"))
    prompts = Prompt.objects.filter(date__in=dates).annotate(answer_count=answer_count)
    return list(prompts.order_by("date"))
