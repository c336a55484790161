"""Reading trades and negotiating their terms."""

from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.accounts.permissions import CanParticipate
from ringwear.accounts.selectors import get_visible_users
from ringwear.common.callers import get_user_id
from ringwear.common.pagination import PageQuerySerializer, get_page
from ringwear.common.rate_limits import enforce_rate_limit
from ringwear.market.selectors.deals import get_deal_page
from ringwear.market.selectors.trade_records import get_tradable_records, search_candidates
from ringwear.market.selectors.trades import (
    count_trades_needing_action,
    get_grouped_trades,
    get_trade_details,
    get_visible_trades,
    load_trade_overviews,
)
from ringwear.market.serializers.deals import ActionCountSerializer
from ringwear.market.serializers.trade_inputs import (
    TradeCandidateQuerySerializer,
    TradeCounterSerializer,
    TradeCreateSerializer,
    TradeVersionSerializer,
)
from ringwear.market.serializers.trades import (
    TradePageSerializer,
    TradeRecordPageSerializer,
    TradeSerializer,
)
from ringwear.market.services.trade_negotiation import (
    accept_trade,
    counter_trade,
    decline_trade,
    propose_trade,
    withdraw_trade,
)
from ringwear.market.services.trade_terms import TermsDraft

TERMS_RATE = "60/hour"


def build_trade_response(request: Request, trade_id: UUID, status: int = 200) -> Response:
    user_id = get_user_id(request)
    trade = get_object_or_404(get_trade_details(user_id), id=trade_id)
    return Response(TradeSerializer(trade, context={"user_id": user_id}).data, status=status)


class TradeListView(APIView):
    permission_classes = (CanParticipate,)

    @extend_schema(
        operation_id="list_trades", parameters=[PageQuerySerializer], responses=TradePageSerializer
    )
    def get(self, request: Request) -> Response:
        """List the caller's trades: needing action, in progress, then closed."""
        user_id = get_user_id(request)
        query = PageQuerySerializer.parse(request.query_params)
        page = get_deal_page(get_grouped_trades(user_id), load_trade_overviews, **query)
        return Response(TradePageSerializer(page, context={"user_id": user_id}).data)

    @extend_schema(
        operation_id="propose_trade",
        request=TradeCreateSerializer,
        responses={201: TradeSerializer},
    )
    def post(self, request: Request) -> Response:
        """Propose a trade to the seller of a listing. Nothing is reserved until it is accepted."""
        user_id = get_user_id(request)
        fields = TradeCreateSerializer.parse(request.data)
        enforce_rate_limit(TERMS_RATE, action="write_trade_terms", subject=user_id)
        listing_id = fields.pop("listing_id")
        propose_trade(proposer_id=user_id, listing_id=listing_id, draft=TermsDraft(**fields))
        return build_trade_response(request, fields["id"], status=201)


class TradeActionCountView(APIView):
    @extend_schema(operation_id="get_trade_action_count", responses=ActionCountSerializer)
    def get(self, request: Request) -> Response:
        """Count the trades that wait for the caller."""
        count = count_trades_needing_action(get_user_id(request))
        return Response(ActionCountSerializer({"count": count}).data)


class TradeCandidateListView(APIView):
    @extend_schema(
        operation_id="list_trade_candidates",
        parameters=[TradeCandidateQuerySerializer],
        responses=TradeRecordPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """List the records of a user that the caller may put in the terms of a trade."""
        user_id = get_user_id(request)
        query = TradeCandidateQuerySerializer.parse(request.query_params)
        owner = get_object_or_404(get_visible_users(user_id), id=query.pop("owner_id"))
        trade_id = query.pop("trade_id", None)
        trade = get_object_or_404(get_visible_trades(user_id), id=trade_id) if trade_id else None
        records = search_candidates(
            get_tradable_records(viewer_id=user_id, owner_id=owner.id, trade=trade),
            search=query.pop("search", ""),
            record_ids=query.pop("record_ids", []),
        )
        page = get_page(records, sort_field="created_at", **query)
        return Response(TradeRecordPageSerializer(page).data)


class TradeDetailView(APIView):
    @extend_schema(operation_id="get_trade", responses=TradeSerializer)
    def get(self, request: Request, trade_id: UUID) -> Response:
        return build_trade_response(request, trade_id)


class TradeCounterView(APIView):
    permission_classes = (CanParticipate,)

    @extend_schema(
        operation_id="counter_trade", request=TradeCounterSerializer, responses=TradeSerializer
    )
    def post(self, request: Request, trade_id: UUID) -> Response:
        """Replace terms that the other party wrote."""
        user_id = get_user_id(request)
        fields = TradeCounterSerializer.parse(request.data)
        enforce_rate_limit(TERMS_RATE, action="write_trade_terms", subject=user_id)
        version = fields.pop("version")
        draft = TermsDraft(**fields)
        counter_trade(trade_id=trade_id, user_id=user_id, version=version, draft=draft)
        return build_trade_response(request, trade_id)


class TradeAcceptView(APIView):
    permission_classes = (CanParticipate,)

    @extend_schema(
        operation_id="accept_trade", request=TradeVersionSerializer, responses=TradeSerializer
    )
    def post(self, request: Request, trade_id: UUID) -> Response:
        """Accept terms that the other party wrote, and reserve every record in them."""
        fields = TradeVersionSerializer.parse(request.data)
        accept_trade(trade_id=trade_id, user_id=get_user_id(request), **fields)
        return build_trade_response(request, trade_id)


class TradeDeclineView(APIView):
    @extend_schema(operation_id="decline_trade", request=None, responses=TradeSerializer)
    def post(self, request: Request, trade_id: UUID) -> Response:
        decline_trade(trade_id=trade_id, user_id=get_user_id(request))
        return build_trade_response(request, trade_id)


class TradeWithdrawView(APIView):
    @extend_schema(operation_id="withdraw_trade", request=None, responses=TradeSerializer)
    def post(self, request: Request, trade_id: UUID) -> Response:
        """End the negotiation as the author of the current terms."""
        withdraw_trade(trade_id=trade_id, user_id=get_user_id(request))
        return build_trade_response(request, trade_id)
