from uuid import UUID

from django.db.models import QuerySet

from ringwear.accounts.selectors import get_hidden_user_ids
from ringwear.chat.errors import NotMemberError
from ringwear.chat.models import Membership, Message


def check_membership(*, conversation_id: UUID, user_id: UUID) -> None:
    if not Membership.objects.filter(conversation_id=conversation_id, user_id=user_id).exists():
        raise NotMemberError


def get_visible_messages(viewer_id: UUID) -> QuerySet[Message]:
    messages = Message.objects.filter(is_removed=False).select_related("author__avatar")
    return messages.exclude(author_id__in=get_hidden_user_ids(viewer_id))
