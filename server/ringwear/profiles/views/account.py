from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.accounts.selectors import is_handle_available
from ringwear.accounts.services.users import update_user
from ringwear.common.callers import get_user_id
from ringwear.profiles.selectors.account import get_account
from ringwear.profiles.selectors.deletion import get_deletion_blockers
from ringwear.profiles.serializers.account import (
    AccountSerializer,
    AccountUpdateSerializer,
    HandleAvailabilitySerializer,
    HandleQuerySerializer,
)
from ringwear.profiles.serializers.deletion import DeletionBlockerListSerializer
from ringwear.profiles.services.deletion import delete_account


class AccountView(APIView):
    @extend_schema(operation_id="get_account", responses=AccountSerializer)
    def get(self, request: Request) -> Response:
        return Response(AccountSerializer(get_account(get_user_id(request))).data)

    @extend_schema(
        operation_id="update_account", request=AccountUpdateSerializer, responses=AccountSerializer
    )
    def patch(self, request: Request) -> Response:
        changes = AccountUpdateSerializer.parse(request.data, partial=True)
        user = update_user(user_id=get_user_id(request), changes=changes)
        return Response(AccountSerializer(get_account(user.id)).data)

    @extend_schema(operation_id="delete_account", responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_account(get_user_id(request))
        return Response(status=204)


class DeletionBlockerListView(APIView):
    @extend_schema(operation_id="get_deletion_blockers", responses=DeletionBlockerListSerializer)
    def get(self, request: Request) -> Response:
        blockers = get_deletion_blockers(get_user_id(request))
        return Response(DeletionBlockerListSerializer({"blockers": blockers}).data)


class HandleAvailabilityView(APIView):
    @extend_schema(
        operation_id="get_handle_availability",
        parameters=[HandleQuerySerializer],
        responses=HandleAvailabilitySerializer,
    )
    def get(self, request: Request) -> Response:
        query = HandleQuerySerializer.parse(request.query_params)
        available = is_handle_available(**query, user_id=get_user_id(request))
        return Response(HandleAvailabilitySerializer({"available": available}).data)
