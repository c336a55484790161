from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.accounts.permissions import CanParticipate
from ringwear.common.callers import get_user_id
from ringwear.common.pagination import PageQuerySerializer
from ringwear.common.rate_limits import enforce_rate_limit
from ringwear.market.selectors.deals import get_deal_page
from ringwear.market.selectors.orders import (
    count_orders_needing_action,
    get_grouped_orders,
    get_latest_address,
    get_order_details,
    load_order_summaries,
)
from ringwear.market.serializers.addresses import LatestAddressSerializer
from ringwear.market.serializers.deals import ActionCountSerializer, ShipmentSerializer
from ringwear.market.serializers.disputes import DisputeCreateSerializer
from ringwear.market.serializers.orders import (
    OrderCreateSerializer,
    OrderPageSerializer,
    OrderSerializer,
)
from ringwear.market.services.checkout import create_order
from ringwear.market.services.orders import (
    cancel_order,
    confirm_order_received,
    dispute_order,
    ship_order,
)

ORDER_CREATE_RATE = "60/hour"


def build_order_response(request: Request, order_id: UUID, status: int = 200) -> Response:
    user_id = get_user_id(request)
    order = get_object_or_404(get_order_details(user_id), id=order_id)
    return Response(OrderSerializer(order, context={"user_id": user_id}).data, status=status)


class OrderListView(APIView):
    permission_classes = (CanParticipate,)

    @extend_schema(
        operation_id="list_orders", parameters=[PageQuerySerializer], responses=OrderPageSerializer
    )
    def get(self, request: Request) -> Response:
        """List the caller's purchases and sales: needing action, in progress, then closed."""
        user_id = get_user_id(request)
        query = PageQuerySerializer.parse(request.query_params)
        page = get_deal_page(get_grouped_orders(user_id), load_order_summaries, **query)
        return Response(OrderPageSerializer(page, context={"user_id": user_id}).data)

    @extend_schema(
        operation_id="create_order", request=OrderCreateSerializer, responses={201: OrderSerializer}
    )
    def post(self, request: Request) -> Response:
        """Reserve a listing for 30 minutes."""
        user_id = get_user_id(request)
        fields = OrderCreateSerializer.parse(request.data)
        enforce_rate_limit(ORDER_CREATE_RATE, action="create_order", subject=user_id)
        order = create_order(order_id=fields.pop("id"), buyer_id=user_id, **fields)
        return build_order_response(request, order.id, status=201)


class OrderActionCountView(APIView):
    @extend_schema(operation_id="get_order_action_count", responses=ActionCountSerializer)
    def get(self, request: Request) -> Response:
        """Count the orders that the caller has to pay or ship."""
        count = count_orders_needing_action(get_user_id(request))
        return Response(ActionCountSerializer({"count": count}).data)


class LatestAddressView(APIView):
    @extend_schema(operation_id="get_latest_address", responses=LatestAddressSerializer)
    def get(self, request: Request) -> Response:
        """Return the address of the caller's latest purchase, to prefill a form."""
        address = get_latest_address(get_user_id(request))
        return Response(LatestAddressSerializer({"address": address}).data)


class OrderDetailView(APIView):
    @extend_schema(operation_id="get_order", responses=OrderSerializer)
    def get(self, request: Request, order_id: UUID) -> Response:
        return build_order_response(request, order_id)


class OrderCancelView(APIView):
    @extend_schema(operation_id="cancel_order", request=None, responses=OrderSerializer)
    def post(self, request: Request, order_id: UUID) -> Response:
        """Cancel as the buyer before paying, or as the seller before shipping."""
        cancel_order(order_id=order_id, user_id=get_user_id(request))
        return build_order_response(request, order_id)


class OrderShipView(APIView):
    @extend_schema(operation_id="ship_order", request=ShipmentSerializer, responses=OrderSerializer)
    def post(self, request: Request, order_id: UUID) -> Response:
        fields = ShipmentSerializer.parse(request.data)
        ship_order(order_id=order_id, user_id=get_user_id(request), **fields)
        return build_order_response(request, order_id)


class OrderReceiveView(APIView):
    @extend_schema(operation_id="confirm_order_received", request=None, responses=OrderSerializer)
    def post(self, request: Request, order_id: UUID) -> Response:
        confirm_order_received(order_id=order_id, user_id=get_user_id(request))
        return build_order_response(request, order_id)


class OrderDisputeView(APIView):
    @extend_schema(
        operation_id="dispute_order", request=DisputeCreateSerializer, responses=OrderSerializer
    )
    def post(self, request: Request, order_id: UUID) -> Response:
        """Stop the deadlines of a shipped or delivered order until a moderator settles it."""
        fields = DisputeCreateSerializer.parse(request.data)
        dispute_order(order_id=order_id, user_id=get_user_id(request), **fields)
        return build_order_response(request, order_id)
