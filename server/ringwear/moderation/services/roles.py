from django.db import transaction

from ringwear.accounts.models import Role, User
from ringwear.moderation.models import ModerationActionKind
from ringwear.moderation.services.action_log import log_action

ACTION_KINDS = {
    Role.MODERATOR: ModerationActionKind.ROLE_GRANTED,
    Role.USER: ModerationActionKind.ROLE_REVOKED,
}


@transaction.atomic
def set_role(user: User, role: Role) -> None:
    if User.objects.filter(id=user.id).exclude(role=role).update(role=role):
        log_action(moderator_id=None, kind=ACTION_KINDS[role], user_id=user.id)
