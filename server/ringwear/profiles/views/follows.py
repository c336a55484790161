from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.accounts.permissions import CanParticipate
from ringwear.accounts.selectors import get_visible_user
from ringwear.common.callers import get_user_id
from ringwear.common.pagination import PageQuerySerializer
from ringwear.profiles.selectors.follows import FollowSide, get_follow_page
from ringwear.profiles.serializers.follows import FollowPageSerializer
from ringwear.social.services.follows import follow_user, unfollow_user


class FollowView(APIView):
    permission_classes = (CanParticipate,)

    @extend_schema(operation_id="follow_user", request=None, responses={204: None})
    def put(self, request: Request, handle: str) -> Response:
        user_id = get_user_id(request)
        followee = get_visible_user(viewer_id=user_id, handle=handle)
        follow_user(follower_id=user_id, followee_id=followee.id)
        return Response(status=204)

    @extend_schema(operation_id="unfollow_user", responses={204: None})
    def delete(self, request: Request, handle: str) -> Response:
        user_id = get_user_id(request)
        followee = get_visible_user(viewer_id=user_id, handle=handle)
        unfollow_user(follower_id=user_id, followee_id=followee.id)
        return Response(status=204)


def build_follow_page_response(request: Request, handle: str, side: FollowSide) -> Response:
    query = PageQuerySerializer.parse(request.query_params)
    viewer_id = get_user_id(request)
    user = get_visible_user(viewer_id=viewer_id, handle=handle)
    page = get_follow_page(viewer_id=viewer_id, user_id=user.id, side=side, **query)
    return Response(FollowPageSerializer(page).data)


class FollowerListView(APIView):
    @extend_schema(
        operation_id="list_followers",
        parameters=[PageQuerySerializer],
        responses=FollowPageSerializer,
    )
    def get(self, request: Request, handle: str) -> Response:
        return build_follow_page_response(request, handle, "follower")


class FolloweeListView(APIView):
    @extend_schema(
        operation_id="list_following",
        parameters=[PageQuerySerializer],
        responses=FollowPageSerializer,
    )
    def get(self, request: Request, handle: str) -> Response:
        return build_follow_page_response(request, handle, "followee")
