"""Served here, above `collection`, because fetched details are published to their owners."""

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.catalog.serializers import ReleaseSerializer
from ringwear.common.callers import get_user_id
from ringwear.imports.services.releases import load_release


class ReleaseDetailView(APIView):
    @extend_schema(operation_id="get_release", responses=ReleaseSerializer)
    def get(self, request: Request, release_id: int) -> Response:
        """Return a release that a search or an import has stored, even while Discogs is down."""
        release = load_release(user_id=get_user_id(request), release_id=release_id)
        return Response(ReleaseSerializer(release).data)
