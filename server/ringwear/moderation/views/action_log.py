from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.accounts.permissions import IsModerator
from ringwear.common.pagination import PageQuerySerializer, get_page
from ringwear.moderation.selectors import get_logged_actions
from ringwear.moderation.serializers.action_log import ModerationActionPageSerializer


class ActionListView(APIView):
    permission_classes = (IsModerator,)

    @extend_schema(
        operation_id="list_moderation_actions",
        parameters=[PageQuerySerializer],
        responses=ModerationActionPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = PageQuerySerializer.parse(request.query_params)
        page = get_page(get_logged_actions(), sort_field="created_at", **query)
        return Response(ModerationActionPageSerializer(page).data)
