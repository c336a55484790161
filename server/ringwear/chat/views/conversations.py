from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.chat.errors import UpgradeRequiredError
from ringwear.chat.models import Message
from ringwear.chat.selectors.conversations import (
    get_changes,
    get_conversation_messages,
    get_visible_conversation,
)
from ringwear.chat.serializers.events import ChatProtocolSerializer
from ringwear.chat.serializers.messages import (
    ChatChangesQuerySerializer,
    ChatChangesSerializer,
    ChatHistoryPageSerializer,
)
from ringwear.chat.services.messages import remove_message
from ringwear.common.callers import get_user_id
from ringwear.common.pagination import PageQuerySerializer, get_page


class SocketView(APIView):
    @extend_schema(operation_id="open_chat_socket", responses={101: ChatProtocolSerializer})
    def get(self, request: Request) -> Response:
        """Open the chat WebSocket. A request that is not an upgrade gets 426."""
        raise UpgradeRequiredError


class HistoryView(APIView):
    @extend_schema(
        operation_id="list_messages",
        parameters=[PageQuerySerializer],
        responses=ChatHistoryPageSerializer,
    )
    def get(self, request: Request, conversation_id: UUID) -> Response:
        """List the messages of a room or thread, newest first."""
        query = PageQuerySerializer.parse(request.query_params)
        viewer_id = get_user_id(request)
        conversation = get_visible_conversation(
            conversation_id=conversation_id, viewer_id=viewer_id
        )
        messages = get_conversation_messages(conversation, viewer_id).filter(is_removed=False)
        page = get_page(messages, sort_field="number", **query)
        page["last_number"] = conversation.last_number
        return Response(ChatHistoryPageSerializer(page).data)


class ChangesView(APIView):
    @extend_schema(
        operation_id="list_message_changes",
        parameters=[ChatChangesQuerySerializer],
        responses=ChatChangesSerializer,
    )
    def get(self, request: Request, conversation_id: UUID) -> Response:
        """List the messages that were sent or removed after a number, oldest change first."""
        query = ChatChangesQuerySerializer.parse(request.query_params)
        viewer_id = get_user_id(request)
        conversation = get_visible_conversation(
            conversation_id=conversation_id, viewer_id=viewer_id
        )
        changes = get_changes(conversation, viewer_id=viewer_id, **query)
        return Response(ChatChangesSerializer(changes).data)


class MessageView(APIView):
    @extend_schema(operation_id="delete_message", responses={204: None})
    def delete(self, request: Request, message_id: UUID) -> Response:
        """Remove one of the caller's own messages."""
        message = get_object_or_404(Message, id=message_id, author_id=get_user_id(request))
        remove_message(message.id)
        return Response(status=204)
