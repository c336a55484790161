from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.common.callers import get_user_id
from ringwear.imports.selectors import get_job_summary, get_own_jobs
from ringwear.imports.serializers import (
    ImportJobPageSerializer,
    ImportJobSerializer,
    ImportStartSerializer,
)
from ringwear.imports.services.jobs import start_discogs_import
from ringwear.imports.views.jobs import build_job_response


class ImportListView(APIView):
    @extend_schema(operation_id="list_imports", responses=ImportJobPageSerializer)
    def get(self, request: Request) -> Response:
        """List the caller's imports. Only the latest is kept, so there is at most one."""
        jobs = [get_job_summary(job) for job in get_own_jobs(get_user_id(request))]
        return Response(ImportJobPageSerializer({"results": jobs, "next_cursor": None}).data)

    @extend_schema(
        operation_id="start_import",
        request=ImportStartSerializer,
        responses={201: ImportJobSerializer},
    )
    def post(self, request: Request) -> Response:
        """Import the linked Discogs collection. An unfinished import of it is continued instead."""
        fields = ImportStartSerializer.parse(request.data)
        job = start_discogs_import(owner_id=get_user_id(request), job_id=fields["id"])
        return build_job_response(job, status=201)
