from uuid import UUID

from ringwear.chat.groups import get_user_group, send_on_commit


def disconnect_user(user_id: UUID) -> None:
    """Close the sockets of user_id after commit. Reconnecting checks their access again."""
    send_on_commit(get_user_group(user_id), {"type": "close.socket"})
