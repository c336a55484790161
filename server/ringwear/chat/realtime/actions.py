"""The blocking work behind a socket's frames."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from rest_framework.exceptions import ParseError

from ringwear.accounts.authentication import SessionJWTAuthentication
from ringwear.accounts.models import Session
from ringwear.chat import presence
from ringwear.chat.errors import NotMemberError
from ringwear.chat.models import Conversation, Membership
from ringwear.chat.selectors.conversations import check_membership
from ringwear.chat.serializers.events import CLIENT_EVENTS
from ringwear.chat.services.messages import encode_message_event, send_message
from ringwear.common.rate_limits import enforce_rate_limit

MESSAGE_RATE = "20/10 seconds"
JOIN_RATE = "60/minute"


@dataclass(frozen=True)
class Caller:
    user_id: UUID
    session_id: UUID
    # The token's expiry, in seconds since the epoch.
    expires_at: float


def parse_event(event: dict[str, Any]) -> dict[str, Any]:
    serializer = CLIENT_EVENTS.get(str(event.get("type")))
    if serializer is None:
        raise ParseError("type names no client event.")
    return serializer.parse(event)


def authenticate_caller(raw_token: str) -> Caller:
    authentication = SessionJWTAuthentication()
    token = authentication.get_validated_token(raw_token.encode())
    return Caller(authentication.get_user(token).id, UUID(token["session_id"]), token["exp"])


def has_access(caller: Caller, conversation_ids: list[UUID]) -> bool:
    """Return whether the caller's session and their memberships of conversation_ids still exist."""
    memberships = Membership.objects.filter(
        user__sessions=caller.session_id, conversation_id__in=conversation_ids
    )
    if conversation_ids:
        return memberships.count() == len(conversation_ids)
    return Session.objects.filter(id=caller.session_id).exists()


def authorize_join(caller: Caller, conversation_id: UUID) -> None:
    enforce_rate_limit(JOIN_RATE, action="join_conversation", subject=caller.user_id)
    check_membership(conversation_id=conversation_id, user_id=caller.user_id)


def build_joined_event(conversation_id: UUID) -> dict[str, Any]:
    return {
        "type": "joined",
        "conversation_id": str(conversation_id),
        "last_number": Conversation.objects.get(id=conversation_id).last_number,
        "here_count": presence.count_present_users(conversation_id),
    }


def save_message(caller: Caller, *, id: UUID, conversation_id: UUID, text: str) -> str:
    """Return the `message` frame that confirms it."""
    enforce_rate_limit(MESSAGE_RATE, action="send_message", subject=caller.user_id)
    if not has_access(caller, [conversation_id]):
        raise NotMemberError
    message = send_message(
        id=id, conversation_id=conversation_id, author_id=caller.user_id, text=text
    )
    return encode_message_event(message)
