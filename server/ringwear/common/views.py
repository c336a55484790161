from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import APIException
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.common.rate_limits import get_rate_limiter


class PublicView(APIView):
    """Base of the few views that need no token."""

    authentication_classes = ()
    permission_classes = ()


class HealthView(PublicView):
    @extend_schema(operation_id="get_health", responses={204: None})
    def get(self, request: Request) -> Response:
        """Succeed when PostgreSQL and Redis answer."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        if not get_rate_limiter().storage.check():
            raise APIException("Redis does not answer at REDIS_URL.")
        return Response(status=204)
