from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from ringwear.common.callers import get_user_id
from ringwear.common.rate_limits import enforce_rate_limit
from ringwear.imports.csv_files.writer import export_collection

EXPORTS_PER_USER = "60/hour"


class CollectionExportView(APIView):
    @extend_schema(operation_id="export_collection", responses={(200, "text/csv"): bytes})
    def get(self, request: Request) -> HttpResponse:
        """Return the caller's records and their values as a file that POST /imports restores."""
        owner_id = get_user_id(request)
        enforce_rate_limit(EXPORTS_PER_USER, action="export_collection", subject=owner_id)
        return HttpResponse(
            export_collection(owner_id),
            content_type="text/csv; charset=utf-8",
            headers={"Cache-Control": "no-store"},
        )
