from uuid import UUID

from django.db import transaction
from rest_framework.exceptions import ValidationError

from ringwear.accounts.models import Block
from ringwear.accounts.selectors import get_visible_user
from ringwear.common.rate_limits import enforce_rate_limit
from ringwear.social.services.follows import remove_follows_between

BLOCK_RATE = "200/hour"


@transaction.atomic
def block_user(*, blocker_id: UUID, handle: str) -> None:
    if Block.objects.filter(blocker_id=blocker_id, blocked__handle=handle).exists():
        return
    blocked = get_visible_user(viewer_id=blocker_id, handle=handle)
    if blocked.id == blocker_id:
        raise ValidationError({"handle": ["Must not be the caller's own."]})
    enforce_rate_limit(BLOCK_RATE, action="block", subject=blocker_id)
    remove_follows_between(blocker_id, blocked.id)
    Block.objects.get_or_create(blocker_id=blocker_id, blocked=blocked)


def unblock_user(*, blocker_id: UUID, handle: str) -> None:
    Block.objects.filter(blocker_id=blocker_id, blocked__handle=handle).delete()
