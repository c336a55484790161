from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.accounts.permissions import IsModerator
from ringwear.common.callers import get_user_id
from ringwear.common.pagination import PageQuerySerializer, get_page
from ringwear.moderation.selectors import get_suspended_users
from ringwear.moderation.serializers.suspensions import SuspendedUserPageSerializer
from ringwear.moderation.services.suspensions import lift_suspension


class SuspensionListView(APIView):
    permission_classes = (IsModerator,)

    @extend_schema(
        operation_id="list_suspensions",
        parameters=[PageQuerySerializer],
        responses=SuspendedUserPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = PageQuerySerializer.parse(request.query_params)
        page = get_page(get_suspended_users(), sort_field="suspended_at", **query)
        return Response(SuspendedUserPageSerializer(page).data)


class SuspensionView(APIView):
    permission_classes = (IsModerator,)

    @extend_schema(operation_id="lift_suspension", responses={204: None})
    def delete(self, request: Request, user_id: UUID) -> Response:
        lift_suspension(moderator_id=get_user_id(request), user_id=user_id)
        return Response(status=204)
