from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.common.callers import get_user_id
from ringwear.common.pagination import PageQuerySerializer
from ringwear.profiles.selectors.blocks import get_block_page
from ringwear.profiles.serializers.blocks import BlockPageSerializer
from ringwear.profiles.services.blocks import block_user, unblock_user


class BlockView(APIView):
    @extend_schema(operation_id="block_user", request=None, responses={204: None})
    def put(self, request: Request, handle: str) -> Response:
        """Hide both users from each other and remove the follows between them."""
        block_user(blocker_id=get_user_id(request), handle=handle)
        return Response(status=204)

    @extend_schema(operation_id="unblock_user", responses={204: None})
    def delete(self, request: Request, handle: str) -> Response:
        unblock_user(blocker_id=get_user_id(request), handle=handle)
        return Response(status=204)


class BlockListView(APIView):
    @extend_schema(
        operation_id="list_blocked_users",
        parameters=[PageQuerySerializer],
        responses=BlockPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = PageQuerySerializer.parse(request.query_params)
        page = get_block_page(blocker_id=get_user_id(request), **query)
        return Response(BlockPageSerializer(page).data)
