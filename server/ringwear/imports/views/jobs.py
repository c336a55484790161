from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.common.callers import get_user_id
from ringwear.common.pagination import get_page
from ringwear.imports.models import ImportJob
from ringwear.imports.selectors import get_job_summary, get_own_jobs, get_skipped_values
from ringwear.imports.serializers import (
    ImportJobSerializer,
    SkippedItemPageSerializer,
    SkippedItemQuerySerializer,
    SkippedItemSelectionSerializer,
)
from ringwear.imports.services.entries import add_skipped_items
from ringwear.imports.services.jobs import cancel_import, resume_import


def build_job_response(job: ImportJob, status: int = 200) -> Response:
    return Response(ImportJobSerializer(get_job_summary(job)).data, status=status)


def get_own_job(request: Request, job_id: UUID) -> ImportJob:
    return get_object_or_404(get_own_jobs(get_user_id(request)), id=job_id)


class ImportDetailView(APIView):
    @extend_schema(operation_id="get_import", responses=ImportJobSerializer)
    def get(self, request: Request, job_id: UUID) -> Response:
        return build_job_response(get_own_job(request, job_id))


class ImportResumeView(APIView):
    @extend_schema(operation_id="resume_import", request=None, responses=ImportJobSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        """Continue a paused import after its last_page."""
        return build_job_response(resume_import(owner_id=get_user_id(request), job_id=job_id))


class ImportCancelView(APIView):
    @extend_schema(operation_id="cancel_import", request=None, responses=ImportJobSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        """Stop the import. The records that it has added stay."""
        return build_job_response(cancel_import(owner_id=get_user_id(request), job_id=job_id))


class SkippedItemListView(APIView):
    @extend_schema(
        operation_id="list_skipped_items",
        parameters=[SkippedItemQuerySerializer],
        responses=SkippedItemPageSerializer,
    )
    def get(self, request: Request, job_id: UUID) -> Response:
        query = SkippedItemQuerySerializer.parse(request.query_params)
        items = get_skipped_values(get_own_job(request, job_id), query.pop("reason"))
        page = get_page(items, sort_field="sort_key", **query)
        return Response(SkippedItemPageSerializer(page).data)


class SkippedItemAddView(APIView):
    @extend_schema(
        operation_id="add_skipped_items",
        request=SkippedItemSelectionSerializer,
        responses=ImportJobSerializer,
    )
    def post(self, request: Request, job_id: UUID) -> Response:
        """Add skipped items to the collection, each with its own grades and notes."""
        selection = SkippedItemSelectionSerializer.parse(request.data)
        add_skipped_items(owner_id=get_user_id(request), job_id=job_id, **selection)
        return build_job_response(get_own_job(request, job_id))
