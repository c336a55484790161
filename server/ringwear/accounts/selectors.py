from uuid import UUID

from ringwear.accounts.models import User


def is_handle_available(*, handle: str, user_id: UUID) -> bool:
    """Return whether user_id may take handle. A user's own handle counts as available."""
    return not User.objects.filter(handle=handle).exclude(id=user_id).exists()
