from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.accounts.selectors import get_visible_user
from ringwear.common.callers import get_user_id
from ringwear.common.pagination import get_page
from ringwear.profiles.selectors.records import get_public_records
from ringwear.profiles.selectors.users import get_profile
from ringwear.profiles.serializers.records import (
    PublicRecordPageSerializer,
    PublicRecordQuerySerializer,
)
from ringwear.profiles.serializers.users import ProfileSerializer


class ProfileView(APIView):
    @extend_schema(operation_id="get_profile", responses=ProfileSerializer)
    def get(self, request: Request, handle: str) -> Response:
        profile = get_profile(viewer_id=get_user_id(request), handle=handle)
        return Response(ProfileSerializer(profile).data)


class PublicRecordListView(APIView):
    @extend_schema(
        operation_id="list_public_records",
        parameters=[PublicRecordQuerySerializer],
        responses=PublicRecordPageSerializer,
    )
    def get(self, request: Request, handle: str) -> Response:
        """List a public collection, most recently added first. A private one is a 404."""
        query = PublicRecordQuerySerializer.parse(request.query_params)
        viewer_id = get_user_id(request)
        records = get_public_records(
            viewer_id=viewer_id,
            owner=get_visible_user(viewer_id=viewer_id, handle=handle),
            search=query.pop("search"),
            in_common=query.pop("in_common"),
        )
        page = get_page(records, sort_field="created_at", **query)
        return Response(PublicRecordPageSerializer(page).data)
