from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.accounts.permissions import IsModerator
from ringwear.chat.selectors.rooms import get_rooms
from ringwear.chat.serializers.rooms import RoomSerializer
from ringwear.common.callers import get_user_id
from ringwear.moderation.serializers.rooms import RoomCreateSerializer
from ringwear.moderation.services.rooms import create_logged_room


class RoomCreateView(APIView):
    permission_classes = (IsModerator,)

    @extend_schema(
        operation_id="create_room", request=RoomCreateSerializer, responses={201: RoomSerializer}
    )
    def post(self, request: Request) -> Response:
        fields = RoomCreateSerializer.parse(request.data)
        moderator_id = get_user_id(request)
        create_logged_room(moderator_id=moderator_id, **fields)
        room = get_rooms(moderator_id).get(id=fields["id"])
        return Response(RoomSerializer(room).data, status=201)
