"""Paying for an order, and paying the top-up of a trade."""

from collections.abc import Callable
from functools import partial
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.common.callers import get_user_id
from ringwear.common.rate_limits import enforce_rate_limit
from ringwear.market.serializers.orders import OrderSerializer
from ringwear.market.serializers.trades import TradeSerializer
from ringwear.market.services.order_payments import refresh_order_payment, start_order_payment
from ringwear.market.services.trade_payments import refresh_trade_payment, start_trade_payment
from ringwear.market.views.orders import build_order_response
from ringwear.market.views.trades import build_trade_response
from ringwear.payments.serializers import CheckoutRequestSerializer, CheckoutSerializer

PROVIDER_CALL_RATE = "60/minute"


def enforce_provider_rate_limit(request: Request) -> None:
    enforce_rate_limit(PROVIDER_CALL_RATE, action="call_provider", subject=get_user_id(request))


def build_checkout_response(request: Request, start_payment: Callable[..., str]) -> Response:
    """Call start_payment with the caller's user_id and return_url, and return its page."""
    fields = CheckoutRequestSerializer.parse(request.data)
    enforce_provider_rate_limit(request)
    checkout_url = start_payment(user_id=get_user_id(request), **fields)
    return Response(CheckoutSerializer({"checkout_url": checkout_url}).data)


class OrderPaymentView(APIView):
    @extend_schema(
        operation_id="start_order_payment",
        request=CheckoutRequestSerializer,
        responses=CheckoutSerializer,
    )
    def post(self, request: Request, order_id: UUID) -> Response:
        """Return the provider's page. A repeat returns the same one unless that payment failed."""
        return build_checkout_response(request, partial(start_order_payment, order_id=order_id))


class OrderPaymentRefreshView(APIView):
    @extend_schema(operation_id="refresh_order_payment", request=None, responses=OrderSerializer)
    def post(self, request: Request, order_id: UUID) -> Response:
        """Ask the provider for the payment's status now, instead of at the next periodic check."""
        enforce_provider_rate_limit(request)
        refresh_order_payment(order_id=order_id, user_id=get_user_id(request))
        return build_order_response(request, order_id)


class TradePaymentView(APIView):
    @extend_schema(
        operation_id="start_trade_payment",
        request=CheckoutRequestSerializer,
        responses=CheckoutSerializer,
    )
    def post(self, request: Request, trade_id: UUID) -> Response:
        """Return the provider's page on which the named payer pays the top-up."""
        return build_checkout_response(request, partial(start_trade_payment, trade_id=trade_id))


class TradePaymentRefreshView(APIView):
    @extend_schema(operation_id="refresh_trade_payment", request=None, responses=TradeSerializer)
    def post(self, request: Request, trade_id: UUID) -> Response:
        """Ask the provider for the top-up's status now, instead of at the next periodic check."""
        enforce_provider_rate_limit(request)
        refresh_trade_payment(trade_id=trade_id, user_id=get_user_id(request))
        return build_trade_response(request, trade_id)
