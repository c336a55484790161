import datetime
from uuid import UUID

from django.db import transaction
from django.utils import dateformat

from ringwear.moderation.models import ModerationActionKind
from ringwear.moderation.services.action_log import log_action
from ringwear.social.services.prompts import clear_prompt, set_prompt


def format_summary_date(date: datetime.date) -> str:
    return dateformat.format(date, "j M Y")


@transaction.atomic
def schedule_prompt(*, moderator_id: UUID, date: datetime.date, text: str) -> None:
    prompt = set_prompt(date=date, text=text)
    log_action(
        moderator_id=moderator_id,
        kind=ModerationActionKind.PROMPT_SET,
        target_id=prompt.id,
        summary=f"{format_summary_date(date)} · {text}",
    )


@transaction.atomic
def unschedule_prompt(*, moderator_id: UUID, date: datetime.date) -> None:
    prompt = clear_prompt(date=date)
    log_action(
        moderator_id=moderator_id,
        kind=ModerationActionKind.PROMPT_CLEARED,
        target_id=prompt.id,
        summary=format_summary_date(date),
    )
