from uuid import UUID

from django.db import transaction

from ringwear.chat.models import Room
from ringwear.chat.services.rooms import create_room
from ringwear.common.errors import IdConflictError
from ringwear.moderation.models import ModerationAction, ModerationActionKind
from ringwear.moderation.services.action_log import log_action


@transaction.atomic
def create_logged_room(
    *, moderator_id: UUID, id: UUID, name: str, topic: str, genres: list[str]
) -> None:
    """Create a room. A repeated id is a conflict unless moderator_id created that room."""
    kind = ModerationActionKind.ROOM_CREATED
    if Room.objects.filter(id=id).exists():
        actions = ModerationAction.objects.filter(moderator_id=moderator_id, kind=kind)
        if actions.filter(target_id=id).exists():
            return
        raise IdConflictError
    create_room(id=id, name=name, topic=topic, genres=genres)
    log_action(moderator_id=moderator_id, kind=kind, target_id=id, summary=name)
