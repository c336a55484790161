from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringwear.catalog.serializers import (
    CatalogLinkSerializer,
    CatalogSearchQuerySerializer,
    LinkCompletionSerializer,
    LinkConsentSerializer,
    LinkStartSerializer,
    ReleasePageSerializer,
)
from ringwear.catalog.services import links
from ringwear.catalog.services.search import search_catalog
from ringwear.common.callers import get_user_id
from ringwear.common.views import PublicView

UNKNOWN_ATTEMPT_TEXT = "This Discogs link has expired. Go back to Ringwear and connect again."


class CatalogSearchView(APIView):
    @extend_schema(
        operation_id="search_catalog",
        parameters=[CatalogSearchQuerySerializer],
        responses=ReleasePageSerializer,
    )
    def get(self, request: Request) -> Response:
        """Search Discogs for vinyl releases, by text or by barcode."""
        query = CatalogSearchQuerySerializer.parse(request.query_params)
        page = search_catalog(
            user_id=get_user_id(request),
            page_number=int(query.get("cursor", 1)),
            text=query.get("q"),
            barcode=query.get("barcode"),
        )
        return Response(ReleasePageSerializer(page).data)


class LinkStartView(APIView):
    @extend_schema(
        operation_id="start_catalog_link",
        request=LinkStartSerializer,
        responses=LinkConsentSerializer,
    )
    def post(self, request: Request) -> Response:
        """Return the consent page to open in a browser.

        The browser ends at return_url, with `attempt_id` and `verifier` or with `declined=true`.
        """
        fields = LinkStartSerializer.parse(request.data)
        authorize_url = links.start_link(user_id=get_user_id(request), **fields)
        return Response(LinkConsentSerializer({"authorize_url": authorize_url}).data)


class LinkCallbackView(PublicView):
    @extend_schema(exclude=True)
    def get(self, request: Request, attempt_id: UUID) -> HttpResponse:
        """Send the browser from Discogs' consent page back to the app."""
        verifier = request.query_params.get("oauth_verifier", "")
        return_url = links.build_return_url(attempt_id=attempt_id, verifier=verifier)
        if return_url is None:
            return HttpResponse(UNKNOWN_ATTEMPT_TEXT, status=404, content_type="text/plain")
        # HttpResponseRedirect refuses the app's URL scheme.
        return HttpResponse(status=302, headers={"Location": return_url})


class LinkView(APIView):
    @extend_schema(
        operation_id="complete_catalog_link",
        request=LinkCompletionSerializer,
        responses=CatalogLinkSerializer,
    )
    def post(self, request: Request) -> Response:
        fields = LinkCompletionSerializer.parse(request.data)
        link = links.complete_link(user_id=get_user_id(request), **fields)
        return Response(CatalogLinkSerializer(link).data)

    @extend_schema(operation_id="delete_catalog_link", responses={204: None})
    def delete(self, request: Request) -> Response:
        """Forget the caller's Discogs token. Imported records stay."""
        links.delete_link(get_user_id(request))
        return Response(status=204)
