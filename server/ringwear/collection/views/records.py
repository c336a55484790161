from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.collection.models import Record
from ringwear.collection.selectors import get_owned_records, get_record_values_with_spin_count
from ringwear.collection.serializers.records import (
    RecordBulkResultSerializer,
    RecordBulkUpdateSerializer,
    RecordCreateSerializer,
    RecordIdsSerializer,
    RecordPageSerializer,
    RecordPhotoSerializer,
    RecordSerializer,
    RecordUpdateSerializer,
)
from ringwear.collection.services import records as services
from ringwear.collection.services.photos import add_record_photo, remove_record_photo
from ringwear.common.callers import get_user_id
from ringwear.common.pagination import PageQuerySerializer, get_page


def build_record_response(record_id: UUID, status: int = 200) -> Response:
    """Return the record that a service has just written, which may be a tombstone."""
    record = get_record_values_with_spin_count(Record.objects.filter(id=record_id)).get()
    return Response(RecordSerializer(record).data, status=status)


def build_bulk_response(rejections: services.Rejections) -> Response:
    result = {
        "rejected_record_ids": list(rejections),
        "rejection_codes": [error.default_code for error in rejections.values()],
    }
    return Response(RecordBulkResultSerializer(result).data)


class RecordListView(APIView):
    @extend_schema(
        operation_id="list_records",
        parameters=[PageQuerySerializer],
        responses=RecordPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """List the caller's records, most recently added first."""
        records = get_record_values_with_spin_count(get_owned_records(get_user_id(request)))
        query = PageQuerySerializer.parse(request.query_params)
        page = get_page(records, sort_field="created_at", **query)
        return Response(RecordPageSerializer(page).data)

    @extend_schema(
        operation_id="create_record",
        request=RecordCreateSerializer,
        responses={201: RecordSerializer},
    )
    def post(self, request: Request) -> Response:
        fields = RecordCreateSerializer.parse(request.data)
        record_id = fields.pop("id")
        services.create_record(
            owner_id=get_user_id(request),
            record_id=record_id,
            edited_at=fields.pop("edited_at", None),
            fields=fields,
        )
        return build_record_response(record_id, status=201)

    @extend_schema(
        operation_id="update_records",
        request=RecordBulkUpdateSerializer,
        responses=RecordBulkResultSerializer,
    )
    def patch(self, request: Request) -> Response:
        changes = RecordBulkUpdateSerializer.parse(request.data)
        rejections = services.update_records(
            owner_id=get_user_id(request),
            record_ids=changes.pop("record_ids"),
            edited_at=changes.pop("edited_at", None),
            keep_existing_grades=changes.pop("keep_existing_grades", False),
            changes=changes,
        )
        return build_bulk_response(rejections)


class RecordBulkDeleteView(APIView):
    @extend_schema(
        operation_id="delete_records",
        request=RecordIdsSerializer,
        responses=RecordBulkResultSerializer,
    )
    def post(self, request: Request) -> Response:
        fields = RecordIdsSerializer.parse(request.data)
        return build_bulk_response(services.delete_records(owner_id=get_user_id(request), **fields))


class RecordDetailView(APIView):
    @extend_schema(operation_id="get_record", responses=RecordSerializer)
    def get(self, request: Request, record_id: UUID) -> Response:
        records = get_record_values_with_spin_count(get_owned_records(get_user_id(request)))
        return Response(RecordSerializer(get_object_or_404(records, id=record_id)).data)

    @extend_schema(
        operation_id="update_record", request=RecordUpdateSerializer, responses=RecordSerializer
    )
    def patch(self, request: Request, record_id: UUID) -> Response:
        """Apply each given field whose last edit is not later than edited_at."""
        changes = RecordUpdateSerializer.parse(request.data, partial=True)
        services.update_record(
            owner_id=get_user_id(request),
            record_id=record_id,
            edited_at=changes.pop("edited_at", None),
            changes=changes,
        )
        return build_record_response(record_id)

    @extend_schema(operation_id="delete_record", responses={204: None})
    def delete(self, request: Request, record_id: UUID) -> Response:
        services.delete_record(owner_id=get_user_id(request), record_id=record_id)
        return Response(status=204)


class RecordPhotoListView(APIView):
    @extend_schema(
        operation_id="add_record_photo",
        request=RecordPhotoSerializer,
        responses={201: RecordSerializer},
    )
    def post(self, request: Request, record_id: UUID) -> Response:
        fields = RecordPhotoSerializer.parse(request.data)
        add_record_photo(owner_id=get_user_id(request), record_id=record_id, **fields)
        return build_record_response(record_id, status=201)


class RecordPhotoDetailView(APIView):
    @extend_schema(operation_id="remove_record_photo", responses={204: None})
    def delete(self, request: Request, record_id: UUID, media_id: UUID) -> Response:
        remove_record_photo(owner_id=get_user_id(request), record_id=record_id, media_id=media_id)
        return Response(status=204)
