from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.chat.selectors.threads import (
    add_thread_details,
    count_unread_messages,
    get_thread_page,
    get_visible_threads,
)
from ringwear.chat.serializers.threads import (
    ThreadOpenSerializer,
    ThreadPageSerializer,
    ThreadReadSerializer,
    ThreadSerializer,
    UnreadMessageCountSerializer,
)
from ringwear.chat.services.threads import mark_thread_read, open_thread
from ringwear.common.callers import get_user_id
from ringwear.common.pagination import PageQuerySerializer
from ringwear.common.rate_limits import enforce_rate_limit

OPEN_THREAD_RATE = "120/hour"


def build_thread_response(request: Request, thread_id: UUID) -> Response:
    viewer_id = get_user_id(request)
    threads = add_thread_details(get_visible_threads(viewer_id), viewer_id)
    return Response(ThreadSerializer(get_object_or_404(threads, pk=thread_id)).data)


class ThreadListView(APIView):
    @extend_schema(
        operation_id="list_threads",
        parameters=[PageQuerySerializer],
        responses=ThreadPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """List the caller's threads that have had a message, latest first."""
        query = PageQuerySerializer.parse(request.query_params)
        page = get_thread_page(viewer_id=get_user_id(request), **query)
        return Response(ThreadPageSerializer(page).data)

    @extend_schema(
        operation_id="open_thread", request=ThreadOpenSerializer, responses=ThreadSerializer
    )
    def post(self, request: Request) -> Response:
        """Return the one thread of this listing and counterparty, creating it on first use."""
        fields = ThreadOpenSerializer.parse(request.data)
        user_id = get_user_id(request)
        enforce_rate_limit(OPEN_THREAD_RATE, action="open_thread", subject=user_id)
        return build_thread_response(request, open_thread(user_id=user_id, **fields).id)


class ThreadView(APIView):
    @extend_schema(operation_id="get_thread", responses=ThreadSerializer)
    def get(self, request: Request, thread_id: UUID) -> Response:
        return build_thread_response(request, thread_id)


class ThreadReadView(APIView):
    @extend_schema(
        operation_id="mark_thread_read", request=ThreadReadSerializer, responses={204: None}
    )
    def post(self, request: Request, thread_id: UUID) -> Response:
        fields = ThreadReadSerializer.parse(request.data)
        user_id = get_user_id(request)
        thread = get_object_or_404(get_visible_threads(user_id), pk=thread_id)
        mark_thread_read(thread, user_id=user_id, **fields)
        return Response(status=204)


class UnreadCountView(APIView):
    @extend_schema(operation_id="count_unread_messages", responses=UnreadMessageCountSerializer)
    def get(self, request: Request) -> Response:
        count = count_unread_messages(get_user_id(request))
        return Response(UnreadMessageCountSerializer({"count": count}).data)
