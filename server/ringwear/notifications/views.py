from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.common.callers import get_user_id
from ringwear.common.pagination import PageQuerySerializer, get_page
from ringwear.notifications.selectors import (
    count_unread_notifications,
    get_notification_settings,
    get_visible_notifications,
)
from ringwear.notifications.serializers import (
    NotificationCountSerializer,
    NotificationPageSerializer,
    NotificationReadSerializer,
    NotificationSettingsSerializer,
)
from ringwear.notifications.services import mark_notifications_read, update_notification_settings


class NotificationListView(APIView):
    @extend_schema(
        operation_id="list_notifications",
        parameters=[PageQuerySerializer],
        responses=NotificationPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = PageQuerySerializer.parse(request.query_params)
        rows = get_visible_notifications(get_user_id(request)).select_related("actor__avatar")
        page = get_page(rows, sort_field="created_at", **query)
        return Response(NotificationPageSerializer(page).data)


class UnreadCountView(APIView):
    @extend_schema(operation_id="count_unread_notifications", responses=NotificationCountSerializer)
    def get(self, request: Request) -> Response:
        unread_count = count_unread_notifications(get_user_id(request))
        return Response(NotificationCountSerializer({"unread_count": unread_count}).data)


class MarkReadView(APIView):
    @extend_schema(
        operation_id="mark_notifications_read",
        request=NotificationReadSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        fields = NotificationReadSerializer.parse(request.data)
        mark_notifications_read(recipient_id=get_user_id(request), **fields)
        return Response(status=204)


class NotificationSettingsView(APIView):
    @extend_schema(
        operation_id="get_notification_settings", responses=NotificationSettingsSerializer
    )
    def get(self, request: Request) -> Response:
        settings = get_notification_settings(get_user_id(request))
        return Response(NotificationSettingsSerializer(settings).data)

    @extend_schema(
        operation_id="update_notification_settings",
        request=NotificationSettingsSerializer,
        responses=NotificationSettingsSerializer,
    )
    def patch(self, request: Request) -> Response:
        changes = NotificationSettingsSerializer.parse(request.data, partial=True)
        settings = update_notification_settings(user_id=get_user_id(request), changes=changes)
        return Response(NotificationSettingsSerializer(settings).data)
