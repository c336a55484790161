from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.accounts.permissions import IsModerator
from ringwear.common.callers import get_user_id
from ringwear.common.pagination import PageQuerySerializer, get_page
from ringwear.moderation.selectors import add_case_details, get_reviewable_cases
from ringwear.moderation.serializers.cases import CaseDecisionSerializer, ReportCasePageSerializer
from ringwear.moderation.services.decisions import decide_case


class CaseListView(APIView):
    permission_classes = (IsModerator,)

    @extend_schema(
        operation_id="list_report_cases",
        parameters=[PageQuerySerializer],
        responses=ReportCasePageSerializer,
    )
    def get(self, request: Request) -> Response:
        """The report queue, oldest first, without the cases about the caller."""
        query = PageQuerySerializer.parse(request.query_params)
        cases = add_case_details(get_reviewable_cases(get_user_id(request)))
        page = get_page(cases, sort_field="created_at", is_ascending=True, **query)
        return Response(ReportCasePageSerializer(page).data)


class CaseDecisionView(APIView):
    permission_classes = (IsModerator,)

    @extend_schema(
        operation_id="decide_report_case", request=CaseDecisionSerializer, responses={204: None}
    )
    def post(self, request: Request, case_id: UUID) -> Response:
        """Close every open report of a target. A case that is already decided is not found."""
        fields = CaseDecisionSerializer.parse(request.data)
        decide_case(moderator_id=get_user_id(request), case_id=case_id, **fields)
        return Response(status=204)
