from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.common.callers import get_user_id
from ringwear.valuations.selectors.valuations import get_valuation_page
from ringwear.valuations.serializers import ValuationPageSerializer, ValuationQuerySerializer


class ValuationListView(APIView):
    @extend_schema(
        operation_id="list_valuations",
        parameters=[ValuationQuerySerializer],
        responses=ValuationPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """List the valuations of the caller's releases. A release not yet priced has none."""
        query = ValuationQuerySerializer.parse(request.query_params)
        page = get_valuation_page(owner_id=get_user_id(request), **query)
        return Response(ValuationPageSerializer(page).data)
