from django.core.files.storage import default_storage
from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.common.callers import get_user_id
from ringwear.common.views import PublicView
from ringwear.media.serializers import MediaSerializer, MediaUploadSerializer
from ringwear.media.services import create_media


class MediaListView(APIView):
    parser_classes = (MultiPartParser,)

    @extend_schema(
        operation_id="create_media", request=MediaUploadSerializer, responses={201: MediaSerializer}
    )
    def post(self, request: Request) -> Response:
        """Store a JPEG, PNG or WebP photo of up to 15 MB and 50 megapixels."""
        upload = MediaUploadSerializer.parse(request.data)
        media = create_media(
            owner_id=get_user_id(request), media_id=upload["id"], file=upload["file"]
        )
        return Response(MediaSerializer(media).data, status=201)


class MediaFileView(PublicView):
    @extend_schema(operation_id="get_media_file", responses={(200, "image/jpeg"): bytes})
    def get(self, request: Request, file_name: str) -> HttpResponse:
        try:
            with default_storage.open(file_name) as file:
                content = file.read()
        except FileNotFoundError as error:
            raise NotFound from error
        headers = {"Cache-Control": "private, max-age=31536000, immutable"}
        return HttpResponse(content, content_type="image/jpeg", headers=headers)
