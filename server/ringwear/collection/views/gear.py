from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.collection.models import Gear
from ringwear.collection.selectors import get_gear_values, get_owned_gear
from ringwear.collection.serializers.gear import (
    GearCreateSerializer,
    GearPageSerializer,
    GearSerializer,
    GearUpdateSerializer,
)
from ringwear.collection.services.gear import create_gear, delete_gear, update_gear
from ringwear.common.callers import get_user_id
from ringwear.common.pagination import PageQuerySerializer, get_page


def build_gear_response(gear_id: UUID, status: int = 200) -> Response:
    """Return the gear that a service has just written, which may be a tombstone."""
    gear = get_gear_values(Gear.objects.filter(id=gear_id)).get()
    return Response(GearSerializer(gear).data, status=status)


class GearListView(APIView):
    @extend_schema(
        operation_id="list_gear", parameters=[PageQuerySerializer], responses=GearPageSerializer
    )
    def get(self, request: Request) -> Response:
        gear = get_gear_values(get_owned_gear(get_user_id(request)))
        query = PageQuerySerializer.parse(request.query_params)
        return Response(GearPageSerializer(get_page(gear, sort_field="created_at", **query)).data)

    @extend_schema(
        operation_id="create_gear", request=GearCreateSerializer, responses={201: GearSerializer}
    )
    def post(self, request: Request) -> Response:
        fields = GearCreateSerializer.parse(request.data)
        gear_id = fields.pop("id")
        create_gear(
            owner_id=get_user_id(request),
            gear_id=gear_id,
            edited_at=fields.pop("edited_at", None),
            fields=fields,
        )
        return build_gear_response(gear_id, status=201)


class GearDetailView(APIView):
    @extend_schema(operation_id="get_gear", responses=GearSerializer)
    def get(self, request: Request, gear_id: UUID) -> Response:
        gear = get_gear_values(get_owned_gear(get_user_id(request)))
        return Response(GearSerializer(get_object_or_404(gear, id=gear_id)).data)

    @extend_schema(
        operation_id="update_gear", request=GearUpdateSerializer, responses=GearSerializer
    )
    def patch(self, request: Request, gear_id: UUID) -> Response:
        changes = GearUpdateSerializer.parse(request.data, partial=True)
        update_gear(
            owner_id=get_user_id(request),
            gear_id=gear_id,
            edited_at=changes.pop("edited_at", None),
            changes=changes,
        )
        return build_gear_response(gear_id)

    @extend_schema(operation_id="delete_gear", responses={204: None})
    def delete(self, request: Request, gear_id: UUID) -> Response:
        delete_gear(owner_id=get_user_id(request), gear_id=gear_id)
        return Response(status=204)
