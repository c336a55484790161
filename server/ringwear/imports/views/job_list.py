from drf_spectacular.utils import extend_schema
from rest_framework.parsers import JSONParser, MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.common.callers import get_user_id
from ringwear.common.rate_limits import enforce_rate_limit
from ringwear.imports.csv_files.reader import read_items
from ringwear.imports.csv_files.serializers import CsvUploadSerializer
from ringwear.imports.models import ImportJob
from ringwear.imports.selectors import get_job_summary, get_own_jobs
from ringwear.imports.serializers import (
    ImportJobPageSerializer,
    ImportJobSerializer,
    ImportStartSerializer,
)
from ringwear.imports.services.jobs import start_discogs_import, start_file_import
from ringwear.imports.views.jobs import build_job_response

# Counts refused files too, because reading one costs as much as reading an accepted one.
UPLOADS_PER_USER = "60/hour"


class ImportListView(APIView):
    parser_classes = (JSONParser, MultiPartParser)

    @extend_schema(operation_id="list_imports", responses=ImportJobPageSerializer)
    def get(self, request: Request) -> Response:
        """List the caller's imports. Only the latest is kept, so there is at most one."""
        jobs = [get_job_summary(job) for job in get_own_jobs(get_user_id(request))]
        return Response(ImportJobPageSerializer({"results": jobs, "next_cursor": None}).data)

    @extend_schema(
        operation_id="start_import",
        request={
            "application/json": ImportStartSerializer,
            "multipart/form-data": CsvUploadSerializer,
        },
        responses={201: ImportJobSerializer},
    )
    def post(self, request: Request) -> Response:
        """Import an uploaded CSV file of up to 20 MB and 100,000 rows, or the linked collection.

        An unfinished import of the linked Discogs collection is continued instead of restarted.
        """
        if request.content_type.startswith(MultiPartParser.media_type):
            job = start_upload_import(request)
        else:
            fields = ImportStartSerializer.parse(request.data)
            job = start_discogs_import(owner_id=get_user_id(request), job_id=fields["id"])
        return build_job_response(job, status=201)


def start_upload_import(request: Request) -> ImportJob:
    owner_id = get_user_id(request)
    enforce_rate_limit(UPLOADS_PER_USER, action="upload_csv", subject=owner_id)
    upload = CsvUploadSerializer.parse(request.data)
    file = upload["file"]
    items = read_items(file.read())
    return start_file_import(
        owner_id=owner_id, job_id=upload["id"], file_name=file.name, items=items
    )
