from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.common.callers import get_user_id
from ringwear.common.pagination import PageQuerySerializer, get_page
from ringwear.payments.provider import is_payment_available
from ringwear.payments.selectors import get_own_payouts, get_payout_totals
from ringwear.payments.serializers import (
    PaymentAvailabilitySerializer,
    PayoutPageSerializer,
    PayoutTotalSerializer,
)


class PaymentAvailabilityView(APIView):
    @extend_schema(operation_id="get_payment_availability", responses=PaymentAvailabilitySerializer)
    def get(self, request: Request) -> Response:
        """Tell whether this deployment has a payment provider."""
        availability = {"is_available": is_payment_available()}
        return Response(PaymentAvailabilitySerializer(availability).data)


class PayoutListView(APIView):
    @extend_schema(
        operation_id="list_payouts",
        parameters=[PageQuerySerializer],
        responses=PayoutPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """List the caller's earnings, newest first."""
        query = PageQuerySerializer.parse(request.query_params)
        page = get_page(get_own_payouts(get_user_id(request)), sort_field="created_at", **query)
        return Response(PayoutPageSerializer(page).data)


class PayoutTotalsView(APIView):
    @extend_schema(operation_id="list_payout_totals", responses=PayoutTotalSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Sum the caller's earnings, one row per currency."""
        totals = get_payout_totals(get_user_id(request))
        return Response(PayoutTotalSerializer(totals, many=True).data)
