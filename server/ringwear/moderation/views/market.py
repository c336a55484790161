from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.accounts.permissions import IsModerator
from ringwear.common.callers import get_user_id
from ringwear.common.pagination import PageQuerySerializer, get_page
from ringwear.market.selectors.disputes import get_open_disputes
from ringwear.market.serializers.disputes import DisputeSerializer
from ringwear.moderation.serializers.market import (
    DuePayoutPageSerializer,
    OpenDisputePageSerializer,
    PayoutTransferSerializer,
    SettlementSerializer,
)
from ringwear.moderation.services.market import record_and_log_transfer, settle_and_log_dispute
from ringwear.payments.selectors import get_due_payouts
from ringwear.payments.serializers import PayoutSerializer


class DisputeQueueView(APIView):
    permission_classes = (IsModerator,)

    @extend_schema(
        operation_id="list_open_disputes",
        parameters=[PageQuerySerializer],
        responses=OpenDisputePageSerializer,
    )
    def get(self, request: Request) -> Response:
        """List the unsettled disputes, oldest first."""
        disputes = get_open_disputes(get_user_id(request))
        query = PageQuerySerializer.parse(request.query_params)
        page = get_page(disputes, sort_field="created_at", is_ascending=True, **query)
        return Response(OpenDisputePageSerializer(page).data)


class DisputeSettlementView(APIView):
    permission_classes = (IsModerator,)

    @extend_schema(
        operation_id="settle_dispute", request=SettlementSerializer, responses=DisputeSerializer
    )
    def post(self, request: Request, dispute_id: UUID) -> Response:
        fields = SettlementSerializer.parse(request.data)
        dispute = settle_and_log_dispute(
            dispute_id=dispute_id, moderator_id=get_user_id(request), **fields
        )
        return Response(DisputeSerializer(dispute).data)


class PayoutQueueView(APIView):
    permission_classes = (IsModerator,)

    @extend_schema(
        operation_id="list_due_payouts",
        parameters=[PageQuerySerializer],
        responses=DuePayoutPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """List the payouts without a transfer, oldest first."""
        query = PageQuerySerializer.parse(request.query_params)
        page = get_page(get_due_payouts(), sort_field="created_at", is_ascending=True, **query)
        return Response(DuePayoutPageSerializer(page).data)


class PayoutTransferView(APIView):
    permission_classes = (IsModerator,)

    @extend_schema(
        operation_id="record_payout_transfer",
        request=PayoutTransferSerializer,
        responses=PayoutSerializer,
    )
    def post(self, request: Request, payout_id: UUID) -> Response:
        fields = PayoutTransferSerializer.parse(request.data)
        payout = record_and_log_transfer(
            payout_id=payout_id, moderator_id=get_user_id(request), **fields
        )
        return Response(PayoutSerializer(payout).data)
