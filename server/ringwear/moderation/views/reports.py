from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.accounts.permissions import CanParticipate
from ringwear.common.callers import get_user_id
from ringwear.moderation.serializers.reports import ReportCreateSerializer, ReportSerializer
from ringwear.moderation.services.reports import create_report


class ReportListView(APIView):
    permission_classes = (CanParticipate,)

    @extend_schema(
        operation_id="create_report",
        request=ReportCreateSerializer,
        responses={200: ReportSerializer, 201: ReportSerializer},
    )
    def post(self, request: Request) -> Response:
        """Report content to the moderators. A repeat returns the caller's earlier report."""
        fields = ReportCreateSerializer.parse(request.data)
        report, is_created = create_report(reporter_id=get_user_id(request), **fields)
        return Response(ReportSerializer(report).data, status=201 if is_created else 200)
