from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from ringwear.accounts.models import Role, User
from ringwear.chat.services.sockets import disconnect_user
from ringwear.market.services.listings import withdraw_seller_listings
from ringwear.moderation.errors import ModeratorSuspensionError
from ringwear.moderation.models import ModerationActionKind
from ringwear.moderation.selectors import get_suspended_users
from ringwear.moderation.services.action_log import log_action
from ringwear.notifications.models import NotificationKind
from ringwear.notifications.services import notify_user


def suspend_user(user: User) -> None:
    """Suspend user, unless they already are. The caller logs the action."""
    if user.role == Role.MODERATOR:
        raise ModeratorSuspensionError
    # Takes the collection lock, which comes first in the lock order.
    withdraw_seller_listings(user.id)
    if User.objects.filter(id=user.id, suspended_at=None).update(suspended_at=timezone.now()):
        disconnect_user(user.id)
        notify_user(recipient_id=user.id, kind=NotificationKind.ACCOUNT_SUSPENDED)


@transaction.atomic
def lift_suspension(*, moderator_id: UUID, user_id: UUID) -> None:
    """Reinstate user_id, if suspended. Removed content and withdrawn listings do not return."""
    get_object_or_404(User, id=user_id)
    if get_suspended_users().filter(id=user_id).update(suspended_at=None):
        notify_user(recipient_id=user_id, kind=NotificationKind.ACCOUNT_REINSTATED)
        log_action(
            moderator_id=moderator_id, kind=ModerationActionKind.SUSPENSION_LIFTED, user_id=user_id
        )
