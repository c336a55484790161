from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.collection.selectors import get_changes
from ringwear.collection.serializers.sync import SyncPageSerializer, SyncQuerySerializer
from ringwear.common.callers import get_user_id


class SyncView(APIView):
    @extend_schema(
        operation_id="get_changes", parameters=[SyncQuerySerializer], responses=SyncPageSerializer
    )
    def get(self, request: Request) -> Response:
        """Return the caller's records, gear and spins that changed after cursor."""
        query = SyncQuerySerializer.parse(request.query_params)
        changes = get_changes(owner_id=get_user_id(request), **query)
        return Response(SyncPageSerializer(changes).data)
