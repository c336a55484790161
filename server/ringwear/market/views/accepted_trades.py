"""The actions on an accepted trade. Neither a block nor a suspension prevents them."""

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.common.callers import get_user_id
from ringwear.common.rate_limits import enforce_rate_limit
from ringwear.market.serializers.addresses import AddressSerializer
from ringwear.market.serializers.deals import ShipmentSerializer
from ringwear.market.serializers.disputes import DisputeCreateSerializer
from ringwear.market.serializers.trades import TradeSerializer
from ringwear.market.services.trade_disputes import dispute_trade
from ringwear.market.services.trade_shipping import (
    cancel_trade,
    confirm_trade_received,
    set_trade_address,
    ship_trade,
)
from ringwear.market.views.trades import build_trade_response

ADDRESS_RATE = "30/hour"


class TradeAddressView(APIView):
    @extend_schema(
        operation_id="set_trade_address", request=AddressSerializer, responses=TradeSerializer
    )
    def put(self, request: Request, trade_id: UUID) -> Response:
        """Give the address at which the caller receives. It is fixed once the other has shipped."""
        user_id = get_user_id(request)
        address = AddressSerializer.parse(request.data)
        enforce_rate_limit(ADDRESS_RATE, action="set_trade_address", subject=user_id)
        set_trade_address(trade_id=trade_id, user_id=user_id, address=address)
        return build_trade_response(request, trade_id)


class TradeCancelView(APIView):
    @extend_schema(operation_id="cancel_trade", request=None, responses=TradeSerializer)
    def post(self, request: Request, trade_id: UUID) -> Response:
        """Cancel an accepted trade before either party has shipped."""
        cancel_trade(trade_id=trade_id, user_id=get_user_id(request))
        return build_trade_response(request, trade_id)


class TradeShipView(APIView):
    @extend_schema(operation_id="ship_trade", request=ShipmentSerializer, responses=TradeSerializer)
    def post(self, request: Request, trade_id: UUID) -> Response:
        fields = ShipmentSerializer.parse(request.data)
        ship_trade(trade_id=trade_id, user_id=get_user_id(request), **fields)
        return build_trade_response(request, trade_id)


class TradeReceiveView(APIView):
    @extend_schema(operation_id="confirm_trade_received", request=None, responses=TradeSerializer)
    def post(self, request: Request, trade_id: UUID) -> Response:
        """Confirm receipt of the other party's parcel. The records swap when both have."""
        confirm_trade_received(trade_id=trade_id, user_id=get_user_id(request))
        return build_trade_response(request, trade_id)


class TradeDisputeView(APIView):
    @extend_schema(
        operation_id="dispute_trade", request=DisputeCreateSerializer, responses=TradeSerializer
    )
    def post(self, request: Request, trade_id: UUID) -> Response:
        """Hand a trade in which at least one party has shipped to a moderator."""
        fields = DisputeCreateSerializer.parse(request.data)
        dispute_trade(trade_id=trade_id, user_id=get_user_id(request), **fields)
        return build_trade_response(request, trade_id)
