from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.collection.models import Spin
from ringwear.collection.selectors import get_logged_spins
from ringwear.collection.serializers.spins import (
    SpinCreateSerializer,
    SpinPageSerializer,
    SpinSerializer,
)
from ringwear.collection.services.spins import create_spin, delete_spin
from ringwear.common.callers import get_user_id
from ringwear.common.pagination import PageQuerySerializer, get_page


class SpinListView(APIView):
    @extend_schema(
        operation_id="list_spins", parameters=[PageQuerySerializer], responses=SpinPageSerializer
    )
    def get(self, request: Request) -> Response:
        spins = get_logged_spins(get_user_id(request)).values()
        query = PageQuerySerializer.parse(request.query_params)
        return Response(SpinPageSerializer(get_page(spins, sort_field="played_at", **query)).data)

    @extend_schema(
        operation_id="create_spin", request=SpinCreateSerializer, responses={201: SpinSerializer}
    )
    def post(self, request: Request) -> Response:
        fields = SpinCreateSerializer.parse(request.data)
        spin_id = fields.pop("id")
        create_spin(owner_id=get_user_id(request), spin_id=spin_id, **fields)
        return Response(SpinSerializer(Spin.objects.get(id=spin_id)).data, status=201)


class SpinDetailView(APIView):
    @extend_schema(operation_id="delete_spin", responses={204: None})
    def delete(self, request: Request, spin_id: UUID) -> Response:
        delete_spin(owner_id=get_user_id(request), spin_id=spin_id)
        return Response(status=204)
