from uuid import UUID

from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404

from ringwear.accounts.models import Block, User


def is_handle_available(*, handle: str, user_id: UUID) -> bool:
    """Return whether user_id may take handle. A user's own handle counts as available."""
    return not User.objects.filter(handle=handle).exclude(id=user_id).exists()


def get_blocked_user_ids(user_id: UUID) -> QuerySet[Block, UUID]:
    """Return the users whom user_id has blocked or who have blocked user_id."""
    blocked_ids = Block.objects.filter(blocker_id=user_id).values_list("blocked_id", flat=True)
    blocker_ids = Block.objects.filter(blocked_id=user_id).values_list("blocker_id", flat=True)
    return blocked_ids.union(blocker_ids, all=True)


def get_hidden_user_ids(viewer_id: UUID) -> QuerySet[Block, UUID]:
    """Return the users whose profile and content viewer_id may not see: blocked or suspended.

    Pass it to an `__in` lookup, which runs it as a subquery and loads none of the ids.
    """
    suspended_users = User.objects.filter(~Q(id=viewer_id), suspended_at__isnull=False)
    return get_blocked_user_ids(viewer_id).union(suspended_users.values("id"), all=True)


def get_visible_users(viewer_id: UUID) -> QuerySet[User]:
    return User.objects.filter(setup_completed=True).exclude(id__in=get_hidden_user_ids(viewer_id))


def get_visible_user(*, viewer_id: UUID, handle: str) -> User:
    return get_object_or_404(get_visible_users(viewer_id), handle=handle)
