from uuid import UUID

from django.db import transaction
from django.db.models import Q
from rest_framework.exceptions import NotFound, ValidationError

from ringwear.accounts.models import User
from ringwear.accounts.selectors import get_blocked_user_ids
from ringwear.common.rate_limits import enforce_rate_limit
from ringwear.notifications.models import NotificationKind
from ringwear.notifications.services import notify_user
from ringwear.social.models import Follow

FOLLOW_RATE = "500/hour"


def lock_users(*user_ids: UUID) -> None:
    """Serialize the follows and blocks between user_ids until the transaction ends."""
    list(User.objects.filter(id__in=user_ids).order_by("id").select_for_update(no_key=True))


@transaction.atomic
def follow_user(*, follower_id: UUID, followee_id: UUID) -> None:
    if follower_id == followee_id:
        raise ValidationError({"handle": ["Must not be the caller's own."]})
    enforce_rate_limit(FOLLOW_RATE, action="follow", subject=follower_id)
    lock_users(follower_id, followee_id)
    if followee_id in get_blocked_user_ids(follower_id):
        raise NotFound
    _, is_created = Follow.objects.get_or_create(follower_id=follower_id, followee_id=followee_id)
    if is_created:
        notify_user(
            recipient_id=followee_id,
            kind=NotificationKind.FOLLOW,
            actor_id=follower_id,
            target_id=follower_id,
        )


def unfollow_user(*, follower_id: UUID, followee_id: UUID) -> None:
    Follow.objects.filter(follower_id=follower_id, followee_id=followee_id).delete()


def remove_follows_between(user_id: UUID, other_id: UUID) -> None:
    """Delete both directions. A concurrent follow_user waits for the caller's transaction."""
    lock_users(user_id, other_id)
    Follow.objects.filter(
        Q(follower_id=user_id, followee_id=other_id) | Q(follower_id=other_id, followee_id=user_id)
    ).delete()
