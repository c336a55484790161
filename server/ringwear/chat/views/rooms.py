from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.accounts.permissions import CanParticipate
from ringwear.chat.models import Room
from ringwear.chat.selectors.rooms import get_room_members, get_rooms
from ringwear.chat.serializers.rooms import (
    RoomMemberPageSerializer,
    RoomMemberQuerySerializer,
    RoomPageSerializer,
    RoomQuerySerializer,
    RoomSerializer,
)
from ringwear.chat.services.rooms import join_room, leave_room
from ringwear.common.callers import get_user_id
from ringwear.common.pagination import get_page


def build_room_response(request: Request, room_id: UUID) -> Response:
    room = get_object_or_404(get_rooms(get_user_id(request)), id=room_id)
    return Response(RoomSerializer(room).data)


class RoomListView(APIView):
    @extend_schema(
        operation_id="list_rooms", parameters=[RoomQuerySerializer], responses=RoomPageSerializer
    )
    def get(self, request: Request) -> Response:
        query = RoomQuerySerializer.parse(request.query_params)
        rooms = get_rooms(get_user_id(request))
        if query.pop("is_member"):
            rooms = rooms.filter(memberships__user_id=get_user_id(request))
        page = get_page(rooms, sort_field="name", is_ascending=True, **query)
        return Response(RoomPageSerializer(page).data)


class RoomView(APIView):
    @extend_schema(operation_id="get_room", responses=RoomSerializer)
    def get(self, request: Request, room_id: UUID) -> Response:
        return build_room_response(request, room_id)


class RoomMembershipView(APIView):
    permission_classes = (CanParticipate,)

    @extend_schema(operation_id="join_room", request=None, responses=RoomSerializer)
    def put(self, request: Request, room_id: UUID) -> Response:
        join_room(room_id=room_id, user_id=get_user_id(request))
        return build_room_response(request, room_id)

    @extend_schema(operation_id="leave_room", responses={200: RoomSerializer})
    def delete(self, request: Request, room_id: UUID) -> Response:
        leave_room(room_id=room_id, user_id=get_user_id(request))
        return build_room_response(request, room_id)


class RoomMemberListView(APIView):
    @extend_schema(
        operation_id="list_room_members",
        parameters=[RoomMemberQuerySerializer],
        responses=RoomMemberPageSerializer,
    )
    def get(self, request: Request, room_id: UUID) -> Response:
        query = RoomMemberQuerySerializer.parse(request.query_params)
        room = get_object_or_404(Room, id=room_id)
        members = get_room_members(
            room_id=room.id, viewer_id=get_user_id(request), is_here=query.pop("is_here")
        )
        page = get_page(members, sort_field="handle", is_ascending=True, **query)
        return Response(RoomMemberPageSerializer(page).data)
